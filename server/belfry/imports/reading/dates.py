"""Reads a column of dates. The column as a whole decides the order of day, month and year."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from functools import cache

from babel import Locale

from belfry.core.schemas import MAX_INSTANT, MIN_INSTANT
from belfry.imports.reading.text import normalize_text

MAX_DATE_LENGTH = 50
MONTH_LANGUAGES = "en de fr es it pt nl sv da nb pl tr ro hu id ru uk el"
TIME = r"(?:(?:t|,? | - | at )\d{1,2}[:.]\d\d.*)?"
WEEKDAY = r"(?:[^\W\d]+\.?,? )??"
PART = r"(\d{1,4}|[^\W\d]{3,})(?:st|nd|rd|th)?"
SEPARATOR = r"(?: de |[-/.,' 年月]{1,3})"
SEPARATED_PATTERN = re.compile(rf"{WEEKDAY}{PART}{SEPARATOR}{PART}{SEPARATOR}(\d{{1,4}})[.日]?{TIME}")
UNSEPARATED_PATTERNS = [
    re.compile(rf"((?:19|20)\d\d)([01]\d)([0-3]\d)(?:\d{{6}}(?:[.\[].*)?)?{TIME}"),
    re.compile(r"([0-3]\d)([0-3]\d)(20\d\d)"),
    re.compile(r"(\d\d?)([a-z]{3})(\d{2,4})"),
]

DateParts = tuple[str, ...]


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"
    YEAR_FIRST = "year_first"


@dataclass(frozen=True)
class DateReading:
    order: DateOrder
    example_text: str
    example_date: date


@dataclass(frozen=True)
class DateColumn:
    order: DateOrder
    dates_by_text: dict[str, date]
    readings: list[DateReading]
    """Empty unless several orders fit the whole column and give different dates. The first one is used."""


def get_locale_order(locale: Locale) -> DateOrder:
    pattern: str = locale.date_formats["short"].pattern
    orders = {"d": DateOrder.DAY_FIRST, "M": DateOrder.MONTH_FIRST, "y": DateOrder.YEAR_FIRST}
    return next(orders[letter] for letter in pattern if letter in orders)


def is_date(text: str) -> bool:
    parts = _split_date(text)
    return parts is not None and any(_build_date(parts, order) for order in DateOrder)


def read_date_column(
    texts: Iterable[str], locale_order: DateOrder, chosen_order: DateOrder | None
) -> DateColumn:
    """`chosen_order` and then `locale_order` apply only if no other order reads more of `texts`."""
    parts_by_text = {text: parts for text in dict.fromkeys(texts) if (parts := _split_date(text))}
    # No country writes the month first with dots.
    is_dotted = all(re.match(r"\d+\.\d+\.", text) for text in parts_by_text)
    default_order = DateOrder.DAY_FIRST if is_dotted else locale_order
    dates_by_order = {
        order: {text: day for text, parts in parts_by_text.items() if (day := _build_date(parts, order))}
        for order in dict.fromkeys([chosen_order or default_order, default_order, *DateOrder])
    }
    orders = _list_plausible_orders(dates_by_order)
    dates = dates_by_order[orders[0]]
    for text in dates:
        examples = {order: day for order in orders if (day := dates_by_order[order].get(text))}
        if len(set(examples.values())) > 1:
            return DateColumn(
                orders[0], dates, [DateReading(order, text, day) for order, day in examples.items()]
            )
    return DateColumn(orders[0], dates, [])


def _list_plausible_orders(dates_by_order: dict[DateOrder, dict[str, date]]) -> list[DateOrder]:
    """An order that takes days for two-digit years spreads a statement over too many years."""
    max_count = max(map(len, dates_by_order.values()))
    year_counts = {
        order: len({day.year for day in dates.values()})
        for order, dates in dates_by_order.items()
        if len(dates) == max_count
    }
    return [order for order, count in year_counts.items() if count <= min(year_counts.values()) + 1]


def _split_date(text: str) -> DateParts | None:
    if len(text) > MAX_DATE_LENGTH:
        return None
    text = normalize_text(text).strip("='\"")
    for pattern in (SEPARATED_PATTERN, *UNSEPARATED_PATTERNS):
        if match := pattern.fullmatch(text):
            return match.groups()
    return None


def _build_date(parts: DateParts, order: DateOrder) -> date | None:
    first, second, third = parts
    if first.isalpha():
        month, day, year = parts
    elif len(first) == 4:
        year, month, day = parts
    elif second.isalpha() or order is DateOrder.DAY_FIRST:
        day, month, year = parts
    elif order is DateOrder.MONTH_FIRST:
        month, day, year = parts
    else:
        year, month, day = first, second, third
    try:
        result = date(_expand_year(year), _parse_month(month), int(day))
    except (KeyError, ValueError):
        return None
    return result if MIN_INSTANT.year <= result.year < MAX_INSTANT.year else None


def _expand_year(text: str) -> int:
    """50 to 99 stay unexpanded and so are invalid: they can be Buddhist years, in which 69 means 2026."""
    year = int(text)
    return year + 2000 if len(text) == 2 and year < 50 else year


def _parse_month(text: str) -> int:
    return int(text) if text.isdigit() else _load_month_numbers()[text]


@cache
def _load_month_numbers() -> dict[str, int]:
    numbers: dict[str, int] = {}
    for language in MONTH_LANGUAGES.split():
        for width in ("abbreviated", "wide"):
            for number, name in Locale(language).months["format"][width].items():
                numbers.setdefault(normalize_text(name).rstrip("."), number)
    return numbers | {"mrz": 3}
