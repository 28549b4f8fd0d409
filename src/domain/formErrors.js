/** Returns the first error of each invalid field as `{ [field]: { key, maximum } }`, for formik's `validate`. */
export function getFormErrors(schema, values) {
  const errors = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    errors[issue.path[0]] ??= { key: issue.message, maximum: issue.maximum };
  }
  return errors;
}
