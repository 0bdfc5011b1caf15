import pytest


@pytest.fixture
def jonas(shared_space, runtime, other_account):
    return shared_space.add_account(runtime, other_account)
