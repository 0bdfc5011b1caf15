"""A list of backups: the people who are alerted, in order, when a contact does not answer a reminder."""

from collections.abc import Sequence
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, PlainSerializer, model_validator
from pydantic_core import PydanticCustomError
from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.channels.schemas import ChannelList
from belfry.contacts.models import Contact, StoredBackup
from belfry.core.protocols.channel_sender import Channel
from belfry.core.records import get_owned_records
from belfry.core.schemas import RequestSchema

MAX_BACKUP_COUNT = 5


class Backup(RequestSchema):
    # A JSONB column cannot store a UUID object.
    contact_id: Annotated[UUID, PlainSerializer(str)] | None = Field(description="Null for the owner.")
    channels: ChannelList

    @model_validator(mode="after")
    def reject_push_to_contact(self) -> Self:
        if self.contact_id and Channel.PUSH in self.channels:
            raise PydanticCustomError("push_only_for_contacts", "channel=push cannot reach contact_id")
        return self


def _validate_unique_backups(backups: list[Backup]) -> list[Backup]:
    if len({backup.contact_id for backup in backups}) < len(backups):
        raise PydanticCustomError("duplicate_backup", "expected each contact_id at most once")
    return backups


BackupList = Annotated[
    list[Backup], Field(max_length=MAX_BACKUP_COUNT), AfterValidator(_validate_unique_backups)
]


def get_backup_contact_id(backup: StoredBackup) -> UUID | None:
    return UUID(backup["contact_id"]) if backup["contact_id"] else None


def list_backup_contact_ids(backups: Sequence[StoredBackup]) -> list[UUID]:
    return [contact_id for backup in backups if (contact_id := get_backup_contact_id(backup))]


def exclude_backup(backups: Sequence[StoredBackup], contact_id: UUID) -> list[StoredBackup]:
    return [backup for backup in backups if get_backup_contact_id(backup) != contact_id]


def validate_backup_contacts(
    session: Session, owner_id: UUID, backups: Sequence[StoredBackup], field: str
) -> None:
    if contact_ids := list_backup_contact_ids(backups):
        get_owned_records(session, Contact, owner_id, contact_ids, field)


def remove_default_backup(session: Session, deleted_contact: Contact) -> None:
    query = select(Contact).where(
        Contact.owner_id == deleted_contact.owner_id,
        Contact.default_backups.contains([{"contact_id": str(deleted_contact.id)}]),
    )
    for contact in session.scalars(query.order_by(Contact.id).with_for_update(key_share=True, of=Contact)):
        contact.default_backups = exclude_backup(contact.default_backups, deleted_contact.id)
