"""The time, which several kinds of card need and may have to ask for."""

import re
from dataclasses import replace
from datetime import datetime, time, timedelta

from dateutil.rrule import DAILY, rrule

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.parser import DatePhrase, parse_date_phrase
from belfry.ai.dates.vocabulary import DAY_WORD, MONTH, ORDINAL_SUFFIX, WEEKDAY, parse_weekday
from belfry.ai.text import compile_words, mask_spans
from belfry.assistant.commands import MissingDetailError, UnsupportedCommandError
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.unused_words import reject_relative_day
from belfry.assistant.parsing.vocabulary import remove_filler
from belfry.core.repeats.recurrence import Schedule

DAY_ANSWERS = ["In 1 hour", "Tomorrow at 9am", "Tomorrow at 6pm", "Saturday at 10am"]
TIME_ANSWERS = ["9am", "Noon", "3pm", "7pm"]
BARE_HOUR_PATTERN = re.compile(r"^\W*(?=\d\d?(?:[:.]?\d\d)?\W*$)")
WEEKDAY_AND_DATE_PATTERN = compile_words(
    rf"(?P<weekday>{WEEKDAY}),? "
    rf"(?P<date>(?:(?:the )?\d\d?{ORDINAL_SUFFIX}?(?: of)? {MONTH}|{MONTH} (?:the )?\d\d?{ORDINAL_SUFFIX}?)"
    rf"(?:,? 20\d\d)?|(?:the )?\d\d?{ORDINAL_SUFFIX}|\d\d?/\d\d?(?:/\d+)?)"
)
NAMED_DAY_PATTERN = compile_words(rf"\d\w*|{DAY_WORD}")


def apply_time_answer(phrase: DatePhrase | None, answer: str, dates: DateContext) -> DatePhrase | None:
    """Keep `phrase` unless `answer` is only a date or a time. The part that `answer` lacks is kept."""
    text = BARE_HOUR_PATTERN.sub("at ", answer)
    answered = parse_date_phrase(text, dates)
    if answered is None or remove_filler(mask_spans(text, answered.spans)):
        return phrase
    if phrase and phrase.has_time and not answered.has_time:
        start_at = datetime.combine(answered.start_at, phrase.start_at.timetz())
        answered = replace(answered, start_at=start_at, has_time=True)
    elif phrase and not answered.has_date and phrase.start_at.date() > dates.today:
        midnight = datetime.combine(phrase.start_at, time.min, dates.now.tzinfo)
        answered = parse_date_phrase(text, replace(dates, now=midnight))
    if phrase and phrase.repeat_rule and answered and not answered.repeat_rule:
        return _apply_repeat(answered, phrase.repeat_rule)
    return answered


def _apply_repeat(phrase: DatePhrase, repeat_rule: str) -> DatePhrase | None:
    """Move `phrase` to the first occurrence of `repeat_rule`. Return `None` if there is none."""
    zone = phrase.start_at.tzinfo
    first_time = Schedule(phrase.start_at, str(zone), repeat_rule).find_occurrence_from(phrase.start_at)
    if first_time is None:
        return None
    return replace(phrase.move_start(first_time.astimezone(zone)), repeat_rule=repeat_rule)


def _format_day(day: datetime) -> str:
    return f"{day:%A} {day.day} {day:%B}"


def list_day_answers(first_day: datetime, last_day: datetime) -> list[str]:
    return [_format_day(day) for day in rrule(DAILY, first_day, until=last_day)]


def reject_contradicting_weekday(state: ParseState) -> None:
    """Ask which is meant if "Thursday 15 January" is a Friday."""
    for match in WEEKDAY_AND_DATE_PATTERN.finditer(state.remainder):
        phrase = parse_date_phrase(f"on {match['date']}", state.context.dates)
        if phrase and (offset := (parse_weekday(match["weekday"]) - phrase.start_at.weekday() + 3) % 7 - 3):
            answers = [_format_day(phrase.start_at + timedelta(days=offset)), _format_day(phrase.start_at)]
            raise MissingDetailError("time", f"Do you mean {' or '.join(answers)}?", answers, match.span())


def claim_date_phrase(state: ParseState, dates: DateContext) -> DatePhrase | None:
    phrase = parse_date_phrase(state.remainder, dates)
    state.claim_spans(phrase.spans if phrase else [])
    return phrase


def claim_schedule(state: ParseState, dates: DateContext) -> DatePhrase | None:
    """Return the schedule that the command and the answers about time state.

    A length is not claimed: in "meditate for 10 minutes" it is part of the title.
    """
    reject_contradicting_weekday(state)
    reject_relative_day(state)
    phrase = parse_date_phrase(state.remainder, dates)
    if phrase and phrase.duration_span:
        phrase = replace(
            phrase, spans=[span for span in phrase.spans if span != phrase.duration_span], end_at=None
        )
    state.claim_spans(phrase.spans if phrase else [])
    for answer in filter(None, [state.command.answers.get("time"), state.command.answers.get("time_of_day")]):
        phrase = apply_time_answer(phrase, answer, dates)
    return phrase


def _is_vague_period(phrase: DatePhrase, state: ParseState) -> bool:
    """Return whether `phrase` is a period such as "next week", which names no day."""
    if (
        phrase.end_at is None
        or phrase.end_at.date() == phrase.start_at.date()
        or "time" in state.command.answers
    ):
        return False
    return phrase.end_at.time() == time(23, 59) and (
        phrase.has_time
        or not any(NAMED_DAY_PATTERN.search(state.command.text, *span) for span in phrase.spans)
    )


def require_named_day(phrase: DatePhrase, state: ParseState) -> None:
    if phrase.end_at and _is_vague_period(phrase, state):
        raise MissingDetailError("time", "Which day?", list_day_answers(phrase.start_at, phrase.end_at))


def reject_several_times(phrase: DatePhrase | None) -> None:
    if phrase and phrase.times_of_day:
        raise UnsupportedCommandError("Only a reminder can have several times a day. Start with “Remind me”.")


def require_future_schedule(phrase: DatePhrase | None, question: str, dates: DateContext) -> DatePhrase:
    if phrase is None:
        raise MissingDetailError("time", question, DAY_ANSWERS)
    if phrase.start_at < dates.now:
        raise MissingDetailError("time", f"That time has passed. {question}", DAY_ANSWERS)
    return phrase
