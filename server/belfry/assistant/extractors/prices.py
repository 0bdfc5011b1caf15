"""Chooses the amount of a card among the numbers of a command."""

from dataclasses import dataclass, replace

from belfry.ai.dates.vocabulary import SMALL_NUMBER, parse_small_number
from belfry.ai.text import compile_words, mask_spans
from belfry.assistant.commands import MissingDetailError
from belfry.assistant.extractors.amounts import Amount, convert_to_minor_units, find_amounts, resolve_currency
from belfry.assistant.parsing.state import ParseState

UNIT_PRICE_PATTERN = compile_words(
    "each|apiece|a piece|ea|a pop|per (?!month|week|year)[a-z]+|a (?:head|night|ticket)"
)
MULTIPLIER_PATTERN = compile_words(rf"({SMALL_NUMBER})(?: ?x|(?P<item>(?: [a-z]+){{1,3}}) (?:at|@)) $")
QUANTITY_PATTERN = compile_words(rf"(?<![.,])({SMALL_NUMBER})(?=x? [a-z])x?")


@dataclass(frozen=True)
class Price:
    minor_units: int
    currency: str


def claim_amount(state: ParseState, amount: Amount, default_currency: str) -> Price:
    currency = resolve_currency(amount.unit, default_currency)
    minor_units = convert_to_minor_units(amount.value, currency)
    if minor_units is None:
        raise MissingDetailError(
            "amount", f"That isn't an amount in {currency}. How much is it?", span=amount.span
        )
    state.claim_spans([amount.span])
    return Price(minor_units, currency)


def require_amount(state: ParseState, text: str, question: str) -> Amount:
    """Return the amount in `text`, which is all or part of `state.remainder`."""
    locale = state.context.dates.locale
    amounts = find_amounts(text, locale)
    if not amounts:
        raise MissingDetailError("amount", question, span=state.command.end_span)
    if len(amounts) == 1:
        return amounts[0]
    for answer in find_amounts(state.command.answers.get("amount", ""), locale):
        return next(
            (amount for amount in amounts if amount.value == answer.value), replace(answer, span=(0, 0))
        )
    raise MissingDetailError("amount", question, [text[slice(*amount.span)] for amount in amounts])


def multiply_unit_price(amount: Amount, text: str) -> Amount:
    """Return the total of "2 tickets for £15 each" or "3 coffees at 2.80"."""
    start, end = amount.span
    unit_price = UNIT_PRICE_PATTERN.match(text, end + 1)
    multiplier = MULTIPLIER_PATTERN.search(text, 0, start)
    if not (unit_price or multiplier):
        return amount
    span = (start, unit_price.end() if unit_price else end)
    quantities = [multiplier] if multiplier else list(QUANTITY_PATTERN.finditer(mask_spans(text, [span])))
    if len(quantities) != 1:
        raise MissingDetailError("amount", "How much was it in total?", span=span)
    return replace(amount, span=span, value=amount.value * parse_small_number(quantities[0][1]))
