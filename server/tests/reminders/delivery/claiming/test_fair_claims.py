"""One account has four reminders to the same three contacts, and another account has a later one."""

import pytest

from belfry.core.protocols.channel_sender import Channel
from belfry.core.quarantine import ALL_ROWS
from belfry.reminders.delivery import opening, steps
from belfry.reminders.delivery.claiming import fair_claims, groups
from tests.reminders.helpers import SMS_TO_DAD, SMS_TO_MUM, SMS_TO_TOM


@pytest.fixture(autouse=True)
def create_backlog(create_reminder, other_account, dad_id, mum_id, tom_id):
    for _ in range(4):
        create_reminder(channels=["sms"], recipient_ids=[dad_id, mum_id, tom_id])
    other_account.create_record(
        "/reminders", title="Bins", due_at="2027-01-08T09:01:00Z", time_zone="UTC", channels=["sms"]
    )


def test_first_opened_batch_includes_the_other_account(monkeypatch, runtime, clock, other_account):
    monkeypatch.setattr(fair_claims, "MAX_BATCH_RECIPIENT_COUNT", 6)
    clock.set_time("2027-01-08T09:01:00Z")

    opening.open_due_occurrences(runtime)

    assert len(other_account.list_records("occurrences")) == 1


def test_claim_completes_only_the_groups_within_its_bound(monkeypatch, runtime, clock):
    monkeypatch.setattr(groups, "MAX_ADDED_STEP_COUNT", 3)
    clock.set_time("2027-01-08T09:00:00Z")
    opening.open_due_occurrences(runtime)

    with runtime.begin_transaction() as transaction:
        deliveries = steps.claim_gateway_steps(transaction, Channel.SMS, 3, ALL_ROWS)

    assert len(deliveries) == 4


def test_postponed_groups_still_share_one_message_each(monkeypatch, delivery_driver):
    monkeypatch.setattr(groups, "MAX_ADDED_STEP_COUNT", 3)
    monkeypatch.setattr(steps, "BATCH_SIZE", 3)

    delivery_driver.expect_messages("09:00:45", SMS_TO_DAD, SMS_TO_MUM, SMS_TO_TOM)


def test_expiry_ends_whole_occurrences_up_to_the_recipient_limit(
    monkeypatch, delivery_driver, runtime, clock, account
):
    delivery_driver.run_at("09:00")
    monkeypatch.setattr(fair_claims, "MAX_BATCH_RECIPIENT_COUNT", 6)
    clock.set_time("2027-01-08T09:05:00Z")

    steps.expire_unanswered_deliveries(runtime)

    statuses = [occurrence["status"] for occurrence in account.list_records("occurrences")]
    assert sorted(statuses) == ["exhausted", "exhausted", "sending", "sending"]
