import { revalidateLogic, useForm } from "@tanstack/react-form";

/**
 * Returns a form that checks `schema` on submit, and from then on at each
 * change. `onSubmit` receives the schema's output, and the argument of
 * `handleSubmit`.
 */
export function useSchemaForm({ schema, onSubmit, ...formOptions }) {
  return useForm({
    ...formOptions,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value, meta }) => onSubmit(schema.parse(value), meta),
  });
}
