from uuid import UUID

from pydantic import Field

from belfry.channels.addresses import EmailAddress, PhoneNumber
from belfry.contacts.backups import Backup, BackupList
from belfry.core.pauses import PausableRecord
from belfry.core.schemas import Name, PartialSchema, RequestSchema, TimeZoneName


class ContactFields(RequestSchema):
    name: Name
    phone: PhoneNumber | None = None
    email: EmailAddress | None = None
    time_zone: TimeZoneName
    is_client: bool = False
    default_backups: BackupList = Field(default=[])


class ContactCreate(ContactFields):
    id: UUID


class ContactUpdate(ContactFields, PartialSchema):
    keeps_answers: bool = Field(
        exclude=True, description="Whether the previous `phone`, `email` and `time_zone` were correct."
    )


class ContactRecord(PausableRecord):
    id: UUID
    name: str
    phone: str | None
    email: str | None
    time_zone: str
    is_client: bool
    default_backups: list[Backup]
    is_phone_opted_out: bool
    is_email_opted_out: bool
