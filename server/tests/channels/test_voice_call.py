import asyncio

import pytest

from belfry.channels.voice.baresip import CallEvent
from belfry.channels.voice.call import KeypadChoice, run_conversation, wait_for_answer
from belfry.channels.voice.script import build_opening_prompt
from belfry.channels.voice.speech import split_by_voice
from belfry.core.protocols.channel_sender import FailureReason, RecipientAction, SendError
from tests.channels.helpers import BACKUP, ITEMS, build_reminder


class FakeSoftphone:
    def __init__(self, keys="", close_reason="end of file", final_event_type="CALL_CLOSED"):
        self._events = [
            *(CallEvent("CALL_DTMF_START", key) for key in keys),
            CallEvent(final_event_type, close_reason),
        ]
        self.spoken_texts = []

    async def play_prompt(self, prompt):
        self.spoken_texts.append(prompt.text)

    async def read_event(self):
        return self._events.pop(0)


def test_call_speaks_the_sender_and_the_title_twice():
    softphone = FakeSoftphone()

    asyncio.run(run_conversation(softphone, build_reminder()))

    [text] = softphone.spoken_texts
    assert (text.count("Maya"), text.count("Tablets")) == (2, 2)


@pytest.mark.parametrize(
    ("keys", "expected_action"),
    [
        ("", None),
        ("1", RecipientAction.ACKNOWLEDGE),
        ("2", RecipientAction.SNOOZE),
        ("9", None),
        ("99", RecipientAction.OPT_OUT),
        ("91", RecipientAction.ACKNOWLEDGE),
        ("959", None),
        ("51", RecipientAction.ACKNOWLEDGE),
        ("12", RecipientAction.ACKNOWLEDGE),
    ],
)
def test_keys_select_the_action(keys, expected_action):
    assert asyncio.run(run_conversation(FakeSoftphone(keys), build_reminder())).action is expected_action


def test_call_does_not_promise_a_snooze_that_cannot_run():
    softphone = FakeSoftphone("2")

    choice = asyncio.run(run_conversation(softphone, build_reminder(offers_snooze=False)))

    assert choice.action is None
    assert softphone.spoken_texts[-1] == "We can't remind you about this later. Press 1 to confirm."


@pytest.mark.parametrize(
    ("keys", "expected_choice"),
    [
        ("1", KeypadChoice(RecipientAction.ACKNOWLEDGE)),
        ("3121", KeypadChoice(RecipientAction.ACKNOWLEDGE, (4, 6))),
        ("321", KeypadChoice(RecipientAction.ACKNOWLEDGE, (5,))),
        ("3222", KeypadChoice(None)),
    ],
)
def test_keys_confirm_all_or_some_reminders_of_a_shared_call(keys, expected_choice):
    assert asyncio.run(run_conversation(FakeSoftphone(keys), build_reminder(items=ITEMS))) == expected_choice


@pytest.mark.parametrize(
    ("key", "expected_action"), [("1", RecipientAction.ACKNOWLEDGE), ("2", RecipientAction.DECLINE)]
)
def test_backup_takes_over_or_refuses(key, expected_action):
    choice = asyncio.run(run_conversation(FakeSoftphone(key), build_reminder(backup=BACKUP)))

    assert choice.action is expected_action


def test_conversation_ends_with_its_audio_although_the_call_is_open():
    softphone = FakeSoftphone("1", final_event_type="END_OF_FILE")

    assert asyncio.run(run_conversation(softphone, build_reminder())).action is RecipientAction.ACKNOWLEDGE


def test_first_9_asks_for_a_second():
    softphone = FakeSoftphone("9")

    asyncio.run(run_conversation(softphone, build_reminder()))

    assert "press 9 again" in softphone.spoken_texts[-1]


@pytest.mark.parametrize(
    ("close_reason", "expected_reason"),
    [
        ("486 Busy Here", FailureReason.BUSY),
        ("480 Temporarily Unavailable", FailureReason.NO_ANSWER),
        ("603 Decline", FailureReason.REJECTED),
        ("404 Not Found", FailureReason.REJECTED),
        ("503 Service Unavailable", FailureReason.GATEWAY_UNAVAILABLE),
        ("Connection timed out", FailureReason.GATEWAY_UNAVAILABLE),
    ],
)
def test_call_that_ends_before_an_answer_is_classified(close_reason, expected_reason):
    with pytest.raises(SendError) as error:
        asyncio.run(wait_for_answer(FakeSoftphone(close_reason=close_reason), ring_seconds=40))

    assert error.value.reason is expected_reason


@pytest.mark.parametrize(
    ("time_text", "expected_text"),
    [
        ("09:00", "9 A.M"),
        ("00:30", "12:30 A.M"),
        ("10:00 PM", "10 P.M"),
        ("12:15 AM", "12:15 A.M"),
        ("Fri 15 Jan, 19:05", "Friday 15 January, 7:05 P.M"),
    ],
)
def test_time_is_spoken_without_abbreviations(time_text, expected_text):
    assert f"for {expected_text}." in build_opening_prompt(build_reminder(time_text=time_text)).text


def test_words_in_another_script_get_a_voice_that_reads_it():
    runs = split_by_voice("From José: «Прими таблетки». Press 1.", "en-gb")

    assert runs == [("en-gb", "From José:"), ("ru", "«Прими таблетки»."), ("en-gb", "Press 1.")]
