import json
from io import BytesIO
from zipfile import ZipFile

from belfry.account_data.data_export import EXCLUDED_TABLES
from belfry.core.database import Base
from tests.notes.helpers import create_note, share_note


def download_archive(account):
    return ZipFile(BytesIO(account.get("/account/data").content))


def read_rows(archive, table_name):
    return json.loads(archive.read(f"{table_name}.json"))


def list_exported_tables(archive):
    return {name for name in set(Base.metadata.tables) - EXCLUDED_TABLES if read_rows(archive, name)}


def test_archive_has_rows_of_every_table_with_user_data(populated_account):
    archive = download_archive(populated_account)

    assert list_exported_tables(archive) == set(Base.metadata.tables) - EXCLUDED_TABLES


def test_archive_has_the_image_files(populated_account):
    archive = download_archive(populated_account)

    image_id = read_rows(archive, "images")[0]["id"]
    assert archive.read(f"images/{image_id}.jpg") == populated_account.get(f"/images/{image_id}").content


def test_archive_has_no_rows_of_another_account(populated_account, create_account):
    archive = download_archive(create_account("Noor"))

    assert list_exported_tables(archive) == {
        "users",
        "device_sessions",
        "spaces",
        "space_members",
        "categories",
    }
    [space] = read_rows(archive, "spaces")
    assert {category["space_id"] for category in read_rows(archive, "categories")} == {space["id"]}


def test_archive_omits_a_collaborators_own_rows(runtime, account, other_account):
    note_id = create_note(account, "Bread")
    share_note(runtime, note_id, other_account)
    other_account.create_record("/note-pins", note_id=note_id)

    assert read_rows(download_archive(account), "note_pins") == []


def test_archive_has_a_bill_that_another_member_shared(runtime, other_account, shared_space):
    shared_space.add_account(runtime, other_account)
    bill_id = shared_space.create_bill()

    assert [bill["id"] for bill in read_rows(download_archive(other_account), "bills")] == [bill_id]


def test_archive_has_no_invitation_code(populated_account):
    code = populated_account.list_records("invitations")[0]["url"].rpartition("/")[2]

    assert code.encode() not in download_archive(populated_account).read("invitations.json")


def test_sixth_download_is_rate_limited(account):
    assert [account.get("/account/data").status_code for _ in range(6)] == [200] * 5 + [429]
