import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConnectionLinks } from "#blocks/connections/ConnectionLinks";
import { Stack } from "#components/containers/Stack";
import { Avatar } from "#components/labels/Avatar";
import { useListRowStyle } from "#components/lists/ListGroup";
import { AppText } from "#components/texts/AppText";
import { LabelWithDescription } from "#components/texts/LabelWithDescription";
import { SectionHeader } from "#components/texts/SectionHeader";
import { toDeviceDate } from "#domain/common/calendar";
import { useFormatters } from "#hooks/locale/useFormatters";

function TherapistRow({ connection }) {
  const { t } = useTranslation("connections");
  const { formatDate } = useFormatters();
  const rowStyle = useListRowStyle();

  return (
    <View style={rowStyle}>
      <Avatar name={connection.therapistName} size={36} tone="neutral" />
      <LabelWithDescription
        label={connection.therapistName}
        description={t("therapy.period", {
          institution: connection.institutionName,
          start: formatDate(toDeviceDate(connection.connectedAt)),
          end: formatDate(toDeviceDate(connection.endedAt)),
        })}
      />
    </View>
  );
}

/** A client's ended `connections`. Empty if there are none. */
export function EarlierTreatments({ connections }) {
  const { t } = useTranslation("connections");

  if (connections.length === 0) {
    return null;
  }
  return (
    <Stack>
      <Stack gap="xs">
        <SectionHeader title={t("therapy.earlierTitle")} />
        <AppText variant="bodySmall" color="secondaryText">
          {t("therapy.earlierHint")}
        </AppText>
      </Stack>
      {connections.map((connection) => (
        <ConnectionLinks
          key={connection.id}
          connection={connection}
          header={<TherapistRow connection={connection} />}
        />
      ))}
    </Stack>
  );
}
