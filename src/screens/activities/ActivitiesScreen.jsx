import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActivityGroup } from "#blocks/activities/ActivityGroup";
import { ActivityNameSheet } from "#blocks/activities/ActivityNameSheet";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { IconButton } from "#components/buttons/IconButton";
import { LoadState } from "#components/states/LoadState";
import { isStarterActivity } from "#domain/activities/activities";
import { useActivities } from "#hooks/activities/useActivities";

export function ActivitiesScreen() {
  const { t } = useTranslation("activities");
  const { data: activities, status, retry } = useActivities();
  const [sheetProps, setSheetProps] = useState(null);

  return (
    <ScreenLayout
      title={t("title")}
      subtitle={t("description")}
      titleAction={
        <IconButton
          label={t("add")}
          icon={Plus}
          variant="primary"
          onPress={() => setSheetProps({})}
        />
      }
    >
      <LoadState status={status} onRetry={retry}>
        <ActivityGroup
          title={t("ownTitle")}
          footer={t("sharingHint")}
          activities={activities.filter(({ id }) => !isStarterActivity(id))}
          onRename={(activity) => setSheetProps({ activity })}
        />
        <ActivityGroup
          title={t("startersTitle")}
          activities={activities.filter(({ id }) => isStarterActivity(id))}
        />
      </LoadState>
      {sheetProps && (
        <ActivityNameSheet
          {...sheetProps}
          onClose={() => setSheetProps(null)}
        />
      )}
    </ScreenLayout>
  );
}
