"""Add library folders"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

CREATE_FOLDERS_OF_DOCUMENTS = """
INSERT INTO folders (id, company_id, path)
SELECT gen_random_uuid(), company_id, path FROM (
  SELECT DISTINCT company_id, array_to_string(segments[1 : depth], '/') AS path
  FROM documents,
    string_to_array(folder, '/') AS segments,
    generate_series(1, cardinality(segments)) AS depth
  WHERE deleted_at IS NULL
) AS paths
"""


def upgrade() -> None:
    op.create_table(
        "folders",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("company_id", sa.Uuid, sa.ForeignKey("companies.id"), nullable=False),
        sa.Column("path", sa.Text, nullable=False),
    )
    op.create_index("ix_folders_company_id", "folders", ["company_id"])
    op.execute(CREATE_FOLDERS_OF_DOCUMENTS)


def downgrade() -> None:
    op.drop_table("folders")
