import shlex
import sys
from configparser import ConfigParser
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx2
from prometheus_client.parser import text_string_to_metric_families
from sqlalchemy import delete, insert, select

from belfry.accounts.models import User
from belfry.contacts.models import Contact
from belfry.core.protocols.channel_sender import Channel
from belfry.reminders.delivery.models import Occurrence, OwnerNotice
from belfry.reminders.models import Reminder
from benchmarks.harness.dataset import get_phone, insert_accounts, insert_reminders
from benchmarks.harness.processes import find_free_port, wait_until
from dev.settings import SERVER_DIRECTORY

UNIT_DIRECTORY = SERVER_DIRECTORY.parent / "deploy" / "systemd"
ACCOUNT_COUNT = 1000
METRICS_TOKEN = "loopback-metrics-token"


def read_unit_command(name):
    """Return the unit's `ExecStart`, with the current interpreter."""
    unit = ConfigParser(interpolation=None)
    unit.read_string((UNIT_DIRECTORY / f"belfry-{name}.service").read_text().replace("\\\n", ""))
    _interpreter, *arguments = shlex.split(unit["Service"]["ExecStart"])
    return [sys.executable, *arguments]


class SmallDeployment:
    """The processes of the systemd units, with one connection to the SMS gateway."""

    def __init__(self, deployment, mailbox):
        self._engine = deployment.engine
        self._api_port = find_free_port()
        self._next_account_index = 0
        self.services = deployment.services
        self.gateway = deployment.gateway
        self.mailbox = mailbox

        insert_accounts(deployment.engine, ACCOUNT_COUNT, datetime.now(UTC))
        deployment.environment |= {
            "KANNEL_MAX_CONNECTIONS": "1",
            "METRICS_TOKEN": METRICS_TOKEN,
            "UVICORN_PORT": str(self._api_port),
        }
        api = deployment.start_command("api", read_unit_command("api"))
        self.worker = deployment.start_command("worker", read_unit_command("worker"))
        api.wait_for_port(self._api_port)
        self.worker.wait_for_log("scheduler started")

    def add_reminders(self, count, channel=Channel.SMS, minutes_late=0, **columns):
        """Give `count` unused accounts one due reminder each, and return their phone numbers."""
        indexes = range(self._next_account_index, self._next_account_index + count)
        self._next_account_index = indexes.stop
        due_at = datetime.now(UTC).replace(microsecond=0) - timedelta(minutes=minutes_late)
        insert_reminders(self._engine, indexes, due_at, channels=[channel], **columns)
        return [get_phone(index) for index in indexes]

    def add_backlog(self, recipient_count, reminder_count=1):
        """Give an unused account overdue reminders to the same `recipient_count` contacts."""
        owner_id = select(User.id).filter_by(phone=get_phone(self._next_account_index)).scalar_subquery()
        contacts = [{"id": uuid4(), "phone": f"+447500{index:06}"} for index in range(recipient_count)]
        with self._engine.begin() as connection:
            connection.execute(
                insert(Contact).values(owner_id=owner_id, name="Member", time_zone="UTC"), contacts
            )
        contact_ids = [contact["id"] for contact in contacts]
        self.add_reminders(1, minutes_late=5, count_per_account=reminder_count, recipient_ids=contact_ids)

    def add_notice(self, text, is_reply):
        """Give an unused account a due notice, and return its phone number."""
        phone = get_phone(self._next_account_index)
        self._next_account_index += 1
        owner_id = select(User.id).filter_by(phone=phone).scalar_subquery()
        self.execute_statement(
            insert(OwnerNotice).values(
                owner_id=owner_id, text=text, due_at=datetime.now(UTC), is_reply=is_reply
            )
        )
        return phone

    def execute_statement(self, statement):
        with self._engine.begin() as connection:
            return connection.execute(statement)

    def wait_for_opening(self):
        query = select(Reminder.id).where(Reminder.next_due_at.is_not(None))
        wait_until(lambda: not self.execute_statement(query).first(), "every occurrence is opened")

    def wait_for_messages(self, phones):
        wait_until(lambda: set(phones) <= set(self.list_messaged_phones()), "the reminders reach the gateway")

    def list_messaged_phones(self):
        return [message.address for message in self.gateway.messages]

    def get_lag_seconds(self, stage):
        url, headers = (
            f"http://127.0.0.1:{self._api_port}/metrics",
            {"Authorization": f"Bearer {METRICS_TOKEN}"},
        )
        families = text_string_to_metric_families(
            httpx2.get(url, headers=headers, timeout=60, trust_env=False).text
        )
        [lag] = [family for family in families if family.name == "belfry_delivery_lag_seconds"]
        return next(sample.value for sample in lag.samples if sample.labels["stage"] == stage)

    def reset_state(self):
        # The engine locks occurrences in this order too.
        with self._engine.begin() as connection:
            connection.execute(select(Occurrence.id).order_by(Occurrence.id).with_for_update())
            connection.execute(delete(Reminder))
        self.gateway.release_responses()
        self.mailbox.is_hanging = False
        wait_until(lambda: not self.mailbox.held_count, "the mail server has responded")
        wait_until(lambda: not self.gateway.held_messages, "the gateway has responded")
        self.gateway.messages.clear()
        self.mailbox.clear()
