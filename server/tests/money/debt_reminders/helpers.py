DEBTOR_PHONE = "+447400123456"
SMS_TO_DEBTOR = ("sms", DEBTOR_PHONE)


def create_debtor_contact(account):
    return account.create_record("/contacts", name="Jonas", phone=DEBTOR_PHONE, time_zone="Europe/London")


def build_debt_reminder(debtor_id, contact_id):
    return {
        "title": "Settle up in Flat 4B",
        "due_at": "2027-01-08T09:00:00Z",
        "time_zone": "Europe/London",
        "channels": ["sms", "voice"],
        "escalation_minutes": 5,
        "recipient_ids": [contact_id],
        "includes_owner": False,
        "source_kind": "debt",
        "source_id": debtor_id,
    }


def create_debt_reminder(account, debtor_id, contact_id, **fields):
    return account.create_record("/reminders", **build_debt_reminder(debtor_id, contact_id), **fields)
