from dev.examples.example import Example

TASK = {"id": "{new_id}", "title": "Water the plants", "due_date": "2099-01-15", "note_id": "{note_id}"}
EVENT = {
    "id": "{new_id}",
    "title": "Rehearsal",
    "start_at": "2099-01-15T18:00:00Z",
    "end_at": "2099-01-15T19:00:00Z",
    "time_zone": "Europe/London",
    "team_id": "{team_id}",
    "reminder_lead_minutes": [60],
    "reminder_channels": ["sms"],
}
SERIES = EVENT | {"team_id": None, "repeat_rule": "FREQ=WEEKLY"}
FOLLOWING = {"original_date": "2099-01-22", "scope": "following"}

COMPLETE_TASK = Example(
    "POST", "/tasks/{task_id}/complete", {"done_at": "2027-01-08T09:00:00Z", "next_task": TASK}
)
EXAMPLES = [
    Example("POST", "/tasks", TASK, creates="task_id"),
    Example(
        "PATCH", "/tasks/{task_id}", {"priority": "high", "note_id": "{note_id}", "list_id": "{task_list_id}"}
    ),
    COMPLETE_TASK,
    Example("POST", "/tasks/{completed_task_id}/reopen"),
    Example("DELETE", "/tasks/{task_id}"),
    Example(
        "POST",
        "/tasks/bulk-change",
        {"updates": [{"id": "{task_id}", "changes": {"list_id": "{task_list_id}"}}]},
    ),
    Example("POST", "/task-lists", {"id": "{new_id}", "name": "Garden"}, creates="task_list_id"),
    Example("PATCH", "/task-lists/{task_list_id}", {"color": "green"}),
    Example("DELETE", "/task-lists/{task_list_id}"),
    Example(
        "POST",
        "/task-steps",
        {"id": "{new_id}", "task_id": "{task_id}", "title": "Fill the can"},
        creates="task_step_id",
    ),
    Example("PATCH", "/task-steps/{task_step_id}", {"is_done": True}),
    Example("DELETE", "/task-steps/{task_step_id}"),
    Example(
        "POST", "/habits", {"id": "{new_id}", "name": "Read", "start_date": "2027-01-01"}, creates="habit_id"
    ),
    Example("PATCH", "/habits/{habit_id}", {"times_per_week": 3}),
    Example("POST", "/habits/{habit_id}/check-ins", {"date": "2027-01-08", "status": "done"}),
    Example("DELETE", "/habits/{habit_id}"),
    Example("POST", "/events", EVENT, creates="event_id"),
    Example("PATCH", "/events/{event_id}", {"team_id": None, "contact_id": "{contact_id}"}),
    Example(
        "POST",
        "/events/{event_id}/attendance",
        {"original_date": "2099-01-15", "contact_id": "{contact_id}", "changes": {"answer": "going"}},
    ),
    Example(
        "POST",
        "/events/{event_id}/request-answers",
        {"original_date": "2099-01-15", "contact_id": "{contact_id}"},
    ),
    Example("DELETE", "/events/{event_id}"),
    Example("POST", "/events", SERIES, creates="series_id"),
    Example(
        "POST",
        "/events/{series_id}/change-occurrences",
        FOLLOWING | {"new_event_id": "{new_id}", "changes": {"location": "Town hall"}},
    ),
    Example("POST", "/events/{series_id}/delete-occurrences", FOLLOWING),
]
