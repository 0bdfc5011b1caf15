"""Random edits of a task and its lead, against a reference model of when the owner is texted."""

from dataclasses import dataclass, field
from datetime import UTC, date, datetime, timedelta
from random import Random

import pytest

START_TIME = datetime(2027, 1, 8, 9, tzinfo=UTC)
STEP_COUNT = 30


@dataclass
class ReferenceModel:
    now: datetime = START_TIME
    due_at: datetime = START_TIME + timedelta(hours=1)
    lead_minutes: int = 30
    send_at: datetime | None = START_TIME + timedelta(minutes=30)
    announced_date: date | None = None
    send_times_by_date: dict = field(default_factory=dict)

    def apply_edit(self, due_at, lead_minutes):
        if self.send_at is not None and self.due_at.date() == self.announced_date:
            self.announced_date = None
        self.due_at, self.lead_minutes = due_at, lead_minutes
        self.send_at = due_at - timedelta(minutes=lead_minutes)
        if self.send_at <= self.now:
            self.send_at = self.now if due_at > self.now and due_at.date() != self.announced_date else None

    def advance_time(self, duration):
        """Stop at the next send, if that comes first, and return the number of texts."""
        self.now = min(self.now + duration, self.send_at or self.now + duration)
        if self.send_at != self.now:
            return 0
        self.send_at, self.announced_date = None, self.due_at.date()
        is_duplicate = self.send_times_by_date.get(self.due_at.date()) == self.now
        self.send_times_by_date[self.due_at.date()] = self.now
        return 0 if is_duplicate else 1


@pytest.mark.parametrize("seed", range(4))
def test_sends_match_the_reference_model(
    account, delivery_driver, create_source, create_linked_reminder, seed
):
    random, model = Random(seed), ReferenceModel()
    task_id = create_source("task", due_at=model.due_at.isoformat())
    reminder_id = create_linked_reminder("task", task_id, {"minutes": model.lead_minutes})

    for step in range(STEP_COUNT):
        match random.choice(["move", "move", "change_lead", "rename"]):
            case "move":
                due_at = model.now + timedelta(minutes=random.choice([-200, -20, 20, 45, 200, 1500]))
                account.patch(f"/tasks/{task_id}", {"due_at": due_at.isoformat()})
                model.apply_edit(due_at, model.lead_minutes)
            case "change_lead":
                lead_minutes = random.choice([1, 30, 120, 1440])
                account.patch(f"/reminders/{reminder_id}", {"lead": {"minutes": lead_minutes}})
                model.apply_edit(model.due_at, lead_minutes)
            case "rename":
                account.patch(f"/tasks/{task_id}", {"title": f"Task {step}"})
        expected_count = model.advance_time(timedelta(minutes=random.choice([0, 0, 5, 60, 600])))

        assert len(delivery_driver.run_at(model.now.isoformat())) == expected_count, f"{step=}, {model=}"
