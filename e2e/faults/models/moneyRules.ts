import type { RootState } from '@/app/store';
import { selectSpaceMembers } from '@/redux/money/spaces';

/** Divisible among one, two or three members, so that the model needs no rounding rule. */
export const AMOUNT_UNIT = 600;
export const CREATION_PERCENT = 20;

interface VersionedRecord {
  version: string;
}

export function listMemberIds(state: RootState, spaceId: string): string[] {
  return selectSpaceMembers(state, spaceId).map(({ id }) => id);
}

/** Returns a predicate for whether a record has the version of one of `seenRecords`. */
export function createVersionCheck(
  ...seenRecords: (VersionedRecord | undefined)[]
) {
  return ({ version }: VersionedRecord) =>
    seenRecords.some(record => record?.version === version);
}
