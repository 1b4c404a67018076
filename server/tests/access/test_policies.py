"""The role rules in raw SQL as the restricted role, with no Python check in between."""

import pytest
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests import factories
from tests.access.scenario import CALLERS, Scenario
from trenchlog.database import open_privileged_session, open_user_session
from trenchlog.models import WeldHistoryEntry
from trenchlog.projects.models import ProjectStatus

NOBODY = set()
MANAGERS = {"manager"}
WELDERS = {"manager", "welder"}
MEMBERS = {"manager", "welder", "viewer"}

INSERT_WELD = """
    INSERT INTO welds (id, project_id, component_id, welder_id, barcode, component_type,
        unit_serial, unit_weld_no, started_at, unit_started_at, duration_s, nominal_voltage_v,
        result, checklist_done, is_record_selected, photo_count, created_at)
    VALUES (gen_random_uuid(), :project_id, :component_id, :user_id, 'code', 'tee',
        'EF-1', 1, now(), now(), 60, 40, 'ok', true, false, 1, now())"""
INSERT_COMPONENT = """
    INSERT INTO components (project_id, id, barcode, component_type, created_at)
    VALUES (:project_id, gen_random_uuid(), 'code', 'tee', now())"""
INSERT_PHOTO = """
    INSERT INTO photos (id, project_id, weld_id, storage_key, sha256, width, height, taken_at,
        created_at)
    VALUES (gen_random_uuid(), :project_id, :weld_id, 'key', 'hash', 1, 1, now(), now())"""
INSERT_NOTE = """
    INSERT INTO weld_history (id, project_id, weld_id, actor_id, kind, text, created_at)
    VALUES (gen_random_uuid(), :project_id, :weld_id, :user_id, 'note', 'Checked', now())"""
INSERT_INVITE = """
    INSERT INTO invites (id, project_id, email, role, status, token_hash, invited_by, expires_at,
        created_at)
    VALUES (gen_random_uuid(), :project_id, 'new@example.com', 'viewer', 'pending',
        gen_random_uuid(), :user_id, now(), now())"""
INSERT_EXPORT = """
    INSERT INTO export_jobs (id, project_id, requested_by, format, result_filter, include_photos,
        language, file_name, state, progress, deadline_at, created_at)
    VALUES (gen_random_uuid(), :project_id, :user_id, 'csv', 'all', false,
        'en', 'welds.csv', 'pending', 0, now(), now())"""
INSERT_MEMBER = """
    INSERT INTO memberships (project_id, user_id, role, added_at)
    VALUES (:project_id, :non_member_id, 'viewer', now())"""
IN_PROJECT = "WHERE project_id = :project_id"
OTHER_MEMBER = f"{IN_PROJECT} AND user_id = :other_member_id"
OWN_MEMBERSHIP = f"{IN_PROJECT} AND user_id = :user_id"

# Each value: the statement, who can run it in an active project, and who in a completed one.
STATEMENT_TABLE = {
    "read project": ("SELECT FROM projects WHERE id = :project_id", MEMBERS, MEMBERS),
    "read members": (f"SELECT FROM memberships {IN_PROJECT}", MEMBERS, MEMBERS),
    "read a member's profile": ("SELECT FROM users WHERE id = :other_member_id", MEMBERS, MEMBERS),
    "read welds": (f"SELECT FROM welds {IN_PROJECT}", MEMBERS, MEMBERS),
    "read components": (f"SELECT FROM components {IN_PROJECT}", MEMBERS, MEMBERS),
    "read photos": (f"SELECT FROM photos {IN_PROJECT}", MEMBERS, MEMBERS),
    "read history": (f"SELECT FROM weld_history {IN_PROJECT}", MEMBERS, MEMBERS),
    "read invites": (f"SELECT FROM invites {IN_PROJECT}", MANAGERS, MANAGERS),
    "read deletion requests": ("SELECT 1 FROM deletion_requests", NOBODY, NOBODY),
    "export": (INSERT_EXPORT, MEMBERS, MEMBERS),
    "add component": (INSERT_COMPONENT, WELDERS, NOBODY),
    "add weld": (INSERT_WELD, WELDERS, NOBODY),
    "add photo": (INSERT_PHOTO, WELDERS, NOBODY),
    "add note": (INSERT_NOTE, MANAGERS, NOBODY),
    "invalidate weld": (
        "UPDATE welds SET status = 'invalid', invalid_reason = 'Wet' WHERE id = :weld_id",
        MANAGERS,
        NOBODY,
    ),
    "delete weld": ("DELETE FROM welds WHERE id = :weld_id", NOBODY, NOBODY),
    "edit project": ("UPDATE projects SET name = 'New' WHERE id = :project_id", MANAGERS, NOBODY),
    "complete": (
        "UPDATE projects SET status = 'completed' WHERE id = :project_id",
        MANAGERS,
        NOBODY,
    ),
    "reopen": ("UPDATE projects SET status = 'active' WHERE id = :project_id", MANAGERS, MANAGERS),
    "invite": (INSERT_INVITE, MANAGERS, NOBODY),
    "revoke invite": (f"UPDATE invites SET status = 'revoked' {IN_PROJECT}", MANAGERS, NOBODY),
    "accept for another": (f"UPDATE invites SET status = 'accepted' {IN_PROJECT}", NOBODY, NOBODY),
    "add member without invite": (INSERT_MEMBER, NOBODY, NOBODY),
    "change role": (f"UPDATE memberships SET role = 'viewer' {OTHER_MEMBER}", MANAGERS, NOBODY),
    "promote self": (f"UPDATE memberships SET role = 'manager' {OWN_MEMBERSHIP}", MANAGERS, NOBODY),
    "remove member": (f"DELETE FROM memberships {OTHER_MEMBER}", MANAGERS, NOBODY),
    "leave": (f"DELETE FROM memberships {OWN_MEMBERSHIP}", MEMBERS, NOBODY),
    "rename a member": (
        "UPDATE users SET display_name = 'New' WHERE id = :other_member_id",
        NOBODY,
        NOBODY,
    ),
}


def create_rows(scenario):
    """Give the project a row in every table, and return the statements' parameters."""
    weld = scenario.weld
    factories.create_photo(weld)
    factories.create_invite(scenario.project)
    factories.save_row(
        WeldHistoryEntry(
            project_id=weld.project_id,
            weld_id=weld.id,
            actor_id=scenario.owner.id,
            kind="note",
            text="Note",
        )
    )
    return {
        "project_id": scenario.project.id,
        "user_id": scenario.account.id,
        "other_member_id": scenario.other_member.id,
        "non_member_id": factories.create_account().id,
        "weld_id": weld.id,
        "component_id": weld.component_id,
    }


def open_session(scenario):
    if not scenario.is_anonymous:
        return open_user_session(scenario.account.id)
    session = open_privileged_session()
    session.execute(text("SET LOCAL ROLE trenchlog_app"))
    return session


def is_permitted(scenario, statement, parameters):
    """Run `statement` in a transaction that is rolled back."""
    with open_session(scenario) as session:
        try:
            return session.execute(text(statement), parameters).rowcount > 0
        except DBAPIError as error:
            if isinstance(error.orig, InsufficientPrivilege):
                return False
            raise


@pytest.fixture(scope="module", params=ProjectStatus)
def status(request):
    return request.param


@pytest.fixture(scope="module")
def scenarios(status):
    by_caller = {caller: Scenario(caller, status) for caller in CALLERS}
    return {caller: (scenario, create_rows(scenario)) for caller, scenario in by_caller.items()}


@pytest.mark.parametrize("action", STATEMENT_TABLE)
def test_statement_follows_its_rule(scenarios, status, action):
    statement, when_active, when_completed = STATEMENT_TABLE[action]

    permitted_callers = {
        caller
        for caller, (scenario, parameters) in scenarios.items()
        if is_permitted(scenario, statement, parameters)
    }

    assert permitted_callers == (when_active if status is ProjectStatus.ACTIVE else when_completed)
