from datetime import datetime
from uuid import UUID

from pydantic import Field

from belfry.core.push_sender import NotificationKind
from belfry.core.schemas import RequestSchema, ResponseSchema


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
