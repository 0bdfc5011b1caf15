from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import MutatingUser
from belfry.contacts import service
from belfry.contacts.schemas import ContactCreate, ContactUpdate
from belfry.core.dependencies import RequestTransaction

router = APIRouter(prefix="/contacts", tags=["contacts"])


@router.post("", status_code=204)
def create_contact(transaction: RequestTransaction, user: MutatingUser, body: ContactCreate) -> None:
    service.create_contact(transaction, user.id, body)


@router.patch("/{contact_id}", status_code=204)
def update_contact(
    transaction: RequestTransaction, user: MutatingUser, contact_id: UUID, body: ContactUpdate
) -> None:
    service.update_contact(transaction, user.id, contact_id, body)


@router.delete("/{contact_id}", status_code=204)
def delete_contact(transaction: RequestTransaction, user: MutatingUser, contact_id: UUID) -> None:
    service.delete_contact(transaction, user.id, contact_id)
