from uuid import UUID

from belfry.debt_reminders.scheduled import refresh_debt_reminders
from belfry.errors import ApiError
from belfry.expenses.models import Settlement
from belfry.expenses.schemas import SettlementCreate
from belfry.runtime import Transaction
from belfry.spaces.access import lock_space_as_member, lock_space_record
from belfry.spaces.activity import ActivityDetails, log_activity
from belfry.spaces.members import validate_member_ids
from belfry.spaces.models import ActivityKind, Space, SpaceMember


def create_settlement(transaction: Transaction, user_id: UUID, fields: SettlementCreate) -> Settlement:
    space, actor = lock_space_as_member(transaction.session, user_id, fields.space_id)
    if fields.from_member_id == fields.to_member_id:
        detail = f"to_member_id={fields.to_member_id} equals from_member_id"
        raise ApiError("duplicate_member", detail, "to_member_id")
    validate_member_ids(transaction.session, space.id, {fields.from_member_id, fields.to_member_id})
    settlement = Settlement(created_at=transaction.now, **fields.model_dump())
    transaction.session.add(settlement)
    _log_settlement(transaction, actor, ActivityKind.SETTLEMENT_CREATED, settlement)
    refresh_debt_reminders(transaction, space.id)
    return settlement


def delete_settlement(transaction: Transaction, user_id: UUID, settlement_id: UUID) -> None:
    settlement, actor = lock_space_record(transaction.session, Settlement, user_id, settlement_id)
    transaction.session.delete(settlement)
    _log_settlement(transaction, actor, ActivityKind.SETTLEMENT_DELETED, settlement)
    refresh_debt_reminders(transaction, settlement.space_id)


def _log_settlement(
    transaction: Transaction, actor: SpaceMember, kind: ActivityKind, settlement: Settlement
) -> None:
    details = ActivityDetails(
        record_id=settlement.id,
        member_ids=[settlement.from_member_id, settlement.to_member_id],
        amount=settlement.amount,
        currency=transaction.session.get_one(Space, settlement.space_id).currency,
    )
    log_activity(transaction, actor, kind, details)
