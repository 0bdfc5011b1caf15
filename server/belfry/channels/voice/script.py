"""What a call says, and what each key does."""

import calendar
import re
from dataclasses import dataclass, replace

from belfry.core.protocols.channel_sender import RecipientAction, ReminderContent, ResponseKind

GREETING = "Hello, this is Belfry."
SECONDS_FOR_KEYPRESS = 8
NAMES_BY_ABBREVIATION = {name[:3]: name for name in [*calendar.day_name, *calendar.month_name]}


@dataclass(frozen=True)
class Prompt:
    text: str
    trailing_silence_seconds: float = SECONDS_FOR_KEYPRESS
    """The call ends with the audio, so the silence is the timeout for a keypress."""
    action: RecipientAction | None = None
    """The recipient's choice, which this prompt confirms."""
    item_index: int | None = None
    """The reminder of a shared call that this prompt asks about."""
    confirmed_numbers: tuple[int, ...] = ()


def build_opening_prompt(reminder: ReminderContent) -> Prompt:
    source, spoken_time = reminder.sender_name or "Belfry", _format_spoken_time(reminder.time_text)
    announcement = f"You have a reminder from {source}, for {spoken_time}. {reminder.title}."
    menu = _describe_keys(reminder)
    if reminder.response_kind is not ResponseKind.DONE:
        announcement += "".join(
            f" {_format_spoken_time(line)}." for line in (reminder.body or "").splitlines()
        )
    if reminder.items:
        titles = ". ".join(item.title for item in reminder.items)
        announcement = f"You have {reminder.title} from {source}, for {spoken_time}. {titles}."
    if backup := reminder.backup:
        announcement = (
            f"You have a message from {source}. {backup.heading}: {reminder.title}, for {spoken_time}."
        )
        addresses = " ".join(f"{name} is on {_spell_address(address)}." for name, address in backup.addresses)
        menu = "" if backup.is_follow_up else f"{addresses} Press 1 if you will check, or 2 if you can't."
    if reminder.is_alert:
        return Prompt(
            f"{GREETING} You have an alert from {source}. {reminder.body} {menu} To opt out, press 9."
        )
    return Prompt(f"{GREETING} {announcement} {menu} {announcement} {menu} To opt out, press 9.")


def build_key_prompt(reminder: ReminderContent, key: str, previous_key: str | None) -> Prompt:
    """Return the response to `key` in the opening menu."""
    source = f"reminders from {reminder.sender_name}" if reminder.sender_name else "your reminders"
    match key:
        case "1" | "2" if reminder.response_kind is ResponseKind.NONE:
            return build_opening_prompt(reminder)
        case "3" if reminder.response_kind is ResponseKind.YES_OR_NO:
            return _build_closing_prompt("We'll pass on that you can't come.", RecipientAction.DECLINE)
        case "1" | "2" if reminder.backup and reminder.backup.is_follow_up:
            return build_opening_prompt(reminder)
        case "1" if reminder.backup:
            return _build_closing_prompt("Thank you for checking.", RecipientAction.ACKNOWLEDGE)
        case "2" if reminder.backup:
            return _build_closing_prompt("Thank you for telling us.", RecipientAction.DECLINE)
        case "3" if reminder.items:
            return _build_item_question(reminder, 0, confirmed_numbers=())
        case "1":
            return _build_closing_prompt("Confirmed. Thank you.", RecipientAction.ACKNOWLEDGE)
        case "2" if reminder.offers_snooze:
            return _build_closing_prompt("We'll remind you again soon.", RecipientAction.SNOOZE)
        case "2":
            return Prompt(f"We can't remind you about this later. {_describe_keys(reminder)}")
        case "9" if previous_key == "9":
            return _build_closing_prompt(f"This number won't get {source} any more.", RecipientAction.OPT_OUT)
        case "9":
            return Prompt(f"To stop {source}, press 9 again. To go back, press 0.")
        case _:
            return build_opening_prompt(reminder)


def build_item_prompt(reminder: ReminderContent, question: Prompt, key: str) -> Prompt:
    """Return the response to `key` after `question`, which asks about one reminder of a shared call."""
    assert question.item_index is not None
    if key not in ("1", "2"):
        return question
    numbers = question.confirmed_numbers
    if key == "1":
        numbers += (reminder.items[question.item_index].reply_number,)
    if question.item_index + 1 < len(reminder.items):
        return _build_item_question(reminder, question.item_index + 1, numbers)
    if not numbers:
        advice = (
            "Press 2 to be reminded again later, or hang up" if reminder.offers_snooze else "You can hang up"
        )
        return Prompt(f"Nothing is confirmed. {advice}.")
    text = f"{len(numbers)} of {len(reminder.items)} confirmed. Thank you."
    return replace(_build_closing_prompt(text, RecipientAction.ACKNOWLEDGE), confirmed_numbers=numbers)


def _describe_keys(reminder: ReminderContent) -> str:
    if reminder.response_kind is ResponseKind.NONE:
        return ""
    if reminder.response_kind is ResponseKind.YES_OR_NO:
        choices = {1: "if you can come", 3: "if you can't", 2: "to be asked again later"}
    elif reminder.items:
        choices = {
            1: "to confirm them all",
            2: "to be reminded again later",
            3: "to go through them one by one",
        }
    else:
        choices = {1: "to confirm", 2: "to be reminded again later"}
    if not reminder.offers_snooze:
        del choices[2]
    *texts, last_text = [f"{key} {text}" for key, text in choices.items()]
    return f"Press {', '.join(texts)}, or {last_text}." if texts else f"Press {last_text}."


def _build_item_question(reminder: ReminderContent, index: int, confirmed_numbers: tuple[int, ...]) -> Prompt:
    text = f"{reminder.items[index].title}. Press 1 if it is done, or 2 if it is not."
    return Prompt(text, item_index=index, confirmed_numbers=confirmed_numbers)


def _spell_address(address: str) -> str:
    """eSpeak would read a phone number as one large number."""
    return " ".join(address) if address.startswith("+") else address


def _build_closing_prompt(text: str, action: RecipientAction) -> Prompt:
    return Prompt(f"{text} Goodbye.", trailing_silence_seconds=0, action=action)


def _format_spoken_time(time_text: str) -> str:
    """Convert "Fri 15 Jan, 19:00" to "Friday 15 January, 7 P.M". eSpeak would say "nineteen zero zero"."""

    def format_clock_time(match: re.Match[str]) -> str:
        hour, minutes = int(match[1]), match[2].removesuffix(":00")
        is_afternoon = match[3].upper() == "PM" if match[3] else hour >= 12
        return f"{hour % 12 or 12}{minutes} {'P.M' if is_afternoon else 'A.M'}"

    text = re.sub(r"[A-Za-z]+", lambda match: NAMES_BY_ABBREVIATION.get(match[0], match[0]), time_text)
    return re.sub(r"([0-9]{1,2})(:[0-9]{2})(?:\s([AaPp][Mm]))?", format_clock_time, text)
