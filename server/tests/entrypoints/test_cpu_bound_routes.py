from belfry.ai.service import AiService
from belfry.images import router as images_router
from tests.images.helpers import upload_image


def create_connection_counter(runtime, result):
    """Return a list, and a stub that appends the number of connections in use and returns `result`."""
    connection_counts = []

    def count_connections(*_arguments):
        connection_counts.append(runtime.engine.pool.checkedout())
        return result

    return connection_counts, count_connections


def test_search_holds_no_database_connection(monkeypatch, runtime, account):
    connection_counts, stub = create_connection_counter(runtime, result=[])
    monkeypatch.setattr(AiService, "search_notes", stub)

    account.post("/notes/search", {"query": "milk"})

    assert connection_counts == [0]


def test_image_decoding_holds_no_database_connection(monkeypatch, runtime, account):
    connection_counts, stub = create_connection_counter(runtime, result=b"")
    monkeypatch.setattr(images_router, "encode_clean_jpeg", stub)

    upload_image(account)

    assert connection_counts == [0]
