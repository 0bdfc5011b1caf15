"""February for Dad: tablets at 08:00, a ten-day course, and a hospital stay. Any other message fails."""

from tests.reminders.helpers import CALL_TO_DAD, DAD_PHONE, EMAIL_TO_OWNER, SMS_TO_DAD, SMS_TO_TOM, TOM_PHONE
from tests.reminders.history.helpers import read_report

COURSE_DAYS = range(3, 13)
COURSE_HOURS = [8, 14, 20]
HOSPITAL_DAYS = range(16, 21)
DAD_CONFIRMS = (DAD_PHONE, "done")

# Each step is the minute, the expected messages, and the reply that follows them.
PROMPT_CONFIRMATION = [(0, [SMS_TO_DAD], DAD_CONFIRMS)]
ESCALATION = [(0, [SMS_TO_DAD], None), (10, [CALL_TO_DAD], None), (20, [SMS_TO_TOM], None)]
NO_ANSWER = [*ESCALATION, (30, [], None), (31, [EMAIL_TO_OWNER], None)]
STEPS_BY_DAY_AND_HOUR = {
    (4, 8): [(0, [SMS_TO_DAD], None), (10, [CALL_TO_DAD], DAD_CONFIRMS)],
    (6, 14): NO_ANSWER,
    (9, 20): [*NO_ANSWER, (45, [], DAD_CONFIRMS), (46, [SMS_TO_TOM], None)],
    (24, 8): [*ESCALATION, (22, [], (TOM_PHONE, "I'll check")), (30, [EMAIL_TO_OWNER], None)],
}


def list_steps(day, hour):
    if day in HOSPITAL_DAYS or (hour != 8 and day not in COURSE_DAYS):
        return [(0, [], None)]
    return [*STEPS_BY_DAY_AND_HOUR.get((day, hour), PROMPT_CONFIRMATION), (59, [], None)]


def test_month_has_exactly_the_expected_messages_and_report(
    account, create_reminder, delivery_driver, dad_id, tom_id
):
    escalation = {"escalation_minutes": 10, "backups": [{"contact_id": tom_id, "channels": ["sms"]}]}
    create_reminder(due_at="2027-02-01T08:00:00Z", repeat_rule="FREQ=DAILY", **escalation)
    create_reminder(
        title="Antibiotic",
        due_at="2027-02-03T08:00:00Z",
        repeat_rule="FREQ=DAILY;UNTIL=20270212",
        times_of_day=[{"slot": slot, "time": f"{hour:02}:00"} for slot, hour in enumerate(COURSE_HOURS)],
        **escalation,
    )

    for day in range(1, 29):
        if day == HOSPITAL_DAYS.start:
            account.post(f"/contacts/{dad_id}/pause", {"until": f"2027-02-{HOSPITAL_DAYS.stop}T00:00:00Z"})
        for hour in COURSE_HOURS:
            for minute, expected_routes, reply in list_steps(day, hour):
                instant = f"2027-02-{day:02}T{hour:02}:{minute:02}:00Z"
                delivery_driver.expect_messages(instant, *expected_routes)
                if reply:
                    delivery_driver.send_reply(*reply)

    report = read_report(account, dad_id, first_date="2027-02-01", last_date="2027-02-28")
    assert "Confirmed 96% 51 of 53" in report
    assert "On time Late Missed Paused Confirmed Tablets 22 0 1 5 96% Antibiotic 28 1 1 0 97%" in report
    assert (
        "Result 6 Feb 2027 14:00 Antibiotic Not confirmed "
        "9 Feb 2027 20:00 Antibiotic Confirmed by reply, 20:45 "
        "24 Feb 2027 08:00 Tablets Not confirmed Belfry"
    ) in report
