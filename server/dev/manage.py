"""Database commands for development: `python -m dev.manage --help`."""

import argparse

from alembic import command
from alembic.script import ScriptDirectory
from sqlalchemy import select
from tzlocal import get_localzone_name

from belfry.accounts.models import User
from dev.accounts import AccountProfile, create_verified_user
from dev.databases import (
    create_alembic_config,
    create_temporary_instance,
    delete_instance_data,
    prepare_database,
)
from dev.runtime import runtime, settings
from dev.seeding import seed_account


def seed_empty_database() -> None:
    with runtime.begin_transaction() as transaction:
        if transaction.session.scalar(select(User.id).limit(1)) is None:
            user = create_verified_user(transaction, AccountProfile(time_zone=get_localzone_name()))
            seed_account(transaction, user)


def generate_migration(message: str) -> None:
    with create_temporary_instance("belfry_migration") as settings:
        config = create_alembic_config(settings)
        revision_number = int(ScriptDirectory.from_config(config).get_current_head() or 0) + 1
        command.revision(config, message, autogenerate=True, rev_id=f"{revision_number:04}")


def main() -> None:
    parser = argparse.ArgumentParser()
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("prepare", help="create, migrate and seed the development database")
    commands.add_parser("drop", help="delete the development database, Redis keys and files")
    commands.add_parser("revision", help="generate a migration from the models").add_argument("message")
    arguments = parser.parse_args()

    match arguments.command:
        case "prepare":
            prepare_database(settings)
            seed_empty_database()
        case "drop":
            delete_instance_data(settings)
        case "revision":
            generate_migration(arguments.message)


if __name__ == "__main__":
    main()
