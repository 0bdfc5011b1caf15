from collections.abc import Sequence

from belfry.ai.categories import CategoryProposer
from belfry.assistant.cards import Card
from belfry.assistant.commands import Intent
from belfry.assistant.creation.expenses import build_expense_cards
from belfry.assistant.creation.notes import build_note_card
from belfry.assistant.creation.planner import build_event_card, build_task_card
from belfry.assistant.creation.reminders import build_reminder_cards
from belfry.assistant.parsing.state import ParseState


def build_new_cards(intent: Intent, state: ParseState, proposer: CategoryProposer) -> Sequence[Card]:
    state.claim_title()
    match intent:
        case Intent.CREATE_REMINDER:
            return build_reminder_cards(state.command, state.context)
        case Intent.CREATE_TASK:
            return [build_task_card(state.command, state.context)]
        case Intent.CREATE_EVENT:
            return [build_event_card(state.command, state.context)]
        case Intent.CREATE_NOTE:
            return [build_note_card(state.command)]
        case _:
            return build_expense_cards(state.command, state.context, proposer)
