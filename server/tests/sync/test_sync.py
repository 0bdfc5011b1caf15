from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

from belfry.contacts.models import Contact
from belfry.sync import service
from belfry.sync.tracking import track_changes


def create_contact(account, name):
    return account.create_record("/contacts", name=name, email=f"{name}@example.com", time_zone="UTC")


def list_contact_names(page):
    return sorted(contact["name"] for contact in page["changes"]["contacts"]["records"])


def test_cursor_returns_only_later_changes(account):
    create_contact(account, "first")
    cursor = account.get_sync_page()["cursor"]
    create_contact(account, "second")

    assert list_contact_names(account.get_sync_page(cursor)) == ["second"]


def test_deleted_record_arrives_as_a_tombstone(account):
    contact_id = create_contact(account, "first")
    cursor = account.get_sync_page()["cursor"]
    account.delete(f"/contacts/{contact_id}")

    assert account.get_sync_page(cursor)["changes"]["contacts"] == {
        "records": [],
        "deleted_ids": [contact_id],
    }


def test_unreadable_record_arrives_as_a_tombstone(account, other_account, runtime):
    contact_id = create_contact(account, "private")
    with runtime.begin_transaction() as transaction:
        track_changes(transaction.session, Contact, [(other_account.user.id, UUID(contact_id))])

    assert other_account.get_sync_page()["changes"]["contacts"] == {
        "records": [],
        "deleted_ids": [contact_id],
    }


def test_pages_continue_from_the_cursor(account, monkeypatch):
    cursor = account.get_sync_page()["cursor"]
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    monkeypatch.setattr(service, "SMALL_PAGE_SIZE", 1)
    for name in "abc":
        create_contact(account, name)

    first_page = account.get_sync_page(cursor)
    second_page = account.get_sync_page(first_page["cursor"])

    assert (list_contact_names(first_page), first_page["has_more"]) == (["a", "b"], True)
    assert (list_contact_names(second_page), second_page["has_more"]) == (["c"], False)


def test_cursor_does_not_skip_a_transaction_that_commits_late(account, runtime):
    with runtime.begin_transaction() as transaction:
        transaction.session.add(Contact(owner_id=account.user.id, name="late", time_zone="UTC"))
        transaction.session.flush()
        create_contact(account, "early")
        cursor = account.get_sync_page()["cursor"]

    assert list_contact_names(account.get_sync_page(cursor)) == ["late"]


def test_concurrent_writes_get_distinct_sequence_numbers(account):
    cursor = account.get_sync_page()["cursor"]

    with ThreadPoolExecutor(60) as executor:
        list(executor.map(lambda index: create_contact(account, f"contact{index}"), range(60)))

    epoch_id, sequence = cursor.split(".")
    assert account.get_sync_page(cursor)["cursor"] == f"{epoch_id}.{int(sequence) + 60}"


def test_replayed_mutation_has_no_effect(account):
    contact_id = create_contact(account, "first")
    headers = {"Mutation-Id": str(uuid4())}
    account.patch(f"/contacts/{contact_id}", {"name": "second"}, headers=headers)
    account.patch(f"/contacts/{contact_id}", {"name": "third"})

    response = account.patch(f"/contacts/{contact_id}", {"name": "second"}, headers=headers)

    assert response.status_code == 204
    assert list_contact_names(account.get_sync_page()) == ["third"]


def test_refused_mutation_is_refused_again_on_replay(account):
    headers = {"Mutation-Id": str(uuid4())}
    account.patch("/account", {"name": ""}, headers=headers)

    assert account.patch("/account", {"name": ""}, headers=headers).status_code == 422


def test_response_must_not_be_cached(account):
    assert account.get("/sync").headers["Cache-Control"] == "no-store"
