import pytest

from belfry.sync import service


@pytest.fixture
def task_ids(account):
    return {account.create_record("/tasks", title=f"Task {index}") for index in range(30)}


def list_pages(account):
    pages = [account.get_sync_page()]
    while pages[-1]["has_more"]:
        pages.append(account.get_sync_page(pages[-1]["cursor"]))
    return pages


@pytest.mark.usefixtures("task_ids")
def test_page_ends_at_the_size_limit(account, monkeypatch):
    monkeypatch.setattr(service, "MAX_RECORD_BYTES_PER_PAGE", 4000)

    response = account.get("/sync")

    assert 3500 < len(response.content) < 5000
    assert response.json()["has_more"]


@pytest.mark.parametrize("max_bytes", [1, 4000])
def test_size_limited_pages_hold_each_record_once(account, task_ids, monkeypatch, max_bytes):
    monkeypatch.setattr(service, "MAX_RECORD_BYTES_PER_PAGE", max_bytes)
    monkeypatch.setattr(service, "LOAD_BATCH_SIZE", 7)

    pages = [page for page in list_pages(account) if "tasks" in page["changes"]]

    assert sorted(task["id"] for page in pages for task in page["changes"]["tasks"]["records"]) == sorted(
        task_ids
    )
