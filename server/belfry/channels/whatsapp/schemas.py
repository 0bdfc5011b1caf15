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


class WhatsAppReaction(BaseModel):
    message_id: Text
    emoji: str = ""
    """Empty when the sender removes a reaction."""


class WhatsAppMedia(BaseModel):
    caption: str = ""


class WhatsAppLocation(BaseModel):
    latitude: float
    longitude: float
    name: str = ""
    address: str = ""


class WhatsAppMessage(BaseModel):
    id: str
    sender_id: Text | None = Field(alias="from", default=None)
    timestamp: Instant
    type: str = ""
    text: WhatsAppText | None = None
    button: WhatsAppButton | None = None
    reaction: WhatsAppReaction | None = None
    image: WhatsAppMedia | None = None
    video: WhatsAppMedia | None = None
    document: WhatsAppMedia | None = None
    location: WhatsAppLocation | None = None
    context: WhatsAppContext | None = None


class WhatsAppError(BaseModel):
    code: int


class WhatsAppStatus(BaseModel):
    status: str
    biz_opaque_callback_data: str = ""
    errors: list[WhatsAppError] = []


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
