from alembic import context

from belfry.core.database import create_database_engine
from belfry.entrypoints.models import METADATA
from belfry.entrypoints.startup import load_settings
from belfry.sync.undo_triggers import install_undo_triggers

engine = create_database_engine(context.config.attributes.get("database_url") or load_settings().database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=METADATA)
    with context.begin_transaction():
        previous_revision = context.get_context().get_current_revision()
        context.run_migrations()
        if previous_revision != context.get_context().get_current_revision() == context.get_head_revision():
            install_undo_triggers(connection, METADATA)
engine.dispose()
