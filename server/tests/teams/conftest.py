import pytest

from tests.teams.helpers import ANA_PHONE, BEN_PHONE, MESSAGE, create_contact


@pytest.fixture
def ana_id(account):
    return create_contact(account, "Ana", ANA_PHONE)


@pytest.fixture
def ben_id(account):
    return create_contact(account, "Ben", BEN_PHONE)


@pytest.fixture
def team_id(account, ana_id, ben_id):
    return account.create_record("/teams", name="Squad", kind="project", member_ids=[ana_id, ben_id])


@pytest.fixture
def alert_fields(team_id):
    """An alert to Ana and Ben by SMS at 09:00."""
    return {"team_id": team_id, "message": MESSAGE, "channels": ["sms"], "send_at": "2027-01-08T09:00:00Z"}


@pytest.fixture
def create_alert(account, alert_fields):
    return lambda **fields: account.create_record("/team-alerts", **alert_fields | fields)
