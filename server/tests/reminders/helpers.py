DAD_PHONE = "+447400123456"
MUM_PHONE = "+447400654321"
TOM_PHONE = "+447400777888"
SMS_TO_DAD = ("sms", DAD_PHONE)
CALL_TO_DAD = ("voice", DAD_PHONE)
SMS_TO_MUM = ("sms", MUM_PHONE)
CALL_TO_MUM = ("voice", MUM_PHONE)
SMS_TO_TOM = ("sms", TOM_PHONE)
CALL_TO_TOM = ("voice", TOM_PHONE)
EMAIL_TO_OWNER = ("email", "maya@example.com")
DUE_AT = "2027-01-08T09:00:00Z"
DUE_DATE = "2027-01-08"


def apply_action(account, reminder_id, action, **fields):
    return account.post(f"/reminders/{reminder_id}/{action}", {"local_date": DUE_DATE, **fields})


def get_latest_occurrence(account):
    return max(account.list_records("occurrences"), key=lambda occurrence: occurrence["scheduled_at"])


def get_status(account):
    return get_latest_occurrence(account)["status"]


def list_attempts(account):
    """Return `(channel, result, reason)` for each attempt of the latest occurrence's only delivery."""
    [delivery] = get_latest_occurrence(account)["deliveries"]
    return [
        (attempt["channel"], attempt["result"], attempt["skip_reason"] or attempt["failure_reason"])
        for attempt in delivery["attempts"]
    ]


def send_device_report(account, *triggers, **fields):
    """Report a closed app that may show notifications, unless `fields` differ."""
    defaults = {"allows_notifications": True, "is_app_open": False, "cursor": "0", "scheduled_until": None}
    response = account.put("/device-report", defaults | {"triggers": triggers} | fields)
    assert response.status_code == 200, response.text
    return response.json()
