import re
from dataclasses import replace
from datetime import date
from uuid import uuid4

from belfry.ai.categories import CategoryProposer
from belfry.ai.context import NamedRecord
from belfry.ai.dates.context import DateContext
from belfry.ai.dates.parser import parse_date_phrase
from belfry.ai.names import match_leading_name
from belfry.ai.text import MASK, build_title, compile_words, mask_matches, mask_spans
from belfry.assistant.cards import ExpenseCard
from belfry.assistant.commands import Command, MissingDetailError
from belfry.assistant.context import KnownSpace, UserContext
from belfry.assistant.extractors.amounts import convert_to_minor_units, find_amounts, resolve_currency
from belfry.assistant.extractors.sharing import Sharing, extract_percentages, extract_sharing
from belfry.assistant.parsing.clauses import CREATION_VERB, POLITE_PREFIX
from belfry.money.expenses.schemas import PaymentInput

FRAME_PATTERN = compile_words(
    rf"^\W*{POLITE_PREFIX}(?:(?:{CREATION_VERB}|track) (?:an? )?(?:new )?(?:expense|payment|purchase)(?: of)?"
    r"|add|log|record|track|put|expense)"
    r"|(?:(?:i|we)(?:'?ve)? )?(?:just )?(?:spent|paid|bought)(?: about| around)?"
    r"|(?:it )?(?:costs?(?: me| us)?|was|came to)"
    rf"|(?:for|of)(?= {MASK})"
)
LEADING_WORDS_PATTERN = re.compile(r"^(?:\W*\b(?:on|for|at|in|an?|the|some)(?= ))+", re.IGNORECASE)
CATEGORY_PREPOSITION_PATTERN = re.compile(r"\b(?:under|as|(?:in )?category:?(?: to| is)?) ", re.IGNORECASE)
ITEM_SEPARATOR_PATTERN = re.compile(r",? and |, | plus ", re.IGNORECASE)


def extract_expense_date(text: str, dates: DateContext) -> tuple[date | None, str]:
    """Amounts are hidden first, so that the 12 of "paid 12 March rent" is not read as a day."""
    amount_spans = [amount.span for amount in find_amounts(text, dates.locale) if amount.evidence]
    phrase = parse_date_phrase(mask_spans(text, amount_spans), replace(dates, prefers_past=True))
    if phrase is None or phrase.repeat_rule:
        return None, text
    if phrase.end_at and not phrase.has_time:
        # A period ("for March", "last week") stays in the note, and dates the expense only if it is over.
        return (
            phrase.end_at.date()
            if phrase.end_at < dates.now and re.search(r"\blast\b", text, re.IGNORECASE)
            else None
        ), text
    return phrase.start_at.date(), mask_spans(text, phrase.spans)


def extract_category(text: str, space: KnownSpace) -> tuple[NamedRecord | None, str]:
    for preposition in CATEGORY_PREPOSITION_PATTERN.finditer(text):
        categories, length = match_leading_name(text[preposition.end() :], space.categories)
        if len(categories) == 1:
            return categories[0], mask_spans(text, [(preposition.start(), preposition.end() + length)])
    return None, text


def _extract_amount(text: str, answer: str, space: KnownSpace, dates: DateContext) -> tuple[int, str, str]:
    """Return the minor units, the currency, and `text` with the amount masked."""
    if not find_amounts(text, dates.locale):
        # The answer may also say what was bought: "4.50 for parking".
        text = f"{text} {answer}"
    stated_amounts = find_amounts(text, dates.locale)
    amounts = find_amounts(answer, dates.locale) or stated_amounts
    if len(amounts) != 1:
        raise MissingDetailError(
            "amount", "How much was it?", [text[slice(*amount.span)] for amount in stated_amounts]
        )
    (amount,) = amounts
    replaced = [
        stated for stated in stated_amounts if len(stated_amounts) == 1 or stated.value == amount.value
    ][:1]
    currency = resolve_currency(amount.unit or (replaced[0].unit if replaced else None), space.currency)
    minor_units = convert_to_minor_units(amount.value, currency)
    if minor_units is None:
        raise MissingDetailError("amount", f"That isn't an amount in {currency}. How much was it?")
    return minor_units, currency, mask_spans(text, [stated.span for stated in replaced])


def _split_items(text: str, dates: DateContext) -> list[str]:
    """Split "12 on lunch and 30 on petrol", but not "2 coffees and a cake for 9"."""
    items = ITEM_SEPARATOR_PATTERN.split(text.rstrip(f" ,.{MASK}"))
    for item in items:
        amounts = find_amounts(item, dates.locale)
        if len(amounts) != 1 or not (
            amounts[0].evidence or re.match(r"\W*$| (?:on|for|at) ", item[amounts[0].span[1] :])
        ):
            return [text]
    return items


def _build_card(
    item: str, day: date, sharing: Sharing, command: Command, context: UserContext, proposer: CategoryProposer
) -> ExpenseCard:
    amount, currency, remainder = _extract_amount(
        item, command.answers.get("amount", ""), sharing.space, context.dates
    )
    category, remainder = extract_category(remainder, sharing.space)
    note = build_title(LEADING_WORDS_PATTERN.sub("", mask_matches(FRAME_PATTERN, remainder)))
    proposal = (
        None
        if category
        else proposer.propose_category(note, sharing.space.categories, context.expense_history)
    )
    return ExpenseCard(
        kind="expense",
        id=uuid4(),
        space_id=sharing.space.id,
        amount=amount,
        currency=currency,
        date=day,
        note=note,
        category_id=category.id if category else proposal.category_id if proposal else None,
        ai_category_confidence=proposal.confidence if proposal else None,
        split_mode=sharing.split_mode,
        payments=[PaymentInput(member_id=sharing.payer_id, amount=amount)],
        shares=sharing.shares,
    )


def build_expense_cards(
    command: Command, context: UserContext, proposer: CategoryProposer
) -> list[ExpenseCard]:
    """Several items share the space and the split, and the first date unless they state their own."""
    percentages, text = extract_percentages(command.text)
    first_day, text = extract_expense_date(text, context.dates)
    sharing = extract_sharing(text, percentages, command.answers.get("space", ""), context)
    first_item, *other_items = _split_items(sharing.remainder, context.dates)
    dated_items = [
        (first_day, first_item),
        *(extract_expense_date(item, context.dates) for item in other_items),
    ]
    return [
        _build_card(item, day or first_day or context.dates.today, sharing, command, context, proposer)
        for day, item in dated_items
    ]
