import { expect } from '@playwright/test';
import type { RootState } from '@/app/store';
import { createDateRange } from '@/domain/calendar/dateRanges';
import { listEventOccurrences } from '@/domain/calendar/eventSeries';
import type { EditScope } from '@/domain/calendar/seriesEdits';
import { addDays, HOUR_MS, MINUTE_MS, toIsoInstant } from '@/domain/time';
import {
  deleteOccurrences,
  updateOccurrences,
} from '@/redux/events/eventOccurrences';
import { createEvent, eventSelectors } from '@/redux/events/events';
import { pickRecord } from '../pickRecord';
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
const FIRST_START_MINUTE = 14 * 60;
const YEAR = createDateRange('2027-01-01', '2027-12-31');

interface OccurrenceFields {
  title: string;
  /** Since midnight. London is on UTC on all of `DATES`. */
  startMinute: number;
}

/** The occurrences by date. `own` holds the fields that were changed for that date alone. */
type ModelSeries = Map<
  string,
  { inherited: OccurrenceFields; own: Partial<OccurrenceFields> }
>;

function buildTimes(date: string, startMinute: number) {
  const startAt = Date.parse(date) + startMinute * MINUTE_MS;
  return {
    start_at: toIsoInstant(startAt),
    end_at: toIsoInstant(startAt + HOUR_MS),
  };
}

function listOccurrences(state: RootState) {
  return eventSelectors.selectAll(state).flatMap(event =>
    listEventOccurrences(event, YEAR).map(({ date, startAt }) => ({
      id: `${event.series_id} ${date}`,
      event,
      date,
      startAt,
    })),
  );
}

function listScopeDates(scope: EditScope, date: string): string[] {
  return {
    one: [date],
    following: DATES.slice(DATES.indexOf(date)),
    all: DATES,
  }[scope];
}

/** A series without dates may or may not still have a record, so its deletion can have either result. */
function deleteDates(
  series: ModelSeries,
  scope: EditScope,
  date: string,
): boolean | null {
  if (series.size === 0) {
    return null;
  }
  listScopeDates(scope, date).forEach(deletedDate =>
    series.delete(deletedDate),
  );
  return true;
}

function changeDates(
  series: ModelSeries,
  scope: EditScope,
  date: string,
  fields: Partial<OccurrenceFields>,
): boolean {
  const edited = series.get(date);
  if (!edited) {
    return false;
  }
  if (scope === 'one') {
    Object.assign(edited.own, fields);
    return true;
  }
  for (const name of Object.keys(fields)) {
    delete edited.own[name as keyof OccurrenceFields];
  }
  for (const [otherDate, { inherited }] of series) {
    if (listScopeDates(scope, date).includes(otherDate)) {
      Object.assign(inherited, fields);
    }
  }
  return true;
}

/** Weekly events: each date that was not deleted shows once, with its own title and time or its series' last. */
export class SeriesModel implements ReferenceModel {
  private readonly series = new Map<string, ModelSeries>();
  /** Each move has a time of its own, because a date whose time equals its series' follows that series. */
  private lastStartMinute = FIRST_START_MINUTE;

  performAction(context: ActionContext): Intent {
    const { store, random, text } = context;
    const occurrences = listOccurrences(store.getState());
    if (occurrences.length === 0 || random.generateBoolean(10)) {
      return this.createSeries(context);
    }
    const occurrence = pickRecord(random, occurrences);
    const scope = random.pickItem([
      'one',
      'one',
      'following',
      'following',
      'all',
    ]);
    const { date } = occurrence;
    const recordId = occurrence.event.series_id;
    const getSeries = () => this.series.get(recordId)!;
    if (random.generateBoolean(25)) {
      store.dispatch(deleteOccurrences(occurrence, scope));
      return {
        kind: 'delete occurrences',
        recordId,
        updateModel: () => deleteDates(getSeries(), scope, date),
      };
    }
    const isMove = random.generateBoolean(50);
    const startMinute = ++this.lastStartMinute;
    store.dispatch(
      updateOccurrences(
        occurrence,
        scope,
        isMove ? buildTimes(date, startMinute) : { title: text },
      ),
    );
    const fields = isMove ? { startMinute } : { title: text };
    return {
      kind: isMove ? 'move occurrences' : 'rename occurrences',
      recordId,
      updateModel: () => changeDates(getSeries(), scope, date, fields),
    };
  }

  expectRecords(state: RootState): void {
    const expectedLines = [...this.series].flatMap(([id, series]) =>
      [...series].map(([date, { inherited, own }]) => {
        const { title, startMinute } = { ...inherited, ...own };
        return `${id} ${buildTimes(date, startMinute).start_at} ${title}`;
      }),
    );
    const actualLines = listOccurrences(state).map(
      ({ event, startAt }) =>
        `${event.series_id} ${toIsoInstant(startAt)} ${event.title}`,
    );
    expect.soft(actualLines.sort()).toEqual(expectedLines.sort());
  }

  private createSeries({ store, random, text }: ActionContext): Intent {
    const id = random.generateId();
    store.dispatch(
      createEvent({
        id,
        title: text,
        ...buildTimes(FIRST_DATE, FIRST_START_MINUTE),
        time_zone: 'Europe/London',
        repeat_rule: `FREQ=WEEKLY;COUNT=${DATES.length}`,
      }),
    );
    return createCreationIntent(
      'create series',
      this.series,
      id,
      new Map(
        DATES.map(date => [
          date,
          {
            inherited: { title: text, startMinute: FIRST_START_MINUTE },
            own: {},
          },
        ]),
      ),
    );
  }
}
