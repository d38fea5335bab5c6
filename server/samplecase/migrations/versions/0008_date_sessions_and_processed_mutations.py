"""Date sessions and processed mutations"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

COLUMN_NAMES_BY_TABLE = {"device_sessions": "renewed_at", "processed_mutations": "created_at"}


def upgrade() -> None:
    # An existing row may be in use, so its retention period starts now.
    for table_name, column_name in COLUMN_NAMES_BY_TABLE.items():
        column = sa.Column(
            column_name, sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        )
        op.add_column(table_name, column)


def downgrade() -> None:
    for table_name, column_name in COLUMN_NAMES_BY_TABLE.items():
        op.drop_column(table_name, column_name)
