from datetime import UTC, datetime
from typing import IO
from uuid import UUID

from samplecase.accounts.models import User
from samplecase.accounts.schemas import Role
from samplecase.clients.models import Client
from samplecase.clients.services import get_ever_owned_client
from samplecase.database import db, get_record, select_records
from samplecase.errors import (
    ErrorCode,
    InvalidValueError,
    NotFoundError,
    ServiceError,
    UnsupportedFileError,
)
from samplecase.limits import MAX_QUOTATION_PDF_BYTES
from samplecase.media.storage import move_into_storage, receive_file
from samplecase.quotations.emails import queue_client_copy, queue_submission_emails
from samplecase.quotations.files import get_pdf_path
from samplecase.quotations.models import Quotation, QuoteLine
from samplecase.quotations.review import find_review_flags
from samplecase.quotations.schemas import (
    ClientSnapshot,
    QuotationStatus,
    QuotationSubmission,
    StatusChange,
)
from samplecase.quotations.validation import (
    decode_signature,
    validate_arithmetic,
    validate_discounts,
)
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup

STATUS_TRANSITIONS = {
    (QuotationStatus.SUBMITTED, QuotationStatus.ACCEPTED),
    (QuotationStatus.SUBMITTED, QuotationStatus.REJECTED),
    (QuotationStatus.ACCEPTED, QuotationStatus.SHIPPED),
}


class NumberTakenError(ServiceError):
    status_code = 409
    code = ErrorCode.NUMBER_TAKEN


class StatusTransitionError(ServiceError):
    pass


def get_own_quotation(quotation_id: UUID, user: User) -> Quotation:
    quotation = get_record(Quotation, quotation_id, company_id=user.company_id)
    if quotation.owner_id != user.id:
        raise NotFoundError(f"Quotation id={quotation_id} not found")
    return quotation


def get_readable_quotation(quotation_id: UUID, user: User) -> Quotation:
    if user.role == Role.ADMIN:
        return get_record(Quotation, quotation_id, company_id=user.company_id)
    return get_own_quotation(quotation_id, user)


def remove_hidden_fields(snapshot: ClientSnapshot, client: Client) -> ClientSnapshot:
    visible_fields = [field for field in snapshot.fields if field.key not in client.hidden_keys]
    return snapshot.model_copy(update={"fields": visible_fields})


def build_quotation(submission: QuotationSubmission, sender: User) -> Quotation:
    client = get_ever_owned_client(submission.client_id, sender)
    submitted_at = datetime.now(UTC)
    status = QuotationStatus.SUBMITTED
    return Quotation(
        **submission.model_dump(
            by_alias=False, exclude={"client_snapshot", "lines", "signature_png"}
        ),
        company_id=sender.company_id,
        owner_id=sender.id,
        client_snapshot=remove_hidden_fields(submission.client_snapshot, client),
        lines=[
            QuoteLine(line_index=index, **line.model_dump(by_alias=False))
            for index, line in enumerate(submission.lines)
        ],
        signature_png=decode_signature(submission.signature_png),
        review_flags=find_review_flags(submission, client, sender, submitted_at),
        status=status,
        status_history=[
            StatusChange(status=status, changed_at=submitted_at, user_name=sender.name, note=None)
        ],
        submitted_at=submitted_at,
    )


def submit_quotation(submission: QuotationSubmission, sender: User) -> Quotation:
    """Stores submission once. A repeated or concurrent call with its id returns the stored row."""
    lock_sync_groups(sender.company_id, SyncGroup.QUOTATIONS)
    if stored_quotation := db.session.get(Quotation, submission.id):
        if stored_quotation.owner_id != sender.id:
            raise InvalidValueError(f"id={submission.id} is not available", field="id")
        return stored_quotation

    validate_discounts(submission, allow_discount_edit=sender.company.allow_discount_edit)
    validate_arithmetic(submission)
    quotation = build_quotation(submission, sender)

    # Checked last, so that the app does not renumber a quotation that is refused anyway.
    number_query = select_records(Quotation, sender.company_id).where(
        Quotation.number == submission.number
    )
    if db.session.scalar(number_query):
        raise NumberTakenError(
            f"number={submission.number!r} belongs to another quotation", number=submission.number
        )

    db.session.add(quotation)
    db.session.flush()
    queue_submission_emails(quotation)
    return quotation


def attach_pdf(
    quotation_id: UUID, stream: IO[bytes], *, expected_size: int | None, sender: User
) -> Quotation:
    """Stores the signed PDF and queues the client's copy. Only the first upload has an effect."""
    quotation = get_own_quotation(quotation_id, sender)
    with receive_file(
        stream, max_bytes=MAX_QUOTATION_PDF_BYTES, expected_size=expected_size
    ) as file:
        if not file.read_header().startswith(b"%PDF-"):
            raise UnsupportedFileError("the request body must be a PDF file")

        lock_sync_groups(sender.company_id, SyncGroup.QUOTATIONS)
        if quotation.pdf_hash is None:
            quotation.pdf_hash = file.content_hash
            move_into_storage(file.temporary_path, get_pdf_path(quotation))
            if quotation.copy_recipient_email:
                queue_client_copy(quotation, quotation.copy_recipient_email)
    return quotation


def change_quotation_status(
    quotation_id: UUID, status: QuotationStatus, *, admin: User, note: str | None = None
) -> Quotation:
    """note is the rejection reason for REJECTED and the tracking number for SHIPPED."""
    lock_sync_groups(admin.company_id, SyncGroup.QUOTATIONS)
    quotation = get_record(Quotation, quotation_id, company_id=admin.company_id)
    if (quotation.status, status) not in STATUS_TRANSITIONS:
        raise StatusTransitionError(f"status cannot change from {quotation.status} to {status}")

    change = StatusChange(
        status=status, changed_at=datetime.now(UTC), user_name=admin.name, note=note
    )
    quotation.status = status
    quotation.status_history = [*quotation.status_history, change]
    if status == QuotationStatus.REJECTED:
        quotation.rejection_reason = note
    if status == QuotationStatus.SHIPPED:
        quotation.tracking_number = note
    return quotation
