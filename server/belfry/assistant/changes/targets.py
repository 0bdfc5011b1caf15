"""Chooses the records that a change applies to, and asks when several match."""

from collections import Counter
from datetime import datetime, time
from itertools import islice
from zoneinfo import ZoneInfo

from belfry.ai.text import compile_words
from belfry.assistant.cards import ChangeAction
from belfry.assistant.changes.matching import Reference
from belfry.assistant.commands import MissingDetailError, UnsupportedCommandError
from belfry.assistant.context import RecordKind, SavedRecord, UserContext
from belfry.assistant.extractors.periods import TimeFilter, claim_time_filter
from belfry.assistant.parsing.state import ParseState, create_state

MAX_CARD_COUNT = 8
MAX_OCCURRENCE_COUNT = 50
KINDS_BY_ACTION: dict[ChangeAction, set[RecordKind]] = {
    "move": {"reminder", "task", "event", "bill"},
    "complete": {"reminder", "task", "habit", "bill"},
    "snooze": {"reminder", "task"},
    "skip": {"reminder", "event", "habit", "bill"},
    "pause": {"reminder", "contact"},
    "resume": {"reminder", "contact"},
    "delete": {"reminder", "task", "event", "habit", "bill"},
}
REMINDER_ACTIONS = ("snooze", "pause", "resume")
PLURAL_PATTERN = compile_words("all|both|everything|clear|reminders|tasks|events|meetings|appointments|bills")


def list_occurrences(record: SavedRecord, time_filter: TimeFilter, now: datetime) -> list[datetime]:
    """Return the local times that pass `time_filter`. Without a period, they are the next ones."""
    occurrences = []
    for schedule in record.schedules:
        zone = ZoneInfo(schedule.time_zone)
        first_day = max([now.date(), *(period.first_day for period in time_filter.periods[:1])])
        starts = schedule.iterate_occurrences(datetime.combine(first_day, time.min, zone))
        occurrences += [start.astimezone(zone) for start in islice(starts, MAX_OCCURRENCE_COUNT)]
    return sorted(start for start in occurrences if time_filter.includes_instant(start))


def _label_records(records: list[SavedRecord], context: UserContext) -> dict[str, SavedRecord]:
    """Return the records, soonest first, by a unique label such as "Dentist (event, Thu 14 Jan)"."""
    now = context.dates.now
    starts = {record.id: record.find_next_start(now) for record in records}
    records_by_label = {}
    label_counts = Counter[str]()
    for record in sorted(records, key=lambda record: (not starts[record.id], starts[record.id] or now)):
        names = [known.name for known in context.known_names if known.id in record.addressee_ids]
        start = starts[record.id]
        details = [f"{record.kind} for {names[0]}" if names else record.kind]
        details += [f"{start:%a} {start.day} {start:%b}"] if start else []
        label = f"{record.name} ({', '.join(details)})"
        label_counts[label] += 1
        records_by_label[label if label_counts[label] == 1 else f"{label} {label_counts[label]}"] = record
    return records_by_label


def ask_for_record(question: str, records: list[SavedRecord], state: ParseState) -> SavedRecord:
    """Return the record that the user's answer names by its label, its words or its day."""
    context = state.context
    records_by_label = _label_records(records[:MAX_OCCURRENCE_COUNT], context)
    if answer := state.command.answers.get("record"):
        if answer in records_by_label:
            return records_by_label[answer]
        if len(records) == 1 and compile_words("yes|yeah|yep|ok").match(answer):
            return records[0]
        answer_state = create_state(answer, context)
        time_filter = claim_time_filter(answer_state, False)
        matches = Reference(answer_state.remainder, records, context).find_matches()
        if len(matches := filter_by_time(matches, time_filter, context)) == 1:
            return matches[0]
    raise MissingDetailError("record", question, records_by_label)


def filter_by_time(
    records: list[SavedRecord], time_filter: TimeFilter, context: UserContext
) -> list[SavedRecord]:
    if not (time_filter.periods or time_filter.hours):
        return records
    return [record for record in records if list_occurrences(record, time_filter, context.dates.now)]


def filter_by_action(records: list[SavedRecord], action: ChangeAction) -> list[SavedRecord]:
    """Of a record and its own reminder, keep the one that `action` is meant for."""
    records = [record for record in records if record.kind in KINDS_BY_ACTION[action]]
    if action == "resume":
        records = [record for record in records if record.is_paused] or records
    if action in REMINDER_ACTIONS:
        source_ids = {record.source_id for record in records}
        return [record for record in records if record.id not in source_ids]
    record_ids = {record.id for record in records}
    return [record for record in records if record.source_id not in record_ids]


def choose_records(
    matches: list[SavedRecord],
    action: ChangeAction,
    reference: Reference,
    time_filter: TimeFilter,
    state: ParseState,
) -> list[SavedRecord]:
    """`matches` must not be empty. Only a plural, such as "both meetings", gives several records."""
    records = filter_by_action(matches, action)
    if not records:
        record = matches[0]
        *actions, last_action = [name for name, kinds in KINDS_BY_ACTION.items() if record.kind in kinds]
        raise UnsupportedCommandError(
            f"I can't {action} the {record.kind} “{record.name}”. I can {', '.join(actions)} or "
            f"{last_action} it."
        )
    due_records = filter_by_time(records, time_filter, state.context)
    if not reference.required_stems:
        if not due_records:
            raise UnsupportedCommandError("I can't find anything like that at that time.")
        if not reference.kinds and (time_filter.periods or time_filter.hours):
            due_records = [record for record in due_records if record.kind == "event"] or due_records
    records = due_records or records
    is_narrowed = bool(time_filter.periods or time_filter.hours or reference.list_used_spans(records[0]))
    if PLURAL_PATTERN.search(state.command.text) and len(records) > 1:
        if is_narrowed and len(records) <= MAX_CARD_COUNT:
            return records
        raise UnsupportedCommandError(f"I can't {action} all of those at once. Name the one you mean.")
    if len(records) == 1 and (is_narrowed or reference.kinds):
        return records
    return [ask_for_record("Which one do you mean?", records, state)]
