from tests.imports.helpers import import_file, join_lines, list_statuses, preview_file

STATEMENT = join_lines(
    "Date,Text,Flag,Amount", "2027-01-01,Gym,T,30.00", "2027-01-02,Acme,J,900.00", "2027-01-03,Ada,J,20.00"
)
CORRECTION = {"spending_by_direction": {"t": True, "j": False}}


def test_preview_lists_the_guessed_meaning_of_each_flag(account):
    assert preview_file(account, STATEMENT)["statement"]["guessed_directions"] == [
        {"key": "t", "text": "T", "is_spending": False},
        {"key": "j", "text": "J", "is_spending": True},
    ]


def test_guessed_flag_can_be_inverted(account):
    assert list_statuses(account, STATEMENT, layout=CORRECTION) == ["new", "credit", "credit"]


def test_chosen_meaning_of_a_flag_is_remembered(account):
    roles = preview_file(account, STATEMENT)["statement"]["roles"]
    import_file(account, STATEMENT, layout=CORRECTION | {"roles": roles})

    preview = preview_file(account, STATEMENT.replace(b"2027-01", b"2026-12"))

    assert preview["questions"] == []
    assert [row["status"] for row in preview["rows"]] == ["new", "credit", "credit"]
