import json
import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError

from belfry.monitoring.logs import LogFormatter


def format_entry(**attributes):
    return LogFormatter().format(
        logging.makeLogRecord({"msg": "job failed", "levelname": "ERROR", **attributes})
    )


def test_entry_is_a_json_object_with_its_extra_fields():
    entry = json.loads(format_entry(job="send_sms"))

    assert (entry["level"], entry["message"], entry["job"]) == ("ERROR", "job failed", "send_sms")


def test_database_error_is_logged_without_the_value_that_it_quotes(runtime):
    parameters = {"value": "private text"}
    with runtime.engine.connect() as connection, pytest.raises(DataError, match="private text") as error:
        connection.execute(text("SELECT CAST(:value AS integer)"), parameters)

    entry = format_entry(exc_info=(error.type, error.value, error.tb))

    assert "psycopg.errors.InvalidTextRepresentation" in entry
    assert "private text" not in entry
