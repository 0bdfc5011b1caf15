from io import BytesIO

import pytest
from pypdf import PdfReader

from tests.money.exports.helpers import download_export


def read_pages(space):
    return [page.extract_text() for page in PdfReader(BytesIO(download_export(space, "pdf"))).pages]


@pytest.mark.parametrize(
    ("note", "expected_text"),
    [
        ("Łódź Привет 寿司 ₹500", "Łódź Привет 寿司 ₹500"),
        ("买菜，電費、ラーメンとお茶", "买菜，電費、ラーメンとお茶"),
        ("김치 Ψωμί", "김치 Ψωμί"),
        ("=1+1 lunch <b> Sam", "=1+1 lunch <b> Sam"),
        ("tea\vcake", "tea cake"),
        ("tea அட", "tea ??"),
        ("pizza🍕night", "pizzanight"),
        ("שלום", "שלום"),
    ],
)
def test_note_is_readable(personal_space, note, expected_text):
    personal_space.create_expense(100, note=note)

    assert expected_text in read_pages(personal_space)[0]


def test_total_sums_the_base_amounts(personal_space):
    personal_space.create_expense(50000, currency="CNY", rate="0.13")
    personal_space.create_expense(-500)

    assert "Total €60.00" in read_pages(personal_space)[0]


def test_month_with_only_a_refund_has_a_negative_total(personal_space):
    personal_space.create_expense(-500)

    assert "Total -€5.00" in read_pages(personal_space)[0]


def test_shared_space_lists_what_each_person_paid_and_owes(shared_space):
    shared_space.create_expense(1000, shared_with=[shared_space.create_member("Jonas")])

    assert "Jonas €0.00 €5.00" in read_pages(shared_space)[0]


def test_long_notes_wrap_across_pages_without_losing_text(personal_space):
    for _ in range(8):
        personal_space.create_expense(100, note="W" * 200)

    pages = read_pages(personal_space)

    assert len(pages) > 1
    assert "".join(pages).count("W") == 8 * 200
