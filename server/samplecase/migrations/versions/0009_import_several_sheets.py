"""Import several sheets"""

from alembic import op

revision = "0009"
down_revision = "0008"

# The key of the list that replaces sheet_name, by column of import_jobs.
LIST_KEYS = {"read_options": "sheet_names", "preview": "chosen_sheet_names"}


def upgrade() -> None:
    for column, key in LIST_KEYS.items():
        op.execute(f"""
            UPDATE import_jobs
            SET {column} = {column} - 'sheet_name' || jsonb_build_object(
                '{key}', array_remove(ARRAY[{column} ->> 'sheet_name'], NULL)
            )
            WHERE {column} ? 'sheet_name'
        """)


def downgrade() -> None:
    for column, key in LIST_KEYS.items():
        op.execute(f"""
            UPDATE import_jobs
            SET {column} = {column} - '{key}' || jsonb_build_object(
                'sheet_name', {column} -> '{key}' -> 0
            )
            WHERE {column} ? '{key}'
        """)
