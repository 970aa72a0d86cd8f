import Sparkles from "lucide-react-native/icons/sparkles";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { KIND_ICONS } from "#blocks/tasks/kindIcons";
import { Button } from "#components/buttons/Button";
import { OptionSheet } from "#components/sheets/OptionSheet";
import { STARTERS, THERAPIST_STARTER_NAMES } from "#domain/tasks/starters";
import { getKindName } from "#domain/tasks/taskKinds";
import { useStarterValues } from "#hooks/tasks/useStarterValues";

function hasText({ title, instructions, steps }) {
  return Boolean(title || instructions || steps.some((step) => step.text));
}

/** Fills a therapist's `form` from a starter, as long as it holds no text. */
export function StarterPicker({ form }) {
  const { t } = useTranslation("tasks");
  const createStarterValues = useStarterValues();
  const [isChoosing, setIsChoosing] = useState(false);
  const options = THERAPIST_STARTER_NAMES.map((name) => {
    const kindName = getKindName(STARTERS[name]);
    return {
      value: name,
      label: t(`starters.${name}.title`),
      description: t(`kinds.${kindName}.name`),
      icon: KIND_ICONS[kindName],
    };
  });

  function handlePress() {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  function applyStarter(starterName) {
    const values = createStarterValues(starterName);
    for (const [name, value] of Object.entries(values)) {
      form.setFieldValue(name, value);
    }
  }

  return (
    <>
      <form.Subscribe selector={({ values }) => hasText(values)}>
        {(isFilled) =>
          !isFilled && (
            <Button
              label={t("assign.chooseStarter")}
              icon={Sparkles}
              variant="secondary"
              onPress={handlePress}
            />
          )
        }
      </form.Subscribe>
      <OptionSheet
        isVisible={isChoosing}
        title={t("assign.starters")}
        options={options}
        onChange={applyStarter}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
