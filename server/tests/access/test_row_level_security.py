"""Raw SQL as the restricted role, which bypasses every check in the Python services."""

from uuid import uuid4

import pytest
from psycopg.errors import ForeignKeyViolation, InsufficientPrivilege
from sqlalchemy import insert, text
from sqlalchemy.exc import DBAPIError

from tests import factories
from trenchlog.database import open_privileged_session, open_user_session
from trenchlog.models import Weld, WeldHistoryEntry

PROJECT_TABLES = {
    "projects": "id",
    "memberships": "project_id",
    "components": "project_id",
    "welds": "project_id",
    "photos": "project_id",
    "weld_history": "project_id",
}
REVIEW_COLUMNS = {"status", "invalid_reason", "note"}
GENERATED_COLUMNS = {"outcome"}


@pytest.fixture(autouse=True)
def weld(project, manager):
    """Gives the project a row in every table."""
    row = factories.create_weld(project, manager)
    factories.create_photo(row)
    factories.save_row(
        WeldHistoryEntry(
            project_id=project.id, weld_id=row.id, actor_id=manager.id, kind="note", text="Note"
        )
    )
    return row


def count_rows(account, statement, **parameters):
    with open_user_session(account.id) as session:
        return session.execute(text(statement), parameters).rowcount


def get_refusal(account, statement, **parameters):
    with open_user_session(account.id) as session, pytest.raises(DBAPIError) as refusal:
        session.execute(text(statement) if isinstance(statement, str) else statement, parameters)
    return type(refusal.value.orig)


def build_weld_insert(weld, **overrides):
    names = set(Weld.__table__.columns.keys()) - GENERATED_COLUMNS
    values = {name: getattr(weld, name) for name in names}
    return insert(Weld).values({**values, "id": uuid4(), "unit_weld_no": 0, **overrides})


def test_every_table_has_row_level_security():
    statement = text(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity"
    )

    with open_privileged_session() as session:
        assert session.scalars(statement).all() == ["alembic_version"]


@pytest.mark.parametrize(("table_name", "column_name"), PROJECT_TABLES.items())
def test_only_members_read_a_projects_rows(project, manager, outsider, table_name, column_name):
    statement = f"SELECT * FROM {table_name} WHERE {column_name} = :id"

    assert count_rows(manager, statement, id=project.id) == 1
    assert count_rows(outsider, statement, id=project.id) == 0


def test_outsider_reads_only_their_own_user(outsider):
    assert count_rows(outsider, "SELECT * FROM users") == 1


@pytest.mark.parametrize("table_name", ["auth_sessions", "sign_in_codes", "project_participants"])
def test_internal_table_is_unreadable(manager, table_name):
    assert get_refusal(manager, f"SELECT * FROM {table_name}") is InsufficientPrivilege


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE projects SET name = 'Changed' WHERE id = :id",
        "UPDATE memberships SET role = 'viewer' WHERE project_id = :id AND role = 'welder'",
        "DELETE FROM memberships WHERE project_id = :id AND role = 'welder'",
        "UPDATE welds SET note = 'Changed' WHERE project_id = :id",
    ],
)
@pytest.mark.usefixtures("welder")
def test_outsider_changes_no_row(project, manager, outsider, statement):
    assert count_rows(manager, statement, id=project.id) == 1
    assert count_rows(outsider, statement, id=project.id) == 0


@pytest.mark.parametrize(
    "statement",
    [
        "INSERT INTO memberships VALUES (:id, current_user_id(), 'manager', now())",
        "INSERT INTO components VALUES (:id, gen_random_uuid(), '1', 'tee', 1, 'A', now())",
        "INSERT INTO photos VALUES (gen_random_uuid(), :id, :weld_id, '', '', 1, 1, now(), now())",
        "INSERT INTO weld_history "
        "VALUES (gen_random_uuid(), :id, :weld_id, current_user_id(), 'note', 'Text', now())",
    ],
)
def test_outsider_inserts_no_row(project, weld, outsider, statement):
    refusal = get_refusal(outsider, statement, id=project.id, weld_id=weld.id)

    assert refusal is InsufficientPrivilege


def test_outsider_inserts_no_weld(weld, outsider):
    statement = build_weld_insert(weld, welder_id=outsider.id)

    assert get_refusal(outsider, statement) is InsufficientPrivilege


def test_welder_cannot_record_under_another_name(weld, welder):
    assert get_refusal(welder, build_weld_insert(weld)) is InsufficientPrivilege


def test_weld_cannot_reference_another_projects_component(weld, outsider):
    own_project = factories.create_project(outsider)
    statement = build_weld_insert(weld, project_id=own_project.id, welder_id=outsider.id)

    assert get_refusal(outsider, statement) is ForeignKeyViolation


def test_removed_creator_cannot_rejoin(project, manager):
    factories.remove_member(project, manager)
    statement = "INSERT INTO memberships VALUES (:id, current_user_id(), 'manager', now())"

    assert get_refusal(manager, statement, id=project.id) is InsufficientPrivilege


def test_manager_cannot_update_a_captured_column(manager):
    names = set(Weld.__table__.columns.keys()) - REVIEW_COLUMNS - GENERATED_COLUMNS

    refusals = {name: get_refusal(manager, f"UPDATE welds SET {name} = {name}") for name in names}

    assert refusals == dict.fromkeys(names, InsufficientPrivilege)


@pytest.mark.parametrize("table_name", sorted(PROJECT_TABLES.keys() - {"memberships"}))
@pytest.mark.parametrize("command", ["DELETE FROM", "TRUNCATE"])
def test_manager_cannot_delete_records(manager, command, table_name):
    assert get_refusal(manager, f"{command} {table_name}") is InsufficientPrivilege


def test_restriction_is_renewed_after_a_commit(outsider):
    with open_user_session(outsider.id) as session:
        session.execute(text("SELECT 1"))
        session.commit()

        identity = session.execute(text("SELECT current_user, current_user_id()")).one()

    assert identity == ("trenchlog_app", outsider.id)


def test_identity_does_not_outlive_the_transaction(manager):
    with open_user_session(manager.id) as session:
        connection = session.connection()
        connection.execute(text("COMMIT"))

        role, user_id = connection.execute(text("SELECT current_user, current_user_id()")).one()

    assert role != "trenchlog_app"
    assert user_id is None
