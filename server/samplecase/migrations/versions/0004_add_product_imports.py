"""Add product imports"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("company_id", sa.Uuid, sa.ForeignKey("companies.id"), nullable=False),
        sa.Column("creator_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("file_name", sa.Text),
        sa.Column("status", sa.String(20), nullable=False),
        sa.Column("read_options", JSONB, nullable=False),
        sa.Column("column_mapping", JSONB),
        sa.Column("preview", JSONB),
        sa.Column("report", JSONB),
        sa.Column("failure", JSONB),
        sa.Column("stage", sa.String(20)),
        sa.Column("completed_step_count", sa.Integer, nullable=False),
        sa.Column("step_count", sa.Integer, nullable=False),
        sa.Column(
            "queued_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    op.create_table(
        "saved_column_mappings",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("company_id", sa.Uuid, sa.ForeignKey("companies.id"), nullable=False),
        sa.Column("labels", ARRAY(sa.Text), nullable=False),
        sa.Column("mapping", JSONB, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("saved_column_mappings")
    op.drop_table("import_jobs")
