import { string } from 'yup';

export const MAX_TITLE_LENGTH = 120;

export function createTextSchema(maxLength: number) {
  return string().trim().max(maxLength, `Keep it to ${maxLength} characters.`);
}

export const nameSchema = createTextSchema(60).required('Enter a name.');
export const titleSchema =
  createTextSchema(MAX_TITLE_LENGTH).required('Enter a title.');
