import { object } from 'yup';
import type { Category } from '@/domain/money/types';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import { createAmountSchema } from '@/text/money/amountInput';
import { compareText } from '@/text/search';
import { nameSchema } from '../fieldSchemas';

export function createCategorySchema(
  currency: string,
  otherCategories: Category[],
) {
  return object({
    name: nameSchema.test(
      'unique',
      getErrorCodeMessage('duplicate_category'),
      name =>
        otherCategories.every(other => compareText(other.name, name) !== 0),
    ),
    budget: createAmountSchema(currency, { isOptional: true }),
  });
}
