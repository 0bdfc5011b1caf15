import pytest

DEBTOR_PHONE = "+447400123456"
SMS_TO_DEBTOR = ("sms", DEBTOR_PHONE)


@pytest.fixture
def debtor(shared_space, runtime, other_account):
    """A member who owes `account` €30."""
    debtor = shared_space.add_account(runtime, other_account)
    shared_space.create_expense(6000, shared_with=[debtor.member_id])
    return debtor


@pytest.fixture(autouse=True)
def reminder_id(account, debtor):
    contact_id = account.create_record(
        "/contacts", name="Jonas", phone=DEBTOR_PHONE, time_zone="Europe/London"
    )
    return account.create_record(
        "/reminders",
        title="Pay back €30.00 for Flat 4B",
        due_at="2027-01-08T09:00:00Z",
        time_zone="Europe/London",
        channels=["sms", "voice"],
        escalation_minutes=5,
        recipient_ids=[contact_id],
        includes_owner=False,
        source_kind="debt",
        source_id=debtor.member_id,
    )


def record_repayment(debtor, to_member_id, amount):
    return debtor.account.create_record(
        "/settlements",
        space_id=debtor.id,
        from_member_id=debtor.member_id,
        to_member_id=to_member_id,
        amount=amount,
        date="2027-01-08",
    )


def list_titles(account):
    return [reminder["title"] for reminder in account.list_records("reminders")]


def test_nothing_is_sent_after_the_debtor_records_a_full_repayment(delivery_driver, shared_space, debtor):
    record_repayment(debtor, shared_space.member_id, 3000)

    delivery_driver.expect_messages("09:00")


def test_message_has_the_remainder_after_a_partial_repayment(delivery_driver, shared_space, debtor):
    record_repayment(debtor, shared_space.member_id, 1250)

    [message] = delivery_driver.expect_messages("09:00", SMS_TO_DEBTOR)
    assert "Pay back €17.50 for Flat 4B" in message.text


def test_full_repayment_stops_the_escalation(delivery_driver, shared_space, debtor):
    delivery_driver.expect_messages("09:00", SMS_TO_DEBTOR)

    record_repayment(debtor, shared_space.member_id, 3000)

    delivery_driver.expect_messages("09:05")


def test_deleted_repayment_restores_the_amount(account, shared_space, debtor):
    account.delete(f"/settlements/{record_repayment(debtor, shared_space.member_id, 1250)}")

    assert list_titles(account) == ["Pay back €30.00 for Flat 4B"]


def test_new_expense_changes_the_amount(account, shared_space, debtor):
    debtor.create_expense(2000, shared_with=[shared_space.member_id])

    assert list_titles(account) == ["Pay back €20.00 for Flat 4B"]


def test_repayment_to_another_creditor_keeps_the_amount(
    account, shared_space, debtor, runtime, create_account
):
    other_creditor = shared_space.add_account(runtime, create_account("Priya"))
    other_creditor.create_expense(8000, shared_with=[debtor.member_id])

    record_repayment(debtor, other_creditor.member_id, 4000)

    assert list_titles(account) == ["Pay back €30.00 for Flat 4B"]


@pytest.mark.parametrize("amount_text", ["1\u202f030,00\u00a0€", "EUR\u00a01’030.00"])
def test_default_title_in_another_locale_is_updated(account, shared_space, debtor, reminder_id, amount_text):
    account.patch(f"/reminders/{reminder_id}", {"title": f"Pay back {amount_text} for Flat 4B"})

    record_repayment(debtor, shared_space.member_id, 1250)

    assert list_titles(account) == ["Pay back €17.50 for Flat 4B"]


@pytest.mark.parametrize("title", ["Rent", "Pay back the €10 pizza for Flat 4B"])
def test_title_that_the_user_wrote_is_kept(account, shared_space, debtor, reminder_id, title):
    account.patch(f"/reminders/{reminder_id}", {"title": title})

    record_repayment(debtor, shared_space.member_id, 1250)

    assert list_titles(account) == [title]


def test_amount_is_updated_after_the_space_is_renamed(account, shared_space, debtor):
    account.patch(f"/spaces/{shared_space.id}", {"name": "Home"})

    record_repayment(debtor, shared_space.member_id, 1250)

    assert list_titles(account) == ["Pay back €17.50 for Home"]
