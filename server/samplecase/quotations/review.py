"""Flags the differences between a submission and the current data. The signed prices stand."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from samplecase.accounts.models import User
from samplecase.catalog.models import Promotion, Sku
from samplecase.clients.models import Client
from samplecase.database import db, select_records
from samplecase.pricing import calculate_unit_price
from samplecase.quotations.schemas import QuotationSubmission, ReviewFlag, ReviewFlagType


def find_review_flags(
    submission: QuotationSubmission,
    skus: Mapping[UUID, Sku],
    client: Client,
    sender: User,
    reviewed_at: datetime,
) -> list[ReviewFlag]:
    promotion_query = select_records(Promotion, sender.company_id).where(
        Promotion.end_at > reviewed_at
    )
    product_ids_by_promotion = {
        promotion: set(promotion.product_ids) for promotion in db.session.scalars(promotion_query)
    }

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
        promotions = [
            promotion
            for promotion, product_ids in product_ids_by_promotion.items()
            if sku.product_id in product_ids
        ]
        price = calculate_unit_price(
            sku, promotions, qty=line.qty, currency=submission.currency, priced_at=reviewed_at
        )
        if price != line.unit_price:
            flags.append(
                ReviewFlag(
                    type=ReviewFlagType.PRICE_CHANGED, sku_id=sku.id, current_unit_price=price
                )
            )
    return flags
