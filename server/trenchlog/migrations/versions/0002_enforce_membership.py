"""Enforce membership with a restricted role and row-level security"""

from alembic import op

revision = "0002"
down_revision = "0001"

TABLES = (
    "users",
    "sign_in_codes",
    "auth_sessions",
    "projects",
    "memberships",
    "project_participants",
    "components",
    "welds",
    "photos",
    "weld_history",
)

# A role belongs to the cluster, so another database may have created it or be creating it now.
CREATE_ROLE = """
DO $$
BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'trenchlog_app') THEN
        BEGIN
            CREATE ROLE trenchlog_app NOLOGIN;
        EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
        END;
    END IF;
    IF NOT pg_has_role('trenchlog_app', 'USAGE') THEN
        GRANT trenchlog_app TO CURRENT_USER;
    END IF;
END $$
"""

# Policies call the list functions as `IN (SELECT ...)`, which runs once per statement rather
# than once per row. SECURITY DEFINER prevents recursion into the policies on memberships, and
# PL/pgSQL caches the query plan.
CREATE_FUNCTIONS = """
CREATE FUNCTION current_user_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('trenchlog.user_id', true), '')::uuid;

CREATE FUNCTION list_project_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 10 SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY SELECT project_id FROM memberships WHERE user_id = current_user_id();
END $$;

CREATE FUNCTION list_managed_project_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 10 SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY SELECT project_id FROM memberships
    WHERE user_id = current_user_id() AND role = 'manager';
END $$;

CREATE FUNCTION list_weldable_project_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 10 SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY SELECT project_id FROM memberships JOIN projects ON id = project_id
    WHERE user_id = current_user_id() AND role <> 'viewer' AND status = 'active';
END $$;

CREATE FUNCTION list_visible_user_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 50 SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY SELECT others.user_id
    FROM memberships AS own JOIN project_participants AS others USING (project_id)
    WHERE own.user_id = current_user_id();
END $$;

CREATE FUNCTION is_own_new_project(candidate_id uuid) RETURNS boolean
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT EXISTS (SELECT FROM projects WHERE id = candidate_id AND created_by = current_user_id())
        AND NOT EXISTS (SELECT FROM project_participants WHERE project_id = candidate_id)
$$;

CREATE FUNCTION record_participant() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO project_participants (project_id, user_id) VALUES (NEW.project_id, NEW.user_id)
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;
CREATE TRIGGER record_participant AFTER INSERT ON memberships
FOR EACH ROW EXECUTE FUNCTION record_participant();

CREATE FUNCTION count_received_photo() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE welds SET received_photo_count = received_photo_count + 1 WHERE id = NEW.weld_id;
    RETURN NULL;
END $$;
CREATE TRIGGER count_received_photo AFTER INSERT ON photos
FOR EACH ROW EXECUTE FUNCTION count_received_photo();
"""

# The column lists make captured values immutable, and only memberships can be deleted.
GRANT_PRIVILEGES = """
GRANT USAGE ON SCHEMA public TO trenchlog_app;
GRANT SELECT, UPDATE (display_name, company, can_create_projects) ON users TO trenchlog_app;
GRANT SELECT, INSERT,
    UPDATE (name, site_address, client_name, start_date, notes, status, completed_at)
    ON projects TO trenchlog_app;
GRANT SELECT, INSERT, UPDATE (role), DELETE ON memberships TO trenchlog_app;
GRANT SELECT, INSERT, UPDATE (status, invalid_reason, note) ON welds TO trenchlog_app;
GRANT SELECT, INSERT ON components, photos, weld_history TO trenchlog_app;
"""

IS_MEMBER = "project_id IN (SELECT list_project_ids())"
IS_MANAGER = "project_id IN (SELECT list_managed_project_ids())"
CAN_WELD = "project_id IN (SELECT list_weldable_project_ids())"

POLICIES = {
    "users": {
        "SELECT": "USING (id = current_user_id() OR id IN (SELECT list_visible_user_ids()))",
        "UPDATE": "USING (id = current_user_id())",
    },
    "projects": {
        "SELECT": "USING (id IN (SELECT list_project_ids()))",
        "INSERT": "WITH CHECK (created_by = current_user_id())",
        "UPDATE": "USING (id IN (SELECT list_managed_project_ids()))",
    },
    "memberships": {
        "SELECT": f"USING ({IS_MEMBER})",
        "INSERT": """WITH CHECK (
            user_id = current_user_id() AND role = 'manager' AND is_own_new_project(project_id)
        )""",
        "UPDATE": f"USING ({IS_MANAGER})",
        "DELETE": f"USING (user_id = current_user_id() OR {IS_MANAGER})",
    },
    "components": {
        "SELECT": f"USING ({IS_MEMBER})",
        "INSERT": f"WITH CHECK ({CAN_WELD})",
    },
    "welds": {
        "SELECT": f"USING ({IS_MEMBER})",
        "INSERT": f"""WITH CHECK (
            {CAN_WELD} AND welder_id = current_user_id()
            AND status = 'valid' AND note IS NULL AND received_photo_count = 0
        )""",
        "UPDATE": f"USING ({IS_MANAGER} AND {CAN_WELD})",
    },
    "photos": {
        "SELECT": f"USING ({IS_MEMBER})",
        "INSERT": f"""WITH CHECK (
            {CAN_WELD}
            AND current_user_id() = (SELECT welder_id FROM welds WHERE welds.id = photos.weld_id)
        )""",
    },
    "weld_history": {
        "SELECT": f"USING ({IS_MEMBER})",
        "INSERT": f"WITH CHECK ({IS_MANAGER} AND {CAN_WELD} AND actor_id = current_user_id())",
    },
}


def upgrade() -> None:
    op.execute(CREATE_ROLE)
    op.execute(CREATE_FUNCTIONS)
    op.execute(GRANT_PRIVILEGES)
    for table_name in TABLES:
        op.execute(f"ALTER TABLE {table_name} ENABLE ROW LEVEL SECURITY")
    for table_name, policies in POLICIES.items():
        for command, clause in policies.items():
            op.execute(
                f"CREATE POLICY allow_{command.lower()} ON {table_name} "
                f"FOR {command} TO trenchlog_app {clause}"
            )


def downgrade() -> None:
    for table_name, policies in POLICIES.items():
        for command in policies:
            op.execute(f"DROP POLICY allow_{command.lower()} ON {table_name}")
    for table_name in TABLES:
        op.execute(f"ALTER TABLE {table_name} DISABLE ROW LEVEL SECURITY")
        op.execute(f"REVOKE ALL ON {table_name} FROM trenchlog_app")
    op.execute("""
        DROP FUNCTION count_received_photo, record_participant, is_own_new_project,
            list_visible_user_ids, list_weldable_project_ids, list_managed_project_ids,
            list_project_ids, current_user_id CASCADE
    """)
