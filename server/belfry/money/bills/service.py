from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.core.errors import ConflictError
from belfry.core.runtime import Transaction
from belfry.money.bills.access import lock_bill
from belfry.money.bills.due_dates import find_recording_time
from belfry.money.bills.models import Bill
from belfry.money.bills.schemas import BillCreate, BillUpdate
from belfry.money.spaces.access import (
    get_personal_space,
    list_user_ids,
    lock_space_as_member,
    track_bulk_change,
)
from belfry.money.spaces.activity import ActivityDetails, log_activity
from belfry.money.spaces.member_ids import MemberIdMap, replace_share_members, resolve_member_ids
from belfry.money.spaces.models import ActivityKind, SpaceMember
from belfry.money.spaces.saved_splits import SplitMode, validate_saved_split
from belfry.reminders.service import delete_source_reminders
from belfry.reminders.source_changes import rename_source_reminders, reschedule_source_reminders

RECORDING_FIELDS = {"is_automatic", "first_due_date", "repeat_rule"}


def create_bill(transaction: Transaction, user: User, fields: BillCreate) -> Bill:
    _space, actor = lock_space_as_member(transaction.session, user.id, fields.space_id)
    shares = [share.build_saved_share() for share in fields.shares]
    bill = Bill(shares=shares, **fields.model_dump(exclude={"shares"}))
    _resolve_split(transaction.session, bill)
    _assign_automatic_payer(bill, actor)
    _schedule_recording(transaction, bill, user)
    transaction.session.add(bill)
    _log_bill(transaction, actor, ActivityKind.BILL_CREATED, bill)
    return bill


def update_bill(transaction: Transaction, user: User, bill_id: UUID, update: BillUpdate) -> None:
    bill, actor = lock_bill(transaction.session, user.id, bill_id)
    previous_title = bill.reminder_title
    values = update.model_dump(exclude_unset=True, exclude={"is_private"})
    if values.pop("known_paid_through", bill.paid_through) != bill.paid_through:
        detail = f"known_paid_through={update.known_paid_through} is not paid_through={bill.paid_through}"
        raise ConflictError("bill_dates_outdated", detail, "known_paid_through")
    is_moved = values.get("space_id", bill.space_id) != bill.space_id
    has_new_readers = is_moved or (bill.is_private and "is_private" in update.model_fields_set)
    if is_moved:
        _remove_from_space(transaction, actor, bill, list_user_ids(transaction.session, update.space_id))
        _space, actor = lock_space_as_member(transaction.session, user.id, update.space_id)
        values.setdefault("payer_member_id", None)
    if has_new_readers:
        values["owner_id"] = None
    if "shares" in values:
        values["shares"] = [share.build_saved_share() for share in update.shares]
    elif is_moved:
        values |= {"split_mode": SplitMode.EQUAL, "shares": []}
    for name, value in values.items():
        setattr(bill, name, value)

    _resolve_split(transaction.session, bill)
    _assign_automatic_payer(bill, actor)
    if values.keys() & RECORDING_FIELDS:
        _schedule_recording(transaction, bill, user)
    activity_kind = ActivityKind.BILL_CREATED if has_new_readers else ActivityKind.BILL_UPDATED
    _log_bill(transaction, actor, activity_kind, bill)
    for user_id in list_user_ids(transaction.session, bill.space_id):
        rename_source_reminders(transaction, user_id, bill.id, previous_title, bill.reminder_title)
    reschedule_bill_reminders(transaction, bill)


def delete_bill(transaction: Transaction, user_id: UUID, bill_id: UUID) -> None:
    bill, actor = lock_bill(transaction.session, user_id, bill_id)
    _remove_from_space(transaction, actor, bill, remaining_user_ids=[])
    transaction.session.delete(bill)


def move_private_bills(transaction: Transaction, space_id: UUID, user_id: UUID) -> None:
    """Move the private bills of a member who is about to leave `space_id` to their personal space."""
    session = transaction.session
    # Automatic recording stops, because it would now charge them the other members' shares too.
    update = BillUpdate.model_validate(
        {"space_id": get_personal_space(session, user_id).id, "category_id": None, "is_automatic": False}
    )
    for bill_id in session.scalars(select(Bill.id).filter_by(space_id=space_id, owner_id=user_id)).all():
        update_bill(transaction, session.get_one(User, user_id), bill_id, update)


def reschedule_bill_reminders(transaction: Transaction, bill: Bill) -> None:
    for user_id in list_user_ids(transaction.session, bill.space_id):
        reschedule_source_reminders(transaction, user_id, bill.id)


def replace_bill_members(bill: Bill, current_ids: MemberIdMap) -> None:
    bill.shares = replace_share_members(bill.split_mode, bill.shares, current_ids)
    if payer_id := bill.payer_member_id:
        bill.payer_member_id = current_ids.get(payer_id, payer_id)


def _remove_from_space(
    transaction: Transaction, actor: SpaceMember, bill: Bill, remaining_user_ids: list[UUID]
) -> None:
    """The members who are not in `remaining_user_ids` lose the bill and their reminders of it."""
    _log_bill(transaction, actor, ActivityKind.BILL_DELETED, bill)
    track_bulk_change(transaction.session, Bill, bill.space_id, [bill.id])
    for user_id in list_user_ids(transaction.session, bill.space_id):
        if user_id not in remaining_user_ids:
            delete_source_reminders(transaction, user_id, bill.id)


def _resolve_split(session: Session, bill: Bill) -> None:
    validate_saved_split(bill.split_mode, bill.shares, "shares")
    current_ids = resolve_member_ids(session, bill.space_id, bill.member_ids)
    replace_bill_members(bill, current_ids)


def _assign_automatic_payer(bill: Bill, actor: SpaceMember) -> None:
    """Nobody marks an automatic bill paid, so it needs a fixed payer."""
    if bill.is_automatic and bill.payer_member_id is None:
        bill.payer_member_id = actor.id


def _schedule_recording(transaction: Transaction, bill: Bill, user: User) -> None:
    bill.time_zone = user.time_zone
    bill.next_recording_at = find_recording_time(bill, user.get_local_date(transaction.now))


def _log_bill(transaction: Transaction, actor: SpaceMember, kind: ActivityKind, bill: Bill) -> None:
    if bill.is_private:
        return
    details = ActivityDetails(label=bill.name, amount=bill.amount, currency=bill.currency)
    log_activity(transaction, actor, kind, details)
