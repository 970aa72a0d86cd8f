import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { IconButton } from "#components/buttons/IconButton";
import { Row } from "#components/containers/Row";
import { IconTile } from "#components/icons/IconTile";
import { ListGroup, useListRowStyle } from "#components/lists/ListGroup";
import { LabelWithDescription } from "#components/texts/LabelWithDescription";
import { useSaveActivity } from "#hooks/activities/useActivities";
import { useActivityLabels } from "#hooks/activities/useActivityLabels";
import { spacing } from "#styles/tokens";

function ActivityRow({ activity, onRename }) {
  const { t } = useTranslation("activities");
  const rowStyle = useListRowStyle();
  const { getActivityLabel, getActivityIcon } = useActivityLabels();
  const saveMutation = useSaveActivity();
  const { id, isHidden } = activity;
  const name = getActivityLabel(id);

  return (
    <>
      <View style={[rowStyle, styles.row]}>
        <IconTile
          icon={getActivityIcon(id)}
          tone={isHidden ? "neutral" : "primary"}
        />
        <LabelWithDescription
          label={name}
          description={isHidden ? t("hidden") : undefined}
          color={isHidden ? "secondaryText" : "text"}
        />
        <Row gap="xs">
          {onRename && (
            <IconButton
              icon={Pencil}
              label={t("rename", { name })}
              onPress={() => onRename(activity)}
            />
          )}
          <IconButton
            icon={isHidden ? EyeOff : Eye}
            label={isHidden ? t("show", { name }) : t("hide", { name })}
            color={isHidden ? "secondaryText" : "primary"}
            onPress={() =>
              saveMutation.mutate({
                activity,
                changes: { isHidden: !isHidden },
              })
            }
          />
        </Row>
      </View>
      <ErrorNotice error={saveMutation.error} />
    </>
  );
}

/** Lists `activities` to hide or show, and with `onRename` to rename. */
export function ActivityGroup({ title, footer, activities, onRename }) {
  if (activities.length === 0) {
    return null;
  }
  return (
    <ListGroup title={title} footer={footer}>
      {activities.map((activity) => (
        <ActivityRow
          key={activity.id}
          activity={activity}
          onRename={onRename}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.sm, paddingVertical: spacing.xs },
});
