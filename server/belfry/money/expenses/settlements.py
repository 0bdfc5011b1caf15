from uuid import UUID

from belfry.core.errors import ApiError
from belfry.core.runtime import Transaction
from belfry.money.debt_reminders.scheduled import refresh_debt_reminders
from belfry.money.expenses.models import Settlement
from belfry.money.expenses.schemas import SettlementCreate
from belfry.money.spaces.access import lock_space_as_member, lock_space_record
from belfry.money.spaces.activity import ActivityDetails, log_activity
from belfry.money.spaces.members import validate_member_ids
from belfry.money.spaces.models import ActivityKind, Space, SpaceMember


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
