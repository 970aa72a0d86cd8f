import { useTranslation } from "react-i18next";

/** Binds `Picker`, which takes `value`, `error` and `onChange`, to a field of `form`. */
export function FormPickerField({
  form,
  name,
  listeners,
  Picker,
  ...pickerProps
}) {
  const { t } = useTranslation();

  return (
    <form.Field name={name} listeners={listeners}>
      {({ state: { value, meta }, handleChange }) => (
        <Picker
          value={value}
          error={meta.errors[0] && t(meta.errors[0].message)}
          onChange={handleChange}
          {...pickerProps}
        />
      )}
    </form.Field>
  );
}
