from base64 import b64encode

from dev.examples.example import Example

STATEMENT = b"Date,Description,Amount\n2027-01-04,Corner shop,-7.50\n"
REQUEST = {
    "file_name": "statement.csv",
    "content": b64encode(STATEMENT).decode(),
    "locale": "en-GB",
    # The selection lets one account import the row repeatedly.
    "options": {
        "space_id": "{space_id}",
        "duplicate_selections": {"2": True},
        "category_ids": {"2": "{default_category_id}"},
    },
}

EXAMPLES = [
    Example("POST", "/imports/preview", REQUEST),
    Example("POST", "/imports", {**REQUEST, "id": "{new_id}", "preview_digest": None}, creates="import_id"),
    Example("POST", "/imports/{import_id}/undo"),
]
