"""Changes the time of an open card, keeping the parts that the follow-up does not mention."""

from datetime import datetime, time, timedelta

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.parser import DatePhrase
from belfry.ai.dates.recognizer import find_mentions
from belfry.ai.text import compile_words
from belfry.assistant.alerts.builder import reject_alert_repeat
from belfry.assistant.cards import CardFields, ChangeCard, EventCard, ReminderCard, TaskCard, TeamAlertCard
from belfry.assistant.changes.change_cards import Change, find_pause_end, read_move_fields
from belfry.assistant.changes.destinations import claim_destination
from belfry.assistant.commands import UnsupportedCommandError
from belfry.assistant.context import SavedRecord
from belfry.assistant.creation.events import DEFAULT_EVENT_DURATION, reject_hourly_repeat
from belfry.assistant.creation.reminders import build_time_slots
from belfry.assistant.creation.tasks import get_due_date
from belfry.assistant.extractors.periods import TimeFilter
from belfry.assistant.extractors.schedules import claim_date_phrase, reject_several_times
from belfry.assistant.parsing.state import ParseState
from belfry.core.repeats.recurrence import Schedule

HALF_DAY = timedelta(hours=12)
NO_REPEAT_PATTERN = compile_words("once(?! an? )|one[ -]off|(?:don'?t|do not|no) repeat")


def _merge_start(current: datetime | None, phrase: DatePhrase, dates: DateContext) -> datetime:
    start_at = phrase.start_at
    if current:
        current = current.astimezone(dates.now.tzinfo)
        day = (phrase.start_at if phrase.has_date else current).date()
        start_at = datetime.combine(day, (phrase.start_at if phrase.has_time else current).timetz())
        if phrase.is_meridiem_guessed and not phrase.has_date:
            # After 18:00, "make it 7" means 19:00. Readings in the small hours are left out.
            morning = start_at.replace(hour=start_at.hour % 12)
            readings = [morning + HALF_DAY, *([morning] if morning.hour >= 5 else [])]
            start_at = min(readings, key=lambda reading: abs(reading - current))
    if start_at < dates.now:
        start_at = phrase.start_at
    if start_at < dates.now:
        raise UnsupportedCommandError("That time has passed, so I left the card as it was.")
    return start_at


def _find_first_occurrence(schedule: Schedule, phrase: DatePhrase) -> datetime:
    first_time = schedule.find_occurrence_from(schedule.start_at)
    if first_time is None or (phrase.has_date and not phrase.repeat_rule and first_time != schedule.start_at):
        raise UnsupportedCommandError(
            "That day isn't part of this repeat. Tell me the new one, such as “every Friday”."
        )
    return first_time.astimezone(schedule.start_at.tzinfo)


def _claim_reminder_schedule(card: ReminderCard, state: ParseState) -> CardFields:
    dates = state.context.dates.convert_to_zone(card.time_zone)
    rule = None if state.claim_match(NO_REPEAT_PATTERN) else card.repeat_rule
    phrase = claim_date_phrase(state, dates)
    if phrase is None:
        return {"repeat_rule": rule, "times_of_day": card.times_of_day if rule else []}
    rule = phrase.repeat_rule or rule
    start_at = _merge_start(card.due_at, phrase, dates)
    return {
        "due_at": _find_first_occurrence(Schedule(start_at, card.time_zone, rule), phrase),
        "repeat_rule": rule,
        "times_of_day": build_time_slots(phrase) if phrase.has_time else card.times_of_day,
    }


def _claim_event_schedule(card: EventCard, state: ParseState) -> CardFields:
    dates = state.context.dates
    rule = None if state.claim_match(NO_REPEAT_PATTERN) else card.repeat_rule
    if phrase := claim_date_phrase(state, dates):
        reject_hourly_repeat(phrase)
        reject_several_times(phrase)
        rule = phrase.repeat_rule or rule
        start_at = _merge_start(card.start_at, phrase, dates)
        is_all_day = card.is_all_day and not phrase.has_time
        duration = card.end_at.astimezone(start_at.tzinfo) - card.start_at.astimezone(start_at.tzinfo)
        if phrase.has_time and (phrase.end_at or card.is_all_day):
            duration = phrase.end_at - phrase.start_at if phrase.end_at else DEFAULT_EVENT_DURATION
        if is_all_day:
            start_at = start_at.replace(hour=0, minute=0)
        start_at = _find_first_occurrence(Schedule(start_at, card.time_zone, rule), phrase)
        changes = {"start_at": start_at, "end_at": start_at + duration, "is_all_day": is_all_day}
        return changes | {"repeat_rule": rule}
    for mention in find_mentions(state.remainder, dates):
        if mention.duration and not (card.is_all_day and mention.duration.seconds):
            state.claim_spans([mention.span])
            return {"end_at": card.start_at + mention.duration, "repeat_rule": rule}
    return {"repeat_rule": rule}


def _read_task_schedule(card: TaskCard, phrase: DatePhrase, dates: DateContext) -> CardFields:
    repeat_rule = phrase.repeat_rule or card.repeat_rule
    if not (card.due_at or phrase.has_time):
        keeps_date = card.due_date and not phrase.has_date
        return {"due_date": card.due_date if keeps_date else get_due_date(phrase), "repeat_rule": repeat_rule}
    current = datetime.combine(card.due_date, time(12), dates.now.tzinfo) if card.due_date else card.due_at
    return {"due_date": None, "due_at": _merge_start(current, phrase, dates), "repeat_rule": repeat_rule}


def claim_schedule_changes(
    card: ReminderCard | TaskCard | EventCard | TeamAlertCard, state: ParseState
) -> CardFields:
    if isinstance(card, ReminderCard):
        return _claim_reminder_schedule(card, state)
    if isinstance(card, EventCard):
        return _claim_event_schedule(card, state)
    dates = state.context.dates
    phrase = claim_date_phrase(state, dates)
    if phrase is None:
        return {}
    reject_several_times(phrase)
    if isinstance(card, TaskCard):
        return _read_task_schedule(card, phrase, dates)
    reject_alert_repeat(phrase)
    return {"send_at": _merge_start(card.send_at, phrase, dates)}


def claim_destination_changes(card: ChangeCard, state: ParseState) -> CardFields:
    now = state.context.dates.now
    has_destination = card.action in ("move", "snooze", "pause")
    destination = claim_destination(state, allows_bare_date=True) if has_destination else None
    if destination is None:
        return {}
    change = Change(card.action, TimeFilter([], None), destination, None)
    if card.action == "pause":
        return {"new_date": find_pause_end(change, state.command.text, now.date())}
    records = (record for record in state.context.saved_records if record.id == card.target_id)
    record = next(records, SavedRecord(card.target_id, card.target_name, card.target_kind))
    fields = {name: value for name, value in read_move_fields(change, record, now).items() if value}
    # A new day keeps the card's time, and a new time keeps its day.
    replaced_names = ["new_date", "new_time"] if destination.shift else ["shift_minutes"]
    replaced_names += ["new_end_time"] if destination.shift or "new_time" in fields else []
    return dict.fromkeys(replaced_names) | fields
