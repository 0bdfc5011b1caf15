import pytest

from tests.reminders.helpers import DAD_PHONE, DUE_AT, MUM_PHONE, TOM_PHONE


@pytest.fixture
def dad_id(account):
    return account.create_record("/contacts", name="Dad", phone=DAD_PHONE, time_zone="Europe/London")


@pytest.fixture
def mum_id(account):
    return account.create_record("/contacts", name="Mum", phone=MUM_PHONE, time_zone="Europe/London")


@pytest.fixture
def tom_id(account):
    return account.create_record("/contacts", name="Tom", phone=TOM_PHONE, time_zone="Europe/London")


@pytest.fixture
def create_reminder(account, dad_id):
    """Create "Tablets" for Dad at 09:00, by SMS and then by voice after 5 minutes."""

    def _create_reminder(**fields):
        defaults = {
            "title": "Tablets",
            "due_at": DUE_AT,
            "time_zone": "Europe/London",
            "channels": ["sms", "voice"],
            "escalation_minutes": 5,
            "recipient_ids": [dad_id],
            "includes_owner": False,
        }
        return account.create_record("/reminders", **defaults | fields)

    return _create_reminder


@pytest.fixture
def create_source(account, personal_space):
    """Create a record of the source kind `kind`, and return its id."""
    defaults = {
        "task": {"title": "Recycling"},
        "habit": {"name": "Read", "start_date": "2027-01-01"},
        "event": {"title": "Dentist", "time_zone": "Europe/London"},
    }

    def _create_source(kind, done_dates=(), skipped_dates=(), **fields):
        if kind == "bill":
            return personal_space.create_bill(**fields)
        source_id = account.create_record(f"/{kind}s", **defaults[kind] | fields)
        for status, dates in [("done", done_dates), ("skipped", skipped_dates)]:
            for date in dates:
                account.post(f"/habits/{source_id}/check-ins", {"date": date, "status": status})
        return source_id

    return _create_source
