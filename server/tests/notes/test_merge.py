from itertools import permutations
from uuid import uuid4

import pytest

from belfry.notes.merge import ContentMerge, merge_content
from belfry.notes.schemas import MAX_BODY_LENGTH, NoteContent
from tests.notes.helpers import build_content, build_item

BREAD, MILK, EGGS = map(build_item, ["Bread", "Milk", "Eggs"])


def build_contents(field, *values):
    return [NoteContent(**build_content(**{field: value})) for value in values]


def merge_checklists(base, stored, incoming):
    return merge_content(*build_contents("checklist", base, stored, incoming)).content.checklist


def merge_item_texts(base, stored, incoming):
    return [item.text for item in merge_checklists(base, stored, incoming)]


def test_added_items_are_unioned():
    assert merge_item_texts([BREAD], [BREAD, EGGS], [BREAD, MILK]) == ["Bread", "Milk", "Eggs"]


def test_item_deleted_on_the_stored_side_stays_deleted():
    assert merge_item_texts([BREAD, MILK], [BREAD], [BREAD, MILK, EGGS]) == ["Bread", "Eggs"]


def test_item_deleted_on_the_incoming_side_stays_deleted():
    assert merge_item_texts([BREAD, MILK], [BREAD, MILK, EGGS], [BREAD]) == ["Bread", "Eggs"]


def test_typing_in_an_item_wins_over_its_deletion():
    assert merge_item_texts([MILK], [], [MILK | {"text": "Oat milk"}]) == ["Oat milk"]


def test_restoring_an_item_keeps_the_tick_that_arrived_after_its_deletion():
    [item] = merge_checklists([], [MILK | {"is_done": True}], [MILK])

    assert item.is_done


def test_check_and_text_change_of_one_item_both_apply():
    [item] = merge_checklists([MILK], [MILK | {"is_done": True}], [MILK | {"text": "Oat milk"}])

    assert (item.text, item.is_done) == ("Oat milk", True)


def test_changes_to_different_words_of_an_item_both_apply():
    item = build_item("2 red apples")
    stored, incoming = (item | {"text": text} for text in ("6 red apples", "2 red peppers"))

    assert merge_item_texts([item], [stored], [incoming]) == ["6 red peppers"]


def test_conflicting_item_texts_become_two_items():
    texts = merge_item_texts([MILK], [MILK | {"text": "Cream"}], [MILK | {"text": "Butter"}])

    assert texts == ["Butter", "Cream"]


def test_each_of_two_conflicting_items_keeps_its_own_tick():
    stored, incoming = MILK | {"text": "Milk x2", "is_done": True}, MILK | {"text": "Batteries"}

    items = merge_checklists([MILK], [stored], [incoming])

    assert [(item.text, item.is_done) for item in items] == [("Batteries", False), ("Milk x2", True)]


@pytest.mark.parametrize(
    ("stored_change", "incoming_change"), list(permutations([{"is_done": True}, {"text": "Batteries"}]))
)
def test_tick_stays_with_an_item_that_the_other_side_replaced(stored_change, incoming_change):
    items = merge_checklists([MILK], [MILK | stored_change], [MILK | incoming_change])

    assert {(item.text, item.is_done) for item in items} == {("Batteries", False), ("Milk", True)}


def test_tick_applies_to_an_item_whose_spelling_was_corrected():
    item = build_item("mlik")

    [merged] = merge_checklists([item], [item | {"is_done": True}], [item | {"text": "Milk"}])

    assert (merged.text, merged.is_done) == ("Milk", True)


def test_ticking_an_empty_item_does_not_copy_it():
    item = build_item("")

    assert merge_item_texts([item], [item], [item | {"is_done": True}]) == [""]


def test_move_and_addition_both_apply():
    assert merge_item_texts([BREAD, MILK], [EGGS, BREAD, MILK], [MILK, BREAD]) == ["Eggs", "Milk", "Bread"]


def test_image_addition_and_removal_both_apply():
    removed_id, added_id = uuid4(), uuid4()

    merge = merge_content(*build_contents("image_ids", [removed_id], [], [removed_id, added_id]))

    assert merge.content.image_ids == [added_id]


def test_changes_to_different_words_of_a_title_both_apply():
    *sides, expected = build_contents("title", "Paris in May", "Rome in May", "Paris in June", "Rome in June")

    assert merge_content(*sides) == ContentMerge(expected, None)


def test_conflicting_titles_are_both_kept():
    merge = merge_content(*build_contents("title", "Trip", "Lisbon", "Porto"))

    assert (merge.content.title, merge.conflicting_content.title) == ("Porto", "Lisbon")


def test_union_above_the_size_limit_is_a_conflict():
    base, stored, incoming = build_contents("body", "", "a" * MAX_BODY_LENGTH, "b")

    assert merge_content(base, stored, incoming) == ContentMerge(incoming, stored)
