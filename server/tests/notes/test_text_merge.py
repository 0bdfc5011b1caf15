import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from belfry.notes.schemas import MAX_BODY_LENGTH
from belfry.notes.text_merge import TextMerge, merge_text, rebase_text
from tests.vectors import load_test_vectors

LINES = ["Pay Tom", "Pay Ann", "Pay Bob", "Pay Eve"]
CLEAN_MERGES = {
    "different lines": ("a\nb", "A\nb", "a\nB", "A\nB"),
    "different words": ("Meet Monday at 5", "Meet Friday at 5", "Meet Monday at 6", "Meet Friday at 6"),
    "both append a line": ("Bread", "Bread\neggs", "Bread\nmilk", "Bread\nmilk\neggs"),
    "both start an empty note": ("", "eggs", "milk", "milk\neggs"),
    "both add a word": ("Buy ", "Buy eggs", "Buy milk", "Buy milk eggs"),
    "line continued and line added": ("Bread", "Bread x2", "Bread\nmilk", "Bread x2\nmilk"),
    "same correction": ("teh tap\nx", "the tap\nx", "the tap\nx!", "the tap\nx!"),
    "overlapping deletions": ("a b c d e", "a d e", "a b e", "a e"),
    "deletion beside an insertion": ("a\nb", "b", "a\nb\nc", "b\nc"),
    "line added after a deleted first line": ("a\nb", "b", "a\nc\nb", "c\nb"),
    "line continued before a deleted line": ("a\nb", "a", "a x2\nb", "a x2"),
    "line beside a deleted similar line": ("Pay Ann\nPay Tom", "Pay Tom", "Pay Ann\nCall Tom", "Call Tom"),
    "line continued twice, once with a new line": ("a", "a x", "a y\nb", "a y x\nb"),
    "similar line added above an edited one": (
        "Pay Tom",
        "Pay Tom £5",
        "Pay Ann\nPay old Tom",
        "Pay Ann\nPay old Tom £5",
    ),
    "line split and continued": ("a b c d", "a b\nc d", "a b c d e", "a b\nc d e"),
    "swapped line ends": (
        "Mon: swimming\nTue: dentist",
        "Mon: dentist\nTue: swimming",
        "Mon: swimming at 5\nTue: dentist",
        "Mon: dentist\nTue: swimming at 5",
    ),
    "word completed and continued": ("egg", "eggs", "egg x12", "eggs x12"),
    "sentence ended and continued": ("Call Ann", "Call Ann.", "Call Ann today", "Call Ann today."),
    "words before an added clause": ("Pay Ann", "Pay Ann £5", "Pay Ann, ask Bob", "Pay Ann £5, ask Bob"),
    "line and paragraph added": ("milk", "milk\neggs", "milk\n\nGear", "milk\neggs\n\nGear"),
    "adjacent words": ("plumer Friday", "plumber Friday", "plumer Monday", "plumber Monday"),
    "line deleted between a deletion and an insertion": ("a\nb\nc", "a\nc\nd", "a\nb", "a\nd"),
    "line continued between a deletion and an insertion": ("a\nb", "b\nc", "a\nb x2", "b x2\nc"),
    "both delete a line and append another": ("a\nb", "b\nc", "b\nd", "b\nd\nc"),
    "paragraph between a deletion and an insertion": ("a\n\nb", "b\n\nc", "a\n\nb x2", "b x2\n\nc"),
    "both add lines at a blank line": ("a\n", "a\nDoor\n11", "a\nAlarm\n22", "a\nAlarm\n22\nDoor\n11"),
    "repeated line under a renamed heading": (
        "Gas\nunpaid\nWater\nunpaid",
        "Gas bill\nunpaid",
        "Gas\npaid\nWater\nunpaid",
        "Gas bill\npaid",
    ),
    "entry added above": ("Gas\ndue", "Wifi\ndue\nGas\ndue", "Gas\npaid", "Wifi\ndue\nGas\npaid"),
    "entry added below": ("Gas\ndue", "Gas\ndue\nWifi\ndue", "Gas\npaid", "Gas\npaid\nWifi\ndue"),
    "text without spaces": ("买牛奶", "今天买牛奶", "买牛奶和鸡蛋", "今天买牛奶和鸡蛋"),
    "overlapping deletions of lines": ("a\nb\nc\nd\ne", "a\nd\ne", "a\nb\ne", "a\ne"),
    "words after a replaced word": ("Meet Monday", "Meet Friday", "Meet Monday at 5", "Meet Friday at 5"),
    "line capitalized and continued": ("milk", "Milk", "milk x2", "Milk x2"),
    "line moved past an edited one": ("a\nb\nc", "b\nc\na", "a\nb x2\nc", "b x2\nc\na"),
    "heading added above a paragraph": ("a\nb", "x\n\nShop\na\nb", "a\nb\nc", "x\n\nShop\na\nb\nc"),
    "edited lines that start alike": (
        "Buy red wine\nBuy red peppers",
        "Buy white wine\nBuy red peppers x3",
        "Buy red wine x2\nBuy red peppers",
        "Buy white wine x2\nBuy red peppers x3",
    ),
    "emoji": ("Party", "🎉 Party", "Party 🎂", "🎉 Party 🎂"),
}
CONFLICTS = {
    "same word": ("Meet Monday", "Meet Tuesday", "Meet Friday"),
    "different digits of one number": ("Pay 150", "Pay 250", "Pay 155"),
    "digits added to one number": ("20", "200", "120"),
    "both parts of a price": ("12.50", "13.50", "12.99"),
    "two numbers at one position": ("Pay £", "Pay £5", "Pay £7"),
    "letters added to one word": ("pack", "unpack", "packed"),
    "both halves of a flag": ("🇩🇪", "🇩🇰", "🇸🇪"),
    "emoji and its skin tone": ("👍", "👎", "👍🏽"),
    "edit inside a deleted sentence": ("Hi. Call the vet today.", "Hi.", "Hi. Call the new vet today."),
    "words after a deleted line": ("Pay Tom\nPay Ann", "Pay Tom", "Pay Tom\nPay Ann £50"),
    "deletion of a continued line": ("Pay Tom\nPay Ann", "Pay Tom\nPay Ann £50", "Pay Tom"),
    "word before a deleted line": ("milk\nbread", "bread", "oat milk\nbread"),
    "word that a deleted line shares with the next": ("Pay Ann\nPay Tom", "Pay Tom", "Call Ann\nPay Tom"),
    "words after the deleted end of a line": ("Tom and Ann", "Tom", "Tom and Ann £50"),
    "words after a replaced line": ("milk\neggs", "milk\nbatteries", "milk\neggs x12"),
    "words after a replaced sentence": ("Pay Ann.", "Book dentist.", "Pay Ann. £50"),
    "word before a deleted word": ("milk, eggs, bread", "milk, bread", "milk, 12 eggs, bread"),
    "edited line that a new entry repeats": ("Gas\nunpaid", "Gas\npaid\nWater\nunpaid", "Gas\npaid"),
    "section copied below and edited": (
        "Jan\nMaya: unpaid\nPriya: unpaid",
        "Jan\nMaya: unpaid\nPriya: paid",
        "Jan\nMaya: paid\nPriya: unpaid\n\nFeb\nMaya: unpaid\nPriya: unpaid",
    ),
    "section copied below and rewritten": ("Jan\nBins", "Jan\nBins done", "Jan\nAway\n\nFeb\nBins"),
    "copied section after a blank line": ("Jan\n\nBins", "Jan\n\nBins done", "Jan\n\nAway\n\nFeb\nBins"),
    "repeated line moved beside a conflict": ("a\nx\nb\nc\nd\nx", "a\nx\nY\nZ\nd\nx", "a\nb\nx\nc\nd\nx"),
    "line moved to two positions": ("a\nb\nc\nd", "b\nc\na\nd", "b\nc\nd\na"),
    "line with two equally similar versions": ("Pay Tom £5", "Pay Ann £5\nPay Bob £5", "Pay Tom £9"),
    "last line of a copied section": (
        "Jan\nBins\nDishes",
        "Jan\nBins\nDishes done\nFeb\nBins\nDishes",
        "Jan\nBins\nDishes done",
    ),
    "value that the line above takes": (
        "Tom: unpaid\nAnn: paid",
        "Tom: paid\nAnn: refunded",
        "Tom: unpaid\nAnn: paid £20",
    ),
    "labels with one first word": (
        "Flat 1: unpaid\nFlat 2: paid",
        "Flat 1: paid\nFlat 2: refunded",
        "Flat 1: unpaid\nFlat 2: paid £20",
    ),
    "labels that start with a number": ("3 Jan unpaid", "3 Jan paid\n4 Jan unpaid", "3 Jan unpaid £5"),
    "label repeated in a new line": ("Ann: invited", "Ann: coming\nBob: invited by Ann", "Ann: invited +1"),
    "value that a new line takes": ("Ann: invited", "Ann: coming\nBob: invited", "Ann: invited, vegan"),
    "value taken from a deleted line": ("Tom: unpaid\nAnn: paid", "Tom: paid", "Tom: unpaid\nAnn: paid £20"),
    "label of a swapped value": ("Tom: due\nAnn: paid", "Tom: paid\nAnn: due", "Tom: due\nAnn Lee: paid"),
    "rewritten phrase": ("We leave at noon", "They arrive by noon", "We depart at noon"),
}


@pytest.mark.parametrize(("base", "stored", "incoming", "expected"), CLEAN_MERGES.values(), ids=CLEAN_MERGES)
def test_independent_changes_merge(base, stored, incoming, expected):
    assert merge_text(base, stored, incoming) == TextMerge(expected, expected)


@pytest.mark.parametrize(("base", "stored", "incoming"), CONFLICTS.values(), ids=CONFLICTS)
def test_conflict_keeps_both_texts(base, stored, incoming):
    assert merge_text(base, stored, incoming) == TextMerge(incoming, stored)


def test_both_sides_of_a_conflict_have_the_independent_changes():
    merge = merge_text("a\nMonday\nb", "A\nTuesday\nb", "a\nFriday\nB")

    assert merge == TextMerge("A\nFriday\nB", "A\nTuesday\nB")


def test_edit_of_a_repeated_line_does_not_move_to_another_heading():
    stored = "Water\nunpaid\nWifi\nunpaid"

    merge = merge_text("Gas\nunpaid\nWater\nunpaid", stored, "Gas\npaid\nWater\nunpaid")

    assert merge == TextMerge(f"Gas\npaid\n{stored}", stored)


@pytest.mark.parametrize("line_count", [4, 60])
def test_added_words_stay_on_their_line_in_a_renumbered_list(line_count):
    def format_list(names):
        return "\n".join(f"{number}. Pay {name} today" for number, name in enumerate(names, start=1))

    def add_amount(text):
        return text.replace("guest2 today", "guest2 today £50")

    names = [f"guest{index}" for index in range(line_count)]
    base, stored = format_list(names), format_list(names[1:])

    assert merge_text(base, stored, add_amount(base)) == TextMerge(add_amount(stored), add_amount(stored))


@settings(deadline=None)
@given(st.permutations("abcdefgh"), st.sampled_from("abcdefgh"))
def test_conflict_with_moved_lines_loses_no_line(reordered_lines, line):
    base = "\n".join(sorted(reordered_lines))

    merge = merge_text(base, "\n".join(reordered_lines), base.replace(line, f"{line} x2"))

    assert set(reordered_lines) <= set(merge.text.split()) & set(merge.other_text.split())


def test_rebase_keeps_words_typed_beside_the_conflict():
    assert rebase_text("Meet Friday", "Meet Tuesday", "Meet Friday at 5") == "Meet Tuesday at 5"


@pytest.mark.parametrize("vector", load_test_vectors("note-rebases"), ids=lambda vector: vector["name"])
def test_rebase_matches_the_app(vector):
    assert rebase_text(vector["base"], vector["text"], vector["new_base"]) == vector["expected"]


def test_longest_run_of_flags_merges():
    flags = "🇩🇪" * (MAX_BODY_LENGTH // 2)

    assert merge_text(flags, f"a {flags}", f"{flags} b").text == f"a {flags} b"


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
