"""Decides which of a statement's amounts are spending."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from decimal import Decimal
from enum import StrEnum
from itertools import chain
from statistics import median

from belfry.imports.reading.amounts import AmountText
from belfry.imports.reading.text import normalize_text
from belfry.imports.statements import vocabulary
from belfry.imports.statements.amount_columns import AmountColumns
from belfry.imports.statements.structure import MIN_TYPED_SHARE, Column, list_row_texts

MIN_CARD_POSITIVE_SHARE = 0.8
CREDIT_TYPE_PATTERNS = (vocabulary.INCOME_TEXT, vocabulary.CARD_CREDIT_TEXT, vocabulary.CREDIT_TYPE)
SPENDING_BY_WORD = {
    **dict.fromkeys(vocabulary.DEBIT_WORDS | {"-"}, True),
    **dict.fromkeys(vocabulary.CREDIT_WORDS | {"+"}, False),
}


class SpendingSign(StrEnum):
    NEGATIVE = "negative"
    POSITIVE = "positive"


def normalize_direction(text: str) -> str:
    return normalize_text(text).rstrip(".")


def is_credit_word(text: str) -> bool:
    return SPENDING_BY_WORD.get(normalize_direction(text)) is False


def find_direction_column(columns: list[Column], amounts: AmountColumns) -> Column | None:
    """Return the column that marks unsigned amounts as debits and credits."""
    if amounts.credit:
        return None
    text_columns = [column for column in columns if column.is_text]
    worded = (column for column in text_columns if _has_direction_words(column))
    if any(map(_is_negative, amounts.amount.amounts)):
        # If debits and credits are both positive, a minus marks a reversal.
        unsigned = {(True, False), (False, False)}
        return next(
            (column for column in worded if unsigned <= _collect_direction_signs(column, amounts.amount)),
            None,
        )
    learned = (column for column in text_columns if _learn_directions(column, amounts))
    is_marked = any(
        amount and (amount.has_plus_sign or amount.is_marked_credit is not None)
        for amount in amounts.amount.amounts
    )
    unmarked_columns = [] if is_marked else text_columns
    typed = (column for column in unmarked_columns if any(map(_is_credit_type, _collect_types(column))))
    # A type of card or of merchant says nothing about the direction.
    unknown = (
        column
        for column in unmarked_columns
        if _has_unknown_type(column) and not column.has_hint(vocabulary.CARD_HEADER)
    )
    return next(chain(worded, learned, filter(_is_flag, text_columns), typed, unknown), None)


def is_direction_certain(column: Column, amounts: AmountColumns) -> bool:
    return _has_direction_words(column) or bool(_learn_directions(column, amounts))


def is_direction_guessed(column: Column, amounts: AmountColumns) -> bool:
    """Return whether `read_directions` assumes the meaning of a value, which can be wrong in any file."""
    return not is_direction_certain(column, amounts) and (
        _has_unknown_type(column) or not _collect_types(column)
    )


def read_directions(column: Column, amounts: AmountColumns) -> dict[str, bool]:
    """Return whether each normalized value of `column` means spending. By default, the commonest one does."""
    if _has_direction_words(column):
        return SPENDING_BY_WORD | ({"": True} if _marks_only_credits(column) else {})
    words = Counter(map(normalize_direction, column.cells)).most_common()
    return (
        _learn_directions(column, amounts)
        or _read_types(column)
        or {word: index == 0 for index, (word, _count) in enumerate(words)}
    )


def propose_spending_sign(
    columns: list[Column], amount_column: Column, has_balance: bool
) -> SpendingSign | None:
    """Banks show spending as negative and most cards as positive. Return None if the file could be either."""
    amounts = [amount for amount in amount_column.amounts if amount and amount.is_marked_credit is None]
    negative_count = sum(map(_is_negative, amounts))
    positive_count = len(amounts) - negative_count
    markers = {amount.is_marked_credit for amount in amount_column.amounts if amount}
    if negative_count == 0 and (markers - {None} or marks_credits_with_plus(amounts)):
        return SpendingSign.NEGATIVE if False in markers else SpendingSign.POSITIVE

    if stated_sign := _find_stated_sign(columns, amount_column):
        return stated_sign

    transactions = _list_transactions(columns, amount_column)
    votes = _count_wording_votes(transactions)
    lead = votes[SpendingSign.POSITIVE] - votes[SpendingSign.NEGATIVE]
    if negative_count == 0:
        may_be_income = votes[SpendingSign.NEGATIVE] or amount_column.has_hint(vocabulary.CREDIT_HEADER)
        return None if may_be_income or has_balance else SpendingSign.POSITIVE
    is_card = any(column.has_hint(vocabulary.CARD_HEADER) for column in columns)
    if lead > 0:
        # The account of a landlord or an employer pays out a deposit or a salary.
        may_be_bank = has_balance and not is_card and lead == 1
        return None if may_be_bank or positive_count < negative_count else SpendingSign.POSITIVE
    if lead < 0 or has_balance or positive_count == 0:
        return SpendingSign.NEGATIVE
    sign = _propose_sign_from_values([value for _text, value in transactions], is_card)
    if all(vocabulary.CARD_CREDIT_TEXT.search(text) for text, value in transactions if value < 0):
        return SpendingSign.POSITIVE if is_card or sign is SpendingSign.POSITIVE else None
    return sign


def marks_credits_with_plus(amounts: Sequence[AmountText | None]) -> bool:
    """Some cards list purchases without a sign and repayments with a plus."""
    plus_signs = {amount.has_plus_sign for amount in amounts if amount}
    return len(plus_signs) == 2 and not any(map(_is_negative, amounts))


def _find_stated_sign(columns: list[Column], amount_column: Column) -> SpendingSign | None:
    """Return the sign of the rows marked as debits, if those marked as credits have the other one."""
    for column in filter(_has_direction_words, columns):
        direction_signs = _collect_direction_signs(column, amount_column)
        if direction_signs == {(True, True), (False, False)}:
            return SpendingSign.NEGATIVE
        if direction_signs == {(True, False), (False, True)}:
            return SpendingSign.POSITIVE
    return None


def _collect_direction_signs(column: Column, amount_column: Column) -> set[tuple[bool, bool]]:
    """Return `(is_debit, is_negative)` for the rows in which `column` has a known direction."""
    return {
        (SPENDING_BY_WORD[word], _is_negative(amount))
        for word, amount in zip(map(normalize_direction, column.cells), amount_column.amounts, strict=True)
        if amount and word in SPENDING_BY_WORD
    }


def _propose_sign_from_values(values: list[Decimal], is_card: bool) -> SpendingSign | None:
    """Purchases are many and small, and a salary or a card's repayment is rare and large."""
    negatives, positives = (
        [-value for value in values if value < 0],
        [value for value in values if value >= 0],
    )
    if len(negatives) > len(positives):
        return SpendingSign.NEGATIVE
    if len(negatives) == len(positives):
        return SpendingSign.NEGATIVE if max(positives) > max(negatives) and not is_card else None
    has_card_values = len(positives) >= MIN_CARD_POSITIVE_SHARE * len(values) and max(negatives) > median(
        positives
    )
    return SpendingSign.POSITIVE if is_card or has_card_values else None


def _is_negative(amount: AmountText | None) -> bool:
    return amount is not None and amount.min_value < 0


def _has_direction_words(column: Column) -> bool:
    known_count = sum(normalize_direction(cell) in SPENDING_BY_WORD for cell in column.cells)
    return known_count >= MIN_TYPED_SHARE * len(column.cells) or _marks_only_credits(column)


def _marks_only_credits(column: Column) -> bool:
    return set(map(normalize_direction, column.cells)) == {"", "cr"}


def _is_flag(column: Column) -> bool:
    values = set(column.cells)
    return len(values) == 2 and all(len(value) == 1 and value.isalpha() for value in values)


def _collect_types(column: Column) -> set[str]:
    """Return the normalized transaction types. The result is empty for any other column."""
    values = set(map(normalize_direction, set(column.cells)))
    may_be_description = not column.header or column.has_hint(
        vocabulary.PAYEE_HEADER, vocabulary.DESCRIPTION_HEADER
    )
    is_type_column = column.has_hint(vocabulary.TYPE_HEADER) or (
        not may_be_description and any(map(vocabulary.CREDIT_TYPE.fullmatch, values))
    )
    return values if is_type_column and not _is_flag(column) else set()


def _read_types(column: Column) -> dict[str, bool]:
    """Return whether each type is spending. Two unknown types are left out, because they may be a flag."""
    types = _collect_types(column)
    if len(types) == 2 and not any(map(_is_known_type, types)):
        return {}
    return {text: not _is_credit_type(text) for text in types}


def _has_unknown_type(column: Column) -> bool:
    types = _collect_types(column) - {""}
    return len(types) > 1 and not all(map(_is_known_type, types))


def _is_known_type(text: str) -> bool:
    return (
        _is_credit_type(text)
        or not vocabulary.DEBIT_TYPE_WORDS.isdisjoint(text.split())
        or vocabulary.SPENDING_TEXT.search(text) is not None
    )


def _is_credit_type(text: str) -> bool:
    return is_credit_word(text) or any(pattern.search(text) for pattern in CREDIT_TYPE_PATTERNS)


def _learn_directions(column: Column, amounts: AmountColumns) -> dict[str, bool]:
    """Return the meaning of a column's two values, if one lowers the balance and the other raises it."""
    direction_signs = defaultdict(set)
    for index, change in amounts.balance_changes.items():
        direction_signs[normalize_direction(column.cells[index])].add(change < 0)
    if len(set(column.cells)) != 2 or sorted(map(tuple, direction_signs.values())) != [(False,), (True,)]:
        return {}
    return {word: True in outcome for word, outcome in direction_signs.items()}


def _list_transactions(columns: list[Column], amount_column: Column) -> list[tuple[str, Decimal]]:
    """Return the normalized text and the signed amount of each sampled row."""
    return [
        (text, amount.min_value)
        for text, amount in zip(list_row_texts(columns), amount_column.amounts, strict=True)
        if amount
    ]


def _count_wording_votes(transactions: list[tuple[str, Decimal]]) -> Counter[SpendingSign]:
    """A salary or a refund has the sign opposite to spending, and a purchase has its sign."""
    votes: Counter[SpendingSign] = Counter()
    for text, value in transactions:
        is_income = vocabulary.INCOME_TEXT.search(text) is not None
        if is_income or vocabulary.SPENDING_TEXT.search(text):
            votes[SpendingSign.POSITIVE if (value < 0) == is_income else SpendingSign.NEGATIVE] += 1
    return votes
