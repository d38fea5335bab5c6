"""Builds quotation submissions as the app does, for the demo seed and the tests."""

import base64
from datetime import datetime
from decimal import Decimal

from samplecase.catalog.models import Sku
from samplecase.clients.models import Client
from samplecase.database import generate_id
from samplecase.media.models import get_media_url
from samplecase.pricing import calculate_line_total, calculate_total, find_base_price
from samplecase.quotations.schemas import (
    QuotationSubmission,
    QuoteLineSchema,
)
from samplecase.quotations.submission import build_client_snapshot


def build_quote_line(
    sku: Sku,
    *,
    qty: str = "1",
    currency: str = "USD",
    unit_price: str | None = None,
    line_discount_pct: str = "0",
    agreed_unit_price: str | None = None,
) -> QuoteLineSchema:
    """unit_price defaults to the SKU's price for qty, without promotions."""
    price = Decimal(unit_price) if unit_price else find_base_price(sku, Decimal(qty), currency)
    if price is None:
        raise ValueError(f"sku_code={sku.code} has no price in currency={currency}")
    agreed_price = Decimal(agreed_unit_price) if agreed_unit_price else None
    product = sku.product
    return QuoteLineSchema(
        sku_id=sku.id,
        code=sku.code,
        name=sku.name,
        product_name=product.name,
        variant_name=" / ".join(sku.combo.values()),
        secondary_name=product.secondary_name,
        unit=product.unit,
        image_url=get_media_url(product.image_ids[0]) if product.image_ids else None,
        qty=Decimal(qty),
        unit_price=price,
        line_discount_pct=Decimal(line_discount_pct),
        agreed_unit_price=agreed_price,
        line_total=calculate_line_total(
            qty=Decimal(qty),
            unit_price=price,
            line_discount_pct=Decimal(line_discount_pct),
            agreed_unit_price=agreed_price,
        ),
    )


def build_submission(
    client: Client,
    lines: list[QuoteLineSchema],
    *,
    number: str,
    signature_png: bytes,
    signed_at: datetime | None = None,
    currency: str = "USD",
    order_discount_pct: str = "0",
    copy_recipient_email: str | None = None,
) -> QuotationSubmission:
    company = client.owner.company
    subtotal = sum((line.line_total for line in lines), Decimal(0))
    return QuotationSubmission(
        id=generate_id(),
        number=number,
        client_id=client.id,
        client_snapshot=build_client_snapshot(client),
        currency=currency,
        lines=lines,
        order_discount_pct=Decimal(order_discount_pct),
        subtotal=subtotal,
        total=calculate_total(subtotal, Decimal(order_discount_pct)),
        terms=company.quotation_terms,
        signer_name=client.contact,
        signature_png=base64.b64encode(signature_png).decode(),
        signed_at=signed_at,
        copy_recipient_email=copy_recipient_email,
    )
