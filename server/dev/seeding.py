import pkgutil
from importlib import import_module

from belfry.accounts.models import User
from belfry.core.runtime import Transaction
from dev import seeds


def seed_account(transaction: Transaction, user: User) -> None:
    """Call `seed_records` of every module in `dev.seeds`, in alphabetical order."""
    for module in pkgutil.iter_modules(seeds.__path__, prefix="dev.seeds."):
        import_module(module.name).seed_records(transaction, user)
        transaction.session.flush()
