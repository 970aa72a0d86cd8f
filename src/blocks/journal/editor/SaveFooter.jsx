import { useStore } from "@tanstack/react-form";
import { useTranslation } from "react-i18next";

import { Button } from "#components/buttons/Button";
import { Notice } from "#components/feedback/Notice";
import { FieldError } from "#components/inputs/FieldError";

/** Save, with the names of the invalid fields, which may be out of view. */
export function SaveFooter({ form, mutation }) {
  const { t } = useTranslation("journal");
  const invalidFields = useStore(form.store, ({ errorMap }) =>
    Object.keys(errorMap.onDynamic ?? {})
      .map((name) => t(`editor.fieldNames.${name}`))
      .join(", "),
  );

  return (
    <>
      <FieldError
        message={invalidFields && t("editor.invalidFields", { invalidFields })}
      />
      {mutation.isError && (
        <Notice tone="danger" message={t("editor.saveError")} />
      )}
      <Button
        label={t("common:save")}
        // After a save, the button stays on screen while the editor closes.
        isBusy={mutation.isPending || mutation.isSuccess}
        onPress={() => form.handleSubmit()}
      />
    </>
  );
}
