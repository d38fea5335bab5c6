"""Add derived quotation columns"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

FILL_LINES_JSON = """
UPDATE quotations SET lines_json = array_to_json(ARRAY(
  SELECT row_to_json(line) FROM quote_lines, LATERAL (
    SELECT sku_id AS "skuId", code, name, product_name AS "productName",
      variant_name AS "variantName", secondary_name AS "secondaryName", unit,
      image_url AS "imageUrl", note, qty::text, unit_price::text AS "unitPrice",
      line_discount_pct::text AS "lineDiscountPct", agreed_unit_price::text AS "agreedUnitPrice",
      line_total::text AS "lineTotal"
  ) AS line
  WHERE quotation_id = quotations.id
  ORDER BY line_index
))
"""
SEARCH_TEXT = (
    "lower(number || ' ' || coalesce(original_number, '') || ' ' || coalesce(tracking_number, '')"
    " || ' ' || (client_snapshot ->> 'name'))"
)


def upgrade() -> None:
    op.add_column("quote_lines", sa.Column("product_id", sa.Uuid))
    op.execute(
        "UPDATE quote_lines SET product_id = skus.product_id FROM skus WHERE skus.id = sku_id"
    )
    op.alter_column("quote_lines", "product_id", nullable=False)

    op.add_column(
        "quotations",
        sa.Column("search_text", sa.Text, sa.Computed(SEARCH_TEXT, persisted=True), nullable=False),
    )

    op.add_column("quotations", sa.Column("lines_json", sa.JSON))
    # Uncompressed, so that pg_column_size gives the size of the text.
    op.execute("ALTER TABLE quotations ALTER lines_json SET STORAGE EXTERNAL")
    # The pulled rows stay the same, so updated_at must not change.
    op.execute("ALTER TABLE quotations DISABLE TRIGGER set_updated_at")
    op.execute(FILL_LINES_JSON)
    op.execute("ALTER TABLE quotations ENABLE TRIGGER set_updated_at")
    op.alter_column("quotations", "lines_json", nullable=False)


def downgrade() -> None:
    op.drop_column("quotations", "lines_json")
    op.drop_column("quotations", "search_text")
    op.drop_column("quote_lines", "product_id")
