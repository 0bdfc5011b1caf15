import pytest

from dev.settings import DevSettings


@pytest.fixture(scope="session")
def model_directory():
    return DevSettings().embedding_model_directory
