import type { ValidationError } from 'yup';
import { nameSchema } from '../fieldSchemas';

/** Returns why `name` cannot be a member's name beside `otherNames`, or undefined if it can. */
export function getMemberNameError(
  name: string,
  otherNames: string[],
): string | undefined {
  const schema = nameSchema.lowercase().notOneOf(
    otherNames.map(otherName => otherName.toLowerCase()),
    'Someone here has that name. Add an initial to tell them apart.',
  );
  try {
    schema.validateSync(name);
    return undefined;
  } catch (error) {
    return (error as ValidationError).message;
  }
}
