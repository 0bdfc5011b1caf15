import type { SeededRandom } from '@/testing/SeededRandom';

/** The result does not depend on the order of `records`, which `selectAll` leaves unspecified. */
export function pickRecord<Item extends { id: string }>(
  random: SeededRandom,
  records: Item[],
): Item {
  return random.pickItem(
    [...records].sort((first, second) => first.id.localeCompare(second.id)),
  );
}
