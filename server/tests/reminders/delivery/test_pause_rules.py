from datetime import datetime

import pytest

from belfry.contacts.models import Contact
from belfry.core.pauses import PausableRecord
from belfry.reminders.delivery.models import Delivery, DeliveryRole, Occurrence
from belfry.reminders.delivery.pause_rules import is_delivery_paused
from belfry.reminders.models import Reminder
from tests.vectors import load_test_vectors


@pytest.mark.parametrize("case", load_test_vectors("pauses"), ids=lambda case: case["name"])
def test_pause_matches_the_test_vector(case):
    reminder = Reminder(source_kind=case["source_kind"], **PausableRecord(**case["reminder"]).model_dump())
    contact = Contact(**PausableRecord(**case["contact"]).model_dump())
    occurrence = Occurrence(reminder=reminder)
    delivery = Delivery(occurrence=occurrence, contact=contact, role=DeliveryRole.RECIPIENT)

    assert is_delivery_paused(delivery, datetime.fromisoformat(case["instant"])) is case["expected"]
