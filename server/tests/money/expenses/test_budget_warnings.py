from concurrent.futures import ThreadPoolExecutor

import pytest

from belfry.core.protocols.push_sender import NotificationKind
from tests.imports.helpers import build_statement, import_file, undo_import
from tests.space_client import SpaceClient
from tests.sync.helpers import send_undoable_request


@pytest.fixture
def dining_id(personal_space):
    return personal_space.set_budget("Dining", 20000)


def list_warnings(push_sender):
    return [message for message in push_sender.messages if message.kind is NotificationKind.BUDGET_WARNING]


@pytest.mark.parametrize(
    ("amounts", "expected_titles"),
    [
        ([15999], []),
        ([16000], ["Dining is at 80% of its budget"]),
        ([15000, 1500, 1000], ["Dining is at 82% of its budget"]),
        ([16000, 4000, 100], ["Dining is at 80% of its budget", "Dining is at 100% of its budget"]),
        ([25000], ["Dining is over budget"]),
        ([17000, -5000, 5000], ["Dining is at 85% of its budget"]),
    ],
)
def test_each_threshold_warns_once(personal_space, dining_id, push_sender, amounts, expected_titles):
    for amount in amounts:
        personal_space.create_expense(amount, category_id=dining_id)

    assert [warning.title for warning in list_warnings(push_sender)] == expected_titles


def test_restored_expense_that_reaches_a_threshold_warns(account, personal_space, dining_id, push_sender):
    expense_id = personal_space.create_expense(15000, category_id=dining_id)
    undo_path = send_undoable_request(account, "delete", f"/expenses/{expense_id}")
    personal_space.create_expense(1000, category_id=dining_id)

    account.post(undo_path)

    assert [warning.title for warning in list_warnings(push_sender)] == ["Dining is at 80% of its budget"]


def test_next_month_warns_again(personal_space, dining_id, push_sender):
    for date in ("2027-01-31", "2027-02-01"):
        personal_space.create_expense(16000, category_id=dining_id, date=date)

    bodies = [warning.body for warning in list_warnings(push_sender)]
    assert bodies == ["€160.00 of €200.00 in January", "€160.00 of €200.00 in February"]


def test_foreign_expense_counts_with_its_base_amount(personal_space, push_sender):
    category_id = personal_space.set_budget("Travel", 8000)

    personal_space.create_expense(50000, currency="CNY", rate="0.13", category_id=category_id)

    assert [warning.body for warning in list_warnings(push_sender)] == ["€65.00 of €80.00 in January"]


def test_concurrent_expenses_warn_once(personal_space, dining_id, push_sender):
    with ThreadPoolExecutor(8) as executor:
        list(
            executor.map(
                lambda amount: personal_space.create_expense(amount, category_id=dining_id), [2000] * 8
            )
        )

    assert len(list_warnings(push_sender)) == 1


def test_lowered_budget_warns(personal_space, dining_id, push_sender):
    personal_space.create_expense(9000, category_id=dining_id)

    personal_space.set_budget("Dining", 10000)

    assert len(list_warnings(push_sender)) == 1


def test_every_member_with_an_account_is_warned(shared_space, runtime, account, other_account, push_sender):
    shared_space.add_account(runtime, other_account)

    shared_space.create_expense(9000, category_id=shared_space.set_budget("Groceries", 10000))

    assert {warning.owner_id for warning in list_warnings(push_sender)} == {
        account.user.id,
        other_account.user.id,
    }


def list_bodies(push_sender):
    return [warning.body for warning in list_warnings(push_sender)]


def test_raised_budget_warns_again(personal_space, dining_id, push_sender):
    personal_space.create_expense(21000, category_id=dining_id)
    personal_space.set_budget("Dining", 40000)

    personal_space.create_expense(12000, category_id=dining_id)

    assert list_bodies(push_sender) == ["€210.00 of €200.00 in January", "€330.00 of €400.00 in January"]


def test_corrected_amount_does_not_use_up_the_warning(personal_space, dining_id, push_sender):
    expense_id = personal_space.create_expense(150000, category_id=dining_id)
    personal_space.update_amount(expense_id, 1500)

    personal_space.create_expense(15000, category_id=dining_id)

    assert list_bodies(push_sender) == ["€1,500.00 of €200.00 in January", "€165.00 of €200.00 in January"]


def test_undone_import_does_not_use_up_the_warning(account, personal_space, dining_id, push_sender):
    statement = build_statement("2027-01-05,Restaurant,-190.00")
    record = import_file(account, statement, category_ids={2: dining_id})
    personal_space.create_expense(2000, category_id=dining_id)
    undo_import(account, record)

    personal_space.create_expense(15000, category_id=dining_id)

    assert list_bodies(push_sender) == ["€210.00 of €200.00 in January", "€170.00 of €200.00 in January"]


def test_expense_entered_again_does_not_warn_again(account, personal_space, dining_id, push_sender):
    expense_id = personal_space.create_expense(17000, category_id=dining_id)
    account.delete(f"/expenses/{expense_id}")

    personal_space.create_expense(17000, category_id=dining_id)

    assert list_bodies(push_sender) == ["€170.00 of €200.00 in January"]


def test_threshold_reached_again_after_a_correction_does_not_warn(personal_space, dining_id, push_sender):
    expense_id = personal_space.create_expense(16500, category_id=dining_id)
    personal_space.update_amount(expense_id, 15600)

    personal_space.create_expense(1000, category_id=dining_id)

    assert list_bodies(push_sender) == ["€165.00 of €200.00 in January"]


def test_undone_deletion_does_not_warn_again(account, personal_space, dining_id, push_sender):
    expense_id = personal_space.create_expense(17000, category_id=dining_id)
    account.post(send_undoable_request(account, "delete", f"/expenses/{expense_id}"))

    personal_space.create_expense(100, category_id=dining_id)

    assert list_bodies(push_sender) == ["€170.00 of €200.00 in January"]


def test_ended_month_does_not_warn(account, personal_space, dining_id, push_sender):
    expense_id = personal_space.create_expense(21000, category_id=dining_id, date="2026-12-31")

    account.patch(f"/expenses/{expense_id}", {"note": "Party"})

    assert list_warnings(push_sender) == []


def test_month_starts_on_payday(personal_space, dining_id, push_sender):
    personal_space.update_settings(month_start_day=25)

    for date in ("2026-12-24", "2026-12-25", "2027-01-08"):
        personal_space.create_expense(8000, category_id=dining_id, date=date)

    assert list_bodies(push_sender) == ["€160.00 of €200.00 from 25 Dec to 24 Jan"]


@pytest.fixture
def share_dinner(shared_space, jonas, dining_id):
    category_id = jonas.find_record("categories", name="Dining")["id"]
    return lambda amount: jonas.create_expense(
        amount, category_id=category_id, shared_with=[shared_space.member_id]
    )


def test_shares_do_not_count_by_default(share_dinner, push_sender):
    share_dinner(40000)

    assert list_warnings(push_sender) == []


def test_counted_share_warns_only_the_budgets_owner(
    account, personal_space, dining_id, share_dinner, push_sender
):
    personal_space.update_settings(budgets_include_shares=True)
    personal_space.create_expense(10000, category_id=dining_id)

    share_dinner(13000)

    assert [(warning.owner_id, warning.body, warning.link) for warning in list_warnings(push_sender)] == [
        (
            account.user.id,
            "€165.00 of €200.00 in January",
            f"spending/everything/2027-01?categoryId={dining_id}",
        )
    ]


def test_counting_shares_warns_of_a_budget_that_they_use_up(personal_space, share_dinner, push_sender):
    share_dinner(40000)

    personal_space.update_settings(budgets_include_shares=True)

    assert list_bodies(push_sender) == ["€200.00 of €200.00 in January"]


def test_claiming_a_member_warns_of_a_budget_that_their_shares_use_up(
    runtime, account, other_account, personal_space, dining_id, push_sender
):
    personal_space.update_settings(budgets_include_shares=True)
    space = SpaceClient.create_shared_space(other_account)
    member_id = space.create_member("Maya")
    category_id = space.find_record("categories", name="Dining")["id"]
    space.create_expense(40000, shared_with=[member_id], category_id=category_id)

    space.add_account(runtime, account, member_id)

    assert list_bodies(push_sender) == ["€200.00 of €200.00 in January"]
