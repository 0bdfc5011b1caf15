import asyncio
from contextlib import suppress
from dataclasses import dataclass

from belfry.channels.voice.baresip import Softphone
from belfry.channels.voice.script import build_item_prompt, build_key_prompt, build_opening_prompt
from belfry.core.protocols.channel_sender import FailureReason, RecipientAction, ReminderContent, SendError

MAX_CONVERSATION_SECONDS = 100
# From version 3.7, baresip keeps a call open after its audio has ended.
FINAL_EVENT_TYPES = {"CALL_CLOSED", "END_OF_FILE"}
FAILURE_REASONS_BY_SIP_STATUS = {
    "408": FailureReason.NO_ANSWER,
    "480": FailureReason.NO_ANSWER,
    "487": FailureReason.NO_ANSWER,
    "486": FailureReason.BUSY,
    "600": FailureReason.BUSY,
    "500": FailureReason.GATEWAY_UNAVAILABLE,
    "502": FailureReason.GATEWAY_UNAVAILABLE,
    "503": FailureReason.GATEWAY_UNAVAILABLE,
    "504": FailureReason.GATEWAY_UNAVAILABLE,
}


@dataclass(frozen=True)
class KeypadChoice:
    action: RecipientAction | None
    reply_numbers: tuple[int, ...] = ()
    """Empty if `action` applies to every reminder of the call."""


async def wait_for_answer(softphone: Softphone, ring_seconds: float) -> None:
    """Return when the call is answered, or raise `SendError`."""
    try:
        async with asyncio.timeout(ring_seconds):
            while (event := await softphone.read_event()).type != "CALL_ESTABLISHED":
                if event.type == "CALL_CLOSED":
                    raise _build_call_error(event.parameter)
    except TimeoutError as error:
        raise SendError(FailureReason.NO_ANSWER, f"no answer in {ring_seconds} seconds") from error


async def run_conversation(softphone: Softphone, reminder: ReminderContent) -> KeypadChoice:
    """Speak `reminder`, respond to keys until the call ends, and return the recipient's choice."""
    prompt, previous_key = build_opening_prompt(reminder), None
    await softphone.play_prompt(prompt)
    # A choice is kept even if the time limit, a failed prompt or baresip's exit ends the call.
    with suppress(TimeoutError, SendError, asyncio.IncompleteReadError):
        async with asyncio.timeout(MAX_CONVERSATION_SECONDS):
            while (event := await softphone.read_event()).type not in FINAL_EVENT_TYPES:
                if event.type == "CALL_DTMF_START" and prompt.action is None:
                    if prompt.item_index is None:
                        prompt = build_key_prompt(reminder, event.parameter, previous_key)
                    else:
                        prompt = build_item_prompt(reminder, prompt, event.parameter)
                    previous_key = event.parameter
                    await softphone.play_prompt(prompt)
    if prompt.confirmed_numbers:
        return KeypadChoice(RecipientAction.ACKNOWLEDGE, prompt.confirmed_numbers)
    return KeypadChoice(prompt.action)


def _build_call_error(close_reason: str) -> SendError:
    """`close_reason` is a SIP status line such as "486 Busy Here", or the text of a network error."""
    status = close_reason[:3]
    if not status.isdigit():
        return SendError(FailureReason.GATEWAY_UNAVAILABLE, f"SIP trunk is unreachable: {close_reason}")
    reason = FAILURE_REASONS_BY_SIP_STATUS.get(status, FailureReason.REJECTED)
    return SendError(reason, f"SIP trunk responded with status={status}")
