from uuid import UUID

from fastapi import APIRouter

from belfry.bills import service
from belfry.bills.schemas import BillCreate, BillPayment, BillUpdate
from belfry.dependencies import RequestTransaction
from belfry.sync.mutations import MutatingUser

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
