"""Proposes a category once per merchant: from the user's history, Splitwise's category or its meaning."""

from collections import Counter
from collections.abc import Collection, Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.ai.context import NamedRecord, PastExpense
from belfry.ai.service import AiService
from belfry.ai.text import split_words
from belfry.imports.rows import MoneyRow, RowKind
from belfry.money.expenses.models import Category, Expense
from belfry.money.spaces.access import build_membership_filter

MAX_CLASSIFIED_MERCHANT_COUNT = 500
"""Bounds the encoder's time. The merchants with most rows come first."""
MAX_HISTORY_COUNT = 3000
MERCHANT_WORD_COUNT = 4
CHAIN_WORD_COUNT = 2
BANK_WORDS = frozenset(
    """card payment purchase contactless pos visa mastercard debit direct dd ref authorized to on at the
    kartenzahlung karte lastschrift sepa carte cb compra ltd inc llc gmbh www com gbp eur usd
    jan feb mar apr may jun jul aug sep oct nov dec""".split()  # noqa: SIM905
)
SPLITWISE_CATEGORIES = {
    "Groceries": "Groceries, Liquor, Household supplies",
    "Dining": "Dining out, Food and drink - Other",
    "Transport": "Bicycle, Bus/train, Car, Gas/fuel, Parking, Taxi, Transportation - Other",
    "Housing": "Rent, Mortgage, Furniture, Maintenance, Services, Cleaning, Home - Other",
    "Utilities": "Electricity, Heat/gas, Trash, TV/Phone/Internet, Water, Utilities - Other",
    "Health": "Medical expenses",
    "Entertainment": "Games, Movies, Music, Sports, Entertainment - Other",
    "Shopping": "Clothing, Electronics, Gifts",
    "Travel": "Hotel, Plane",
    "Education": "Education",
    "Pets": "Pets",
}
NAMES_BY_SPLITWISE_CATEGORY = {
    category: name for name, categories in SPLITWISE_CATEGORIES.items() for category in categories.split(", ")
}


def load_category_history(session: Session, user_id: UUID) -> list[PastExpense]:
    """Categories that a person chose come first, so that a correction outranks earlier proposals."""
    rows = session.execute(
        select(Expense.note, Category.name)
        .join(Category, Expense.category_id == Category.id)
        .where(build_membership_filter(Expense.space_id, user_id))
        .order_by(Expense.ai_category_confidence.is_not(None), Expense.created_at.desc())
        .limit(MAX_HISTORY_COUNT)
    )
    return [PastExpense(*row) for row in dict.fromkeys(rows)]


def propose_categories(
    ai: AiService, rows: Sequence[MoneyRow], names: Collection[str], history: Sequence[PastExpense]
) -> None:
    """Set `category_name` to one of `names`. Without the encoder, nothing is proposed by meaning."""
    past_names = {
        _extract_merchant(expense.note): expense.category_name
        for expense in reversed(history)
        if expense.category_name in names
    }
    open_rows = []
    for row in rows:
        merchant = _extract_merchant(row.description)
        stated_names = (row.source_category, NAMES_BY_SPLITWISE_CATEGORY.get(row.source_category))
        if stated_name := next((name for name in stated_names if name in names), None):
            row.category_name = stated_name
        elif merchant and merchant in past_names:
            row.category_name, row.category_confidence = past_names[merchant], 1
        elif merchant and row.kind is RowKind.EXPENSE:
            open_rows.append((row, merchant))
    if ai.is_available and open_rows:
        _propose_by_meaning(ai, open_rows, names)


def _propose_by_meaning(ai: AiService, open_rows: list[tuple[MoneyRow, str]], names: Collection[str]) -> None:
    """The branches of a chain differ only in their last words, so one of them stands for all."""
    chains = [tuple(merchant.split()[:CHAIN_WORD_COUNT]) for _row, merchant in open_rows]
    merchants_by_chain = {chain: merchant for chain, (_row, merchant) in zip(chains, open_rows, strict=True)}
    common_chains = [chain for chain, _count in Counter(chains).most_common(MAX_CLASSIFIED_MERCHANT_COUNT)]
    merchants = [merchants_by_chain[chain] for chain in common_chains]
    # The categories of a new space have no ids yet.
    names_by_id = {uuid4(): name for name in names}
    categories = [NamedRecord(*item) for item in names_by_id.items()]
    proposals = dict(zip(common_chains, ai.propose_categories(merchants, categories), strict=True))
    for chain, (row, _merchant) in zip(chains, open_rows, strict=True):
        if proposal := proposals.get(chain):
            row.category_name, row.category_confidence = (
                names_by_id[proposal.category_id],
                proposal.confidence,
            )


def _extract_merchant(description: str) -> str:
    """Drop the references, dates and payment words that differ between two purchases at one shop."""
    words = [word for word in split_words(description) if word.isalpha() and word not in BANK_WORDS]
    return " ".join(words[:MERCHANT_WORD_COUNT])
