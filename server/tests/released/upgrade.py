"""Opens the database of version 0.1.0 on the current code.

`records.json` has the user's fields of the records that 0.1.0 synced from it. `messages.csv` has the
reminders that 0.1.0 sent from it until `END_TIME`, and `messages_after_queue.csv` those that it sent once the
write queue of `src/testing/released/storage.json` had been applied. Only its first row is not from 0.1.0,
which sent nothing to a member who was added during an alert.
"""

import csv
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import uuid4

from alembic import command

from belfry.core.database import create_database_engine
from dev.databases import create_alembic_config, delete_instance_data, prepare_database
from dev.settings import DevSettings
from tests.tables import dump_tables

DIRECTORY = Path(__file__).parent
START_TIME = datetime(2027, 1, 8, 9, tzinfo=UTC)
END_TIME = datetime(2027, 1, 15, tzinfo=UTC)


def restore_released_database(settings, *extra_file_names):
    prepare_database(settings, revision="0001")
    engine = create_database_engine(settings.database_url)
    with engine.begin() as connection:
        for file_name in ("database.sql", *extra_file_names):
            connection.exec_driver_sql(
                (DIRECTORY / file_name).read_text(), execution_options={"no_parameters": True}
            )
    engine.dispose()
    command.upgrade(create_alembic_config(settings), "head")


def dump_upgraded_tables(*extra_file_names):
    settings = DevSettings(instance_name=f"belfry_test_{uuid4().hex[:8]}")
    engine = create_database_engine(settings.database_url)
    try:
        restore_released_database(settings, *extra_file_names)
        return dump_tables(engine)
    finally:
        engine.dispose()
        delete_instance_data(settings)


def assert_messages_match(delivery_driver, file_name):
    """Require the reminders of `file_name`, each once and in its minute, and no others."""
    with (DIRECTORY / file_name).open() as file:
        expected_rows = [
            (datetime.fromisoformat(row["sent_at"]), row["channel"], row["address"], row["phrase"])
            for row in csv.DictReader(file)
        ]
    phrases = sorted({row[-1] for row in expected_rows}, key=len, reverse=True)
    actual_rows = [
        (now, message.channel, message.address, _find_phrase(message.text, phrases))
        for now in _list_poll_times([row[0] for row in expected_rows])
        for message in delivery_driver.run_at(now.isoformat())
        if message.reminder
    ]
    missing_rows = [row for row in expected_rows if row not in actual_rows]
    unexpected_rows = [row for row in actual_rows if actual_rows.count(row) > expected_rows.count(row)]
    assert not missing_rows + unexpected_rows, f"{missing_rows=}, {unexpected_rows=}"


def _find_phrase(text, phrases):
    return next((phrase for phrase in phrases if phrase in text), text)


def _list_poll_times(send_times):
    """Poll hourly too, so that an unexpected reminder is sent instead of being logged as missed."""
    hour_count = (END_TIME - START_TIME) // timedelta(hours=1)
    return sorted(
        {
            *send_times,
            *(send_time - timedelta(minutes=1) for send_time in send_times),
            *(START_TIME + timedelta(hours=index) for index in range(hour_count)),
        }
    )
