import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";

import { KIND_ICONS } from "#blocks/tasks/kindIcons";
import { Button } from "#components/buttons/Button";
import { getLinkedRoute } from "#domain/tasks/taskKinds";

/** Opens the screen on which the TaskItem `item` is done, or else ticks it. */
export function TaskActionButton({ item, actions }) {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const route = getLinkedRoute(item);

  if (!route) {
    return (
      <Button
        label={t("markDone")}
        icon={Check}
        onPress={() => actions.setTaskDone(item, true)}
      />
    );
  }
  return (
    <Button
      label={t(`kinds.${item.kind}.action`)}
      icon={KIND_ICONS[item.kind]}
      onPress={() => navigation.navigate(route.name, route.params)}
    />
  );
}
