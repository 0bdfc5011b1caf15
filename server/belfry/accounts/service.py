from collections.abc import Callable, Sequence
from dataclasses import dataclass

from sqlalchemy import or_, select

from belfry.accounts.models import User
from belfry.accounts.schemas import AccountUpdate
from belfry.channels.addresses import is_email_address
from belfry.core.errors import ConflictError
from belfry.core.records import apply_update
from belfry.core.runtime import Transaction
from belfry.sync.models import SyncCounter


@dataclass(frozen=True)
class AccountHooks:
    after_create: Callable[[Transaction, User], object]
    before_update: Sequence[Callable[[Transaction, User, AccountUpdate], None]]


def find_user_by_address(transaction: Transaction, address: str) -> User | None:
    return transaction.session.scalar(select(User).where(or_(User.email == address, User.phone == address)))


def create_user(transaction: Transaction, verified_address: str) -> User:
    user = User(created_at=transaction.now)
    set_verified_address(user, verified_address)
    transaction.session.add(user)
    transaction.session.flush()
    transaction.session.add(SyncCounter(user_id=user.id))
    transaction.runtime.get_hooks(AccountHooks).after_create(transaction, user)
    return user


def validate_unused_address(transaction: Transaction, address: str) -> None:
    if find_user_by_address(transaction, address):
        raise ConflictError("address_in_use", f"address={address} belongs to another account", "address")


def set_verified_address(user: User, address: str) -> None:
    if is_email_address(address):
        user.email = address
    else:
        user.phone = address


def update_account(transaction: Transaction, user: User, update: AccountUpdate) -> None:
    for hook in transaction.runtime.get_hooks(AccountHooks).before_update:
        hook(transaction, user, update)
    apply_update(user, update)
