from belfry.ai.text import Span, compile_words

# "IST" is left out because India, Ireland and Israel all use it.
ABBREVIATIONS_BY_ZONE = {
    "UTC": "utc|gmt",
    "Europe/London": "bst|uk time|london time",
    "Europe/Paris": "ces?t",
    "America/New_York": "e[sd]?t|eastern(?: time)?|new york time",
    "America/Chicago": "c[sd]t|central time",
    "America/Denver": "m[sd]t|mountain time",
    "America/Los_Angeles": "p[sd]t|pacific(?: time)?",
    "Asia/Tokyo": "jst",
    "Australia/Sydney": "ae[sd]t",
}


def find_stated_zone(text: str) -> tuple[str, Span] | None:
    """Find the zone that follows a time, as in "3pm EST"."""
    for name, abbreviations in ABBREVIATIONS_BY_ZONE.items():
        if match := compile_words(rf"(?:\d+(?: ?[ap]m)?|noon) ({abbreviations})").search(text):
            return name, match.span(1)
    return None
