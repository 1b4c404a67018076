"""Create the core tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("company", sa.Text(), nullable=True),
        sa.Column("can_create_projects", sa.Boolean(), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("site_address", sa.Text(), nullable=True),
        sa.Column("client_name", sa.Text(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("status", sa.String(20), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("status IN ('active', 'completed')", name=op.f("ck_projects_status")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_projects_created_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
    )
    op.create_table(
        "components",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=False),
        sa.Column("component_type", sa.String(20), nullable=False),
        sa.Column("diameter_mm", sa.Integer(), nullable=True),
        sa.Column("manufacturer_code", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "component_type IN ('coupler', 'tee', 'elbow', 'reducer', 'saddle', 'socket', "
            "'unknown')",
            name=op.f("ck_components_component_type"),
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_components_project_id")
        ),
        sa.PrimaryKeyConstraint("project_id", "id", name=op.f("pk_components")),
        sa.UniqueConstraint("project_id", "barcode", name=op.f("uq_components_project_id_barcode")),
    )
    op.create_table(
        "memberships",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.String(20), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "role IN ('manager', 'welder', 'viewer')", name=op.f("ck_memberships_role")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_memberships_project_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("project_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "project_participants",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_project_participants_project_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_project_participants_user_id")
        ),
        sa.PrimaryKeyConstraint("project_id", "user_id", name=op.f("pk_project_participants")),
    )
    op.create_table(
        "welds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("component_id", sa.Uuid(), nullable=False),
        sa.Column("welder_id", sa.Uuid(), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=False),
        sa.Column("component_type", sa.String(20), nullable=False),
        sa.Column("diameter_mm", sa.Integer(), nullable=True),
        sa.Column("manufacturer_code", sa.Text(), nullable=True),
        sa.Column("traceability_code", sa.Text(), nullable=True),
        sa.Column("unit_serial", sa.Text(), nullable=False),
        sa.Column("unit_weld_no", sa.BigInteger(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unit_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("nominal_voltage_v", sa.Double(), nullable=False),
        sa.Column("energy_kj", sa.Double(), nullable=True),
        sa.Column("ambient_temp_c", sa.Double(), nullable=True),
        sa.Column("cooling_time_s", sa.Integer(), nullable=True),
        sa.Column("result", sa.String(20), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("checklist_done", sa.Boolean(), nullable=False),
        sa.Column("is_record_selected", sa.Boolean(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("gps_accuracy_m", sa.Double(), nullable=True),
        sa.Column("photo_count", sa.Integer(), nullable=False),
        sa.Column("received_photo_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "status",
            sa.String(20),
            server_default="valid",
            nullable=False,
        ),
        sa.Column("invalid_reason", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "outcome",
            sa.String(20),
            sa.Computed(
                "CASE WHEN status = 'invalid' THEN 'invalid' ELSE result END", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'invalid') = (invalid_reason IS NOT NULL)", name=op.f("ck_welds_reason")
        ),
        sa.CheckConstraint(
            "component_type IN ('coupler', 'tee', 'elbow', 'reducer', 'saddle', 'socket', "
            "'unknown')",
            name=op.f("ck_welds_component_type"),
        ),
        sa.CheckConstraint("result IN ('ok', 'failed', 'aborted')", name=op.f("ck_welds_result")),
        sa.CheckConstraint("status IN ('valid', 'invalid')", name=op.f("ck_welds_status")),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_welds_position")),
        sa.CheckConstraint(
            "received_photo_count <= photo_count", name=op.f("ck_welds_photo_count")
        ),
        sa.ForeignKeyConstraint(
            ["project_id", "component_id"],
            ["components.project_id", "components.id"],
            name=op.f("fk_welds_project_id_component_id"),
        ),
        sa.ForeignKeyConstraint(["welder_id"], ["users.id"], name=op.f("fk_welds_welder_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_welds")),
        sa.UniqueConstraint("project_id", "id", name=op.f("uq_welds_project_id_id")),
        sa.UniqueConstraint(
            "project_id",
            "unit_serial",
            "unit_weld_no",
            "unit_started_at",
            name=op.f("uq_welds_project_id_unit_serial_unit_weld_no_unit_started_at"),
        ),
    )
    op.create_index(
        "ix_welds_component",
        "welds",
        ["project_id", "component_id"],
        unique=False,
        postgresql_include=["outcome", "traceability_code"],
    )
    op.create_index(
        "ix_welds_feed", "welds", ["project_id", "started_at", "id"], postgresql_include=["outcome"]
    )
    op.create_index(
        "ix_welds_no_position",
        "welds",
        ["project_id", "started_at", "id"],
        postgresql_where=sa.text("lat IS NULL"),
    )
    op.create_index(
        "ix_welds_not_ok",
        "welds",
        ["project_id", "started_at", "id"],
        unique=False,
        postgresql_where=sa.text("outcome <> 'ok'"),
    )
    op.create_index(
        "ix_welds_welder", "welds", ["project_id", "welder_id", "started_at", "id"], unique=False
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("weld_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id", "weld_id"],
            ["welds.project_id", "welds.id"],
            name=op.f("fk_photos_project_id_weld_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_weld_id"), "photos", ["weld_id"], unique=False)
    op.create_table(
        "weld_history",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("weld_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(20), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("kind IN ('note', 'invalidation')", name=op.f("ck_weld_history_kind")),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_weld_history_actor_id")),
        sa.ForeignKeyConstraint(
            ["project_id", "weld_id"],
            ["welds.project_id", "welds.id"],
            name=op.f("fk_weld_history_project_id_weld_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weld_history")),
    )
    op.create_index(op.f("ix_weld_history_weld_id"), "weld_history", ["weld_id"], unique=False)


def downgrade() -> None:
    for table_name in (
        "weld_history",
        "photos",
        "welds",
        "components",
        "project_participants",
        "memberships",
        "projects",
        "auth_sessions",
        "sign_in_codes",
        "users",
    ):
        op.drop_table(table_name)
