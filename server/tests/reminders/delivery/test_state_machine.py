"""Random answers of two recipients and two backups. Each message is compared with the stored deliveries."""

import os
import re
from collections import Counter, namedtuple
from datetime import timedelta

import hypothesis
from hypothesis import strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import func, select

from belfry.reminders.delivery.models import Delivery, DeliveryRole
from dev.databases import delete_all_rows, delete_redis_keys
from tests.delivery_driver import DeliveryDriver
from tests.reminders.helpers import DAD_PHONE, DUE_AT, MUM_PHONE, TOM_PHONE, apply_action

EXAMPLE_COUNT = int(os.environ.get("BACKUP_EXAMPLE_COUNT", "4"))
PHONES = {"Dad": DAD_PHONE, "Mum": MUM_PHONE, "Tom": TOM_PHONE, "Ann": "+447400777999"}
NAMES_BY_PHONE = {phone: name for name, phone in PHONES.items()}
CONFIRMED_STATUSES = ("acknowledged", "stopped")
RECIPIENTS = strategies.sampled_from(["Dad", "Mum"])
MINUTES = strategies.sampled_from([1, 2, 3, 6, 11])
MAX_ESCALATION_MINUTES = 70

Alert = namedtuple("Alert", "recipients failure_count")
"""The backups start again whenever a recipient's channels end, which `failure_count` counts."""


def find_recipients(text):
    return re.findall("Dad|Mum", text)


class BackupMachine(RuleBasedStateMachine):
    def __init__(self, runtime, account, statistics):
        super().__init__()
        self.runtime, self.account, self.statistics = runtime, account, statistics
        self.driver = DeliveryDriver(runtime)
        self.contact_ids = {
            name: account.create_record("/contacts", name=name, phone=phone, time_zone="UTC")
            for name, phone in PHONES.items()
        }
        self.statuses = {}
        self.failure_count = 0
        self.paused_recipients = set()
        self.reported_recipients = set()
        self.undoable_reply_ids = []
        # Pairs are `(backup, recipient)`: named in any follow-up, last in an alert, or last in a follow-up.
        self.announced_pairs = set()
        self.alerted_pairs = set()
        self.confirmed_pairs = set()
        self.last_alerts = {}

    @initialize(is_one_enough=strategies.sampled_from([False, False, False, True]), minutes=MINUTES)
    def create_reminder(self, is_one_enough, minutes):
        self.reminder_id = self.account.create_record(
            "/reminders",
            title="Tablets",
            due_at=DUE_AT,
            time_zone="UTC",
            channels=["sms"],
            escalation_minutes=5,
            recipient_ids=[self.contact_ids["Dad"], self.contact_ids["Mum"]],
            includes_owner=False,
            is_one_acknowledgement_enough=is_one_enough,
            backups=[{"contact_id": self.contact_ids[name], "channels": ["sms"]} for name in ("Tom", "Ann")],
        )
        self.advance_clock(minutes)

    @rule(recipient=RECIPIENTS, minutes=MINUTES)
    def confirm_reminder(self, recipient, minutes):
        self.reply_as_recipient(recipient, "DONE")
        self.advance_clock(minutes)

    @rule(recipient=RECIPIENTS, text=strategies.sampled_from(["in 10 min", "in 30 min"]), minutes=MINUTES)
    def snooze_reminder(self, recipient, text, minutes):
        self.reply_as_recipient(recipient, text)
        self.advance_clock(minutes)

    @precondition(lambda self: self.undoable_reply_ids)
    @rule(index=strategies.sampled_from([-1, 0]), minutes=MINUTES)
    def undo_reply(self, index, minutes):
        self.account.post(f"/replies/{self.undoable_reply_ids.pop(index)}/review", {"decision": "not_done"})
        self.advance_clock(minutes)

    @precondition(lambda self: self.alerted_pairs)
    @rule(index=strategies.sampled_from([-1, 0]), text=strategies.sampled_from(["ok", "no"]), minutes=MINUTES)
    def reply_as_backup(self, index, text, minutes):
        backup, _recipient = sorted(self.alerted_pairs)[index]
        self.driver.send_reply(PHONES[backup], text)
        self.advance_clock(minutes)

    @precondition(lambda self: self.alerted_pairs)
    @rule(minutes=MINUTES)
    def mark_done_and_undo(self, minutes):
        apply_action(self.account, self.reminder_id, "acknowledge")
        self.advance_clock(minutes)
        apply_action(self.account, self.reminder_id, "restore")
        self.advance_clock(1)

    @precondition(lambda self: self.undoable_reply_ids)
    @rule(is_one_enough=strategies.booleans())
    def change_required_answers(self, is_one_enough):
        self.account.patch(f"/reminders/{self.reminder_id}", {"is_one_acknowledgement_enough": is_one_enough})
        self.advance_clock(1)

    @precondition(lambda self: self.alerted_pairs and not self.paused_recipients)
    @rule(recipient=RECIPIENTS)
    def pause_recipient(self, recipient):
        assert self.account.post(f"/contacts/{self.contact_ids[recipient]}/pause", {"until": None}).is_success
        self.paused_recipients.add(recipient)
        if any(status in CONFIRMED_STATUSES for status in self.statuses.values()):
            # A pause sends no follow-up for an earlier confirmation.
            self.last_alerts.clear()
        self.advance_clock(1)

    def teardown(self):
        """After the last channel, each unanswered recipient is reported and none counts as confirmed."""
        self.advance_clock(MAX_ESCALATION_MINUTES)
        assert self.get_unanswered_recipients() <= self.reported_recipients
        assert not self.get_unanswered_recipients() & {recipient for _, recipient in self.confirmed_pairs}

    def reply_as_recipient(self, recipient, text):
        self.driver.send_reply(PHONES[recipient], text)
        reply = max(self.account.list_records("replies"), key=lambda reply: reply["received_at"])
        if reply["outcome"] in ("confirmed", "snoozed"):
            self.undoable_reply_ids.append(reply["id"])

    def advance_clock(self, minutes):
        """Stop at each due step, so that a message is compared with the state in which it was sent."""
        now = self.runtime.clock.now()
        end_at = now + timedelta(minutes=minutes)
        self.check_messages(now)
        while now < end_at:
            now = min(self.load_next_step_time() or end_at, end_at)
            self.check_messages(now)
        self.check_missing_follow_ups()

    def check_messages(self, now):
        messages = self.driver.run_at(now.isoformat())
        previous_statuses, self.statuses = self.statuses, self.load_statuses()
        self.failure_count += sum(
            previous_statuses.get(name) == "active" for name in self.get_unanswered_recipients()
        )
        for message in messages:
            name = NAMES_BY_PHONE.get(message.address)
            if name is None:
                self.check_owner_notice(message.text)
            elif name in self.statuses:
                self.check_reminder(name)
            elif "Now confirmed" in message.subject:
                self.check_follow_up(name, message.subject)
            else:
                self.check_alert(name, message.subject)

    def check_reminder(self, recipient):
        assert self.statuses[recipient] == "active"
        self.reported_recipients.discard(recipient)

    def check_owner_notice(self, text):
        for recipient in find_recipients(" ".join(re.findall("(.*) didn't confirm", text))):
            assert self.statuses[recipient] not in CONFIRMED_STATUSES
            self.reported_recipients.add(recipient)
        for backup, names in re.findall("(Tom|Ann) is checking on (.*)", text):
            pairs = {(backup, recipient) for recipient in find_recipients(names)}
            assert pairs <= self.alerted_pairs | self.confirmed_pairs

    def check_follow_up(self, backup, subject):
        pairs = {(backup, recipient) for recipient in find_recipients(subject)}
        assert pairs & self.alerted_pairs
        assert all(self.statuses[recipient] in CONFIRMED_STATUSES for _, recipient in pairs)
        self.alerted_pairs -= pairs
        self.confirmed_pairs |= pairs
        self.announced_pairs |= pairs
        self.last_alerts.pop(backup, None)
        self.statistics["follow_ups"] += 1

    def check_alert(self, backup, subject):
        recipients = set(find_recipients(subject))
        pairs = {(backup, recipient) for recipient in recipients}
        assert recipients <= self.get_unanswered_recipients()
        assert self.last_alerts.get(backup) != Alert(recipients, self.failure_count)
        if "No longer confirmed" in subject:
            assert pairs & self.confirmed_pairs
            assert pairs <= self.announced_pairs
        self.alerted_pairs |= pairs
        self.confirmed_pairs -= pairs
        self.reported_recipients |= recipients
        self.last_alerts[backup] = Alert(recipients, self.failure_count)
        self.statistics["alerts"] += 1

    def check_missing_follow_ups(self):
        """A follow-up says that no check is needed, so it waits while a recipient is unanswered."""
        if self.get_unanswered_recipients():
            return
        is_confirmed = all(status in CONFIRMED_STATUSES for status in self.statuses.values())
        for backup, recipient in self.alerted_pairs:
            last_alert = self.last_alerts.get(backup)
            if is_confirmed or (last_alert and recipient in last_alert.recipients):
                assert self.statuses[recipient] not in CONFIRMED_STATUSES

    def get_unanswered_recipients(self):
        return {
            name for name, status in self.statuses.items() if status == "exhausted"
        } - self.paused_recipients

    def load_statuses(self):
        query = select(Delivery.recipient_name, Delivery.status).filter_by(role=DeliveryRole.RECIPIENT)
        with self.runtime.engine.connect() as connection:
            return dict(connection.execute(query).all())

    def load_next_step_time(self):
        query = select(func.min(Delivery.due_at)).where(Delivery.due_at > self.runtime.clock.now())
        with self.runtime.engine.connect() as connection:
            return connection.scalar(query)


def test_backups_and_the_owner_are_told_who_has_not_confirmed(runtime, settings, create_account, caplog):
    statistics = Counter()

    def create_machine():
        delete_all_rows(runtime.engine)
        delete_redis_keys(settings)
        runtime.clock.set_time(DUE_AT)
        return BackupMachine(runtime, create_account("Maya", phone="+447400100000"), statistics)

    run_state_machine_as_test(
        create_machine,
        settings=hypothesis.settings(
            derandomize=True,
            max_examples=EXAMPLE_COUNT,
            stateful_step_count=10,
            deadline=None,
            database=None,
            phases=[hypothesis.Phase.generate],
            report_multiple_bugs=False,
            suppress_health_check=[hypothesis.HealthCheck.too_slow],
        ),
    )

    assert min(statistics["alerts"], statistics["follow_ups"]) > 0
    assert "batch failed" not in caplog.text
