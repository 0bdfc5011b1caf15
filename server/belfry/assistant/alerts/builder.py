"""Builds a team alert. Its text is the user's own, so options are read only outside it."""

import re
from datetime import datetime
from uuid import uuid4

from belfry.ai.context import NamedRecord
from belfry.ai.dates.parser import DatePhrase, parse_date_phrase
from belfry.ai.dates.vocabulary import DAY_WORD
from belfry.ai.drafts.composer import compose_drafts
from belfry.ai.drafts.prompts import (
    Addressee,
    extract_content,
    find_addressee,
    find_instruction_end,
    find_possible_order,
    find_unknown_addressee,
    is_explicit_instruction,
    remove_instruction,
)
from belfry.ai.names import match_name
from belfry.ai.schemas import MAX_PROMPT_LENGTH, Tone
from belfry.ai.text import Span, compile_words, join_alternatives, mask_matches, mask_spans
from belfry.ai.word_lists import EXCEPTION
from belfry.assistant.cards import TeamAlertCard
from belfry.assistant.commands import MissingDetailError, UnsupportedCommandError
from belfry.assistant.context import UserContext
from belfry.assistant.extractors.channels import (
    CHANNEL_PATTERN,
    CHANNEL_WORD,
    MESSAGING_VERB_PATTERN,
    choose_channels,
    list_channels,
)
from belfry.assistant.extractors.schedules import claim_date_phrase, require_future_schedule
from belfry.assistant.parsing.corrections import CORRECTION
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.unused_words import (
    KEEP_IN_MESSAGE_ANSWER,
    OMIT_ANSWER,
    build_unused_words_error,
    is_kept_in_title,
)
from belfry.assistant.parsing.vocabulary import POLITE_PREFIX

TONE_PATTERN = compile_words(
    "(?P<friendly>friendl(?:y|ier)|casual|informal|less formal|not urgent)"
    "|(?P<formal>formal(?:ly)?|polite(?:ly)?|professional)|urgent(?:ly)?"
)
OPTION_FILLER_PATTERN = compile_words(
    "by|via|on|over|in|with|as|an?|and|then|first|please|tone|way|(?:right )?now|send|make|it|them|for me"
    "|(?:real )?quick(?:ly)?"
)
CONTENT_MARKER_PATTERN = re.compile(
    rf""" (?:that|about|saying|to(?! \d| {DAY_WORD})) |: | ["']|\W*$""", re.IGNORECASE
)
LEADING_CHANNEL_PATTERN = re.compile(rf" (?:by|via|on|over) {CHANNEL_WORD}\b", re.IGNORECASE)
QUOTATION_PATTERN = re.compile(r"""(?: that| saying)?[:,]? (["']).+\1(?!\w)""", re.IGNORECASE)
# Straight after the addressee, these words change who is meant. They are not the start of the text.
QUALIFIER = join_alternatives(
    f"{EXCEPTION}|but",
    r"(?:not|without)(?= \w+(?:\)|,? that\b|, to\b))",  # "not Dad, that", but not "not everyone has paid"
    r"and(?! (?:tell|ask|say|let)\b)",
    f"{CORRECTION}|no,? sorry",
)
QUALIFIER_PATTERN = re.compile(
    rf",? (?P<words>(?:\((?=\w+ \w+\)))?{QUALIFIER}(?: the| not)?,? \w+\)?)", re.IGNORECASE
)
# In "tell the team at 6 we leave", the time could be the text's or the alert's.
LEADING_TIME_PATTERN = re.compile(r",? (?P<words>at \d\w*)", re.IGNORECASE)
# The team or Belfry could be meant to do the reminding.
JOINED_REMINDER_PATTERN = re.compile(r""",? (?P<words>and (?:also )?remind (?!me\b)[^"]+)$""", re.IGNORECASE)
INDIRECT_ADDRESSING_PATTERNS = [
    re.compile(r"(?:to )?(?P<team>[^\W\d][\w -]*)(?P<content>: .+)", re.IGNORECASE),
    re.compile(
        r"(?P<team>[^\W\d][\w -]*?) (?:needs? to|should|must) know(?P<content>[:,]? .+)", re.IGNORECASE
    ),
    re.compile(
        rf"""{POLITE_PREFIX}(?:send|{CHANNEL_WORD})(?P<content> ["'].+["']) to """
        r"(?P<team>[\w -]+?)(?= (?:by|via|on|at|in|tomorrow|now|please)\b|\W*$)",
        re.IGNORECASE,
    ),
]


def find_tone(text: str) -> Tone | None:
    match = TONE_PATTERN.search(text)
    if match is None:
        return None
    return "friendly" if match["friendly"] else "formal" if match["formal"] else "urgent"


def _has_only_options(text: str, context: UserContext) -> bool:
    text = re.sub(f"(?i)^{POLITE_PREFIX}", "", text)
    phrase = parse_date_phrase(text, context.dates)
    text = mask_spans(text, phrase.spans if phrase else [])
    for pattern in (CHANNEL_PATTERN, TONE_PATTERN, OPTION_FILLER_PATTERN):
        text = mask_matches(pattern, text)
    return not re.search(r"\w", text)


def _find_indirect_addressee(text: str, context: UserContext) -> tuple[Addressee, Span] | None:
    """Return the addressee and the content of "Family: dinner is at 7" or "send 'pitch 2' to the team"."""
    for pattern in INDIRECT_ADDRESSING_PATTERNS:
        if (match := pattern.match(text)) and (teams := match_name(match["team"], context.teams)):
            return Addressee(0, match.span("team"), teams), match.span("content")
    return None


def is_alert_command(text: str, context: UserContext) -> bool:
    """True if `text` opens by addressing a team, whatever the message after that says."""
    if _find_indirect_addressee(text, context):
        return True
    addressee = find_addressee(text, context.teams)
    return bool(
        addressee
        and (
            is_explicit_instruction(text, addressee)
            or MESSAGING_VERB_PATTERN.match(text, addressee.verb_start)
        )
        and _has_only_options(text[: addressee.verb_start], context)
    )


def _find_content_span(text: str, addressee: Addressee | None, context: UserContext) -> Span:
    """Options can follow the addressee ("by text that ...") or the closing quotation mark."""
    start = find_instruction_end(text, addressee)
    marker = CONTENT_MARKER_PATTERN.search(text, start)
    if addressee and marker and _has_only_options(text[start : marker.start()], context):
        start = marker.start()
    elif addressee and (channel := LEADING_CHANNEL_PATTERN.match(text, start)):
        start = channel.end()
    quotation = QUOTATION_PATTERN.match(text, start)
    if quotation and _has_only_options(text[quotation.end() :], context):
        return start, quotation.end()
    return start, len(text)


def _choose_team(candidates: list[NamedRecord], state: ParseState) -> NamedRecord:
    teams = state.context.teams
    if chosen := match_name(state.command.answers.get("team", ""), teams):
        return chosen[0]
    if len(candidates) != 1:
        raise MissingDetailError(
            "team", "Which team should get it?", [team.name for team in candidates or teams]
        )
    return candidates[0]


def reject_alert_repeat(phrase: DatePhrase) -> None:
    if phrase.repeat_rule:
        raise UnsupportedCommandError(
            "A team alert goes out once. For a repeat, ask me to remind people by name."
        )


def _claim_send_time(state: ParseState) -> datetime | None:
    dates = state.context.dates
    phrase = claim_date_phrase(state, dates)
    if phrase is None:
        return None
    reject_alert_repeat(phrase)
    answer = parse_date_phrase(state.command.answers.get("time", ""), dates)
    return require_future_schedule(answer or phrase, "When should it go out?", dates).start_at


def _reject_qualifier(state: ParseState, start: int) -> None:
    if qualifier := QUALIFIER_PATTERN.match(state.command.text, start):
        question = f"An alert goes to one whole team, so I can't use “{qualifier['words']}”."
        raise MissingDetailError("team", question, [OMIT_ANSWER], qualifier.span("words"))
    if leading_time := LEADING_TIME_PATTERN.match(state.command.text, start):
        raise build_unused_words_error(state, leading_time.span("words"))


def _confirm_joined_reminder(state: ParseState, start: int) -> None:
    reminder = JOINED_REMINDER_PATTERN.search(state.command.text, start)
    if reminder and not is_kept_in_title(state, reminder.span("words")):
        question = f"Is “{reminder['words']}” part of the message?"
        raise MissingDetailError(
            "unused_words", question, [KEEP_IN_MESSAGE_ANSWER, OMIT_ANSWER], reminder.span("words")
        )


def build_alert_card(state: ParseState) -> TeamAlertCard:
    text, context = state.command.text, state.context
    if not context.teams:
        raise UnsupportedCommandError(
            "You have no team to alert yet. Create one under Teams, then ask me again."
        )
    addressee, content_span = _find_indirect_addressee(text, context) or (None, None)
    if addressee := addressee or find_addressee(text, context.teams):
        team = _choose_team(addressee.teams or list(context.teams), state)
    else:
        addressee = None if find_instruction_end(text, None) else find_unknown_addressee(text)
        team = _choose_team([] if addressee else list(context.teams), state)

    start, end = content_span or _find_content_span(text, addressee, context)
    if addressee:
        _reject_qualifier(state, start)
    _confirm_joined_reminder(state, start)
    state.claim_spans([(start, end), *([addressee.span] if addressee else [])])
    answer = state.command.answers.get("content", "")
    content = extract_content(text[:end], start) or remove_instruction(answer, team.name)
    if not content:
        order = find_possible_order(text[:end], start)
        answers = [f"Tell them {order}"] if order else []
        raise MissingDetailError("content", f"What should I tell {team.name}?", answers)
    if len(content) > MAX_PROMPT_LENGTH:
        raise UnsupportedCommandError(
            f"That is too long for an alert. Keep it under {MAX_PROMPT_LENGTH} characters."
        )

    send_at = _claim_send_time(state)
    tone = find_tone(state.remainder) or "friendly"
    state.claim_match(TONE_PATTERN)
    channels = list_channels(state.remainder)
    state.claim_matches(CHANNEL_PATTERN)
    return TeamAlertCard(
        kind="team_alert",
        id=uuid4(),
        team_id=team.id,
        message=compose_drafts(content, team.name).get_message(tone),
        channels=choose_channels(channels, True, False, context),
        send_at=send_at,
        is_urgent=tone == "urgent",
        is_ai_drafted=True,
        prompt=content,
        tone=tone,
    )
