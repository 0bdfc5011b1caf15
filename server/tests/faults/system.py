from collections import Counter
from dataclasses import replace
from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from belfry.accounts.models import User
from belfry.core.protocols.channel_sender import Channel
from belfry.entrypoints.production import create_runtime
from belfry.reminders.delivery.actions.owner_actions import acknowledge_occurrence
from belfry.reminders.delivery.models import AttemptResult, Occurrence
from belfry.reminders.delivery.schemas import AcknowledgeRequest
from belfry.reminders.models import Reminder
from benchmarks.harness.dataset import count_attempts, get_phone, insert_accounts, insert_reminders
from benchmarks.harness.processes import wait_until
from tests.faults.clock import FileClock

ENTRYPOINT = "tests.faults.entrypoint"
ACCOUNT_COUNT = 1000
BURST_SIZE = 600
ANSWERED_BEFORE_FAULT = 100
CONNECTIONS_PER_PROCESS = 10
SMS_PROCESS_COUNT = 2


class System:
    """A running scheduler and workers, and the reminders that a test gives them."""

    def __init__(self, deployment):
        self._deployment = deployment
        self._next_account_index = 0
        self.services = deployment.services
        self.gateway = deployment.gateway
        self.clock = FileClock(deployment.directory)
        self.runtime = replace(create_runtime(deployment.settings), clock=self.clock)

        insert_accounts(deployment.engine, ACCOUNT_COUNT, self.clock.now())
        deployment.environment["KANNEL_MAX_CONNECTIONS"] = str(CONNECTIONS_PER_PROCESS)
        self.scheduler = deployment.start_module(ENTRYPOINT)
        self.start_worker("delivery")
        self.sms_worker = self.start_worker("sms", SMS_PROCESS_COUNT)

    def start_worker(self, queues, process_count=1):
        return self._deployment.start_worker(ENTRYPOINT, queues, process_count)

    def add_reminders(self, count, channel=Channel.SMS, due_in=timedelta(0)):
        """Give `count` unused accounts one reminder each, and return their phone numbers."""
        indexes = range(self._next_account_index, self._next_account_index + count)
        self._next_account_index = indexes.stop
        due_at = self.clock.now().replace(microsecond=0) + due_in
        insert_reminders(self._deployment.engine, indexes, due_at, channels=[channel])
        return {get_phone(index) for index in indexes}

    def start_burst(self):
        """Stall the gateway during a burst: messages are then recorded, in flight, leased and unclaimed."""
        self.gateway.hold_responses(after_count=ANSWERED_BEFORE_FAULT)
        phones = self.add_reminders(BURST_SIZE)
        connection_count = CONNECTIONS_PER_PROCESS * SMS_PROCESS_COUNT
        wait_until(lambda: len(self.gateway.held_messages) >= connection_count, "every connection is in use")
        self.wait_for_accepted_attempts(ANSWERED_BEFORE_FAULT)
        wait_until(lambda: self.count_occurrences() == BURST_SIZE, "every occurrence is opened")
        return phones

    def acknowledge_reminders(self, phones):
        with self.runtime.begin_transaction() as transaction:
            query = select(Reminder).join(Reminder.owner).where(User.phone.in_(phones))
            for reminder in transaction.session.scalars(
                query.with_for_update(key_share=True, of=Reminder)
            ).all():
                local_date = reminder.due_at.astimezone(ZoneInfo(reminder.time_zone)).date()
                acknowledge_occurrence(transaction, reminder, AcknowledgeRequest(local_date=str(local_date)))

    def count_occurrences(self):
        with self._deployment.engine.connect() as connection:
            return connection.scalar(select(func.count(Occurrence.id)))

    def count_attempts(self, result):
        return count_attempts(self._deployment.engine, result)

    def wait_for_accepted_attempts(self, count):
        wait_until(
            lambda: self.count_attempts(AttemptResult.QUEUED) == count, f"{count} attempts are accepted"
        )

    def wait_for_messages(self, phones):
        """Wait until each of `phones` has a message and every result is recorded."""
        wait_until(lambda: phones <= self.get_messaged_phones(), "every reminder reaches the gateway")
        wait_until(lambda: not self.count_attempts(AttemptResult.SENDING), "every result is recorded")

    def get_messaged_phones(self):
        return {message.address for message in self.gateway.messages}

    def get_phones_in_flight(self):
        return {message.address for message in self.gateway.held_messages}

    def count_messages(self):
        return Counter(message.address for message in self.gateway.messages)
