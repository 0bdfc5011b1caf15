import pytest
from sqlalchemy import select

from belfry.core.protocols.channel_sender import Channel, RecipientAction, SendResult
from belfry.reminders.delivery import opening
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.delivery.sending.dispatch import send_due_steps
from tests.query_log import record_queries
from tests.reminders.helpers import CALL_TO_DAD, DAD_PHONE, SMS_TO_DAD
from tests.reminders.replies.helpers import list_replies, review_reply

TITLES = ["Aspirin", "Eye drops", "Statin"]


@pytest.fixture
def reminder_ids(create_reminder):
    return [create_reminder(title=title) for title in TITLES]


@pytest.fixture
def message(delivery_driver, reminder_ids):
    return delivery_driver.expect_messages("09:00", SMS_TO_DAD)[0]


def list_confirmed_titles(account):
    titles = {reminder["id"]: reminder["title"] for reminder in account.list_records("reminders")}
    occurrences = account.list_records("occurrences")
    return sorted(titles[item["reminder_id"]] for item in occurrences if item["status"] == "acknowledged")


def test_one_text_lists_the_reminders(message):
    assert message.text.splitlines()[:5] == [
        "Maya: 3 reminders (09:00)",
        "1. Aspirin",
        "2. Eye drops",
        "3. Statin",
        f"Reply DONE for all, DONE 1 3 for some, or tap {message.reminder.acknowledge_url}",
    ]


@pytest.mark.parametrize(
    ("texts", "expected_titles"),
    [
        (["DONE"], TITLES),
        (["took them love"], TITLES),
        (["DONE 1 3"], ["Aspirin", "Statin"]),
        (["DONE 1 3", "ok"], ["Aspirin", "Statin"]),
        (["DONE 2", "done"], TITLES),
        (["DONE 1 4"], []),
        (["did my eye drops"], []),
    ],
)
def test_replies_confirm_what_they_name(account, delivery_driver, message, texts, expected_titles):
    for text in texts:
        delivery_driver.send_reply(DAD_PHONE, text)

    assert list_confirmed_titles(account) == expected_titles


def test_reply_with_a_token_can_be_partial(account, delivery_driver, message):
    delivery_driver.send_reply(DAD_PHONE, "DONE 2", token=message.reminder.token)

    assert list_confirmed_titles(account) == ["Eye drops"]


def test_partial_answer_is_told_what_remains(delivery_driver, message):
    assert delivery_driver.send_reply(DAD_PHONE, "DONE 1 3") == (
        'Belfry: Thanks, "Aspirin" and "Statin" (09:00) are marked done. For the rest, reply\n'
        'DONE 2 for "Eye drops" (09:00)'
    )


def test_call_keeps_the_numbers_of_the_remaining_reminders(delivery_driver, message):
    delivery_driver.send_reply(DAD_PHONE, "DONE 1")

    [call] = delivery_driver.expect_messages("09:05", CALL_TO_DAD)

    assert [item.text for item in call.reminder.items] == ["2. Eye drops", "3. Statin"]


def test_snoozed_reminders_return_in_one_text(delivery_driver, message):
    delivery_driver.send_reply(DAD_PHONE, "SNOOZE")

    [repeated_message] = delivery_driver.expect_messages("09:15", SMS_TO_DAD)

    assert repeated_message.reminder.items == message.reminder.items


@pytest.mark.parametrize(("form", "expected_titles"), [({}, TITLES), ({"reply_number": 3}, ["Statin"])])
def test_page_confirms_one_or_all(client, account, message, form, expected_titles):
    assert client.post(f"/ack/{message.reminder.token}", data=form).status_code == 200
    assert list_confirmed_titles(account) == expected_titles


def test_link_outlives_the_first_reminder(client, account, reminder_ids, message):
    account.delete(f"/reminders/{reminder_ids[0]}")

    client.post(f"/ack/{message.reminder.token}")

    assert list_confirmed_titles(account) == TITLES[1:]


def test_keypad_confirms_some(account, delivery_driver, senders, message):
    result = SendResult("call", True, RecipientAction.ACKNOWLEDGE, reply_numbers=(1, 2))
    senders[Channel.VOICE].next_outcomes = [result]

    delivery_driver.expect_messages("09:05", CALL_TO_DAD)

    assert list_confirmed_titles(account) == TITLES[:2]


def test_owner_undoes_the_whole_reply(account, delivery_driver, message):
    delivery_driver.send_reply(DAD_PHONE, "DONE")

    review_reply(account, list_replies(account)[0], "not_done")

    assert list_confirmed_titles(account) == []


def test_failure_receipt_moves_every_reminder_to_the_call(delivery_driver, message):
    delivery_driver.send_receipt(message, is_delivered=False)

    [call] = delivery_driver.expect_messages("09:01", CALL_TO_DAD)

    assert len(call.reminder.items) == 3


def test_message_counts_once_against_the_quota(settings, delivery_driver, reminder_ids):
    settings.daily_sms_quota = 1

    [message] = delivery_driver.expect_messages("09:00", SMS_TO_DAD)

    assert len(message.reminder.items) == 3


def test_claim_limit_does_not_split_a_call(delivery_driver, senders, message):
    senders[Channel.VOICE].max_concurrency = 1

    delivery_driver.expect_messages("09:05", CALL_TO_DAD)


def test_text_waits_for_a_reminder_that_is_not_opened_yet(runtime, clock, senders, create_reminder):
    create_reminder()
    clock.set_time("2027-01-08T09:00:00Z")
    opening.open_due_occurrences(runtime)
    create_reminder(title="Statin")

    send_due_steps(runtime, Channel.SMS)

    assert senders[Channel.SMS].messages == []


def test_text_waits_for_a_step_that_another_worker_has_locked(runtime, clock, senders, reminder_ids):
    clock.set_time("2027-01-08T09:00:00Z")
    opening.open_due_occurrences(runtime)

    with runtime.begin_transaction() as transaction:
        transaction.session.execute(select(Occurrence.id).limit(1).with_for_update())
        send_due_steps(runtime, Channel.SMS)

    assert senders[Channel.SMS].messages == []


def test_reminders_of_different_minutes_have_their_own_texts(delivery_driver, create_reminder):
    create_reminder()
    create_reminder(due_at="2027-01-08T09:01:00Z")

    delivery_driver.expect_messages("09:01", SMS_TO_DAD, SMS_TO_DAD)


def test_query_count_does_not_grow_with_the_reminders(runtime, delivery_driver, create_reminder, tom_id):
    def count_selects(hour, reminder_count):
        backups = [{"contact_id": tom_id, "channels": ["sms"]}]
        for _ in range(reminder_count):
            create_reminder(due_at=f"2027-01-08T{hour}:00:00Z", channels=["sms"], backups=backups)
        with record_queries(runtime) as statements:
            delivery_driver.run_at(f"{hour}:00")
            delivery_driver.run_at(f"{hour}:05")
        delivery_driver.run_at(f"{hour}:10")
        delivery_driver.run_at(f"{hour}:15")
        return sum(statement.startswith("SELECT") for statement in statements)

    assert count_selects(10, reminder_count=2) == count_selects(11, reminder_count=8)
