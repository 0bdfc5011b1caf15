from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass, field
from functools import cached_property
from itertools import count
from uuid import UUID, uuid4, uuid5

from httpx2 import Client, Request, Response
from sqlalchemy import delete, select

from belfry.accounts.auth.sessions import authenticate_token, create_session_token
from belfry.accounts.models import User
from belfry.channels.inbound import InboundReply
from belfry.core.database import Record
from belfry.core.protocols.channel_sender import Channel
from belfry.core.protocols.push_sender import NotificationKind
from belfry.core.runtime import Runtime
from belfry.money.expenses.models import Category
from belfry.money.spaces.members import add_user_to_space
from belfry.money.spaces.models import SpaceMember
from belfry.notes.models import Note, NoteVersion
from belfry.notes.schemas import NoteContent
from belfry.notes.service import add_collaborator
from belfry.notes.versions import save_version
from belfry.notifications.models import Notification
from belfry.reminders.delivery.models import Attempt, AttemptResult, Delivery, Occurrence
from belfry.reminders.delivery.sent_messages import SentMessage
from belfry.reminders.replies.models import Reply
from belfry.reminders.replies.receiving import receive_reply
from belfry.sync.cursors import INITIAL_CURSOR, issue_cursor, parse_cursor
from belfry.sync.models import SyncCounter
from belfry.teams.business.models import BusinessProfile
from dev.accounts import AccountProfile, create_verified_user
from dev.examples import accounts, links, money, planner, reminders
from dev.examples.catalogue import SESSION_EXAMPLES
from dev.examples.example import Example

CREATING_EXAMPLES = {example.creates: example for example in SESSION_EXAMPLES if example.creates}


@dataclass(frozen=True)
class ExampleServer:
    client: Client
    runtime: Runtime
    """Shares the server's database and secret key."""
    get_last_sms_text: Callable[[], str]
    _phone_indexes: Iterator[int] = field(default_factory=count)
    _amounts: Iterator[int] = field(default_factory=lambda: count(1200))

    def generate_amount(self) -> int:
        return next(self._amounts)

    def generate_phone(self) -> str:
        return f"+4474002{next(self._phone_indexes):05}"

    def create_user(self) -> User:
        profile = AccountProfile(email=None, phone=self.generate_phone())
        with self.runtime.begin_transaction() as transaction:
            return create_verified_user(transaction, profile)


class SampleRecords:
    """Sends examples in a new session of `user`, and creates the record of a placeholder on its first use."""

    def __init__(self, server: ExampleServer, user: User, values: Mapping[str, str] | None = None) -> None:
        self._server = server
        self._begin_transaction = server.runtime.begin_transaction
        self.user = user
        self.values = {"phone": str(user.phone), **(values or {})}
        with self._begin_transaction() as transaction:
            self.token = create_session_token(transaction, user, "Phone")

    def start_new_session(self) -> "SampleRecords":
        """Return the same user with another session and other records."""
        return SampleRecords(self._server, self.user)

    def get_value(self, placeholder: str) -> str:
        if placeholder not in self.values:
            self.values[placeholder] = self._create_value(placeholder)
        return self.values[placeholder]

    def build_request(self, example: Example, **overrides: str) -> Request:
        if example.creates == "profile_id":
            self._delete_business_profile()
        values = {
            "new_id": str(uuid4()),
            "new_phone": self._server.generate_phone(),
            "new_amount": str(self._server.generate_amount()),
            **overrides,
        }
        path, body = example.fill_placeholders(lambda name: values.get(name) or self.get_value(name))
        headers = {"Authorization": f"Bearer {self.token}", "Mutation-Id": str(uuid4()), **example.headers}
        return self._server.client.build_request(
            example.method, path, json=body, data=example.form, files=example.files, headers=headers
        )

    def send_example(self, example: Example, **overrides: str) -> Response:
        return self._server.client.send(self.build_request(example, **overrides))

    def _create_value(self, placeholder: str) -> str:
        if placeholder not in CREATING_EXAMPLES:
            return str(self._value_factories[placeholder]())
        record_id = str(uuid4())
        self.send_example(CREATING_EXAMPLES[placeholder], new_id=record_id).raise_for_status()
        return record_id

    @property
    def _value_factories(self) -> dict[str, Callable[[], object]]:
        """The placeholders that no example `creates`."""
        return {
            "attempt_id": self._create_attempt_id,
            "bill_payment_uuid": self._create_bill_payment_uuid,
            "claimable_member_id": self._create_claimable_member_id,
            "collaborator_id": self._create_collaborator_id,
            "completed_task_id": self._create_completed_task_id,
            "conflict_id": self._create_conflict_id,
            "debtor_member_id": self._create_debtor_member_id,
            "default_category_id": self._create_default_category_id,
            "duplicate_member_id": self._create_duplicate_member_id,
            "export_token": self._create_export_token,
            "invitation_code": self._create_invitation_code,
            "invitation_id": lambda: self._invitation["id"],
            "link_token": self._create_link_token,
            "mutation_id": self._create_mutation_id,
            "notification_id": self._create_notification_id,
            "occurrence_id": self._create_occurrence_id,
            "one_time_code": self._create_one_time_code,
            "own_member_id": self._create_own_member_id,
            "partner_member_id": self._create_partner_member_id,
            "received_code": self._create_received_code,
            "reply_id": self._create_reply_id,
            "session_id": self._create_session_id,
            "sync_cursor": self._create_sync_cursor,
            "trashed_note_id": self._create_trashed_note_id,
            "unconfirmed_alert_id": self._create_unconfirmed_alert_id,
        }

    def _find_id(self, model: type[Record], **columns: object) -> UUID:
        with self._begin_transaction() as transaction:
            return transaction.session.scalars(select(model.id).filter_by(**columns)).one()

    def _insert_record(self, record: Record) -> UUID:
        with self._begin_transaction() as transaction:
            transaction.session.add(record)
        return record.id

    def _delete_business_profile(self) -> None:
        """An account has at most one."""
        with self._begin_transaction() as transaction:
            transaction.session.execute(delete(BusinessProfile).filter_by(owner_id=self.user.id))

    def _open_occurrence(self, reminder_id: str) -> None:
        snooze = Example("POST", f"/reminders/{reminder_id}/snooze", reminders.SNOOZE)
        self.send_example(snooze).raise_for_status()

    @cached_property
    def _partner(self) -> "SampleRecords":
        return SampleRecords(self._server, self._server.create_user())

    @cached_property
    def _invitation(self) -> dict[str, str]:
        return dict(self.send_example(links.INVITE_TO_SPACE).raise_for_status().json())

    def _create_one_time_code(self) -> str:
        self.send_example(accounts.REQUEST_CODE).raise_for_status()
        return self._server.get_last_sms_text().split()[0]

    def _create_session_id(self) -> UUID:
        with self._begin_transaction() as transaction:
            return authenticate_token(transaction, create_session_token(transaction, self.user, "Tablet")).id

    def _create_mutation_id(self) -> str:
        mutation_id = str(uuid4())
        self.send_example(accounts.APPLY_MUTATION, new_id=mutation_id).raise_for_status()
        return mutation_id

    def _create_sync_cursor(self) -> str:
        """Return the cursor of a device that lacks one record of each of the largest entities."""
        with self._begin_transaction() as transaction:
            epoch, _sequence = parse_cursor(transaction, self.user.id, INITIAL_CURSOR)
            cursor = issue_cursor(
                transaction, epoch, transaction.session.get_one(SyncCounter, self.user.id).sequence
            )
        for placeholder in ("expense_id", "note_id", "task_id", "reminder_id"):
            self.get_value(placeholder)
        return cursor

    def _create_notification_id(self) -> UUID:
        now = self._server.runtime.clock.now()
        return self._insert_record(
            Notification(
                owner_id=self.user.id, kind=NotificationKind.SHARING, title="Hello", body="", created_at=now
            )
        )

    def _create_reply_id(self) -> UUID:
        runtime, token = self._server.runtime, self.get_value("link_token")
        receive_reply(
            runtime, InboundReply(Channel.SMS, token, None, f"Question {token}?", runtime.clock.now(), token)
        )
        return self._find_id(Reply, text=f"Question {token}?")

    def _create_attempt_id(self) -> UUID:
        return self._find_id(Attempt, token=self.get_value("link_token"))

    def _create_link_token(self) -> str:
        self._open_occurrence(self.get_value("reminder_id"))
        token = uuid4().hex
        attempt = Attempt(
            delivery_id=self._find_id(Delivery, contact_id=self.get_value("contact_id")),
            step=0,
            channel=Channel.SMS,
            address=self._server.generate_phone(),
            attempted_at=self._server.runtime.clock.now(),
            result=AttemptResult.DELIVERED,
            token=token,
        )
        self._insert_record(attempt)
        shared_columns = ("id", "channel", "address", "token", "delivery_id")
        self._insert_record(
            SentMessage(
                owner_id=self.user.id,
                sender_name=self.user.name,
                is_to_owner=False,
                first_line="",
                sent_at=attempt.attempted_at,
                **{name: getattr(attempt, name) for name in shared_columns},
            )
        )
        return token

    def _create_unconfirmed_alert_id(self) -> str:
        alert_id = self._create_value("alert_id")
        self._open_occurrence(alert_id)
        return alert_id

    def _create_occurrence_id(self) -> UUID:
        return self._find_id(Occurrence, reminder_id=self.get_value("unconfirmed_alert_id"))

    def _create_completed_task_id(self) -> str:
        task_id = self._create_value("task_id")
        self.send_example(planner.COMPLETE_TASK, task_id=task_id).raise_for_status()
        return task_id

    def _create_trashed_note_id(self) -> str:
        note_id = self._create_value("note_id")
        self.send_example(Example("PUT", f"/notes/{note_id}/trash")).raise_for_status()
        return note_id

    def _create_conflict_id(self) -> UUID:
        note_id = self.get_value("note_id")
        with self._begin_transaction() as transaction:
            note = transaction.session.get_one(Note, note_id)
            content = NoteContent.model_validate(note)
            save_version(transaction, note, content, merged_content=content)
        return self._find_id(NoteVersion, note_id=note_id, is_open_conflict=True)

    def _create_collaborator_id(self) -> UUID:
        note_id, user_id = self.get_value("note_id"), self._partner.user.id
        with self._begin_transaction() as transaction:
            add_collaborator(transaction.session, transaction.session.get_one(Note, note_id), user_id)
        return user_id

    def _create_own_member_id(self) -> UUID:
        return self._find_id(SpaceMember, space_id=self.get_value("space_id"), user_id=self.user.id)

    def _create_partner_member_id(self) -> UUID:
        space_id, user = UUID(self.get_value("space_id")), self._partner.user
        with self._begin_transaction() as transaction:
            return add_user_to_space(transaction, space_id, user).id

    def _create_debtor_member_id(self) -> str:
        """Uses another space, so that no other example changes the debt."""
        records = self.start_new_session()
        records.values["member_id"] = records.get_value("partner_member_id")
        records.get_value("expense_id")
        return records.values["member_id"]

    def _create_duplicate_member_id(self) -> str:
        """A merge deletes this member, so it cannot be the `member_id` that other examples share."""
        return self._create_value("member_id")

    def _create_default_category_id(self) -> UUID:
        return self._find_id(Category, space_id=self.get_value("space_id"), name="Groceries")

    def _create_bill_payment_uuid(self) -> UUID:
        return uuid5(UUID(self.get_value("bill_id")), money.DATE)

    def _create_export_token(self) -> str:
        url: str = self.send_example(money.CREATE_EXPORT).raise_for_status().json()["url"]
        return url.rpartition("/")[2]

    def _create_invitation_code(self) -> str:
        return self._invitation["url"].rpartition("/")[2]

    def _create_received_code(self) -> str:
        return self._partner.get_value("invitation_code")

    def _create_claimable_member_id(self) -> str:
        return self._partner.get_value("member_id")
