"""Flags the differences between a submission and the current data. The signed prices stand."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import defer

from samplecase.accounts.models import User
from samplecase.catalog.models import Promotion, Sku
from samplecase.clients.models import Client
from samplecase.database import db, select_records
from samplecase.pricing import calculate_unit_price
from samplecase.quotations.schemas import QuotationSubmission, ReviewFlag, ReviewFlagType


def load_promotions_by_product(
    company_id: UUID, product_ids: set[UUID], ending_after: datetime
) -> dict[UUID, list[Promotion]]:
    """Matches in SQL, because a promotion can list the whole catalog."""
    listed_id = func.unnest(Promotion.product_ids).column_valued(joins_implicitly=True)
    query = (
        select_records(Promotion, company_id)
        .add_columns(listed_id)
        .where(Promotion.end_at > ending_after, listed_id.in_(product_ids))
        .options(defer(Promotion.product_ids))
    )
    promotions: dict[UUID, list[Promotion]] = {product_id: [] for product_id in product_ids}
    for promotion, product_id in db.session.execute(query):
        promotions[product_id].append(promotion)
    return promotions


def find_review_flags(
    submission: QuotationSubmission,
    skus: Mapping[UUID, Sku],
    client: Client,
    sender: User,
    reviewed_at: datetime,
) -> list[ReviewFlag]:
    product_ids = {sku.product_id for sku in skus.values()}
    promotions = load_promotions_by_product(sender.company_id, product_ids, reviewed_at)

    flags = []
    if client.owner_id != sender.id:
        flags.append(
            ReviewFlag(type=ReviewFlagType.OWNER_CHANGED, sku_id=None, current_unit_price=None)
        )
    for line in submission.lines:
        sku = skus[line.sku_id]
        if sku.deleted_at or not sku.active:
            flags.append(
                ReviewFlag(type=ReviewFlagType.SKU_REMOVED, sku_id=sku.id, current_unit_price=None)
            )
            continue
        price = calculate_unit_price(
            sku,
            promotions[sku.product_id],
            qty=line.qty,
            currency=submission.currency,
            priced_at=reviewed_at,
        )
        if price != line.unit_price:
            flags.append(
                ReviewFlag(
                    type=ReviewFlagType.PRICE_CHANGED, sku_id=sku.id, current_unit_price=price
                )
            )
    return flags
