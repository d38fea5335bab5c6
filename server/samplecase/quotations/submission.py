"""Stores the quotation that a device submits."""

from collections.abc import Iterable, Mapping
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select

from samplecase.accounts.models import Company, User
from samplecase.catalog.models import Sku
from samplecase.clients.models import Client
from samplecase.clients.services import get_ever_owned_client
from samplecase.database import db, matches_any, select_records
from samplecase.dates import get_local_date
from samplecase.errors import ErrorCode, InvalidValueError, ServiceError
from samplecase.pricing import TOTAL_PRECISION
from samplecase.quotations.emails import queue_submission_emails
from samplecase.quotations.models import Quotation, QuoteLine
from samplecase.quotations.review import find_review_flags
from samplecase.quotations.schemas import (
    ClientSnapshot,
    ClientSnapshotField,
    QuotationContent,
    QuotationStatus,
    QuotationSubmission,
    QuoteLineSchema,
    StatusChange,
)
from samplecase.quotations.validation import (
    decode_signature,
    validate_arithmetic,
    validate_discounts,
)
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup

COPIED_FIELD_NAMES = set(QuotationContent.model_fields) - {"lines"}


class NumberTakenError(ServiceError):
    status_code = 409
    code = ErrorCode.NUMBER_TAKEN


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


def build_client_snapshot(client: Client) -> ClientSnapshot:
    fields = [
        ClientSnapshotField(key=field_def.key, label=field_def.label, value=value)
        for field_def in client.owner.company.client_field_defs
        if (value := client.custom.get(field_def.key))
    ]
    return ClientSnapshot(name=client.name, contact=client.contact, fields=fields)


def remove_hidden_fields(snapshot: ClientSnapshot, client: Client) -> ClientSnapshot:
    visible_fields = [field for field in snapshot.fields if field.key not in client.hidden_keys]
    return snapshot.model_copy(update={"fields": visible_fields})


def calculate_valid_until(company: Company, signed_at: datetime) -> date:
    signing_day = get_local_date(signed_at, company.time_zone)
    return signing_day + timedelta(days=company.quotation_valid_days)


def build_lines(submission: QuotationSubmission, skus: Mapping[UUID, Sku]) -> list[QuoteLine]:
    return [
        QuoteLine(
            **line.model_dump(by_alias=False, exclude={"code", "product_name", "line_total"}),
            line_index=index,
            product_id=skus[line.sku_id].product_id,
            code=line.code or skus[line.sku_id].code,
            product_name=line.product_name or line.name,
            line_total=line.line_total.quantize(TOTAL_PRECISION),
        )
        for index, line in enumerate(submission.lines)
    ]


def serialize_lines(lines: Iterable[QuoteLine | QuoteLineSchema]) -> bytes:
    return to_json([QuoteLineSchema.model_validate(line) for line in lines])


def build_quotation(submission: QuotationSubmission, sender: User) -> Quotation:
    client = get_ever_owned_client(submission.client_id, sender)
    skus = load_skus([line.sku_id for line in submission.lines], sender.company_id)
    lines = build_lines(submission, skus)
    snapshot = submission.client_snapshot or build_client_snapshot(client)
    submitted_at = datetime.now(UTC)
    signed_at = submission.signed_at or submitted_at
    status = QuotationStatus.SUBMITTED
    return Quotation(
        **submission.model_dump(by_alias=False, include=COPIED_FIELD_NAMES),
        company_id=sender.company_id,
        owner_id=sender.id,
        client_snapshot=remove_hidden_fields(snapshot, client),
        lines=lines,
        lines_json=serialize_lines(lines),
        valid_until=submission.valid_until or calculate_valid_until(sender.company, signed_at),
        signature_png=decode_signature(submission.signature_png),
        review_flags=find_review_flags(submission, skus, client, sender, submitted_at),
        status=status,
        status_history=[
            StatusChange(status=status, changed_at=submitted_at, user_name=sender.name, note=None)
        ],
        created_at=submission.created_at or signed_at,
        signed_at=signed_at,
        submitted_at=submitted_at,
    )


def find_stored_quotation(quotation_id: UUID, sender_id: UUID) -> Quotation | None:
    quotation = db.session.get(Quotation, quotation_id)
    if quotation and quotation.owner_id != sender_id:
        raise InvalidValueError(f"id={quotation_id} is not available", field="id")
    return quotation


def validate_number(quotation: Quotation) -> None:
    query = select_records(Quotation, quotation.company_id).with_only_columns(Quotation.id)
    if db.session.scalar(query.where(Quotation.number == quotation.number)):
        raise NumberTakenError(
            f"number={quotation.number!r} belongs to another quotation", number=quotation.number
        )


def submit_quotation(submission: QuotationSubmission, sender: User) -> Quotation:
    """Stores submission once. A repeated or concurrent call with its id returns the stored row."""
    if stored_quotation := find_stored_quotation(submission.id, sender.id):
        return stored_quotation
    validate_discounts(submission, allow_discount_edit=sender.company.allow_discount_edit)
    validate_arithmetic(submission)
    quotation = build_quotation(submission, sender)

    # The company's other submissions wait for this lock, so the slow work comes before it.
    lock_sync_groups(quotation.company_id, SyncGroup.QUOTATIONS)
    if concurrent_quotation := find_stored_quotation(quotation.id, quotation.owner_id):
        return concurrent_quotation
    # Checked last, so that the app does not renumber a quotation that is refused anyway.
    validate_number(quotation)
    db.session.add(quotation)
    db.session.flush()
    queue_submission_emails(quotation)
    return quotation
