"""The subset of RFC 5545 RRULE that Belfry accepts. Every rule in it occurs at least once per period."""

import re
from datetime import date
from typing import Annotated

from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

WEEKDAY_CODES = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"]
WEEKDAY = f"({'|'.join(WEEKDAY_CODES)})"
MONTH_DAY = "-1|[1-9]|[12][0-9]|3[01]"
MONTH_WEEKDAY = f"(-1|[1-4]){WEEKDAY}"
MAX_INTERVAL = 365
COMMON_PATTERNS = {"INTERVAL": "[1-9][0-9]{0,2}", "COUNT": "[1-9][0-9]{0,2}", "UNTIL": "2[01][0-9]{6}"}
PATTERNS_BY_FREQUENCY: dict[str, dict[str, str]] = {
    "HOURLY": {},
    "DAILY": {},
    "WEEKLY": {"BYDAY": f"{WEEKDAY}(,{WEEKDAY})*"},
    "MONTHLY": {"BYDAY": MONTH_WEEKDAY, "BYMONTHDAY": f"({MONTH_DAY})(,({MONTH_DAY}))*"},
    "YEARLY": {"BYMONTH": "[1-9]|1[0-2]", "BYDAY": MONTH_WEEKDAY, "BYMONTHDAY": MONTH_DAY},
}
EXCLUSIVE_PARTS = [("COUNT", "UNTIL"), ("BYDAY", "BYMONTHDAY")]
LEAP_YEAR = 2000


def split_rule(rule: str) -> dict[str, str]:
    return {name: value for name, _, value in (part.partition("=") for part in rule.split(";") if part)}


def join_rule(parts: dict[str, str]) -> str:
    return ";".join(f"{name}={value}" for name, value in parts.items())


def _find_problem(parts: dict[str, str]) -> str | None:
    frequency = parts.get("FREQ", "")
    if frequency not in PATTERNS_BY_FREQUENCY:
        return f"FREQ={frequency} is not one of {', '.join(PATTERNS_BY_FREQUENCY)}"
    patterns = {"FREQ": frequency, **COMMON_PATTERNS, **PATTERNS_BY_FREQUENCY[frequency]}
    for name, value in parts.items():
        if name not in patterns or not re.fullmatch(patterns[name], value):
            return f"{name}={value} is not supported with FREQ={frequency}"
    if int(parts.get("INTERVAL", 1)) > MAX_INTERVAL:
        return f"INTERVAL={parts['INTERVAL']} exceeds {MAX_INTERVAL}"
    for first_name, second_name in EXCLUSIVE_PARTS:
        if first_name in parts and second_name in parts:
            return f"{first_name} and {second_name} are mutually exclusive"
    try:
        if "BYMONTH" in parts:
            date(LEAP_YEAR, int(parts["BYMONTH"]), abs(int(parts.get("BYMONTHDAY", 1))))
        if "UNTIL" in parts:
            date.fromisoformat(parts["UNTIL"])
    except ValueError as error:
        return f"the rule names a date that never occurs: {error}"
    return None


def _normalize_rule(rule: str) -> str:
    parts = split_rule(rule.removeprefix("RRULE:"))
    if problem := _find_problem(parts):
        raise PydanticCustomError("invalid_repeat_rule", "{problem}", {"problem": problem})
    return join_rule(parts)


RepeatRule = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_upper=True, max_length=160),
    AfterValidator(_normalize_rule),
]
