"""Finds a company's products, and the records that use them."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select

from samplecase.catalog.categories import find_subtree_ids
from samplecase.catalog.models import Product, Promotion, Sku
from samplecase.database import db, matches_any, select_records
from samplecase.queries import contains_terms, count_rows
from samplecase.quotations.models import QuoteLine


@dataclass(frozen=True)
class ProductUsage:
    quotation_count: int
    promotion_names: list[str]
    # Other products that list one of the products as related.
    referring_product_count: int


def matches_product_search(company_id: UUID, search: str) -> ColumnElement[bool]:
    """Matches names, codes, tags and pinyin by their parts, and a barcode as a whole."""
    barcode_query = select_records(Sku, company_id).where(Sku.barcode == search)
    return or_(
        contains_terms(Product.search_text, search),
        Product.id.in_(barcode_query.with_only_columns(Sku.product_id)),
    )


def is_in_categories(company_id: UUID, category_ids: Sequence[UUID]) -> ColumnElement[bool]:
    """Includes the products of subcategories."""
    return matches_any(Product.category_id, find_subtree_ids(company_id, category_ids))


def select_product_ids(company_id: UUID, condition: ColumnElement[bool]) -> Select[UUID]:
    return select_records(Product, company_id).where(condition).with_only_columns(Product.id)


def count_products_by_tag(company_id: UUID) -> dict[UUID, int]:
    tag_id = func.unnest(Product.tag_ids).label("tag_id")
    query = select_records(Product, company_id).with_only_columns(tag_id, func.count())
    return dict(db.session.execute(query.group_by("tag_id")).all())


def find_promotions(company_id: UUID, product_ids: Collection[UUID]) -> list[Promotion]:
    """Compares in Python, because PostgreSQL's array overlap takes quadratic time."""
    id_set = set(product_ids)
    promotions = db.session.scalars(select_records(Promotion, company_id).order_by(Promotion.name))
    return [promotion for promotion in promotions if not id_set.isdisjoint(promotion.product_ids)]


def find_product_usage(company_id: UUID, product_ids: Collection[UUID]) -> ProductUsage:
    id_set = set(product_ids)
    quotation_query = (
        select(QuoteLine.quotation_id).join(Sku).where(matches_any(Sku.product_id, id_set))
    )
    relation_query = (
        select_records(Product, company_id)
        .with_only_columns(Product.related_ids)
        .where(func.cardinality(Product.related_ids) > 0, ~matches_any(Product.id, id_set))
    )
    return ProductUsage(
        quotation_count=count_rows(quotation_query.distinct()),
        promotion_names=[promotion.name for promotion in find_promotions(company_id, id_set)],
        referring_product_count=sum(
            not id_set.isdisjoint(related_ids) for related_ids in db.session.scalars(relation_query)
        ),
    )
