"""create_* stores and commits a record; build_* returns a value. Defaults fill the other fields."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal
from io import BytesIO
from itertools import count

from flask import current_app
from PIL import Image

from dev import submissions
from dev.submissions import build_quote_line
from samplecase.accounts import services as account_services
from samplecase.accounts.authentication import start_session
from samplecase.accounts.schemas import Role
from samplecase.catalog import categories, tags
from samplecase.catalog import services as catalog_services
from samplecase.catalog.drafts import ProductDraft, SkuDraft
from samplecase.catalog.models import Product, Promotion
from samplecase.catalog.schemas import PromotionType
from samplecase.clients import services as client_services
from samplecase.clients.schemas import ClientFieldValues
from samplecase.database import db
from samplecase.documents import services as document_services
from samplecase.media.services import prepare_image, save_media
from samplecase.quotations.services import attach_pdf
from samplecase.quotations.submission import submit_quotation
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup

PASSWORD = "correct-password"
PDF_BYTES = b"%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n"
VIDEO_BYTES = b"\0\0\0\x10ftypisom\0\0\0\1"
OPEN_XML_BYTES = b"PK\3\4 archive"

sequence = count(1)


def commit_record(record):
    db.session.commit()
    return record


def update_record(record, **values):
    """Sets columns of a company or of any of its records, bypassing the service functions."""
    lock_sync_groups(getattr(record, "company_id", record.id), *SyncGroup)
    for name, value in values.items():
        setattr(record, name, value)
    return commit_record(record)


def create_company(*, name=None, base_currency="USD", **values):
    company = account_services.create_company(
        name=name or f"Company {next(sequence)}", base_currency=base_currency
    )
    return update_record(company, **values)


def create_salesperson(company, **values):
    number = next(sequence)
    defaults = {
        "email": f"user{number}@example.com",
        "name": f"User {number}",
        "role": Role.SALESPERSON,
        "owner_code": f"U{number}",
        "password": PASSWORD,
    }
    return commit_record(account_services.create_user(company, **defaults | values))


def create_admin(company, **values):
    return create_salesperson(company, role=Role.ADMIN, **values)


def create_api_client(user):
    http_client = current_app.test_client()
    http_client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {start_session(user).access_token}"
    return commit_record(http_client)


def build_image_bytes(*, size=(40, 30), color="teal", mode="RGB", image_format="PNG", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def create_image(company, **image_options):
    image = prepare_image(company.id, BytesIO(build_image_bytes(**image_options)))
    return commit_record(save_media(company.id, [image])[0])


def build_pdf_bytes(page_colors):
    first_page, *other_pages = [Image.new("RGB", (200, 100), color) for color in page_colors]
    output = BytesIO()
    first_page.save(output, "PDF", save_all=True, append_images=other_pages)
    return output.getvalue()


def create_document(company, *, content=PDF_BYTES, file_name="Price list.pdf", **values):
    file = document_services.store_document_file(company.id, BytesIO(content), file_name)
    return commit_record(document_services.create_document(file, **values))


def replace_document_file(document, content):
    document_services.replace_document_file(
        document.id, BytesIO(content), file_name="New.pdf", company_id=document.company_id
    )
    db.session.commit()


def create_category(company, *, name="Mugs", parent=None):
    parent_id = parent.id if parent else None
    return commit_record(categories.create_category(company.id, name=name, parent_id=parent_id))


def create_tag(company, *, name="Bestseller"):
    return commit_record(tags.create_tag(company.id, name=name))


def build_sku_draft(*, price="10.00", **values):
    defaults = {
        "code": f"SKU-{next(sequence)}",
        "name": "Standard",
        "prices": [{"currency": "USD", "amount": price}],
    }
    return SkuDraft(**defaults | values)


def build_product_draft(**values):
    defaults = {"code": f"P-{next(sequence)}", "name": "Everyday Mug", "skus": [build_sku_draft()]}
    return ProductDraft(**defaults | values)


def create_product(company, **values):
    draft = build_product_draft(**values)
    catalog_services.save_products(company.id, [draft])
    return commit_record(db.session.get(Product, draft.id))


def update_product(product, **values):
    draft = catalog_services.load_product_draft(product).model_copy(update=values)
    catalog_services.save_products(product.company_id, [draft])
    return commit_record(product)


def create_sku(company, **values):
    return create_product(company, skus=[build_sku_draft(**values)]).skus[0]


def create_promotion(company, *, products=(), **values):
    now = datetime.now(UTC)
    defaults = {
        "name": "Spring offer",
        "product_ids": [product.id for product in products],
        "type": PromotionType.PERCENT,
        "value": Decimal(10),
        "start_at": now - timedelta(days=1),
        "end_at": now + timedelta(days=1),
    }
    lock_sync_groups(company.id, SyncGroup.CATALOG)
    promotion = Promotion(company_id=company.id, **defaults | values)
    db.session.add(promotion)
    return commit_record(promotion)


def create_client(owner, *, hidden_keys=(), **values):
    defaults = {
        "name": "Nordlicht Living",
        "contact": "Marta Keller",
        "important": False,
        "active": True,
        "custom": {},
    }
    field_values = ClientFieldValues(**defaults | values)
    return commit_record(
        client_services.create_client(owner, field_values, hidden_keys=hidden_keys)
    )


def assign_client(client, owner):
    client_services.assign_clients([client.id], owner_id=owner.id, company_id=client.company_id)
    db.session.commit()


def build_submission(owner, *, client=None, lines=None, **options):
    """options are those of dev.submissions.build_submission."""
    defaults = {
        "number": f"{owner.owner_code}-20270315-{next(sequence):03}",
        "signature_png": build_image_bytes(),
    }
    return submissions.build_submission(
        client or create_client(owner),
        lines or [build_quote_line(create_sku(owner.company), qty="12")],
        **defaults | options,
    )


def create_quotation(owner, *, pdf=None, **options):
    quotation = submit_quotation(build_submission(owner, **options), owner)
    if pdf:
        attach_pdf(quotation.id, BytesIO(pdf), expected_size=len(pdf), sender=owner)
    return commit_record(quotation)
