from uuid import uuid4

import pytest

from belfry.account_data.deletion import delete_account
from belfry.account_data.retention import delete_old_undo_logs
from tests.reminders.helpers import CALL_TO_DAD, DAD_PHONE, MUM_PHONE, SMS_TO_DAD, SMS_TO_MUM
from tests.sync.helpers import (
    build_mutation,
    build_request,
    list_task_titles,
    send_mutations,
    send_undoable_request,
)

OCCURRENCE_KEY = {"local_date": "2027-01-08", "slot": 0}


@pytest.fixture
def reminder_path(account, reminder_body):
    account.post("/reminders", reminder_body)
    return f"/reminders/{reminder_body['id']}"


def test_restored_reminder_continues_its_escalation(account, reminder_path, delivery_driver):
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)

    account.post(send_undoable_request(account, "delete", reminder_path))

    delivery_driver.expect_messages("09:09")
    delivery_driver.expect_messages("09:10", CALL_TO_DAD)


def test_link_of_a_restored_reminder_confirms_it(account, client, reminder_path, delivery_driver):
    [message] = delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    account.post(send_undoable_request(account, "delete", reminder_path))

    client.post(message.reminder.acknowledge_url)

    delivery_driver.expect_messages("09:10")


def test_deletion_a_second_before_a_call_stops_it(account, reminder_path, delivery_driver, clock):
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    clock.advance_time(minutes=9, seconds=59)

    send_undoable_request(account, "delete", reminder_path)

    delivery_driver.expect_messages("09:10")


def test_undo_of_a_skip_follows_a_later_change_of_recipients(account, reminder_path, delivery_driver):
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    undo_path = send_undoable_request(account, "post", f"{reminder_path}/skip", OCCURRENCE_KEY)
    mum_id = account.create_record("/contacts", name="Mum", phone=MUM_PHONE, time_zone="Europe/London")
    account.patch(reminder_path, {"recipient_ids": [mum_id]})

    account.post(undo_path)

    delivery_driver.expect_messages("09:10", SMS_TO_MUM)


def test_undo_of_a_confirmation_follows_a_later_move(account, reminder_path, delivery_driver):
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    undo_path = send_undoable_request(account, "post", f"{reminder_path}/acknowledge", OCCURRENCE_KEY)
    account.patch(reminder_path, {"due_at": "2027-01-08T11:00:00Z"})

    account.post(undo_path)

    delivery_driver.expect_messages("09:10")
    delivery_driver.expect_messages("11:00", SMS_TO_DAD)


def test_undo_of_a_confirmation_keeps_the_snooze(account, reminder_path, delivery_driver):
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    account.post(f"{reminder_path}/snooze", {**OCCURRENCE_KEY, "until": "2027-01-08T12:00:00Z"})

    account.post(send_undoable_request(account, "post", f"{reminder_path}/acknowledge", OCCURRENCE_KEY))

    delivery_driver.expect_messages("11:59")
    delivery_driver.expect_messages("12:00", SMS_TO_DAD)


def test_reminder_that_fell_due_between_a_confirmation_and_its_undo_is_sent(
    account, reminder_path, delivery_driver
):
    undo_path = send_undoable_request(account, "post", f"{reminder_path}/acknowledge", OCCURRENCE_KEY)
    delivery_driver.expect_messages("09:00")

    account.post(undo_path)

    delivery_driver.expect_messages("09:01", SMS_TO_DAD)


def test_undo_in_the_same_batch_restores_the_record(account):
    deletion = build_mutation(
        build_request("delete", f"/tasks/{account.create_record('/tasks', title='Bins')}"), is_undoable=True
    )

    send_mutations(
        account, deletion, build_mutation(build_request("post", f"/sync/mutations/{deletion['id']}/undo"))
    )

    assert list_task_titles(account) == ["Bins"]


def test_undo_of_a_completion_deletes_the_successor(account):
    task_id = account.create_record("/tasks", title="Bins", due_date="2027-01-08", repeat_rule="FREQ=DAILY")
    tasks = account.list_records("tasks")
    completion = {"done_at": "2027-01-08T09:00:00Z", "next_task": {"id": str(uuid4()), "title": "Bins"}}

    account.post(send_undoable_request(account, "post", f"/tasks/{task_id}/complete", completion))

    assert account.list_records("tasks") == tasks


def test_undo_keeps_a_later_change_of_another_field(account):
    path = f"/tasks/{account.create_record('/tasks', title='Bins')}"
    undo_path = send_undoable_request(account, "patch", path, {"title": "Glass"})
    account.patch(path, {"priority": "high"})

    account.post(undo_path)

    assert [(task["title"], task["priority"]) for task in account.list_records("tasks")] == [("Bins", "high")]


def test_undo_is_refused_after_a_later_change_of_the_same_field(account):
    path = f"/tasks/{account.create_record('/tasks', title='Bins')}"
    undo_path = send_undoable_request(account, "patch", path, {"title": "Glass"})
    account.patch(path, {"title": "Paper"})

    assert account.post(undo_path).json()["code"] == "undo_conflict"


def test_undo_is_refused_if_a_later_record_refers_to_the_created_one(account, shared_space):
    category = {"id": str(uuid4()), "space_id": shared_space.id, "name": "Garden", "icon": "dining"}
    undo_path = send_undoable_request(account, "post", "/categories", category)
    shared_space.create_expense(1500, category_id=category["id"])

    assert account.post(undo_path).json()["code"] == "undo_conflict"


def test_reminder_is_not_restored_without_its_recipient(account, reminder_path, reminder_body):
    undo_path = send_undoable_request(account, "delete", reminder_path)
    account.delete(f"/contacts/{reminder_body['recipient_ids'][0]}")

    assert account.post(undo_path).json()["code"] == "undo_conflict"


def test_team_is_not_restored_with_a_deleted_member(account, reminder_body):
    [contact_id] = reminder_body["recipient_ids"]
    team_id = account.create_record("/teams", name="Family", kind="family", member_ids=[contact_id])
    undo_path = send_undoable_request(account, "delete", f"/teams/{team_id}")
    account.delete(f"/contacts/{contact_id}")

    assert account.post(undo_path).json()["code"] == "undo_conflict"


def test_contact_is_not_restored_after_another_took_its_number(account, reminder_body):
    undo_path = send_undoable_request(account, "delete", f"/contacts/{reminder_body['recipient_ids'][0]}")
    account.create_record("/contacts", name="Father", phone=DAD_PHONE, time_zone="Europe/London")

    assert account.post(undo_path).json()["code"] == "undo_conflict"


def test_restored_expense_reaches_the_other_members(account, other_account, shared_space, runtime):
    shared_space.add_account(runtime, other_account)
    expense_id = shared_space.create_expense(1500)
    undo_path = send_undoable_request(account, "delete", f"/expenses/{expense_id}")
    cursor = other_account.get_sync_page()["cursor"]

    account.post(undo_path)

    [expense] = other_account.get_sync_page(cursor)["changes"]["expenses"]["records"]
    assert expense["id"] == expense_id


def test_former_member_cannot_restore_an_expense(other_account, shared_space, runtime):
    member = shared_space.add_account(runtime, other_account)
    undo_path = send_undoable_request(other_account, "delete", f"/expenses/{member.create_expense(1500)}")
    shared_space.deactivate_member(member.member_id)

    assert other_account.post(undo_path).json()["code"] == "undo_conflict"
    assert shared_space.list_records("expenses") == []


def test_leaving_a_space_cannot_be_undone(other_account, shared_space, runtime):
    member = shared_space.add_account(runtime, other_account)

    undo_path = send_undoable_request(
        other_account, "patch", f"/space-members/{member.member_id}", {"is_active": False}
    )

    assert other_account.post(undo_path).json()["code"] == "undo_conflict"


def test_deletion_of_an_account_deletes_the_logs_that_name_it(account, other_account, shared_space, runtime):
    shared_space.add_account(runtime, other_account)
    undo_path = send_undoable_request(account, "delete", f"/expenses/{shared_space.create_expense(1500)}")

    with runtime.begin_transaction() as transaction:
        delete_account(transaction, other_account.user)

    assert account.post(undo_path).json()["code"] == "undo_conflict"


def test_expense_is_not_restored_in_the_previous_base_currency(account, personal_space):
    undo_path = send_undoable_request(account, "delete", f"/expenses/{personal_space.create_expense(1500)}")
    account.put("/account/base-currency", {"currency": "GBP", "fallback_rate": "0.85"})

    assert account.post(undo_path).json()["code"] == "undo_conflict"


@pytest.mark.parametrize(("days", "expected_status"), [(6, 204), (8, 409)])
def test_deleted_record_is_kept_for_seven_days(account, runtime, clock, days, expected_status):
    undo_path = send_undoable_request(
        account, "delete", f"/tasks/{account.create_record('/tasks', title='Bins')}"
    )
    clock.advance_time(days=days)

    delete_old_undo_logs(runtime)

    assert account.post(undo_path).status_code == expected_status
