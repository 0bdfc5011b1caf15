import pytest

from tests.teams.attendance.helpers import create_event


@pytest.fixture
def book_appointment(account, ana_id):
    return lambda **fields: create_event(account, contact_id=ana_id, **fields)


@pytest.fixture
def schedule_training(account, team_id):
    return lambda **fields: create_event(account, team_id=team_id, **fields)
