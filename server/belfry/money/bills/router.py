from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import MutatingUser
from belfry.core.dependencies import RequestTransaction
from belfry.money.bills import confirmation, payments, service
from belfry.money.bills.access import lock_bill
from belfry.money.bills.schemas import BillConfirmation, BillCreate, BillPayment, BillReversal, BillUpdate

router = APIRouter(prefix="/bills", tags=["bills"])


@router.post("", status_code=204)
def create_bill(transaction: RequestTransaction, user: MutatingUser, body: BillCreate) -> None:
    service.create_bill(transaction, user, body)


@router.patch("/{bill_id}", status_code=204)
def update_bill(transaction: RequestTransaction, user: MutatingUser, bill_id: UUID, body: BillUpdate) -> None:
    service.update_bill(transaction, user, bill_id, body)


@router.delete("/{bill_id}", status_code=204)
def delete_bill(transaction: RequestTransaction, user: MutatingUser, bill_id: UUID) -> None:
    service.delete_bill(transaction, user.id, bill_id)


@router.post("/{bill_id}/payments", status_code=204)
def pay_bill(transaction: RequestTransaction, user: MutatingUser, bill_id: UUID, body: BillPayment) -> None:
    payments.pay_bill(transaction, user.id, bill_id, body)


@router.post("/{bill_id}/reversals", status_code=204)
def reverse_bill_payment(
    transaction: RequestTransaction, user: MutatingUser, bill_id: UUID, body: BillReversal
) -> None:
    """Make the latest paid or skipped date due again, and delete its expense."""
    payments.reverse_payment(transaction, user.id, bill_id, body)


@router.post("/{bill_id}/confirmations", status_code=204)
def confirm_bill(
    transaction: RequestTransaction, user: MutatingUser, bill_id: UUID, body: BillConfirmation
) -> None:
    """Pay the due date that a confirmed reminder announced, with the bill's amount."""
    bill, actor = lock_bill(transaction.session, user.id, bill_id)
    confirmation.confirm_bill(transaction, bill, actor, body)
