"""The title and the time, which several kinds of card need and may have to ask for."""

import re
from dataclasses import replace
from datetime import datetime

from belfry.ai.assistant.clauses import COURTESY
from belfry.ai.assistant.commands import Command, MissingDetailError
from belfry.ai.dates.context import DateContext
from belfry.ai.dates.parser import DatePhrase, parse_date_phrase
from belfry.ai.text import MASK, build_title, mask_spans

DAY_ANSWERS = ["In 1 hour", "Tomorrow at 9am", "Tomorrow at 6pm", "Saturday at 10am"]
TIME_ANSWERS = ["9am", "Noon", "3pm", "7pm", "All day"]
LEADING_COURTESY_PATTERN = re.compile(rf"^[ ,{MASK}]*{COURTESY}", re.IGNORECASE)
BARE_HOUR_PATTERN = re.compile(r"^\W*(?=\d\d?(?:[:.]?\d\d)?\W*$)")


def parse_short_answer(text: str, dates: DateContext) -> DatePhrase | None:
    """Parse a reply that is known to be about time, in which a bare "6" is an hour."""
    return parse_date_phrase(BARE_HOUR_PATTERN.sub("at ", text), dates)


def extract_schedule(text: str, command: Command, dates: DateContext) -> tuple[DatePhrase | None, str]:
    """Return the schedule that `text` and the answer about time state together, and `text` with it masked."""
    phrase = parse_date_phrase(text, dates)
    remainder = mask_spans(text, phrase.spans if phrase else [])
    answer = parse_short_answer(command.answers["time"], dates) if "time" in command.answers else None
    if phrase and answer and not answer.has_date and phrase.start_at.date() > dates.today:
        midnight = datetime.combine(phrase.start_at, datetime.min.time(), dates.now.tzinfo)
        answer = parse_short_answer(command.answers["time"], replace(dates, now=midnight))
    return answer or phrase, remainder


def require_future_schedule(phrase: DatePhrase | None, question: str, dates: DateContext) -> DatePhrase:
    if phrase is None:
        raise MissingDetailError("time", question, DAY_ANSWERS)
    if phrase.start_at < dates.now:
        raise MissingDetailError("time", f"That time has passed. {question}", DAY_ANSWERS)
    return phrase


def require_title(remainder: str, question: str) -> str:
    title = build_title(LEADING_COURTESY_PATTERN.sub("", remainder))
    if not any(character.isalnum() for character in title):
        raise MissingDetailError("title", question)
    return title


def append_title_answer(text: str, command: Command) -> str:
    """The answer is parsed with the command, because it may hold more than a title: "call Ana at 6"."""
    return f"{text} {MASK} {command.answers['title']}" if "title" in command.answers else text
