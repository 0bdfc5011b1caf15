import { string } from 'yup';

export const PAST_TIME_MESSAGE = 'That time has passed. Choose a later one.';

export const MAX_TITLE_LENGTH = 120;

export function createTextSchema(maxLength: number) {
  return string().trim().max(maxLength, `Keep it to ${maxLength} characters.`);
}

export const MAX_NAME_LENGTH = 60;

export const nameSchema =
  createTextSchema(MAX_NAME_LENGTH).required('Enter a name.');
export const titleSchema =
  createTextSchema(MAX_TITLE_LENGTH).required('Enter a title.');
