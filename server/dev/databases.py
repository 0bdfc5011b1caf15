"""Creates, migrates and removes the data of development and test instances."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from alembic import command
from alembic.config import Config
from redis import Redis
from sqlalchemy import Connection, Engine, make_url, text

from belfry.core.database import Base, create_database_engine
from belfry.core.settings import Settings
from belfry.entrypoints.startup import check_connections
from dev.settings import SERVER_DIRECTORY, DevSettings, replace_database_name


def create_alembic_config(settings: Settings) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": settings.database_url})


def prepare_database(settings: DevSettings, revision: str = "head") -> None:
    """Create the database if it is missing, and migrate it to `revision`."""
    name = make_url(settings.database_url).database
    with _connect_to_cluster(settings) as connection:
        if not connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}):
            connection.execute(text(f"CREATE DATABASE \"{name}\" TEMPLATE template0 ENCODING 'UTF8'"))
        if not settings.is_durable:
            connection.execute(text(f'ALTER DATABASE "{name}" SET synchronous_commit = off'))
    command.upgrade(create_alembic_config(settings), revision)


def delete_instance_data(settings: Settings) -> None:
    name = make_url(settings.database_url).database
    with _connect_to_cluster(settings) as connection:
        connection.execute(text(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)'))
    delete_redis_keys(settings)
    shutil.rmtree(settings.storage_directory, ignore_errors=True)


def delete_all_rows(engine: Engine) -> None:
    # One transaction per table, so that a running worker cannot deadlock with the deletion.
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


def delete_redis_keys(settings: Settings, pattern: str = "*") -> None:
    with Redis.from_url(settings.redis_url) as redis:
        if keys := list(redis.scan_iter(f"{settings.redis_key_prefix}:{pattern}", count=10_000)):
            redis.delete(*keys)


@contextmanager
def create_temporary_instance(name_prefix: str) -> Iterator[DevSettings]:
    """Yield the settings of a new, migrated database, and delete its data on exit."""
    settings = DevSettings(instance_name=f"{name_prefix}_{uuid4().hex[:8]}", is_durable=False)
    try:
        prepare_database(settings)
        yield settings
    finally:
        delete_instance_data(settings)


@contextmanager
def _connect_to_cluster(settings: Settings) -> Iterator[Connection]:
    maintenance_url = replace_database_name(settings.database_url, "postgres")
    check_connections(maintenance_url, settings.redis_url)
    engine = create_database_engine(maintenance_url)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield connection
    engine.dispose()
