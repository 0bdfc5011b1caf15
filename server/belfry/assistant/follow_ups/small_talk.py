"""Replies to a greeting, an agreement or "never mind"."""

import re

from belfry.assistant.cards import Card
from belfry.assistant.commands import Intent
from belfry.assistant.replies import CAPABILITIES, ReplyBuilder
from belfry.assistant.schemas import AssistantQuestion

CANCELLATION_PATTERN = re.compile(
    r"(?:(?:no|oh|actually)\W+)?"
    r"(?:no|nope|never ?mind|nvm|(?:cancel|forget|scrap|dismiss|delete|skip)(?: it| that)?)(?:\W+thanks)?\W*",
    re.IGNORECASE,
)
AGREEMENT_PATTERN = re.compile(
    r"(?:(?:yes|yep|yeah|ok|okay|sure|confirm|do it|save(?: it)?|send(?: it)?|please|great|perfect"
    r"|thanks|thank you|thx|cheers)\b\W*)+",
    re.IGNORECASE,
)
GREETING_PATTERN = re.compile(
    r"(?:hi|hello|hey|good (?:morning|afternoon|evening)|help|what can (?:you|u) do)(?: there)?\W*",
    re.IGNORECASE,
)


def reply_to_small_talk(
    message: str, open_card: Card | None, open_question: AssistantQuestion | None
) -> ReplyBuilder | None:
    is_cancellation = CANCELLATION_PATTERN.fullmatch(message)
    if open_question:
        return ReplyBuilder(["OK, I've dropped that request."]) if is_cancellation else None
    if open_card and is_cancellation:
        return ReplyBuilder(["OK, I've dismissed that card."], dismissed_card_id=open_card.id)
    if is_cancellation:
        return ReplyBuilder(["I've left everything as it is. To remove something saved, tell me its name."])
    if AGREEMENT_PATTERN.fullmatch(message):
        return ReplyBuilder(
            ["Tap Confirm on the card to save it." if open_card else "Anything else I can do?"]
        )
    if GREETING_PATTERN.fullmatch(message):
        return ReplyBuilder([f"Hello! {CAPABILITIES}"], intents=[Intent.UNSUPPORTED])
    return None
