from datetime import datetime
from uuid import UUID

import pytest

from belfry.teams.attendance.event_dates import AttendedSeries
from tests.vectors import load_test_vectors

VECTORS = load_test_vectors("event-announcements")


@pytest.mark.parametrize("case", VECTORS["confirmations"], ids=lambda case: case["name"])
def test_confirmed_dates(account, delivery_driver, book_appointment, schedule_training, case):
    create_event = schedule_training if case["attendee"] == "team" else book_appointment
    create_event(**case["event"])

    for check in case["checks"]:
        delivery_driver.run_at(check["at"])

        rows = account.list_records("attendances")
        dates = {row["original_date"] for row in rows if row["told_start_at"] > check["at"]}
        assert {"count": len(dates), "last_date": max(dates, default=None)} == check["expected"]


@pytest.mark.parametrize("case", VECTORS["reminder_times"], ids=lambda case: case["name"])
def test_reminder_times(runtime, account, book_appointment, case):
    event_id = book_appointment(**case["event"])

    with runtime.begin_transaction() as transaction:
        series = AttendedSeries(transaction.session, account.user.id, UUID(event_id))
        [event_date] = series.list_upcoming_dates(transaction.now)

        assert event_date.reminder_times == list(map(datetime.fromisoformat, case["expected"]))
