from datetime import UTC, datetime
from typing import IO
from uuid import UUID

from samplecase.accounts.models import User
from samplecase.accounts.schemas import Role
from samplecase.database import get_record
from samplecase.errors import NotFoundError, ServiceError, UnsupportedFileError
from samplecase.limits import MAX_QUOTATION_PDF_BYTES
from samplecase.media.storage import move_into_storage, receive_file
from samplecase.quotations.emails import queue_client_copy
from samplecase.quotations.files import build_pdf_path
from samplecase.quotations.models import Quotation
from samplecase.quotations.schemas import QuotationStatus, StatusChange
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup

STATUS_TRANSITIONS = {
    (QuotationStatus.SUBMITTED, QuotationStatus.ACCEPTED),
    (QuotationStatus.SUBMITTED, QuotationStatus.REJECTED),
    (QuotationStatus.ACCEPTED, QuotationStatus.SHIPPED),
}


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
        if quotation.pdf_hash:
            return quotation
        # Before the lock, so that the company's submissions do not wait for the disk.
        move_into_storage(file.temporary_path, build_pdf_path(sender.company_id, file.content_hash))

    lock_sync_groups(sender.company_id, SyncGroup.QUOTATIONS)
    # The lock reloads the quotation, which a concurrent upload may have changed.
    if quotation.pdf_hash is None:
        quotation.pdf_hash = file.content_hash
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


def set_tracking_number(quotation: Quotation, tracking_number: str | None) -> None:
    """Corrects a shipped quotation. The caller holds the quotations lock."""
    quotation.tracking_number = tracking_number
    *earlier_changes, shipment = quotation.status_history
    quotation.status_history = [
        *earlier_changes,
        shipment.model_copy(update={"note": tracking_number}),
    ]
