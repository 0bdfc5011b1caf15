"""A reminder for one person, as in docs/development.md. It shares no code with the server."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

MAX_LATENESS = timedelta(hours=2)


@dataclass
class Dose:
    due_at: datetime
    expires_at: datetime
    next_step_at: datetime
    remaining_channels: list
    outcome: str | None = None
    is_snoozed: bool = False
    sends: list = field(default_factory=list)


@dataclass
class ReferenceReminder:
    now: datetime
    time_zone: str
    times_by_slot: dict
    weekdays: set
    channels: list
    gap: timedelta
    doses: dict = field(default_factory=dict)

    def list_due_times(self):
        """Return the due time of each `(date, slot)` from a week ago to three weeks ahead."""
        dates = [self.now.date() + timedelta(days=offset) for offset in range(-7, 21)]
        due_times = {
            (date, slot): datetime.combine(date, time, ZoneInfo(self.time_zone)).astimezone(UTC)
            for date in dates
            if date.weekday() in self.weekdays
            for slot, time in self.times_by_slot.items()
        }
        return dict(sorted(due_times.items(), key=lambda item: item[1]))

    def find_due_time_after(self, instant):
        return next(due_at for due_at in self.list_due_times().values() if due_at > instant)

    def get_or_create_dose(self, key):
        if key not in self.doses:
            due_at = self.list_due_times()[key]
            self.doses[key] = Dose(due_at, self.find_due_time_after(due_at), due_at, list(self.channels))
        return self.doses[key]

    def is_open(self, dose):
        return dose.outcome is None and self.now < dose.expires_at and self.now < dose.next_step_at

    def restart_dose(self, dose, start_at, is_snoozed):
        dose.next_step_at, dose.remaining_channels, dose.is_snoozed = (
            start_at,
            list(self.channels),
            is_snoozed,
        )

    def undo_answer(self, key):
        dose = self.doses[key]
        dose.outcome = None
        if self.is_open(dose) and not dose.sends and not dose.is_snoozed:
            del self.doses[key]

    def apply_schedule_change(self):
        due_times = self.list_due_times()
        for key, dose in list(self.doses.items()):
            due_at = due_times.get(key, dose.due_at)
            is_moved = due_at != dose.due_at and max(due_at, dose.due_at) > self.now
            if key not in due_times and self.is_open(dose):
                dose.outcome = "cancelled"
                if not dose.sends:
                    del self.doses[key]
            if is_moved or self.now < dose.expires_at:
                dose.expires_at = self.find_due_time_after(max(due_at, self.now))
            if is_moved and (dose.outcome is None or not dose.sends):
                dose.due_at = due_at
                if not dose.is_snoozed:
                    self.restart_dose(dose, due_at, is_snoozed=False)

    def run_until(self, end_at):
        """Run without interruption, and return the `(time, channel)` of each send."""
        sends = []
        while self.now < end_at:
            step_times = [dose.next_step_at for dose in self.doses.values() if self.is_open(dose)]
            sends += self.run_at(min(end_at, self.find_due_time_after(self.now), *step_times))
        return sends

    def run_at(self, now):
        """Resume at `now` after an outage, and return the `(time, channel)` of each send."""
        for key, due_at in self.list_due_times().items():
            if self.now <= due_at <= now:
                self.get_or_create_dose(key)
        self.now = now
        sends = []
        for dose in self.doses.values():
            if dose.outcome is None and (dose.next_step_at <= now or dose.expires_at <= now):
                dose.is_snoozed = False
                if now >= dose.expires_at or now - dose.next_step_at > MAX_LATENESS:
                    dose.remaining_channels = []
                if dose.remaining_channels:
                    dose.sends.append((now, dose.remaining_channels.pop(0)))
                    dose.next_step_at = now + self.gap
                    sends.append(dose.sends[-1])
        return sends
