import { useStore } from "@tanstack/react-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "#components/buttons/Button";
import { Row } from "#components/containers/Row";
import { Notice } from "#components/feedback/Notice";
import { FieldError } from "#components/inputs/FieldError";

/**
 * Save, with the names of the invalid fields, which may be out of view.
 * `secondaryAction` holds the props of a Button beside it.
 */
export function SaveFooter({ form, mutation, secondaryAction }) {
  const { t } = useTranslation("journal");
  const invalidFields = useStore(form.store, ({ errorMap }) =>
    Object.keys(errorMap.onDynamic ?? {})
      .filter((name) => name !== "content")
      .map((name) => t(`editor.fieldNames.${name}`))
      .join(", "),
  );
  const contentErrorKey = useStore(
    form.store,
    ({ errorMap }) => errorMap.onDynamic?.content?.[0].message,
  );

  return (
    <>
      <FieldError message={contentErrorKey && t(contentErrorKey)} />
      <FieldError
        message={invalidFields && t("editor.invalidFields", { invalidFields })}
      />
      {mutation.isError && (
        <Notice tone="danger" message={t("editor.saveError")} />
      )}
      <Row wrap>
        {secondaryAction && (
          <Button
            {...secondaryAction}
            variant="secondary"
            style={styles.button}
          />
        )}
        <Button
          label={t("common:save")}
          // After a save, the button stays on screen while the editor closes.
          isBusy={mutation.isPending || mutation.isSuccess}
          onPress={() => form.handleSubmit()}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: "45%" },
});
