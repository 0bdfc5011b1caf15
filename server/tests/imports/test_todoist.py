import pytest

from belfry.imports.reading.table import read_table
from belfry.imports.tasks.todoist import read_todoist
from tests.imports.helpers import (
    import_file,
    join_lines,
    list_statuses,
    list_values,
    preview_file,
    undo_import,
)

HEADER = "TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,DATE,DATE_LANG,TIMEZONE,DURATION,DURATION_UNIT"
PAINT = "task,Paint the hall,Two coats,1,1,Feb 6 2027,en,Europe/London,120,minute"
BRUSHES = "task,Buy brushes,,4,2,,en,,,"
TAPE = "task,Buy tape,,4,2,,en,,,"
BINS = "task,Bins,,4,1,every monday at 7pm,en,Europe/London,,"
EXPORT = join_lines(HEADER, PAINT, BRUSHES, "note,Wide ones,,,,,,,,", BINS)


@pytest.fixture
def read_rows(date_context):
    def _read_rows(*lines):
        rows = read_table(join_lines(HEADER, *lines)).rows
        return read_todoist(rows, rows[0], "House.csv", date_context).rows

    return _read_rows


def find_task(account, title):
    return next(task for task in account.list_records("tasks") if task["title"] == title)


@pytest.mark.parametrize(
    ("text", "language", "expected"),
    [
        ("6 Feb", "en", "2027-02-06"),
        ("20 Dec", "en", "2026-12-20"),
        ("20/12", "en", "2026-12-20"),
        ("20/12/27", "en", "2027-12-20"),
        ("20 Dec 27", "en", "2027-12-20"),
        ("2027-02-06", "de", "2027-02-06"),
    ],
)
def test_due_date(read_rows, text, language, expected):
    assert [str(row.date) for row in read_rows(f"task,Paint,,4,1,{text},{language},,,")] == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("every month starting Nov 15", "2027-01-15"),
        ("every 2 weeks starting on 7 Dec at 10:30", "2027-01-18"),
        ("every 3 months from Oct 1st", "2027-04-01"),
        ("every day starting 1 Feb", "2027-02-01"),
    ],
)
def test_start_without_a_year_is_in_the_nearest_year(read_rows, text, expected):
    assert [str(row.date) for row in read_rows(f"task,Rent,,4,1,{text},en,,,")] == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("every 2 weeks starting 2026-12-07", "2027-01-18"),
        ("every 3 months starting Nov 20 2026", "2027-02-20"),
        ("every other tuesday starting 7 Dec 2026", "2027-01-19"),
        ("every week starting yesterday", "2027-01-14"),
    ],
)
def test_interval_counts_from_a_past_start(read_rows, text, expected):
    assert [str(row.date) for row in read_rows(f"task,Bins,,4,1,{text},en,,,")] == [expected]


@pytest.mark.parametrize("text", ["every day", "every friday", "every 8th", "every day at 8am"])
def test_repeat_keeps_todays_occurrence(read_rows, text):
    assert [str(row.date) for row in read_rows(f"task,Rent,,4,1,{text},en,,,")] == ["2027-01-08"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("8 Jan 10:00", "10:00"),
        ("every day 6:30", "06:30"),
        ("Feb 6 5:00 PM", "17:00"),
        ("every evening at 6:30", "18:30"),
    ],
)
def test_time_uses_the_24_hour_clock_by_default(read_rows, text, expected):
    [row] = read_rows(f"task,Run,,4,1,{text},en,,,")

    assert f"{row.due.instant:%H:%M}" == expected


def test_exclamation_mark_repeats_from_completion(read_rows):
    [row] = read_rows("task,Water,,4,1,every! 3 days,en,,,")

    assert (row.due.repeat_rule, row.due.repeats_from_completion) == ("FREQ=DAILY;INTERVAL=3", True)


@pytest.mark.parametrize(
    ("text", "language"),
    [
        ("after the move on Friday", "en"),
        ("jeden Montag", "de"),
        ("every 4 hours", "en"),
        ("in 2 hours", "en"),
        ("every day at 8am and 8pm", "en"),
    ],
)
def test_unread_date_is_kept_in_the_description(read_rows, text, language):
    [row] = read_rows(f"task,Paint,,4,1,{text},{language},,,")

    assert (row.due, row.text) == (None, f"Date in Todoist: {text}")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("every month", True),
        ("every other tuesday", True),
        ("every day", False),
        ("every 15th", False),
        ("every month starting 1 Feb", True),
        ("every 2 weeks starting monday", True),
        ("every month starting 1 Feb 2027", False),
    ],
)
def test_repeat_without_a_full_start_date_is_remarked(read_rows, text, expected):
    [row] = read_rows(f"task,Rent,,4,1,{text},en,,,")

    assert ("guessed_start" in row.remarks) is expected


def test_repeat_on_another_day_in_the_users_time_zone_is_not_read(read_rows):
    [row] = read_rows("task,Call,,4,1,every monday at 11pm,en,Pacific/Honolulu,,")

    assert row.remarks == ["unread_date"]


def test_truncated_comments_are_remarked(read_rows):
    [row] = read_rows(PAINT, *[f"note,{'a' * 900},,,,,,,,"] * 25)

    assert row.remarks == ["truncated_text"]


def test_subtask_with_a_date_becomes_a_task(read_rows):
    row = read_rows(PAINT, "task,Buy brushes,,4,2,2027-02-01,en,,,")[1]

    assert (row.kind, row.text) == ("task", "Part of: Paint the hall")


def test_long_title_is_kept_in_the_description(read_rows):
    [row] = read_rows(f"task,{'a' * 121},,4,1,,en,,,")

    assert (len(row.description), row.text) == (120, "a" * 121)


def test_task_is_imported_into_a_list_named_after_the_file(account):
    import_file(account, EXPORT, file_name="House [2203306141].csv")

    [task_list] = account.list_records("task_lists")
    expected = {
        "list_id": task_list["id"],
        "description": "Two coats",
        "priority": "high",
        "due_date": "2027-02-06",
        "estimate_minutes": 120,
    }
    assert task_list["name"] == "House"
    assert expected.items() <= find_task(account, "Paint the hall").items()


def test_repeating_task_is_due_at_its_next_time(account):
    import_file(account, EXPORT)

    task = find_task(account, "Bins")
    assert (task["repeat_rule"], task["due_at"]) == ("FREQ=WEEKLY;BYDAY=MO", "2027-01-11T19:00:00Z")


@pytest.mark.parametrize(
    ("text", "time_zone", "expected"),
    [
        ("Feb 6 2027 3pm", "America/New_York", "America/New_York"),
        ("Feb 6 2027 3pm", "Unknown/Zone", None),
        ("Feb 6 2027", "America/New_York", None),
    ],
)
def test_due_time_is_stored_with_the_time_zone_of_its_row(account, text, time_zone, expected):
    import_file(account, join_lines(HEADER, f"task,Museum,,4,1,{text},en,{time_zone},,"))

    assert find_task(account, "Museum")["due_time_zone"] == expected


def test_subtask_keeps_its_comment(account):
    import_file(account, EXPORT)

    assert list_values(account, "task_steps", "description") == ["Wide ones"]


def test_later_export_adds_a_subtask_to_the_imported_task(account):
    import_file(account, join_lines(HEADER, PAINT))

    import_file(account, join_lines(HEADER, PAINT, BRUSHES))

    assert list_values(account, "task_steps", "task_id") == list_values(account, "tasks", "id")


def test_later_export_adds_a_subtask_to_the_open_occurrence_of_a_repeating_task(account):
    import_file(account, join_lines(HEADER, BINS))
    task_id = find_task(account, "Bins")["id"]
    account.post(f"/tasks/{task_id}/complete", {"done_at": "2027-01-08T09:00:00Z"})

    import_file(account, join_lines(HEADER, BINS, TAPE))

    [next_task] = [task for task in account.list_records("tasks") if task["id"] != task_id]
    assert list_values(account, "task_steps", "task_id") == [next_task["id"]]


def test_subtask_of_a_later_export_survives_reopening_the_previous_occurrence(account):
    import_file(account, join_lines(HEADER, BINS))
    task_id = find_task(account, "Bins")["id"]
    account.post(f"/tasks/{task_id}/complete", {"done_at": "2027-01-08T09:00:00Z"})
    import_file(account, join_lines(HEADER, BINS, TAPE))

    account.post(f"/tasks/{task_id}/reopen")

    assert list_values(account, "task_steps", "title") == ["Buy tape"]


def test_later_export_goes_to_the_list_that_was_renamed(account):
    record = import_file(account, join_lines(HEADER, PAINT), file_name="House.csv")
    account.patch(f"/task-lists/{record['target_id']}", {"name": "Home"})

    preview = preview_file(account, join_lines(HEADER, PAINT, BINS), file_name="House.csv")

    assert preview["target_name"] == "Home"


def test_same_title_in_another_project_is_new(account):
    import_file(account, join_lines(HEADER, BINS), file_name="House.csv")

    assert list_statuses(account, join_lines(HEADER, BINS), file_name="Office.csv") == ["new"]


def test_subtask_is_left_out_with_its_task(account):
    rows = preview_file(account, EXPORT, selections={2: False})["rows"]

    assert [row["is_selected"] for row in rows] == [False, False, True]


def test_undo_removes_the_tasks_and_their_list(account):
    undo_import(account, import_file(account, EXPORT))

    assert [account.list_records(entity) for entity in ("tasks", "task_steps", "task_lists")] == [[], [], []]


def test_undo_keeps_an_edited_task_with_its_subtask(account):
    record = import_file(account, EXPORT)
    account.patch(f"/tasks/{find_task(account, 'Paint the hall')['id']}", {"priority": "low"})

    assert undo_import(account, record)["kept_count"] == 2
    assert list_values(account, "task_steps", "title") == ["Buy brushes"]


def test_undo_keeps_a_task_with_a_reminder(account, create_linked_reminder):
    record = import_file(account, EXPORT)
    create_linked_reminder("task", find_task(account, "Bins")["id"], {"minutes": 10})

    undo_import(account, record)

    assert list_values(account, "tasks", "title") == ["Bins"]


def test_undo_keeps_a_task_to_which_a_later_import_added_a_subtask(account):
    record = import_file(account, join_lines(HEADER, PAINT, BRUSHES, BINS))
    import_file(account, join_lines(HEADER, PAINT, BRUSHES, TAPE, BINS))

    assert undo_import(account, record)["kept_count"] == 2
    assert list_values(account, "tasks", "title") == ["Paint the hall"]
    assert list_values(account, "task_steps", "title") == ["Buy brushes", "Buy tape"]


def test_undo_of_both_imports_in_reverse_order_removes_the_task(account):
    first_record = import_file(account, join_lines(HEADER, PAINT, BRUSHES))
    undo_import(account, import_file(account, join_lines(HEADER, PAINT, BRUSHES, TAPE)))

    undo_import(account, first_record)

    assert account.list_records("tasks") == []
