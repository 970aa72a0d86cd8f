import { useTranslation } from "react-i18next";

import { TextField } from "#components/inputs/TextField";

/**
 * Binds `Input` to the field `name` of `form`. The schema's error messages are
 * translation keys, which can use the text's `{{length}}`.
 */
export function FormTextField({
  form,
  name,
  Input = TextField,
  ...inputProps
}) {
  const { t } = useTranslation();

  return (
    <form.Field name={name}>
      {({ state: { value, meta }, handleChange, handleBlur }) => (
        <Input
          value={value}
          error={
            meta.errors[0] &&
            t(meta.errors[0].message, { length: value.length })
          }
          onChangeText={handleChange}
          onBlur={handleBlur}
          {...inputProps}
        />
      )}
    </form.Field>
  );
}
