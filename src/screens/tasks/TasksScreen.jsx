import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { NotificationPermissionNotice } from "#blocks/reminders/NotificationPermissionNotice";
import { TaskList } from "#blocks/tasks/TaskList";
import { IconButton } from "#components/buttons/IconButton";
import { EmptyState } from "#components/states/EmptyState";
import { ROUTES } from "#constants/routes";

export function TasksScreen({ navigation }) {
  const { t } = useTranslation("tasks");
  const openEditor = () => navigation.navigate(ROUTES.TASK_EDITOR);

  return (
    <ScreenLayout
      isScrollable={false}
      title={t("title")}
      titleAction={
        <IconButton
          icon={Plus}
          label={t("newTask")}
          variant="primary"
          onPress={openEditor}
        />
      }
    >
      <TaskList
        header={<NotificationPermissionNotice />}
        empty={
          <EmptyState
            illustration="tasks"
            title={t("empty.title")}
            message={t("empty.message")}
            actionLabel={t("empty.action")}
            actionIcon={Plus}
            actionVariant="secondary"
            onActionPress={openEditor}
          />
        }
      />
    </ScreenLayout>
  );
}
