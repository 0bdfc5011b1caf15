import pytest
from sqlalchemy import delete

from belfry.accounts.models import User
from belfry.images.jobs import delete_unused_images
from tests.images.helpers import upload_image


@pytest.fixture
def image_id(account):
    return upload_image(account)


@pytest.fixture
def run_clean_up(runtime, clock):
    def run_after_days(day_count):
        clock.advance_time(days=day_count)
        delete_unused_images(runtime)

    return run_after_days


def test_member_who_left_cannot_read_a_receipt(shared_space, runtime, other_account, image_id):
    shared_space.create_expense(100, receipt_image_id=image_id)

    shared_space.deactivate_member(shared_space.add_account(runtime, other_account).member_id)

    assert other_account.get(f"/images/{image_id}").status_code == 404


def test_shared_receipt_survives_the_account_of_its_uploader(
    shared_space, runtime, other_account, image_id, run_clean_up
):
    shared_space.add_account(runtime, other_account)
    shared_space.create_expense(100, receipt_image_id=image_id)
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(delete(User).filter_by(id=shared_space.account.user.id))

    run_clean_up(15)

    assert other_account.get(f"/images/{image_id}").status_code == 200


@pytest.mark.parametrize(("day_count", "expected_status"), [(13, 200), (15, 404)])
def test_retention_starts_when_the_last_reference_is_removed(
    account, personal_space, image_id, run_clean_up, day_count, expected_status
):
    expense_id = personal_space.create_expense(100, receipt_image_id=image_id)
    run_clean_up(15)
    account.delete(f"/expenses/{expense_id}")
    run_clean_up(0)

    run_clean_up(day_count)

    assert account.get(f"/images/{image_id}").status_code == expected_status
