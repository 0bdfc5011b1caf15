"""Finds amounts of money in a command."""

import re
from dataclasses import dataclass
from decimal import Decimal

from babel import Locale
from babel.numbers import get_currency_name, get_decimal_symbol

from belfry.ai.dates.vocabulary import MONTH, SPELLED_NUMBER, parse_small_number
from belfry.ai.text import Span, compile_words, fold_text, join_alternatives, mask_spans
from belfry.core.schemas import CURRENCY_CODES
from belfry.money.expenses.money import get_exponent
from belfry.money.expenses.schemas import MAX_AMOUNT

# The name of each unit, and the currency that it means unless the space's own currency has that name.
UNITS_BY_PATTERN = {
    r"\$|dollars?|bucks?": ("dollar", "USD"),
    "€|euros?": ("euro", "EUR"),
    "£|pounds?|quid": ("pound", "GBP"),
    "¥|yen": ("yen", "JPY"),
    r"₹|rupees?|rs\.?": ("rupee", "INR"),
    "francs?": ("franc", "CHF"),
    "yuan|rmb": ("yuan", "CNY"),
    "pesos?": ("peso", "MXN"),
    "dirhams?": ("dirham", "AED"),
    "₦|naira": ("naira", "NGN"),
    "zł|zloty": ("zloty", "PLN"),
    "₩": ("won", "KRW"),
    "฿|baht": ("baht", "THB"),
    "₺|lira": ("lira", "TRY"),
    "rand": ("rand", "ZAR"),
    "kr|kron(?:a|e|er|or)": ("kron", "SEK"),
}
# Other codes count in capitals only, because many are also words: "all", "cup", "pen", "top".
COMMON_CODES = (
    "usd|eur|gbp|jpy|inr|chf|cad|aud|nzd|cny|sek|nok|dkk|pln|czk|huf|aed|mxn|brl|zar|sgd|hkd|thb|ngn"
    "|pkr|egp|kwd"
)
CURRENCY = f"(?:{'|'.join(UNITS_BY_PATTERN)}|{COMMON_CODES}|(?-i:{'|'.join(sorted(CURRENCY_CODES))}))"
CURRENCY_PATTERN = compile_words(CURRENCY)
NUMBER = join_alternatives(
    r"\d{1,3}(?: \d00)(?:[.,]\d\d)?",  # "1 200,50"
    r"\d+(?:[.,]\d+)*",  # "1,200.50"
    r"\.\d\d",  # ".50"
)
# These exclude a part of a code, a date, a time or a percentage: "B12", "3/4", "6:30", "6 pm", "10%".
AMOUNT_START = r"(?<![\w.:/-])(?<!\d,)(?<!\w\()"
AMOUNT_END = r"(?![\w%/]|[.,:-]\d| ?[ap]m\b)"
AMOUNT_PATTERN = re.compile(
    f"{AMOUNT_START}(?:(?P<prefix>{CURRENCY}) ?)?(?P<number>{NUMBER})(?P<thousands>k)?"
    rf"(?: ?(?P<suffix>{CURRENCY})(?!\d))?{AMOUNT_END}",
    re.IGNORECASE,
)
CURRENCY_EVIDENCE = 3
VALUES_BY_NOTE_NAME = {"fiver": 5, "tenner": 10}
SPOKEN_HUNDREDS = f"(?P<hundred>(?:a|(?P<hundreds>{SPELLED_NUMBER})) hundred (?:and )?)"
SPOKEN_UNITS = rf"(?:(?P<units>\d{{1,6}}|{SPELLED_NUMBER}) |(?<=hundred ))(?<!\d \d\d\d )"
SPOKEN_CURRENCY = "(?P<unit>pounds?|quid|euros?|dollars?|bucks?)"
SPOKEN_CENTS = (
    rf"(?: (?:and (?=\w+ ?(?:p|pence|cents)\b))?(?P<cents>\d\d|{SPELLED_NUMBER})(?: ?p| pence| cents)?"
    rf"(?![.,:/%]\d| {MONTH}\b| days))"
)
SPOKEN_AMOUNT_PATTERN = compile_words(
    # "two hundred and five pounds fifty"
    rf"(?<![.,])(?=\w+ ){SPOKEN_HUNDREDS}?{SPOKEN_UNITS}{SPOKEN_CURRENCY}{SPOKEN_CENTS}?",
    r"(?<![.,])(?P<pence>\d\d?)(?:p| pence| cents)",  # "80p"
    f"(?:a )?(?P<note>{'|'.join(VALUES_BY_NOTE_NAME)})",  # "a tenner"
)
PAYMENT_WORD_PATTERN = re.compile(
    r"\b(?:spent|paid|costs?(?: me| us)?|was|came to|split|log|owes me|is)(?: about| around)? $",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Amount:
    span: Span
    value: Decimal
    unit: str | None
    evidence: int
    """How strongly the text marks the number as money: 0 for a bare integer, 3 for one with a currency."""


def resolve_currency(unit: str | None, default_currency: str) -> str:
    if unit is None:
        return default_currency
    for pattern, (unit_name, currency) in UNITS_BY_PATTERN.items():
        if re.fullmatch(pattern, unit, re.IGNORECASE):
            return (
                default_currency
                if unit_name in get_currency_name(default_currency, locale="en").lower()
                else currency
            )
    return unit.upper()


def convert_to_minor_units(value: Decimal, currency: str) -> int | None:
    """Return None unless `value` is a positive amount that `currency` can express."""
    minor_units = value.scaleb(get_exponent(currency))
    return int(minor_units) if 0 < minor_units <= MAX_AMOUNT and minor_units % 1 == 0 else None


def _parse_number(text: str, locale: Locale) -> Decimal | None:
    """Accept both "1,659.84" and "1.659,84". Only a text such as "1,234" depends on `locale`."""
    is_ambiguous = re.fullmatch(r"[1-9]\d{0,2}[.,]\d{3}", text)
    for decimal_symbol in [get_decimal_symbol(locale)] if is_ambiguous else [".", ","]:
        group_symbol = "." if decimal_symbol == "," else ","
        if re.fullmatch(
            rf"(?:\d*|\d{{1,3}}(?:[{group_symbol}]\d{{2,3}})*[{group_symbol}]\d{{3}})"
            rf"(?:[{decimal_symbol}]\d+)?",
            text,
        ):
            return Decimal(text.replace(group_symbol, "").replace(decimal_symbol, "."))
    return None


def _find_spoken_amounts(text: str) -> list[Amount]:
    """Find "12 pounds 50", "twenty quid", "80p" and "a fiver"."""
    amounts = []
    for match in SPOKEN_AMOUNT_PATTERN.finditer(text):
        if match["note"]:
            value = Decimal(VALUES_BY_NOTE_NAME[fold_text(match["note"])])
        else:
            hundreds = 100 * parse_small_number(match["hundreds"] or "1") if match["hundred"] else 0
            cents = parse_small_number(match["cents"] or match["pence"] or "0")
            value = hundreds + parse_small_number(match["units"] or "0") + Decimal(cents) / 100
        amounts.append(Amount(match.span(), value, match["unit"], CURRENCY_EVIDENCE))
    return amounts


def find_amounts(text: str, locale: Locale) -> list[Amount]:
    """Return the numbers that are likeliest to be money: several if nothing tells them apart."""
    amounts = _find_spoken_amounts(text)
    for match in AMOUNT_PATTERN.finditer(mask_spans(text, [amount.span for amount in amounts])):
        value = _parse_number(match["number"], locale)
        if value is None:
            continue
        unit = match["prefix"] or match["suffix"]
        follows_payment_word = PAYMENT_WORD_PATTERN.search(text, 0, match.start())
        is_price = not match["number"].isdigit() or text[: match.start()].lower().endswith("for ")
        evidence = CURRENCY_EVIDENCE if unit else 2 if follows_payment_word else int(is_price)
        amounts.append(Amount(match.span(), value * 1000 if match["thousands"] else value, unit, evidence))
    return [amount for amount in amounts if amount.evidence == max(other.evidence for other in amounts)]
