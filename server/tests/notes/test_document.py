from uuid import UUID

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from belfry.notes.document import NoteDocument
from belfry.notes.schemas import ChecklistItem, NoteContent
from belfry.notes.text_changes import MAX_SPLICE_COUNT, Splice, find_character_splices, find_word_splices

TEXTS = st.text("ab \né😀", max_size=20)
IDS = st.sampled_from([UUID(int=number) for number in range(5)])
CONTENTS = st.builds(
    NoteContent,
    title=TEXTS,
    body=TEXTS,
    checklist=st.lists(st.builds(ChecklistItem, id=IDS, text=TEXTS), unique_by=lambda item: item.id),
    image_ids=st.lists(IDS, unique=True),
)


@settings(deadline=None, max_examples=300)
@given(CONTENTS, CONTENTS)
def test_changes_bring_a_copy_to_the_written_content(content, new_content):
    state = NoteDocument.from_content(content).encode_state()
    document = NoteDocument(state)

    document.write_content(new_content)

    assert NoteDocument(state).apply_update(document.encode_changes()) == new_content


@pytest.mark.parametrize("unfinished_line", ["", "buy "])
def test_new_line_is_inserted_outside_a_line_with_the_same_start(unfinished_line):
    splices = find_character_splices(f"Shop\n{unfinished_line}", f"Shop\nbuy milk\n{unfinished_line}")

    assert splices == [Splice(4, 4, "\nbuy milk")]


@pytest.mark.parametrize(
    "text", ["\na" * 101, "\n" + "a b " * (MAX_SPLICE_COUNT + 1)], ids=["many lines", "many words"]
)
def test_text_with_too_many_changes_is_replaced_as_a_whole(text):
    new_text = text.replace("a", "c")

    assert find_word_splices(text, new_text) == [Splice(0, len(text), new_text)]
