"""Combines the reminders of one message, and words how to answer it."""

from collections.abc import Sequence
from dataclasses import replace

from babel.lists import format_list

from belfry.core.protocols.channel_sender import ReminderContent, ReminderItem, ResponseKind


def merge_contents(entries: Sequence[tuple[int, ReminderContent]]) -> ReminderContent:
    """Merge `(reply_number, content)` pairs into the first. A backup gets the titles without numbers."""
    first_content = entries[0][1]
    if len(entries) == 1 and first_content.backup is None:
        return first_content
    # Reminders with leads can fall due together and announce different times.
    time_texts = list(dict.fromkeys(content.time_text for _number, content in entries))
    items = tuple(
        ReminderItem(
            number,
            f"{content.title} ({content.time_text})" if time_texts[1:] else content.title,
            content.body,
        )
        for number, content in sorted(entries, key=lambda entry: entry[0])
    )
    merged_content = replace(first_content, body=None, time_text=format_list(time_texts, locale="en_GB"))
    if first_content.backup:
        return replace(merged_content, title=format_list([item.title for item in items], locale="en_GB"))
    return replace(merged_content, title=f"{len(items)} reminders", items=items)


def describe_reply_options(content: ReminderContent, reply_number: int | None) -> str | None:
    """`reply_number` is set if an answer without a number would be ambiguous."""
    url, suffix = content.acknowledge_url, f" {reply_number}" if reply_number else ""
    if content.backup:
        request = (
            f"Can you check on {content.backup.address_text}? Reply OK{suffix} if you will, or tap {url}"
        )
        return None if content.backup.is_follow_up else request
    if content.response_kind is ResponseKind.YES_OR_NO:
        return f"Reply YES{suffix} or NO{suffix}, or tap {url}"
    if content.response_kind is ResponseKind.NONE:
        return f"Details: {url}"
    if not content.items:
        return f"Reply DONE{suffix} or tap {url}"
    numbers = [str(item.reply_number) for item in content.items]
    full_answer = " ".join(["DONE", *numbers]) if reply_number else "DONE"
    partial_answer = (
        f"DONE {numbers[0]} {numbers[2]} for some" if numbers[2:] else f"DONE {numbers[0]} for one"
    )
    return f"Reply {full_answer} for all, {partial_answer}, or tap {url}"
