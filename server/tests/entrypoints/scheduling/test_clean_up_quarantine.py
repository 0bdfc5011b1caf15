"""One row raises in a clean-up job, and another row is in the same batch."""

from uuid import UUID

import pytest
from sqlalchemy import select

from belfry.account_data.retention import delete_old_occurrences
from belfry.images.jobs import delete_unused_images
from belfry.images.models import Image
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.history import archive
from belfry.sync import deletion
from tests.images.helpers import upload_image


def list_values(runtime, column):
    with runtime.begin_transaction() as transaction:
        return sorted(transaction.session.scalars(select(column)))


@pytest.fixture
def three_old_occurrences(account, delivery_driver, clock):
    fields = {
        "title": "Tablets",
        "time_zone": "UTC",
        "channels": ["push"],
        "repeat_rule": "FREQ=DAILY;COUNT=3",
    }
    account.create_record("/reminders", due_at="2027-01-08T09:00:00Z", **fields)
    delivery_driver.run_at("2027-01-11T09:00:00Z")
    clock.advance_time(days=100)


def test_file_that_cannot_be_deleted_keeps_only_its_own_row(account, runtime, tmp_path, clock):
    image_id, _other_image_id = UUID(upload_image(account)), upload_image(account)
    [path] = tmp_path.rglob(image_id.hex)
    path.unlink()
    path.mkdir()
    delete_unused_images(runtime)
    clock.advance_time(days=15)

    delete_unused_images(runtime)

    assert list_values(runtime, Image.id) == [image_id]


def test_row_that_raises_keeps_no_other_row(monkeypatch, runtime, three_old_occurrences):
    def track_or_raise(_session, occurrences):
        if any(occurrence.local_date.day == 8 for occurrence in occurrences):
            raise ValueError

    monkeypatch.setattr(deletion, "track_records", track_or_raise)

    delete_old_occurrences(runtime)

    assert [local_date.day for local_date in list_values(runtime, Occurrence.local_date)] == [8, 10]


def test_occurrence_whose_outcome_raises_is_kept(monkeypatch, runtime, three_old_occurrences):
    classify_delivery = archive.classify_delivery

    def classify_or_raise(status, scheduled_at, *arguments):
        if scheduled_at.day == 8:
            raise ValueError
        return classify_delivery(status, scheduled_at, *arguments)

    monkeypatch.setattr(archive, "classify_delivery", classify_or_raise)

    delete_old_occurrences(runtime)

    assert [local_date.day for local_date in list_values(runtime, Occurrence.local_date)] == [8, 10]
