from dev.examples.example import Example

DUE_AT = "2099-01-15T09:00:00Z"
OCCURRENCE = {"local_date": "2099-01-15", "slot": 0}
SNOOZE = {**OCCURRENCE, "until": "2099-01-15T10:00:00Z"}
PERIOD = {"first_date": "2026-10-01", "last_date": "2027-01-08"}
CONTACT = {"name": "Dad", "phone": "{new_phone}", "time_zone": "Europe/London", "is_client": True}
BACKUPS = [{"contact_id": "{contact_id}", "channels": ["sms"]}]
REMINDER = {
    "title": "Take your tablets",
    "due_at": DUE_AT,
    "time_zone": "Europe/London",
    "repeat_rule": "FREQ=DAILY",
    "times_of_day": [{"slot": 0, "time": "09:00"}, {"slot": 1, "time": "21:00"}],
    "channels": ["push", "sms"],
    "retry_count": 1,
    "recipient_ids": ["{contact_id}"],
    "backups": BACKUPS,
    "source_kind": "habit",
    "source_id": "{habit_id}",
}
ALERT = {"team_id": "{team_id}", "message": "The hall is closed", "channels": ["sms"], "send_at": DUE_AT}

EXAMPLES = [
    Example("POST", "/contacts", {"id": "{new_id}", **CONTACT}, creates="contact_id"),
    Example("PATCH", "/contacts/{contact_id}", {"name": "Father", "default_backups": BACKUPS}),
    Example("POST", "/contacts/{contact_id}/pause", {"until": DUE_AT}),
    Example("POST", "/contacts/{contact_id}/resume"),
    Example("DELETE", "/contacts/{contact_id}"),
    Example("POST", "/reminders", {"id": "{new_id}", **REMINDER}, creates="reminder_id"),
    Example("PATCH", "/reminders/{reminder_id}", {"is_urgent": True, "recipient_ids": ["{contact_id}"]}),
    Example("POST", "/reminders/{reminder_id}/acknowledge", OCCURRENCE),
    Example("POST", "/reminders/{reminder_id}/snooze", SNOOZE),
    Example("POST", "/reminders/{reminder_id}/skip", OCCURRENCE),
    Example("POST", "/reminders/{reminder_id}/take-over", OCCURRENCE),
    Example("POST", "/reminders/{reminder_id}/restore", OCCURRENCE),
    Example("POST", "/reminders/{reminder_id}/pause", {"until": None}),
    Example("POST", "/reminders/{reminder_id}/resume"),
    Example(
        "POST", "/history-reports", {"contact_id": "{contact_id}", "reminder_id": "{reminder_id}", **PERIOD}
    ),
    Example("DELETE", "/reminders/{reminder_id}"),
    Example(
        "POST",
        "/teams",
        {"id": "{new_id}", "name": "Choir", "kind": "project", "member_ids": ["{contact_id}"]},
        creates="team_id",
    ),
    Example("PATCH", "/teams/{team_id}", {"name": "Tenors", "member_ids": {"add": ["{contact_id}"]}}),
    Example("DELETE", "/teams/{team_id}"),
    Example("POST", "/team-alerts", {"id": "{new_id}", **ALERT}, creates="alert_id"),
    Example("POST", "/team-alerts/previews", ALERT),
    Example("PATCH", "/team-alerts/{alert_id}", {**ALERT, "is_urgent": True}),
    Example("POST", "/team-alerts/{unconfirmed_alert_id}/resend"),
    Example("DELETE", "/team-alerts/{alert_id}"),
    Example("GET", "/occurrences/{occurrence_id}"),
    Example(
        "POST",
        "/business-profiles",
        {"id": "{new_id}", "name": "Maya's Studio", "category": "Tuition"},
        creates="profile_id",
    ),
    Example("PATCH", "/business-profiles/{profile_id}", {"category": "Music"}),
    Example("DELETE", "/business-profiles/{profile_id}"),
]
