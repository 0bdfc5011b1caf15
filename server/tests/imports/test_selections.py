from tests.imports.helpers import build_import, build_statement, import_file, list_values

TRANSFER = build_statement("2027-01-05,Transfer to savings,-300.00")


def test_selected_row_that_another_device_has_imported_is_not_added_again(account):
    request = build_import(account, TRANSFER, selections={2: True})
    import_file(account, TRANSFER, selections={2: True})

    response = account.post("/imports", request)

    assert response.json()["code"] == "import_outdated"


def test_row_that_was_selected_as_a_duplicate_is_added_again(account):
    import_file(account, TRANSFER, selections={2: True})

    import_file(account, TRANSFER, duplicate_selections={2: True})

    assert list_values(account, "expenses", "amount") == [30000, 30000]


def test_import_without_selected_rows_is_rejected(account):
    response = account.post("/imports", build_import(account, TRANSFER))

    assert response.json()["code"] == "import_needs_input"
