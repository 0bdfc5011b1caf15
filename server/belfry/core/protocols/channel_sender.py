from collections.abc import Awaitable, Callable
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Protocol
from uuid import UUID, uuid4


class Channel(StrEnum):
    PUSH = "push"
    SMS = "sms"
    WHATSAPP = "whatsapp"
    EMAIL = "email"
    VOICE = "voice"


TEXT_CHANNELS = (Channel.SMS, Channel.WHATSAPP, Channel.EMAIL)


class RecipientAction(StrEnum):
    ACKNOWLEDGE = "acknowledge"
    DECLINE = "decline"
    SNOOZE = "snooze"
    OPT_OUT = "opt_out"
    OPT_IN = "opt_in"


class ResponseKind(StrEnum):
    """What a message asks its recipient for."""

    DONE = "done"
    YES_OR_NO = "yes_or_no"
    NONE = "none"


class FailureReason(StrEnum):
    TIMEOUT = "timeout"
    """The outcome is unknown: the message may have arrived."""
    GATEWAY_UNAVAILABLE = "gateway_unavailable"
    """Transient: the gateway did not take the message, so a retry cannot duplicate it."""
    REJECTED = "rejected"
    BUSY = "busy"
    NO_ANSWER = "no_answer"


@dataclass(frozen=True, slots=True)
class TaskSummaryRow:
    title: str
    caption: str


@dataclass(frozen=True, slots=True)
class TaskSummary:
    open_count: int
    rows: list[TaskSummaryRow]
    """The first of the `open_count` tasks."""


@dataclass(frozen=True, slots=True)
class ReminderItem:
    """One of the reminders that share a message."""

    reply_number: int
    title: str
    body: str | None

    @property
    def text(self) -> str:
        return " - ".join(filter(None, [f"{self.reply_number}. {self.title}", self.body]))


class BackupReason(StrEnum):
    """Why a backup is alerted. Each value is the text that precedes the recipients' names."""

    NO_ANSWER = "No answer from"
    UNREACHABLE = "Couldn't reach"
    PARTLY_UNREACHABLE = "Not confirmed for"
    RETRACTION = "No longer confirmed for"
    """The backup had a follow-up, and that confirmation was undone."""


@dataclass(frozen=True, slots=True)
class BackupContent:
    """The recipients whom a backup is asked to check on."""

    names: str
    addresses: tuple[tuple[str, str], ...]
    """Each one's name, with their phone number or else their e-mail address."""
    is_follow_up: bool = False
    """True if they have confirmed since the backup was alerted."""
    reason: BackupReason = BackupReason.NO_ANSWER

    @property
    def heading(self) -> str:
        if self.is_follow_up:
            return f"Now confirmed for {self.names}"
        return f"{self.reason} {self.names}"

    @property
    def address_text(self) -> str:
        return ", ".join(f"{name} ({address})" for name, address in self.addresses) or self.names


@dataclass(frozen=True, slots=True)
class ReminderContent:
    """The parts of a reminder, for the channels that do their own layout (e-mail, WhatsApp, voice)."""

    sender_name: str | None
    """`None` when users remind themselves."""
    title: str
    body: str | None
    time_text: str
    """The scheduled time, formatted in the recipient's time zone."""
    token: str
    acknowledge_url: str
    opt_out_url: str
    task_summary: TaskSummary | None = None
    is_alert: bool = False
    """True for a team alert, whose message is its body."""
    introduction: str | None = None
    """Explains Belfry in the first message to an address."""
    response_kind: ResponseKind = ResponseKind.DONE
    calendar_file: str | None = None
    """An iCalendar attachment for an e-mail."""
    items: tuple[ReminderItem, ...] = ()
    """Set if a recipient's message carries several reminders. `title` then counts them."""
    backup: BackupContent | None = None
    offers_snooze: bool = True
    """False for a call after whose snooze nothing could be sent."""


@dataclass(frozen=True, slots=True)
class ConversationContent:
    """Lets the recipient answer a free-text message or opt out from it."""

    token: str
    opt_out_url: str


@dataclass(frozen=True, slots=True)
class InvitationContent:
    url: str
    opt_out_url: str
    validity_days: int


@dataclass(frozen=True, slots=True)
class OutboundMessage:
    channel: Channel
    address: str
    subject: str
    text: str
    """The complete plain text, with any link and STOP line."""
    reminder: ReminderContent | None = None
    invitation: InvitationContent | None = None
    conversation: ConversationContent | None = None
    one_time_code: str | None = None
    validity_minutes: int = 120
    id: UUID = field(default_factory=uuid4)
    """The id that receipts refer to: for a reminder, the id of its attempt."""


@dataclass(frozen=True, slots=True)
class SendResult:
    provider_ref: str
    is_delivered: bool = False
    """True only with proof of delivery, such as an answered call."""
    action: RecipientAction | None = None
    """The recipient's response during a call."""
    provider_address: str | None = None
    """The gateway's own id of the recipient: WhatsApp's `wa_id`, which can differ from the number."""
    is_delayed: bool = False
    """True if the gateway has queued the message because its link to the carrier is down."""
    reply_numbers: tuple[int, ...] = ()
    """The reminders of a shared call that `action` applies to; empty for all."""


class SendError(Exception):
    def __init__(self, reason: FailureReason, detail: str) -> None:
        super().__init__(detail)
        self.reason = reason


class ThrottledError(SendError):
    """The gateway works, but asks for the message to be sent later."""

    def __init__(self, detail: str) -> None:
        super().__init__(FailureReason.GATEWAY_UNAVAILABLE, detail)


SendMessage = Callable[[OutboundMessage], Awaitable[SendResult]]


class ChannelSender(Protocol):
    max_concurrency: int
    timeout_seconds: float

    def connect(self) -> AbstractAsyncContextManager[SendMessage]:
        """Open the resources for one batch and yield a function that sends or raises `SendError`."""
