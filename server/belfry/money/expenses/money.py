"""Arithmetic on integer minor units. The app has the same rules; both run test-vectors/money.json."""

from collections.abc import Sequence
from decimal import Decimal
from fractions import Fraction
from math import floor

from babel.numbers import format_currency

# ISO 4217. Babel's precisions are CLDR's display conventions, which differ for IQD, IDR, PKR and others.
CURRENCIES_BY_EXPONENT = {
    0: "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF",
    3: "BHD IQD JOD KWD LYD OMR TND",
    4: "CLF UYW",
}
EXPONENTS = {code: exponent for exponent, codes in CURRENCIES_BY_EXPONENT.items() for code in codes.split()}


def get_exponent(currency: str) -> int:
    return EXPONENTS.get(currency, 2)


def convert_to_major_units(amount: int, currency: str) -> Decimal:
    return Decimal(amount).scaleb(-get_exponent(currency))


def format_money(amount: int, currency: str) -> str:
    major_units = convert_to_major_units(amount, currency)
    return format_currency(major_units, currency, locale="en", decimal_quantization=False)


def convert_amount(amount: int, currency: str, rate: Decimal, target_currency: str) -> int:
    """Round half away from zero, so that a refund cancels its expense exactly."""
    scale = Fraction(10) ** (get_exponent(target_currency) - get_exponent(currency))
    magnitude = floor(abs(amount) * Fraction(rate) * scale + Fraction(1, 2))
    return -magnitude if amount < 0 else magnitude


def assign_remainder(total: int, parts: Sequence[int], remainder_index: int) -> list[int]:
    remainder = total - sum(parts)
    return [part + remainder if index == remainder_index else part for index, part in enumerate(parts)]


def allocate_amount(total: int, weights: Sequence[int], remainder_index: int) -> list[int]:
    """Divide `total` in proportion to `weights`, rounding each part toward zero."""
    parts = [int(Fraction(total * weight, sum(weights))) for weight in weights]
    return assign_remainder(total, parts, remainder_index)
