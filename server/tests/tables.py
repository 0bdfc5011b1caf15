from sqlalchemy import func, select

from belfry.entrypoints.models import METADATA


def count_rows(runtime, model):
    with runtime.begin_transaction() as transaction:
        return transaction.session.scalar(select(func.count()).select_from(model))


def dump_tables(engine):
    """Return the rows of every table in the format of COPY, by table name."""
    rows_by_table = {}
    with engine.begin() as connection:
        for table in METADATA.sorted_tables:
            with connection.connection.cursor().copy(f"COPY {table.name} TO STDOUT") as copy:
                rows_by_table[table.name] = b"".join(copy)
    return rows_by_table


def load_tables(engine, rows_by_table):
    with engine.begin() as connection:
        for table_name, rows in rows_by_table.items():
            with connection.connection.cursor().copy(f"COPY {table_name} FROM STDIN") as copy:
                copy.write(rows)
