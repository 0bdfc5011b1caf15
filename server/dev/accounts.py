from pydantic import BaseModel

from belfry.accounts.models import User
from belfry.accounts.schemas import AccountUpdate
from belfry.accounts.service import create_user, set_verified_address, update_account
from belfry.core.runtime import Transaction


class AccountProfile(BaseModel):
    name: str = "Maya"
    email: str | None = "maya@example.com"
    phone: str | None = "+12025550100"
    base_currency: str = "EUR"
    time_zone: str = "Europe/London"


def create_verified_user(transaction: Transaction, profile: AccountProfile) -> User:
    """Create an account that has finished profile set-up, without a one-time code."""
    first_address, *other_addresses = filter(None, [profile.email, profile.phone])
    user = create_user(transaction, first_address)
    for address in other_addresses:
        set_verified_address(user, address)
    update = AccountUpdate.model_validate(profile.model_dump(include={"name", "base_currency", "time_zone"}))
    update_account(transaction, user, update)
    return user
