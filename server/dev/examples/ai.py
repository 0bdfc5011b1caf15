from dev.examples.example import Example
from dev.examples.notes import CONTENT

LOCALE = {"locale": "en-GB", "time_zone": "Europe/London"}

EXAMPLES = [
    Example(
        "POST",
        "/ai/assistant",
        {**LOCALE, "message": "Spent 12.50 on lunch and remind me to call the dentist tomorrow at 9"},
    ),
    Example("POST", "/ai/title-time", {**LOCALE, "title": "Call the dentist tomorrow at 9"}),
    Example("POST", "/ai/expense-category", {"space_id": "{space_id}", "note": "Train to Leeds"}),
    Example(
        "POST",
        "/ai/alert-drafts",
        {"team_name": "Choir", "prompt": "Rehearsal moved to Friday at 7"},
    ),
    Example("POST", "/notes/search", {"query": "plumber"}),
    Example("POST", "/notes/action-items", {**LOCALE, "note_id": "{note_id}", "content": CONTENT}),
]
