-- Additions to database.sql that a migration could confuse with each other.

-- Sends from before their reminders were moved to another time.
INSERT INTO occurrences (id, owner_id, reminder_id, scheduled_at, status)
SELECT gen_random_uuid(), owner_id, id, scheduled_at::timestamptz, 'exhausted'
FROM reminders JOIN (VALUES
	('Tablets', '2027-01-07 06:00+00'),
	('Tablets', '2027-01-07 07:00+00'),
	('Parcel', '2027-01-09 06:00+00'),
	('Tax return', '2027-01-07 06:00+00'),
	('Tax return', '2027-01-07 07:00+00'),
	('Electricity', '2027-01-06 10:00+00'),
	('Electricity', '2027-01-07 10:00+00'),
	('Piano lesson', '2027-01-07 08:50+00')
) AS sends (title, scheduled_at) USING (title);

-- 00:30 on 1 July in summer time.
INSERT INTO reminders (id, owner_id, title, due_at, time_zone, channels, escalation_minutes, recipient_ids, includes_owner, is_one_acknowledgement_enough, is_urgent)
SELECT gen_random_uuid(), id, 'Night train', '2026-06-30 22:30+00', 'CET', '{push}', 10, '{}', true, false, false
FROM users WHERE name = 'Maya';
INSERT INTO occurrences (id, owner_id, reminder_id, scheduled_at, status)
SELECT gen_random_uuid(), owner_id, id, due_at, 'scheduled' FROM reminders WHERE title = 'Night train';

-- 4 January 2027 is a Monday.
INSERT INTO events (id, owner_id, title, start_at, end_at, is_all_day, time_zone, repeat_rule, excluded_dates, reminder_lead_minutes, reminder_channels)
SELECT gen_random_uuid(), id, title, start_at::timestamptz, start_at::timestamptz + interval '1 hour', false, 'Europe/London', repeat_rule, excluded_dates::date[], '{}', '{}'
FROM users, (VALUES
	('one date moved', '2027-01-04 18:00+00', 'FREQ=WEEKLY', '{2027-01-11}'),
	('one date moved', '2027-01-13 18:00+00', NULL, '{}'),
	('following dates moved', '2027-01-04 18:00+00', 'FREQ=WEEKLY;UNTIL=20270117', '{}'),
	('following dates moved', '2027-01-16 18:00+00', 'FREQ=WEEKLY', '{}'),
	('single event near a deleted date', '2027-01-04 18:00+00', 'FREQ=WEEKLY', '{2027-01-11}'),
	('single event near a deleted date', '2027-01-16 10:00+00', NULL, '{}'),
	('second series at another time', '2027-01-04 18:00+00', 'FREQ=WEEKLY;UNTIL=20270117', '{}'),
	('second series at another time', '2027-01-21 07:00+00', 'FREQ=WEEKLY', '{}'),
	('second series after a chosen end', '2027-01-04 18:00+00', 'FREQ=WEEKLY;UNTIL=20270118', '{}'),
	('second series after a chosen end', '2027-01-14 18:00+00', 'FREQ=WEEKLY', '{}')
) AS series (title, start_at, repeat_rule, excluded_dates)
WHERE name = 'Maya';
