from tests.planner.events.helpers import build_times

DAY_BEFORE = "2027-01-14T18:00:00Z"
SMS_TO_OWNER = ("sms", "+447400100000")


def create_event(account, **fields):
    """Friday 15 January at 18:00, with a text the day before."""
    defaults = {
        "title": "Training",
        "time_zone": "Europe/London",
        "reminder_lead_minutes": [1440],
        "reminder_channels": ["sms"],
        **build_times("2027-01-15"),
    }
    return account.create_record("/events", **defaults | fields)


def change_attendance(account, event_id, contact_id, original_date="2027-01-15", **changes):
    body = {"original_date": original_date, "contact_id": contact_id, "changes": changes}
    return account.post(f"/events/{event_id}/attendance", body)


def request_answers(account, event_id, **fields):
    return account.post(f"/events/{event_id}/request-answers", {"original_date": "2027-01-15", **fields})


def list_answers(account):
    rows = account.list_records("attendances")
    return sorted(
        (row["original_date"], row["answer"]) for row in rows if row["answer"] and not row["is_cancelled"]
    )


def get_link(message):
    return f"/ack/{message.reminder.token}"
