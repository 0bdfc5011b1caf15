"""A second transaction starts while a write from the app holds the lock of the reminder's source."""

import time
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from sqlalchemy import text

from belfry.account_data.deletion import delete_account
from belfry.core.protocols.channel_sender import Channel, RecipientAction, SendResult
from belfry.money.bills.models import Bill
from belfry.money.bills.service import delete_bill
from belfry.planner.habits.models import Habit
from belfry.planner.habits.service import delete_habit
from belfry.planner.tasks.models import Task
from belfry.planner.tasks.schemas import TaskCompletion
from belfry.planner.tasks.service import complete_task, delete_task
from belfry.reminders.models import Reminder
from belfry.reminders.schemas import ReminderUpdate
from belfry.reminders.service import update_reminder

TIMEOUT_SECONDS = 30
IS_BLOCKING = text("""
    SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))
""")


@pytest.fixture
def run_concurrently(runtime):
    def _run_concurrently(model, record_id, write, second_write):
        """Lock the record, let `second_write` run until it waits for that lock, then call `write`."""
        with ThreadPoolExecutor() as executor, runtime.begin_transaction() as transaction:
            record = transaction.session.get_one(model, UUID(record_id), with_for_update={"key_share": True})
            future = executor.submit(second_write)
            wait_until_blocking(transaction.session)
            # Below deadlock_timeout, so that a cycle fails `write` even if `second_write` is retried.
            transaction.session.execute(text("SET LOCAL lock_timeout = '100ms'"))
            write(transaction, record)
        return future.result()

    return _run_concurrently


@pytest.fixture
def task_id(account):
    return account.create_record("/tasks", title="Recycling")


@pytest.fixture
def send_reminder(delivery_driver, create_reminder):
    def _send_reminder(source_kind, source_id):
        create_reminder(source_kind=source_kind, source_id=source_id, includes_owner=True, recipient_ids=[])
        [message] = delivery_driver.run_at("09:00")
        return message

    return _send_reminder


@pytest.fixture
def reply_done(delivery_driver, account):
    return lambda: delivery_driver.send_reply(account.user.phone, "DONE")


def wait_until_blocking(session):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not session.scalar(IS_BLOCKING):
        assert time.monotonic() < deadline, f"no transaction was blocked within {TIMEOUT_SECONDS} s"
        time.sleep(0.01)


def complete_in_app(transaction, task):
    complete_task(transaction, task.owner_id, task.id, TaskCompletion(done_at=transaction.now))


def delete_in_app(transaction, task):
    delete_task(transaction, task.owner_id, task.id)


def test_reply_waits_for_the_completion_of_its_task(run_concurrently, task_id, send_reminder, reply_done):
    send_reminder("task", task_id)

    answer = run_concurrently(Task, task_id, complete_in_app, reply_done)

    assert answer.endswith("is already done.")


def test_link_waits_for_the_deletion_of_its_task(run_concurrently, client, task_id, send_reminder):
    url = send_reminder("task", task_id).reminder.acknowledge_url

    response = run_concurrently(Task, task_id, delete_in_app, lambda: client.post(url))

    assert "Nothing to answer" in response.text


def test_keypad_waits_for_the_completion_of_its_task(
    run_concurrently, account, delivery_driver, senders, task_id, send_reminder
):
    send_reminder("task", task_id)
    senders[Channel.VOICE].next_outcomes = [SendResult("call", True, RecipientAction.ACKNOWLEDGE)]

    run_concurrently(Task, task_id, complete_in_app, lambda: delivery_driver.run_at("09:05"))

    assert account.get_record("tasks", task_id)["done_at"] == "2027-01-08T09:00:00Z"


def test_reply_completes_the_task_after_an_edit_of_its_reminder(
    run_concurrently, account, task_id, send_reminder, reply_done
):
    send_reminder("task", task_id)
    [reminder] = account.list_records("reminders")

    def rename_reminder(transaction, reminder):
        update_reminder(transaction, account.user, reminder, ReminderUpdate(title="Glass"))

    run_concurrently(Reminder, reminder["id"], rename_reminder, reply_done)

    assert account.get_record("tasks", task_id)["done_at"] == "2027-01-08T09:00:00Z"


def test_reply_waits_for_the_deletion_of_its_habit(run_concurrently, account, send_reminder, reply_done):
    habit_id = account.create_record("/habits", name="Read", start_date="2027-01-01")
    send_reminder("habit", habit_id)

    answer = run_concurrently(
        Habit,
        habit_id,
        lambda transaction, habit: delete_habit(transaction, habit.owner_id, habit.id),
        reply_done,
    )

    assert answer == "Belfry: That reminder no longer needs an answer."


def test_reply_waits_for_the_deletion_of_its_bill(
    run_concurrently, account, personal_space, send_reminder, reply_done
):
    bill_id = personal_space.create_bill()
    send_reminder("bill", bill_id)

    answer = run_concurrently(
        Bill,
        bill_id,
        lambda transaction, bill: delete_bill(transaction, account.user.id, bill.id),
        reply_done,
    )

    assert answer == "Belfry: That reminder no longer needs an answer."


def test_account_deletion_waits_for_the_completion_of_a_task(
    run_concurrently, runtime, account, task_id, send_reminder
):
    send_reminder("task", task_id)

    def delete_owner():
        with runtime.begin_transaction() as transaction:
            delete_account(transaction, account.user)

    run_concurrently(Task, task_id, complete_in_app, delete_owner)

    assert account.get("/sync", cursor=0).status_code == 401
