"""Reads the text of a message to a contact. Unlike a title, it is either kept as typed or asked for."""

import re

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.parser import parse_date_phrase
from belfry.ai.dates.positions import extend_span
from belfry.ai.dates.recognizer import find_mentions
from belfry.ai.dates.repeats import find_repeat
from belfry.ai.dates.vocabulary import DAY_WORD, SMALL_NUMBER
from belfry.ai.drafts.prompts import CONJUNCTION_THAT, convert_to_imperative, is_order
from belfry.ai.text import MASK, Span, capitalize_first, compile_words, mask_matches, mask_outside, mask_spans
from belfry.assistant.commands import MissingDetailError
from belfry.assistant.extractors.channels import MESSAGING_VERB_PATTERN
from belfry.assistant.extractors.recipients import Recipients
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.vocabulary import THIRD_PERSON_PRONOUN, remove_filler

UNSPECIFIED_TIME = "sometime|at some point|later(?: on)?|again"
SPEECH_VERB_PATTERN = compile_words("tell|know")
# "[text Dad at 6] that I'm late", "[text Dad at 6] to thank him"
CONTENT_PATTERN = re.compile(
    rf"(?=(?:(?P<connector>\b(?:(?:saying|to say)(?: {CONJUNCTION_THAT})?|that says|{CONJUNCTION_THAT})|:)"
    rf"[:,]? |\b(?=(?:not )?to (?!\d|{SMALL_NUMBER}\b|{DAY_WORD}\b)))(?P<words>[^{MASK}]*[^{MASK} ,]))",
    re.IGNORECASE,
)
# "I want to sell the car, [tell Dad at 6]"
LEADING_STATEMENT_PATTERN = re.compile(r"(?P<words>(?:i|we)\b.*\w)[,.;] (?:so )?", re.IGNORECASE)
STATEMENT_CLAUSE_PATTERN = re.compile(rf"\b(?:that|saying|to say|i|we)\b[^,.({MASK}]*", re.IGNORECASE)
NEGATION_PATTERN = compile_words(r"not|never|cannot|\w+n't|(?:ca|wo|do)nt")
# "to take her pills", but not "to take her to lunch"
ROUTINE_PATTERN = compile_words(
    "to (?:take|have|eat|drink|do|use|put|go|walk|feed|water|lock|check (?:his|her|their|the))"
    r"(?! (?:him|them|her (?:to|out|home))\b)"
)
ANSWER_INSTRUCTION_PATTERN = re.compile(
    rf"^(?:tell {THIRD_PERSON_PRONOUN}|let {THIRD_PERSON_PRONOUN} know|say(?! \w+ to\b))[ :,]+"
    rf"(?:{CONJUNCTION_THAT} )?",
    re.IGNORECASE,
)


def _has_only_dates(text: str, dates: DateContext) -> bool:
    text = mask_matches(compile_words(UNSPECIFIED_TIME), text)
    phrase = parse_date_phrase(text, dates)
    spans = [extend_span(mention, text) for mention in find_mentions(text, dates)]
    return not remove_filler(mask_spans(text, spans + (phrase.spans if phrase else [])))


def _has_time(text: str, dates: DateContext) -> bool:
    phrase = parse_date_phrase(text, dates)
    return bool(phrase and phrase.has_time)


def _claim_leading_statement(state: ParseState, verb_span: Span) -> str | None:
    statement = LEADING_STATEMENT_PATTERN.fullmatch(state.command.text, 0, verb_span[0])
    if statement is None or find_repeat(statement["words"]):
        return None
    schedule, dates = state.remainder[verb_span[1] :], state.context.dates
    if not (_has_time(schedule, dates) and _has_only_dates(schedule, dates)):
        return None
    state.claim_spans([statement.span()])
    return capitalize_first(statement["words"])


def _read_statement(state: ParseState, content: re.Match[str]) -> str | None:
    """Return None if the words of `content` may hold the schedule, or an option interrupts them."""
    dates = state.context.dates
    phrase = parse_date_phrase(content["words"], dates)
    if phrase and (phrase.repeat_rule or not _has_time(state.remainder[: content.start()], dates)):
        return None
    if re.search(r"\w", state.remainder[content.end("words") :]):
        return None
    return re.sub(r"""^(["'])(.*)\1$""", r"\2", state.command.text[slice(*content.span("words"))])


def _is_repeating_order(state: ParseState, content: re.Match[str]) -> bool:
    """A repeating message that names a routine is a reminder, so its recipient acts."""
    return bool(find_repeat(state.remainder) and ROUTINE_PATTERN.match(content["words"]))


def _read_purpose(state: ParseState, content: re.Match[str]) -> str | None:
    """Either person could act in "text Dad to borrow the ladder". Return None if the recipient does."""
    order_answer = f"Tell them {state.command.text[content.start() :]}"
    answer = state.command.answers.get("content", "")
    if answer == order_answer or (not answer and _is_repeating_order(state, content)):
        return None
    if opening := ANSWER_INSTRUCTION_PATTERN.match(answer):
        answer = convert_to_imperative(answer[opening.end() :])
    if not answer:
        raise MissingDetailError("content", "What should the message say?", [order_answer])
    return answer


def find_statement_span(state: ParseState, recipients: Recipients) -> Span | None:
    """Return the clause in which a channel is part of the message: "[text Dad] that I won't pay by phone"."""
    if not (recipients.contacts and recipients.verb_span):
        return None
    clause = STATEMENT_CLAUSE_PATTERN.search(state.remainder, recipients.verb_span[1])
    if clause and (recipients.verb_channels or NEGATION_PATTERN.search(clause[0])):
        return clause.span()
    return None


def claim_message_text(state: ParseState, recipients: Recipients) -> str | None:
    """Return None if the command is an ordinary reminder, whose title is read after its schedule."""
    if not (recipients.contacts and recipients.verb_span):
        return None
    if statement := _claim_leading_statement(state, recipients.verb_span):
        return statement
    _, verb_end = recipients.verb_span
    content = CONTENT_PATTERN.search(state.remainder, verb_end)
    if content is None:
        return None
    instruction = state.command.text[: content.start()]
    if not (MESSAGING_VERB_PATTERN.search(instruction) or SPEECH_VERB_PATTERN.search(instruction)):
        return None
    if is_order(state.command.text[content.start() :], instruction):
        return None
    if not _has_only_dates(mask_outside(state.remainder, (verb_end, content.start())), state.context.dates):
        return None
    text = _read_statement(state, content) if content["connector"] else _read_purpose(state, content)
    if not text:
        return None
    state.claim_spans([(content.start(), content.end("words"))])
    return capitalize_first(text)
