"""One account's row raises in a job, and another account's row is in the same batch."""

from pkgutil import resolve_name

import pytest
from redis import RedisError
from sqlalchemy import select

from belfry.reminders.delivery.claiming.quarantines import REPORT_TITLE, abandon_delivery
from belfry.reminders.delivery.models import Delivery
from tests.reminders.helpers import DAD_PHONE, DUE_AT, get_status

OPENING = ("delivery.opening._advance_reminder", lambda reminder: reminder.owner_id)
CLAIMING = ("delivery.steps.preload_sources", lambda reminders: reminders and reminders[0].owner_id)
RECORDING = ("delivery.sending.dispatch.record_accepted_sends", lambda leases: next(iter(leases)).owner_id)
WORDING = (
    "delivery.content.preparation.build_outbound_message",
    lambda group: group[0].delivery.occurrence.owner_id,
)
DIRECT_SENDING = ("replies.direct_sending._build_message", lambda record: record.owner_id)


def create_reminder(owner, due_at=DUE_AT, **fields):
    defaults = {"title": "Tablets", "time_zone": "UTC", "channels": ["sms"]}
    return owner.create_record("/reminders", due_at=due_at, **defaults | fields)


def list_reported_owner_ids(push_sender):
    return [message.owner_id for message in push_sender.messages if message.title == REPORT_TITLE]


@pytest.fixture
def inject_fault(monkeypatch, account):
    """Make a function of the engine raise if its second argument belongs to `account`."""

    def _inject_fault(name, get_owner_id, error_type=ValueError):
        function = resolve_name(f"belfry.reminders.{name}")

        def call_or_raise(transaction, subject, *arguments, **options):
            if get_owner_id(subject) == account.user.id:
                raise error_type
            return function(transaction, subject, *arguments, **options)

        monkeypatch.setattr(f"belfry.reminders.{name}", call_or_raise)

    return _inject_fault


@pytest.mark.parametrize("stage", [OPENING, CLAIMING, RECORDING], ids=["opening", "claiming", "recording"])
def test_batch_continues_and_the_owner_is_told(delivery_driver, account, other_account, inject_fault, stage):
    create_reminder(account, due_at="2027-01-08T08:59:00Z")
    create_reminder(other_account)
    inject_fault(*stage)

    messages = delivery_driver.run_at("09:00") + delivery_driver.run_at("09:03")

    assert [message.address for message in messages].count(other_account.user.phone) == 1
    assert [message.address for message in messages if REPORT_TITLE in message.text] == [account.user.email]


def test_quarantined_push_step_ends_its_occurrence(delivery_driver, account, inject_fault):
    create_reminder(account, channels=["push"])
    inject_fault(*CLAIMING)

    delivery_driver.run_at("09:00")

    assert get_status(account) == "exhausted"


def test_repeated_fault_is_reported_once(delivery_driver, push_sender, account, inject_fault):
    create_reminder(account, repeat_rule="FREQ=HOURLY")
    inject_fault(*OPENING)

    delivery_driver.run_at("09:00")
    delivery_driver.run_at("10:00")

    assert list_reported_owner_ids(push_sender) == [account.user.id]


def test_repeating_reminder_resumes_after_its_fault(monkeypatch, delivery_driver, account, inject_fault):
    create_reminder(account, repeat_rule="FREQ=HOURLY")
    inject_fault(*OPENING)
    delivery_driver.run_at("09:00")

    monkeypatch.undo()

    delivery_driver.expect_messages("10:00", ("sms", account.user.phone))


def test_single_reminder_is_sent_after_its_fault(monkeypatch, delivery_driver, account, inject_fault):
    create_reminder(account)
    inject_fault(*OPENING)
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("10:00")

    monkeypatch.undo()

    delivery_driver.expect_messages("10:15", ("sms", account.user.phone))


def test_single_reminder_is_missed_after_a_long_fault(monkeypatch, delivery_driver, account, inject_fault):
    create_reminder(account)
    inject_fault(*OPENING)
    delivery_driver.run_at("12:00")

    monkeypatch.undo()
    delivery_driver.run_at("12:15")

    assert get_status(account) == "missed"


def test_edit_releases_a_quarantined_reminder(monkeypatch, delivery_driver, account, inject_fault):
    reminder_id = create_reminder(account)
    inject_fault(*OPENING)
    delivery_driver.run_at("09:30")
    monkeypatch.undo()
    delivery_driver.expect_messages("09:31")

    account.patch(f"/reminders/{reminder_id}", {"title": "Morning tablets"})

    delivery_driver.expect_messages("09:31", ("sms", account.user.phone))


def test_repeated_batch_counts_once_against_the_limits(
    delivery_driver, settings, account, other_account, inject_fault
):
    settings.hourly_recipient_limit = settings.daily_sms_quota = settings.daily_sms_budget = 1
    create_reminder(account, due_at="2027-01-08T08:59:00Z")
    create_reminder(other_account)
    inject_fault(*WORDING)

    delivery_driver.expect_messages("09:00", ("sms", other_account.user.phone), ("email", account.user.email))


def test_notice_that_raises_does_not_block_another_owners(
    delivery_driver, account, other_account, inject_fault
):
    for owner in (account, other_account):
        create_reminder(owner)
    inject_fault("delivery.notices.owner_notices._build_message", lambda owner: owner.id)
    delivery_driver.run_at("14:00")

    delivery_driver.expect_messages("14:01", ("email", other_account.user.email))


def test_outage_quarantines_nothing(monkeypatch, delivery_driver, account, inject_fault):
    create_reminder(account)
    inject_fault(*CLAIMING, error_type=RedisError)
    with pytest.raises(RedisError):
        delivery_driver.run_at("09:00")

    monkeypatch.undo()

    delivery_driver.expect_messages("09:01", ("sms", account.user.phone))


def test_quarantined_direct_message_shows_as_failed(delivery_driver, account, other_account, inject_fault):
    for owner in (account, other_account):
        contact_id = owner.create_record("/contacts", name="Dad", phone=DAD_PHONE, time_zone="UTC")
        owner.create_record("/direct-messages", contact_id=contact_id, channel="sms", text="Hello")
    inject_fault(*DIRECT_SENDING)

    delivery_driver.run_at("09:00")

    results = [owner.list_records("direct_messages")[0]["result"] for owner in (account, other_account)]
    assert results == ["failed", "queued"]


def test_delivery_that_was_confirmed_meanwhile_is_not_reported(
    delivery_driver, runtime, push_sender, account
):
    create_reminder(account)
    delivery_driver.run_at("09:00")
    delivery_driver.send_reply(account.user.phone, "DONE")

    with runtime.begin_transaction() as transaction:
        abandon_delivery(transaction, transaction.session.scalar(select(Delivery.id)))

    assert list_reported_owner_ids(push_sender) == []
