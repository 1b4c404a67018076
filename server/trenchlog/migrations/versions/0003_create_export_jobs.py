"""Create export jobs"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

# A user sees only their own jobs, in projects of any status. Only the worker updates a job.
ENFORCE_MEMBERSHIP = """
ALTER TABLE export_jobs ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON export_jobs TO trenchlog_app;
CREATE POLICY select_own ON export_jobs FOR SELECT TO trenchlog_app
USING (requested_by = current_user_id() AND project_id IN (SELECT list_project_ids()));
CREATE POLICY insert_own ON export_jobs FOR INSERT TO trenchlog_app
WITH CHECK (
    requested_by = current_user_id() AND project_id IN (SELECT list_project_ids())
    AND state = 'pending' AND file_key IS NULL
);
"""


def upgrade() -> None:
    op.create_table(
        "export_jobs",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("project_id", sa.Uuid(), sa.ForeignKey("projects.id"), nullable=False),
        sa.Column("requested_by", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("format", sa.String(20), nullable=False),
        sa.Column("delimiter", sa.Text()),
        sa.Column("from_date", sa.Date()),
        sa.Column("to_date", sa.Date()),
        sa.Column("result_filter", sa.String(20), nullable=False),
        sa.Column("include_photos", sa.Boolean(), nullable=False),
        sa.Column("language", sa.String(20), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("file_key", sa.Text()),
        sa.Column("state", sa.String(20), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("format IN ('csv', 'dsv', 'xls', 'pdf')", name="format"),
        sa.CheckConstraint("result_filter IN ('all', 'ok', 'failed')", name="result_filter"),
        sa.CheckConstraint("state IN ('pending', 'ready', 'failed')", name="state"),
    )
    op.execute(ENFORCE_MEMBERSHIP)


def downgrade() -> None:
    op.drop_table("export_jobs")
