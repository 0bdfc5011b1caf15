import { string } from 'yup';

export function createTextSchema(maxLength: number) {
  return string().trim().max(maxLength, `Keep it to ${maxLength} characters.`);
}

export const nameSchema = createTextSchema(60).required('Enter a name.');
export const titleSchema = createTextSchema(120).required('Enter a title.');
