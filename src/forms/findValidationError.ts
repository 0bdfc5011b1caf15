import { ValidationError, type AnyObjectSchema } from 'yup';

/** Returns the first message that the editor with `schema` would show for `values`. */
export function findValidationError(
  schema: AnyObjectSchema,
  values: object,
): string | undefined {
  try {
    schema.validateSync(values);
    return undefined;
  } catch (error) {
    if (ValidationError.isError(error)) {
      return error.message;
    }
    throw error;
  }
}
