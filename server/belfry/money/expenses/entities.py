from typing import Any

from belfry.money.expenses.models import Category, Expense, Settlement
from belfry.money.expenses.schemas import CategoryRecord, ExpenseRecord, SettlementRecord
from belfry.money.spaces.access import create_space_entity
from belfry.sync.registry import SyncEntity

ENTITIES: list[SyncEntity[Any]] = [
    create_space_entity(Category, CategoryRecord),
    create_space_entity(Expense, ExpenseRecord),
    create_space_entity(Settlement, SettlementRecord),
]
