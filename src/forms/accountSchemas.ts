import { array, object } from 'yup';
import { createTextSchema, nameSchema } from './fieldSchemas';

export const profileSchema = object({ name: nameSchema });

export const channelsSchema = object({
  channels: array().min(1, 'Choose at least one way to reach you.'),
});

export const businessProfileSchema = object({
  name: nameSchema,
  category: createTextSchema(60).required('Choose or type a category.'),
});
