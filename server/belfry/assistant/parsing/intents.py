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
from belfry.assistant.extractors.schedules import POLITE_PREFIX_PATTERN

MIN_WRITE_PROBABILITY = 0.35
QUERY_LABEL_PREFIX = "query_"
INTENTS_BY_ANSWER = {
    "reminder": Intent.CREATE_REMINDER,
    "task": Intent.CREATE_TASK,
    "event": Intent.CREATE_EVENT,
    "note": Intent.CREATE_NOTE,
    "expense": Intent.ADD_EXPENSE,
    "alert": Intent.DRAFT_TEAM_ALERT,
}


@dataclass(frozen=True)
class Classification:
    intent: Intent
    query_kind: str
    """The likeliest `Query.kind`, whatever the intent."""


def _remove_polite_prefix(text: str) -> str:
    return POLITE_PREFIX_PATTERN.sub("", text) or text


def create_intent_classifier(encoder: SentenceEncoder) -> TextClassifier:
    return TextClassifier(
        encoder, [(_remove_polite_prefix(text), label) for text, label in read_examples("intents")]
    )


def _addresses_contact(text: str, context: UserContext) -> bool:
    verb = ADDRESSING_VERB_PATTERN.search(text)
    return bool(verb and match_leading_name(text[verb.end() :], context.contacts)[0])


def _choose_intent(probabilities: dict[Intent, float], answer: str) -> Intent:
    """Decide first whether to create anything, then what. Ask when no kind of record stands out."""
    for word in split_stems(answer):
        if word in INTENTS_BY_ANSWER:
            return INTENTS_BY_ANSWER[word]
    answers = sorted(INTENTS_BY_ANSWER, key=lambda name: -probabilities[INTENTS_BY_ANSWER[name]])
    best, runner_up = (INTENTS_BY_ANSWER[name] for name in answers[:2])
    other = max(Intent.QUERY, Intent.UNSUPPORTED, key=lambda intent: probabilities[intent])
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
    label_probabilities = classifier.predict_probabilities(_remove_polite_prefix(text))
    query_labels = [label for label in label_probabilities if label.startswith(QUERY_LABEL_PREFIX)]
    query_kind = max(query_labels, key=lambda label: label_probabilities[label]).removeprefix(
        QUERY_LABEL_PREFIX
    )
    probabilities: dict[Intent, float] = defaultdict(float)
    for label, probability in label_probabilities.items():
        probabilities[Intent.QUERY if label in query_labels else Intent(label)] += probability

    intent = _choose_intent(probabilities, command.answers.get("intent", ""))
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
