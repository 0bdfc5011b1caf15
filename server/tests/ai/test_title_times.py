from datetime import datetime

import pytest

from belfry.ai.dates.context import create_date_context
from belfry.ai.title_times import parse_title_time
from tests.vectors import load_test_vectors

VECTORS = load_test_vectors("title-times")


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: f"{case['text']} ({case['locale']})")
def test_reading_matches_the_vector(case):
    context = create_date_context(
        datetime.fromisoformat(VECTORS["now"]), VECTORS["time_zone"], case["locale"]
    )

    result = parse_title_time(case["text"], context)

    assert result is not None
    assert {
        "title": result.title,
        "date": result.due_at.date().isoformat(),
        "time": f"{result.due_at:%H:%M}" if result.has_time else None,
        "repeat_rule": result.repeat_rule,
    } == case["expected"]
