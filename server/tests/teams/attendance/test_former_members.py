import pytest

from tests.teams.attendance.helpers import DAY_BEFORE
from tests.teams.helpers import SMS_TO_ANA, SMS_TO_BEN

AFTER_START = "2027-01-15T18:01:00Z"


@pytest.fixture(autouse=True)
def event_id(delivery_driver, schedule_training):
    """Ana and Ben have been asked."""
    event_id = schedule_training()
    delivery_driver.run_at(DAY_BEFORE)
    return event_id


@pytest.fixture
def remove_ben(account, team_id, ben_id):
    return lambda: account.patch(f"/teams/{team_id}", {"member_ids": {"remove": [ben_id]}})


def list_attendee_ids(account):
    return {row["contact_id"] for row in account.list_records("attendances") if not row["is_cancelled"]}


def test_cancellation_reaches_a_member_who_is_removed_after_it(
    account, delivery_driver, event_id, remove_ben
):
    account.delete(f"/events/{event_id}")

    remove_ben()

    delivery_driver.expect_messages("18:01", SMS_TO_ANA, SMS_TO_BEN)


def test_deleting_the_team_sends_nothing_to_a_former_member(account, delivery_driver, team_id, remove_ben):
    remove_ben()
    delivery_driver.run_at("18:01")

    account.delete(f"/teams/{team_id}")

    delivery_driver.expect_messages("18:02", SMS_TO_ANA)


def test_past_date_omits_a_member_who_left_before_it(account, delivery_driver, ana_id, remove_ben):
    remove_ben()
    delivery_driver.run_at("18:01")

    delivery_driver.run_at(AFTER_START)

    assert list_attendee_ids(account) == {ana_id}


def test_past_date_keeps_a_member_who_left_after_it(account, delivery_driver, ana_id, ben_id, remove_ben):
    delivery_driver.run_at(AFTER_START)

    remove_ben()
    delivery_driver.run_at("18:02")

    assert list_attendee_ids(account) == {ana_id, ben_id}
