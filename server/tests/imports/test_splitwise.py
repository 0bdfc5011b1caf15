from itertools import permutations
from uuid import UUID, uuid4

import pytest

from belfry.money.debt_reminders.debts import load_balances
from tests.imports.helpers import (
    build_request,
    build_splitwise_export,
    import_file,
    join_lines,
    list_skipped,
    list_statuses,
    list_values,
    preview_file,
    read_file,
    undo_import,
)

RENT = "2026-05-01,May rent,Rent,1200.00,EUR,-450.00,-400.00,850.00"
HOTEL = "2026-05-09,Hotel,General,300.00,EUR,70.00,30.00,-100.00"
REPAYMENT = "2026-05-12,Maya R. paid Priya,Payment,250.00,EUR,250.00,0.00,-250.00"
TOTAL = "2026-06-01,Total balance, , ,EUR,-130.00,-370.00,500.00"
SUSHI = "2026-05-20,Sushi,Dining out,3001.00,JPY,1500.50,-1500.50,0.00"
SUSHI_REPAYMENT = "2026-05-21,Jonas paid Maya,Payment,1500.00,JPY,-1500.00,1500.00,0.00"
MAYAS_TAXI = "2026-05-22,Taxi,Taxi,20.00,EUR,10.00,-10.00,0.00"
JONAS_TAXI = "2026-05-22,Taxi,Taxi,20.00,EUR,-10.00,10.00,0.00"
EXPORT = build_splitwise_export(RENT, HOTEL, REPAYMENT, "", TOTAL)


@pytest.fixture
def jonas(shared_space, runtime, other_account):
    return shared_space.add_account(runtime, other_account)


def list_people(account, content, field, **options):
    return [person[field] for person in preview_file(account, content, **options)["splitwise"]["people"]]


@pytest.mark.parametrize(
    ("line", "paid_amounts", "owed_amounts"),
    [
        (RENT, {2: 120000}, {0: 45000, 1: 40000, 2: 35000}),
        (HOTEL, {0: 17000, 1: 13000}, {0: 10000, 1: 10000, 2: 10000}),
        (
            "2026-05-02,Deposit back,General,-30.00,EUR,-20.00,10.00,10.00",
            {0: -3000},
            {0: -1000, 1: -1000, 2: -1000},
        ),
    ],
)
def test_full_cost_is_recovered(line, paid_amounts, owed_amounts):
    [row] = read_file(build_splitwise_export(line)).rows

    assert (row.paid_amounts, row.owed_amounts) == (paid_amounts, owed_amounts)


def test_estimates_and_rounding_are_remarked():
    rows = read_file(build_splitwise_export(RENT, HOTEL, SUSHI)).rows

    assert [row.remarks for row in rows] == [[], ["estimated_split"], ["rounded"]]


def test_repayment_is_told_from_an_expense_for_one_person_in_any_language():
    content = join_lines(
        "Fecha,Descripción,Categoría,Coste,Moneda,Ana,Luis",
        "2026-05-01,Entrada,Cine,9.00,EUR,9.00,-9.00",
        "2026-05-02,Bizum,Pago,9.00,EUR,-9.00,9.00",
    )

    assert [row.kind for row in read_file(content).rows] == ["expense", "settlement"]


def test_expense_that_names_both_people_is_no_repayment():
    content = build_splitwise_export("2026-05-01,Maya got Jonas a ticket,General,9.00,EUR,9.00,-9.00,0.00")

    assert [row.kind for row in read_file(content).rows] == ["expense"]


@pytest.mark.parametrize(
    ("line", "reason"),
    [
        ("2026-05-03,Lunch,General,9.00,EUR,0.00,0.00,0.00", "no_payer"),
        ("2026-05-03,Lunch,General,9.00,EUR,6.00,-3.00,0.00", "unbalanced"),
        (",Lunch,General,9.00,EUR,6.00,-3.00,-3.00", "invalid_date"),
    ],
)
def test_row_is_listed_instead_of_guessed(line, reason):
    assert list_skipped(read_file(build_splitwise_export(RENT, HOTEL, line))) == [(5, reason)]


def test_balances_equal_the_totals_after_the_import(account, runtime):
    record = import_file(account, EXPORT)

    with runtime.begin_transaction() as transaction:
        balances = load_balances(transaction.session, UUID(record["target_id"]))
    assert sorted(balances.values()) == [-37000, -13000, 50000]


def test_deselected_row_shows_the_difference_from_the_totals(account):
    balances = list_people(account, EXPORT, "balances", selections={5: False})

    assert [(balance["amount"], balance["file_amount"]) for [balance] in balances] == [
        (-38000, -13000),
        (-37000, None),
        (75000, 50000),
    ]


def test_people_are_matched_by_first_name(account, shared_space, jonas):
    assert list_people(account, EXPORT, "choice", space_id=shared_space.id) == ["you", jonas.member_id, "new"]


def test_mapping_of_people_is_remembered(account, shared_space):
    people = ["you", "new", shared_space.create_member("Pri")]
    import_file(account, build_splitwise_export(RENT), space_id=shared_space.id, people=people)

    assert list_people(account, EXPORT, "choice")[2] == people[2]


def test_mapping_of_people_follows_a_merged_member(account, shared_space):
    target_id = shared_space.create_member("Pri")
    import_file(account, build_splitwise_export(RENT), space_id=shared_space.id)
    source_id = shared_space.find_record("space_members", name="Priya")["id"]

    account.post(f"/space-members/{source_id}/merge", {"target_member_id": target_id}).raise_for_status()

    assert list_people(account, EXPORT, "choice")[2] == target_id


def test_user_who_matches_no_name_is_asked(create_account):
    assert preview_file(create_account("Sam"), EXPORT)["questions"] == ["own_person"]


def test_two_people_cannot_be_one_member(account):
    response = account.post("/imports/preview", build_request(EXPORT, people=["you", "you", "new"]))

    assert response.json()["code"] == "duplicate_member"


def test_new_space_is_named_after_the_file(account):
    import_file(account, EXPORT, file_name="ski-trip_2027-01-08_export.csv")

    assert list_values(account, "spaces", "name") == ["Personal", "Ski trip"]


def test_later_export_goes_to_the_same_space(account):
    import_file(account, build_splitwise_export(RENT), file_name="first.csv")

    assert list_statuses(account, EXPORT, file_name="second.csv") == ["duplicate", "new", "new"]


def test_later_export_lists_the_earlier_version_of_a_changed_row(account):
    import_file(account, EXPORT)

    preview = preview_file(account, EXPORT.replace(b"300.00", b"330.00"))

    assert preview["splitwise"]["outdated_records"] == [{"note": "Hotel", "date": "2026-05-09"}]


def test_later_export_with_another_payer_does_not_reconcile(account):
    import_file(account, build_splitwise_export(MAYAS_TAXI))
    content = build_splitwise_export(JONAS_TAXI, "2026-06-01,Total balance, , ,EUR,-10.00,10.00,0.00")

    [[balance], *_others] = list_people(account, content, "balances")

    assert list_statuses(account, content) == ["changed"]
    assert (balance["amount"], balance["file_amount"]) == (1000, -1000)


def test_equal_rows_with_different_payers_are_duplicates_in_any_order(account):
    import_file(account, build_splitwise_export(MAYAS_TAXI, JONAS_TAXI))

    for lines in permutations([MAYAS_TAXI, JONAS_TAXI]):
        assert list_statuses(account, build_splitwise_export(*lines)) == ["duplicate", "duplicate"]


def test_row_whose_amount_was_edited_in_belfry_is_changed(account, shared_space):
    import_file(account, EXPORT, space_id=shared_space.id)

    shared_space.update_amount(shared_space.find_record("expenses", note="Hotel")["id"], 500)

    assert list_statuses(account, EXPORT) == ["duplicate", "changed", "duplicate"]


def test_converted_and_rounded_rows_are_duplicates(account, shared_space):
    content = build_splitwise_export(SUSHI, SUSHI_REPAYMENT)
    import_file(account, content, space_id=shared_space.id, rates={"JPY": "0.006"})

    assert list_statuses(account, content) == ["duplicate", "duplicate"]


def test_foreign_currency_without_a_daily_rate_is_asked(account):
    assert preview_file(account, build_splitwise_export(RENT, HOTEL, SUSHI))["questions"] == ["rate"]


def test_typed_rate_converts_foreign_rows(account, shared_space):
    import_file(account, build_splitwise_export(SUSHI), space_id=shared_space.id, rates={"JPY": "0.006"})

    assert list_values(account, "expenses", "base_amount") == [1801]


def test_repayment_in_a_later_export_has_the_rate_of_its_debt(account, shared_space):
    import_file(account, build_splitwise_export(SUSHI), space_id=shared_space.id, rates={"JPY": "0.006"})

    import_file(account, build_splitwise_export(SUSHI, SUSHI_REPAYMENT))

    assert list_values(account, "settlements", "amount") == [900]


def test_other_members_get_the_rows_and_one_activity_without_a_notification(account, shared_space, jonas):
    import_file(account, EXPORT, space_id=shared_space.id)

    assert len(jonas.list_records("expenses")) == 2
    assert jonas.find_record("space_activities", kind="file_imported")["amount"] == 3
    assert jonas.account.list_records("notifications") == []


def test_undo_removes_the_space_that_the_import_created(account):
    undo_import(account, import_file(account, EXPORT))

    assert list_values(account, "spaces", "name") == ["Personal"]


def test_undo_removes_the_members_that_the_import_added(account, shared_space):
    undo_import(account, import_file(account, EXPORT, space_id=shared_space.id))

    assert [
        member["name"] for member in shared_space.list_records("space_members") if member["is_active"]
    ] == ["Maya"]


def test_undo_keeps_an_expense_that_another_member_edited_with_its_people(account, shared_space, jonas):
    record = import_file(account, EXPORT, space_id=shared_space.id)
    jonas.account.patch(
        f"/expenses/{jonas.find_record('expenses', note='Hotel')['id']}", {"date": "2026-05-10"}
    )

    undo_import(account, record)

    assert list_values(account, "expenses", "note") == ["Hotel"]
    assert shared_space.find_record("space_members", name="Priya")["is_active"]


def test_merging_a_member_is_no_edit_of_their_rows(account, shared_space):
    target_id = shared_space.create_member("Pri")
    record = import_file(account, EXPORT, space_id=shared_space.id)
    source_id = shared_space.find_record("space_members", name="Priya")["id"]
    account.post(f"/space-members/{source_id}/merge", {"target_member_id": target_id}).raise_for_status()

    undo_import(account, record)

    assert account.list_records("expenses") + account.list_records("settlements") == []


def test_undo_keeps_a_corrected_repayment(account):
    record = import_file(account, EXPORT)
    [settlement] = account.list_records("settlements")
    fields = {name: settlement[name] for name in ("from_member_id", "to_member_id", "date")}
    versions = {"base_version": settlement["version"], "version": str(uuid4())}
    account.patch(f"/settlements/{settlement['id']}", fields | versions | {"amount": 20000})

    undo_import(account, record)

    assert list_values(account, "settlements", "amount") == [20000]


def test_undo_keeps_an_added_member_of_the_default_split(account, shared_space):
    record = import_file(account, EXPORT, space_id=shared_space.id)
    member_id = shared_space.find_record("space_members", name="Priya")["id"]
    split = {"default_split_mode": "shares", "default_shares": [{"member_id": member_id, "weight": 2}]}
    account.patch(f"/spaces/{shared_space.id}", split)

    undo_import(account, record)

    assert shared_space.find_record("space_members", name="Priya")["is_active"]


def test_second_member_finds_the_file_already_imported(account, shared_space, jonas):
    import_file(account, EXPORT, space_id=shared_space.id)

    assert list_statuses(jonas.account, EXPORT) == ["duplicate"] * 3


def test_file_that_a_spreadsheet_saved_again_is_read():
    content = join_lines(
        "Date;Description;Category;Cost;Currency;Ana;Luis;Note",
        "13/05/2026;Taxi;Taxi;9,50;EUR;4,75;-4,75;late",
    )

    file = read_file(content)

    assert (file.names, file.rows[0].owed_amounts) == (["Ana", "Luis"], {0: 475, 1: 475})
