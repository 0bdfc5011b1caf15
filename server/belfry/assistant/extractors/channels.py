"""Reads the order of channels, the gap between them and urgency from a command."""

import re

from belfry.ai.dates.durations import DURATION, parse_duration
from belfry.ai.dates.vocabulary import DAY_WORD
from belfry.ai.text import MASK, Span, compile_words, join_alternatives
from belfry.assistant.commands import UnsupportedCommandError
from belfry.assistant.context import UserContext
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.vocabulary import CLAUSE_END, OBJECT_PRONOUN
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
MESSAGING_VERB_PATTERN = compile_words(f"{CHANNEL_WORD}|message|msg|ping")
CHANNEL_PATTERN = compile_words(
    "|".join(f"(?P<{channel}>{words})" for channel, words in WORDS_BY_CHANNEL.items())
)
NOT_AFTER_TITLE_WORD = r"(?<!\bto )(?<!\bthe )(?<!\bhis )(?<!\bher )(?<!\bmy )"
CHANNEL_PHRASE = rf"(?:(?:by|via|on|with) )?(?:an? )?{CHANNEL_WORD}"
STEP = f"(?:first |just |only )?{CHANNEL_PHRASE}(?: (?:{OBJECT_PRONOUN}|us|it))?(?: first| only)?"
NEXT_STEP = rf"(?:,? (?:and then|and|then|followed by)|,| ?-?>| ?[&+/]) ?{STEP}"
SEQUENCE_END = (
    rf"(?:{CLAUSE_END}|(?=:| (?:if|after|at|on|every|each|daily|this|next|{DAY_WORD}|to|about|that|instead"
    r"|in|with|and|but|please|\d\w*)\b))"
)
CHANNEL_PREPOSITION = "(?:by|via|over|through|using|use|on(?= wh?at)|(?:with|as)(?= an? ))"
SEQUENCE = join_alternatives(
    f"{CHANNEL_PREPOSITION} {STEP}(?:{NEXT_STEP}){{0,4}}",  # "by text"
    f"{NOT_AFTER_TITLE_WORD}{STEP}(?:{NEXT_STEP}){{1,4}}",  # "text first, then call"
    rf"(?:(?<=[,.] )|(?<=\()|^){STEP}(?:{CLAUSE_END}|(?= instead))",  # "pay rent (sms only)"
    # "[at 8] and text him"
    f"(?<={MASK} )(?:(?:and )?(?:then )?{CHANNEL_WORD} {OBJECT_PRONOUN}|then {CHANNEL_WORD})",
)
SEQUENCE_PATTERN = compile_words(
    f"(?:(?:and )?(?:send|do)(?: it| this)? (?:as )?)?{SEQUENCE}{SEQUENCE_END}",  # "and send it by text"
    f"{CHANNEL_WORD}(?= remind)",  # "a WhatsApp reminder"
)
# In "send the invoice by e-mail", the channel belongs to the title.
SENDING_TITLE_PATTERN = re.compile(
    rf"\bto (?:send|reply|pay|contact|submit|forward|order|book|share|message|call|answer)\b[^,{MASK}]*$",
    re.IGNORECASE,
)
# So it does in "I'll send it by e-mail", which is a statement.
STATEMENT_OPENING_PATTERN = re.compile(
    r"(?<!as )\b(?:i|we)(?:'ll| will| won'?t| can(?:'?t)?) $", re.IGNORECASE
)
# "and send it by text" and "by text then call" are options even within a statement.
EXPLICIT_OPTION_PATTERN = compile_words("^and|then")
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
LINKING_VERB_PATTERN = re.compile(
    rf"\b(?:that|saying) [^,.{MASK}]+ (?:is|are|was) $"  # "that the leak is [urgent]"
    r"|\b(?:is|are|was)n'?t $",  # "it isn't [urgent]"
    re.IGNORECASE,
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


def _is_part_of_statement(match: re.Match[str], statement_span: Span | None) -> bool:
    if STATEMENT_OPENING_PATTERN.search(match.string, 0, match.start()):
        return True
    start, end = statement_span or (0, 0)
    return start <= match.start() < end and not EXPLICIT_OPTION_PATTERN.search(match[0])


def claim_channels(state: ParseState, statement_span: Span | None = None) -> tuple[list[Channel], int | None]:
    """Return the stated channels in order, and the stated minutes between them."""
    channels: list[Channel] = []
    gap = state.claim_match(GAP_PATTERN)
    for match in SEQUENCE_PATTERN.finditer(state.remainder):
        if _is_part_of_statement(match, statement_span):
            continue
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
    urgency = URGENCY_PATTERN.search(state.remainder)
    if urgency is None or LINKING_VERB_PATTERN.search(state.remainder, 0, urgency.start()):
        return None
    state.claim_spans([urgency.span()])
    return not urgency["negation"]
