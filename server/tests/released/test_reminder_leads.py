def test_linked_reminders_become_leads(released_account):
    lead_kinds = {"task", "habit", "event", "bill"}
    reminders = [
        reminder
        for reminder in released_account.list_records("reminders")
        if reminder["source_kind"] in lead_kinds
    ]

    assert {reminder["source_kind"] for reminder in reminders} == lead_kinds
    assert [reminder["title"] for reminder in reminders if reminder["lead"] is None] == []


def test_converted_reminder_follows_its_event(released_account):
    [reminder] = [
        record for record in released_account.list_records("reminders") if record["title"] == "Dentist"
    ]
    times = {"start_at": "2027-01-09T12:00:00Z", "end_at": "2027-01-09T13:00:00Z"}

    released_account.patch(f"/events/{reminder['source_id']}", times)

    assert released_account.get_record("reminders", reminder["id"])["next_due_at"] == "2027-01-09T11:00:00Z"
