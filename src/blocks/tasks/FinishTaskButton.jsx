import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";

import { useLinkedTask } from "#blocks/tasks/useLinkedTask";
import { Button } from "#components/buttons/Button";
import { useCloseScreen } from "#hooks/navigation/useCloseScreen";

/** Ticks the route's `linkedTask`, and returns to its page. */
export function FinishTaskButton() {
  const { t } = useTranslation("tasks");
  const completeTask = useLinkedTask();
  const closeScreen = useCloseScreen();

  function handlePress() {
    completeTask();
    closeScreen();
  }

  return (
    <Button label={t("finishLinked")} icon={Check} onPress={handlePress} />
  );
}
