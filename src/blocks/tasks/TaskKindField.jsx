import { useField } from "@tanstack/react-form";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { KIND_ICONS } from "#blocks/tasks/kindIcons";
import { PickerField } from "#components/inputs/PickerField";
import { OptionSheet } from "#components/sheets/OptionSheet";
import {
  getKindName,
  getTaskKind,
  TASK_KIND_NAMES,
} from "#domain/tasks/taskKinds";

export function TaskKindField({ form }) {
  const { t } = useTranslation("tasks");
  const { state, handleChange } = useField({ form, name: "kind" });
  const [isChoosing, setIsChoosing] = useState(false);
  const kindName = getKindName({ kind: state.value });

  function handlePress() {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  function handleChoice(kind) {
    const { repeatOptions } = getTaskKind({ kind });
    if (
      repeatOptions &&
      !repeatOptions.includes(form.getFieldValue("repeat"))
    ) {
      form.setFieldValue("repeat", "weekly");
    }
    // An article's id is not a questionnaire's.
    if (kind !== state.value) {
      form.setFieldValue("resourceId", null);
    }
    handleChange(kind);
  }

  return (
    <>
      <PickerField
        label={t("editor.kind")}
        icon={KIND_ICONS[kindName]}
        valueText={t(`kinds.${kindName}.name`)}
        hint={t(`kinds.${kindName}.description`)}
        onPress={handlePress}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={t("editor.kindTitle")}
        options={TASK_KIND_NAMES.map((name) => ({
          value: name,
          label: t(`kinds.${name}.name`),
          description: t(`kinds.${name}.description`),
          icon: KIND_ICONS[name],
        }))}
        value={kindName}
        onChange={handleChoice}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
