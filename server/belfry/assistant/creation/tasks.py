from datetime import date, time
from uuid import uuid4

from belfry.ai.dates.parser import DatePhrase
from belfry.ai.text import compile_words, join_alternatives
from belfry.assistant.cards import TaskCard
from belfry.assistant.extractors.schedules import claim_schedule, reject_several_times
from belfry.assistant.extractors.titles import SENTENCE_OPENING_PATTERN, claim_action_frame, require_title
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.vocabulary import CLAUSE_END, TASK_NOUN
from belfry.planner.tasks.models import TaskPriority

PRIORITY = "(?:pri(?:o|ority|orty|oirty)?)"
PRIORITY_LINK = "(?:and|with|as|at|it'?s|it is|this is|that'?s|(?:make|mark|flag|set)(?: it)?)"
LOW_PRIORITY = join_alternatives(
    f"low(?:est)?[ -]{PRIORITY}|{PRIORITY}:? low",
    r"not (?:\w+ )?(?:urgent|important|a priority)",  # "not very urgent"
    "no (?:rush|hurry)|p3",
)
MEDIUM_PRIORITY = f"(?:(?:medium|normal|med)[ -]{PRIORITY}|{PRIORITY}:? (?:medium|normal)|p2)"
# Position separates these from a title's own words: "post important letters".
HIGH_PRIORITY = join_alternatives(
    f"(?:high(?:est)?|top|hi)[ -]{PRIORITY}|{PRIORITY}:? high",
    "asap|p1|urgently",
    # "call the bank, very important"
    f"(?:very |really |super |quite )?(?:urgent|important)(?:{CLAUSE_END}|(?=:| -| task| to-?do))",
    "(?:^|(?<=task )|(?<=do )|(?<=: ))urgent",  # "task: urgent call the bank"
)
# "and mark it as high priority"
PRIORITY_PATTERN = compile_words(
    f"(?:{PRIORITY_LINK} )*(?:(?<=s )an? )?"
    f"(?:(?P<low>{LOW_PRIORITY})|(?P<medium>{MEDIUM_PRIORITY})|{HIGH_PRIORITY})"
)
FRAME_WORDS = "item|remember|meaning|keep"


def claim_priority(state: ParseState) -> TaskPriority | None:
    match = state.claim_match(PRIORITY_PATTERN)
    return TaskPriority(match.lastgroup or "high") if match else None


def get_due_date(phrase: DatePhrase) -> date:
    """A task for "this week" is due on the period's last day."""
    return (phrase.end_at or phrase.start_at).date()


def build_task_card(state: ParseState) -> TaskCard:
    priority = claim_priority(state)
    phrase = claim_schedule(state, state.context.dates)
    reject_several_times(phrase)
    claim_action_frame(state, TASK_NOUN, FRAME_WORDS)
    # "By the end of tomorrow" names a date, not its last second.
    has_time = phrase and phrase.has_time and phrase.start_at.time() < time(23, 59, 59)
    return TaskCard(
        kind="task",
        id=uuid4(),
        title=require_title(state, "What is the task?", SENTENCE_OPENING_PATTERN),
        due_date=get_due_date(phrase) if phrase and not has_time else None,
        due_at=phrase.start_at if phrase and has_time else None,
        repeat_rule=phrase.repeat_rule if phrase else None,
        priority=priority or TaskPriority.MEDIUM,
    )
