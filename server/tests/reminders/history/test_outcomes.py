from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest

from belfry.reminders.delivery.models import DeliveryStatus
from belfry.reminders.history.outcomes import classify_delivery, compute_rate
from tests.vectors import load_test_vectors

VECTORS = load_test_vectors("outcomes")
DUE_AT = datetime(2027, 1, 8, 9, tzinfo=UTC)


@pytest.mark.parametrize("case", VECTORS["deliveries"], ids=lambda case: case["name"])
def test_delivery_is_classified(case):
    ended_at = DUE_AT + timedelta(minutes=case["delay_minutes"])

    kind = classify_delivery(DeliveryStatus(case["status"]), DUE_AT, ended_at, case["was_sent"])

    assert kind == case["expected"]


@pytest.mark.parametrize("case", VECTORS["rates"], ids=lambda case: case["name"])
def test_percentage_is_computed(case):
    assert compute_rate(Counter(case["counts"]).elements()).percentage == case["expected"]
