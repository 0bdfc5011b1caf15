"""Compares the merge with a model in which each line keeps its identity and heading through the edits."""

from collections import Counter
from dataclasses import dataclass, replace
from itertools import product

from hypothesis import given, settings
from hypothesis import strategies as st

from belfry.notes.text_merge import merge_text

ENTRIES = ["Maya: unpaid", "Priya: unpaid", "Pay Tom", "Pay Ann", "milk, eggs"]
OPERATIONS = ["append", "prepend", "replace", "insert", "delete", "move", "copy section"]
MODEL_SETTINGS = settings(deadline=None, derandomize=True, max_examples=200)


@dataclass(frozen=True)
class Line:
    heading: str
    text: str
    typed_word: str | None = None
    base_text: str | None = None


BLANK_LINE = Line("", "")


def edit_lines(draw, base, side_name):
    lines = list(base)
    for step in range(draw(st.integers(1, 3))):
        word = f"{side_name}{step}"
        index = draw(st.sampled_from([index for index, line in enumerate(lines) if line.text]))
        line = lines[index]
        section = [other for other in lines if other.heading == line.heading]
        operation = "insert" if line.text == line.heading else draw(st.sampled_from(OPERATIONS))
        new_texts = {"append": f"{line.text} {word}", "prepend": f"{word} {line.text}", "replace": word}
        if operation in new_texts:
            lines[index] = replace(line, text=new_texts[operation], typed_word=word)
        elif operation == "insert":
            lines.insert(index + 1, Line(line.heading, f"Pay {word}", word))
        elif operation == "delete":
            del lines[index]
        elif operation == "move":
            lines.insert(lines.index(section[0]) + 1, lines.pop(index))
        else:
            copies = [replace(other, heading=f"# {word}") for other in section[1:] if not other.typed_word]
            lines += [BLANK_LINE, Line(f"# {word}", f"# {word}", word), *copies]
    return lines


@st.composite
def generate_sides(draw):
    """Return the base, stored and incoming lines."""
    lines = []
    for heading in ["# Jan", "# Feb", "# Mar"][: draw(st.integers(1, 3))]:
        entries = draw(st.lists(st.sampled_from(ENTRIES), min_size=1, max_size=4, unique=True))
        lines += [BLANK_LINE, *(Line(heading, text, base_text=text) for text in [heading, *entries])]
    base = lines[1:]
    return base, edit_lines(draw, base, "stored"), edit_lines(draw, base, "incoming")


def merge_sides(sides):
    """Return the lines of the result with the stored side of each conflict, then with the incoming side."""
    merge = merge_text(*("\n".join(line.text for line in lines) for lines in sides))
    return merge.other_text.split("\n"), merge.text.split("\n")


def list_versions(base_line, lines):
    """Return the word sets that can be `base_line`. "Pay x" in place of "Pay Tom" equals a word edit."""
    section = [line for line in lines if line.heading == base_line.heading]
    versions = [line for line in section if line.base_text == base_line.text]
    if not any(base_line.text in line.text for line in versions):
        versions += [line for line in section if line.base_text is None and base_line.text.startswith("Pay")]
    return [set(line.text.split()) for line in versions]


def list_combined_lines(heading, base, stored, incoming):
    """Return the word set of each base line under `heading`, with the edits of both sides."""
    return [
        (first & second) | ((first | second) - set(line.text.split()))
        for line in base
        if line.heading == heading
        for first, second in product(list_versions(line, stored), list_versions(line, incoming))
    ]


def pair_with_headings(texts):
    heading = None
    for text in texts:
        heading = text if text.startswith("#") else heading
        yield heading, text


@MODEL_SETTINGS
@given(generate_sides())
def test_each_typed_word_is_once_in_the_result_of_its_side(sides):
    for lines, result in zip(sides[1:], merge_sides(sides), strict=True):
        word_counts = Counter(" ".join(result).split())

        assert all(word_counts[line.typed_word] == 1 for line in lines if line.typed_word)


@MODEL_SETTINGS
@given(generate_sides())
def test_each_merged_line_was_written_under_its_heading_or_combines_edits_of_one_line(sides):
    written_lines = {(line.heading, line.text) for lines in sides[1:] for line in lines}

    for result in merge_sides(sides):
        for heading, text in set(pair_with_headings(filter(None, result))) - written_lines:
            assert any(set(text.split()) <= words for words in list_combined_lines(heading, *sides))


@MODEL_SETTINGS
@given(generate_sides())
def test_line_that_both_sides_keep_is_in_both_results(sides):
    kept_lines = {(line.heading, line.text) for line in set(sides[1]) & set(sides[2]) if line.text}

    for result in merge_sides(sides):
        assert kept_lines <= set(pair_with_headings(result))
