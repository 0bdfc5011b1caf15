from tests.imports.helpers import build_splitwise_export, import_file, list_statuses

MAYAS_TAXI = "2027-01-02,Taxi,Taxi,20.00,EUR,10.00,-10.00,0.00"
JONAS_TAXI = "2027-01-02,Taxi,Taxi,20.00,EUR,-10.00,10.00,0.00"


def test_new_row_is_told_from_an_imported_one_by_its_payer(account):
    import_file(account, build_splitwise_export(MAYAS_TAXI))

    assert list_statuses(account, build_splitwise_export(JONAS_TAXI, MAYAS_TAXI)) == ["new", "duplicate"]


def test_deleted_row_is_told_from_a_kept_one_by_its_payer(account):
    export = build_splitwise_export(MAYAS_TAXI, JONAS_TAXI)
    import_file(account, build_splitwise_export(MAYAS_TAXI))
    [mayas_expense] = account.list_records("expenses")
    import_file(account, export)

    account.delete(f"/expenses/{mayas_expense['id']}")

    assert list_statuses(account, export) == ["deleted", "duplicate"]
