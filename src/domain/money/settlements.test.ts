import vectors from '../../../test-vectors/duplicate-settlements.json';
import { isDuplicateSettlement } from './settlements';

function toFields({ from, to, ...fields }: typeof vectors.recorded) {
  return { ...fields, from_member_id: from, to_member_id: to };
}

test.each(vectors.cases)(
  'a repayment with $changes is a duplicate: $is_duplicate',
  ({ changes, is_duplicate }) => {
    const { recorded } = vectors;

    expect(
      isDuplicateSettlement(
        toFields(recorded),
        toFields({ ...recorded, ...changes }),
      ),
    ).toBe(is_duplicate);
  },
);
