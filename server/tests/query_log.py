from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_queries(runtime):
    """Yield the list of the SQL statements that run within the block."""
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(runtime.engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(runtime.engine, "before_cursor_execute", record_statement)
