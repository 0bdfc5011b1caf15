from tests.imports.helpers import import_file, join_lines, list_values

HEADER = "TYPE,CONTENT,INDENT,DATE"


def test_new_task_is_told_from_an_imported_one_by_its_date(account):
    imported_task = "task,Dentist,1,2027-03-01"
    import_file(account, join_lines(HEADER, imported_task))

    import_file(account, join_lines(HEADER, "task,Dentist,1,2027-02-01", imported_task))

    assert list_values(account, "tasks", "due_date") == ["2027-02-01", "2027-03-01"]


def test_new_subtask_joins_the_task_of_its_section(account):
    lines = [HEADER, "section,Kitchen,,", "task,Paint,1,", "section,Hall,,", "task,Paint,1,"]
    import_file(account, join_lines(*lines))

    import_file(account, join_lines(*lines, "task,Borrow a ladder,2,"))

    [step] = account.list_records("task_steps")
    descriptions_by_id = {task["id"]: task["description"] for task in account.list_records("tasks")}
    assert descriptions_by_id[step["task_id"]] == "Section: Hall"
