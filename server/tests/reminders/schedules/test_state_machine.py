"""Random edits, answers and clock advances across daylight saving, compared with the reference model."""

import os
from datetime import UTC, date, datetime, time, timedelta
from itertools import count

import hypothesis
from hypothesis import strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import func, select

from belfry.core.job import process_all_batches
from belfry.reminders.delivery.models import Delivery
from belfry.reminders.delivery.opening import open_due_occurrences
from belfry.reminders.delivery.sending.dispatch import send_due_steps
from belfry.reminders.delivery.steps import expire_unanswered_deliveries
from belfry.reminders.models import Reminder
from tests.reminders.helpers import DAD_PHONE, MUM_PHONE
from tests.reminders.schedules.reference_model import ReferenceReminder
from tests.reminders.schedules.shown_steps import list_shown_steps, parse_instant
from tests.sync.helpers import send_undoable_request

EXAMPLE_COUNT = int(os.environ.get("SCHEDULE_EXAMPLE_COUNT", "8"))
WEEKDAY_CODES = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"]
SCHEDULE_START = "2027-01-01T00:00:00Z"
# Each is less than a day before the clocks change in the United States or in Europe.
START_TIMES = [
    datetime(2027, month, day, 12, tzinfo=UTC) for month, day in [(3, 13), (3, 27), (10, 30), (11, 6)]
]
TIMES = [time(1, 15), time(2, 30), time(8), time(8, 5), time(9), time(14), time(23, 50)]

time_zones = strategies.sampled_from(
    ["America/New_York", "America/Los_Angeles", "Europe/Berlin", "Asia/Tokyo"]
)
times_by_slot = strategies.lists(
    strategies.tuples(strategies.integers(0, 2), strategies.sampled_from(TIMES)),
    min_size=1,
    unique_by=(lambda entry: entry[0], lambda entry: entry[1]),
).map(dict)
weekday_sets = strategies.sampled_from([set(range(7)), {5, 6}, {0, 2, 6}, {0, 1, 5}])
durations = strategies.sampled_from([timedelta(minutes=minutes) for minutes in (7, 45, 150, 600)])
undo_delays = strategies.sampled_from([timedelta(0), timedelta(minutes=45)])
indexes = strategies.integers(0, 3)


def get_key(occurrence):
    return date.fromisoformat(occurrence["local_date"]), occurrence["slot"]


def list_sends(delivery):
    return [(parse_instant(attempt["attempted_at"]), attempt["channel"]) for attempt in delivery["attempts"]]


class ReminderMachine(RuleBasedStateMachine):
    def __init__(self, runtime, account):
        super().__init__()
        self.runtime, self.account = runtime, account
        self.path = None
        self.undoable_key = self.undo_path = None

    @initialize(
        now=strategies.sampled_from(START_TIMES),
        time_zone=time_zones,
        times=times_by_slot,
        channels=strategies.sampled_from([["sms", "voice"], ["sms"], ["whatsapp", "sms", "voice"]]),
        gap_minutes=strategies.sampled_from([30, 5, 60]),
        retry_count=strategies.integers(0, 1),
        phones=strategies.sampled_from([[DAD_PHONE], [DAD_PHONE, MUM_PHONE]]),
    )
    def create_first_reminder(self, now, time_zone, times, channels, gap_minutes, retry_count, phones):
        self.contact_ids = [
            self.account.create_record("/contacts", name="Parent", phone=phone, time_zone="UTC")
            for phone in phones
        ]
        self.runtime.clock.set_time(now.isoformat())
        gap = timedelta(minutes=gap_minutes)
        self.model = ReferenceReminder(
            now, time_zone, times, set(range(7)), channels * (1 + retry_count), gap
        )
        self.escalation = {
            "channels": channels,
            "escalation_minutes": gap_minutes,
            "retry_count": retry_count,
        }
        self.create_reminder()

    @rule()
    def delete_and_create_reminder(self):
        assert self.account.delete(self.path).status_code == 204
        self.model.doses, self.undoable_key = {}, None
        self.create_reminder()

    @rule(delay=undo_delays)
    def delete_reminder_and_undo(self, delay):
        undo_path = send_undoable_request(self.account, "delete", self.path)
        assert self.run_engine(self.model.now + delay) == []
        assert self.account.post(undo_path).status_code == 204
        self.resume_after_outage(delay)

    @rule(times=times_by_slot)
    def change_times(self, times):
        self.model.times_by_slot = times
        self.save_schedule()

    @rule(time_zone=time_zones)
    def change_zone(self, time_zone):
        self.model.time_zone = time_zone
        self.save_schedule()

    @rule(weekdays=weekday_sets)
    def change_weekdays(self, weekdays):
        self.model.weekdays = weekdays
        self.save_schedule()

    @rule(index=indexes)
    def confirm_dose(self, index):
        key, dose = self.choose_dose(index)
        self.undo_path = self.post_action("acknowledge", key)
        dose.outcome, self.undoable_key = "acknowledged", key

    @rule(index=indexes)
    def skip_dose(self, index):
        key, dose = self.choose_dose(index)
        self.post_action("skip", key)
        dose.outcome, self.undoable_key, self.undo_path = "cancelled", key, None

    @rule(index=indexes, duration=durations)
    def snooze_dose(self, index, duration):
        key, dose = self.choose_dose(index)
        until = min(max(self.model.now, dose.due_at) + duration, dose.expires_at - timedelta(seconds=1))
        self.post_action("snooze", key, until=until.isoformat())
        self.model.restart_dose(dose, until, is_snoozed=True)

    @precondition(lambda self: self.undoable_key)
    @rule()
    def undo_last_answer(self):
        """As in the app, a confirmation is undone as a mutation, and a skip is restored."""
        if self.undo_path:
            assert self.account.post(self.undo_path).status_code == 204
        else:
            self.post_action("restore", self.undoable_key)
        self.model.undo_answer(self.undoable_key)
        self.undoable_key = None
        self.resume_after_outage(timedelta(0))

    @rule(duration=durations)
    def advance_clock(self, duration):
        end_at = self.model.now + duration
        [reminder] = self.account.list_records("reminders")
        shown_steps = list_shown_steps(reminder, self.load_occurrences(), end_at)
        sends = []
        while self.runtime.clock.now() < end_at:
            sends += self.run_engine(min(end_at, self.find_next_work_time()))
        assert sends == sorted(self.model.run_until(end_at) * len(self.contact_ids))
        assert sends == shown_steps

    @rule()
    def advance_to_next_dose(self):
        self.advance_clock(self.model.find_due_time_after(self.model.now) - self.model.now)

    @rule(duration=durations)
    def resume_after_outage(self, duration):
        now = self.model.now + duration
        assert self.run_engine(now) == sorted(self.model.run_at(now) * len(self.contact_ids))

    @invariant()
    def check_each_dose_has_the_expected_sends_and_outcome(self):
        occurrences = self.load_occurrences()
        assert occurrences.keys() <= self.model.doses.keys()
        for key, dose in self.model.doses.items():
            if self.model.is_open(dose) and not dose.sends:
                continue
            logs = [list_sends(delivery) for delivery in occurrences[key]["deliveries"]]
            assert logs == [dose.sends] * len(self.contact_ids)
            if not self.model.is_open(dose):
                assert occurrences[key]["status"] == (
                    dose.outcome or ("exhausted" if dose.sends else "missed")
                )

    def teardown(self):
        if self.path:
            self.account.delete(self.path)

    def build_schedule_fields(self):
        return {
            "time_zone": self.model.time_zone,
            "times_of_day": [
                {"slot": slot, "time": f"{time:%H:%M}"} for slot, time in self.model.times_by_slot.items()
            ],
            "repeat_rule": "FREQ=WEEKLY;BYDAY="
            + ",".join(WEEKDAY_CODES[index] for index in self.model.weekdays),
        }

    def create_reminder(self):
        fields = {
            "title": "Tablets",
            "due_at": SCHEDULE_START,
            "recipient_ids": self.contact_ids,
            "includes_owner": False,
            "is_urgent": True,
        }
        reminder_id = self.account.create_record(
            "/reminders", **fields, **self.escalation, **self.build_schedule_fields()
        )
        self.path = f"/reminders/{reminder_id}"
        self.resume_after_outage(timedelta(0))

    def save_schedule(self):
        assert self.account.patch(self.path, self.build_schedule_fields()).status_code == 204
        self.model.apply_schedule_change()
        self.undoable_key = None
        self.resume_after_outage(timedelta(0))

    def choose_dose(self, index):
        """Choose among the current unanswered dose and the next ones."""
        model = self.model
        keys = [
            key
            for key, due_at in model.list_due_times().items()
            if (
                dose.outcome is None and model.now < dose.expires_at
                if (dose := model.doses.get(key))
                else due_at > model.now
            )
        ]
        key = keys[index // 2]
        return key, model.get_or_create_dose(key)

    def post_action(self, action, key, **fields):
        body = {"local_date": key[0].isoformat(), "slot": key[1], **fields}
        return send_undoable_request(self.account, "post", f"{self.path}/{action}", body)

    def load_occurrences(self):
        return {get_key(occurrence): occurrence for occurrence in self.account.list_records("occurrences")}

    def find_next_work_time(self):
        with self.runtime.begin_transaction() as transaction:
            due_times = [
                transaction.session.scalar(select(func.min(column)))
                for column in (Reminder.next_due_at, Delivery.due_at)
            ]
        return min(filter(None, due_times))

    def run_engine(self, now):
        """Call the jobs directly, because polling all of them would take most of the test's time."""
        self.runtime.clock.set_time(now.isoformat())
        process_all_batches(open_due_occurrences, self.runtime)
        with self.runtime.begin_transaction() as transaction:
            due_channels = set(
                transaction.session.scalars(select(Delivery.next_channel).where(Delivery.due_at <= now))
            )
        if None in due_channels:
            expire_unanswered_deliveries(self.runtime)
        sends = []
        for channel in sorted(due_channels - {None}):
            send_due_steps(self.runtime, channel)
            messages = self.runtime.channel_senders[channel].messages
            # Doses that are due in the same minute share a message.
            sends += [(now, channel)] * sum(len(message.reminder.items) or 1 for message in messages)
            messages.clear()
        return sends


def test_engine_matches_the_reference_model(runtime, create_account, settings):
    settings.daily_voice_quota = settings.daily_sms_quota = settings.daily_whatsapp_quota = 1000
    account_indexes = count()

    def create_machine():
        runtime.clock.set_time(max(START_TIMES).isoformat())
        index = next(account_indexes)
        return ReminderMachine(runtime, create_account(f"Owner{index}", phone=f"+44740020{index:04}"))

    run_state_machine_as_test(
        create_machine,
        settings=hypothesis.settings(
            derandomize=True,
            max_examples=EXAMPLE_COUNT,
            stateful_step_count=20,
            deadline=None,
            database=None,
            # Shrinking a failure replays hundreds of examples against the database, which takes minutes.
            phases=[hypothesis.Phase.generate],
            report_multiple_bugs=False,
            suppress_health_check=[hypothesis.HealthCheck.too_slow],
        ),
    )
