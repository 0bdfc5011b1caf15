import socket

import pytest

from belfry.core.protocols.channel_sender import Channel, ThrottledError
from tests.channels.helpers import build_message, send_messages
from tests.gateways.processes import wait_until
from tests.gateways.smpp_carrier import join_segments
from tests.reminders.helpers import DAD_PHONE, list_attempts


def wait_for_segments(carrier, segment_count):
    wait_until(lambda: len(carrier.segments) >= segment_count)
    return carrier.segments


def test_reminder_with_keyboard_punctuation_is_one_segment(carrier, reminders, settings):
    settings.public_url = "https://belfry.example.com"
    reminders.send_reminder("sms", title="The first message also introduces Belfry")
    wait_for_segments(carrier, 2).clear()

    reminders.send_reminder("sms", title="Don’t forget the “blue” pills — 2 a day…")

    text = join_segments(wait_for_segments(carrier, 1)[:1])
    assert text.startswith('Maya: Don\'t forget the "blue" pills - 2 a day... (09:00)\n')
    assert text.endswith("STOP to opt out")


def test_long_non_latin_text_arrives_complete(carrier, senders):
    text = "Прими таблетки 💊 " * 20

    send_messages(senders["sms"], build_message(Channel.SMS, text=text))

    assert join_segments(wait_for_segments(carrier, 6)) == text


def test_done_with_an_emoji_gets_one_answer(carrier, reminders):
    reminders.send_reminder("sms")
    wait_for_segments(carrier, 1)

    carrier.send_message(DAD_PHONE, "Done 👍")

    answer = join_segments(wait_for_segments(carrier, 2)[1:])
    assert answer == 'Belfry: Thanks, "Tablets" (09:00) is marked done.'


def test_stop_skips_reminders_until_start(carrier, reminders, account):
    carrier.send_message(DAD_PHONE, " stop ")
    wait_for_segments(carrier, 1)
    reminders.send_reminder("sms")
    assert list_attempts(account) == [("sms", "skipped", "opted_out")]

    carrier.send_message(DAD_PHONE, "Start")
    wait_for_segments(carrier, 2)
    reminders.run_after(minutes=1)
    reminders.send_reminder("sms")
    assert list_attempts(account) == [("sms", "queued", None)]


def test_sign_in_code_reaches_the_phone_but_not_the_log_files(carrier, client, tmp_path):
    client.post("/auth/request", json={"address": DAD_PHONE})

    [segment] = wait_for_segments(carrier, 1)
    logs = (tmp_path / "bearerbox.log").read_text() + (tmp_path / "smsbox.log").read_text()
    assert segment.destination == DAD_PHONE
    assert "your Belfry code" in join_segments([segment])
    assert "your Belfry code" not in logs


def test_reply_that_the_api_refuses_is_repeated(carrier, reminders, account, senders, caplog):
    caplog.set_level("INFO", logger="uvicorn.access")
    reminders.send_reminder("sms")
    sms_sender = senders.pop("sms")

    carrier.send_message(DAD_PHONE, "DONE")
    wait_until(lambda: '" 401' in caplog.text)
    senders["sms"] = sms_sender

    wait_for_segments(carrier, 2)
    assert list_attempts(account) == [("sms", "acknowledged", None)]


@pytest.fixture
def disconnected_sender(carrier, senders, tmp_path):
    carrier.shutdown()
    carrier.link.connection.shutdown(socket.SHUT_RDWR)
    wait_until(lambda: "Couldn't connect to SMS center" in (tmp_path / "bearerbox.log").read_text())
    return senders["sms"]


def test_message_is_delayed_while_the_carrier_link_is_down(disconnected_sender):
    [outcome] = send_messages(disconnected_sender, build_message(Channel.SMS))

    assert outcome.is_delayed


def test_full_queue_throttles(disconnected_sender):
    disconnected_sender.settings.max_messages_per_second = None
    send_messages(disconnected_sender, *[build_message(Channel.SMS) for _ in range(110)])

    [outcome] = send_messages(disconnected_sender, build_message(Channel.SMS))

    assert isinstance(outcome, ThrottledError)
