"""Three-way merge of a note's content. docs/development.md summarizes the rules."""

from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID, uuid4

from pydantic import ValidationError
from rapidfuzz import fuzz

from belfry.notes.schemas import ChecklistItem, NoteContent
from belfry.notes.text_merge import merge_text
from belfry.notes.word_merge import merge_words

MIN_SAME_ITEM_SIMILARITY_PERCENT = 70


@dataclass(frozen=True)
class ContentMerge:
    content: NoteContent
    conflicting_content: NoteContent | None
    """The stored side of a conflict, which the user can choose instead."""

    @property
    def has_conflicting_lists(self) -> bool:
        """Whether the sides differ in items or images. The user can choose only between texts."""
        content, other = self.content, self.conflicting_content or self.content
        return (content.checklist, content.image_ids) != (other.checklist, other.image_ids)


def merge_content(base: NoteContent, stored: NoteContent, incoming: NoteContent) -> ContentMerge:
    title = merge_words(base.title, stored.title, incoming.title)
    body = merge_text(base.body, stored.body, incoming.body)
    try:
        content = NoteContent(
            title=title.text,
            body=body.text,
            checklist=list(_merge_checklists(base.checklist, stored.checklist, incoming.checklist)),
            image_ids=_merge_image_ids(base.image_ids, stored.image_ids, incoming.image_ids),
        )
    except ValidationError:
        # Each side is within the size limits, but their union is not.
        return ContentMerge(incoming, stored)
    other_content = content.model_copy(update={"title": title.other_text, "body": body.other_text})
    return ContentMerge(content, None if other_content == content else other_content)


def _merge_order(base: list[UUID], stored: list[UUID], incoming: list[UUID]) -> list[UUID]:
    """Return the union of both sides, in the incoming order if that side moved anything."""
    kept_ids = set(base) & set(incoming)
    has_moves = [key for key in incoming if key in kept_ids] != [key for key in base if key in kept_ids]
    ordered_ids, other_ids = (list(incoming), stored) if has_moves else (list(stored), incoming)
    next_index = 0
    for key in other_ids:
        if key not in ordered_ids:
            ordered_ids.insert(next_index, key)
        next_index = ordered_ids.index(key) + 1
    return ordered_ids


def _merge_image_ids(base: list[UUID], stored: list[UUID], incoming: list[UUID]) -> list[UUID]:
    removed_ids = set(base) - (set(stored) & set(incoming))
    return [image_id for image_id in _merge_order(base, stored, incoming) if image_id not in removed_ids]


def _merge_checklists(
    base: list[ChecklistItem], stored: list[ChecklistItem], incoming: list[ChecklistItem]
) -> Iterator[ChecklistItem]:
    sides = [{item.id: item for item in items} for items in (base, stored, incoming)]
    for item_id in _merge_order(*map(list, sides)):
        base_item, stored_item, incoming_item = (items.get(item_id) for items in sides)
        if stored_item and incoming_item:
            # Both sides have restored an item that `base` lacks, and a tick on either side is kept.
            base_item = base_item or stored_item.model_copy(update={"is_done": False})
            yield from _merge_item(base_item, stored_item, incoming_item)
        # A deletion wins unless the other side changed the item.
        elif (item := stored_item or incoming_item) and item != base_item:
            yield item


def _merge_item(base: ChecklistItem, stored: ChecklistItem, incoming: ChecklistItem) -> list[ChecklistItem]:
    """Return one item, or one for each side if a merge would lose a text or misplace a tick."""
    stored_copy = stored.model_copy(update={"id": uuid4()})
    if _ticks_replaced_text(base, stored, incoming):
        return [incoming, stored_copy]
    merge = merge_words(base.text, stored.text, incoming.text)
    if merge.other_text != merge.text:
        return [ChecklistItem(id=base.id, text=merge.text, is_done=incoming.is_done), stored_copy]
    is_done = stored.is_done if incoming.is_done == base.is_done else incoming.is_done
    return [ChecklistItem(id=base.id, text=merge.text, is_done=is_done)]


def _ticks_replaced_text(base: ChecklistItem, stored: ChecklistItem, incoming: ChecklistItem) -> bool:
    """Return whether one side ticks "Milk" while the other rewrites it as "Batteries"."""
    if base.is_done or stored.is_done == incoming.is_done:
        return False
    text = incoming.text if stored.is_done else stored.text
    similarity = fuzz.token_set_ratio(base.text.lower(), text.lower())
    return text != base.text and similarity < MIN_SAME_ITEM_SIMILARITY_PERCENT
