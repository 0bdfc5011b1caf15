import asyncio
import wave

import pytest

from belfry.channels.factory import create_channel_senders
from belfry.channels.voice.script import Prompt
from belfry.channels.voice.settings import SipSettings
from belfry.channels.voice.speech import write_speech
from belfry.core.protocols.channel_sender import Channel, RecipientAction
from tests.channels.helpers import build_message, build_reminder, send_messages
from tests.gateways.sip_trunk import PCMU_SILENCE
from tests.reminders.helpers import get_status, list_attempts


@pytest.fixture
def change_setting(trunk, senders, monkeypatch):
    def _change_setting(name, value):
        monkeypatch.setenv(name, value)
        senders["voice"] = create_channel_senders()["voice"]

    return _change_setting


@pytest.fixture
def count_speech_frames(trunk, tmp_path):
    def _count_speech_frames(text):
        asyncio.run(write_speech(tmp_path / "speech.wav", Prompt(text), SipSettings()))
        with wave.open(str(tmp_path / "speech.wav")) as file:
            return file.getnframes()

    return _count_speech_frames


def test_call_without_a_keypress_speaks_and_ends_unconfirmed(trunk, reminders, account):
    with trunk.expect_calls():
        reminders.send_reminder("voice")

    assert list_attempts(account) == [("voice", "delivered", None)]
    assert len(trunk.read_sample_values()) > 100


def test_key_2_snoozes(trunk, reminders, account):
    with trunk.expect_calls(keys="2"):
        reminders.send_reminder("voice")

    assert get_status(account) == "scheduled"


def test_key_9_twice_opts_out(trunk, reminders, account):
    with trunk.expect_calls(keys="99"):
        reminders.send_reminder("voice", "sms")
    reminders.run_after(minutes=5)

    assert list_attempts(account) == [("voice", "delivered", None), ("sms", "skipped", "opted_out")]


@pytest.mark.parametrize("transport", ["udp", "tcp"])
def test_declined_call_is_logged_as_rejected(trunk, change_setting, reminders, account, transport):
    change_setting("SIP_TRANSPORT", transport)

    with trunk.expect_calls("603 Decline", transport=transport):
        reminders.send_reminder("voice")

    assert list_attempts(account) == [("voice", "failed", "rejected")]


def test_unanswered_call_is_cancelled_without_speaking(trunk, change_setting, reminders, account):
    change_setting("SIP_RING_SECONDS", "5")

    with trunk.expect_calls(final_status=None):
        reminders.send_reminder("voice")

    assert list_attempts(account) == [("voice", "failed", "no_answer")]
    assert trunk.read_sample_values() == {PCMU_SILENCE}


def test_concurrent_calls_each_receive_their_key(trunk, senders):
    messages = [build_message(Channel.VOICE, reminder=build_reminder()) for _ in range(10)]

    with trunk.expect_calls(keys="1", call_count=10):
        outcomes = send_messages(senders["voice"], *messages)

    assert [outcome.action for outcome in outcomes] == [RecipientAction.ACKNOWLEDGE] * 10


@pytest.mark.parametrize(
    ("text", "equivalent_text"),
    [("Take [[tablets]] now", "Take tablets now"), ("Take \x0180S tablets", "Take 80S tablets")],
    ids=["phonemes", "embedded command"],
)
def test_synthesiser_syntax_is_spoken_as_text(count_speech_frames, text, equivalent_text):
    assert count_speech_frames(text) == count_speech_frames(equivalent_text)


@pytest.mark.parametrize("text", ["--version Tablets", "$(true) Tablets", '<mark name="first"/>Tablets'])
def test_options_shell_syntax_and_ssml_are_spoken(count_speech_frames, text):
    assert count_speech_frames(text) > count_speech_frames("Tablets")


@pytest.mark.parametrize("word", ["دواء", "吃药", "таблетки", "दवा", "χάπια", "약", "תרופה", "くすり", "ยา"])
def test_each_script_has_an_installed_voice(count_speech_frames, word):
    assert count_speech_frames(f"Take {word}") > count_speech_frames("Take")
