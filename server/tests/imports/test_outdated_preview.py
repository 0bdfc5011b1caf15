import pytest

from tests.imports.helpers import build_import, import_file, join_lines

HEADER = "Date,Description,Amount"


@pytest.mark.parametrize("layout", [{"date_order": "month_first"}, {"currency": "USD"}])
def test_import_is_rejected_if_another_layout_was_saved_after_its_preview(account, layout):
    rates = {"USD": "0.9"}
    request = build_import(account, join_lines(HEADER, "04/05/2026,Tesco,-11.00"), rates=rates)
    import_file(account, join_lines(HEADER, "01/02/2026,Target,-10.00"), layout=layout, rates=rates)

    response = account.post("/imports", request)

    assert response.json()["code"] == "import_outdated"
