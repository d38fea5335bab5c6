"""Flags the differences between a submission and the current data. The signed prices stand."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from samplecase.accounts.models import User
from samplecase.catalog.models import Promotion, Sku
from samplecase.clients.models import Client
from samplecase.database import db, matches_any, select_records
from samplecase.errors import ErrorCode, ServiceError
from samplecase.pricing import calculate_unit_price
from samplecase.quotations.schemas import QuotationSubmission, ReviewFlag, ReviewFlagType


class SkuNotFoundError(ServiceError):
    code = ErrorCode.SKU_NOT_FOUND


def load_skus(sku_ids: list[UUID], company_id: UUID) -> dict[UUID, Sku]:
    """Includes deleted SKUs, which a device that was offline may have quoted."""
    query = select(Sku).where(Sku.company_id == company_id, matches_any(Sku.id, sku_ids))
    skus = {sku.id: sku for sku in db.session.scalars(query)}
    for sku_id in sku_ids:
        if sku_id not in skus:
            raise SkuNotFoundError(f"sku_id={sku_id} was never in the catalog", skuId=str(sku_id))
    return skus


def find_review_flags(
    submission: QuotationSubmission, client: Client, sender: User, reviewed_at: datetime
) -> list[ReviewFlag]:
    skus = load_skus([line.sku_id for line in submission.lines], sender.company_id)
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
