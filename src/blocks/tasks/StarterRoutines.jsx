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
import { createId } from "#domain/common/ids";
import { CLIENT_STARTER_NAMES, STARTERS } from "#domain/tasks/starters";
import { isOpenTask } from "#domain/tasks/task";
import { useFormatters } from "#hooks/locale/useFormatters";

const STARTER_ICONS = { morning: Sunrise, walk: Footprints, windDown: Moon };

function StarterRoutineRow({ name }) {
  const { t } = useTranslation("tasks");
  const { formatTime } = useFormatters();
  const rowStyle = useListRowStyle();
  const addRoutine = useAddStarterRoutine();
  // One id for the row, so that a double tap adds one task.
  const [taskId] = useState(createId);
  const title = t(`starters.${name}.title`);
  const schedule = t("starters.schedule", {
    time: formatTime(STARTERS[name].dueTime),
  });

  return (
    <Touchable
      aria-label={t("starters.add", { title })}
      accessibilityHint={schedule}
      onPress={() => addRoutine(taskId, name)}
      style={rowStyle}
    >
      <IconTile icon={STARTER_ICONS[name]} />
      <LabelWithDescription label={title} description={schedule} />
      <Icon icon={Plus} color="primary" />
    </Touchable>
  );
}

/** Offers the starter routines that are not among the open `tasks`. */
export function StarterRoutines({ tasks }) {
  const { t } = useTranslation("tasks");
  const names = CLIENT_STARTER_NAMES.filter((name) => {
    const title = t(`starters.${name}.title`);
    return !tasks.some((task) => task.title === title && isOpenTask(task));
  });

  if (names.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t("starters.title")} footer={t("starters.footer")}>
      {names.map((name) => (
        <StarterRoutineRow key={name} name={name} />
      ))}
    </ListGroup>
  );
}
