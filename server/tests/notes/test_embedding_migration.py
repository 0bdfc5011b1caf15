from importlib import import_module

from alembic.migration import MigrationContext
from alembic.operations import Operations
from sqlalchemy import select, update

from belfry.notes.jobs import EMBEDDING_JOB
from belfry.notes.models import Note
from tests.jobs import run_due_jobs
from tests.notes.helpers import create_note


def test_migration_replaces_embeddings_of_the_earlier_format(account, runtime, clock):
    create_note(account, "buy milk and eggs")
    with runtime.engine.begin() as connection, Operations.context(MigrationContext.configure(connection)):
        connection.execute(update(Note).values(embedding=b"earlier format", embedded_version=Note.version))
        import_module("migrations.versions.0004_embed_notes_again").upgrade()

    clock.advance_time(minutes=1)
    run_due_jobs(runtime, [EMBEDDING_JOB])

    with runtime.engine.connect() as connection:
        assert connection.scalar(select(Note.embedding)) == runtime.ai.embed_note("\nbuy milk and eggs")
