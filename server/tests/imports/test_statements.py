"""The files in statements/ are model-written and model-labelled, in the layouts of real banks and cards."""

import json
from contextlib import suppress
from pathlib import Path

import hypothesis
import pytest
from hypothesis import strategies

from belfry.imports.reading.dates import DateOrder
from belfry.imports.reading.table import UnreadableFileError
from tests.imports.helpers import build_statement, join_lines, list_skipped, read_file

DIRECTORY = Path(__file__).parent / "statements"
EXPECTED_RESULTS = json.loads((DIRECTORY / "expected.json").read_bytes())
CELLS = [
    "",
    "2026-03-04",
    "13/04/26",
    "Pending",
    "Shop",
    "-1.50",
    "1.50",
    "1.234",
    "0",
    "7",
    "EUR",
    "CR",
    "Debit",
    "Date",
]


@pytest.mark.parametrize("file_name", EXPECTED_RESULTS)
def test_bank_layout_needs_no_mapping(file_name):
    *expected, description_start = EXPECTED_RESULTS[file_name]

    statement = read_file((DIRECTORY / file_name).read_bytes())

    expenses = [row for row in statement.rows if row.status == "new"]
    total = f"{expenses[0].currency} {sum(row.amount for row in expenses)}"
    assert [len(expenses), total, str(expenses[0].date)] == expected
    assert expenses[0].description.startswith(description_start)
    assert statement.questions == []


@pytest.mark.parametrize(
    "text",
    [
        "-1,234.50",
        "-1.234,50",
        "−1 234,50",
        "(1234.50)",
        "1'234.50-",
        "1234.5 DR",
        "1234,50 Af",
        "EUR -1234.50",
    ],
)
def test_spelling_of_a_debit(text):
    assert [row.amount for row in read_file(build_statement(f'2026-03-04,Rent,"{text}"')).rows] == [123450]


@pytest.mark.parametrize(
    "text",
    [
        "14/03/2026",
        "3/14/26",
        "20260314",
        "2026-03-14T23:30:00-05:00",
        "14. März 2026",
        "Sat, Mar 14th 2026",
        "2026年3月14日",
    ],
)
def test_spelling_of_a_date(text):
    assert [str(row.date) for row in read_file(build_statement(f'"{text}",Rent,-5.00')).rows] == [
        "2026-03-14"
    ]


@pytest.mark.parametrize(
    ("order", "expected"),
    [
        (DateOrder.DAY_FIRST, ["2026-04-03", "2026-03-04"]),
        (DateOrder.MONTH_FIRST, ["2026-03-04", "2026-04-03"]),
    ],
)
def test_ambiguous_date_follows_the_locale_and_offers_the_other_order(order, expected):
    statement = read_file(build_statement("03/04/2026,Chemist,-7.50"), order)

    assert [str(reading.example_date) for reading in statement.layout.dates.readings] == expected
    assert str(statement.rows[0].date) == expected[0]


def test_one_unambiguous_date_decides_the_column():
    statement = read_file(build_statement("03/04/2026,Chemist,-7.50", "03/14/2026,Cinema,-9.00"))

    assert (str(statement.rows[0].date), statement.layout.dates.readings) == ("2026-03-04", [])


def test_balance_before_the_amount_is_recognized_without_headers():
    content = join_lines(
        "2026-03-01,Gym,970.00,-30.00", "2026-03-02,Bus,967.50,-2.50", "2026-03-03,Tea,964.50,-3.00"
    )

    assert [row.amount for row in read_file(content).rows] == [3000, 250, 300]


@pytest.mark.parametrize(
    ("lines", "question"),
    [
        (["2026-03-01,Gym,-1.234"], "decimal_separator"),
        (["2026-03-01,Ada,30.00", "2026-03-02,Ben,20.00", "2026-03-03,Cleo,-5.00"], "spending_sign"),
        (["2026-03-01,Gym,30.00", "2026-03-02,Salary,2000.00"], "spending_sign"),
        (
            [*(f"2026-03-0{day},Ada,90{day}.00" for day in range(1, 6)), "2026-03-09,Adobe,-19.97"],
            "spending_sign",
        ),
        (
            [
                "2026-03-01,Ada,900.00,1000.00",
                "2026-03-02,Ben,800.00,1800.00",
                "2026-03-03,Deposit,-500.00,1300.00",
            ],
            "spending_sign",
        ),
        (["2026-03-01,Halfords,45.00", "2026-03-02,Direct debit payment,-20.00"], "spending_sign"),
        (["2026-03-01,Halfords,45.00", "2026-03-02,Ada,-220.00"], "spending_sign"),
        (["Date,Description,Deposits", "2026-03-01,Ada,20.00"], "spending_sign"),
        (
            ["Date,Text,Amount,Balance", "2026-03-01,Coffee,3.00,97.00", "2026-03-02,Acme,900.00,997.00"],
            "spending_sign",
        ),
        (["2026-03-01,Salary,900.00,", "2026-03-02,Ada,20.00,", "2026-03-03,Rent,,700.00"], "columns"),
        (["Date,Description,Amount,Fee", "2026-03-01,Cash,-200.00,4.00"], "columns"),
        (["2026-03-01,Gym,-30.00,-34.10", "2026-03-02,Bus,-2.50,-2.84"], "columns"),
        (["2026-03-01,Gym,30.00,X", "2026-03-02,Bus,2.50,X", "2026-03-03,Ada,9.00,Y"], "columns"),
    ],
)
def test_ambiguous_file_asks(lines, question):
    assert read_file(join_lines(*lines)).questions == [question]


def test_answer_decides_the_decimal_separator():
    statement = read_file(join_lines("2026-03-01,Gym,-1.234"), decimal_separator=",")

    assert (statement.rows[0].amount, statement.questions) == (123400, [])


@pytest.mark.parametrize(
    ("line", "reason"),
    [
        (",Bus,-2.50", "invalid_date"),
        ("2026-02-30,Bus,-2.50", "invalid_date"),
        ("2026-03-04,Bus,", "invalid_amount"),
        ('2026-03-04,Bus,"-2,50"', "invalid_amount"),
        ("2026-03-04,Rent,-1,050.00", "extra_cells"),
        (",Total,-35.00", "not_a_transaction"),
        ("2026-03-31,Totaal,-35.00", "not_a_transaction"),
        ("04/03/69,Bus,-2.50", "invalid_date"),
        ("Pending,Bus,-2.50", "pending"),
        ("2026-03-04,PENDING - Bus,-2.50", "pending"),
    ],
)
def test_row_that_is_not_read_is_listed_by_number(line, reason):
    statement = read_file(
        build_statement("2026-03-01,Gym,-30.00", "2026-03-02,Tea,-3.00", "2026-03-03,Tea,-2.00", line)
    )

    assert list_skipped(statement) == [(5, reason)]


def test_description_continues_on_the_next_row():
    statement = read_file(build_statement("2026-03-01,Debit purchase,-30.00", ",City gym,"))

    assert [row.description for row in statement.rows] == ["Debit purchase City gym"]


def test_shop_named_like_a_pending_state_is_read():
    assert [row.amount for row in read_file(build_statement("2026-03-01,Reserved,-30.00")).rows] == [3000]


def test_details_may_repeat_a_shop_named_like_a_pending_state():
    content = join_lines("Date,Name,Amount,Description", "2026-03-01,Reserved,-30.00,RESERVED")

    assert [row.amount for row in read_file(content).rows] == [3000]


def test_row_without_a_payee_is_described_by_its_other_text():
    content = join_lines(
        "Date,Payee,Type,Amount", "2026-03-01,Gym,Card,-30.00", "2026-03-02,,Account fee,-2.00"
    )

    assert [row.description for row in read_file(content).rows] == ["Gym", "Account fee"]


def test_formula_stays_text():
    assert read_file(build_statement("2026-03-01,=SUM(A1:A9),-30.00")).rows[0].description == "=SUM(A1:A9)"


@hypothesis.settings(max_examples=200, deadline=None, derandomize=True)
@hypothesis.given(
    strategies.lists(strategies.lists(strategies.sampled_from(CELLS), min_size=2, max_size=8), max_size=6)
)
def test_any_table_is_read_or_refused(rows):
    with suppress(UnreadableFileError):
        file = read_file(join_lines(*map(",".join, rows)))

        assert all(row.amount != 0 for row in file.rows)
