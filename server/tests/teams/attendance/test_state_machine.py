"""Random edits, answers and clock advances. The messages' text is compared with the stored events."""

import os
import re
from collections import Counter, namedtuple
from datetime import UTC, datetime, timedelta

import hypothesis
from hypothesis import strategies
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, rule, run_state_machine_as_test
from sqlalchemy import select

from belfry.planner.events.models import Event
from dev.databases import delete_all_rows, delete_redis_keys
from tests.delivery_driver import DeliveryDriver
from tests.planner.events.helpers import build_times, edit_series
from tests.teams.attendance.helpers import change_attendance, create_event
from tests.teams.helpers import ANA_PHONE, BEN_PHONE, create_contact

EXAMPLE_COUNT = int(os.environ.get("ATTENDANCE_EXAMPLE_COUNT", "8"))
INDEXES = strategies.integers(0, 2)
PHONES = strategies.sampled_from([ANA_PHONE, BEN_PHONE])
SCOPES = strategies.sampled_from(["one", "following", "all"])

Occurrence = namedtuple("Occurrence", "start_at original_date event")


def parse_time(text, sent_at):
    text = text if "," in text else f"{sent_at:%a %d %b}, {text}"
    return datetime.strptime(f"2027 {text} +0000", "%Y %a %d %b, %H:%M %z")


def parse_claims(content, sent_at):
    """Return the location of each start that a message announces, and the starts that it cancels."""
    start_at, body = parse_time(content.time_text, sent_at), content.body or ""
    cancelled_texts = re.findall(r"[Cc]ancelled: (.*)", body)
    cancelled_starts = [parse_time(text, sent_at) for line in cancelled_texts for text in line.split("; ")]
    if content.title.startswith("Cancelled"):
        return {}, [start_at, *cancelled_starts]
    location = next(iter(re.findall(r"Where: (.*)", body)), None)
    locations_by_start = {start_at: location}
    if match := re.search(r"Then every week.* until (.*)", body):
        while (start_at := start_at + timedelta(weeks=1)) < parse_time(f"{match[1]}, 23:59", sent_at):
            locations_by_start[start_at] = location
    if match := re.search(r"Also (.*)", body):
        for time_text, own_location in re.findall(r"(\w[^;(]*:\d\d)(?: \((.*?)\))?", match[1]):
            stated_location = None if own_location == "no location" else own_location or location
            locations_by_start[parse_time(time_text, sent_at)] = stated_location
    return locations_by_start, cancelled_starts


class AttendanceMachine(RuleBasedStateMachine):
    def __init__(self, runtime, account, statistics):
        super().__init__()
        self.runtime, self.account, self.statistics = runtime, account, statistics
        self.driver = DeliveryDriver(runtime)
        self.contact_ids = {phone: create_contact(account, phone, phone) for phone in (ANA_PHONE, BEN_PHONE)}
        self.member_phones = set(self.contact_ids)
        self.last_messages = {}
        self.answers = {}
        self.occurrences = []

    @initialize(repeat_rule=strategies.sampled_from(["FREQ=WEEKLY;COUNT=5", "FREQ=WEEKLY;COUNT=3", None]))
    def create_series(self, repeat_rule):
        member_ids = list(self.contact_ids.values())
        self.team_id = self.account.create_record(
            "/teams", name="Squad", kind="project", member_ids=member_ids
        )
        create_event(
            self.account,
            team_id=self.team_id,
            repeat_rule=repeat_rule,
            reminder_lead_minutes=[2880, 120],
            reminder_channels=["sms", "whatsapp"],
            **build_times("2027-01-09"),
        )

    @rule(index=INDEXES, scope=SCOPES, day_shift=strategies.integers(0, 2), hour=strategies.integers(18, 20))
    def move_date(self, index, scope, day_shift, hour):
        for occurrence in self.select_occurrence(index):
            times = build_times(occurrence.start_at.date() + timedelta(days=day_shift), hour)
            if datetime.fromisoformat(times["start_at"]) > self.runtime.clock.now():
                self.edit_occurrence(occurrence, scope, changes=times, is_date_changed=day_shift > 0)

    @rule(
        index=INDEXES,
        scope=SCOPES,
        changes=strategies.sampled_from(
            [{"location": location} for location in ("Hall", "Park", None)]
            + [{"reminder_lead_minutes": minutes} for minutes in ([], [60], [10080, 1440])]
        ),
    )
    def change_details(self, index, scope, changes):
        for occurrence in self.select_occurrence(index):
            self.edit_occurrence(occurrence, scope, changes=changes)

    @rule(index=INDEXES, scope=strategies.sampled_from(["one", "following"]))
    def cancel_date(self, index, scope):
        for occurrence in self.select_occurrence(index + 1):
            self.edit_occurrence(occurrence, scope)

    @rule(phone=PHONES)
    def toggle_member(self, phone):
        self.member_phones ^= {phone}
        operation = "add" if phone in self.member_phones else "remove"
        self.account.patch(f"/teams/{self.team_id}", {"member_ids": {operation: [self.contact_ids[phone]]}})

    @rule(phone=PHONES, text=strategies.sampled_from(["YES", "NO"]))
    def reply_to_last_message(self, phone, text):
        for content, sent_at in self.last_messages.get(phone, [])[:1]:
            self.driver.send_reply(phone, text, token=content.token)
            start_at = parse_time(content.time_text, sent_at)
            if phone in self.member_phones and start_at in [each.start_at for each in self.occurrences]:
                self.answers[phone, start_at] = "going" if text == "YES" else "not_going"

    @rule(phone=PHONES, index=INDEXES, answer=strategies.sampled_from(["going", "not_going"]))
    def set_answer(self, phone, index, answer):
        for start_at, original_date, event in self.select_occurrence(index):
            change_attendance(
                self.account, event.id, self.contact_ids[phone], str(original_date), answer=answer
            )
            if phone in self.member_phones:
                self.answers[phone, start_at] = answer

    @rule(minutes=strategies.sampled_from([60, 30, 1440, 1900, 7 * 1440]))
    def advance_clock(self, minutes):
        self.runtime.clock.set_time((self.runtime.clock.now() + timedelta(minutes=minutes)).isoformat())

    @invariant()
    def check_messages(self):
        now = self.runtime.clock.now() + timedelta(seconds=1)
        messages = [message for message in self.driver.run_at(now.isoformat()) if message.reminder]
        self.occurrences = self.load_occurrences(now)
        locations_by_start = {each.start_at: each.event.location for each in self.occurrences}
        self.answers = {key: answer for key, answer in self.answers.items() if key[1] in locations_by_start}
        for phone in self.contact_ids:
            if contents := [message.reminder for message in messages if message.address == phone]:
                self.check_new_messages(phone, contents, now)
                self.last_messages[phone] = [(content, now) for content in contents]
        for phone in self.member_phones:
            for content, sent_at in self.last_messages.get(phone, []):
                announced, cancelled_starts = parse_claims(content, sent_at)
                upcoming = {start_at: location for start_at, location in announced.items() if start_at > now}
                assert upcoming.items() <= locations_by_start.items(), content
                assert locations_by_start.keys().isdisjoint(cancelled_starts), content
        assert self.load_answers() == self.answers
        self.statistics.update(messages=len(messages), answers=len(self.answers))

    def check_new_messages(self, phone, contents, now):
        assert phone in self.member_phones
        for content in contents:
            if content.response_kind == "yes_or_no":
                assert (phone, parse_time(content.time_text, now)) not in self.answers, content

    def select_occurrence(self, index):
        return [self.occurrences[index % len(self.occurrences)]] if self.occurrences else []

    def edit_occurrence(self, occurrence, scope, **edit):
        event = occurrence.event
        if event.repeat_rule or event.original_date:
            selection = {"original_date": str(occurrence.original_date), "scope": scope}
            response = edit_series(self.account, event.id, **selection, **edit)
        else:
            response = self.account.request(
                "PATCH" if edit else "DELETE", f"/events/{event.id}", edit.get("changes")
            )
        assert response.is_success or response.json()["code"] == "series_overlap", response.text

    def load_occurrences(self, now):
        with self.runtime.begin_transaction() as transaction:
            occurrences = [
                Occurrence(each.start_at.astimezone(UTC), each.original_date, event)
                for event in transaction.session.scalars(select(Event))
                for each in event.iterate_occurrences(now)
            ]
        return sorted(occurrences, key=lambda each: each.start_at)

    def load_answers(self):
        phones_by_id = {contact_id: phone for phone, contact_id in self.contact_ids.items()}
        starts = {each.start_at for each in self.occurrences}
        return {
            (phones_by_id[row["contact_id"]], start_at): row["answer"]
            for row in self.account.list_records("attendances")
            if row["answer"]
            and not row["is_cancelled"]
            and (start_at := datetime.fromisoformat(row["start_at"])) in starts
        }


def test_last_message_is_true_and_nobody_who_answered_is_asked(runtime, settings, create_account, caplog):
    statistics = Counter()

    def create_machine():
        delete_all_rows(runtime.engine)
        delete_redis_keys(settings)
        runtime.clock.set_time("2027-01-08T09:00:00Z")
        return AttendanceMachine(runtime, create_account("Maya", phone="+447400100000"), statistics)

    run_state_machine_as_test(
        create_machine,
        settings=hypothesis.settings(
            derandomize=True,
            max_examples=EXAMPLE_COUNT,
            stateful_step_count=15,
            deadline=None,
            database=None,
            phases=[hypothesis.Phase.generate],
            report_multiple_bugs=False,
            suppress_health_check=[hypothesis.HealthCheck.too_slow],
        ),
    )

    assert min(statistics["messages"], statistics["answers"]) > 0
    assert "batch failed" not in caplog.text
