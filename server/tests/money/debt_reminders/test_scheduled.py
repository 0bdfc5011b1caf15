from uuid import uuid4

import pytest

from tests.money.debt_reminders.helpers import SMS_TO_DEBTOR, create_debt_reminder, create_debtor_contact
from tests.sync.helpers import send_undoable_request


@pytest.fixture
def debtor(shared_space, runtime, other_account):
    """A member who owes `account` €30."""
    debtor = shared_space.add_account(runtime, other_account)
    shared_space.create_expense(6000, shared_with=[debtor.member_id])
    return debtor


@pytest.fixture(autouse=True)
def reminder_id(account, debtor):
    return create_debt_reminder(account, debtor.member_id, create_debtor_contact(account))


def record_repayment(debtor, to_member_id, amount):
    return debtor.account.create_record(
        "/settlements",
        space_id=debtor.id,
        from_member_id=debtor.member_id,
        to_member_id=to_member_id,
        amount=amount,
        date="2027-01-08",
    )


def correct_repayment(debtor, settlement_id, **fields):
    settlement = debtor.account.get_record("settlements", settlement_id)
    body = {name: settlement[name] for name in ("from_member_id", "to_member_id", "amount", "date")}
    versions = {"base_version": settlement["version"], "version": str(uuid4())}
    assert debtor.account.patch(f"/settlements/{settlement_id}", body | versions | fields).status_code == 204


def send_title(delivery_driver):
    [message] = delivery_driver.expect_messages("09:00", SMS_TO_DEBTOR)
    return message.reminder.title


def test_nothing_is_sent_after_the_debtor_records_a_full_repayment(delivery_driver, shared_space, debtor):
    record_repayment(debtor, shared_space.member_id, 3000)

    delivery_driver.expect_messages("09:00")


def test_message_has_the_remainder_after_a_partial_repayment(delivery_driver, shared_space, debtor):
    record_repayment(debtor, shared_space.member_id, 1250)

    [message] = delivery_driver.expect_messages("09:00", SMS_TO_DEBTOR)
    assert "Settle up in Flat 4B (€17.50 owed)" in message.text


def test_full_repayment_stops_the_escalation(delivery_driver, shared_space, debtor):
    delivery_driver.expect_messages("09:00", SMS_TO_DEBTOR)

    record_repayment(debtor, shared_space.member_id, 3000)

    delivery_driver.expect_messages("09:05")


def test_debt_after_a_full_repayment_gets_no_reminder(delivery_driver, shared_space, debtor):
    record_repayment(debtor, shared_space.member_id, 3000)

    shared_space.create_expense(1000, shared_with=[debtor.member_id])

    delivery_driver.expect_messages("09:00")


def test_repayment_corrected_to_the_full_amount_ends_the_reminder(account, shared_space, debtor, reminder_id):
    correct_repayment(debtor, record_repayment(debtor, shared_space.member_id, 300), amount=3000)

    assert account.get_record("reminders", reminder_id)["next_due_at"] is None


@pytest.mark.parametrize("amount", [1250, 3000])
def test_deleted_repayment_restores_the_amount(account, delivery_driver, shared_space, debtor, amount):
    account.delete(f"/settlements/{record_repayment(debtor, shared_space.member_id, amount)}")

    assert "€30.00" in send_title(delivery_driver)


def test_reduced_repayment_resumes_the_reminder(delivery_driver, shared_space, debtor):
    correct_repayment(debtor, record_repayment(debtor, shared_space.member_id, 3000), amount=300)

    assert "€27.00" in send_title(delivery_driver)


def test_deleted_earlier_instalment_resumes_the_reminder(account, delivery_driver, shared_space, debtor):
    first_id = record_repayment(debtor, shared_space.member_id, 1000)
    record_repayment(debtor, shared_space.member_id, 2000)

    account.delete(f"/settlements/{first_id}")

    assert "€10.00" in send_title(delivery_driver)


def test_corrected_date_resumes_nothing_for_a_later_debt(delivery_driver, shared_space, debtor):
    settlement_id = record_repayment(debtor, shared_space.member_id, 3000)
    shared_space.create_expense(1000, shared_with=[debtor.member_id])

    correct_repayment(debtor, settlement_id, date="2027-01-07")

    delivery_driver.expect_messages("09:00")


def test_replaced_reminder_is_not_resumed(account, shared_space, debtor, reminder_id):
    settlement_id = record_repayment(debtor, shared_space.member_id, 3000)
    create_debt_reminder(account, debtor.member_id, account.list_records("contacts")[0]["id"])

    account.delete(f"/settlements/{settlement_id}")

    assert account.get_record("reminders", reminder_id)["next_due_at"] is None


def test_reminder_whose_contact_was_deleted_is_not_resumed(account, shared_space, debtor, reminder_id):
    settlement_id = record_repayment(debtor, shared_space.member_id, 3000)
    account.delete(f"/contacts/{account.list_records('contacts')[0]['id']}")

    account.delete(f"/settlements/{settlement_id}")

    assert account.get_record("reminders", reminder_id)["next_due_at"] is None


def test_restored_expense_that_offsets_the_debt_stops_the_escalation(delivery_driver, shared_space, debtor):
    expense_id = debtor.create_expense(6000, shared_with=[shared_space.member_id], note="Tickets")
    undo_path = send_undoable_request(debtor.account, "delete", f"/expenses/{expense_id}")
    delivery_driver.expect_messages("09:00", SMS_TO_DEBTOR)

    debtor.account.post(undo_path)

    delivery_driver.expect_messages("09:05")


def test_restored_repayment_that_clears_the_debt_ends_the_reminder(
    account, shared_space, debtor, reminder_id
):
    settlement_id = record_repayment(debtor, shared_space.member_id, 1000)
    undo_path = send_undoable_request(account, "delete", f"/settlements/{settlement_id}")
    record_repayment(debtor, shared_space.member_id, 2000)

    account.post(undo_path)

    assert account.get_record("reminders", reminder_id)["next_due_at"] is None


@pytest.fixture
def other_creditor(shared_space, runtime, create_account):
    return shared_space.add_account(runtime, create_account("Priya"))


@pytest.fixture
def other_debtor_id(shared_space, debtor, other_creditor, clock):
    """After a partial repayment, `debtor` owes `account` €10, which is what `other_creditor` is owed."""
    member_id = shared_space.create_member("Sam")
    other_creditor.create_expense(2000, shared_with=[member_id])
    shared_space.create_expense(1000, shared_with=[member_id])
    clock.advance_time(seconds=1)
    record_repayment(debtor, shared_space.member_id, 2000)
    clock.advance_time(seconds=1)
    return member_id


def test_partial_repayment_does_not_move_the_debt_to_another_creditor(delivery_driver, other_debtor_id):
    assert "€10.00" in send_title(delivery_driver)


def test_owner_is_told_once_when_expenses_move_the_debt(shared_space, other_debtor_id, push_sender):
    for amount in (400, 600):
        shared_space.create_expense(amount, shared_with=[other_debtor_id])

    [message] = push_sender.messages
    assert message.title == "Your reminder to Jonas is on hold"
    assert message.body == "After a change to the balances, they owe someone else in Flat 4B."


def test_partial_repayment_of_a_moved_debt_does_not_end_the_reminder(
    account, shared_space, debtor, other_creditor, other_debtor_id, reminder_id, clock
):
    shared_space.create_expense(400, shared_with=[other_debtor_id])
    clock.advance_time(seconds=1)

    record_repayment(debtor, other_creditor.member_id, 100)

    assert account.get_record("reminders", reminder_id)["next_due_at"]


def test_new_expense_changes_the_amount(delivery_driver, shared_space, debtor):
    debtor.create_expense(2000, shared_with=[shared_space.member_id])

    assert "€20.00" in send_title(delivery_driver)


def test_repayment_to_another_creditor_keeps_the_amount(delivery_driver, debtor, other_creditor):
    other_creditor.create_expense(8000, shared_with=[debtor.member_id])

    record_repayment(debtor, other_creditor.member_id, 4000)

    assert "€30.00" in send_title(delivery_driver)


@pytest.mark.parametrize("title", ["Rent", "سدد الدين"])
def test_message_with_an_edited_title_has_the_remainder(
    account, delivery_driver, shared_space, debtor, reminder_id, title
):
    account.patch(f"/reminders/{reminder_id}", {"title": title})

    record_repayment(debtor, shared_space.member_id, 2500)

    assert send_title(delivery_driver) == f"{title} (€5.00 owed)"


def test_default_title_follows_the_name_of_the_space(account, delivery_driver, shared_space):
    account.patch(f"/spaces/{shared_space.id}", {"name": "Home"})

    assert send_title(delivery_driver) == "Settle up in Home (€30.00 owed)"


def test_nothing_is_sent_while_an_expense_offsets_the_debt(delivery_driver, shared_space, debtor):
    debtor.create_expense(9000, shared_with=[shared_space.member_id])

    delivery_driver.expect_messages("09:00")


def test_reminder_survives_a_mistaken_expense(delivery_driver, shared_space, other_creditor):
    expense_id = other_creditor.create_expense(9000, shared_with=[shared_space.member_id])

    other_creditor.account.delete(f"/expenses/{expense_id}")

    assert "€30.00" in send_title(delivery_driver)


def test_owner_is_told_when_the_reminder_stops_and_resumes(account, shared_space, debtor, push_sender):
    account.delete(f"/settlements/{record_repayment(debtor, shared_space.member_id, 3000)}")

    assert [(message.owner_id, message.title) for message in push_sender.messages] == [
        (account.user.id, "Your reminder to Jonas has stopped"),
        (account.user.id, "Your reminder to Jonas is on again"),
    ]


def test_leaving_the_space_stops_the_escalation(delivery_driver, shared_space):
    delivery_driver.expect_messages("09:00", SMS_TO_DEBTOR)

    shared_space.deactivate_member(shared_space.member_id)

    delivery_driver.expect_messages("09:05")


def test_nothing_is_sent_for_a_space_that_no_longer_exists(account, delivery_driver, shared_space, debtor):
    shared_space.deactivate_member(debtor.member_id)
    shared_space.deactivate_member(shared_space.member_id)

    create_debt_reminder(account, debtor.member_id, account.list_records("contacts")[0]["id"])

    delivery_driver.expect_messages("09:00")
