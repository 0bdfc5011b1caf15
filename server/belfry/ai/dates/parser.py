"""The date-phrase parser: combines a text's date, time, duration and repeat into one schedule."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta

from pydantic import TypeAdapter, ValidationError

from belfry.ai.dates.clock_times import choose_end_time, choose_start_time, find_time_range
from belfry.ai.dates.context import DateContext
from belfry.ai.dates.durations import DURATION, is_whole_days, parse_duration
from belfry.ai.dates.mentions import TIMES_BY_DAY_PART, Mention
from belfry.ai.dates.positions import extend_span, is_inside_title, is_preceded_by, is_topic
from belfry.ai.dates.recent_starts import prefer_recent_start
from belfry.ai.dates.recognizer import find_mentions
from belfry.ai.dates.repeats import Repeat, find_repeat
from belfry.ai.dates.vocabulary import DAY_PART, MONTH, ORDINAL_SUFFIX, SMALL_NUMBER, parse_small_number
from belfry.ai.dates.zones import find_stated_zone
from belfry.ai.text import (
    MASK,
    Span,
    compile_words,
    extract_match,
    fold_text,
    mask_spans,
    normalize_punctuation,
)
from belfry.core.repeats.recurrence import Schedule
from belfry.core.repeats.rules import RepeatRule

DEFAULT_TIME = time(9)
NO_MENTION = Mention((0, 0))
COUNT_PATTERN = compile_words(
    rf"(?:for )?(?!0)({SMALL_NUMBER}) (?:times|sessions|lessons)(?! (?:a|per|every|daily)\b)"
)
LENGTH_PATTERN = compile_words(
    rf"(?:for|over) (?:the (?:next|coming) )?({DURATION}|(?<=next )(?:week|fortnight|month))"
)
PRESENT_PATTERN = compile_words(
    r"(?<!for )(?<!from )(?<!by )(?:now(?=\W*$|,| to | that )|at (?:the (?:moment|minute)|present|this time))"
    "|asap|as soon as possible|right away"
)
UNTIL_PATTERN = compile_words(
    rf"(?:until|till?|through|ending(?: on)?) ((?:[a-z]|\d+(?:/|{ORDINAL_SUFFIX}| {MONTH})).*)"
)
REPEAT_DAY_PART_PATTERN = compile_words(f"(?:in the |at )?({DAY_PART})(?:s|ly)?")
REPEAT_RULE_ADAPTER = TypeAdapter[str](RepeatRule)


@dataclass(frozen=True)
class DatePhrase:
    spans: list[Span]
    """The parts of the text that state the schedule, with their prepositions."""
    start_at: datetime
    """In the user's zone. Without a stated time it is 09:00, or the next whole hour if that has passed."""
    end_at: datetime | None = None
    has_date: bool = True
    has_time: bool = True
    is_meridiem_guessed: bool = False
    repeat_rule: str | None = None
    times_of_day: Sequence[time] = ()
    """Empty unless a repeat has several."""
    duration_span: Span | None = None
    """The one of `spans` that gives `end_at` as a length, such as "for 45 minutes"."""

    def move_start(self, start_at: datetime) -> "DatePhrase":
        """Keep the length."""
        return replace(
            self, start_at=start_at, end_at=self.end_at and start_at + (self.end_at - self.start_at)
        )


def _states_time_of(dated: Mention, mention: Mention, text: str) -> bool:
    """On a Friday, the "Saturday Night" of a title has the same day as "tomorrow", but is not its time."""
    if mention.start_time is None:
        return False
    return (
        mention is dated
        or mention.day is None
        or (mention.day == dated.day and not is_inside_title(mention, text))
    )


def _get_default_start(day: date, context: DateContext) -> datetime:
    start_at = datetime.combine(day, DEFAULT_TIME, context.now.tzinfo)
    if day != context.today or start_at > context.now or context.prefers_past:
        return start_at
    next_hour = start_at.replace(hour=context.now.hour) + timedelta(hours=1)
    return min(next_hour, start_at.replace(hour=23, minute=59))


def _get_end(start_at: datetime, dated: Mention, timed: Mention, lasting: Mention) -> datetime | None:
    if lasting.duration:
        return start_at + lasting.duration
    if timed.end_time:
        end_time = choose_end_time(start_at.time(), timed.end_time)
        end_at = datetime.combine(dated.last_day or start_at.date(), end_time, start_at.tzinfo)
        return end_at if end_at > start_at else end_at + timedelta(days=1)
    return datetime.combine(dated.last_day, time(23, 59), start_at.tzinfo) if dated.last_day else None


def _combine_mentions(
    mentions: list[Mention], text: str, context: DateContext, is_repeat: bool
) -> DatePhrase:
    mentions = sorted(mentions, key=lambda mention: (is_topic(mention, text), is_inside_title(mention, text)))
    dated = next((mention for mention in mentions if mention.day), NO_MENTION)
    timed = min(
        (mention for mention in mentions if _states_time_of(dated, mention, text)),
        key=lambda mention: mention.is_day_part,
        default=NO_MENTION,
    )
    lasting = next((mention for mention in mentions if mention.duration), NO_MENTION)
    used = {dated, timed, lasting} - {NO_MENTION}
    if timed.start_time:
        used.update(mention for mention in mentions if mention.is_day_part and not mention.day)

    day = dated.day or context.today
    if dated.last_day and day < context.today <= dated.last_day and not context.prefers_past:
        day = context.today
    start_time = timed.start_time
    if start_time and timed.is_meridiem_unknown:
        start_time = choose_start_time(start_time, None if is_repeat else day, text, context)
    if start_time or is_repeat:
        start_at = datetime.combine(day, start_time or DEFAULT_TIME, context.now.tzinfo)
    else:
        start_at = _get_default_start(day, context)
    if start_at <= context.now and not (dated.day or is_repeat or context.prefers_past):
        start_at += timedelta(days=1)

    return DatePhrase(
        spans=sorted(extend_span(mention, text) for mention in used),
        start_at=start_at,
        end_at=_get_end(start_at, dated, timed, lasting),
        has_date=dated.day is not None,
        has_time=start_time is not None,
        is_meridiem_guessed=timed.is_meridiem_unknown,
        duration_span=extend_span(lasting, text) if lasting.duration else None,
    )


def _find_first_occurrence(phrase: DatePhrase, repeat: Repeat, context: DateContext) -> datetime:
    """In "every other Monday", the weeks count from the first Monday since the stated start, or since now."""
    rule = REPEAT_RULE_ADAPTER.validate_python(repeat.rule)
    time_zone, start_at = str(context.now.tzinfo), phrase.start_at
    rule_without_interval = re.sub(r";INTERVAL=\d+", "", rule)
    if phrase.has_date and start_at.date() < context.today:
        first_at = Schedule(start_at, time_zone, rule_without_interval).find_occurrence_from(start_at)
        return (first_at or start_at).astimezone(context.now.tzinfo)
    if not (phrase.has_time and rule.startswith("FREQ=HOURLY")):
        rule = rule_without_interval
    if ";BY" not in rule and "HOURLY" not in rule and not phrase.has_date:
        rule = "FREQ=DAILY"
    schedule = Schedule(start_at, time_zone, rule, dict(enumerate(repeat.times_of_day)))
    return (schedule.find_occurrence_after(context.now) or phrase.start_at).astimezone(context.now.tzinfo)


def _skip_past_occurrences(phrase: DatePhrase, context: DateContext) -> DatePhrase:
    """Start at the next occurrence, if there is one, and keep the end."""
    times_by_slot = dict(enumerate(phrase.times_of_day))
    schedule = Schedule(phrase.start_at, str(context.now.tzinfo), phrase.repeat_rule, times_by_slot)
    remaining = schedule.advance_start(context.now) if phrase.start_at < context.now else None
    if remaining is None:
        return phrase
    return replace(phrase.move_start(remaining.local_start), repeat_rule=remaining.repeat_rule)


def _find_repeat_time(text: str, repeat: Repeat) -> Mention | None:
    """Return the first of several times, or the part of the day in "every Monday evening"."""
    if repeat.times_of_day:
        return Mention(repeat.spans[-1], start_time=repeat.times_of_day[0])
    for day_part in REPEAT_DAY_PART_PATTERN.finditer(text):
        if any(start <= day_part.start() <= end + 1 for start, end in repeat.spans):
            return Mention(
                day_part.span(), start_time=TIMES_BY_DAY_PART[fold_text(day_part[1])], is_day_part=True
            )
    return None


def _find_last_day(text: str, context: DateContext) -> Mention | None:
    """The end date is parsed on its own: the recogniser reads "7pm until 1 March" as a range of times."""
    until = UNTIL_PATTERN.search(text)
    if until is None:
        return None
    words = re.split(r" at \d", until[1])[0]
    for mention in find_mentions(MASK * until.start(1) + words, context) or find_mentions(
        MASK * until.start() + until[0], context
    ):
        if mention.day and mention.span[0] <= until.start(1) + len("the "):
            return replace(mention, span=(until.start(), mention.span[1]))
    return None


def _find_covered_period(mentions: list[Mention], text: str, repeat: Repeat) -> Mention | None:
    """Find the period of "every day next week" or "every hour tomorrow", which also ends the repeat."""
    for mention in mentions:
        is_range = compile_words("to|and|through").search(text, *mention.span)
        if "YEARLY" in repeat.rule or (
            is_preceded_by("from|starting(?: in)?|beginning", mention, text) and not is_range
        ):
            continue
        if mention.last_day or (mention.day and "HOURLY" in repeat.rule):
            return mention
    return None


def _parse_repeating_phrase(
    text: str, repeat: Repeat, context: DateContext, *, may_have_started: bool
) -> DatePhrase:
    repeat_time = _find_repeat_time(text, repeat)
    remainder = mask_spans(text, repeat.spans)
    count, remainder = extract_match(COUNT_PATTERN, remainder)
    lengths = [
        match for match in LENGTH_PATTERN.finditer(remainder) if is_whole_days(parse_duration(match[1]))
    ]
    last_day = _find_last_day(remainder, context)
    remainder = mask_spans(remainder, [match.span() for match in lengths[:1]])
    remainder = mask_spans(remainder, [mention.span for mention in (repeat_time, last_day) if mention])
    mentions = [*filter(None, [repeat_time]), *_find_schedule_mentions(remainder, context)]
    if (may_have_started or last_day) and "YEARLY" not in repeat.rule:
        mentions = [prefer_recent_start(mention, last_day, text, context) for mention in mentions]
    phrase = _combine_mentions([replace(mention, last_day=None) for mention in mentions], text, context, True)
    start_at = _find_first_occurrence(phrase, repeat, context)

    rule, spans = repeat.rule, repeat.spans + phrase.spans
    if count:
        rule += f";COUNT={parse_small_number(count[1])}"
        spans.append(count.span())
    elif lengths:
        duration = parse_duration(lengths[0][1]) or parse_duration(f"1 {lengths[0][1]}")
        rule += f";UNTIL={start_at + duration - timedelta(days=1):%Y%m%d}"
        spans.append(lengths[0].span())
    elif last_day:
        rule += f";UNTIL={last_day.day:%Y%m%d}"
        spans.append(last_day.span)
    elif period := _find_covered_period(mentions, text, repeat):
        rule += f";UNTIL={period.last_day or period.day:%Y%m%d}"
        spans.append(extend_span(period, text))
    phrase = replace(
        phrase.move_start(start_at),
        spans=sorted(spans),
        has_date=phrase.has_date or ";BY" in rule,
        repeat_rule=REPEAT_RULE_ADAPTER.validate_python(rule),
        times_of_day=repeat.times_of_day,
    )
    return _skip_past_occurrences(phrase, context)


def _find_schedule_mentions(text: str, context: DateContext) -> list[Mention]:
    time_range = find_time_range(text)
    mentions = (
        [time_range, *find_mentions(mask_spans(text, [time_range.span]), context)]
        if time_range
        else find_mentions(text, context)
    )
    return [
        mention
        for mention in mentions
        if not mention.duration or (mention.duration.days < 3660 and is_preceded_by("for", mention, text))
    ]


def _parse_local_phrase(text: str, context: DateContext) -> DatePhrase | None:
    if repeat := find_repeat(text):
        try:
            phrase = _parse_repeating_phrase(text, repeat, context, may_have_started=True)
            if phrase.start_at >= context.now:
                return phrase
            return _parse_repeating_phrase(text, repeat, context, may_have_started=False)
        except ValidationError:
            return None
    phrase = _combine_mentions(_find_schedule_mentions(text, context), text, context, False)
    if phrase.has_date or phrase.has_time:
        return phrase
    present = PRESENT_PATTERN.search(text)
    return DatePhrase([present.span()], context.now) if present else None


def parse_date_phrase(text: str, context: DateContext) -> DatePhrase | None:
    """Return the schedule that `text` states, or None if it has no valid date, time or repeat."""
    text = normalize_punctuation(text)
    if stated_zone := find_stated_zone(text):
        zone, span = stated_zone
        phrase = _parse_local_phrase(mask_spans(text, [span]), context.convert_to_zone(zone))
        return phrase and replace(phrase, spans=sorted([*phrase.spans, span]))
    return _parse_local_phrase(text, context)
