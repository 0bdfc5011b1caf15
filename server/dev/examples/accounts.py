from dev.examples.example import Example

CODE_SUBMISSION = {"address": "{phone}", "code": "{one_time_code}"}

REQUEST_CODE = Example("POST", "/auth/request", {"address": "{phone}"})
CREATE_TASK = {"method": "post", "url": "/tasks", "body": {"id": "{new_id}", "title": "Bins"}}
APPLY_MUTATION = Example(
    "POST",
    "/sync/mutations",
    {"mutations": [{"id": "{new_id}", "requests": [CREATE_TASK], "is_undoable": True}]},
)
FORECAST_SENDS = Example(
    "POST",
    "/send-forecasts",
    {
        "contact_ids": [],
        "includes_owner": True,
        "channels": ["sms"],
        "text": "Bins",
        "send_times": ["2030-01-08T09:00:00Z"],
    },
)
PUBLIC_EXAMPLES = [REQUEST_CODE, Example("POST", "/auth/verify", CODE_SUBMISSION)]
EXAMPLES = [
    Example("GET", "/sync?cursor={sync_cursor}"),
    APPLY_MUTATION,
    Example("POST", "/sync/mutations/{mutation_id}/undo"),
    Example("POST", "/notifications/read", {"notification_ids": ["{notification_id}"]}),
    Example(
        "PUT",
        "/device-report",
        {
            "allows_notifications": True,
            "is_app_open": True,
            "cursor": "0",
            "scheduled_until": None,
            "triggers": [],
        },
    ),
    Example("GET", "/auth/sessions"),
    Example("DELETE", "/auth/sessions/{session_id}"),
    Example("DELETE", "/auth/session"),
    Example("PATCH", "/account", {"name": "Maya {new_id}"}),
    Example("POST", "/account/addresses", CODE_SUBMISSION),
    Example("POST", "/account/reauthentication", CODE_SUBMISSION),
    Example("POST", "/account/channel-tests", {"reminder_id": "{new_id}", "channel": "sms"}),
    Example("PUT", "/account/base-currency", {"currency": "GBP", "fallback_rate": "0.85"}),
    Example("GET", "/account/usage"),
    FORECAST_SENDS,
    Example("GET", "/account/data"),
    Example("POST", "/account/deletion", CODE_SUBMISSION),
]
