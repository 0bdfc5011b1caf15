"""Reads the order of channels, the gap between them and urgency from a command."""

import re
from dataclasses import dataclass

from belfry.ai.text import compile_words, extract_match, mask_spans
from belfry.assistant.commands import UnsupportedCommandError
from belfry.core.channel_sender import Channel

WORDS_BY_CHANNEL = {
    Channel.SMS: r"text(?: message)?|txt|sms",
    Channel.WHATSAPP: r"whats ?app",
    Channel.EMAIL: r"e-?mail",
    Channel.VOICE: r"(?:phone |voice )?call|phone|voice|ring",
    Channel.PUSH: r"push(?: notification)?|notification",
}
CHANNEL_WORD = f"(?:{'|'.join(WORDS_BY_CHANNEL.values())})"
CHANNEL_PATTERN = compile_words(
    "|".join(f"(?P<{channel}>{words})" for channel, words in WORDS_BY_CHANNEL.items())
)
NO_ANSWER = (
    r"if (?:\w+ )?(?:no|not|don'?t|doesn'?t|do not|does not|ignores?"
    r"|miss(?:es)?)(?: (?:answer|reply|respond|response|confirm|it|done))?"
)
STEP = rf"(?:(?:by|via|on|with) )?(?:an? )?{CHANNEL_WORD}(?: (?:me|him|her|them|us))?(?: first)?"
NEXT_STEP = rf"(?:,? (?:and then|and|then|followed by)|,| ?-?>)(?: {NO_ANSWER},?)? ?{STEP}"
SEQUENCE_END = r"(?=\W*$|[,.]| (?:if|after|at|on|every|tomorrow|today|to|about|that|instead|in|\d+)\b)"
SEQUENCE_PATTERN = compile_words(
    rf"(?:(?:by|via|over|through|using|on(?= whats)|with(?= an? )) {STEP}(?:{NEXT_STEP})*"
    rf"|{STEP}(?:{NEXT_STEP})+|(?:(?<=[,.] )|^){STEP}(?=\W*$| if| instead)){SEQUENCE_END}(?:,? {NO_ANSWER})?"
)
# In "send the invoice by e-mail", the channel belongs to the title.
SENDING_TITLE_PATTERN = re.compile(
    r"\bto (?:send|reply|pay|contact|submit|forward|order|book|share)\b[^,]*$", re.IGNORECASE
)
GAP_PATTERN = compile_words(
    rf"(?:after|wait(?:ing)?|(?:with an? )?(?=\d+[ -]?\w+ (?:apart|gap|later))) ?(\d{{1,4}})["
    rf" -]?min(?:ute)?s?(?: apart| gap| later)?(?: {NO_ANSWER})?"
)
URGENCY_PATTERN = compile_words(
    r"(?:(?:it'?s|it is|this is|mark(?: it)?(?: as)?|make it) )?(?P<negation>not )?urgent(?:ly)?(?=\W*$"
    r"|[,:!.]| remind| alert| message)"
)


@dataclass(frozen=True)
class DeliveryOptions:
    channels: list[Channel]
    escalation_minutes: int | None
    is_urgent: bool | None
    remainder: str


def list_channels(text: str) -> list[Channel]:
    return list(dict.fromkeys(Channel(str(match.lastgroup)) for match in CHANNEL_PATTERN.finditer(text)))


def extract_delivery_options(text: str) -> DeliveryOptions:
    urgency, text = extract_match(URGENCY_PATTERN, text)
    channels: list[Channel] = []
    for match in SEQUENCE_PATTERN.finditer(text):
        sequence = list_channels(match[0])
        if (
            len(sequence) > 1
            or (sequence == [Channel.SMS] and "reply" not in text.lower())
            or not SENDING_TITLE_PATTERN.search(text, 0, match.start())
        ):
            channels = list(dict.fromkeys(channels + sequence))
            text = mask_spans(text, [match.span()])
    gap = GAP_PATTERN.search(text)
    if gap and not (len(channels) > 1 or re.search("apart|gap|wait", gap[0], re.IGNORECASE)):
        gap = None
    if gap and not 5 <= int(gap[1]) <= 60:
        raise UnsupportedCommandError("I can wait between 5 and 60 minutes before trying the next channel.")
    return DeliveryOptions(
        channels=channels,
        escalation_minutes=int(gap[1]) if gap else None,
        is_urgent=not urgency["negation"] if urgency else None,
        remainder=mask_spans(text, [gap.span()] if gap else []),
    )
