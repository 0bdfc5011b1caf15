import pytest

from tests.teams.helpers import ANA_PHONE, BEN_PHONE, SMS_TO_BEN, create_contact


@pytest.fixture
def ana_id(account):
    return create_contact(account, "Ana", ANA_PHONE)


@pytest.fixture
def change_recipients(account, ana_id):
    reminder_id = account.create_record(
        "/reminders",
        title="Training",
        due_at="2027-01-08T09:00:00Z",
        time_zone="Europe/London",
        channels=["sms"],
        recipient_ids=[ana_id],
    )
    return lambda **change: account.patch(f"/reminders/{reminder_id}", {"recipient_ids": change})


def test_removal_and_addition_from_two_devices_both_apply(
    account, delivery_driver, ana_id, change_recipients
):
    change_recipients(remove=[ana_id])
    change_recipients(add=[create_contact(account, "Ben", BEN_PHONE)])

    delivery_driver.expect_messages("09:00", SMS_TO_BEN, ("sms", account.user.phone))


def test_contact_of_another_account_cannot_be_added(other_account, change_recipients):
    assert change_recipients(add=[create_contact(other_account, "Ben", BEN_PHONE)]).status_code == 404


def test_addition_past_the_limit_is_refused(account, change_recipients, monkeypatch):
    monkeypatch.setattr("belfry.reminders.validation.MAX_RECIPIENT_COUNT", 1)

    assert (
        change_recipients(add=[create_contact(account, "Ben", BEN_PHONE)]).json()["code"]
        == "too_many_recipients"
    )
