from uuid import UUID

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.core.records import apply_update, get_owned_record, lock_rows
from belfry.core.runtime import Transaction
from belfry.teams.business.models import BusinessProfile
from belfry.teams.business.schemas import BusinessProfileCreate, BusinessProfileUpdate
from belfry.teams.business.sender_names import update_upcoming_sender_names


def create_profile(transaction: Transaction, owner_id: UUID, fields: BusinessProfileCreate) -> None:
    """If another device has created the account's profile meanwhile, update that one."""
    session = transaction.session
    lock_rows(session, User, User.id == owner_id)
    if profile := session.scalar(select(BusinessProfile).filter_by(owner_id=owner_id)):
        profile.name, profile.category = fields.name, fields.category
    else:
        session.add(BusinessProfile(owner_id=owner_id, **fields.model_dump()))
    update_upcoming_sender_names(session, owner_id)


def update_profile(
    transaction: Transaction, owner_id: UUID, profile_id: UUID, update: BusinessProfileUpdate
) -> None:
    apply_update(get_owned_record(transaction.session, BusinessProfile, owner_id, profile_id), update)
    update_upcoming_sender_names(transaction.session, owner_id)


def delete_profile(transaction: Transaction, owner_id: UUID, profile_id: UUID) -> None:
    transaction.session.delete(get_owned_record(transaction.session, BusinessProfile, owner_id, profile_id))
    update_upcoming_sender_names(transaction.session, owner_id)
