"""Support the product list's filters"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0003"
down_revision = "0002"

FILL_PRICED_CURRENCIES = """
UPDATE products SET priced_currencies = ARRAY(
  SELECT currency FROM jsonb_object_keys(list_prices) AS currency
  WHERE NOT EXISTS (
    SELECT FROM skus
    WHERE product_id = products.id AND deleted_at IS NULL
      AND NOT prices @> jsonb_build_array(jsonb_build_object('currency', currency))
  )
  ORDER BY currency
)
"""


def upgrade() -> None:
    op.add_column("products", sa.Column("priced_currencies", ARRAY(sa.Text)))
    # Devices do not pull this column, so updated_at must not change.
    op.execute("ALTER TABLE products DISABLE TRIGGER set_updated_at")
    op.execute(FILL_PRICED_CURRENCIES)
    op.execute("ALTER TABLE products ENABLE TRIGGER set_updated_at")
    op.alter_column("products", "priced_currencies", nullable=False)
    op.create_index("ix_skus_company_id_barcode", "skus", ["company_id", "barcode"])


def downgrade() -> None:
    op.drop_index("ix_skus_company_id_barcode")
    op.drop_column("products", "priced_currencies")
