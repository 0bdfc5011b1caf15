import { diffArrays } from 'diff';

const MAX_EDIT_LENGTH = 400;

export interface ComparedBlock {
  text: string;
  side: 'both' | 'current' | 'other';
}

/** Splits two bodies into blocks of whole lines. Joining all blocks keeps both sides. */
export function compareBodies(current: string, other: string): ComparedBlock[] {
  const parts = diffArrays(current.split('\n'), other.split('\n'), {
    maxEditLength: MAX_EDIT_LENGTH,
  });
  if (!parts) {
    return [
      { text: current, side: 'current' },
      { text: other, side: 'other' },
    ];
  }
  return parts.map(({ value, added, removed }) => {
    const changedSide = added ? 'other' : 'current';
    return {
      text: value.join('\n'),
      side: added || removed ? changedSide : 'both',
    };
  });
}
