import pytest

from tests.imports.helpers import build_statement, join_lines, list_skipped, read_file


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (
            [
                "Date,Text,Amount,Dr/Cr",
                "2026-03-01,Gym,30.00,DR",
                "2026-03-02,Gym refund,-30.00,DR",
                "2026-03-03,Acme,900.00,CR",
            ],
            [3000, -3000, -90000],
        ),
        (
            [
                "Date,Text,Amount,Money out,Money in",
                "2026-03-01,Gym,30.00,30.00,",
                "2026-03-03,Acme,900.00,,900.00",
            ],
            [3000, -90000],
        ),
        (
            ["2026-03-01,Gym,,30.00", "2026-03-02,Payment - thank you,-400.00,", "2026-03-03,Bus,,2.50"],
            [3000, -40000, 250],
        ),
    ],
    ids=["reversed debit", "unsigned copy of two columns", "credits first"],
)
def test_credit_is_told_from_spending(lines, expected):
    statement = read_file(join_lines(*lines))

    assert ([row.amount for row in statement.rows], statement.questions) == (expected, [])


@pytest.mark.parametrize(
    "credit_type", ["Bank credit", "Payment", "Purchase Reversal", "Load", "Incoming payment", "FPI"]
)
def test_type_of_an_unsigned_amount_is_proposed_as_its_direction(credit_type):
    statement = read_file(
        join_lines(
            "Date,Text,Type,Amount",
            "2026-03-01,Gym,Card payment,30.00",
            f"2026-03-03,Acme,{credit_type},900.00",
        )
    )

    assert ([row.amount for row in statement.rows], statement.questions) == ([3000, -90000], ["columns"])


@pytest.mark.parametrize(("second_type", "expected"), [("Adjustment", ["columns"]), ("ATM", [])])
def test_unsigned_amounts_are_asked_unless_each_type_is_known_as_spending(second_type, expected):
    lines = ["Date,Text,Type,Amount", "2026-03-01,Gym,Card payment,30.00"]

    assert read_file(join_lines(*lines, f"2026-03-03,Acme,{second_type},90.00")).questions == expected


def test_type_column_with_an_unknown_header_is_found_by_its_values():
    lines = ["2026-03-01,Card payment,Gym,30.00", "2026-03-03,Money in,Acme,900.00"]

    statement = read_file(join_lines("Date,Transaction,Merchant,Amount", *lines))

    assert [row.amount for row in statement.rows] == [3000, -90000]


def test_unsigned_amounts_are_asked_if_no_type_is_known():
    lines = [
        "2026-03-01,Gym,Platba kartou,30.00",
        "2026-03-02,Gas,Inkaso,50.00",
        "2026-03-03,Acme,Vklad,90.00",
    ]

    assert read_file(join_lines("Datum,Popis,Typ,Suma", *lines)).questions == ["columns"]


@pytest.mark.parametrize("status", ["Declined Purchase", "Declined - insufficient funds"])
def test_declined_purchase_is_skipped(status):
    content = join_lines("Date,Text,Status,Amount", f"2026-03-01,Currys,{status},499.00")

    assert list_skipped(read_file(content)) == [(2, "pending")]


@pytest.mark.parametrize(
    "headers",
    [
        "Transaction Currency,Transaction Amount,Billing Amount",
        "Valuta,Utl. belopp,Belopp",
        "Currency,Currency Amount,Amount",
    ],
)
def test_billed_amount_does_not_take_the_currency_of_the_shop(headers):
    [row] = read_file(join_lines(f"Date,Text,{headers}", "2026-03-01,Chez Marie,EUR,30.00,25.74")).rows

    assert (row.amount, row.currency) == (2574, "GBP")


def test_filter_in_a_title_row_is_no_currency():
    content = join_lines("Transaction type:,ALL", "Date,Description,Amount", "2026-03-01,Gym,-30.00")

    assert read_file(content).rows[0].currency == "GBP"


def test_dollar_sign_means_the_chosen_dollar():
    assert read_file(join_lines("2026-03-01,Gym,-$30.00"), currency="JMD").rows[0].currency == "JMD"


@pytest.mark.parametrize(
    "cells",
    [
        "Holiday,Pot transfer",
        "Online Transfer to SAV ...1234,Other",
        "To GBP Savings,Transfer",
        "To pocket EUR Holiday from EUR,Transfer",
        "Pocket Withdrawal,Transfer",
        "To Instant Access Savings,Transfer",
        "To investment account,Transfer",
        "To Emergency Vault,Withdrawal",
        "Chase *9999,Standard Transfer",
        "CHASE CREDIT CRD,Direct Payment",
        "AMERICAN EXPRESS 3717,Direct debit",
        "CHASE CREDIT CRD AUTOPAY,Other",
        "Kreditkartenabrechnung 11/26,Lastschrift",
    ],
)
def test_transfer_to_an_own_account_or_card_is_recognized(cells):
    content = join_lines("Date,Description,Type,Amount", f"2026-03-01,{cells},-300.00")

    assert [row.status for row in read_file(content).rows] == ["own_transfer"]


@pytest.mark.parametrize(
    "description",
    [
        "Transfer to J Smith",
        "Airport transfer",
        "AMEX TRAVEL",
        "Card payment to Savers",
        "Card payment to Pocket Bar",
        "Card payment to The Vault",
        "Credit card payment to Tesco",
    ],
)
def test_payment_to_someone_else_is_no_own_transfer(description):
    assert read_file(build_statement(f"2026-03-01,{description},-30.00")).rows[0].status == "new"


@pytest.mark.parametrize(
    ("headers", "foreign_cells", "domestic_cells"),
    [
        ("Amount,Currency,Amount,Currency", "-354.00,SEK,-26.50,GBP", "-3.40,GBP,-3.40,GBP"),
        ("Amount,Currency,Amount,Currency", "-26.50,GBP,-354.00,SEK", "-3.40,GBP,-3.40,GBP"),
        ("Currency,Amount,Currency,Amount", "SEK,-354.00,GBP,-26.50", "GBP,-3.40,GBP,-3.40"),
        ("Amount,Currency,Amount", "-354.00,SEK,-26.50", "-3.40,GBP,-3.40"),
    ],
)
def test_billed_one_of_two_amounts_with_one_header_is_proposed(headers, foreign_cells, domestic_cells):
    content = join_lines(
        f"Date,Text,{headers}", f"2026-03-01,Ica,{foreign_cells}", f"2026-03-02,Bakery,{domestic_cells}"
    )

    assert [(row.amount, row.currency) for row in read_file(content).rows] == [(2650, "GBP"), (340, "GBP")]
