from belfry.accounts.models import User
from belfry.core.runtime import Transaction
from dev.seeds import (
    bills,
    business,
    contacts,
    events,
    habits,
    money,
    notes,
    reminder_history,
    reminders,
    replies,
    sent_notifications,
    shared_messages,
    tasks,
    teams,
)

# A seed can query the records of those before it.
SEEDS = [
    bills.seed_records,
    business.seed_records,
    contacts.seed_records,
    events.seed_records,
    habits.seed_records,
    money.seed_records,
    notes.seed_records,
    reminder_history.seed_records,
    reminders.seed_records,
    replies.seed_records,
    sent_notifications.seed_records,
    shared_messages.seed_records,
    tasks.seed_records,
    teams.seed_records,
]


def seed_account(transaction: Transaction, user: User) -> None:
    for seed_records in SEEDS:
        seed_records(transaction, user)
        transaction.session.flush()
