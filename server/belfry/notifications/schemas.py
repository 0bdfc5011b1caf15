from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from belfry.core.protocols.push_sender import NotificationKind
from belfry.core.schemas import Instant, RequestSchema, ResponseSchema


class NotificationRecord(ResponseSchema):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    link: str | None
    device_key: str | None
    created_at: datetime
    read_at: datetime | None


class MarkReadRequest(RequestSchema):
    notification_ids: list[UUID] = Field(max_length=5000)


class DeviceTrigger(RequestSchema):
    """A reminder's notification that a device has scheduled or displayed."""

    occurrence_id: UUID
    is_backup: bool
    fire_at: Instant
    is_shown: bool


class DeviceReport(RequestSchema):
    allows_notifications: bool
    is_app_open: bool
    cursor: str | None = Field(pattern=r"^[0-9a-f.]{1,64}$")
    scheduled_until: Instant | None = Field(description="Null if every future notification is scheduled.")
    triggers: list[DeviceTrigger] = Field(max_length=500)


class DeviceReportResponse(BaseModel):
    has_other_notifying_device: bool
