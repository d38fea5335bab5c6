"""Changes which products a promotion covers. The caller holds the catalog lock."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import or_

from samplecase.catalog.models import Product
from samplecase.catalog.queries import find_promotions, is_in_categories, select_product_ids
from samplecase.database import db


def find_grouped_product_ids(
    company_id: UUID, *, category_ids: Sequence[UUID], tag_ids: Sequence[UUID]
) -> Sequence[UUID]:
    """Returns the products that are now in one of the categories or have one of the tags."""
    condition = or_(is_in_categories(company_id, category_ids), Product.tag_ids.overlap(tag_ids))
    query = select_product_ids(company_id, condition).order_by(Product.sort_name)
    return db.session.scalars(query).all()


def remove_from_promotions(company_id: UUID, product_ids: Collection[UUID]) -> None:
    removed_ids = set(product_ids)
    for promotion in find_promotions(company_id, removed_ids):
        promotion.product_ids = [
            product_id for product_id in promotion.product_ids if product_id not in removed_ids
        ]
