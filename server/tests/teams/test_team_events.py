import pytest

from tests.teams.helpers import SMS_TO_ANA, SMS_TO_BEN


@pytest.fixture(autouse=True)
def event_id(account, team_id):
    return account.create_record(
        "/events",
        title="Training",
        start_at="2027-01-08T18:00:00Z",
        end_at="2027-01-08T19:00:00Z",
        time_zone="Europe/London",
        team_id=team_id,
        reminder_lead_minutes=[60],
        reminder_channels=["sms"],
    )


def test_team_is_alerted_before_the_event(delivery_driver):
    delivery_driver.expect_messages("17:00", SMS_TO_ANA, SMS_TO_BEN)


def test_removed_member_is_not_alerted(account, delivery_driver, team_id, ana_id):
    account.patch(f"/teams/{team_id}", {"member_ids": [ana_id]})

    delivery_driver.expect_messages("17:00", SMS_TO_ANA)


def test_member_added_to_an_empty_team_is_alerted(account, delivery_driver, team_id, ben_id):
    account.patch(f"/teams/{team_id}", {"member_ids": []})

    account.patch(f"/teams/{team_id}", {"member_ids": [ben_id]})

    delivery_driver.expect_messages("17:00", SMS_TO_BEN)


def test_event_of_a_deleted_team_becomes_personal(account, delivery_driver, team_id, event_id):
    account.delete(f"/teams/{team_id}")

    assert account.get_record("events", event_id)["team_id"] is None
    delivery_driver.expect_messages("17:00")


def test_cancellation_skips_a_member_who_was_removed_after_the_reminder(
    account, delivery_driver, team_id, event_id, ana_id
):
    delivery_driver.run_at("17:00")
    account.patch(f"/teams/{team_id}", {"member_ids": [ana_id]})

    account.delete(f"/events/{event_id}")

    delivery_driver.expect_messages("17:01", SMS_TO_ANA)


def test_deleting_the_team_cancels_an_event_that_it_was_sent(account, delivery_driver, team_id):
    delivery_driver.run_at("17:00")

    account.delete(f"/teams/{team_id}")

    messages = delivery_driver.expect_messages("17:01", SMS_TO_ANA, SMS_TO_BEN)
    assert {message.reminder.title for message in messages} == {"Cancelled: Training"}


def test_deleting_the_team_sends_nothing_about_a_past_event(account, delivery_driver, team_id):
    delivery_driver.run_at("17:00")
    delivery_driver.run_at("19:00")

    account.delete(f"/teams/{team_id}")

    delivery_driver.expect_messages("19:00")


def test_new_location_is_not_sent_to_a_member_who_is_removed_first(
    account, delivery_driver, team_id, event_id, ana_id
):
    delivery_driver.run_at("17:00")
    account.patch(f"/events/{event_id}", {"location": "North pitch"})

    account.patch(f"/teams/{team_id}", {"member_ids": [ana_id]})

    delivery_driver.expect_messages("17:01", SMS_TO_ANA)
