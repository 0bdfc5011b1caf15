"""Pins the code that migrations 0006 and 0009 import, which decides how they convert a released database.

If a change to `belfry.core` fails a case, give those migrations a copy of the earlier code and keep the case.
"""

import re
from datetime import datetime
from pathlib import Path

import pytest

from belfry.core.repeats.recurrence import Schedule
from belfry.core.repeats.rules import join_rule, split_rule

VERSIONS_DIRECTORY = Path(__file__).parents[2] / "migrations" / "versions"
START_AT = datetime.fromisoformat("2027-01-31T09:00Z")
"""The last Sunday of a long month, in winter time."""


def test_migrations_import_only_the_pinned_code():
    imports = [
        (path.name[:4], line)
        for path in sorted(VERSIONS_DIRECTORY.glob("*.py"))
        for line in re.findall(r"(?:from|import) belfry\b.*", path.read_text())
    ]

    assert imports == [
        ("0006", "from belfry.core.repeats.recurrence import Schedule"),
        ("0006", "from belfry.core.repeats.rules import split_rule"),
        ("0009", "from belfry.core.repeats.recurrence import Schedule"),
        ("0009", "from belfry.core.repeats.rules import join_rule, split_rule"),
    ]


@pytest.mark.parametrize(
    ("rule", "earliest", "expected"),
    [
        (None, "2027-01-31T09:00Z", "2027-01-31T09:00Z"),
        ("FREQ=HOURLY;INTERVAL=8", "2027-01-31T18:00Z", "2027-02-01T01:00Z"),
        ("FREQ=DAILY", "2027-03-28T00:00Z", "2027-03-28T08:00Z"),
        ("FREQ=DAILY;COUNT=3", "2027-02-02T00:00Z", "2027-02-02T09:00Z"),
        ("FREQ=DAILY;UNTIL=20270202", "2027-02-02T00:00Z", "2027-02-02T09:00Z"),
        ("FREQ=WEEKLY;BYDAY=MO", "2027-01-01T00:00Z", "2027-02-01T09:00Z"),
        ("FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SU", "2027-02-01T00:00Z", "2027-02-08T09:00Z"),
        ("FREQ=MONTHLY", "2027-02-01T00:00Z", "2027-02-28T09:00Z"),
        ("FREQ=MONTHLY", "2027-03-01T00:00Z", "2027-03-31T08:00Z"),
        ("FREQ=MONTHLY;BYMONTHDAY=-1", "2027-04-01T00:00Z", "2027-04-30T08:00Z"),
        ("FREQ=MONTHLY;BYDAY=-1SU", "2027-04-01T00:00Z", "2027-04-25T08:00Z"),
        ("FREQ=YEARLY", "2027-02-01T00:00Z", "2028-01-31T09:00Z"),
    ],
)
def test_first_occurrence_from_an_instant_is_unchanged(rule, earliest, expected):
    schedule = Schedule(START_AT, "Europe/London", rule)

    assert schedule.find_occurrence_from(datetime.fromisoformat(earliest)) == datetime.fromisoformat(expected)


@pytest.mark.parametrize("rule", [None, "FREQ=DAILY;COUNT=1", "FREQ=DAILY;UNTIL=20270131"])
def test_nothing_follows_the_last_occurrence(rule):
    assert Schedule(START_AT, "Europe/London", rule).find_occurrence_after(START_AT) is None


@pytest.mark.parametrize(
    ("rule", "parts"), [("", {}), ("FREQ=WEEKLY;BYDAY=MO,SU", {"FREQ": "WEEKLY", "BYDAY": "MO,SU"})]
)
def test_rule_converts_to_and_from_its_parts(rule, parts):
    assert (split_rule(rule), join_rule(parts)) == (parts, rule)
