"""Decides what a command asks for, with a classifier that is fitted to `data/intents`."""

from collections import defaultdict
from dataclasses import dataclass, field

from belfry.ai.drafts.prompts import ADDRESSING_VERB_PATTERN, find_addressee
from belfry.ai.embeddings.classifier import TextClassifier
from belfry.ai.embeddings.encoder import SentenceEncoder
from belfry.ai.embeddings.examples import read_examples
from belfry.ai.names import match_leading_name
from belfry.ai.text import compile_words, split_stems
from belfry.assistant.changes.unknown_verbs import CHANGE_CUE_PATTERN, reject_mentioned_record
from belfry.assistant.commands import Command, Intent, MissingDetailError
from belfry.assistant.context import UserContext
from belfry.assistant.parsing.narration import PAST_ACTION_PATTERN, is_about_another_person
from belfry.assistant.parsing.stated_intents import (
    find_stated_intent,
    guess_intent_from_shape,
    has_expense_wording,
    has_task_wording,
)
from belfry.assistant.parsing.vocabulary import remove_polite_prefix
from belfry.assistant.questions.kinds import QUESTION_PATTERN

MIN_WRITE_PROBABILITY = 0.4
MIN_MARGIN = 0.15
# A command's shape decides its intent unless the classifier is at least this sure of one of these.
MAX_OVERRULED_PROBABILITIES = {
    Intent.UNSUPPORTED: 0.8,
    Intent.QUERY: 0.5,
    Intent.CREATE_REMINDER: 0.85,
    Intent.CREATE_NOTE: 0.6,
    Intent.DRAFT_TEAM_ALERT: 0.5,
}
INTERROGATIVE_PATTERN = compile_words(
    r"(?:what|which|who|why|where|how|when(?! (?:i|you)\b))(?:'?s)?(?! about| don't| not)"
    r"|(?:is|are|was|were|has|does)(?:n'?t)?(?! (?:at|in|to|\w+ing|it (?:possible|ok|okay))\b)"
    r"|(?:am|do|did|have|had|should|will)(?:n'?t)? (?:i|we|he|she|they)|(?:did|have) you"
)
NEW_PLAN_PATTERN = compile_words("add|new|another|book|buy|order|collect|pick up|drop off")
VERB_AND_OBJECT_PATTERN = compile_words(r"(?!(?:i|we|got|have|see\w*)\b)\w+(?: up| out)? (?:the|my|our)")
# Unlike an event or a reminder, these records cannot be about another person.
PERSONAL_INTENTS = (Intent.CREATE_HABIT, Intent.ADD_EXPENSE, Intent.ADD_BILL, Intent.SET_BUDGET)
QUERY_LABEL_PREFIX = "query_"
INTENTS_BY_ANSWER = {
    "reminder": Intent.CREATE_REMINDER,
    "task": Intent.CREATE_TASK,
    "event": Intent.CREATE_EVENT,
    "note": Intent.CREATE_NOTE,
    "expense": Intent.ADD_EXPENSE,
    "habit": Intent.CREATE_HABIT,
    "bill": Intent.ADD_BILL,
    "alert": Intent.DRAFT_TEAM_ALERT,
}


@dataclass(frozen=True)
class Classification:
    intent: Intent
    query_probabilities: dict[str, float] = field(default_factory=dict)
    """By `Query.kind`, whatever the intent."""


def create_intent_classifier(encoder: SentenceEncoder) -> TextClassifier:
    return TextClassifier(
        encoder, [(remove_polite_prefix(text), label) for text, label in read_examples("intents")]
    )


def is_interrogative(text: str) -> bool:
    """A polite request, such as "can you add ...", is not a question."""
    return bool(INTERROGATIVE_PATTERN.match(remove_polite_prefix(text)))


def _addresses_contact(text: str, context: UserContext) -> bool:
    verb = ADDRESSING_VERB_PATTERN.search(text)
    return bool(verb and match_leading_name(text[verb.end() :], context.contacts)[0])


def _choose_intent(
    probabilities: dict[Intent, float], shape_intent: Intent | None, is_question: bool
) -> Intent | None:
    """Decide first whether to create anything, then what. Return None if no kind of record stands out."""
    best, runner_up, *_ = sorted(INTENTS_BY_ANSWER.values(), key=lambda intent: -probabilities[intent])
    is_query = probabilities[Intent.QUERY] > probabilities[Intent.UNSUPPORTED] + MIN_MARGIN
    other = Intent.QUERY if is_query else Intent.UNSUPPORTED
    if shape_intent and all(
        probabilities[intent] < limit for intent, limit in MAX_OVERRULED_PROBABILITIES.items()
    ):
        return shape_intent
    if is_question or probabilities[other] > probabilities[best] + probabilities[runner_up]:
        return other
    if probabilities[best] < max(MIN_WRITE_PROBABILITY, probabilities[runner_up] + MIN_MARGIN):
        return None
    return best


def _is_clearly_new_record(text: str, intent: Intent | None) -> bool:
    """An instruction about a saved record may be a change, whatever its verb: "leave out the tablets"."""
    if intent not in INTENTS_BY_ANSWER.values() or CHANGE_CUE_PATTERN.search(text):
        return False
    if intent is Intent.ADD_EXPENSE or NEW_PLAN_PATTERN.search(text):
        return True
    return intent is Intent.CREATE_EVENT and not VERB_AND_OBJECT_PATTERN.match(remove_polite_prefix(text))


def _build_intent_question(probabilities: dict[Intent, float]) -> MissingDetailError:
    answers = sorted(INTENTS_BY_ANSWER, key=lambda name: -probabilities[INTENTS_BY_ANSWER[name]])
    return MissingDetailError("intent", "What would you like that to be?", map(str.capitalize, answers[:4]))


def _guess_intent(text: str, probabilities: dict[Intent, float], context: UserContext) -> Intent:
    is_question = is_interrogative(text)
    shape_intent = None if is_question else guess_intent_from_shape(text, context)
    intent = _choose_intent(probabilities, shape_intent, is_question)
    if intent is Intent.CREATE_TASK and not has_task_wording(text):
        intent = None
    if intent in (Intent.CREATE_REMINDER, Intent.CREATE_EVENT) and PAST_ACTION_PATTERN.match(text):
        intent = None
    if intent is Intent.ADD_EXPENSE and not has_expense_wording(text, context):
        intent = None
    if not (
        _is_clearly_new_record(text, intent)
        or is_question
        or QUESTION_PATTERN.match(text)
        or probabilities[Intent.QUERY] > MAX_OVERRULED_PROBABILITIES[Intent.QUERY]
    ):
        reject_mentioned_record(text, context)
    if intent is None:
        raise _build_intent_question(probabilities)
    return intent


def find_answered_intent(command: Command) -> Intent | None:
    words = split_stems(command.answers.get("intent", ""))
    return next((INTENTS_BY_ANSWER[word] for word in words if word in INTENTS_BY_ANSWER), None)


def classify_command(command: Command, context: UserContext, classifier: TextClassifier) -> Classification:
    text = command.text
    addressee = find_addressee(text, context.teams)
    if addressee and addressee.teams:
        # The examples cannot know the names of this user's teams.
        text = f"{text[: addressee.span[0]]}the team{text[addressee.span[1] :]}"
    label_probabilities = classifier.predict_probabilities(remove_polite_prefix(text))
    query_probabilities = {}
    probabilities: dict[Intent, float] = defaultdict(float)
    for label, probability in label_probabilities.items():
        if label.startswith(QUERY_LABEL_PREFIX):
            query_probabilities[label.removeprefix(QUERY_LABEL_PREFIX)] = probability
        else:
            probabilities[Intent(label)] = probability
    probabilities[Intent.QUERY] = sum(query_probabilities.values())

    answered_intent = find_answered_intent(command)
    intent = (
        answered_intent
        or (None if is_interrogative(command.text) else find_stated_intent(command.text, context))
        or _guess_intent(command.text, probabilities, context)
    )
    if intent in PERSONAL_INTENTS and not answered_intent and is_about_another_person(command.text, context):
        raise _build_intent_question(probabilities)
    if (
        intent is Intent.CREATE_REMINDER
        and addressee
        and addressee.teams
        and not _addresses_contact(command.text, context)
    ):
        intent = Intent.DRAFT_TEAM_ALERT
    elif intent is Intent.DRAFT_TEAM_ALERT and not addressee and _addresses_contact(command.text, context):
        intent = Intent.CREATE_REMINDER
    return Classification(intent, query_probabilities)
