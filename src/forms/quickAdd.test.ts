import vectors from '../../test-vectors/title-times.json';
import { configureLocale } from '@/text/locale';
import { buildTaskList } from '@/testing/planRecords';
import { readQuickAdd, toQuickAddDraft } from './quickAdd';

const NOW = Date.parse(vectors.now);
const LISTS = [
  'Work',
  'Work trips',
  'Sunday school',
  'Café',
  'Straße',
  'Ba',
  'Bà',
].map(name => buildTaskList({ name }));

function readText(text: string, ignoredTexts: string[] = []) {
  return readQuickAdd({ text, ignoredTexts }, {}, LISTS, NOW);
}

beforeEach(() => configureLocale({ locale: 'en-GB', uses24HourClock: true }));

test.each(vectors.cases)(
  'reads "$text" in $locale as the server does',
  ({ text, locale, expected }) => {
    configureLocale({ locale, uses24HourClock: true });

    const { title, due, repeatRule } = readText(text);

    expect({ title, ...due, repeat_rule: repeatRule }).toEqual(expected);
  },
);

test.each([
  'Order Sunday roast kit',
  'Watch 28 Days Later',
  'Buy sun cream',
  'Dry the tent in the sun',
  'Buy 3/4 inch pipe',
  'Look at 3 flats',
  'Write weekly report',
  'Run for 30 minutes',
  'Morning run',
  'Call May',
  'Call May 3 times',
  'Give April 20 pounds',
  'Half marathon 1:45 goal',
  'Run a mile 6:30 pace',
  'Send January invoices',
  'Print tomorrow’s agenda',
  'Move the stand-up from Monday to Friday',
  'Do it now',
  'Review last week',
  'Fix issue #12',
  'Order mp3 player',
  'Read chapter 3-4',
  'Update to version 2.10',
  'Pay 12.50',
  'Read 20 pages a day',
  'Study 1 hour',
  'Take 2 tablets every 8 hours',
  'Watch the Today programme',
  'Fix the light on the 3rd floor',
  'Keep the receipt until Friday',
  'Answer the letter from Monday',
  'John 3:16',
  'Read Romans 8:30',
  'Romans 8:30',
  'Preach on John 3:15',
  'Dilute the bleach 1:10',
  'Buy a 1:35 model kit',
  'Call Sam a week on Friday',
  'Call Sam in an hour and a half',
  'Call Sam in 2 weeks on Monday',
  'Call Sam the week after next at 3pm',
  'Call Sam end of next week',
  'Call Sam second Tuesday in February',
  'Antibiotics for 7 days from today',
  'Buy a TV on Black Friday',
  'Lunch on Easter Monday at 1pm',
  'Party Christmas Eve 6pm',
  'Lunch Boxing Day 1pm',
  'Flowers Mother’s Day 9am',
  'Flowers Mothering Sunday',
  'Turkey Thanksgiving 2pm',
  'Call Sam mid next week',
  'Call Sam late next week at 3pm',
  'Pay rent 15th next month',
  'Pay rent next month 15th',
  'Pay rent every month starting March',
  'Mow every Saturday from April',
  'Call Sam tomorrow at 10 past 3',
  'Call Sam Monday 12 January',
  'Friday call Sam at 3pm',
  'Call Sam the 15th at 3pm',
  'Call Sam tomorow 3pm',
  'Call Sam in March at 3pm',
  'Call Sam next year at 3pm',
  'Call Sam on the 15th in March',
  'Tablets every 8 hours at 9am',
  'Gym weekdays at 6pm',
  'Pay rent on the last day of every other month',
  'Pay rent on the fifth of every month',
  'Pay rent every month on the fifth',
  'Payroll last working day of every month',
  'Payroll second to last Friday of every month',
  'Top up the day before the 15th of every month',
  'Timesheet at the end of every week',
  'Gym Monday and Friday',
  'Gym Monday or Friday at 3pm',
  'Gym Mon Wed Fri',
  'Gym Monday, Friday',
  'Gym Mondays and Fridays at 6',
  'Pay on the 1st and 15th',
  'Book the hotel 5 and 6 March',
  'Email Sam tomorrow about the meeting on Friday',
  'Tablets every day at 8am and 8pm',
  'Tablets every morning and evening',
  'Gym every Monday to Friday',
  'Gym every Mon/Wed',
  'Stretch every day except Sunday',
  'Stretch every day until Easter',
  'Stretch every day for three months',
  'Gym every Thursday until Monday',
])('"%s" keeps every word', text => {
  expect(readText(text)).toMatchObject({ title: text, due: null, matches: [] });
});

test.each([
  ['Draft the proposal tomorrow 3pm p1 #work', ['tomorrow 3pm', 'p1', '#work']],
  ['tomorrow p2 call Sam at 5pm', ['tomorrow', 'p2', 'at 5pm']],
  ['Call Sam Friday about the rent', ['Friday']],
  ['Read John 3:16 tomorrow', ['tomorrow']],
  ['Train at 3:16', ['at 3:16']],
  ['Train tomorrow 3:16', ['tomorrow 3:16']],
  ['Train 3:16pm', ['3:16pm']],
  ['Call May 3 times tomorrow', ['tomorrow']],
  ['Dentist May 3 with Sam', ['May 3']],
  ['9:30 call Sam', ['9:30']],
  ['Stand-up 9:30', ['9:30']],
  ['Train every weekday 8:12', ['every weekday', '8:12']],
  ['Read the report 14:30', ['14:30']],
  ['Call John 3:15', ['3:15']],
  ['Pay £12.50 tomorrow', ['tomorrow']],
  ['Pay Mark 20 on Friday', ['on Friday']],
  ['Pay 20 in 3 days', ['in 3 days']],
  ['Book room 12 next Monday', ['next Monday']],
  ['Dentist at 2.30 tomorrow', ['at 2.30 tomorrow']],
  ['Lunch at noon', ['at noon']],
  ['Gym every Friday at 8am', ['every Friday', 'at 8am']],
  ['Gym every Monday starting 1 Feb', ['every Monday', 'starting 1 Feb']],
  ['Pack #Work trips', ['#Work trips']],
  ['Buy crayons #Sunday school', ['#Sunday school']],
  ['at 3pm get milk', ['at 3pm']],
  ['Pay the fine by the 15th of March', ['by the 15th of March']],
  ['Run tomorrow for 30 minutes', ['tomorrow']],
  ['Gym for 1 hour from 6pm', ['from 6pm']],
  ['Book holiday Monday', ['Monday']],
  ['Buy Christmas cards at 3pm', ['at 3pm']],
  ['Gym every 2 weeks starting Monday', ['every 2 weeks', 'starting Monday']],
])('"%s" has the matches %j', (text, expected) => {
  expect(readText(text).matches.map(match => match.text)).toEqual(expected);
});

test.each([
  ['daily', 'FREQ=DAILY'],
  ['everyday', 'FREQ=DAILY'],
  ['each Monday', 'FREQ=WEEKLY;BYDAY=MO'],
  ['every 3 days', 'FREQ=DAILY;INTERVAL=3'],
  ['every Tues, Weds', 'FREQ=WEEKLY;BYDAY=TU,WE'],
  ['every Monday, Thursday, and Saturday', 'FREQ=WEEKLY;BYDAY=MO,TH,SA'],
  ['every month on the second Monday', 'FREQ=MONTHLY;BYDAY=2MO'],
  ['every 3 months on the last Friday', 'FREQ=MONTHLY;INTERVAL=3;BYDAY=-1FR'],
  ['every morning', 'FREQ=DAILY'],
  ['on the 1st of every month', 'FREQ=MONTHLY;BYMONTHDAY=1'],
  ['1st of every month', 'FREQ=MONTHLY;BYMONTHDAY=1'],
  ['last day of every month', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
  ['every month on the last day', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
  ['on the first day of each month', 'FREQ=MONTHLY;BYMONTHDAY=1'],
  ['on the 5th day of every month', 'FREQ=MONTHLY;BYMONTHDAY=5'],
  ['first of every month', 'FREQ=MONTHLY;BYMONTHDAY=1'],
  ['every Monday on the second floor', 'FREQ=WEEKLY;BYDAY=MO'],
  ['every day at the end of work', 'FREQ=DAILY'],
  ['every 999 days', null],
])('"%s" is the rule %s', (phrase, expected) => {
  expect(readText(`Water the plants ${phrase}`).repeatRule).toBe(expected);
});

test.each([
  ['on the 15th', { date: '2027-01-15', time: null }],
  ['on the 15th next month', { date: '2027-02-15', time: null }],
  ['by the 3rd', { date: '2027-02-03', time: null }],
  ['Friday the 22nd', { date: '2027-01-22', time: null }],
  ['on the 15th at 3pm', { date: '2027-01-15', time: '15:00' }],
  ['14:20', { date: '2027-01-08', time: '14:20' }],
  ['14:20 tomorrow', { date: '2027-01-09', time: '14:20' }],
  ['14:23 on 15 March', { date: '2027-03-15', time: '14:23' }],
  ['tonight at midnight', { date: '2027-01-08', time: '23:59' }],
  ['tonight at 12', { date: '2027-01-08', time: '23:59' }],
  ['by midnight tomorrow', { date: '2027-01-09', time: '23:59' }],
  ['tonight at 1', { date: '2027-01-09', time: '01:00' }],
  ['this morning', { date: '2027-01-08', time: null }],
])('"%s" is due on %j', (phrase, due) => {
  expect(readText(`Pay rent ${phrase}`)).toMatchObject({
    title: 'Pay rent',
    due,
  });
});

test.each([
  ['#cafe', 'Café'],
  ['#strasse', 'Straße'],
  ['#ba', 'Ba'],
  ['#bà', 'Bà'],
])('"%s" is the list %s', (tag, name) => {
  expect(readText(`Buy ${tag} cups`)).toMatchObject({
    title: 'Buy cups',
    list: { name },
  });
});

test('soon after midnight, "tonight at 1" is within the hour', () => {
  const input = { text: 'Tablet tonight at 1', ignoredTexts: [] };

  const { due } = readQuickAdd(input, {}, [], Date.parse('2027-01-09T00:30Z'));

  expect(due).toEqual({ date: '2027-01-09', time: '01:00' });
});

test('the end of a repeat is not read as its start', () => {
  expect(readText('Stretch every day until Friday').due?.date).toBe(
    '2027-01-08',
  );
});

test.each([
  ['every day until Friday', 'FREQ=DAILY;UNTIL=20270115'],
  ['daily until Friday', 'FREQ=DAILY;UNTIL=20270115'],
  ['every day until the 20th at 8pm', 'FREQ=DAILY;UNTIL=20270120'],
  ['daily from Monday until Thursday', 'FREQ=DAILY;UNTIL=20270114'],
  ['every Monday till 1 March', 'FREQ=WEEKLY;BYDAY=MO;UNTIL=20270301'],
  ['every day at 8am for 2 weeks', 'FREQ=DAILY;UNTIL=20270122'],
])('"%s" ends the repeat as %s', (phrase, repeatRule) => {
  expect(readText(`Stretch ${phrase}`)).toMatchObject({
    title: 'Stretch',
    repeatRule,
  });
});

test('an ignored date does not conflict with another', () => {
  expect(
    readText('Ask tomorrow about the party on Friday', ['on Friday']).due?.date,
  ).toBe('2027-01-09');
});

test('no part of an ignored repeat is read as a date', () => {
  expect(readText('Read Every Friday', ['Every Friday'])).toMatchObject({
    title: 'Read Every Friday',
    due: null,
  });
});

test('the defaults apply to the fields that the text leaves out', () => {
  const defaults = { date: '2027-01-08', list: LISTS[0] };

  const result = readQuickAdd(
    { text: 'Invoices Monday', ignoredTexts: [] },
    defaults,
    LISTS,
    NOW,
  );

  expect(toQuickAddDraft(result)).toMatchObject({
    due_date: '2027-01-11',
    list_id: LISTS[0]!.id,
  });
});
