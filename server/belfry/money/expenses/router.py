from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import MutatingUser
from belfry.core.dependencies import RequestTransaction
from belfry.money.expenses import base_currency, categories, service, settlements
from belfry.money.expenses.schemas import (
    BaseCurrencyChange,
    CategoryCreate,
    CategoryUpdate,
    ExpenseCreate,
    ExpenseUpdate,
    SettlementCreate,
    SettlementUpdate,
    VersionedDeletion,
)

router = APIRouter(tags=["expenses"])


@router.post("/expenses", status_code=204)
def create_expense(transaction: RequestTransaction, user: MutatingUser, body: ExpenseCreate) -> None:
    service.create_expense(transaction, user.id, body)


@router.patch("/expenses/{expense_id}", status_code=204)
def update_expense(
    transaction: RequestTransaction, user: MutatingUser, expense_id: UUID, body: ExpenseUpdate
) -> None:
    service.update_expense(transaction, user.id, expense_id, body)


@router.delete("/expenses/{expense_id}", status_code=204)
def delete_expense(
    transaction: RequestTransaction,
    user: MutatingUser,
    expense_id: UUID,
    body: VersionedDeletion | None = None,
) -> None:
    service.delete_expense(transaction, user.id, expense_id, body)


@router.post("/categories", status_code=204)
def create_category(transaction: RequestTransaction, user: MutatingUser, body: CategoryCreate) -> None:
    categories.create_category(transaction, user.id, body)


@router.patch("/categories/{category_id}", status_code=204)
def update_category(
    transaction: RequestTransaction, user: MutatingUser, category_id: UUID, body: CategoryUpdate
) -> None:
    categories.update_category(transaction, user, category_id, body)


@router.delete("/categories/{category_id}", status_code=204)
def delete_category(transaction: RequestTransaction, user: MutatingUser, category_id: UUID) -> None:
    categories.delete_category(transaction, user.id, category_id)


@router.post("/settlements", status_code=204)
def create_settlement(transaction: RequestTransaction, user: MutatingUser, body: SettlementCreate) -> None:
    settlements.create_settlement(transaction, user.id, body)


@router.patch("/settlements/{settlement_id}", status_code=204)
def update_settlement(
    transaction: RequestTransaction, user: MutatingUser, settlement_id: UUID, body: SettlementUpdate
) -> None:
    """The people, amount and date change as one versioned unit."""
    settlements.update_settlement(transaction, user.id, settlement_id, body)


@router.delete("/settlements/{settlement_id}", status_code=204)
def delete_settlement(
    transaction: RequestTransaction,
    user: MutatingUser,
    settlement_id: UUID,
    body: VersionedDeletion | None = None,
) -> None:
    settlements.delete_settlement(transaction, user.id, settlement_id, body)


@router.put("/account/base-currency", status_code=204)
def change_base_currency(
    transaction: RequestTransaction, user: MutatingUser, body: BaseCurrencyChange
) -> None:
    """Like `base_currency` in `PATCH /account`, with a rate for when that is refused with `rate_required`."""
    base_currency.change_base_currency(transaction, user, body.currency, body.fallback_rate)
