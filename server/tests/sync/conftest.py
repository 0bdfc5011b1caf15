from uuid import uuid4

import pytest

from tests.reminders.helpers import DAD_PHONE, DUE_AT


@pytest.fixture
def reminder_body(account):
    """A reminder for Dad at 09:00, by SMS and then by voice after 10 minutes."""
    dad_id = account.create_record("/contacts", name="Dad", phone=DAD_PHONE, time_zone="Europe/London")
    return {
        "id": str(uuid4()),
        "title": "Tablets",
        "due_at": DUE_AT,
        "time_zone": "Europe/London",
        "channels": ["sms", "voice"],
        "recipient_ids": [dad_id],
        "includes_owner": False,
    }
