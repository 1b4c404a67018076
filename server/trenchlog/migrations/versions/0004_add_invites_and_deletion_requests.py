"""Add invites, deletion requests, and the rules for teams and completed projects"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

# require_remaining_manager is volatile, so the query after its lock sees concurrent commits.
CREATE_FUNCTIONS = """
CREATE FUNCTION list_active_project_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 10 SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY SELECT project_id FROM memberships JOIN projects ON id = project_id
    WHERE user_id = current_user_id() AND status = 'active';
END $$;

CREATE FUNCTION lock_team(project_id uuid) RETURNS void LANGUAGE sql
RETURN pg_advisory_xact_lock(hashtextextended('team ' || project_id::text, 0));

CREATE FUNCTION has_other_manager(target_project_id uuid, excluded_user_id uuid) RETURNS boolean
LANGUAGE sql STABLE
RETURN EXISTS (
    SELECT FROM memberships JOIN users ON id = user_id
    WHERE project_id = target_project_id AND user_id <> excluded_user_id
        AND role = 'manager' AND deletion_requested_at IS NULL
);

CREATE FUNCTION require_remaining_manager() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF TG_OP = 'UPDATE' AND NEW.role = 'manager' THEN
        RETURN NULL;
    END IF;
    PERFORM lock_team(OLD.project_id);
    IF NOT has_other_manager(OLD.project_id, OLD.user_id) THEN
        RAISE check_violation USING MESSAGE = 'project ' || OLD.project_id || ' needs a manager';
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER require_remaining_manager AFTER UPDATE OR DELETE ON memberships
FOR EACH ROW WHEN (OLD.role = 'manager' AND current_user = 'trenchlog_app')
EXECUTE FUNCTION require_remaining_manager();
"""

IS_MANAGER = "project_id IN (SELECT list_managed_project_ids())"
IS_ACTIVE = "project_id IN (SELECT list_active_project_ids())"

# The restricted role has no privilege on deletion_requests. In WITH CHECK, a stable function
# still sees the project's previous status, so the only update of a completed project reopens it.
CREATE_POLICIES = f"""
ALTER TABLE invites ENABLE ROW LEVEL SECURITY;
ALTER TABLE deletion_requests ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (role, status, token_hash, invited_by, expires_at)
    ON invites TO trenchlog_app;

CREATE POLICY allow_select ON invites FOR SELECT TO trenchlog_app USING ({IS_MANAGER});
CREATE POLICY allow_insert ON invites FOR INSERT TO trenchlog_app
    WITH CHECK ({IS_MANAGER} AND {IS_ACTIVE} AND invited_by = current_user_id());
CREATE POLICY allow_update ON invites FOR UPDATE TO trenchlog_app
    USING ({IS_MANAGER} AND {IS_ACTIVE} AND status = 'pending')
    WITH CHECK (status IN ('pending', 'revoked'));

CREATE POLICY restrict_update ON memberships AS RESTRICTIVE FOR UPDATE TO trenchlog_app
    USING ({IS_ACTIVE});
CREATE POLICY restrict_delete ON memberships AS RESTRICTIVE FOR DELETE TO trenchlog_app
    USING ({IS_ACTIVE});
CREATE POLICY restrict_update ON projects AS RESTRICTIVE FOR UPDATE TO trenchlog_app
    USING (true) WITH CHECK (status = 'active' OR id IN (SELECT list_active_project_ids()));
"""


def upgrade() -> None:
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("role", sa.String(20), nullable=False),
        sa.Column("status", sa.String(20), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("invited_by", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("role IN ('welder', 'viewer')", name=op.f("ck_invites_role")),
        sa.CheckConstraint(
            "status IN ('pending', 'accepted', 'revoked')", name=op.f("ck_invites_status")
        ),
        sa.ForeignKeyConstraint(["invited_by"], ["users.id"], name=op.f("fk_invites_invited_by")),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_invites_project_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_invites_token_hash")),
    )
    op.create_index(op.f("ix_invites_email"), "invites", ["email"])
    op.create_index(
        "ix_invites_pending",
        "invites",
        ["project_id", "email"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state", sa.String(20), nullable=False),
        sa.CheckConstraint("state IN ('open', 'done')", name=op.f("ck_deletion_requests_state")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
        sa.UniqueConstraint("user_id", name=op.f("uq_deletion_requests_user_id")),
    )
    op.execute(CREATE_FUNCTIONS)
    op.execute(CREATE_POLICIES)


def downgrade() -> None:
    op.drop_table("deletion_requests")
    op.drop_table("invites")
    op.execute("""
        DROP FUNCTION require_remaining_manager, has_other_manager, lock_team,
            list_active_project_ids CASCADE
    """)
