from uuid import uuid4

import pytest

from tests.imports.helpers import build_splitwise_export, import_file, undo_import
from tests.sync.helpers import send_undoable_request

ON_HOLD_TITLE = "Your reminder to Jonas is on hold"


@pytest.fixture(autouse=True)
def debtor_id(account, shared_space):
    """The member whom a debt reminder of `account` is about."""
    member_id = shared_space.create_member("Jonas")
    account.create_record(
        "/reminders",
        title="Settle up in Flat 4B",
        due_at="2027-01-08T09:00:00Z",
        time_zone="Europe/London",
        channels=["sms"],
        escalation_minutes=5,
        recipient_ids=[
            account.create_record("/contacts", name="Jonas", phone="+447400123456", time_zone="Europe/London")
        ],
        includes_owner=False,
        source_kind="debt",
        source_id=member_id,
    )
    return member_id


def list_titles(push_sender):
    return [message.title for message in push_sender.messages]


def test_repayment_by_another_member_is_reported(account, shared_space, debtor_id, push_sender):
    shared_space.create_expense(6000, shared_with=[debtor_id])

    account.create_record(
        "/settlements",
        space_id=shared_space.id,
        from_member_id=shared_space.create_member("Priya"),
        to_member_id=shared_space.member_id,
        amount=3000,
        date="2027-01-08",
    )

    assert list_titles(push_sender) == [ON_HOLD_TITLE]


def test_undone_expense_is_reported(account, shared_space, debtor_id, push_sender):
    expense = {"id": str(uuid4()), **shared_space.build_expense(6000, shared_with=[debtor_id])}

    account.post(send_undoable_request(account, "post", "/expenses", expense))

    assert list_titles(push_sender) == [ON_HOLD_TITLE]


def test_merge_that_clears_the_debt_is_reported(
    account, other_account, runtime, shared_space, debtor_id, push_sender
):
    namesake = shared_space.add_account(runtime, other_account)
    shared_space.create_expense(6000, shared_with=[debtor_id])
    namesake.create_expense(8000, shared_with=[shared_space.create_member("Priya")])

    account.post(f"/space-members/{debtor_id}/merge", {"target_member_id": namesake.member_id})

    assert list_titles(push_sender) == [ON_HOLD_TITLE]


def test_merge_that_keeps_the_debt_is_not_reported(account, shared_space, debtor_id, push_sender):
    shared_space.create_expense(6000, shared_with=[debtor_id])

    account.post(f"/space-members/{debtor_id}/merge", {"target_member_id": shared_space.create_member("Jo")})

    assert list_titles(push_sender) == []


def test_import_that_offsets_the_debt_is_reported(account, shared_space, debtor_id, push_sender):
    shared_space.create_expense(6000, shared_with=[debtor_id])
    export = build_splitwise_export("2027-01-02,Taxi,General,80.00,EUR,-40.00,40.00,0.00")

    import_file(account, export, space_id=shared_space.id)

    assert list_titles(push_sender) == [ON_HOLD_TITLE]


def test_undone_import_is_reported(account, shared_space, push_sender):
    export = build_splitwise_export("2027-01-02,Taxi,General,80.00,EUR,40.00,-40.00,0.00")

    undo_import(account, import_file(account, export, space_id=shared_space.id))

    assert list_titles(push_sender) == [ON_HOLD_TITLE]
