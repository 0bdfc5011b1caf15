import pytest
from sqlalchemy import select

from belfry.planner.events.models import Event
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.models import Reminder
from tests.released.upgrade import dump_upgraded_tables
from tests.tables import load_tables


@pytest.fixture(scope="module")
def ambiguous_tables():
    return dump_upgraded_tables("ambiguous_records.sql")


@pytest.fixture(autouse=True)
def load_ambiguous_tables(runtime, ambiguous_tables):
    load_tables(runtime.engine, ambiguous_tables)


def list_keys(runtime, title):
    query = select(Occurrence).join(Reminder).filter_by(title=title).order_by(Occurrence.scheduled_at)
    with runtime.begin_transaction() as transaction:
        return [f"{row.local_date}/{row.slot}" for row in transaction.session.scalars(query)]


def count_series(runtime, title):
    with runtime.begin_transaction() as transaction:
        return len(set(transaction.session.scalars(select(Event.series_id).filter_by(title=title))))


def test_latest_occurrence_of_a_date_keeps_its_slot(runtime):
    assert list_keys(runtime, "Tablets")[:3] == ["2027-01-07/48", "2027-01-07/24", "2027-01-07/0"]


@pytest.mark.parametrize(
    ("title", "due_at"), [("Parcel", "2027-01-09T11:00:00Z"), ("Electricity", "2027-01-10T10:00:00Z")]
)
def test_reminder_that_was_moved_after_a_send_is_sent_again(runtime, delivery_driver, title, due_at):
    messages = delivery_driver.run_at(due_at)

    assert sum(title in message.subject for message in messages if message.reminder) == 1


def test_date_follows_the_summer_time_of_a_zone_that_is_also_an_abbreviation(runtime):
    assert list_keys(runtime, "Night train") == ["2026-07-01/0"]


@pytest.mark.parametrize("title", ["one date moved", "following dates moved"])
def test_moved_events_join_their_series(runtime, title):
    assert count_series(runtime, title) == 1


@pytest.mark.parametrize(
    "title",
    ["single event near a deleted date", "second series at another time", "second series after a chosen end"],
)
def test_unrelated_events_with_one_title_stay_separate(runtime, title):
    assert count_series(runtime, title) == 2
