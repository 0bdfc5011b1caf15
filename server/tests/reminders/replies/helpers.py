SMS_TO_MAYA = ("sms", "+447400100000")
SMS_TO_JONAS = ("sms", "+447400100001")


def list_replies(account):
    return sorted(account.list_records("replies"), key=lambda reply: reply["received_at"].rstrip("Z"))


def list_outcomes(account):
    """Return `(text, outcome)` for each reply that `account` can read, oldest first."""
    return [(reply["text"], reply["outcome"]) for reply in list_replies(account)]


def list_statuses(account):
    occurrences = sorted(account.list_records("occurrences"), key=lambda item: item["scheduled_at"])
    return [occurrence["status"] for occurrence in occurrences]


def review_reply(account, reply, decision, **fields):
    response = account.post(f"/replies/{reply['id']}/review", {"decision": decision, **fields})
    assert response.status_code == 204, response.text
