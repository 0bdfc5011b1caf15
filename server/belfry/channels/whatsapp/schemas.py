"""The parts of a webhook event that Belfry reads. Other fields and event types are ignored."""

from pydantic import BaseModel, Field

from belfry.core.schemas import Instant, Text


class WhatsAppText(BaseModel):
    body: str


class WhatsAppButton(BaseModel):
    payload: str


class WhatsAppContext(BaseModel):
    id: Text | None = None
    """The id of the quoted message. A forwarded message has a context without one."""


class WhatsAppMessage(BaseModel):
    id: str
    sender_id: str = Field(alias="from", default="")
    timestamp: Instant
    text: WhatsAppText | None = None
    button: WhatsAppButton | None = None
    context: WhatsAppContext | None = None


class WhatsAppStatus(BaseModel):
    status: str
    biz_opaque_callback_data: str = ""


class WhatsAppMetadata(BaseModel):
    phone_number_id: str


class WhatsAppChangeValue(BaseModel):
    metadata: WhatsAppMetadata | None = None
    messages: list[WhatsAppMessage] = []
    statuses: list[WhatsAppStatus] = []


class WhatsAppChange(BaseModel):
    value: WhatsAppChangeValue


class WhatsAppEntry(BaseModel):
    changes: list[WhatsAppChange] = []


class WhatsAppEvent(BaseModel):
    entry: list[WhatsAppEntry] = []
