import pytest

from belfry.channels import sending


@pytest.fixture(autouse=True)
def remove_retry_delays(monkeypatch):
    monkeypatch.setattr(sending, "RETRY_DELAYS_SECONDS", [0] * len(sending.RETRY_DELAYS_SECONDS))
