"""The title and the time, which several kinds of card need and may have to ask for."""

import re
from dataclasses import replace
from datetime import datetime, time

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.parser import DatePhrase, parse_date_phrase
from belfry.ai.text import MASK, build_title, compile_words, mask_matches, mask_spans, remove_masked_text
from belfry.assistant.commands import Command, MissingDetailError
from belfry.assistant.parsing.clauses import POLITE_PREFIX
from belfry.core.recurrence import Schedule

DAY_ANSWERS = ["In 1 hour", "Tomorrow at 9am", "Tomorrow at 6pm", "Saturday at 10am"]
TIME_ANSWERS = ["9am", "Noon", "3pm", "7pm"]
POLITE_PREFIX_PATTERN = re.compile(rf"^[ ,{MASK}]*{POLITE_PREFIX}", re.IGNORECASE)
FILLER_PATTERN = compile_words(
    "no|oh|oops|sorry|wait|actually|please|pls|thanks|instead|rather|only|just|and|also|too|as well|then|but"
    "|maybe|how about|let'?s say|make it|it'?s|it|more|use|add|send|remind|by|via|for|to|in|on|as|an?|under"
    "|category|tone|sound|long"
)
BARE_HOUR_PATTERN = re.compile(r"^\W*(?=\d\d?(?:[:.]?\d\d)?\W*$)")


def _apply_time_answer(phrase: DatePhrase | None, answer: str, dates: DateContext) -> DatePhrase | None:
    """Keep `phrase` unless `answer` is only a date or a time. A time alone keeps the day of `phrase`."""
    text = BARE_HOUR_PATTERN.sub("at ", answer)
    answered = parse_date_phrase(text, dates)
    if answered is None or remove_filler(mask_spans(text, answered.spans)):
        return phrase
    if phrase and not answered.has_date and phrase.start_at.date() > dates.today:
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
    start_at = first_time.astimezone(zone)
    end_at = phrase.end_at and start_at + (phrase.end_at - phrase.start_at)
    return replace(phrase, start_at=start_at, end_at=end_at, repeat_rule=repeat_rule)


def remove_filler(text: str) -> str:
    """Return what is left of a follow-up without its masked parts and the words that carry no detail."""
    return remove_masked_text(mask_matches(FILLER_PATTERN, text))


def extract_schedule(text: str, command: Command, dates: DateContext) -> tuple[DatePhrase | None, str]:
    """Return the schedule that `text` and the answers about time state, and `text` with it masked."""
    phrase = parse_date_phrase(text, dates)
    remainder = mask_spans(text, phrase.spans if phrase else [])
    for answer in filter(None, [command.answers.get("time"), command.answers.get("time_of_day")]):
        phrase = _apply_time_answer(phrase, answer, dates)
    return phrase, remainder


def require_future_schedule(phrase: DatePhrase | None, question: str, dates: DateContext) -> DatePhrase:
    if phrase is None:
        raise MissingDetailError("time", question, DAY_ANSWERS)
    if phrase.start_at < dates.now:
        raise MissingDetailError("time", f"That time has passed. {question}", DAY_ANSWERS)
    return phrase


def require_title(remainder: str, question: str) -> str:
    title = build_title(POLITE_PREFIX_PATTERN.sub("", remainder))
    if not any(character.isalnum() for character in title):
        raise MissingDetailError("title", question)
    return title


def append_title_answer(text: str, command: Command) -> str:
    """The answer is parsed with the command, because it may hold more than a title: "call Ana at 6"."""
    return f"{text} {MASK} {command.answers['title']}" if "title" in command.answers else text
