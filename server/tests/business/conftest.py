import pytest

from tests.teams.helpers import ANA_PHONE, create_contact


@pytest.fixture(autouse=True)
def profile_id(account):
    return account.create_record("/business-profiles", name="Fern Studio", category="Photography")


@pytest.fixture
def client_id(account):
    return create_contact(account, "Ana", ANA_PHONE, time_zone="America/New_York", is_client=True)
