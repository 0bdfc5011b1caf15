from uuid import uuid4

from belfry.ai.dates.parser import DatePhrase
from belfry.ai.dates.vocabulary import CLOCK_TIME, SMALL_NUMBER, parse_small_number
from belfry.ai.text import MASK, compile_words, fold_text
from belfry.assistant.cards import HabitCard
from belfry.assistant.commands import UnsupportedCommandError
from belfry.assistant.extractors.schedules import claim_schedule, reject_several_times
from belfry.assistant.extractors.titles import SENTENCE_OPENING_PATTERN, claim_action_frame, require_title
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.vocabulary import REMIND, REQUEST
from belfry.core.repeats.rules import WEEKDAY_CODES, split_rule
from belfry.planner.habits.models import HabitIcon

COUNTS_BY_WORD = {"once": 1, "twice": 2, "thrice": 3}
WEEKLY_COUNT_PATTERN = compile_words(
    r"(?:at least )?"
    rf"(?:(?P<word>{'|'.join(COUNTS_BY_WORD)})|(?P<count>{SMALL_NUMBER}) ?(?:times|x|days|nights))"
    r"(?: (?:a|per|each|every) w(?:ee)?k| weekly| ?/ ?w(?:ee)?k| week)"
)
HABIT_NOUN = "(?:habits?(?: tracker| list)?|tracker|streak|goal|routine(?= of))"
FRAME_WORDS = "help|going|try|trying|build|form|begin|keep|track|tracking|develop|wanna"
OPTION_WORDS_PATTERN = compile_words(
    rf"(?:and )?(?:(?:{REMIND}|nudge|ping) me|(?:with an? )?reminder)|(?-i:an?)(?= habit| {MASK})|habit"
    rf"|streak|^\W*make(?= \w+ing)|^\W*(?:make|{REQUEST} an?)(?= .*(?:habit|streak))"
)
CUT_OFF_TIME_PATTERN = compile_words(f"(?:after|before|by) {CLOCK_TIME}")
START_PATTERN = compile_words("starting|from|beginning|tomorrow|next")
WORDS_BY_ICON = {
    HabitIcon.READING: "read|book",
    HabitIcon.WALKING: "walk|steps|run|jog",
    HabitIcon.WORKOUT: "gym|work ?out|exercis|swim|push.?up|stretch|cycl|lift",
    HabitIcon.WATER: "water|hydrat",
    HabitIcon.FOOD: "eat|cook|fruit|veg|breakfast",
    HabitIcon.SLEEP: "sleep|bed",
    HabitIcon.MEDITATION: "meditat|yoga|breath",
    HabitIcon.MEDICINE: "vitamin|pill|tablet|medic",
    HabitIcon.LANGUAGE: "spanish|french|german|italian|language|duolingo",
    HabitIcon.MUSIC: "piano|guitar|violin|sing|music",
    HabitIcon.WRITING: "writ|journal|diary",
}


def _choose_icon(name: str) -> HabitIcon:
    icons = (icon for icon, words in WORDS_BY_ICON.items() if compile_words(rf"(?:{words})\w*").search(name))
    return next(icons, HabitIcon.GOAL)


def list_habit_weekdays(phrase: DatePhrase | None) -> list[int]:
    parts = split_rule(phrase.repeat_rule or "") if phrase else {}
    if parts.get("FREQ", "DAILY") not in ("DAILY", "WEEKLY") or set(parts) - {"FREQ", "BYDAY"}:
        raise UnsupportedCommandError(
            "A habit is daily, on certain weekdays or a number of times a week, and has no end date. "
            "For another repeat, start with “Remind me”."
        )
    return [WEEKDAY_CODES.index(code) for code in parts.get("BYDAY", ",".join(WEEKDAY_CODES)).split(",")]


def claim_weekly_count(state: ParseState) -> int | None:
    """Seven times a week is the same as daily, which has no count."""
    match = state.claim_match(WEEKLY_COUNT_PATTERN)
    if match is None:
        return None
    count = COUNTS_BY_WORD[fold_text(match["word"])] if match["word"] else parse_small_number(match["count"])
    return None if count == len(WEEKDAY_CODES) else count


def build_habit_card(state: ParseState) -> HabitCard:
    dates = state.context.dates
    state.reserve_for_title(match.span() for match in CUT_OFF_TIME_PATTERN.finditer(state.remainder))
    times_per_week = claim_weekly_count(state)
    phrase = claim_schedule(state, dates)
    reject_several_times(phrase)
    weekdays = list_habit_weekdays(phrase)
    if phrase and phrase.repeat_rule == "FREQ=WEEKLY":
        weekdays, times_per_week = ([phrase.start_at.weekday()], None) if phrase.has_date else (weekdays, 1)
    has_start_date = phrase and phrase.has_date and START_PATTERN.search(state.command.text)
    claim_action_frame(state, HABIT_NOUN, FRAME_WORDS)
    state.claim_matches(OPTION_WORDS_PATTERN)
    name = require_title(state, "What is the habit?", SENTENCE_OPENING_PATTERN)
    return HabitCard(
        kind="habit",
        id=uuid4(),
        name=name,
        icon=_choose_icon(name),
        weekdays=weekdays,
        times_per_week=None if times_per_week == len(weekdays) else times_per_week,
        start_date=phrase.start_at.date() if phrase and has_start_date else dates.today,
        reminder_time=f"{phrase.start_at:%H:%M}" if phrase and phrase.has_time else None,
    )
