import pytest

from tests.imports.helpers import (
    build_splitwise_export,
    build_statement,
    import_file,
    list_statuses,
    preview_file,
    undo_import,
)

BAKERY = "2027-01-04,Bakery,-3.40"
BIG_SHOP = "2027-01-03,Big shop,Groceries,54.10,EUR,27.05,-27.05,0.00"
RENAMED_SHOP = BIG_SHOP.replace("Big shop", "Tesco")
REPAYMENT = "2027-01-03,Maya paid Priya,Payment,54.10,EUR,54.10,0.00,-54.10"
STATEMENT = build_statement(BAKERY, "2027-01-05,TESCO STORES 2041,-54.10")


def test_manual_expense_matches_only_the_nearest_row(account, personal_space):
    personal_space.create_expense(340, date="2027-01-03", note="Bread")

    rows = preview_file(account, build_statement("2027-01-06,Bakery,-3.40", BAKERY))["rows"]

    assert [(row["is_selected"], row["match"]) for row in rows] == [
        (True, None),
        (False, {"note": "Bread", "date": "2027-01-03"}),
    ]


def test_reworded_export_is_a_likely_match_only_on_the_same_date(account):
    import_file(account, STATEMENT)

    content = build_statement("2027-01-04,BAKERY LTD,-3.40", "2027-01-06,Tesco,-54.10")

    assert list_statuses(account, content) == ["likely_match", "new"]


def test_purchase_that_the_user_entered_in_a_shared_space_is_a_likely_match(account, shared_space):
    shared_space.create_expense(5410, date="2027-01-04")

    assert list_statuses(account, STATEMENT) == ["new", "likely_match"]


def test_purchase_of_another_member_in_another_space_is_no_match(account, shared_space):
    payments = [{"member_id": shared_space.create_member("Priya"), "amount": 5410}]
    shared_space.create_expense(5410, date="2027-01-05", payments=payments)

    assert list_statuses(account, STATEMENT) == ["new", "new"]


@pytest.mark.parametrize(("line", "note"), [(BIG_SHOP, "Big shop"), (REPAYMENT, "Repayment to Priya")])
def test_payment_from_splitwise_matches_the_row_that_the_bank_booked_later(account, line, note):
    import_file(account, build_splitwise_export(line))

    assert preview_file(account, STATEMENT)["rows"][1]["match"] == {"note": note, "date": "2027-01-03"}


def test_own_part_of_a_purchase_with_two_payers_is_a_likely_match(account, shared_space):
    payments = [
        {"member_id": shared_space.member_id, "amount": 5410},
        {"member_id": shared_space.create_member("Priya"), "amount": 2000},
    ]
    shared_space.create_expense(7410, date="2027-01-05", payments=payments)

    assert list_statuses(account, STATEMENT) == ["new", "likely_match"]


@pytest.mark.parametrize("line", [BIG_SHOP, REPAYMENT])
def test_payment_from_splitwise_is_remarked_if_a_statement_has_added_it(account, line):
    import_file(account, STATEMENT)

    [row] = preview_file(account, build_splitwise_export(line))["rows"]

    assert (row["is_selected"], row["remarks"]) == (True, ["in_personal_space"])
    assert row["match"] == {"note": "TESCO STORES 2041", "date": "2027-01-05"}


def test_payment_of_another_person_from_splitwise_is_not_remarked(account):
    import_file(account, STATEMENT)

    [row] = preview_file(account, build_splitwise_export(BIG_SHOP), people=["new", "you", "new"])["rows"]

    assert row["remarks"] == []


def test_manual_expense_that_matched_one_statement_does_not_match_the_next(account, personal_space):
    personal_space.create_expense(340, date="2027-01-03")
    import_file(account, STATEMENT)

    assert list_statuses(account, build_statement("2027-01-06,Bakery,-3.40")) == ["new"]


def test_manual_expense_matches_the_same_row_of_an_overlapping_statement(account, personal_space):
    personal_space.create_expense(340, date="2027-01-03")
    import_file(account, STATEMENT)

    content = build_statement("2027-01-03,Bakery,-3.40", BAKERY)

    assert list_statuses(account, content) == ["new", "likely_match"]


def test_overlapping_row_leaves_a_later_manual_expense_to_its_own_row(account, personal_space):
    personal_space.create_expense(340, date="2027-01-03")
    import_file(account, STATEMENT)
    personal_space.create_expense(340, date="2027-01-04")

    content = build_statement(BAKERY, "2027-01-05,Bakery,-3.40")

    assert list_statuses(account, content) == ["likely_match", "likely_match"]


def test_manual_expense_can_match_another_row_after_undo(account, personal_space):
    personal_space.create_expense(340, date="2027-01-03")
    undo_import(account, import_file(account, STATEMENT))

    assert list_statuses(account, build_statement("2027-01-06,Bakery,-3.40")) == ["likely_match"]


def test_expense_renamed_in_splitwise_is_not_listed_for_deletion(account):
    space_id = import_file(account, build_splitwise_export(BIG_SHOP))["target_id"]

    preview = preview_file(account, build_splitwise_export(RENAMED_SHOP), space_id=space_id)

    assert preview["splitwise"]["outdated_records"] == []


def test_earlier_version_is_listed_when_every_row_has_changed(account):
    import_file(account, build_splitwise_export("2027-01-01,Rent,Rent,900.00,EUR,600.00,-300.00,-300.00"))
    export = build_splitwise_export("2027-01-01,Rent,Rent,930.00,EUR,620.00,-310.00,-310.00")

    preview = preview_file(account, export)

    assert preview["splitwise"]["outdated_records"] == [{"note": "Rent", "date": "2027-01-01"}]


def test_another_group_with_one_equal_entry_outdates_nothing(account):
    first_group = build_splitwise_export("2027-01-01,Rent,Rent,900.00,EUR,600.00,-300.00,-300.00", BIG_SHOP)
    second_group = build_splitwise_export("2027-01-01,Rent,Rent,90.00,EUR,60.00,-30.00,-30.00")
    space_id = import_file(account, first_group)["target_id"]

    preview = preview_file(account, second_group, space_id=space_id)

    assert preview["splitwise"]["outdated_records"] == []


def test_record_of_a_likely_match_counts_in_the_splitwise_balances(account):
    space_id = import_file(account, build_splitwise_export(BIG_SHOP))["target_id"]

    preview = preview_file(account, build_splitwise_export(RENAMED_SHOP), space_id=space_id)

    assert [person["balances"][0]["amount"] for person in preview["splitwise"]["people"]] == [2705, -2705, 0]
