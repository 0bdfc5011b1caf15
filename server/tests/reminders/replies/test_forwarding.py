import pytest

from belfry.channels.inbound import MediaKind
from tests.reminders.helpers import CALL_TO_DAD, DAD_PHONE, get_status
from tests.reminders.replies.helpers import SMS_TO_MAYA, list_outcomes, list_replies

PASSED_ON = "Belfry: We've passed your message on to Maya."


@pytest.fixture(autouse=True)
def first_message(delivery_driver, create_reminder):
    create_reminder()
    return delivery_driver.run_at("09:00")[0]


@pytest.mark.parametrize("text", ["I have fallen", "feel dizzy", "HELP", "ok but dizzy", "no"])
def test_owner_is_texted_at_once(delivery_driver, text):
    delivery_driver.send_reply(DAD_PHONE, text)

    [notice] = delivery_driver.expect_messages("09:00", SMS_TO_MAYA)
    assert notice.text == f'Belfry: Dad replied: "{text}"'


def test_owner_is_notified_in_the_app(delivery_driver, push_sender, dad_id):
    delivery_driver.send_reply(DAD_PHONE, "I have fallen")

    [message] = push_sender.messages
    assert (message.title, message.body, message.link) == (
        "Dad replied",
        '"I have fallen"',
        f"messages/{dad_id}",
    )


def test_owner_whose_phone_opted_out_is_e_mailed(delivery_driver, account):
    delivery_driver.send_reply(account.user.phone, "STOP")
    delivery_driver.send_reply(DAD_PHONE, "I have fallen")

    delivery_driver.expect_messages("09:00", ("email", account.user.email))


def test_escalation_goes_on(delivery_driver):
    delivery_driver.send_reply(DAD_PHONE, "Took them but feel a bit dizzy")

    delivery_driver.expect_messages("09:05", CALL_TO_DAD, SMS_TO_MAYA)


def test_recipient_is_told_once(delivery_driver):
    assert delivery_driver.send_reply(DAD_PHONE, "I have fallen") == PASSED_ON
    assert delivery_driver.send_reply(DAD_PHONE, "in the kitchen") is None


def test_help_says_who_is_sending_and_how_to_stop(delivery_driver):
    answer = delivery_driver.send_reply(DAD_PHONE, "HELP")

    assert "reminders from Maya" in answer
    assert "STOP to opt out" in answer


def test_automatic_reply_is_only_stored(delivery_driver, account):
    assert delivery_driver.send_reply(DAD_PHONE, "DONE", is_automatic=True) is None

    delivery_driver.expect_messages("09:05", CALL_TO_DAD)
    assert list_outcomes(account) == [("DONE", "automatic")]


def test_picture_is_forwarded_whatever_its_caption(delivery_driver, account):
    delivery_driver.send_reply(DAD_PHONE, "done", media_kind=MediaKind.IMAGE)

    [notice] = delivery_driver.expect_messages("09:00", SMS_TO_MAYA)
    assert (notice.text, get_status(account)) == ('Belfry: Dad sent a picture: "done"', "sending")


def test_repeated_event_is_stored_once(delivery_driver, account):
    for _ in range(2):
        delivery_driver.send_reply(DAD_PHONE, "I have fallen", message_id="1")

    assert list_outcomes(account) == [("I have fallen", "forwarded")]


def test_long_text_with_nul_is_stored_truncated(delivery_driver, account):
    delivery_driver.send_reply(DAD_PHONE, "\x00" + "word " * 10_000)

    assert len(list_replies(account)[0]["text"]) == 5000


def test_notices_after_the_tenth_in_an_hour_share_one_text(delivery_driver):
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    for _ in range(10):
        delivery_driver.send_reply(DAD_PHONE, "where are you")
        delivery_driver.expect_messages("09:00", SMS_TO_MAYA)
    for _ in range(3):
        delivery_driver.send_reply(DAD_PHONE, "where are you")
        delivery_driver.expect_messages("09:00")

    delivery_driver.expect_messages("09:15", SMS_TO_MAYA)


def test_owners_answer_to_the_notice_confirms_nothing(delivery_driver, account, create_reminder):
    create_reminder(title="Bins", recipient_ids=[], includes_owner=True, due_at="2027-01-08T09:01:00Z")
    delivery_driver.run_at("09:01")
    delivery_driver.send_reply(DAD_PHONE, "Can you come over?")
    delivery_driver.expect_messages("09:02", SMS_TO_MAYA)

    answer = delivery_driver.send_reply(account.user.phone, "ok")

    assert "changed nothing" in answer
    assert answer.endswith('DONE 1 for "Bins" (09:01)')


def test_owner_outside_the_allowed_countries_is_e_mailed(delivery_driver, settings, account):
    delivery_driver.send_reply(DAD_PHONE, "I have fallen")
    settings.allowed_calling_codes = {1}

    delivery_driver.expect_messages("09:00", ("email", account.user.email))


def test_thread_shows_no_answer_to_a_blocked_number(delivery_driver, settings, account):
    settings.allowed_calling_codes = {1}

    delivery_driver.send_reply(DAD_PHONE, "I have fallen")

    assert list_replies(account)[0]["answer"] is None


def test_replies_keep_their_order_in_one_text(delivery_driver):
    texts = ["I have fallen", "in the kitchen", "cannot get up", "door is open"]
    for text in texts:
        delivery_driver.send_reply(DAD_PHONE, text)

    [notice] = delivery_driver.expect_messages("09:00", SMS_TO_MAYA)
    assert sorted(texts, key=notice.text.index) == texts
