"""Reads "make it a reminder", which corrects the kind of the open card."""

import re
from datetime import date, datetime

from belfry.ai.dates.context import DateContext
from belfry.assistant.cards import Card, EventCard, ReminderCard, TaskCard
from belfry.assistant.commands import Command
from belfry.assistant.follow_ups.amendments import AMENDMENT_OPENING_PATTERN
from belfry.assistant.parsing.vocabulary import remove_filler

KIND_PATTERN = re.compile("reminder|task|event|note", re.IGNORECASE)


def _format_start(start: date | None, dates: DateContext) -> str:
    if isinstance(start, datetime):
        return f" on {start.astimezone(dates.now.tzinfo):%Y-%m-%d at %I:%M%p}"
    return f" on {start:%Y-%m-%d}" if start else ""


def find_conversion(card: Card, message: str, dates: DateContext) -> Command | None:
    """Return the command for a card of the named kind with the title and time of a non-repeating `card`."""
    kind = KIND_PATTERN.fullmatch(remove_filler(AMENDMENT_OPENING_PATTERN.sub("", message)))
    start: date | None
    match card:
        case ReminderCard(repeat_rule=None):
            start = card.due_at
        case TaskCard(repeat_rule=None):
            start = card.due_at or card.due_date
        case EventCard(repeat_rule=None):
            start = card.start_at.astimezone(dates.now.tzinfo).date() if card.is_all_day else card.start_at
        case _:
            return None
    return (
        Command(text=card.title + _format_start(start, dates), answers={"intent": kind[0]}) if kind else None
    )
