"""Reads amounts. The file as a whole decides which character is the decimal separator."""

import re
import unicodedata
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_EVEN, Decimal
from enum import StrEnum
from functools import lru_cache

from belfry.core.schemas import CURRENCY_CODES
from belfry.money.expenses.money import get_exponent

MAX_AMOUNT_LENGTH = 32
AMOUNT_PATTERN = re.compile(r"(\D*?)((?:\d|(?<![^\W\d])[.,]\d)(?:[\d.,' ]*\d)?)(?:[.,]-)?(\D*)")
PUNCTUATION = str.maketrans({"\u2212": "-", "\u2013": "-", "\u2019": "'", "=": None, '"': None})
MARKER_PATTERN = re.compile(r"\b(CR|DR|DB|C|D|S|H|AF|BIJ)\b\.?", re.IGNORECASE)
CREDIT_MARKERS = {"CR", "C", "H", "BIJ"}
CURRENCIES_BY_SYMBOL = {
    "€": "EUR",
    "EURO": "EUR",
    "£": "GBP EGP",
    "$": "USD CAD AUD NZD SGD HKD MXN ARS CLP COP TWD BBD BMD BSD BZD DOP FJD GYD JMD KYD NAD TTD UYU XCD",
    "¥": "JPY CNY",
    "KR": "SEK NOK DKK ISK",
    "RS": "INR PKR LKR NPR MUR SCR",
    "US$": "USD",
    "A$": "AUD",
    "C$": "CAD",
    "CA$": "CAD",
    "NZ$": "NZD",
    "HK$": "HKD",
    "S$": "SGD",
    "R$": "BRL",
    "R": "ZAR",
    "RM": "MYR",
    "RP": "IDR",
    "FR": "CHF",
    "FT": "HUF",
    "KČ": "CZK",
    "LEI": "RON",
    "TL": "TRY",
    "ZŁ": "PLN",
    "円": "JPY",
    "元": "CNY",
    "원": "KRW",
    "₩": "KRW",
    "₹": "INR",
    "₽": "RUB",
    "₴": "UAH",
    "₺": "TRY",
    "₪": "ILS",
    "₦": "NGN",
    "₱": "PHP",
    "₫": "VND",
    "฿": "THB",
}
"""A symbol means the user's own currency if that is listed, and otherwise the first one."""


class DecimalSeparator(StrEnum):
    POINT = "."
    COMMA = ","


# Indian amounts have groups of two digits before the last group.
NUMBER_PATTERNS = {
    DecimalSeparator.POINT: re.compile(r"(\d*|[1-9]\d{0,2}(?:[,' ]\d{2,3})*[,' ]\d{3})(?:\.(\d+))?"),
    DecimalSeparator.COMMA: re.compile(r"(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?"),
}


@dataclass(frozen=True)
class AmountText:
    """A cell that is a number with at least one of the decimal separators."""

    values: dict[DecimalSeparator, Decimal]
    symbol: str
    has_plus_sign: bool
    is_marked_credit: bool | None
    """True for a marker such as CR, False for one such as DR, and None without a marker."""
    is_bare_integer: bool

    @property
    def min_value(self) -> Decimal:
        """Gives the sign before the decimal separator is known."""
        return min(self.values.values())

    @property
    def is_ambiguous(self) -> bool:
        return len(set(self.values.values())) > 1


def parse_amount(text: str) -> AmountText | None:
    return _parse_short_text(text) if 0 < len(text) <= MAX_AMOUNT_LENGTH else None


@lru_cache(maxsize=64)
def _parse_short_text(text: str) -> AmountText | None:
    """The cache serves the equal shares within one row."""
    match = AMOUNT_PATTERN.fullmatch(unicodedata.normalize("NFKC", text).translate(PUNCTUATION))
    if match is None:
        return None
    prefix, number, suffix = match.groups()
    marker = MARKER_PATTERN.search(suffix)
    affixes = prefix + MARKER_PATTERN.sub("", suffix)
    symbol = affixes.strip("+-() .'").upper()
    sign = "-" if "-" in affixes or "(" in prefix else ""
    values = {
        separator: Decimal(f"{sign}0{re.sub(r'[^0-9]', '', parts[1])}.{parts[2] or 0}")
        for separator, pattern in NUMBER_PATTERNS.items()
        if number.isascii() and (parts := pattern.fullmatch(number))
    }
    if not values or (symbol and not list_currencies(symbol)):
        return None
    is_marked_credit = marker[1].upper() in CREDIT_MARKERS if marker else None
    return AmountText(values, symbol, "+" in affixes, is_marked_credit, number.isdigit() and not symbol)


def list_currencies(symbol: str) -> list[str]:
    """Return the currencies that an ISO 4217 code or a symbol can mean."""
    symbol = symbol.upper()
    return [symbol] if symbol in CURRENCY_CODES else CURRENCIES_BY_SYMBOL.get(symbol, "").split()


def find_currency(symbol: str, own_currency: str) -> str | None:
    currencies = list_currencies(symbol)
    return own_currency if own_currency in currencies else next(iter(currencies), None)


def detect_decimal_separator(amounts: Iterable[AmountText | None], currency: str) -> DecimalSeparator | None:
    """Return None if only amounts such as 1.234 have a separator, and nothing else decides what it means."""
    numbers = [amount for amount in amounts if amount]
    votes = Counter(separator for amount in numbers if len(amount.values) == 1 for separator in amount.values)
    if votes:
        return votes.most_common(1)[0][0]
    ambiguous = next((amount for amount in numbers if amount.is_ambiguous), None)
    if ambiguous is None:
        return DecimalSeparator.POINT
    as_fraction, as_thousands = sorted(ambiguous.values, key=lambda key: abs(ambiguous.values[key]))
    if get_exponent(currency) == 3:
        return as_fraction
    has_whole_amounts = get_exponent(currency) == 0 or not all(amount.is_ambiguous for amount in numbers)
    return as_thousands if has_whole_amounts else None


def convert_to_minor_units(value: Decimal, currency: str) -> int:
    return int(value.scaleb(get_exponent(currency)).to_integral_value(ROUND_HALF_EVEN))
