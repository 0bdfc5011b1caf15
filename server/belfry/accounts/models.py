from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from belfry.channels.models import build_opt_out_condition
from belfry.core.database import Record, create_enum_type
from belfry.core.protocols.channel_sender import Channel


class User(Record):
    """An account. `email` and `phone` hold verified addresses only; `name` is null until profile set-up."""

    __tablename__ = "users"

    email: Mapped[str | None] = mapped_column(unique=True)
    phone: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str | None]
    base_currency: Mapped[str] = mapped_column(default="USD")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    default_channels: Mapped[list[Channel]] = mapped_column(
        ARRAY(create_enum_type(Channel)), default=lambda: [Channel.PUSH]
    )
    created_at: Mapped[datetime]

    @declared_attr
    @classmethod
    def is_phone_opted_out(cls) -> Mapped[bool]:
        return column_property(build_opt_out_condition(cls.phone, cls.id), deferred=True)

    @declared_attr
    @classmethod
    def is_email_opted_out(cls) -> Mapped[bool]:
        return column_property(build_opt_out_condition(cls.email, cls.id), deferred=True)

    @property
    def addresses(self) -> list[str]:
        return [address for address in (self.email, self.phone) if address]

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.time_zone)).date()
