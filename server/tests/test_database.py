from sqlalchemy import func, select

from tests import factories
from trenchlog import database

TERMINATION_TIMEOUT_MS = 10_000


def test_pool_replaces_a_connection_that_the_server_closed(database_url, monkeypatch):
    monkeypatch.setattr(database, "PING_INTERVAL_S", 0)
    engine = database.create_database_engine(database_url)
    with engine.connect() as connection:
        closed_pid = connection.scalar(select(func.pg_backend_pid()))
    factories.execute_statement(
        select(func.pg_terminate_backend(closed_pid, TERMINATION_TIMEOUT_MS))
    )

    with engine.connect() as connection:
        pid = connection.scalar(select(func.pg_backend_pid()))
    engine.dispose()

    assert pid != closed_pid


def test_pinged_connection_still_runs_in_a_transaction(database_url, monkeypatch):
    monkeypatch.setattr(database, "PING_INTERVAL_S", 0)
    engine = database.create_database_engine(database_url)

    with engine.connect() as connection:
        transaction_ids = {connection.scalar(select(func.txid_current())) for _ in range(2)}
    engine.dispose()

    assert len(transaction_ids) == 1
