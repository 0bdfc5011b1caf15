import pytest

from tests.space_client import SpaceClient


@pytest.fixture
def personal(account):
    return SpaceClient.open_personal_space(account)


@pytest.fixture
def flat(account):
    return SpaceClient.create_shared_space(account)
