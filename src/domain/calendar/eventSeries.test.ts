import { buildEvent } from '@/testing/planRecords';
import { toIsoInstant } from '../time';
import { createDateRange } from './dateRanges';
import type { CalendarEvent } from './events';
import { listEventOccurrences } from './eventSeries';

function listIntervals(
  fields: Partial<CalendarEvent>,
  firstDate: string,
  lastDate = firstDate,
) {
  const formatInstant = (instant: number) => toIsoInstant(instant).slice(5, 16);
  return listEventOccurrences(
    buildEvent(fields),
    createDateRange(firstDate, lastDate),
  ).map(
    ({ startAt, endAt }) => `${formatInstant(startAt)}/${formatInstant(endAt)}`,
  );
}

test('an excluded date has no occurrence', () => {
  const series = { repeat_rule: 'FREQ=WEEKLY', excluded_dates: ['2027-01-15'] };

  expect(listIntervals(series, '2027-01-01', '2027-01-22')).toEqual([
    '01-08T10:30/01-08T11:30',
    '01-22T10:30/01-22T11:30',
  ]);
});

test('a series keeps its wall-clock time in its own zone', () => {
  const series = { repeat_rule: 'FREQ=WEEKLY', time_zone: 'America/New_York' };

  expect(listIntervals(series, '2027-03-12', '2027-03-19')).toEqual([
    '03-12T10:30/03-12T11:30',
    '03-19T09:30/03-19T10:30',
  ]);
});

describe('an overnight series', () => {
  const series = {
    start_at: '2027-01-09T22:00:00Z',
    end_at: '2027-01-10T07:00:00Z',
    repeat_rule: 'FREQ=WEEKLY',
  };

  test('is listed on the morning after its start', () => {
    expect(listIntervals(series, '2027-01-17')).toEqual([
      '01-16T22:00/01-17T07:00',
    ]);
  });

  test('keeps its wall-clock end when the offset changes', () => {
    expect(listIntervals(series, '2027-03-28')).toEqual([
      '03-27T22:00/03-28T06:00',
    ]);
  });
});

test('an occurrence that starts in a daylight-saving gap keeps its duration', () => {
  const series = {
    start_at: '2027-01-08T01:30:00Z',
    end_at: '2027-01-08T02:00:00Z',
    repeat_rule: 'FREQ=DAILY',
  };

  expect(listIntervals(series, '2027-03-28')).toEqual([
    '03-28T01:30/03-28T02:00',
  ]);
});

test('an all-day series from another zone covers its date in the phone’s zone', () => {
  const series = {
    start_at: '2020-02-09T11:00:00Z',
    end_at: '2020-02-10T11:00:00Z',
    is_all_day: true,
    time_zone: 'Pacific/Auckland',
    repeat_rule: 'FREQ=YEARLY',
  };

  expect(listIntervals(series, '2027-02-10')).toEqual([
    '02-10T00:00/02-11T00:00',
  ]);
});

test('an all-day occurrence lasts one day when daylight saving skips its midnight', () => {
  const series = {
    start_at: '2027-04-22T22:00:00Z',
    end_at: '2027-04-23T22:00:00Z',
    is_all_day: true,
    time_zone: 'Africa/Cairo',
    repeat_rule: 'FREQ=WEEKLY',
  };

  expect(listIntervals(series, '2027-04-30')).toEqual([
    '04-29T23:00/04-30T23:00',
  ]);
});
