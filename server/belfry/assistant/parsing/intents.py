"""Decides what a command asks for, with a classifier that is fitted to `data/intents`."""

from collections import defaultdict
from dataclasses import dataclass

from belfry.ai.drafts.prompts import ADDRESSING_VERB_PATTERN, find_addressee
from belfry.ai.embeddings.classifier import TextClassifier
from belfry.ai.embeddings.encoder import SentenceEncoder
from belfry.ai.embeddings.examples import read_examples
from belfry.ai.names import match_leading_name
from belfry.ai.text import split_stems
from belfry.assistant.commands import Command, Intent, MissingDetailError
from belfry.assistant.context import UserContext
from belfry.assistant.parsing.stated_intents import find_stated_intent, guess_intent_from_shape
from belfry.assistant.parsing.vocabulary import remove_polite_prefix

MIN_WRITE_PROBABILITY = 0.35
# A command's shape decides its intent unless the classifier is at least this sure of one of these.
MAX_OVERRULED_PROBABILITIES = {
    Intent.UNSUPPORTED: 0.8,
    Intent.QUERY: 0.5,
    Intent.CREATE_NOTE: 0.6,
    Intent.DRAFT_TEAM_ALERT: 0.5,
}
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
    query_kind: str
    """The likeliest `Query.kind`, whatever the intent."""


def create_intent_classifier(encoder: SentenceEncoder) -> TextClassifier:
    return TextClassifier(
        encoder, [(remove_polite_prefix(text), label) for text, label in read_examples("intents")]
    )


def _addresses_contact(text: str, context: UserContext) -> bool:
    verb = ADDRESSING_VERB_PATTERN.search(text)
    return bool(verb and match_leading_name(text[verb.end() :], context.contacts)[0])


def _choose_intent(probabilities: dict[Intent, float], shape_intent: Intent | None) -> Intent:
    """Decide first whether to create anything, then what. Ask when no kind of record stands out."""
    answers = sorted(INTENTS_BY_ANSWER, key=lambda name: -probabilities[INTENTS_BY_ANSWER[name]])
    best, runner_up = (INTENTS_BY_ANSWER[name] for name in answers[:2])
    other = max(Intent.QUERY, Intent.UNSUPPORTED, key=lambda intent: probabilities[intent])
    if shape_intent and all(
        probabilities[intent] < limit for intent, limit in MAX_OVERRULED_PROBABILITIES.items()
    ):
        return shape_intent
    if probabilities[other] > probabilities[best] + probabilities[runner_up]:
        return other
    if probabilities[best] < MIN_WRITE_PROBABILITY:
        raise MissingDetailError(
            "intent", "What would you like that to be?", map(str.capitalize, answers[:4])
        )
    return best


def classify_command(command: Command, context: UserContext, classifier: TextClassifier) -> Classification:
    text = command.text
    addressee = find_addressee(text, context.teams)
    if addressee and addressee.teams:
        # The examples cannot know the names of this user's teams.
        text = f"{text[: addressee.span[0]]}the team{text[addressee.span[1] :]}"
    label_probabilities = classifier.predict_probabilities(remove_polite_prefix(text))
    query_labels = [label for label in label_probabilities if label.startswith(QUERY_LABEL_PREFIX)]
    query_kind = max(query_labels, key=lambda label: label_probabilities[label]).removeprefix(
        QUERY_LABEL_PREFIX
    )
    probabilities: dict[Intent, float] = defaultdict(float)
    for label, probability in label_probabilities.items():
        probabilities[Intent.QUERY if label in query_labels else Intent(label)] += probability

    answered_intents = (
        INTENTS_BY_ANSWER.get(word) for word in split_stems(command.answers.get("intent", ""))
    )
    intent = (
        next(filter(None, answered_intents), None)
        or find_stated_intent(command.text, context)
        or _choose_intent(probabilities, guess_intent_from_shape(command.text, context))
    )
    if (
        intent is Intent.CREATE_REMINDER
        and addressee
        and addressee.teams
        and not _addresses_contact(command.text, context)
    ):
        intent = Intent.DRAFT_TEAM_ALERT
    elif intent is Intent.DRAFT_TEAM_ALERT and not addressee and _addresses_contact(command.text, context):
        intent = Intent.CREATE_REMINDER
    return Classification(intent, query_kind)
