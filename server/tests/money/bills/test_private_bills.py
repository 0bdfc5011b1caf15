from uuid import UUID

import pytest

from belfry.money.bills.jobs import JOBS
from belfry.money.bills.models import Bill
from tests.jobs import run_due_jobs

CONFIRMATION = {"reminder_date": "2027-01-10", "paid_on": "2027-01-10"}


@pytest.fixture
def bill_id(runtime, account, shared_space, jonas):
    """A bill of Maya in the flat, as the upgrade from 0.1.0 leaves it."""
    bill_id = shared_space.create_bill(payer_member_id=shared_space.member_id)
    with runtime.begin_transaction() as transaction:
        transaction.session.get_one(Bill, UUID(bill_id)).owner_id = account.user.id
    return bill_id


@pytest.mark.usefixtures("bill_id")
def test_another_member_does_not_sync_it(other_account):
    assert other_account.list_records("bills") == []


def test_another_member_cannot_share_it(other_account, bill_id):
    assert other_account.patch(f"/bills/{bill_id}", {"is_private": False}).status_code == 404


def test_edit_is_not_in_the_activity_log(account, jonas, bill_id):
    account.patch(f"/bills/{bill_id}", {"name": "Surprise party"})

    assert "Surprise party" not in [activity["label"] for activity in jonas.list_records("space_activities")]


def test_failed_recording_notifies_only_the_owner(account, runtime, clock, push_sender, bill_id):
    account.patch(f"/bills/{bill_id}", {"is_automatic": True, "currency": "AED"})
    clock.set_time("2027-01-10T00:00:00Z")

    run_due_jobs(runtime, JOBS)

    assert [message.owner_id for message in push_sender.messages] == [account.user.id]


def test_payment_is_split_in_the_space(account, jonas, bill_id):
    account.post(f"/bills/{bill_id}/confirmations", CONFIRMATION)

    [expense] = jonas.list_records("expenses")
    assert [share["amount"] for share in expense["shares"]] == [3210, 3210]


def test_sharing_syncs_it_to_the_other_members(account, other_account, bill_id):
    cursor = other_account.get_sync_page()["cursor"]

    account.patch(f"/bills/{bill_id}", {"is_private": False})

    [bill] = other_account.get_sync_page(cursor)["changes"]["bills"]["records"]
    assert (bill["id"], bill["is_private"]) == (bill_id, False)


def test_it_becomes_personal_when_its_owner_leaves(account, shared_space, bill_id):
    shared_space.deactivate_member(shared_space.member_id)

    [space] = account.list_records("spaces")
    assert account.get_record("bills", bill_id)["space_id"] == space["id"]


def test_owner_who_leaves_keeps_its_reminder(account, shared_space, create_linked_reminder, bill_id):
    create_linked_reminder("bill", bill_id, {"days": 1, "time": "09:00"})

    shared_space.deactivate_member(shared_space.member_id)

    assert [reminder["source_id"] for reminder in account.list_records("reminders")] == [bill_id]
