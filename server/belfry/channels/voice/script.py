"""What a call says, and what each key does."""

from dataclasses import dataclass

from belfry.channels.sender import RecipientAction, ReminderContent

SECONDS_FOR_KEYPRESS = 8


@dataclass(frozen=True)
class Prompt:
    text: str
    trailing_silence_seconds: float = SECONDS_FOR_KEYPRESS
    """The call ends with the audio, so the silence is the timeout for a keypress."""
    action: RecipientAction | None = None
    """The recipient's choice, which this prompt confirms."""


def build_opening_prompt(reminder: ReminderContent) -> Prompt:
    source = reminder.sender_name or "Belfry"
    announcement = f"This is a reminder from {source}, for {reminder.time_text}. {reminder.title}."
    menu = "Press 1 to confirm, or 2 to be reminded again later."
    return Prompt(f"Hello. {announcement} {menu} {announcement} {menu} To opt out, press 9.")


def build_key_prompt(reminder: ReminderContent, key: str, previous_key: str | None) -> Prompt:
    source = f"reminders from {reminder.sender_name}" if reminder.sender_name else "your reminders"
    match key:
        case "1":
            return _build_closing_prompt("Confirmed. Thank you.", RecipientAction.ACKNOWLEDGE)
        case "2":
            return _build_closing_prompt("We'll remind you again soon.", RecipientAction.SNOOZE)
        case "9" if previous_key == "9":
            return _build_closing_prompt(f"This number won't get {source} any more.", RecipientAction.OPT_OUT)
        case "9":
            return Prompt(f"To stop {source}, press 9 again. To confirm this one, press 1.")
        case _:
            return build_opening_prompt(reminder)


def _build_closing_prompt(text: str, action: RecipientAction) -> Prompt:
    return Prompt(f"{text} Goodbye.", trailing_silence_seconds=0, action=action)
