from belfry.accounts.models import User
from belfry.accounts.schemas import AccountUpdate
from belfry.core.runtime import Transaction
from belfry.money.expenses.base_currency import change_base_currency
from belfry.money.spaces.members import rename_user_members


def apply_account_update(transaction: Transaction, user: User, update: AccountUpdate) -> None:
    if "base_currency" in update.model_fields_set:
        change_base_currency(transaction, user, update.base_currency)
    if "name" in update.model_fields_set:
        rename_user_members(transaction.session, user.id, update.name)
