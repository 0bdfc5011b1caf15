from belfry.expenses.models import Category, Expense, Settlement
from belfry.expenses.schemas import CategoryRecord, ExpenseRecord, SettlementRecord
from belfry.spaces.access import create_space_entity

ENTITIES = [
    create_space_entity(Category, CategoryRecord),
    create_space_entity(Expense, ExpenseRecord),
    create_space_entity(Settlement, SettlementRecord),
]
