from base64 import b64encode
from uuid import uuid4

from belfry.imports.money.plan import read_money_file
from belfry.imports.reading.dates import DateOrder
from belfry.imports.reading.table import read_table
from belfry.imports.statements.layout import LayoutChoices, ReadingDefaults


def join_lines(*lines):
    return "".join(f"{line}\n" for line in lines).encode()


def build_statement(*lines):
    return join_lines("Date,Description,Amount (EUR)", *lines)


def build_splitwise_export(*lines):
    return join_lines("Date,Description,Category,Cost,Currency,Maya Reed,Jonas K,Priya", "", *lines)


def read_file(content, date_order=DateOrder.DAY_FIRST, **choices):
    return read_money_file(
        read_table(content).rows, LayoutChoices(**choices), ReadingDefaults("GBP", date_order, {})
    )


def list_skipped(file):
    return [(row.number, row.reason) for row in file.skipped_rows]


def build_request(content, file_name="export.csv", **options):
    return {
        "file_name": file_name,
        "content": b64encode(content).decode(),
        "locale": "en-GB",
        "options": options,
    }


def preview_file(account, content, **options):
    response = account.post("/imports/preview", build_request(content, **options))
    assert response.status_code == 200, response.text
    return response.json()


def build_import(account, content, **options):
    digest = preview_file(account, content, **options)["digest"]
    return build_request(content, **options) | {"id": str(uuid4()), "preview_digest": digest}


def import_file(account, content, **options):
    response = account.post("/imports", build_import(account, content, **options))
    assert response.status_code == 200, response.text
    return response.json()


def undo_import(account, record):
    response = account.post(f"/imports/{record['id']}/undo")
    assert response.status_code == 200, response.text
    return response.json()


def list_statuses(account, content, **options):
    return [row["status"] for row in preview_file(account, content, **options)["rows"]]


def list_values(account, entity, field):
    return sorted(record[field] for record in account.list_records(entity))
