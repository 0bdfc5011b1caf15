from uuid import UUID

from belfry.core.errors import ConflictError, NotFoundError
from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.money.debt_reminders.debts import load_debts
from belfry.money.debt_reminders.schemas import DebtReminder
from belfry.money.expenses.money import format_money
from belfry.money.spaces.access import lock_space_record
from belfry.money.spaces.models import Space, SpaceMember

REMINDERS_PER_DEBT = "1 per hour"


def send_debt_reminder(transaction: Transaction, user_id: UUID, reminder: DebtReminder) -> None:
    """Notify a member who has an account that `user_id` asks for a repayment."""
    session, runtime = transaction.session, transaction.runtime
    debtor, creditor = lock_space_record(session, SpaceMember, user_id, reminder.debtor_member_id)
    if debtor.user_id is None or not debtor.is_active:
        raise NotFoundError("debtor_member_id", debtor.id)
    owed_amount = load_debts(session, debtor.space_id)[str(debtor.id), str(creditor.id)]
    if reminder.amount != owed_amount:
        detail = f"amount={reminder.amount} differs from owed_amount={owed_amount}"
        raise ConflictError("debt_changed", detail, "amount")
    runtime.rate_limiter.enforce_limit("debt_reminders", REMINDERS_PER_DEBT, f"{creditor.id}:{debtor.id}")
    space = session.get_one(Space, debtor.space_id)
    message = PushMessage(
        debtor.user_id,
        NotificationKind.SHARING,
        title=f"{creditor.name} asks you to settle up",
        body=f"{format_money(reminder.amount, space.currency)} in {space.name}",
        link=f"spaces/{space.id}",
    )
    runtime.push_sender.send(transaction, [message])
