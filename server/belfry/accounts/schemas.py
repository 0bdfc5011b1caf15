from datetime import datetime
from uuid import UUID

from belfry.channels.schemas import ChannelList
from belfry.core.protocols.channel_sender import Channel
from belfry.core.schemas import CurrencyCode, Name, PartialSchema, ResponseSchema, TimeZoneName


class UserRecord(ResponseSchema):
    id: UUID
    email: str | None
    phone: str | None
    name: str | None
    base_currency: str
    time_zone: str
    default_channels: list[Channel]
    created_at: datetime
    is_phone_opted_out: bool
    is_email_opted_out: bool


class AccountUpdate(PartialSchema):
    name: Name
    base_currency: CurrencyCode
    time_zone: TimeZoneName
    default_channels: ChannelList
