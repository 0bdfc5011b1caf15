from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy import select

from belfry.planner.events.models import Event


def edit_series(account, event_id, **edit):
    """Change the selected occurrences if `edit` has `changes`, and otherwise delete them."""
    if "changes" in edit:
        return account.post(f"/events/{event_id}/change-occurrences", {"new_event_id": str(uuid4()), **edit})
    return account.post(f"/events/{event_id}/delete-occurrences", edit)


def list_occurrences(runtime):
    """Return every stored occurrence as `start/end title`, in UTC."""
    lines = []
    with runtime.begin_transaction() as transaction:
        for event in transaction.session.scalars(select(Event)):
            for occurrence in event.iterate_occurrences(datetime(2027, 1, 1, tzinfo=UTC)):
                times = event.times.move_to_date(occurrence.original_date) if event.repeat_rule else event
                lines.append(f"{occurrence.start_at:%m-%dT%H:%M}/{times.end_at:%m-%dT%H:%M} {event.title}")
    return sorted(lines)


def build_times(day, hour=18):
    return {"start_at": f"{day}T{hour:02}:00:00Z", "end_at": f"{day}T{hour + 1:02}:00:00Z"}


def create_series(account, week_count=4):
    """Create a series at 18:00 on Fridays from 8 January."""
    return account.create_record(
        "/events",
        title="Yoga",
        time_zone="Europe/London",
        repeat_rule=f"FREQ=WEEKLY;COUNT={week_count}",
        **build_times("2027-01-08"),
    )
