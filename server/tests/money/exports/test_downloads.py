from belfry.exports.jobs import delete_expired_exports
from tests.money.exports.helpers import request_export


def test_url_needs_no_session(client, account, personal_space):
    response = client.get(request_export(account, personal_space).json()["url"])

    assert response.headers["Content-Type"] == "application/pdf"


def test_url_expires(client, account, personal_space, clock):
    url = request_export(account, personal_space).json()["url"]

    clock.advance_time(minutes=15)

    assert client.get(url).status_code == 404


def test_non_member_cannot_export(other_account, shared_space):
    assert request_export(other_account, shared_space).status_code == 404


def test_file_name_has_no_path_characters(account, shared_space):
    account.patch(f"/spaces/{shared_space.id}", {"name": '../Łódź "trip"'})

    assert request_export(account, shared_space).json()["file_name"] == "Łódź-trip-expenses-2027-01.pdf"


def test_clean_up_deletes_only_expired_files(account, personal_space, runtime, clock, tmp_path):
    request_export(account, personal_space)
    clock.advance_time(minutes=16)
    request_export(account, personal_space)

    delete_expired_exports(runtime)

    assert len(list(tmp_path.glob("storage/*/*"))) == 1
