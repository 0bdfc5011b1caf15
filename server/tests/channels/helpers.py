import asyncio
import socket
from contextlib import contextmanager
from pathlib import Path

from dotenv import dotenv_values

from belfry.channels.factory import create_channel_senders
from belfry.channels.sending import send_batch
from belfry.core.protocols.channel_sender import (
    BackupContent,
    Channel,
    OutboundMessage,
    ReminderContent,
    ReminderItem,
)
from tests.jobs import run_due_jobs
from tests.reminders.helpers import DAD_PHONE

DEPLOY_DIRECTORY = Path(__file__).parents[3] / "deploy"
DAD_EMAIL = "dad@example.com"
TOKEN = "0123456789abcdef01"
ACKNOWLEDGE_URL = f"https://belfry.example.com/ack/{TOKEN}"
ITEMS = (
    ReminderItem(4, "Aspirin", "With food"),
    ReminderItem(5, "Eye drops", None),
    ReminderItem(6, "Statin", None),
)
BACKUP = BackupContent("Dad", addresses=(("Dad", "+447400123456"),))


def build_message(channel, **fields):
    address = DAD_EMAIL if channel is Channel.EMAIL else DAD_PHONE
    defaults = {"address": address, "subject": "Maya: Tablets", "text": "Maya: Tablets (09:00)"}
    return OutboundMessage(channel=channel, **defaults | fields)


def build_reminder(**fields):
    defaults = {
        "sender_name": "Maya",
        "title": "Tablets",
        "body": None,
        "time_text": "09:00",
        "token": TOKEN,
        "acknowledge_url": ACKNOWLEDGE_URL,
        "opt_out_url": f"{ACKNOWLEDGE_URL}/stop",
    }
    return ReminderContent(**defaults | fields)


def send_messages(sender, *messages):
    return asyncio.run(send_batch(sender, messages))


def create_sample_senders(monkeypatch, gateway_name, **overrides):
    """Create the senders from the sample settings in `deploy/<gateway_name>/`."""
    for name, value in (dotenv_values(DEPLOY_DIRECTORY / gateway_name / "belfry.env") | overrides).items():
        monkeypatch.setenv(name, str(value))
    return create_channel_senders()


@contextmanager
def reserve_closed_port():
    """Yield a loopback port that refuses connections."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


class ReminderDriver:
    """Sends Maya's reminders to Dad through the runtime's senders."""

    def __init__(self, runtime, account):
        self._runtime = runtime
        self._account = account
        self._contact_id = account.create_record(
            "/contacts", name="Dad", phone=DAD_PHONE, email=DAD_EMAIL, time_zone="Europe/London"
        )

    def send_reminder(self, *channels, **fields):
        defaults = {
            "title": "Tablets",
            "due_at": self._runtime.clock.now().isoformat(),
            "time_zone": "Europe/London",
            "channels": channels,
            "escalation_minutes": 5,
            "recipient_ids": [self._contact_id],
            "includes_owner": False,
        }
        reminder_id = self._account.create_record("/reminders", **defaults | fields)
        run_due_jobs(self._runtime)
        return reminder_id

    def run_after(self, **duration):
        self._runtime.clock.advance_time(**duration)
        run_due_jobs(self._runtime)

    def list_statuses(self):
        """Return the status of each occurrence, oldest first."""
        occurrences = sorted(self._account.list_records("occurrences"), key=lambda item: item["scheduled_at"])
        return [occurrence["status"] for occurrence in occurrences]
