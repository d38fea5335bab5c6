"""Index the back office's counts"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

IS_NOT_DELETED = sa.text("deleted_at IS NULL")


def upgrade() -> None:
    op.drop_index("ix_products_category_id")
    op.drop_index("ix_products_company_id_sort_name")
    op.create_index(
        "ix_products_category_id_company_id",
        "products",
        ["category_id", "company_id"],
        postgresql_where=IS_NOT_DELETED,
    )
    op.create_index(
        "ix_products_company_id_sort_name_id",
        "products",
        ["company_id", "sort_name", "id"],
        postgresql_where=IS_NOT_DELETED,
    )
    op.create_index("ix_quotations_company_id_status", "quotations", ["company_id", "status"])
    op.create_index(
        "ix_quote_lines_quotation_id",
        "quote_lines",
        ["quotation_id"],
        postgresql_include=["product_id", "line_total"],
    )


def downgrade() -> None:
    op.drop_index("ix_quote_lines_quotation_id")
    op.drop_index("ix_quotations_company_id_status")
    op.drop_index("ix_products_company_id_sort_name_id")
    op.drop_index("ix_products_category_id_company_id")
    op.create_index("ix_products_company_id_sort_name", "products", ["company_id", "sort_name"])
    op.create_index("ix_products_category_id", "products", ["category_id"])
