from io import BytesIO

import pytest
from openpyxl import load_workbook
from pypdf import PdfReader

from tests.space_client import SpaceClient

EXPORT = {"space_id": None, "first_date": "2026-12-25", "last_date": "2027-01-24", "format": "xlsx"}


def download_file(account, **fields):
    return BytesIO(account.get(account.post("/exports", EXPORT | fields).json()["url"]).content)


def read_columns(account, *titles):
    header, *rows = load_workbook(download_file(account)).worksheets[0].values
    return [tuple(row[header.index(title)] for title in titles) for row in rows]


@pytest.fixture
def unconverted_share(account):
    trip = SpaceClient.create_shared_space(account, "Dubai", "AED")
    trip.create_expense(5000, currency="AED", base_currency="AED")


def test_rows_are_the_personal_expenses_and_the_users_shares(account, personal_space, shared_space, jonas):
    personal_space.create_expense(3700, date="2027-01-02")
    jonas.create_expense(154400, shared_with=[shared_space.member_id])
    jonas.create_expense(999)

    assert read_columns(account, "Space", "Amount in EUR") == [("Personal", 37), ("Flat 4B", 772)]


def test_date_range_includes_both_ends(account, personal_space):
    for index, day in enumerate(("2026-12-24", "2026-12-25", "2027-01-24", "2027-01-25"), start=1):
        personal_space.create_expense(index * 100, date=day)

    assert read_columns(account, "Amount in EUR") == [(2,), (3,)]


def test_space_that_the_user_left_is_omitted(account, shared_space, jonas):
    jonas.create_expense(1000, shared_with=[shared_space.member_id])

    shared_space.deactivate_member(shared_space.member_id)

    assert read_columns(account, "Space") == []


@pytest.mark.usefixtures("unconverted_share")
def test_share_without_a_rate_keeps_its_own_currency(account):
    assert read_columns(account, "Your share", "Space currency", "Amount in EUR") == [(50, "AED", "No rate")]


@pytest.mark.usefixtures("unconverted_share")
def test_pdf_states_what_its_total_omits(account):
    text = PdfReader(download_file(account, format="pdf")).pages[0].extract_text()

    assert "Not in the total: AED50.00" in text


@pytest.mark.usefixtures("unconverted_share")
def test_category_without_a_converted_amount_has_no_total(account):
    rows = load_workbook(download_file(account)).worksheets[1].values

    assert "No category" not in [row[0] for row in rows]


@pytest.mark.parametrize("fields", [{"first_date": "2027-02-01"}, {"last_date": None}, {"month": "2027-01"}])
def test_invalid_period_is_refused(account, fields):
    assert account.post("/exports", EXPORT | fields).json()["code"] == "invalid_period"
