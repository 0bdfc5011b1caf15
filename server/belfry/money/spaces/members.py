from collections.abc import Sequence
from uuid import UUID, uuid4

import sqlalchemy
from sqlalchemy import select, union
from sqlalchemy.orm import Session, aliased

from belfry.accounts.models import User
from belfry.core.errors import ApiError, ConflictError, ForbiddenError
from belfry.core.records import apply_update
from belfry.core.runtime import Transaction
from belfry.invitations.models import InvitationTargetKind
from belfry.invitations.revocation import revoke_usable_invitations
from belfry.money.bills.access import lock_private_bills
from belfry.money.bills.models import Bill
from belfry.money.bills.service import move_private_bills
from belfry.money.expenses.budget_warnings import recheck_space_budgets
from belfry.money.spaces.access import (
    find_member,
    get_personal_space,
    list_members,
    list_space_readers,
    lock_space,
    lock_space_as_member,
    lock_space_record,
    track_space_history,
)
from belfry.money.spaces.activity import ActivityDetails, log_activity
from belfry.money.spaces.models import ActivityKind, Space, SpaceKind, SpaceMember
from belfry.money.spaces.schemas import SpaceMemberCreate, SpaceMemberUpdate
from belfry.reminders.models import Reminder
from belfry.reminders.service import delete_reminder
from belfry.sync.tracking import track_changes

MAX_ACTIVE_MEMBER_COUNT = 50
FORMER_MEMBER_NAME = "Former member"
UNNAMED_MEMBER_NAME = "New member"


def build_user_member(transaction: Transaction, space_id: UUID, user: User, member_id: UUID) -> SpaceMember:
    return SpaceMember(
        id=member_id,
        space_id=space_id,
        user_id=user.id,
        name=user.name or UNNAMED_MEMBER_NAME,
        is_active=True,
        created_at=transaction.now,
    )


def create_member(transaction: Transaction, user_id: UUID, fields: SpaceMemberCreate) -> SpaceMember:
    """Add a person without an account."""
    space, actor = lock_space_as_member(transaction.session, user_id, fields.space_id)
    _validate_capacity(transaction.session, space)
    member = SpaceMember(created_at=transaction.now, **fields.model_dump())
    transaction.session.add(member)
    log_activity(transaction, actor, ActivityKind.MEMBER_ADDED, ActivityDetails(member_ids=[member.id]))
    return member


def add_user_to_space(
    transaction: Transaction, space_id: UUID, user: User, claimed_member_id: UUID | None = None
) -> SpaceMember:
    """Make `user` an active member and sync the space's history to them. The caller authorizes this.

    `claimed_member_id` names a member without an account, whose payments and debts become those of `user`.
    It is ignored for a user who has been a member before: they get their own record back.
    """
    session = transaction.session
    space = lock_space(session, space_id)
    member = find_member(session, user.id, space_id)
    if member and member.is_active:
        return member
    if member is None and claimed_member_id:
        member = _claim_member(session, space_id, claimed_member_id, user)
    else:
        _validate_capacity(session, space)
        member = member or build_user_member(transaction, space_id, user, uuid4())
        member.is_active = True
        session.add(member)
    log_activity(transaction, member, ActivityKind.MEMBER_JOINED, ActivityDetails(member_ids=[member.id]))
    track_space_history(session, space_id, user.id)
    recheck_space_budgets(transaction, get_personal_space(session, user.id))
    return member


def update_member(
    transaction: Transaction, user_id: UUID, member_id: UUID, update: SpaceMemberUpdate
) -> None:
    """Deactivate any member; rename or reactivate one without an account."""
    lock_private_bills(transaction.session, member_id)
    member, actor = lock_space_record(transaction.session, SpaceMember, user_id, member_id)
    if update.is_active is False:
        deactivate_member(transaction, actor, member)
        return
    if member.user_id:
        raise ForbiddenError(
            "member_has_account", f"id={member_id} has an account and can only be deactivated"
        )
    if update.is_active and not member.is_active:
        _validate_capacity(transaction.session, transaction.session.get_one(Space, member.space_id))
        log_activity(transaction, actor, ActivityKind.MEMBER_ADDED, ActivityDetails(member_ids=[member.id]))
    apply_update(member, update)


def deactivate_member(transaction: Transaction, actor: SpaceMember, member: SpaceMember) -> None:
    """Leave a locked space or remove a member from it. The last account to leave deletes the space."""
    session = transaction.session
    space = session.get_one(Space, member.space_id)
    _validate_shared(space)
    if not member.is_active:
        return
    if member.user_id:
        move_private_bills(transaction, space.id, member.user_id)
    member.is_active = False
    kind = ActivityKind.MEMBER_LEFT if member is actor else ActivityKind.MEMBER_REMOVED
    log_activity(transaction, actor, kind, ActivityDetails(member_ids=[member.id]))
    if member.user_id:
        track_space_history(session, space.id, member.user_id)
        _delete_space_reminders(transaction, space.id, member.user_id)
        if member is not actor:
            revoke_usable_invitations(session, InvitationTargetKind.SPACE, space.id, member.user_id)
    _delete_spaces_without_accounts(session, [space])


def rename_user_members(session: Session, user_id: UUID, name: str) -> None:
    session.execute(sqlalchemy.update(SpaceMember).filter_by(user_id=user_id).values(name=name))
    reader = aliased(SpaceMember)
    rows = session.execute(
        select(reader.user_id, SpaceMember.id)
        .join_from(SpaceMember, reader, reader.space_id == SpaceMember.space_id)
        .where(SpaceMember.user_id == user_id, reader.is_active)
    )
    changes = [(reader_id, member_id) for reader_id, member_id in rows if reader_id]
    track_changes(session, SpaceMember, changes)


def anonymize_user_members(transaction: Transaction, user_id: UUID) -> None:
    """Call before deleting an account: its shared expenses stay, under `FORMER_MEMBER_NAME`."""
    session = transaction.session
    spaces = [space for space in _lock_user_spaces(session, user_id) if space.kind is SpaceKind.SHARED]
    members = session.scalars(
        select(SpaceMember).where(
            SpaceMember.user_id == user_id, SpaceMember.space_id.in_([space.id for space in spaces])
        )
    ).all()
    for member in members:
        if member.is_active:
            log_activity(
                transaction, member, ActivityKind.MEMBER_LEFT, ActivityDetails(member_ids=[member.id])
            )
        member.name, member.user_id, member.is_active = FORMER_MEMBER_NAME, None, False
    _delete_spaces_without_accounts(session, spaces)


def _delete_space_reminders(transaction: Transaction, space_id: UUID, user_id: UUID) -> None:
    """Delete the user's reminders of the space's bills and debts."""
    source_ids = union(*(select(model.id).filter_by(space_id=space_id) for model in (Bill, SpaceMember)))
    query = select(Reminder).where(Reminder.owner_id == user_id, Reminder.source_id.in_(source_ids))
    for reminder in transaction.session.scalars(
        query.order_by(Reminder.id).with_for_update(key_share=True)
    ).all():
        delete_reminder(transaction, reminder)


def _lock_user_spaces(session: Session, user_id: UUID) -> Sequence[Space]:
    space_ids = select(SpaceMember.space_id).filter_by(user_id=user_id)
    return session.scalars(
        select(Space).where(Space.id.in_(space_ids)).order_by(Space.id).with_for_update(key_share=True)
    ).all()


def _delete_spaces_without_accounts(session: Session, spaces: Sequence[Space]) -> None:
    readers = list_space_readers(session, [space.id for space in spaces])
    readable_space_ids = {space_id for _user_id, space_id in readers}
    for space in spaces:
        if space.id not in readable_space_ids:
            session.delete(space)


def _claim_member(session: Session, space_id: UUID, member_id: UUID, user: User) -> SpaceMember:
    member = session.get(SpaceMember, member_id, populate_existing=True)
    if member is None or member.space_id != space_id or member.user_id or not member.is_active:
        detail = f"member_id={member_id} is not an active member without an account"
        raise ConflictError("member_not_claimable", detail, "member_id")
    member.user_id = user.id
    member.name = user.name or member.name
    return member


def _validate_shared(space: Space) -> None:
    if space.kind is SpaceKind.PERSONAL:
        raise ApiError("personal_space", f"space_id={space.id} is personal; its member is fixed", "space_id")


def _validate_capacity(session: Session, space: Space) -> None:
    _validate_shared(space)
    if sum(member.is_active for member in list_members(session, space.id)) >= MAX_ACTIVE_MEMBER_COUNT:
        detail = f"space_id={space.id} has {MAX_ACTIVE_MEMBER_COUNT} active members"
        raise ConflictError("space_full", detail, "space_id")
