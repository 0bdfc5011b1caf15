import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from belfry.notes.text_merge import TextMerge, merge_text, rebase_text
from tests.vectors import load_test_vectors

LINES = ["Pay Tom", "Pay Ann", "Pay Bob", "Pay Eve"]
CLEAN_MERGES = {
    "different lines": ("a\nb", "A\nb", "a\nB", "A\nB"),
    "both append a line": ("Bread", "Bread\neggs", "Bread\nmilk", "Bread\nmilk\neggs"),
    "both start an empty note": ("", "eggs", "milk", "milk\neggs"),
    "line continued and line added": ("Bread", "Bread x2", "Bread\nmilk", "Bread x2\nmilk"),
    "same correction": ("teh tap\na\nb", "the tap\na\nb", "the tap\na\nB", "the tap\na\nB"),
    "overlapping deletions": ("a\nb\nc\nd\ne", "a\nd\ne", "a\nb\ne", "a\ne"),
    "deletion beside an insertion": ("a\nb", "b", "a\nb\nc", "b\nc"),
    "line added after a deleted first line": ("a\nb", "b", "a\nc\nb", "c\nb"),
    "line continued before a deleted line": ("a\nb", "a", "a x2\nb", "a x2"),
    "line beside a deleted similar line": ("Pay Ann\nPay Tom", "Pay Tom", "Pay Ann\nCall Tom", "Call Tom"),
    "line and paragraph added": ("milk", "milk\neggs", "milk\n\nGear", "milk\neggs\n\nGear"),
    "line deleted between a deletion and an insertion": ("a\nb\nc", "a\nc\nd", "a\nb", "a\nd"),
    "line continued between a deletion and an insertion": ("a\nb", "b\nc", "a\nb x2", "b x2\nc"),
    "both delete a line and append another": ("a\nb", "b\nc", "b\nd", "b\nd\nc"),
    "paragraph between a deletion and an insertion": ("a\n\nb", "b\n\nc", "a\n\nb x2", "b x2\n\nc"),
    "both add lines at a blank line": ("a\n", "a\nDoor\n11", "a\nAlarm\n22", "a\nAlarm\n22\nDoor\n11"),
    "entry added above": ("Gas\ndue", "Wifi\ndue\nGas\ndue", "Gas\npaid", "Wifi\ndue\nGas\npaid"),
    "entry added below": ("Gas\ndue", "Gas\ndue\nWifi\ndue", "Gas\npaid", "Gas\npaid\nWifi\ndue"),
}
CONFLICTS = {
    "different words of a line": ("Pay Tom £5", "Pay Ann £5", "Pay Tom £9"),
    "same word": ("Meet Monday", "Meet Tuesday", "Meet Friday"),
    "digits added to one number": ("20", "200", "120"),
    "words after a deleted line": ("Pay Tom\nPay Ann", "Pay Tom", "Pay Tom\nPay Ann £50"),
    "deletion of a continued line": ("Pay Tom\nPay Ann", "Pay Tom\nPay Ann £50", "Pay Tom"),
    "word before a deleted line": ("milk\nbread", "bread", "oat milk\nbread"),
    "words after a replaced line": ("milk\neggs", "milk\nbatteries", "milk\neggs x12"),
    "edited line that a new entry repeats": ("Gas\nunpaid", "Gas\npaid\nWater\nunpaid", "Gas\npaid"),
    "section copied below and edited": (
        "Jan\nMaya: unpaid\nPriya: unpaid",
        "Jan\nMaya: unpaid\nPriya: paid",
        "Jan\nMaya: paid\nPriya: unpaid\n\nFeb\nMaya: unpaid\nPriya: unpaid",
    ),
    "section copied below and rewritten": ("Jan\nBins", "Jan\nBins done", "Jan\nAway\n\nFeb\nBins"),
    "repeated line moved beside a conflict": ("a\nx\nb\nc\nd\nx", "a\nx\nB\nC\nd\nx", "a\nb\nx\nc\nd\nx"),
    "repeated line of a deleted section": (
        "Gas\nunpaid\nWater\nunpaid",
        "Water\nunpaid\nWifi\nunpaid",
        "Gas\npaid\nWater\nunpaid",
    ),
    "last line of a copied section": (
        "Jan\nBins\nDishes",
        "Jan\nBins\nDishes done\nFeb\nBins\nDishes",
        "Jan\nBins\nDishes done",
    ),
}


@pytest.mark.parametrize(("base", "stored", "incoming", "expected"), CLEAN_MERGES.values(), ids=CLEAN_MERGES)
def test_independent_changes_merge(base, stored, incoming, expected):
    assert merge_text(base, stored, incoming) == TextMerge(expected, expected)


@pytest.mark.parametrize(("base", "stored", "incoming"), CONFLICTS.values(), ids=CONFLICTS)
def test_conflict_keeps_both_texts(base, stored, incoming):
    assert merge_text(base, stored, incoming) == TextMerge(incoming, stored)


def test_both_sides_of_a_conflict_have_the_independent_changes():
    merge = merge_text("a\nb\nMeet\nMonday", "A\nb\nMeet\nTuesday", "a\nB\nMeet\nFriday")

    assert merge == TextMerge("A\nB\nMeet\nFriday", "A\nB\nMeet\nTuesday")


@settings(deadline=None)
@given(st.permutations("abcdefgh"), st.sampled_from("abcdefgh"))
def test_conflict_with_moved_lines_loses_no_line(reordered_lines, line):
    base = "\n".join(sorted(reordered_lines))

    merge = merge_text(base, "\n".join(reordered_lines), base.replace(line, f"{line} x2"))

    assert set(reordered_lines) <= set(merge.text.split()) & set(merge.other_text.split())


@pytest.mark.parametrize("vector", load_test_vectors("note-rebases"), ids=lambda vector: vector["name"])
def test_rebase_matches_the_app(vector):
    assert rebase_text(vector["base"], vector["text"], vector["new_base"]) == vector["expected"]


@settings(deadline=None)
@given(st.permutations(LINES), st.integers(0, len(LINES)), st.sampled_from(LINES))
def test_added_words_stay_on_their_line_when_lines_are_moved_or_deleted(reordered_lines, kept_count, line):
    base = "\n".join(LINES)

    merge = merge_text(base, "\n".join(reordered_lines[:kept_count]), base.replace(line, f"{line} £50"))

    assert f"{line} £50" in merge.text.splitlines()


@settings(deadline=None, max_examples=500)
@given(st.text("ab \n.", max_size=30), st.data())
def test_no_inserted_text_is_lost(base, data):
    def replace_range(marker):
        start, end = sorted(data.draw(st.integers(0, len(base))) for _ in range(2))
        return base[:start] + marker + base[end:]

    merge = merge_text(base, replace_range("S"), replace_range("I"))

    assert (merge.text.count("I"), merge.other_text.count("S")) == (1, 1)
