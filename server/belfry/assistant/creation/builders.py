from collections.abc import Sequence

from belfry.ai.categories import CategoryProposer
from belfry.assistant.cards import Card
from belfry.assistant.commands import Intent
from belfry.assistant.creation.bills import build_bill_card
from belfry.assistant.creation.budgets import build_budget_cards
from belfry.assistant.creation.events import build_event_card
from belfry.assistant.creation.expenses import build_expense_cards
from belfry.assistant.creation.habits import build_habit_card
from belfry.assistant.creation.notes import build_note_card
from belfry.assistant.creation.reminders import build_reminder_cards
from belfry.assistant.creation.tasks import build_task_card
from belfry.assistant.extractors.titles import claim_politeness
from belfry.assistant.parsing.state import ParseState


def build_new_cards(intent: Intent, state: ParseState, proposer: CategoryProposer) -> Sequence[Card]:
    claim_politeness(state)
    match intent:
        case Intent.CREATE_REMINDER:
            return build_reminder_cards(state)
        case Intent.CREATE_TASK:
            return [build_task_card(state)]
        case Intent.CREATE_EVENT:
            return [build_event_card(state)]
        case Intent.CREATE_HABIT:
            return [build_habit_card(state)]
        case Intent.CREATE_NOTE:
            return [build_note_card(state)]
        case Intent.ADD_EXPENSE:
            return build_expense_cards(state, proposer)
        case Intent.ADD_BILL:
            return [build_bill_card(state, proposer)]
        case Intent.SET_BUDGET:
            return build_budget_cards(state)
        case _:
            raise ValueError(f"intent={intent} does not create a record")
