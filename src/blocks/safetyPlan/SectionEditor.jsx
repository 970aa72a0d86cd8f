import { compact } from "es-toolkit";
import Plus from "lucide-react-native/icons/plus";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { SectionTitle } from "#blocks/safetyPlan/SectionTitle";
import { Button } from "#components/buttons/Button";
import { Card } from "#components/containers/Card";
import { Divider } from "#components/containers/Divider";
import { Stack } from "#components/containers/Stack";
import { ListRow } from "#components/lists/ListRow";
import { AppText } from "#components/texts/AppText";
import { useDescribeConflict } from "#hooks/conflicts/useDescribeConflict";

export function SectionEditor({ section, items, onItemPress, onAddPress }) {
  const { t } = useTranslation("safetyPlan");
  const describeConflict = useDescribeConflict();
  const describeItem = (item) =>
    compact([item.phone, describeConflict(item)]).join("\n") || null;

  return (
    <Card>
      <Stack>
        <SectionTitle section={section} />
        <AppText variant="bodySmall" color="secondaryText">
          {t(`sections.${section}.prompt`)}
        </AppText>
        {items.length > 0 && (
          <Stack gap="xs">
            {items.map((item) => (
              <Fragment key={item.id}>
                <Divider />
                <ListRow
                  label={item.text}
                  description={describeItem(item)}
                  onPress={() => onItemPress(item)}
                />
              </Fragment>
            ))}
          </Stack>
        )}
        <Button
          label={t(`sections.${section}.add`)}
          icon={Plus}
          variant="secondary"
          onPress={() => onAddPress(section)}
        />
      </Stack>
    </Card>
  );
}
