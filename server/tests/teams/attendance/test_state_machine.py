"""Random edits, answers and clock advances. The messages' text is compared with the stored events."""

import os
from collections import Counter, namedtuple
from datetime import datetime, timedelta
from itertools import count

import hypothesis
from hypothesis import strategies
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, rule, run_state_machine_as_test

from belfry.teams.attendance.event_dates import MAX_ANNOUNCED_DATE_COUNT
from dev.databases import delete_all_rows, delete_redis_keys
from tests.delivery_driver import DeliveryDriver
from tests.planner.events.helpers import build_times
from tests.teams.attendance.attendee_model import AttendeeModel, parse_time
from tests.teams.attendance.helpers import change_attendance, create_event
from tests.teams.attendance.occurrences import edit_occurrence, is_in_series, load_occurrences
from tests.teams.helpers import create_contact

EXAMPLE_COUNT = int(os.environ.get("ATTENDANCE_EXAMPLE_COUNT", "6"))
INDEXES = strategies.integers(0, 2)
MEMBER_NAMES = ["Ana", "Ben"]
NAMES = strategies.sampled_from(MEMBER_NAMES)
ANSWERS = strategies.sampled_from(["going", "not_going"])
SCOPES = strategies.sampled_from(["one", "following", "all"])
REPEAT_RULES = strategies.sampled_from(
    [
        "FREQ=WEEKLY;COUNT=5",
        "FREQ=WEEKLY;COUNT=2",
        "FREQ=WEEKLY;INTERVAL=2;COUNT=3",
        "FREQ=WEEKLY;BYDAY=TU,SA;COUNT=5",
        "FREQ=WEEKLY",
        None,
    ]
)

Answer = namedtuple("Answer", "value phone")
"""`phone` sent the reply; it is `None` if the owner set the answer."""


class AttendanceMachine(RuleBasedStateMachine):
    def __init__(self, runtime, account, statistics):
        super().__init__()
        self.runtime, self.account, self.statistics = runtime, account, statistics
        self.driver = DeliveryDriver(runtime)
        self.unused_phones = (f"+{number}" for number in count(447400200001))
        self.phones = {name: next(self.unused_phones) for name in MEMBER_NAMES}
        self.contact_ids = {
            name: create_contact(account, name, phone, time_zone="UTC") for name, phone in self.phones.items()
        }
        self.members = {name: AttendeeModel() for name in MEMBER_NAMES}
        self.team_id = self.create_team()
        self.last_messages = {}
        self.sent_cancellations = set()
        self.answers = {}
        self.occurrences = []
        self.skips_next_check = False
        # A message does not say which of two events with one start it is about.
        self.ambiguous_starts = set()

    @initialize(repeat_rule=REPEAT_RULES)
    def create_first_series(self, repeat_rule):
        self.create_series("2027-01-09", repeat_rule)

    @rule(index=INDEXES, day_shift=strategies.sampled_from([0, 3]), repeat_rule=REPEAT_RULES)
    def create_second_series(self, index, day_shift, repeat_rule):
        if len({occurrence.event.series_id for occurrence in self.occurrences}) < 2:
            starts = [occurrence.start_at for occurrence in self.select_occurrence(index)]
            start_at = min(starts, default=self.runtime.clock.now() + timedelta(days=1))
            self.create_series(start_at.date() + timedelta(days=day_shift), repeat_rule)

    @rule(index=INDEXES, scope=strategies.sampled_from(["following", "all"]), repeat_rule=REPEAT_RULES)
    def change_repeat(self, index, scope, repeat_rule):
        for occurrence in self.select_occurrence(index):
            edit_occurrence(self.account, occurrence, scope, changes={"repeat_rule": repeat_rule})

    @rule()
    def replace_team(self):
        assert self.account.delete(f"/teams/{self.team_id}").is_success
        self.team_id = self.create_team()

    @rule(index=INDEXES, scope=SCOPES)
    def assign_team(self, index, scope):
        for occurrence in self.select_occurrence(index):
            changes = {"team_id": self.team_id, "reminder_lead_minutes": [120]}
            edit_occurrence(self.account, occurrence, scope, changes=changes)

    @rule(index=INDEXES, scope=SCOPES, day_shift=strategies.integers(0, 2), hour=strategies.integers(18, 20))
    def move_date(self, index, scope, day_shift, hour):
        for occurrence in self.select_occurrence(index):
            times = build_times(occurrence.start_at.date() + timedelta(days=day_shift), hour)
            if datetime.fromisoformat(times["start_at"]) > self.runtime.clock.now():
                edit_occurrence(self.account, occurrence, scope, changes=times, is_date_changed=day_shift > 0)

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
            edit_occurrence(self.account, occurrence, scope, changes=changes)

    @rule(index=INDEXES, scope=SCOPES)
    def cancel_date(self, index, scope):
        for occurrence in self.select_occurrence(index + 1):
            edit_occurrence(self.account, occurrence, scope)

    @rule(name=NAMES)
    def toggle_member(self, name):
        operation = "remove" if self.members.pop(name, None) else "add"
        if operation == "add":
            self.members[name] = AttendeeModel()
        self.account.patch(f"/teams/{self.team_id}", {"member_ids": {operation: [self.contact_ids[name]]}})

    @rule(name=NAMES, keeps_answers=strategies.booleans(), is_batched=strategies.booleans())
    def change_number(self, name, keeps_answers, is_batched):
        """With `is_batched`, the next step precedes the jobs, as when a device replays its queue."""
        previous_phone, self.phones[name] = self.phones[name], next(self.unused_phones)
        changes = {"phone": self.phones[name], "keeps_answers": keeps_answers}
        assert self.account.patch(f"/contacts/{self.contact_ids[name]}", changes).is_success
        if not keeps_answers:
            self.answers = {key: each for key, each in self.answers.items() if each.phone != previous_phone}
        if name in self.members:
            self.members[name].change_number()
        self.skips_next_check = is_batched

    @rule(name=NAMES, answer=ANSWERS)
    def reply_to_last_message(self, name, answer):
        if name in self.last_messages:
            phone, token, start_at = self.last_messages[name]
            self.driver.send_reply(phone, "YES" if answer == "going" else "NO", token=token)
            is_member = name in self.members and phone == self.phones[name]
            if (
                is_member
                and start_at in self.list_team_starts()
                and self.get_answer(name, start_at) != answer
            ):
                self.answers[name, start_at] = Answer(answer, phone)

    @rule(name=NAMES, index=INDEXES, answer=ANSWERS)
    def set_answer(self, name, index, answer):
        for start_at, original_date, event in self.select_occurrence(index):
            change_attendance(
                self.account, event.id, self.contact_ids[name], str(original_date), answer=answer
            )
            if name in self.members and event.team_id:
                self.answers[name, start_at] = Answer(answer, phone=None)

    @rule(minutes=strategies.sampled_from([60, 30, 1440, 1900, 7 * 1440]))
    def advance_clock(self, minutes):
        self.runtime.clock.set_time((self.runtime.clock.now() + timedelta(minutes=minutes)).isoformat())

    @invariant()
    def check_messages(self):
        if self.skips_next_check:
            self.skips_next_check = False
            return
        now = self.runtime.clock.now() + timedelta(seconds=1)
        messages = [message for message in self.driver.run_at(now.isoformat()) if message.reminder]
        self.occurrences = load_occurrences(self.runtime, now)
        starts = self.list_team_starts()
        self.ambiguous_starts |= {start_at for start_at in starts if starts.count(start_at) > 1}
        for message in messages:
            self.check_new_message(message.address, message.reminder, now)
        for name, member in self.members.items():
            member.remove_past_dates(now)
            self.check_expected_dates(member)
            self.check_misdirected_dates(name)
        self.check_answers()
        self.statistics.update(messages=len(messages), answers=len(self.answers))

    def check_new_message(self, phone, content, now):
        [name] = [name for name in MEMBER_NAMES if self.phones[name] == phone]
        if name not in self.members:
            # A former member's new number gets the cancellation that their previous number got.
            assert "Cancelled" in content.title
            assert (name, content.time_text) in self.sent_cancellations
            return
        if "Cancelled" in content.title:
            self.sent_cancellations.add((name, content.time_text))
        start_at = parse_time(content.time_text, now)
        self.members[name].remove_past_dates(now)
        self.members[name].read_message(content, now, self.list_team_dates())
        self.last_messages[name] = (phone, content.token, None if "Cancelled" in content.title else start_at)
        if content.response_kind == "yes_or_no" and start_at not in self.ambiguous_starts:
            assert (name, start_at) not in self.answers, content

    def check_expected_dates(self, member):
        """`member` expects no deleted date, and knows of each restored date of a short series."""
        starts, dates = self.list_team_starts(), self.list_team_dates()
        for start_at, location in member.locations_by_start.items():
            assert start_at in starts if start_at in self.ambiguous_starts else (start_at, location) in dates
        date_counts = Counter(occurrence.event.series_id for occurrence in self.occurrences)
        for start_at, _, event in self.occurrences:
            is_short_series = is_in_series(event) and date_counts[event.series_id] <= MAX_ANNOUNCED_DATE_COUNT
            if event.team_id and event.reminder_lead_minutes and is_short_series:
                assert start_at not in member.cancelled_starts

    def check_misdirected_dates(self, name):
        """The current number was told of each date with reminders that is expected and not declined."""
        for start_at, _, event in self.occurrences:
            if event.reminder_lead_minutes and self.get_answer(name, start_at) != "not_going":
                assert start_at not in self.members[name].misdirected_starts - self.ambiguous_starts

    def check_answers(self):
        starts = set(self.list_team_starts()) - self.ambiguous_starts
        self.answers = {key: answer for key, answer in self.answers.items() if key[1] in starts}
        assert self.load_answers(starts) == {key: answer.value for key, answer in self.answers.items()}

    def get_answer(self, name, start_at):
        return self.answers[name, start_at].value if (name, start_at) in self.answers else None

    def create_team(self):
        member_ids = [self.contact_ids[name] for name in self.members]
        return self.account.create_record("/teams", name="Squad", kind="project", member_ids=member_ids)

    def create_series(self, start_date, repeat_rule):
        create_event(
            self.account,
            team_id=self.team_id,
            time_zone="UTC",
            repeat_rule=repeat_rule,
            reminder_lead_minutes=[2880, 120],
            reminder_channels=["sms", "whatsapp"],
            **build_times(start_date),
        )

    def list_team_starts(self):
        return [occurrence.start_at for occurrence in self.occurrences if occurrence.event.team_id]

    def list_team_dates(self):
        return {
            (occurrence.start_at, occurrence.event.location)
            for occurrence in self.occurrences
            if occurrence.event.team_id
        }

    def select_occurrence(self, index):
        return [self.occurrences[index % len(self.occurrences)]] if self.occurrences else []

    def load_answers(self, starts):
        names_by_id = {contact_id: name for name, contact_id in self.contact_ids.items()}
        return {
            (names_by_id[row["contact_id"]], start_at): row["answer"]
            for row in self.account.list_records("attendances")
            if row["answer"]
            and not row["is_cancelled"]
            and (start_at := datetime.fromisoformat(row["start_at"])) in starts
        }


def test_members_expect_the_stored_dates_and_nobody_who_answered_is_asked(
    runtime, settings, create_account, caplog
):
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
