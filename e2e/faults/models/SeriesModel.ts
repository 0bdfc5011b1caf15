import { expect } from '@playwright/test';
import type { RootState } from '@/app/store';
import { createDateRange } from '@/domain/calendar/dateRanges';
import { listEventOccurrences } from '@/domain/calendar/eventSeries';
import type { EditScope } from '@/domain/calendar/seriesEdits';
import { addDays } from '@/domain/time';
import {
  deleteOccurrences,
  updateOccurrences,
} from '@/redux/events/eventOccurrences';
import { createEvent, eventSelectors } from '@/redux/events/events';
import {
  createCreationIntent,
  type ActionContext,
  type Intent,
  type ReferenceModel,
} from './ReferenceModel';

const FIRST_DATE = '2027-01-12';
const DATES = Array.from({ length: 8 }, (_item, weekIndex) =>
  addDays(FIRST_DATE, 7 * weekIndex),
);
const YEAR = createDateRange('2027-01-01', '2027-12-31');

/** The occurrences by date. */
type ModelSeries = Map<string, { title: string; hasOwnTitle: boolean }>;

function listOccurrences(state: RootState) {
  return eventSelectors
    .selectAll(state)
    .flatMap(event =>
      listEventOccurrences(event, YEAR).map(({ date }) => ({ event, date })),
    );
}

function listScopeDates(scope: EditScope, date: string): string[] {
  return {
    one: [date],
    following: DATES.slice(DATES.indexOf(date)),
    all: DATES,
  }[scope];
}

function deleteDates(
  series: ModelSeries,
  scope: EditScope,
  date: string,
): boolean {
  const exists = series.size > 0;
  listScopeDates(scope, date).forEach(deletedDate =>
    series.delete(deletedDate),
  );
  return exists;
}

function renameDates(
  series: ModelSeries,
  scope: EditScope,
  date: string,
  title: string,
): boolean {
  if (!series.has(date)) {
    return false;
  }
  series.set(date, { title, hasOwnTitle: scope === 'one' });
  listScopeDates(scope, date)
    .filter(otherDate => series.get(otherDate)?.hasOwnTitle === false)
    .forEach(otherDate => series.set(otherDate, { title, hasOwnTitle: false }));
  return true;
}

/** Weekly events: each date that was not deleted shows once, with its own title or the last one of its series. */
export class SeriesModel implements ReferenceModel {
  private readonly series = new Map<string, ModelSeries>();

  performAction(context: ActionContext): Intent {
    const { store, random, text } = context;
    const occurrences = listOccurrences(store.getState());
    if (occurrences.length === 0 || random.generateBoolean(10)) {
      return this.createSeries(context);
    }
    const occurrence = random.pickItem(occurrences);
    const scope = random.pickItem([
      'one',
      'one',
      'following',
      'following',
      'all',
    ]);
    const isDeletion = random.generateBoolean(25);
    if (isDeletion) {
      store.dispatch(deleteOccurrences(occurrence, scope));
    } else {
      store.dispatch(updateOccurrences(occurrence, scope, { title: text }));
    }
    const recordId = occurrence.event.series_id;
    return {
      kind: isDeletion ? 'delete occurrences' : 'edit occurrences',
      recordId,
      updateModel: () =>
        isDeletion
          ? deleteDates(this.series.get(recordId)!, scope, occurrence.date)
          : renameDates(
              this.series.get(recordId)!,
              scope,
              occurrence.date,
              text,
            ),
    };
  }

  expectRecords(state: RootState): void {
    const expectedLines = [...this.series].flatMap(([id, series]) =>
      [...series].map(([date, { title }]) => `${id} ${date} ${title}`),
    );
    expect
      .soft(
        listOccurrences(state)
          .map(({ event, date }) => `${event.series_id} ${date} ${event.title}`)
          .sort(),
      )
      .toEqual(expectedLines.sort());
  }

  private createSeries({ store, random, text }: ActionContext): Intent {
    const id = random.generateId();
    store.dispatch(
      createEvent({
        id,
        title: text,
        start_at: `${FIRST_DATE}T14:00:00Z`,
        end_at: `${FIRST_DATE}T15:00:00Z`,
        time_zone: 'Europe/London',
        repeat_rule: `FREQ=WEEKLY;COUNT=${DATES.length}`,
      }),
    );
    return createCreationIntent(
      'create series',
      this.series,
      id,
      new Map(DATES.map(date => [date, { title: text, hasOwnTitle: false }])),
    );
  }
}
