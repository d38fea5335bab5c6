"""The stored PDF and signature of a quotation. The caller has authorized the request."""

from uuid import UUID

from flask import Response
from werkzeug.utils import secure_filename

from samplecase.errors import NotFoundError
from samplecase.media.responses import send_stored_file
from samplecase.media.storage import build_relative_path
from samplecase.quotations.models import Quotation


def build_pdf_path(company_id: UUID, pdf_hash: str) -> str:
    """Returns the path relative to MEDIA_DIRECTORY."""
    return build_relative_path(company_id, "quotation", pdf_hash)


def get_pdf_path(quotation: Quotation) -> str:
    if quotation.pdf_hash is None:
        raise NotFoundError(f"quotation_id={quotation.id} has no PDF yet")
    return build_pdf_path(quotation.company_id, quotation.pdf_hash)


def get_pdf_file_name(quotation: Quotation) -> str:
    return secure_filename(f"{quotation.number}.pdf")


def send_pdf(quotation: Quotation) -> Response:
    return send_stored_file(
        get_pdf_path(quotation), "application/pdf", download_name=get_pdf_file_name(quotation)
    )


def send_signature(quotation: Quotation) -> Response:
    return Response(quotation.signature_png, mimetype="image/png")
