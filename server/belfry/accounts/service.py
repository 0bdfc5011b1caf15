from sqlalchemy import or_, select

from belfry.accounts.models import User
from belfry.accounts.schemas import AccountUpdate
from belfry.channels.addresses import is_email_address
from belfry.errors import ConflictError
from belfry.expenses.base_currency import change_base_currency
from belfry.records import apply_update
from belfry.reminders.validation import validate_channels
from belfry.runtime import Transaction
from belfry.spaces.members import rename_user_members
from belfry.spaces.service import create_personal_space
from belfry.sync.models import SyncCounter


def find_user_by_address(transaction: Transaction, address: str) -> User | None:
    return transaction.session.scalar(select(User).where(or_(User.email == address, User.phone == address)))


def create_user(transaction: Transaction, verified_address: str) -> User:
    user = User(created_at=transaction.now)
    set_verified_address(transaction, user, verified_address)
    transaction.session.add(user)
    transaction.session.flush()
    transaction.session.add(SyncCounter(user_id=user.id))
    create_personal_space(transaction, user)
    return user


def set_verified_address(transaction: Transaction, user: User, address: str) -> None:
    if find_user_by_address(transaction, address) not in (None, user):
        raise ConflictError("address_in_use", f"address={address} belongs to another account", "address")
    if is_email_address(address):
        user.email = address
    else:
        user.phone = address


def update_account(transaction: Transaction, user: User, update: AccountUpdate) -> None:
    if "base_currency" in update.model_fields_set:
        change_base_currency(transaction, user, update.base_currency)
    if "name" in update.model_fields_set:
        rename_user_members(transaction.session, user.id, update.name)
    if "default_channels" in update.model_fields_set:
        validate_channels(transaction, user, set(update.default_channels) - set(user.default_channels))
    apply_update(user, update)
