import { createLinkedStore } from '@/testing/linkedReminders';
import vectors from '../../../test-vectors/leads.json';
import { toIsoInstant } from '../time';
import { listPlannedOccurrences } from './schedule';

test.each(vectors.cases)(
  '$name',
  ({ kind, source, lead, other_leads = [], expected }) => {
    const { getReminder } = createLinkedStore(
      kind,
      source,
      { lead },
      ...other_leads.map(other => ({ lead: other })),
    );

    const occurrences = listPlannedOccurrences(getReminder(), 0, Infinity, 3);

    expect(
      occurrences.map(({ key, scheduledAt }) => [
        key.local_date,
        toIsoInstant(scheduledAt),
      ]),
    ).toEqual(expected);
  },
);
