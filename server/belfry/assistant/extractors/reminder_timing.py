"""Wording about time that only reminders have: several times at once, and "an hour before"."""

import re
from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime

from belfry.ai.dates.clock_times import find_time_list
from belfry.ai.dates.context import DateContext
from belfry.ai.dates.durations import DURATION, parse_duration
from belfry.ai.dates.mentions import TIMES_BY_DAY_PART
from belfry.ai.dates.parser import DatePhrase, parse_date_phrase
from belfry.ai.dates.recognizer import find_mentions
from belfry.ai.dates.repeat_phrases import DAILY_COUNT_PATTERN
from belfry.ai.dates.repeats import find_repeat
from belfry.ai.dates.vocabulary import DAY_PART, DAY_WORD, parse_small_number
from belfry.ai.names import find_names
from belfry.ai.text import MASK, Span, compile_words, fold_text, mask_matches, mask_spans
from belfry.assistant.commands import MissingDetailError, UnsupportedCommandError
from belfry.assistant.extractors.schedules import (
    TIME_ANSWERS,
    apply_time_answer,
    claim_schedule,
    require_named_day,
)
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.vocabulary import remove_filler

MAX_DATE_COUNT = 6
TIME_LIST_ANSWERS = {
    2: ["At 8am and 8pm", "At 9am and 6pm"],
    3: ["At 8am, 2pm and 8pm"],
    4: ["At 8am, 12pm, 4pm and 8pm"],
}
MINUTE_REPEAT_PATTERN = compile_words(r"every (?:\w+ )?(?:min(?:ute)?s?|seconds|half (?:an )?hour)")
LEAD_TIME_PATTERN = compile_words(
    rf"(?:(?P<duration>{DURATION})|the (?P<unit>day|week)|the (?P<day_part>{DAY_PART}))"
    r" (?:before(?:hand)?|ahead(?: of)?|earlier|early|in advance|prior(?: to)?)"
)
VAGUE_TIME_PATTERN = compile_words(
    r"(?:after|before|(?:at|around)(?! lunch| work| school)|with|during) (?:his |her |my )?"
    r"(?:breakfast|lunch|dinner|tea|supper|work|school|bed|meals?)(?: ?time)?"
    rf"|(?<={MASK} )(?:early|late)(?= {DAY_WORD})|at (?:2[5-9]|[3-9]\d):\d+"
)
TOPIC_PREFIX_PATTERN = compile_words(
    rf"(?:(?:to|that|about) [^,{MASK}]*\w for|about|of)(?: the| this| next)? $"
)
LENGTH_PATTERN = compile_words("for the (?:next|rest of)")
# With a repeat, "for a week starting Monday" is its length.
REPEAT_LENGTH_PATTERN = compile_words(f"for(?= {DURATION})")
STATEMENT_PATTERN = compile_words(r"(?P<statement>that|saying)|about")
CONJUNCTION_PATTERN = re.compile(
    rf"(?<={MASK})(?:,? (?:and|&|then)(?: then| again| also)*|,)(?= )", re.IGNORECASE
)


def reserve_topic_dates(state: ParseState) -> None:
    """Keep the dates of "a table for Friday", "tomorrow's meeting" and "at 5 that the taxi comes at 6"."""
    text, dates = state.remainder, state.context.dates
    marker = STATEMENT_PATTERN.search(text)
    schedule = parse_date_phrase(text[: marker.start()], dates) if marker else None
    is_complete = marker and schedule and (marker["statement"] or (schedule.has_date and schedule.has_time))
    title_start = marker.end() if marker and is_complete else len(text)
    topic_text = mask_matches(LENGTH_PATTERN, text)
    if find_repeat(text):
        topic_text = mask_matches(REPEAT_LENGTH_PATTERN, topic_text)
    state.reserve_for_title(
        mention.span
        for mention in find_mentions(text, dates)
        if mention.span[0] > title_start
        or text.startswith("'s", mention.span[1])
        or (mention.day and TOPIC_PREFIX_PATTERN.search(topic_text, 0, mention.span[0]))
    )


def _claim_daily_count(state: ParseState, phrase: DatePhrase | None) -> None:
    if match := state.claim_match(DAILY_COUNT_PATTERN):
        count = parse_small_number(match["count"] or "2")
        if phrase is None or len(phrase.times_of_day) != count:
            answers = TIME_LIST_ANSWERS.get(count, [])
            raise MissingDetailError("time", f"At which {count} times?", answers, (match.end(), match.end()))


def _combine_day_and_time(dated: DatePhrase, timed: DatePhrase) -> DatePhrase:
    return replace(
        dated, start_at=datetime.combine(dated.start_at, timed.start_at.timetz()), has_time=timed.has_time
    )


def _claim_next_date(state: ParseState, dates: DateContext) -> DatePhrase | None:
    for conjunction in CONJUNCTION_PATTERN.finditer(state.remainder):
        phrase = parse_date_phrase(mask_spans(state.remainder, [(0, conjunction.start())]), dates)
        if phrase and not phrase.repeat_rule and phrase.spans[0][0] == conjunction.end() + 1:
            state.claim_spans([conjunction.span(), *phrase.spans])
            return phrase
    return None


def _claim_further_dates(first: DatePhrase, state: ParseState, dates: DateContext) -> list[DatePhrase]:
    """In "on Monday and Wednesday at 5", a day or a time that is stated once applies to each."""
    phrases = [first]
    while len(phrases) < MAX_DATE_COUNT and (phrase := _claim_next_date(state, dates)):
        phrases.append(phrase)
    dated = next((phrase for phrase in phrases if phrase.has_date), None)
    timed = next((phrase for phrase in phrases if phrase.has_time), None)
    return [
        _combine_day_and_time(
            phrase if phrase.has_date else dated or phrase, phrase if phrase.has_time else timed or phrase
        )
        for phrase in phrases
    ]


def _find_saved_event_start(state: ParseState, start: int) -> DatePhrase | None:
    """Find the event of "an hour before the dentist"."""
    events = state.context.saved_events
    names = find_names(state.remainder[start:], events) or find_names(state.remainder, events)
    if not names or len(names[0].records) > 1:
        return None
    start_at = names[0].records[0].find_next_start(state.context.dates.now)
    return DatePhrase([], start_at) if start_at else None


def _apply_lead_time(lead: re.Match[str], phrase: DatePhrase | None, state: ParseState) -> DatePhrase | None:
    duration = parse_duration(lead["duration"] or f"1 {lead['unit'] or 'day'}")
    event = _find_saved_event_start(state, lead.end())
    if event and (
        phrase is None or (not phrase.has_time and phrase.start_at.date() == event.start_at.date())
    ):
        phrase = replace(event, repeat_rule=phrase.repeat_rule if phrase else None)
    if phrase is None or (not phrase.has_time and (duration.hours or duration.minutes)):
        return None
    start_at = phrase.start_at - duration
    if lead["day_part"]:
        start_at = datetime.combine(start_at, TIMES_BY_DAY_PART[fold_text(lead["day_part"])], start_at.tzinfo)
    if ";BY" in (phrase.repeat_rule or "") and start_at.date() != phrase.start_at.date():
        raise UnsupportedCommandError(
            "Please ask again with the days to remind you on, such as “every Sunday”."
        )
    return replace(phrase, start_at=start_at, has_time=True)


def _claim_trailing_time(state: ParseState, verb_span: Span | None, dates: DateContext) -> str | None:
    """In "meeting tomorrow at 3, remind me at 2", the last time replaces the first."""
    if verb_span is None or not parse_date_phrase(state.remainder[: verb_span[0]], dates):
        return None
    text = state.remainder[verb_span[1] :]
    phrase = parse_date_phrase(text, dates)
    if phrase is None or remove_filler(mask_spans(text, phrase.spans)):
        return None
    state.claim_spans([(verb_span[1], len(state.remainder))])
    return text


def _require_exact_time(phrase: DatePhrase, vague_time: re.Match[str] | None, state: ParseState) -> None:
    require_named_day(phrase, state)
    if vague_time and not phrase.has_time:
        answers = [f"At {answer.lower()}" for answer in TIME_ANSWERS]
        raise MissingDetailError(
            "time_of_day", f"What time is “{vague_time[0]}”?", answers, vague_time.span()
        )
    if phrase.end_at and not {"time", "time_of_day"} & set(state.command.answers):
        raise UnsupportedCommandError(
            "A reminder needs exact times rather than a range, such as “every day at 9am, 1pm and 5pm”."
        )


def claim_reminder_schedules(
    state: ParseState, verb_span: Span | None, dates: DateContext
) -> list[DatePhrase]:
    """Return one schedule per card: several for "on Monday and Wednesday", none if no time is stated."""
    if MINUTE_REPEAT_PATTERN.search(state.remainder):
        raise UnsupportedCommandError("A reminder can repeat every hour at most.")
    vague_time = VAGUE_TIME_PATTERN.search(state.remainder)
    state.reserve_for_title([vague_time.span()] if vague_time else [])
    lead = state.claim_match(LEAD_TIME_PATTERN)
    trailing_time = _claim_trailing_time(state, verb_span, dates)
    time_list = None if find_repeat(state.remainder) else find_time_list(state.remainder)
    state.claim_spans([time_list[1]] if time_list else [])
    phrase = claim_schedule(state, dates)
    _claim_daily_count(state, phrase)
    if trailing_time:
        phrase = apply_time_answer(phrase and replace(phrase, has_time=False), trailing_time, dates)
    if lead and "time" not in state.command.answers:
        phrase = _apply_lead_time(lead, phrase, state)
    phrases = [phrase] if phrase else []
    if phrase and not phrase.repeat_rule:
        phrases = _claim_further_dates(phrase, state, dates)
    if time_list and not phrases and time_list[0][0] < dates.now.time():
        end = time_list[1][1]
        raise MissingDetailError(
            "time", "On which days?", ["Every day", "Every weekday", "Tomorrow"], (end, end)
        )
    if time_list:
        days: Sequence[DatePhrase | None] = phrases or [None]
        timed = (
            apply_time_answer(day, f"{clock_time:%I:%M%p}", dates)
            for day in days
            for clock_time in time_list[0]
        )
        phrases = list(filter(None, timed))
    for phrase in phrases:
        _require_exact_time(phrase, vague_time, state)
    return phrases
