"""Decides what a command asks for, with a classifier that is fitted to `data/intents`."""

from collections import defaultdict
from dataclasses import dataclass

from belfry.ai.assistant.commands import Command, Intent, MissingDetailError
from belfry.ai.assistant.names import match_leading_name
from belfry.ai.context import UserContext
from belfry.ai.drafts.prompts import ADDRESSING_VERB_PATTERN, find_addressee
from belfry.ai.embeddings.classifier import TextClassifier
from belfry.ai.text import split_stems

MIN_WRITE_PROBABILITY = 0.4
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


def _addresses_contact(text: str, context: UserContext) -> bool:
    verb = ADDRESSING_VERB_PATTERN.search(text)
    return bool(verb and match_leading_name(text[verb.end() :], context.contacts)[0])


def classify_command(command: Command, context: UserContext, classifier: TextClassifier) -> Classification:
    text = command.text
    addressee = find_addressee(text, context.teams)
    if addressee and addressee.teams:
        # The examples cannot know the names of this user's teams.
        text = f"{text[: addressee.span[0]]}the team{text[addressee.span[1] :]}"
    label_probabilities = classifier.predict_probabilities(text)
    query_labels = [label for label in label_probabilities if label.startswith(QUERY_LABEL_PREFIX)]
    query_kind = max(query_labels, key=lambda label: label_probabilities[label]).removeprefix(
        QUERY_LABEL_PREFIX
    )
    probabilities: dict[Intent, float] = defaultdict(float)
    for label, probability in label_probabilities.items():
        probabilities[Intent.QUERY if label in query_labels else Intent(label)] += probability

    for word in split_stems(command.answers.get("intent", "")):
        if word in INTENTS_BY_ANSWER:
            return Classification(INTENTS_BY_ANSWER[word], query_kind)
    intent = max(probabilities, key=lambda candidate: probabilities[candidate])
    if intent in INTENTS_BY_ANSWER.values() and probabilities[intent] < MIN_WRITE_PROBABILITY:
        answers = sorted(INTENTS_BY_ANSWER, key=lambda answer: -probabilities[INTENTS_BY_ANSWER[answer]])
        raise MissingDetailError(
            "intent", "What would you like that to be?", map(str.capitalize, answers[:4])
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
