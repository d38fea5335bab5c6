from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from samplecase.database import Base, db
from samplecase.json_column import TypedJson


def render_item(item_type: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Renders TypedJson as plain JSONB, so that migrations do not import the application."""
    if item_type == "type" and isinstance(item, TypedJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
