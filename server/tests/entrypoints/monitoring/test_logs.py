import json
import logging

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlalchemy.exc import DataError

from belfry.entrypoints.monitoring.access_log import AccessLogMiddleware
from belfry.entrypoints.monitoring.logs import LogFormatter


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


@pytest.mark.parametrize(
    ("url", "expected_route"),
    [
        ("/ack/linktoken", "/ack/{token}"),
        ("/webhooks/whatsapp?hub.verify_token=secret", "/webhooks/whatsapp"),
        ("/unknown/linktoken", None),
    ],
)
def test_request_is_logged_by_its_route_template(client, caplog, url, expected_route):
    caplog.set_level("INFO", logger="belfry")

    TestClient(AccessLogMiddleware(client.app, client.app.routes)).get(url)

    assert [record.route for record in caplog.records] == [expected_route]
