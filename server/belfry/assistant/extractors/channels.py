"""Reads the order of channels, the gap between them and urgency from a command."""

import re

from belfry.ai.dates.durations import DURATION, parse_duration
from belfry.ai.dates.vocabulary import DAY_WORD
from belfry.ai.text import MASK, compile_words
from belfry.assistant.commands import UnsupportedCommandError
from belfry.assistant.context import UserContext
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.vocabulary import CLAUSE_END
from belfry.core.protocols.channel_sender import Channel
from belfry.reminders.schemas import MAX_ESCALATION_MINUTES, MIN_ESCALATION_MINUTES

WORDS_BY_CHANNEL = {
    Channel.SMS: r"text(?: message|ing)?|txt|sms",
    Channel.WHATSAPP: r"wh?at'?s? ?app?(?: message)?",
    Channel.EMAIL: r"e-?mail(?:ing)?",
    Channel.VOICE: r"(?:phone |voice )?call(?:ing)?|phone|voice|ring(?:ing)?",
    Channel.PUSH: r"push(?: notification)?|notification",
}
CHANNEL_WORD = f"(?:{'|'.join(WORDS_BY_CHANNEL.values())})"
CHANNEL_PATTERN = compile_words(
    "|".join(f"(?P<{channel}>{words})" for channel, words in WORDS_BY_CHANNEL.items())
)
NOT_AFTER_TITLE_WORD = r"(?<!\bto )(?<!\bthe )(?<!\bhis )(?<!\bher )(?<!\bmy )"
CHANNEL_PHRASE = rf"(?:(?:by|via|on|with) )?(?:an? )?{CHANNEL_WORD}"
STEP = rf"(?:first |just |only )?{CHANNEL_PHRASE}(?: (?:me|him|her|them|us|it))?(?: first| only)?"
NEXT_STEP = rf"(?:,? (?:and then|and|then|followed by)|,| ?-?>| ?[&+/]) ?{STEP}"
SEQUENCE_END = (
    rf"(?:{CLAUSE_END}|(?=:| (?:if|after|at|on|every|each|daily|this|next|{DAY_WORD}|to|about|that|instead"
    r"|in|with|and|but|please|\d\w*)\b))"
)
SEQUENCE_PATTERN = compile_words(
    rf"(?:(?:and )?(?:send|do)(?: it| this)? (?:as )?)?"
    rf"(?:(?:by|via|over|through|using|use|on(?= wh?at)|(?:with|as)(?= an? )) {STEP}(?:{NEXT_STEP}){{0,4}}"
    rf"|{NOT_AFTER_TITLE_WORD}{STEP}(?:{NEXT_STEP}){{1,4}}"
    rf"|(?:(?<=[,.] )|(?<=\()|^){STEP}(?:{CLAUSE_END}|(?= instead))"
    rf"|(?<={MASK} )(?:(?:and )?(?:then )?{CHANNEL_WORD} (?:me|him|her|them)|then {CHANNEL_WORD}))"
    rf"{SEQUENCE_END}|{CHANNEL_WORD}(?= remind)"
)
# In "send the invoice by e-mail", the channel belongs to the title.
SENDING_TITLE_PATTERN = re.compile(
    rf"\bto (?:send|reply|pay|contact|submit|forward|order|book|share|message|call|answer)\b[^,{MASK}]*$",
    re.IGNORECASE,
)
GAP_PATTERN = compile_words(
    rf"(?:with )?(?:an? )?({DURATION}) (?:apart|gaps?|(?:in )?between(?: each| them| channels)?)"
    rf"|(?:wait(?:ing)?|(?:with an? )?gap(?: of)?) ({DURATION})"
    r"(?: (?:in )?between(?: each| them| channels)?)?"
)
DELAY = rf"(?:(?:after|within|in) {DURATION}|{DURATION} (?:later|after(?: that)?))"
DELAY_PATTERN = re.compile(rf",? (?!in ){DELAY}", re.IGNORECASE)
# An urgent reminder can ring at night, so "important" is not enough.
URGENCY_PATTERN = compile_words(
    r"(?:and )?(?:(?:it'?s|it is|this is|(?:mark|flag)(?: it| this)?(?: as)?|make it) )?(?P<negation>not )?"
    rf"(?:very |really )?urgent(?:ly)?(?:{CLAUSE_END}|(?=:| -|(?: \w+)? (?:remind|alert|message)))"
)


def list_channels(text: str) -> list[Channel]:
    return list(dict.fromkeys(Channel(str(match.lastgroup)) for match in CHANNEL_PATTERN.finditer(text)))


def choose_channels(
    requested: list[Channel], has_contacts: bool, includes_owner: bool, context: UserContext
) -> list[Channel]:
    """Push reaches only the owner, so a message for other people needs another channel."""
    channels = requested or list(context.default_channels)
    if not has_contacts:
        return channels
    contact_channels: list[Channel] = [channel for channel in channels if channel is not Channel.PUSH] or [
        Channel.SMS
    ]
    return list(dict.fromkeys(channels + contact_channels)) if includes_owner else contact_channels


def parse_gap_minutes(text: str) -> int:
    duration = parse_duration(text)
    minutes = duration.hours * 60 + duration.minutes
    if duration.days or not MIN_ESCALATION_MINUTES <= minutes <= MAX_ESCALATION_MINUTES:
        raise UnsupportedCommandError(
            f"I can wait between {MIN_ESCALATION_MINUTES} and {MAX_ESCALATION_MINUTES} minutes "
            "before trying the next channel."
        )
    return minutes


def claim_channels(state: ParseState) -> tuple[list[Channel], int | None]:
    """Return the stated channels in order, and the stated minutes between them."""
    channels: list[Channel] = []
    gap = state.claim_match(GAP_PATTERN)
    for match in SEQUENCE_PATTERN.finditer(state.remainder):
        sequence = list_channels(match[0])
        is_text_to_recipient = sequence == [Channel.SMS] and "reply" not in match.string.lower()
        if (
            len(sequence) > 1
            or is_text_to_recipient
            or not SENDING_TITLE_PATTERN.search(match.string, 0, match.start())
        ):
            channels += sequence
            state.claim_spans([match.span()])
        if len(sequence) > 1 and not gap and (gap := DELAY_PATTERN.match(match.string, match.end())):
            state.claim_spans([gap.span()])
    return list(dict.fromkeys(channels)), parse_gap_minutes(gap[0]) if gap else None


def claim_urgency(state: ParseState) -> bool | None:
    urgency = state.claim_match(URGENCY_PATTERN)
    return not urgency["negation"] if urgency else None
