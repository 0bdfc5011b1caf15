import pytest

from tests.reminders.conftest import create_reminder, dad_id

__all__ = ["create_reminder", "dad_id"]


@pytest.fixture
def link(delivery_driver, create_reminder):
    create_reminder(title="<b>Tablets</b>")
    return f"/ack/{delivery_driver.run_at('09:00')[0].reminder.token}"
