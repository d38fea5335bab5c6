from collections import defaultdict
from datetime import datetime, time, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from dev.seed.demo_files import DEMO_DIRECTORY, read_demo_json, store_demo_images
from samplecase.accounts.models import Company
from samplecase.catalog.categories import create_category
from samplecase.catalog.drafts import ProductDraft, SkuDraft
from samplecase.catalog.models import Promotion
from samplecase.catalog.schemas import Price, PromotionType
from samplecase.catalog.services import save_products
from samplecase.catalog.tags import create_tag
from samplecase.database import db, generate_id
from samplecase.documents.services import create_document, store_document_file


def seed_documents(company: Company) -> dict[str, list[UUID]]:
    """Returns the attached documents' ids by product code."""
    attachment_ids = defaultdict(list)
    for entry in read_demo_json("company.json")["documents"]:
        with (DEMO_DIRECTORY / "documents" / entry["fileName"]).open("rb") as stream:
            file = store_document_file(company.id, stream, entry["fileName"])
        document = create_document(file, folder=entry["folder"], title=entry["title"])
        for product_code in entry.get("productCodes", []):
            attachment_ids[product_code].append(document.id)
    return attachment_ids


def seed_categories(company: Company, entries: list[Any]) -> dict[str, UUID]:
    category_ids: dict[str, UUID] = {}
    for entry in entries:
        parent_id = category_ids.get(entry["parentCode"])
        category_ids[entry["code"]] = create_category(
            company.id, name=entry["name"], parent_id=parent_id
        ).id
    return category_ids


def seed_promotions(company: Company, product_ids: dict[str, UUID]) -> None:
    time_zone = ZoneInfo(company.time_zone)
    midnight = datetime.combine(datetime.now(time_zone).date(), time.min, time_zone)
    db.session.add_all(
        Promotion(
            company_id=company.id,
            name=entry["name"],
            product_ids=[product_ids[code] for code in entry["productCodes"]],
            type=PromotionType(entry["type"]),
            value=Decimal(entry["value"]),
            currency=entry.get("currency"),
            start_at=midnight + timedelta(days=entry["startsInDays"]),
            end_at=midnight + timedelta(days=entry["endsInDays"]),
        )
        for entry in read_demo_json("company.json")["promotions"]
    )


def build_sku_draft(entry: Any, product_name: str) -> SkuDraft:
    return SkuDraft(
        code=entry["code"],
        name=" ".join([product_name, *entry["combo"].values()]),
        combo=entry["combo"],
        barcode=entry["barcode"],
        prices=[
            Price(currency=currency, amount=amount) for currency, amount in entry["prices"].items()
        ],
        range_prices=entry["rangePrices"],
    )


def seed_catalog(company: Company) -> None:
    catalog = read_demo_json("catalog.json")
    category_ids = seed_categories(company, catalog["categories"])
    attachment_ids = seed_documents(company)
    tag_ids = {
        entry["name"]: create_tag(company.id, name=entry["name"], color=entry["color"]).id
        for entry in catalog["tags"]
    }
    product_ids = {entry["code"]: generate_id() for entry in catalog["products"]}
    drafts = [
        ProductDraft(
            id=product_ids[entry["code"]],
            category_id=category_ids[entry["categoryCode"]],
            code=entry["code"],
            name=entry["name"],
            secondary_name=entry["nameZh"],
            description=entry["description"],
            unit=entry["unit"],
            min_batch=entry["minBatch"],
            image_ids=store_demo_images(company.id, entry["images"]),
            tag_ids=[tag_ids[name] for name in entry["tags"]],
            related_ids=[product_ids[code] for code in entry["relatedCodes"]],
            attachment_ids=attachment_ids.get(entry["code"], []),
            attributes=entry["attributes"],
            skus=[build_sku_draft(sku, entry["name"]) for sku in entry["skus"]],
        )
        for entry in catalog["products"]
    ]
    save_products(company.id, drafts)
    seed_promotions(company, product_ids)
