from itertools import islice

import pytest

from belfry.reminders.models import Reminder
from belfry.reminders.sources import load_schedule
from tests.vectors import load_test_vectors


@pytest.mark.parametrize("case", load_test_vectors("leads")["cases"], ids=lambda case: case["name"])
def test_occurrences_match_the_vector(runtime, create_source, create_linked_reminder, case):
    source_id = create_source(case["kind"], **case["source"])
    reminder_ids = [
        create_linked_reminder(case["kind"], source_id, lead)
        for lead in [case["lead"], *case.get("other_leads", [])]
    ]

    with runtime.begin_transaction() as transaction:
        schedule = load_schedule(transaction, transaction.session.get_one(Reminder, reminder_ids[0]))
        occurrences = list(islice(schedule.iterate_occurrences(transaction.now), 3))

    assert [[str(planned.key.local_date), f"{planned.due_at:%FT%TZ}"] for planned in occurrences] == case[
        "expected"
    ]
