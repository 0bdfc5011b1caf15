"""Cards for events, including appointments with a client."""

from datetime import datetime, time, timedelta
from uuid import uuid4

from dateutil.relativedelta import relativedelta

from belfry.ai.dates.durations import DURATION, is_whole_days, parse_duration
from belfry.ai.dates.parser import DatePhrase
from belfry.ai.dates.repeats import find_repeat
from belfry.ai.text import MASK, compile_words, mask_spans
from belfry.assistant.cards import EventCard
from belfry.assistant.commands import MissingDetailError, UnsupportedCommandError
from belfry.assistant.extractors.amounts import find_amounts
from belfry.assistant.extractors.attendees import claim_client, claim_team
from belfry.assistant.extractors.periods import ONE_DAY
from belfry.assistant.extractors.prices import claim_amount
from belfry.assistant.extractors.schedules import (
    TIME_ANSWERS,
    claim_schedule,
    reject_several_times,
    require_future_schedule,
    require_named_day,
)
from belfry.assistant.extractors.titles import (
    SENTENCE_PATTERN,
    claim_noun_frame,
    claim_optional_title,
    require_title,
)
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.vocabulary import CALENDAR
from belfry.core.repeats.rules import split_rule
from belfry.planner.events.schemas import Fee

DEFAULT_EVENT_DURATION = timedelta(hours=1)
DEFAULT_APPOINTMENT_TITLE = "Appointment"
EVENT_NOUN = f"(?:{CALENDAR}|event|entry)"
FRAME_WORDS = (
    r"(?<=i )am|shedule|diari[sz]e|book|booked|arrange|organi[sz]e|plan|block|reserve|keep|pencil|slot|fit"
    r"|squeeze|invited|having|going|out(?! of)|down|her|his|(?:free|off|(?:some )?time)(?=\W+(?:for|to) \w)"
)
BOOKING_NOUN = "client|(?:standing |regular )?(?:appointment|appt|booking|slot)"
LENGTH_PATTERN = compile_words(
    r"(?<!in )(?<!every )(?<!and )(?:(?:for|lasting|(?:it )?(?:lasts|takes)) (?:about )?)?"
    rf"(?:(?P<duration>{DURATION})(?:[ -]long)?|hour[ -]long)(?! (?:before|after|from now|later|ago|earlier))"
)
ALL_DAY_PATTERN = compile_words(
    "(?:as an |for the |it'?s )?(?:all|whole|full)[ -]day(?: event)?|(?:all|the whole) of"
)
ABSENCE_PATTERN = compile_words("holidays?|vacation|leave|away|off|trip|all")
FEE_UNIT_PATTERN = compile_words(
    rf"(?<={MASK} )(?:(?:a|per|each) (?:session|lesson|visit|time)|each(?=\W*$)|fee)"
)
FEE_WORD_PATTERN = compile_words(
    r"(?:(?:the |with a )?(?:fee|price)(?: is| of|:)?|charg(?:e|ing)(?: her| him| them)?|costs?)(?= \W?\d)"
)


def reject_hourly_repeat(phrase: DatePhrase | None) -> None:
    if phrase and phrase.repeat_rule and split_rule(phrase.repeat_rule)["FREQ"] == "HOURLY":
        raise UnsupportedCommandError(
            "An event can repeat once a day at most. A reminder can repeat every hour."
        )


def _claim_fee(state: ParseState) -> Fee | None:
    fee_word = state.claim_match(FEE_WORD_PATTERN)
    text = mask_spans(state.remainder, [(0, fee_word.end() if fee_word else 0)])
    for amount in find_amounts(text, state.context.dates.locale):
        if amount.unit or (fee_word and amount.span[0] == fee_word.end() + 1):
            price = claim_amount(state, amount, state.context.personal_space.currency)
            state.claim_match(FEE_UNIT_PATTERN)
            return Fee(amount=price.minor_units, currency=price.currency)
    return None


def _claim_length(state: ParseState) -> relativedelta | None:
    """In a repeat, a number of days or weeks is how long the repeat lasts."""
    is_repeat = find_repeat(state.remainder) is not None
    for match in LENGTH_PATTERN.finditer(state.remainder):
        length = parse_duration(match["duration"] or "1 hour")
        if not is_whole_days(length) or (match[0].lower().startswith("for ") and not is_repeat):
            state.claim_spans([match.span()])
            return length
    return None


def _get_all_day_bounds(phrase: DatePhrase, length: relativedelta | None) -> tuple[datetime, datetime]:
    start_at = datetime.combine(phrase.start_at, time.min, phrase.start_at.tzinfo)
    if length and is_whole_days(length):
        return start_at, start_at + length
    return start_at, datetime.combine(phrase.end_at or start_at, time.min, start_at.tzinfo) + ONE_DAY


def build_event_card(state: ParseState) -> EventCard:
    client = claim_client(state)
    team = None if client else claim_team(state)
    length = _claim_length(state)
    fee = _claim_fee(state) if client else None
    all_day = state.claim_match(ALL_DAY_PATTERN) or ALL_DAY_PATTERN.search(
        state.command.answers.get("time_of_day", "")
    )
    phrase = claim_schedule(state, state.context.dates)
    reject_hourly_repeat(phrase)
    reject_several_times(phrase)
    claim_noun_frame(state, EVENT_NOUN, f"{FRAME_WORDS}|{BOOKING_NOUN}" if client else FRAME_WORDS)
    if client:
        title = claim_optional_title(state, SENTENCE_PATTERN) or DEFAULT_APPOINTMENT_TITLE
    else:
        title = require_title(state, "What is the event called?", SENTENCE_PATTERN)
    phrase = require_future_schedule(phrase, f"When is “{title}”?", state.context.dates)
    if phrase.has_time or not (all_day or ABSENCE_PATTERN.search(title)):
        require_named_day(phrase, state)

    start_at, end_at = phrase.start_at, phrase.end_at or phrase.start_at + (length or DEFAULT_EVENT_DURATION)
    if not phrase.has_time:
        if not (all_day or phrase.end_at or (length and is_whole_days(length))):
            raise MissingDetailError("time_of_day", f"What time is “{title}”?", [*TIME_ANSWERS, "All day"])
        start_at, end_at = _get_all_day_bounds(phrase, length)
    return EventCard(
        kind="event",
        id=uuid4(),
        title=title,
        start_at=start_at,
        end_at=end_at,
        is_all_day=not phrase.has_time,
        time_zone=str(start_at.tzinfo),
        repeat_rule=phrase.repeat_rule,
        team_id=team.id if team else None,
        contact_id=client.id if client else None,
        fee=fee,
    )
