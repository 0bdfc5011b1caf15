"""Fills in the card of one change to one record."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import uuid4

from belfry.ai.dates.parser import DatePhrase
from belfry.ai.text import compile_words
from belfry.assistant.cards import CardFields, ChangeAction, ChangeCard
from belfry.assistant.changes.destinations import Destination
from belfry.assistant.changes.targets import MAX_CARD_COUNT, list_occurrences
from belfry.assistant.commands import MissingDetailError, UnsupportedCommandError
from belfry.assistant.context import SavedRecord
from belfry.assistant.extractors.amounts import Amount, convert_to_minor_units, resolve_currency
from belfry.assistant.extractors.periods import ONE_DAY, TimeFilter, create_period
from belfry.assistant.extractors.schedules import list_day_answers
from belfry.assistant.hours import Hours, create_hours
from belfry.assistant.parsing.state import ParseState

MAX_MERIDIEM_DISTANCE_HOURS = 3
MOVE_ANSWERS = ["Tomorrow", "1 hour later", "1 week later"]
SNOOZE_ANSWERS = ["10 minutes", "1 hour", "3 hours", "Tomorrow at 9am"]


@dataclass(frozen=True)
class Change:
    action: ChangeAction
    time_filter: TimeFilter
    destination: Destination | None
    amount: Amount | None


def _choose_start(phrase: DatePhrase, record: SavedRecord, now: datetime) -> datetime:
    """For a record at 19:00, "to 8" means 20:00."""
    current_start = record.find_next_start(now)
    other_hour = (phrase.start_at.hour + 12) % 24
    is_other_closer = current_start and abs(current_start.hour - other_hour) <= MAX_MERIDIEM_DISTANCE_HOURS
    if phrase.is_meridiem_guessed and is_other_closer:
        return phrase.start_at.replace(hour=other_hour)
    return phrase.start_at


def read_move_fields(change: Change, record: SavedRecord, now: datetime) -> CardFields:
    destination = change.destination
    if destination and destination.shift:
        return {"shift_minutes": destination.shift // timedelta(minutes=1)}
    phrase = destination and destination.phrase
    if not phrase:
        if change.action == "snooze":
            raise MissingDetailError("time", f"For how long should I snooze “{record.name}”?", SNOOZE_ANSWERS)
        raise MissingDetailError("time", f"When should “{record.name}” be instead?", MOVE_ANSWERS)
    if phrase.end_at and not phrase.has_time:
        if record.kind != "task":
            raise MissingDetailError(
                "time", "To which day?", list_day_answers(phrase.start_at, phrase.end_at)
            )
        return {"new_date": phrase.end_at.date()}
    phrase = phrase.move_start(_choose_start(phrase, record, now))
    return {
        "new_date": phrase.start_at.date() if phrase.has_date else None,
        "new_time": f"{phrase.start_at:%H:%M}" if phrase.has_time else None,
        "new_end_time": phrase.end_at and f"{phrase.end_at:%H:%M}",
    }


def find_pause_end(change: Change, text: str, today: date) -> date | None:
    """Return the day on which sending starts again."""
    periods, destination = change.time_filter.periods, change.destination or Destination()
    phrase, shift = destination.phrase, destination.shift
    names_end = compile_words("until|till?|to|through").search(text)
    starts_later = (periods and periods[0].first_day > today) or (
        phrase and not names_end and phrase.start_at.date() > today
    )
    if starts_later or change.time_filter.hours:
        raise UnsupportedCommandError(
            "A pause starts at once. For a later day or one time, ask me to skip it."
        )
    if (shift and shift % ONE_DAY) or (phrase and not phrase.has_date):
        raise UnsupportedCommandError("A pause lasts whole days. For less, ask me to snooze it.")
    if shift:
        return today + shift
    if phrase and names_end and not compile_words("through|after|end of").search(text):
        return phrase.start_at.date()
    if phrase:
        return (phrase.end_at or phrase.start_at).date() + ONE_DAY
    return periods[-1].last_day + ONE_DAY if periods else None


def _read_paid_amount(amount: Amount, currency: str) -> int:
    minor_units = convert_to_minor_units(amount.value, currency)
    if minor_units is None or resolve_currency(amount.unit, currency) != currency:
        raise UnsupportedCommandError(f"Tell me what you paid for that bill in {currency}.")
    return minor_units


def _list_named_occurrences(
    change: Change, record: SavedRecord, now: datetime
) -> list[tuple[date | None, Hours | None]]:
    """Return the day and hours of each occurrence that `change` names. None leaves the choice to the app."""
    periods, hours = change.time_filter.periods, change.time_filter.hours
    days = [period.first_day for period in periods if period.first_day == period.last_day]
    phrase = change.destination and change.destination.phrase
    if not periods and phrase and phrase.has_date and phrase.has_time:
        # "Move training to 7pm on the 22nd" means the occurrence of that day, if it has one.
        day = phrase.start_at.date()
        if list_occurrences(record, TimeFilter([create_period(day)], hours), now):
            return [(day, hours)]
    if not periods or record.kind == "task":
        return [(None, hours)]
    if change.action == "complete" and (days or record.kind == "bill"):
        return [(day, hours) for day in days] or [(None, None)]
    starts = list_occurrences(record, change.time_filter, now)
    if not starts:
        raise UnsupportedCommandError(f"“{record.name}” isn't planned for then.")
    if len(starts) > (MAX_CARD_COUNT if change.action in ("skip", "delete") else 1) and not days:
        raise UnsupportedCommandError(f"“{record.name}” has several dates then. Name the day that you mean.")
    if len(starts) > MAX_CARD_COUNT and change.action in ("skip", "delete"):
        raise UnsupportedCommandError(f"“{record.name}” is due too often to skip. You can pause it instead.")
    if len(starts) == 1 or change.action not in ("skip", "delete"):
        return [(starts[0].date(), hours)]
    return [(start.date(), create_hours(start.time(), start.time())) for start in starts]


def build_change_cards(change: Change, record: SavedRecord, state: ParseState) -> list[ChangeCard]:
    now, action = state.context.dates.now, change.action
    fields: CardFields = dict.fromkeys(["new_date", "new_time", "new_end_time", "shift_minutes", "amount"])
    if action in ("move", "snooze"):
        fields |= read_move_fields(change, record, now)
    if action == "pause":
        fields["new_date"] = find_pause_end(change, state.command.text, now.date())
    if change.amount and record.currency:
        fields["amount"] = _read_paid_amount(change.amount, record.currency)
    if (
        action == "resume"
        and change.time_filter.periods
        and change.time_filter.periods[0].first_day > now.date()
    ):
        # Resuming on a later day is a pause until that day.
        action, fields["new_date"] = "pause", change.time_filter.periods[0].first_day
    repeats = any(schedule.repeat_rule for schedule in record.schedules)
    names_occurrence = change.time_filter.periods or (
        change.time_filter.hours and any(len(schedule.times_by_slot) > 1 for schedule in record.schedules)
    )
    if action == "delete" and record.kind != "event" and repeats and names_occurrence:
        action = "skip"
    is_pause = action in ("pause", "resume")
    return [
        ChangeCard(
            kind="change",
            id=uuid4(),
            action=action,
            target_kind=record.kind,
            target_id=record.id,
            target_name=record.name,
            date=day,
            hours=hours,
            **fields,
        )
        for day, hours in ([(None, None)] if is_pause else _list_named_occurrences(change, record, now))
    ]
