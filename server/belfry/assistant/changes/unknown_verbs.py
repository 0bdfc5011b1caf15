"""Asks what is meant by a command that names a saved record without a known verb: "sack off yoga"."""

from belfry.ai.names import find_names
from belfry.ai.text import compile_words, mask_matches
from belfry.ai.word_lists import ACTION_VERB
from belfry.assistant.cards import ChangeAction, ChangeCard
from belfry.assistant.changes.change_cards import build_change_cards
from belfry.assistant.changes.details import claim_change
from belfry.assistant.changes.matching import get_name_stems, list_words
from belfry.assistant.changes.targets import KINDS_BY_ACTION
from belfry.assistant.changes.verbs import Certainty, ChangeVerb
from belfry.assistant.commands import MissingDetailError
from belfry.assistant.context import SavedRecord, UserContext
from belfry.assistant.parsing.state import ParseState

ACTIONS_BY_ANSWER: dict[str, ChangeAction] = {
    "Move it": "move",
    "Mark it done": "complete",
    "Remove it": "delete",
}
NEW_RECORD_ANSWERS = ["New event", "New task", "New reminder"]
LEADING_VERB_PATTERN = compile_words(f"^{ACTION_VERB}(?= (?:off|up|out|the|my|an?) )")
CHANGE_CUE_PATTERN = compile_words(
    r"(?<!drop )off|back|forward|later|earlier|instead|now|no|not|\w+n't|any ?more|it|till|until|wait|late"
    r"|rather|new (?:time|date)|(?:mov|chang|push|shift|swap|slip|cancel|resched)\w*"
    r"|(?<![\dm] )to (?:\d\w*|\w+day|tomorrow)"
)


def _is_mentioned(record: SavedRecord, text: str, context: UserContext) -> bool:
    """A title such as "Clean the oven" is named by its last word, and an appointment by its client."""
    name_stems = [word.stem for word in list_words(record.name)]
    required_stems = set(name_stems[-1:] if record.kind in ("task", "reminder") else name_stems)
    clients = [
        contact
        for contact in context.contacts
        if record.kind == "event" and contact.id in record.addressee_ids
    ]
    return bool(
        (required_stems and required_stems <= get_name_stems(text)) or (clients and find_names(text, clients))
    )


def _find_mentioned_record(text: str, context: UserContext) -> SavedRecord | None:
    text = mask_matches(LEADING_VERB_PATTERN, text)
    records = [
        record
        for record in context.saved_records
        if not (record.is_finished or record.source_id) and _is_mentioned(record, text, context)
    ]
    return records[0] if len(records) == 1 else None


def reject_mentioned_record(text: str, context: UserContext) -> None:
    if record := _find_mentioned_record(text, context):
        answers = [
            answer for answer, action in ACTIONS_BY_ANSWER.items() if record.kind in KINDS_BY_ACTION[action]
        ]
        raise MissingDetailError(
            "intent",
            f"Is that a change to “{record.name}”, or something new?",
            [*answers, *NEW_RECORD_ANSWERS],
        )


def read_answered_change(state: ParseState) -> list[ChangeCard]:
    """The answer stands for every word of the command but its dates."""
    action = ACTIONS_BY_ANSWER.get(state.command.answers.get("intent", "").capitalize())
    record = _find_mentioned_record(state.command.text, state.context) if action else None
    if not (action and record):
        return []
    change, _ = claim_change(ChangeVerb(action, Certainty.CERTAIN, [], 0), state, allows_bare_date=True)
    state.claim_all()
    return build_change_cards(change, record, state)
