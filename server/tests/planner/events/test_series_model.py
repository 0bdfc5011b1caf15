"""Compares random sequences of edits, some from an outdated device, with a list of weeks."""

from dataclasses import dataclass, field
from datetime import date, timedelta
from random import Random

import pytest

from tests.planner.events.helpers import build_times, create_series, edit_series, list_occurrences

FIRST_MONDAY = date(2027, 1, 4)
FRIDAY = 4
WEEK_COUNT = 9
STEP_COUNT = 14
VALUES = {"title": ["Yoga", "Pilates", "Tennis"], "hour": [7, 18, 20], "weekday": range(7)}


@dataclass
class Week:
    """`regular` has the values of the series in this week, and `actual` those of its occurrence."""

    index: int
    regular: dict = field(default_factory=lambda: {"title": "Yoga", "hour": 18, "weekday": FRIDAY})
    actual: dict = field(default_factory=lambda: {"title": "Yoga", "hour": 18, "weekday": FRIDAY})

    def get_date(self, weekday):
        return FIRST_MONDAY + timedelta(weeks=self.index, days=weekday)

    def set_regular_value(self, name, value):
        if self.actual[name] == self.regular[name]:
            self.actual[name] = value
        self.regular[name] = value

    def format_occurrence(self):
        day, hour = self.get_date(self.actual["weekday"]), self.actual["hour"]
        return f"{day:%m-%d}T{hour:02}:00/{day:%m-%d}T{hour + 1:02}:00 {self.actual['title']}"


def apply_random_edit(weeks, random):
    """Edit `weeks`, and return the request that asks the server for the same."""
    week = random.choice(weeks)
    name = random.choice([*VALUES, *VALUES, None])
    scope = random.choice(["one", "one", "following"] + ["all"] * (name in ("title", "hour")))
    # An outdated device still has the series on Fridays.
    known_weekday = random.choice([week.regular["weekday"], FRIDAY])
    edit = {
        "original_date": str(week.get_date(known_weekday)),
        "day_offset": known_weekday - FRIDAY,
        "scope": scope,
    }
    first_index = {"one": WEEK_COUNT, "following": week.index, "all": 0}[scope]
    if name is None:
        weeks[:] = [other for other in weeks if other is not week and other.index < first_index]
        return edit

    value = random.choice([option for option in VALUES[name] if option != week.regular[name]])
    for other in weeks:
        if other.index >= first_index:
            other.set_regular_value(name, value)
    week.actual[name] = value
    times = build_times(week.get_date(week.actual["weekday"]), week.actual["hour"])
    return edit | {
        "changes": {"title": value} if name == "title" else times,
        "is_date_changed": name == "weekday",
    }


@pytest.mark.parametrize("seed", range(4))
def test_random_edits_match_the_reference_model(account, runtime, seed):
    random = Random(seed)
    series_id = create_series(account, WEEK_COUNT)
    weeks = [Week(index) for index in range(WEEK_COUNT)]
    edits = []

    while weeks and len(edits) < STEP_COUNT:
        edits.append(apply_random_edit(weeks, random))
        edit_series(account, series_id, **edits[-1]).raise_for_status()

        assert list_occurrences(runtime) == [week.format_occurrence() for week in weeks], edits
