from uuid import UUID, uuid4

from belfry.accounts.models import User
from belfry.core.runtime import Transaction
from belfry.money.debt_reminders.scheduled import rename_debt_reminders
from belfry.money.expenses.budget_warnings import recheck_space_budgets
from belfry.money.expenses.categories import create_default_categories
from belfry.money.spaces.access import lock_space_as_member
from belfry.money.spaces.activity import ActivityDetails, log_activity
from belfry.money.spaces.member_ids import replace_share_members, resolve_member_ids
from belfry.money.spaces.members import build_user_member
from belfry.money.spaces.models import ActivityKind, Space
from belfry.money.spaces.saved_splits import validate_saved_split
from belfry.money.spaces.schemas import SpaceCreate, SpaceUpdate
from belfry.sync.tracking import track_changes


def create_personal_space(transaction: Transaction, user: User) -> Space:
    space = Space(owner_id=user.id, name="Personal", currency=user.base_currency)
    return _add_space(transaction, space, user, member_id=uuid4())


def create_shared_space(transaction: Transaction, user: User, fields: SpaceCreate) -> Space:
    space = Space(id=fields.id, name=fields.name, currency=fields.currency)
    return _add_space(transaction, space, user, fields.member_id)


def update_space(transaction: Transaction, user_id: UUID, space_id: UUID, update: SpaceUpdate) -> None:
    space, actor = lock_space_as_member(transaction.session, user_id, space_id)
    values = update.model_dump(exclude_unset=True)
    if "name" in values:
        rename_debt_reminders(transaction, space, update.name)
        log_activity(transaction, actor, ActivityKind.SPACE_RENAMED, ActivityDetails(label=update.name))
    if "default_shares" in values:
        values["default_shares"] = [share.build_saved_share() for share in update.default_shares]
        log_activity(transaction, actor, ActivityKind.DEFAULT_SPLIT_CHANGED, ActivityDetails())
    for name, value in values.items():
        setattr(space, name, value)
    validate_saved_split(space.default_split_mode, space.default_shares, "default_shares")
    if "default_shares" in values:
        member_ids = {share.member_id for share in update.default_shares}
        current_ids = resolve_member_ids(transaction.session, space.id, member_ids)
        space.default_shares = replace_share_members(
            space.default_split_mode, space.default_shares, current_ids
        )
    if values.keys() & {"month_start_day", "budgets_include_shares"}:
        recheck_space_budgets(transaction, space)


def _add_space(transaction: Transaction, space: Space, user: User, member_id: UUID) -> Space:
    session = transaction.session
    space.created_at = transaction.now
    session.add(space)
    session.flush()
    track_changes(session, Space, [(user.id, space.id)])
    member = build_user_member(transaction, space.id, user, member_id)
    session.add(member)
    create_default_categories(session, space.id)
    log_activity(transaction, member, ActivityKind.SPACE_CREATED, ActivityDetails(label=space.name))
    return space
