from tests.imports.helpers import import_file, join_lines, list_statuses, preview_file, undo_import

DECEMBER = join_lines("Date,Description,Amount", "2026-12-06,Bakery,-3.40")
JANUARY = join_lines("Date,Description,Amount", "2027-01-06,Taxi,-18.00")


def set_base_currency(account, currency):
    account.put("/account/base-currency", {"currency": currency, "fallback_rate": "4"})


def get_assumed_currency(account):
    return preview_file(account, JANUARY)["statement"]["assumed_currency"]


def test_assumed_currency_survives_a_change_of_base_currency(account):
    import_file(account, JANUARY)

    set_base_currency(account, "AED")

    assert list_statuses(account, JANUARY) == ["duplicate"]


def test_assumed_currency_is_cleared_when_every_import_is_undone(account):
    for record in [import_file(account, DECEMBER), import_file(account, JANUARY)]:
        undo_import(account, record)

    set_base_currency(account, "AED")

    assert get_assumed_currency(account) == "AED"


def test_assumed_currency_stays_while_one_import_remains(account):
    record = import_file(account, DECEMBER)
    import_file(account, JANUARY)
    undo_import(account, record)

    set_base_currency(account, "AED")

    assert get_assumed_currency(account) == "EUR"


def test_chosen_currency_survives_undo(account):
    undo_import(account, import_file(account, JANUARY, layout={"currency": "CHF"}, rates={"CHF": "1.05"}))

    assert get_assumed_currency(account) == "CHF"
