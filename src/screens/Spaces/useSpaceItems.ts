import { weakMapMemoize } from '@reduxjs/toolkit';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { insertDateTitles } from '@/components/money/dateTitles';
import { insertSectionTitles, sortByNumber } from '@/domain/collections';
import type { SpaceActivity, SpaceMember } from '@/domain/money/types';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import {
  selectLedgerMonths,
  selectMonthLedger,
  selectSpaceActivities,
  type LedgerEntry,
} from '@/redux/money/spaceLedger';
import { selectSpaceMembers } from '@/redux/money/spaces';
import type { RootState } from '@/app/store';

export const TAB_LABELS = {
  expenses: 'Expenses',
  people: 'People',
  activity: 'Activity',
};

const MONTHS_PER_PAGE = 3;
export const EARLIER_MONTHS_ITEM = { id: 'earlier-months' } as const;

export type SpaceTab = keyof typeof TAB_LABELS;
export type SpaceItem =
  LedgerEntry | SpaceMember | SpaceActivity | typeof EARLIER_MONTHS_ITEM;

interface SpaceItems {
  /** A string is a section title. */
  items: (SpaceItem | string)[];
  showEarlierMonths(): void;
}

const insertActivityDates = weakMapMemoize((activities: SpaceActivity[]) =>
  insertSectionTitles(activities, activity =>
    getLocalDate(Date.parse(activity.created_at)),
  ),
);

export function useSpaceItems(spaceId: string, tab: SpaceTab): SpaceItems {
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);

  function selectItems(state: RootState): SpaceItems['items'] {
    if (tab === 'activity') {
      return insertActivityDates(selectSpaceActivities(state, spaceId));
    }
    if (tab === 'people') {
      return sortByNumber(selectSpaceMembers(state, spaceId), member =>
        member.is_active ? 0 : 1,
      );
    }
    const months = selectLedgerMonths(state, spaceId);
    const entries = months
      .slice(0, monthCount)
      .flatMap(month =>
        insertDateTitles(selectMonthLedger(state, spaceId, month)),
      );
    return months.length > monthCount
      ? [...entries, EARLIER_MONTHS_ITEM]
      : entries;
  }

  return {
    items: useAppSelector(selectItems, shallowEqual),
    showEarlierMonths: () => setMonthCount(monthCount + MONTHS_PER_PAGE),
  };
}
