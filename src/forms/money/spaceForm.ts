import { object, string } from 'yup';
import { nameSchema } from '../fieldSchemas';
import { getMemberNameError } from './memberNameError';

export function splitNames(text: string): string[] {
  return text
    .split(/[,;\n]|\s(?:and|&)\s/)
    .map(name => name.trim())
    .filter(Boolean);
}

export const spaceSchema = object({
  name: nameSchema,
  memberNames: string().test((text = '', context) => {
    const message = splitNames(text)
      .map((name, index, names) =>
        getMemberNameError(name, names.slice(0, index)),
      )
      .find(Boolean);
    return !message || context.createError({ message });
  }),
});
