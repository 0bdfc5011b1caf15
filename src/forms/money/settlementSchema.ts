import { object, ref, string } from 'yup';
import { createAmountSchema } from '@/text/money/amountInput';

export function createSettlementSchema(currency: string) {
  return object({
    amount: createAmountSchema(currency),
    from_member_id: string().required('Choose who paid.'),
    to_member_id: string()
      .required('Choose who got the money.')
      .notOneOf([ref('from_member_id')], 'Choose two different people.'),
  });
}
