"""Reads a follow-up to an open expense, bill, budget or repayment."""

from uuid import UUID

from belfry.ai.names import match_name
from belfry.assistant.cards import BillCard, BudgetCard, CardFields, ExpenseCard, RepaymentCard
from belfry.assistant.changes.repayments import claim_repaid_amount, claim_repayment_date
from belfry.assistant.commands import UnsupportedCommandError
from belfry.assistant.context import KnownSpace
from belfry.assistant.creation.bills import claim_rate, convert_to_bill_rule
from belfry.assistant.creation.expenses import claim_expense_date
from belfry.assistant.extractors.amounts import CURRENCY_EVIDENCE, CURRENCY_PATTERN, Amount, find_amounts
from belfry.assistant.extractors.prices import Price, claim_amount
from belfry.assistant.extractors.recipients import claim_only_name
from belfry.assistant.extractors.schedules import claim_schedule
from belfry.assistant.extractors.sharing import claim_sharing
from belfry.assistant.parsing.state import ParseState
from belfry.money.expenses.money import convert_to_major_units
from belfry.money.expenses.schemas import PaymentInput


def _get_space(space_id: UUID, state: ParseState) -> KnownSpace:
    spaces = [space for space in state.context.spaces if space.id == space_id]
    if not spaces:
        raise UnsupportedCommandError("You are no longer in that card's space.")
    return spaces[0]


def _claim_price(current: Price, state: ParseState) -> Price:
    """A currency alone keeps the card's figure: 60 euros "in yen" is 60 yen."""
    if amounts := find_amounts(state.remainder, state.context.dates.locale):
        return claim_amount(state, amounts[0], current.currency)
    if unit := CURRENCY_PATTERN.search(state.remainder):
        value = convert_to_major_units(current.minor_units, current.currency)
        return claim_amount(state, Amount(unit.span(), value, unit[0], CURRENCY_EVIDENCE), current.currency)
    return current


def _claim_sharing_changes(card: ExpenseCard, state: ParseState) -> CardFields:
    text = state.remainder
    sharing = claim_sharing(state)
    if state.remainder == text:
        return {}
    payments = [PaymentInput(member_id=sharing.payer_id, amount=card.amount)]
    is_same_space = sharing.space.id == card.space_id
    if is_same_space and sharing.payer_id != sharing.space.own_member_id:
        return {"payments": payments}
    names = [
        category.name
        for category in _get_space(card.space_id, state).categories
        if category.id == card.category_id
    ]
    categories = match_name(names[0], sharing.space.categories) if names else []
    return {
        "space_id": sharing.space.id,
        "category_id": categories[0].id if categories else None,
        "ai_category_confidence": card.ai_category_confidence if categories else None,
        "payments": card.payments if is_same_space else payments,
        "split_mode": sharing.split_mode,
        "shares": sharing.shares,
    }


def claim_expense_changes(card: ExpenseCard, state: ParseState) -> CardFields:
    changes = _claim_sharing_changes(card, state)
    day = claim_expense_date(state, state.remainder) or card.date
    price = _claim_price(Price(card.amount, card.currency), state)
    payment = {"member_id": changes.get("payments", card.payments)[0].member_id, "amount": price.minor_units}
    changes |= {"date": day, "currency": price.currency, "amount": price.minor_units, "payments": [payment]}
    if category := claim_only_name(
        state, _get_space(changes.get("space_id", card.space_id), state).categories
    ):
        changes |= {"category_id": category.id, "ai_category_confidence": None}
    return changes


def claim_bill_changes(card: BillCard, state: ParseState) -> CardFields:
    rate = claim_rate(state)
    phrase = claim_schedule(state, state.context.dates)
    rule = (phrase.repeat_rule if phrase else None) or rate
    price = _claim_price(Price(card.amount, card.currency), state)
    return {
        "amount": price.minor_units,
        "currency": price.currency,
        "first_due_date": phrase.start_at.date() if phrase and phrase.has_date else card.first_due_date,
        "repeat_rule": convert_to_bill_rule(rule) if rule else card.repeat_rule,
    }


def claim_budget_changes(card: BudgetCard, state: ParseState) -> CardFields:
    space = _get_space(card.space_id, state)
    price = _claim_price(Price(card.monthly_budget, space.currency), state)
    if price.currency != space.currency:
        raise UnsupportedCommandError(f"This budget is in {space.currency}.")
    category = claim_only_name(state, space.categories)
    return {"monthly_budget": price.minor_units, "category_id": category.id if category else card.category_id}


def claim_repayment_changes(card: RepaymentCard, state: ParseState) -> CardFields:
    amount = claim_repaid_amount(state, _get_space(card.space_id, state))
    return {"amount": amount or card.amount, "date": claim_repayment_date(state) or card.date}
