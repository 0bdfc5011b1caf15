"""Cards for tasks and events."""

from datetime import date, datetime, time, timedelta
from uuid import uuid4

from belfry.ai.dates.parser import DatePhrase
from belfry.ai.dates.repeats import find_repeat
from belfry.ai.text import MASK, compile_words, extract_match, mask_matches
from belfry.assistant.cards import EventCard, TaskCard
from belfry.assistant.commands import Command, MissingDetailError, UnsupportedCommandError
from belfry.assistant.context import UserContext
from belfry.assistant.extractors.schedules import (
    TIME_ANSWERS,
    append_title_answer,
    extract_schedule,
    require_future_schedule,
    require_title,
)
from belfry.assistant.parsing.clauses import CREATION_VERB, POLITE_PREFIX
from belfry.core.repeat_rules import split_rule
from belfry.planner.tasks.models import TaskPriority

DEFAULT_EVENT_DURATION = timedelta(hours=1)
PRIORITY_PATTERN = compile_words(
    r"(?:(?:with|as|at|it'?s) )?(?:(?P<low>low(?:est)?[ -]pri(?:o|ority)?|priority:? low"
    r"|not (?:urgent|important)|no rush|p3)"
    r"|(?P<medium>(?:medium|normal|med)[ -]pri(?:o|ority)?|priority:? (?:medium|normal)|p2)"
    r"|(?:high(?:est)?|top)[ -]pri(?:o|ority)?|priority:? high|asap|p1"
    r"|(?:very )?(?:urgent(?:ly)?|important)(?=\W*$|[:,]| task))"
)
TASK_LIST = r"(?:my|the) (?:(?:to[ -]?do|task|chore)s?(?: list)?|list(?: of things to do)?)"
TASK_FRAME_PATTERN = compile_words(
    rf"^\W*{POLITE_PREFIX}(?:(?:{CREATION_VERB} )?(?:an? )?(?:new )?[ {MASK}]*(?:task|to[ -]?do)(?: called)?"
    r"|(?:i(?:'ve)? )?(?:need to|have to|must|should|got to|gotta)|add"
    rf"|(?:put|stick|include)(?= .*{TASK_LIST}))"
    rf"|(?:to|on|in|onto) {TASK_LIST}(?:,? add)?|as a task"
)
CALENDAR = r"(?:my |the )?(?:calend[ae]r|diary|schedule|agenda|planner)"
EVENT_FRAME_PATTERN = compile_words(
    rf"^\W*{POLITE_PREFIX}(?:(?:set ?up|set|create|add|make|put|new|schedule|book(?! club)|arrange|pencil in"
    r"|block(?: out| off)?|mark|i have|i've got|we have)"
    r"(?: an?)?(?: new)?(?: recurring| repeating)?(?: (?:calendar )?(?:event|entry))?"
    r"(?: called| named)?|event|calendar)"
    rf"|(?:to|on|in|into) {CALENDAR}|add it"
)
LEADING_DURATION_PATTERN = compile_words(r"^\W*(\d+)[ -]?(hour|hr|min(?:ute)?)s?")
LEADING_FREQUENCY_PATTERN = compile_words(r"^\W*(daily|weekly|biweekly|fortnightly|monthly|yearly)")
ALL_DAY_PATTERN = compile_words("all[ -]day")


def extract_priority(text: str) -> tuple[TaskPriority | None, str]:
    match, remainder = extract_match(PRIORITY_PATTERN, text)
    if match is None:
        return None, text
    return TaskPriority(match.lastgroup or "high"), remainder


def get_due_date(phrase: DatePhrase) -> date:
    """A task for "this week" is due on the period's last day."""
    return (phrase.end_at or phrase.start_at).date()


def build_task_card(command: Command, context: UserContext) -> TaskCard:
    priority, text = extract_priority(append_title_answer(command.text, command))
    phrase, remainder = extract_schedule(mask_matches(TASK_FRAME_PATTERN, text), command, context.dates)
    return TaskCard(
        kind="task",
        id=uuid4(),
        title=require_title(remainder, "What is the task?"),
        due_date=get_due_date(phrase) if phrase and not phrase.has_time else None,
        due_at=phrase.start_at if phrase and phrase.has_time else None,
        repeat_rule=phrase.repeat_rule if phrase else None,
        priority=priority or TaskPriority.MEDIUM,
    )


def reject_hourly_repeat(phrase: DatePhrase | None) -> None:
    if phrase and phrase.repeat_rule and split_rule(phrase.repeat_rule)["FREQ"] == "HOURLY":
        raise UnsupportedCommandError(
            "An event can repeat once a day at most. A reminder can repeat every hour."
        )


def build_event_card(command: Command, context: UserContext) -> EventCard:
    all_day, text = extract_match(ALL_DAY_PATTERN, mask_matches(EVENT_FRAME_PATTERN, command.text))
    text = LEADING_DURATION_PATTERN.sub(rf"for \1 \2 {MASK}", text)
    if not find_repeat(text):
        # The mask separates "weekly" from "meeting", so that it is read as the repeat.
        text = LEADING_FREQUENCY_PATTERN.sub(rf"\1 {MASK}", text)
    phrase, remainder = extract_schedule(append_title_answer(text, command), command, context.dates)
    reject_hourly_repeat(phrase)
    title = require_title(remainder, "What is the event called?")
    phrase = require_future_schedule(phrase, f"When is “{title}”?", context.dates)

    start_at, end_at = phrase.start_at, phrase.end_at or phrase.start_at + DEFAULT_EVENT_DURATION
    if not phrase.has_time:
        is_all_day = all_day or ALL_DAY_PATTERN.search(command.answers.get("time_of_day", ""))
        last_day = (phrase.end_at or start_at).date()
        if not is_all_day and last_day == start_at.date():
            raise MissingDetailError("time_of_day", f"What time is “{title}”?", [*TIME_ANSWERS, "All day"])
        start_at = datetime.combine(start_at, time.min, start_at.tzinfo)
        end_at = datetime.combine(last_day + timedelta(days=1), time.min, start_at.tzinfo)
    return EventCard(
        kind="event",
        id=uuid4(),
        title=title,
        start_at=start_at,
        end_at=end_at,
        is_all_day=not phrase.has_time,
        time_zone=str(start_at.tzinfo),
        repeat_rule=phrase.repeat_rule,
    )
