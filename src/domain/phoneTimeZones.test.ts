import { listLikelyTimeZones } from './phoneTimeZones';

test.each([
  ['a domestic number', '+12025550123', 'America/Denver', ['America/Denver']],
  ['no number', null, 'Europe/London', ['Europe/London']],
  ['a foreign number', '+919876543210', 'Europe/London', ['Asia/Kolkata']],
  ['a former zone name', '+919876543210', 'Asia/Calcutta', ['Asia/Calcutta']],
  [
    'a country with two zones',
    '+351912345678',
    'Europe/London',
    ['Europe/Lisbon', 'Atlantic/Azores'],
  ],
])('likely time zones for %s', (_name, phone, localZone, expectedZones) => {
  expect(listLikelyTimeZones(phone, localZone)).toEqual(expectedZones);
});
