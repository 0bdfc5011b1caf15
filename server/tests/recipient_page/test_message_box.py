import pytest

from tests.reminders.helpers import get_status
from tests.reminders.replies.helpers import SMS_TO_MAYA


@pytest.fixture
def post_message(client, link):
    return lambda text, form_id="1": client.post(f"{link}/message", data={"text": text, "form_id": form_id})


def test_message_is_forwarded_to_the_owner(post_message, delivery_driver):
    page = post_message("I feel dizzy").text

    [notice] = delivery_driver.expect_messages("09:01", SMS_TO_MAYA)
    assert "I feel dizzy" in notice.text
    assert "We've passed your message on to Maya." in page


def test_message_does_not_end_the_escalation(post_message, account):
    post_message("Which ones?")

    assert get_status(account) == "sending"


@pytest.mark.parametrize(("second_text", "reply_count"), [("Which ones?", 1), ("The blue ones?", 2)])
def test_form_that_is_sent_twice_adds_only_a_changed_text(post_message, account, second_text, reply_count):
    post_message("Which ones?")
    post_message(second_text)

    assert len(account.list_records("replies")) == reply_count


def test_blank_message_is_rejected(post_message, account):
    response = post_message(" \r\n")

    assert (response.status_code, account.list_records("replies")) == (422, [])


def test_oversized_message_is_shown_again_as_text(post_message):
    response = post_message("</textarea>" * 100)

    assert response.status_code == 422
    assert "&lt;/textarea&gt;" * 100 in response.text


def test_message_above_the_hourly_limit_is_shown_again(post_message, monkeypatch):
    monkeypatch.setattr("belfry.recipient_page.actions.MESSAGES_PER_ADDRESS", "1 per hour")
    post_message("Which ones?")

    response = post_message("The blue ones?")

    assert response.status_code == 429
    assert ">The blue ones?</textarea>" in response.text
