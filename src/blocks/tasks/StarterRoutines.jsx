import Footprints from "lucide-react-native/icons/footprints";
import Moon from "lucide-react-native/icons/moon";
import Plus from "lucide-react-native/icons/plus";
import Sunrise from "lucide-react-native/icons/sunrise";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAddStarterRoutine } from "#blocks/tasks/useAddStarterRoutine";
import { Touchable } from "#components/buttons/Touchable";
import { Icon } from "#components/icons/Icon";
import { IconTile } from "#components/icons/IconTile";
import { ListGroup, useListRowStyle } from "#components/lists/ListGroup";
import { LabelWithDescription } from "#components/texts/LabelWithDescription";
import { createId } from "#domain/ids";
import { isOpenTask } from "#domain/task";
import { useFormatters } from "#hooks/locale/useFormatters";

const STARTER_ROUTINES = [
  { name: "morning", icon: Sunrise, dueTime: "08:00" },
  { name: "walk", icon: Footprints, dueTime: "13:00" },
  { name: "windDown", icon: Moon, dueTime: "21:30" },
];

function StarterRoutineRow({ routine }) {
  const { t } = useTranslation("tasks");
  const { formatTime } = useFormatters();
  const rowStyle = useListRowStyle();
  const addRoutine = useAddStarterRoutine();
  // One id for the row, so that a double tap adds one task.
  const [taskId] = useState(createId);
  const title = t(`starters.${routine.name}.title`);
  const schedule = t("starters.schedule", {
    time: formatTime(routine.dueTime),
  });

  return (
    <Touchable
      aria-label={t("starters.add", { title })}
      accessibilityHint={schedule}
      onPress={() => addRoutine(taskId, routine)}
      style={rowStyle}
    >
      <IconTile icon={routine.icon} />
      <LabelWithDescription label={title} description={schedule} />
      <Icon icon={Plus} color="primary" />
    </Touchable>
  );
}

/** Offers the starter routines that are not among the open `tasks`. */
export function StarterRoutines({ tasks }) {
  const { t } = useTranslation("tasks");
  const routines = STARTER_ROUTINES.filter(({ name }) => {
    const title = t(`starters.${name}.title`);
    return !tasks.some((task) => task.title === title && isOpenTask(task));
  });

  if (routines.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t("starters.title")} footer={t("starters.footer")}>
      {routines.map((routine) => (
        <StarterRoutineRow key={routine.name} routine={routine} />
      ))}
    </ListGroup>
  );
}
