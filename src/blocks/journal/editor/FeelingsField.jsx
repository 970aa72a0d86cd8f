import { useField, useStore } from "@tanstack/react-form";
import { union, uniq, xor } from "es-toolkit";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "#components/buttons/IconButton";
import { Chip } from "#components/inputs/Chip";
import { ChipGroup } from "#components/inputs/ChipGroup";
import { Field } from "#components/inputs/Field";
import { TextField } from "#components/inputs/TextField";
import { addTypedFeelings } from "#domain/journal/feelings";
import { feelingsSchema, moodSchema } from "#domain/journal/registration";
import { useRegistrationLabels } from "#hooks/journal/useRegistrationLabels";
import { useSuggestedFeelings } from "#hooks/journal/useSuggestedFeelings";

const INITIAL_CHIP_COUNT = 8;
const COMPACT_CHIP_COUNT = 6;

/** Text that the user has not added yet is still saved with the form. */
function OwnFeelingInput({ form, onAdd }) {
  const { t } = useTranslation("journal");
  const { getFeelingLabel } = useRegistrationLabels();
  const { state, handleChange } = useField({ form, name: "typedFeelings" });
  const [errorKey, setErrorKey] = useState(null);

  function handleTextChange(text) {
    setErrorKey(null);
    handleChange(text);
  }

  function handleAdd() {
    const { data: feelings, error } = feelingsSchema.safeParse(
      addTypedFeelings(form.state.values, getFeelingLabel),
    );
    if (error) {
      setErrorKey(error.issues[0].message);
    } else {
      onAdd(feelings);
      handleTextChange("");
    }
  }

  return (
    <TextField
      label={t("editor.ownFeeling")}
      value={state.value}
      error={errorKey && t(errorKey)}
      onChangeText={handleTextChange}
      onSubmitEditing={handleAdd}
      autoFocus={state.value === ""}
      enterKeyHint="done"
      submitBehavior="submit"
      accessory={
        <IconButton
          icon={Plus}
          label={t("editor.addFeeling")}
          onPress={handleAdd}
        />
      }
    />
  );
}

/** Offers the feelings that fit the form's mood. `isCompact` omits typing one. */
export function FeelingsField({ form, isCompact = false }) {
  const { t } = useTranslation("journal");
  const { getFeelingLabel } = useRegistrationLabels();
  const { state, handleChange } = useField({ form, name: "feelings" });
  const [issue] = state.meta.errors;
  const mood = useStore(form.store, ({ values }) => Number(values.mood));
  const suggestions = useSuggestedFeelings(moodSchema.safeParse(mood).data);
  // Chips are only appended, so a deselected one can be selected again.
  const [addedOptions, setAddedOptions] = useState(state.value);
  const [isInputVisible, setIsInputVisible] = useState(
    form.state.values.typedFeelings !== "",
  );
  const options = uniq([
    ...suggestions.slice(
      0,
      isCompact ? COMPACT_CHIP_COUNT : INITIAL_CHIP_COUNT,
    ),
    ...addedOptions,
    ...state.value,
  ]);
  const allOptions = union(options, suggestions);

  function handleAdd(feelings) {
    setAddedOptions(union(options, feelings));
    handleChange(feelings);
  }

  return (
    <Field label={t("editor.feelings")} error={issue && t(issue.message)}>
      <ChipGroup label={t("editor.feelings")}>
        {options.map((feeling) => (
          <Chip
            key={feeling}
            label={getFeelingLabel(feeling)}
            isSelected={state.value.includes(feeling)}
            onPress={() => handleChange((feelings) => xor(feelings, [feeling]))}
          />
        ))}
        {allOptions.length > options.length && (
          <Chip
            label={t("editor.more")}
            accessibilityLabel={t("editor.moreFeelings")}
            icon={ChevronDown}
            onPress={() => setAddedOptions(allOptions)}
          />
        )}
        {!isInputVisible && !isCompact && (
          <Chip
            label={t("editor.addOwnFeeling")}
            icon={Plus}
            onPress={() => setIsInputVisible(true)}
          />
        )}
      </ChipGroup>
      {isInputVisible && <OwnFeelingInput form={form} onAdd={handleAdd} />}
    </Field>
  );
}
