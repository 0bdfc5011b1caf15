from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from belfry.core.errors import ApiError, ConflictError
from belfry.core.runtime import Transaction
from belfry.money.debt_reminders.scheduled import report_cleared_debts, resume_ended_reminders
from belfry.money.expenses.models import Settlement
from belfry.money.expenses.schemas import (
    SettlementCreate,
    SettlementFields,
    SettlementUpdate,
    VersionedDeletion,
)
from belfry.money.spaces.access import lock_space, lock_space_as_member, lock_space_record
from belfry.money.spaces.activity import ActivityDetails, log_activity
from belfry.money.spaces.member_ids import resolve_member_ids
from belfry.money.spaces.models import ActivityKind, Space, SpaceMember

DUPLICATE_WINDOW = timedelta(days=3)
"""The payer and the recipient may record one repayment under different dates."""
FIELD_NAMES = set(SettlementFields.model_fields)


def create_settlement(transaction: Transaction, user_id: UUID, fields: SettlementCreate) -> Settlement:
    space, actor = lock_space_as_member(transaction.session, user_id, fields.space_id)
    _resolve_members(transaction.session, space.id, fields)
    _reject_duplicate(transaction.session, fields, Settlement.id.not_in(fields.known_duplicate_ids))
    settlement = Settlement(
        id=fields.id,
        space_id=space.id,
        version=fields.id,
        created_at=transaction.now,
        **fields.model_dump(include=FIELD_NAMES),
    )
    with report_cleared_debts(transaction, space.id, settlement.id):
        transaction.session.add(settlement)
    _log_settlement(transaction, actor, ActivityKind.SETTLEMENT_CREATED, settlement)
    return settlement


def update_settlement(
    transaction: Transaction, user_id: UUID, settlement_id: UUID, update: SettlementUpdate
) -> None:
    """A correction that another member has already made is no conflict."""
    settlement, actor = lock_space_record(transaction.session, Settlement, user_id, settlement_id)
    changed_fields = sorted(
        name for name in FIELD_NAMES if getattr(update, name) != getattr(settlement, name)
    )
    if not changed_fields:
        return
    if update.base_version != settlement.version:
        detail = f"base_version={update.base_version} is not the current version {settlement.version}"
        raise ConflictError("settlement_conflict", detail, "base_version")
    _resolve_members(transaction.session, settlement.space_id, update)
    previous_amount = settlement.amount
    with (
        report_cleared_debts(transaction, settlement.space_id, settlement.id),
        resume_ended_reminders(transaction, settlement),
    ):
        for name in [*changed_fields, "version"]:
            setattr(settlement, name, getattr(update, name))
    settlement.is_edited = True
    _log_settlement(transaction, actor, ActivityKind.SETTLEMENT_UPDATED, settlement, previous_amount)


def delete_settlement(
    transaction: Transaction, user_id: UUID, settlement_id: UUID, deletion: VersionedDeletion | None
) -> None:
    settlement, actor = lock_space_record(transaction.session, Settlement, user_id, settlement_id)
    if deletion:
        deletion.validate_version(settlement.version, "settlement_conflict")
    with (
        report_cleared_debts(transaction, settlement.space_id),
        resume_ended_reminders(transaction, settlement),
    ):
        transaction.session.delete(settlement)
    _log_settlement(transaction, actor, ActivityKind.SETTLEMENT_DELETED, settlement)


def validate_restored_settlement(
    transaction: Transaction, settlement: Settlement, deleted_at: datetime
) -> None:
    """Refuse a repayment that a member has recorded again since `deleted_at`."""
    lock_space(transaction.session, settlement.space_id)
    _reject_duplicate(transaction.session, settlement, Settlement.created_at > deleted_at)


def _resolve_members(session: Session, space_id: UUID, fields: SettlementFields) -> None:
    """Set the current member ids in `fields`, and require them to differ."""
    current_ids = resolve_member_ids(session, space_id, {fields.from_member_id, fields.to_member_id})
    fields.from_member_id = current_ids[fields.from_member_id]
    fields.to_member_id = current_ids[fields.to_member_id]
    if fields.from_member_id == fields.to_member_id:
        detail = f"to_member_id={fields.to_member_id} equals from_member_id"
        raise ApiError("duplicate_member", detail, "to_member_id")


def _reject_duplicate(
    session: Session, fields: SettlementCreate | Settlement, is_unknown: ColumnElement[bool]
) -> None:
    duplicate_id = session.scalar(
        select(Settlement.id)
        .filter_by(
            from_member_id=fields.from_member_id, to_member_id=fields.to_member_id, amount=fields.amount
        )
        .where(
            Settlement.date.between(fields.date - DUPLICATE_WINDOW, fields.date + DUPLICATE_WINDOW),
            Settlement.id != fields.id,
            is_unknown,
        )
    )
    if duplicate_id:
        detail = f"settlement {duplicate_id} has the same members and amount, and the user has not seen it"
        raise ConflictError("settlement_already_recorded", detail, "known_duplicate_ids")


def _log_settlement(
    transaction: Transaction,
    actor: SpaceMember,
    kind: ActivityKind,
    settlement: Settlement,
    previous_amount: int | None = None,
) -> None:
    details = ActivityDetails(
        record_id=settlement.id,
        member_ids=[settlement.from_member_id, settlement.to_member_id],
        amount=settlement.amount,
        currency=transaction.session.get_one(Space, settlement.space_id).currency,
        previous_amount=previous_amount,
    )
    log_activity(transaction, actor, kind, details)
