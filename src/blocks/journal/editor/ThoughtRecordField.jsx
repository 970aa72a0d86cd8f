import { useField, useStore } from "@tanstack/react-form";
import Scale from "lucide-react-native/icons/scale";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ThoughtRecordSheet } from "#blocks/journal/editor/ThoughtRecordSheet";
import { ThoughtRecordSummary } from "#blocks/journal/ThoughtRecordSummary";
import { Field } from "#components/inputs/Field";
import { ListGroup } from "#components/lists/ListGroup";
import { ListRow } from "#components/lists/ListRow";
import { hasAnswers } from "#domain/journal/registrationForm";
import { spacing } from "#styles/tokens";

/** Offered for a thought. Answers stay, and are saved, if the type changes. */
export function ThoughtRecordField({ form, isInitiallyOpen = false }) {
  const { t } = useTranslation("journal");
  const type = useStore(form.store, ({ values }) => values.type);
  const text = useStore(form.store, ({ values }) => values.text);
  const { state, handleChange } = useField({ form, name: "thoughtRecord" });
  const [isSheetVisible, setIsSheetVisible] = useState(isInitiallyOpen);
  const [issue] = state.meta.errors;
  const isStarted = hasAnswers(state.value);

  function handleThoughtChange(thought) {
    form.setFieldValue("type", "thought");
    form.setFieldValue("text", thought);
  }

  if (type !== "thought" && !isStarted && !isSheetVisible) {
    return null;
  }
  return (
    <Field error={issue && t(issue.message)}>
      <ListGroup>
        <ListRow
          icon={Scale}
          label={isStarted ? t("thoughtRecord.edit") : t("thoughtRecord.start")}
          description={isStarted ? undefined : t("thoughtRecord.description")}
          onPress={() => setIsSheetVisible(true)}
        />
        {isStarted && (
          <View style={styles.summary}>
            <ThoughtRecordSummary thoughtRecord={state.value} />
          </View>
        )}
      </ListGroup>
      {isSheetVisible && (
        <ThoughtRecordSheet
          thought={text}
          onThoughtChange={handleThoughtChange}
          value={state.value}
          onChange={handleChange}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.md },
});
