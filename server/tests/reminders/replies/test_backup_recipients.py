"""Replies of a person who is both a backup and the recipient of another reminder."""

import pytest

from tests.reminders.helpers import TOM_PHONE
from tests.reminders.replies.helpers import list_outcomes


@pytest.fixture(autouse=True)
def create_reminder_with_backup(create_reminder, tom_id):
    """Tom is alerted at 09:05, and his channels end at 09:10."""
    create_reminder(channels=["sms"], backups=[{"contact_id": tom_id, "channels": ["sms"]}])


@pytest.mark.parametrize(
    ("own_time", "step_times", "text", "expected_outcome"),
    [
        pytest.param("09:00", ["09:00", "09:05"], "DONE", "ambiguous", id="alert after reminder"),
        pytest.param("09:15", ["09:00", "09:05", "09:15"], "OK", "ambiguous", id="reminder after alert"),
        pytest.param("06:00", ["06:00", "09:00", "09:05"], "OK", "took_over", id="outside answer window"),
    ],
)
def test_bare_answer_is_ambiguous_between_a_recent_alert_and_reminder(
    account, delivery_driver, create_reminder, tom_id, own_time, step_times, text, expected_outcome
):
    create_reminder(channels=["sms"], recipient_ids=[tom_id], due_at=f"2027-01-08T{own_time}:00Z")
    for time_text in step_times:
        delivery_driver.run_at(time_text)

    delivery_driver.send_reply(TOM_PHONE, text)

    assert list_outcomes(account) == [(text, expected_outcome)]
