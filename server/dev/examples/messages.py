from dev.examples.example import Example

MESSAGE = {"contact_id": "{contact_id}", "channel": "sms", "text": "I'll call you in a minute"}

EXAMPLES = [
    Example("POST", "/direct-messages", {"id": "{new_id}", **MESSAGE}, creates="direct_message_id"),
    Example("POST", "/replies/read", {"reply_ids": ["{reply_id}"]}),
    Example("POST", "/replies/{reply_id}/review", {"decision": "done"}),
]
