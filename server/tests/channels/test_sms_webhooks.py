from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from tests.reminders.helpers import DAD_PHONE, get_status, list_attempts

CREDENTIALS = ("kannel", "CHANGE_ME_KANNEL_WEBHOOK_SECRET")
DELIVERED, UNDELIVERED, ACCEPTED, REJECTED = 1, 2, 8, 16


@pytest.fixture(autouse=True)
def send_first_reminder(kannel, reminders):
    reminders.send_reminder("sms")


@pytest.fixture
def post_receipt(kannel, client):
    def _post_receipt(status, auth=CREDENTIALS):
        url = urlsplit(kannel.requests[0].headers["X-Kannel-DLR-URL"].replace("%d", str(status)))
        return client.get(f"{url.path}?{url.query}", auth=auth)

    return _post_receipt


@pytest.fixture
def post_reply(client, clock):
    def _post_reply(body, sender=DAD_PHONE, message_id=None, age_seconds=0, coding="0", auth=CREDENTIALS):
        return client.post(
            "/webhooks/kannel/replies",
            params={"id": str(message_id or uuid4()), "sent_at": int(clock.now().timestamp()) - age_seconds},
            headers={"X-Kannel-From": sender, "X-Kannel-Coding": coding},
            content=body,
            auth=auth,
        )

    return _post_reply


@pytest.mark.parametrize(
    ("statuses", "expected_attempt"),
    [
        ([ACCEPTED], ("sms", "queued", None)),
        ([DELIVERED, ACCEPTED, DELIVERED], ("sms", "delivered", None)),
        ([ACCEPTED, UNDELIVERED], ("sms", "failed", "rejected")),
        ([REJECTED, REJECTED], ("sms", "failed", "rejected")),
    ],
)
def test_receipts_set_the_result_in_any_order(post_receipt, account, statuses, expected_attempt):
    for status in statuses:
        assert post_receipt(status).status_code == 200

    assert list_attempts(account) == [expected_attempt]


@pytest.mark.parametrize("auth", [None, ("kannel", "incorrect"), ("kannel", "pässword")])
def test_webhooks_require_the_secret(post_receipt, post_reply, account, auth):
    assert post_receipt(DELIVERED, auth=auth).status_code == 401
    assert post_reply("DONE", auth=auth).status_code == 401
    assert list_attempts(account) == [("sms", "queued", None)]


@pytest.mark.parametrize("sender", ["+447400123456", "447400123456", "00447400123456", "07400123456"])
def test_done_acknowledges_in_each_number_format(post_reply, account, sender):
    post_reply("Done", sender=sender)

    assert get_status(account) == "acknowledged"


def test_done_in_ucs2_acknowledges(post_reply, account):
    post_reply("Done 👍".encode("utf-16-be"), coding="2")

    assert get_status(account) == "acknowledged"


def test_answer_names_the_reminder(post_reply, kannel):
    post_reply("DONE")

    assert b'"Tablets" (09:00) is marked done' in kannel.requests[-1].body


def test_repeated_done_does_not_acknowledge_the_next_reminder(post_reply, reminders):
    message_id = uuid4()
    post_reply("DONE", message_id=message_id)
    reminders.run_after(minutes=1)
    reminders.send_reminder("sms")

    post_reply("DONE", message_id=message_id)

    assert reminders.list_statuses() == ["acknowledged", "sending"]


def test_delayed_done_does_not_acknowledge_a_later_reminder(post_reply, reminders, kannel):
    reminders.run_after(minutes=30)
    reminders.send_reminder("sms")

    post_reply("DONE", age_seconds=29 * 60)

    assert reminders.list_statuses() == ["exhausted", "sending"]
    assert b"passed your message on" in kannel.requests[-1].body


def test_delayed_done_acknowledges_when_no_reminder_followed(post_reply, reminders):
    reminders.run_after(minutes=30)

    post_reply("DONE", age_seconds=29 * 60)

    assert reminders.list_statuses() == ["acknowledged"]


def test_stop_skips_the_next_reminder(post_reply, reminders, account):
    post_reply(" stop ")
    reminders.run_after(minutes=1)
    reminders.send_reminder("sms")

    assert list_attempts(account) == [("sms", "skipped", "opted_out")]


def test_delayed_start_does_not_reverse_a_later_stop(post_reply, reminders, account):
    post_reply("STOP")
    post_reply("START", age_seconds=60)
    reminders.run_after(minutes=1)
    reminders.send_reminder("sms")

    assert list_attempts(account) == [("sms", "skipped", "opted_out")]


@pytest.mark.parametrize(
    ("sender", "body"),
    [(DAD_PHONE, "I'm driving with Focus turned on."), ("MyBank", "STOP"), ("+449098790000", "STOP")],
    ids=["automatic reply", "sender name", "premium rate"],
)
def test_message_gets_no_answer(post_reply, kannel, sender, body):
    response = post_reply(body, sender=sender)

    assert (response.status_code, kannel.requests[1:]) == (200, [])


def test_binary_message_is_forwarded(post_reply, account):
    post_reply(b"\xff\x00")

    assert [reply["outcome"] for reply in account.list_records("replies")] == ["forwarded"]


def test_answers_to_one_number_are_limited(post_reply, kannel):
    for _ in range(22):
        post_reply("DONE")

    assert len(kannel.requests[1:]) == 20
