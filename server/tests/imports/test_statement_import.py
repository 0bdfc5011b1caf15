from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from uuid import uuid4

import pytest
from openpyxl import load_workbook

from belfry.imports.money import writer
from tests.imports.helpers import (
    build_import,
    build_request,
    build_statement,
    import_file,
    join_lines,
    list_statuses,
    list_values,
    preview_file,
    undo_import,
)
from tests.money.exports.helpers import download_export

BAKERY, TESCO, TAXI = (
    "2027-01-04,Bakery,-3.40",
    "2027-01-05,TESCO STORES 2041,-54.10",
    "2027-01-06,Taxi,-18.00",
)
STATEMENT = build_statement(BAKERY, TESCO)
AMBIGUOUS_SIGNS = ["2027-01-01,Ada,30.00 €", "2027-01-02,Ben,20.00 €", "2027-01-03,Cleo,-5.00 €"]


def import_with_confirmed_columns(account, content):
    import_file(account, content, layout={"roles": preview_file(account, content)["statement"]["roles"]})


def test_preview_stores_nothing(account):
    preview_file(account, STATEMENT)

    assert account.list_records("expenses") + account.list_records("imports") == []


def test_only_purchases_are_imported_by_default(account):
    import_file(account, build_statement(BAKERY, BAKERY, "2027-01-07,Salary,2000.00"))

    assert list_values(account, "expenses", "amount") == [340, 340]


def test_own_transfer_is_left_out_by_default(account):
    import_file(account, build_statement(BAKERY, "2027-01-07,Transfer to savings,-500.00"))

    assert list_values(account, "expenses", "amount") == [340]


@pytest.mark.parametrize("name", ["TOTAL", "New Balance"])
def test_shop_named_like_a_summary_can_be_selected(account, name):
    import_file(account, build_statement(BAKERY, f"2027-01-07,{name},-60.00"), selections={3: True})

    assert list_values(account, "expenses", "amount") == [340, 6000]


def test_selected_credit_becomes_a_refund(account):
    import_file(
        account, build_statement(TESCO, "2027-01-07,Tesco refund,4.10"), selections={2: False, 3: True}
    )

    assert list_values(account, "expenses", "amount") == [-410]


def test_overlapping_file_adds_only_new_rows(account):
    import_file(account, STATEMENT)

    assert list_statuses(account, build_statement(BAKERY, BAKERY, TESCO, TAXI)) == [
        "duplicate",
        "new",
        "duplicate",
        "new",
    ]


def test_another_account_has_no_duplicates(account, other_account):
    import_file(account, STATEMENT)

    assert list_statuses(other_account, STATEMENT) == ["new", "new"]


def test_deleted_expense_does_not_come_back(account, personal_space):
    import_file(account, STATEMENT)
    account.delete(f"/expenses/{personal_space.find_record('expenses', amount=340)['id']}")

    assert list_statuses(account, STATEMENT) == ["deleted", "duplicate"]


def test_repeated_request_imports_once(account):
    request = build_import(account, STATEMENT)

    first, second = account.post("/imports", request), account.post("/imports", request)

    assert second.json() == first.json()
    assert len(account.list_records("expenses")) == 2


def test_two_members_who_import_one_file_at_once_add_it_once(account, other_account, shared_space, runtime):
    shared_space.add_account(runtime, other_account)
    request = build_import(account, STATEMENT, space_id=shared_space.id)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(
            lambda member: member.post("/imports", request | {"id": str(uuid4())}), [account, other_account]
        )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(account.list_records("expenses")) == 2


def test_failed_import_leaves_nothing(account, monkeypatch):
    def raise_error(*_arguments):
        raise RuntimeError

    monkeypatch.setattr(writer, "log_activity", raise_error)

    with pytest.raises(RuntimeError):
        import_file(account, STATEMENT)

    assert account.list_records("expenses") + account.list_records("imports") == []


def test_import_raises_no_warning_or_flag(account, personal_space):
    category_id = personal_space.set_budget("Groceries", 100)

    import_file(account, build_statement(BAKERY, BAKERY), category_ids={2: category_id, 3: category_id})

    assert account.list_records("notifications") == []
    assert [expense["unusual_reason"] for expense in account.list_records("expenses")] == [None, None]


def test_unanswered_question_refuses_the_import(account):
    response = account.post("/imports", build_import(account, join_lines(*AMBIGUOUS_SIGNS)))

    assert response.json()["code"] == "import_needs_input"


def test_answer_is_remembered_for_the_layout(account):
    import_file(account, join_lines(*AMBIGUOUS_SIGNS), layout={"spending_sign": "positive"})

    preview = preview_file(account, join_lines(*AMBIGUOUS_SIGNS).replace(b"2027", b"2026"))

    assert (preview["questions"], preview["statement"]["spending_sign"]) == ([], "positive")


def test_month_without_credits_is_read_after_a_type_column_was_confirmed(account):
    lines = [
        "Date,Text,Type,Amount",
        "2027-01-01,Gym,Card payment,30.00",
        "2027-01-02,Gas,Direct debit,50.00",
    ]
    content = join_lines(*lines, "2027-01-03,Acme,Bank credit,900.00").replace(b"2027", b"2026")
    import_with_confirmed_columns(account, content)

    assert list_statuses(account, join_lines(*lines)) == ["new", "new"]


def test_columns_of_a_month_without_credits_do_not_turn_a_later_credit_into_spending(account):
    header = "Date,Text,Type,Amount"
    import_with_confirmed_columns(account, join_lines(header, "2026-12-01,Gym,Card payment,30.00"))

    content = join_lines(header, "2027-01-01,Gym,Card payment,30.00", "2027-01-03,Acme,Bank credit,900.00")

    assert list_statuses(account, content) == ["new", "credit"]


def test_columns_are_asked_again_if_the_meaning_of_a_flag_is_guessed(account):
    lines = ["Date,Text,Flag,Amount", "2027-01-01,Gym,T,30.00", "2027-01-02,Acme,J,900.00"]
    import_with_confirmed_columns(account, join_lines(*lines, "2027-01-03,Gas,T,50.00"))

    preview = preview_file(account, join_lines(*lines, "2027-01-04,Ada,J,20.00"))

    assert preview["questions"] == ["columns"]


def test_decimal_separator_is_asked_again_after_undo(account):
    content = build_statement("2027-01-04,Rent,-1.250")

    undo_import(account, import_file(account, content, layout={"decimal_separator": "."}))

    assert preview_file(account, content)["questions"] == ["decimal_separator"]


def test_currency_in_the_title_outranks_a_remembered_one(account):
    lines = ["Date,Description,Amount", TAXI]
    import_file(account, join_lines(*lines), layout={"currency": "EUR"})

    [row] = preview_file(account, join_lines("Currency:,CHF", *lines))["rows"]

    assert row["currency"] == "CHF"


def test_card_does_not_take_the_choices_of_a_bank_with_its_columns(account):
    import_file(account, STATEMENT, layout={"spending_sign": "negative"})

    assert list_statuses(account, build_statement("2027-01-07,Cinema,12.00")) == ["new"]


def test_column_outside_the_file_is_refused(account):
    roles = preview_file(account, STATEMENT)["statement"]["roles"] | {"amount": 9}

    response = account.post("/imports/preview", build_request(STATEMENT, layout={"roles": roles}))

    assert response.json()["code"] == "invalid_column"


def test_category_is_proposed_by_merchant(account, personal_space):
    import_file(account, build_statement(TESCO))

    assert list_values(account, "expenses", "category_id") == [
        personal_space.find_record("categories", name="Groceries")["id"]
    ]


def test_chosen_category_is_proposed_for_the_merchant_next_time(account, personal_space):
    category_id = personal_space.find_record("categories", name="Pets")["id"]
    import_file(account, build_statement(TESCO), category_ids={2: category_id})

    [row] = preview_file(account, build_statement("2027-01-08,TESCO STORES 977,-8.00"))["rows"]

    assert row["category_id"] == category_id


def test_statement_in_a_shared_space_is_paid_by_the_importer_and_shared(account, shared_space):
    shared_space.create_member("Priya")

    import_file(account, build_statement(TAXI), space_id=shared_space.id)

    [expense] = shared_space.list_records("expenses")
    assert [payment["member_id"] for payment in expense["payments"]] == [shared_space.member_id]
    assert [share["amount"] for share in expense["shares"]] == [900, 900]


def test_undo_reaches_devices_as_tombstones(account):
    record = import_file(account, STATEMENT)
    expense_ids, cursor = list_values(account, "expenses", "id"), account.get_sync_page()["cursor"]

    undo_import(account, record)

    assert sorted(account.get_sync_page(cursor)["changes"]["expenses"]["deleted_ids"]) == expense_ids


def test_undo_keeps_an_edited_expense_and_counts_it(account, personal_space):
    record = import_file(account, STATEMENT)
    account.patch(f"/expenses/{personal_space.find_record('expenses', amount=340)['id']}", {"note": "Bread"})

    assert undo_import(account, record)["kept_count"] == 1
    assert list_values(account, "expenses", "note") == ["Bread"]


def test_deleting_a_category_is_no_edit_of_its_expenses(account, personal_space):
    category_id = personal_space.find_record("categories", name="Pets")["id"]
    record = import_file(account, STATEMENT, category_ids={2: category_id})
    account.delete(f"/categories/{category_id}").raise_for_status()

    undo_import(account, record)

    assert account.list_records("expenses") == []


def test_imported_formula_is_exported_as_text(account, personal_space):
    import_file(account, build_statement("2027-01-04,=SUM(A1:A9),-3.40"))

    sheet = load_workbook(BytesIO(download_export(personal_space, "xlsx"))).worksheets[0]

    assert [cell.data_type for row in sheet.rows for cell in row if cell.value == "=SUM(A1:A9)"] == ["s"]


def test_only_removed_rows_are_new_after_undo(account, personal_space):
    record = import_file(account, STATEMENT)
    personal_space.update_amount(personal_space.find_record("expenses", amount=340)["id"], 500)

    undo_import(account, record)

    assert list_statuses(account, STATEMENT) == ["duplicate", "new"]


def test_repeated_undo_has_no_effect(account):
    record = import_file(account, STATEMENT)
    result = undo_import(account, record)
    import_file(account, STATEMENT)

    assert undo_import(account, record) == result
    assert len(account.list_records("expenses")) == 2
