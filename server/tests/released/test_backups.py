def test_released_deliveries_belong_to_recipients(released_account):
    occurrences = released_account.list_records("occurrences")

    assert {(bool(item["deliveries"]), len(item["backup_deliveries"])) for item in occurrences} == {(True, 0)}


def test_released_reminders_have_no_backups(released_account):
    assert {len(reminder["backups"]) for reminder in released_account.list_records("reminders")} == {0}
