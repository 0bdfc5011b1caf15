from alembic import context

from belfry.core.database import create_database_engine
from belfry.entrypoints.models import METADATA
from belfry.entrypoints.startup import load_settings

engine = create_database_engine(context.config.attributes.get("database_url") or load_settings().database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=METADATA)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
