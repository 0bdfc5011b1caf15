import { buildEvent } from '@/testing/planRecords';
import vectors from '../../../test-vectors/series-edits.json';
import { createId } from '../ids';
import { listEventStarts } from './eventSeries';
import { getTimesOnDate } from './eventTimes';
import {
  changeSeries,
  deleteFromSeries,
  type EditScope,
  type EventChanges,
} from './seriesEdits';
import type { Series } from './seriesParts';

interface Edit {
  original_date: string;
  scope: EditScope;
  changes?: EventChanges;
}

function applyEdit(series: Series, { changes, ...selection }: Edit): Series {
  return changes
    ? changeSeries(series, { ...selection, changes, new_event_id: createId() })
    : deleteFromSeries(series, selection);
}

test.each(vectors)('$name', ({ event, edits, expected }) => {
  const series = (edits as Edit[]).reduce(applyEdit, [buildEvent(event)]);

  const lines = series.flatMap(record =>
    listEventStarts(record, 0, Infinity).map(({ date }) => {
      const times = record.repeat_rule ? getTimesOnDate(record, date) : record;
      return `${times.start_at.slice(5, 16)}/${times.end_at.slice(5, 16)} ${record.title}`;
    }),
  );
  expect(lines.sort()).toEqual(expected);
});
