from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import MutatingUser
from belfry.core.dependencies import RequestTransaction
from belfry.core.records import get_owned_record
from belfry.money.bills import confirmation, service
from belfry.money.bills.models import Bill
from belfry.money.bills.schemas import BillConfirmation, BillCreate, BillPayment, BillUpdate

router = APIRouter(prefix="/bills", tags=["bills"])


@router.post("", status_code=204)
def create_bill(transaction: RequestTransaction, user: MutatingUser, body: BillCreate) -> None:
    service.create_bill(transaction, user.id, body)


@router.patch("/{bill_id}", status_code=204)
def update_bill(transaction: RequestTransaction, user: MutatingUser, bill_id: UUID, body: BillUpdate) -> None:
    service.update_bill(transaction, user.id, bill_id, body)


@router.delete("/{bill_id}", status_code=204)
def delete_bill(transaction: RequestTransaction, user: MutatingUser, bill_id: UUID) -> None:
    service.delete_bill(transaction, user.id, bill_id)


@router.post("/{bill_id}/payments", status_code=204)
def pay_bill(transaction: RequestTransaction, user: MutatingUser, bill_id: UUID, body: BillPayment) -> None:
    service.pay_bill(transaction, user.id, bill_id, body)


@router.post("/{bill_id}/confirmations", status_code=204)
def confirm_bill(
    transaction: RequestTransaction, user: MutatingUser, bill_id: UUID, body: BillConfirmation
) -> None:
    """Pay the due date that a confirmed reminder announced, with the bill's amount."""
    confirmation.confirm_bill(
        transaction, get_owned_record(transaction.session, Bill, user.id, bill_id), body
    )
