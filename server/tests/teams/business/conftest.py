import pytest

from tests.teams.helpers import ANA_PHONE, create_contact


@pytest.fixture(autouse=True)
def profile_id(account):
    return account.create_record("/business-profiles", name="Fern Studio", category="Photography")


@pytest.fixture
def client_id(account):
    return create_contact(account, "Ana", ANA_PHONE, time_zone="America/New_York", is_client=True)


@pytest.fixture
def appointment_fields(client_id):
    """15:00 in London for a client in New York, with reminders a day and two hours before."""
    return {
        "title": "Portrait session",
        "start_at": "2027-01-15T15:00:00Z",
        "end_at": "2027-01-15T16:00:00Z",
        "time_zone": "Europe/London",
        "contact_id": client_id,
        "reminder_lead_minutes": [1440, 120],
        "reminder_channels": ["sms"],
    }


@pytest.fixture
def create_appointment(account, appointment_fields):
    return lambda **fields: account.create_record("/events", **appointment_fields | fields)
