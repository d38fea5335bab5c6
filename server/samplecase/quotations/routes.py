from uuid import UUID

from flask import Response, request

from samplecase.accounts.authentication import create_authenticated_blueprint, get_api_user
from samplecase.database import db
from samplecase.limits import MAX_QUOTATION_PDF_BYTES, MEGABYTE
from samplecase.openapi import ACCESS_TOKEN, describe_download, describe_file
from samplecase.quotations.files import send_pdf, send_signature
from samplecase.quotations.schemas import QuotationSchema, QuotationSubmission
from samplecase.quotations.services import attach_pdf, get_readable_quotation
from samplecase.quotations.submission import submit_quotation

blueprint = create_authenticated_blueprint("quotations", __name__)


@blueprint.after_request
def drain_unauthorized_body(response: Response) -> Response:
    """nginx can turn a response to an unread body into 502, and the app renews its token on 401."""
    if response.status_code == 401 and 0 < (request.content_length or 0) < MAX_QUOTATION_PDF_BYTES:
        request.max_content_length = MAX_QUOTATION_PDF_BYTES
        while request.stream.read(MEGABYTE):
            continue
    return response


@blueprint.post("/quotations")
@blueprint.input(QuotationSubmission, arg_name="body")
@blueprint.output(QuotationSchema)
@blueprint.doc(operation_id="submitQuotation", security=ACCESS_TOKEN, responses=[409, 413])
def create_quotation(body: QuotationSubmission) -> QuotationSchema:
    """Submit a signed quotation

    A repeated request with the same id returns the stored quotation.
    """
    quotation = submit_quotation(body, get_api_user())
    db.session.commit()
    return QuotationSchema.model_validate(quotation)


@blueprint.put("/quotations/<uuid:id>/pdf")
@blueprint.output(QuotationSchema)
@blueprint.doc(
    operation_id="uploadQuotationPdf",
    security=ACCESS_TOKEN,
    responses=[413, 422],
    extensions={"x-request-body": describe_file("application/pdf", "The signed PDF")},
)
def upload_pdf(id: UUID) -> QuotationSchema:
    """Upload the signed PDF

    The first upload is kept; a later one returns the stored quotation.
    """
    request.max_content_length = MAX_QUOTATION_PDF_BYTES
    quotation = attach_pdf(
        id, request.stream, expected_size=request.content_length, sender=get_api_user()
    )
    db.session.commit()
    return QuotationSchema.model_validate(quotation)


@blueprint.get("/quotations/<uuid:id>/pdf")
@blueprint.doc(
    operation_id="downloadQuotationPdf",
    security=ACCESS_TOKEN,
    responses=describe_download("application/pdf", "The signed PDF"),
)
def download_pdf(id: UUID) -> Response:
    """Download the signed PDF"""
    return send_pdf(get_readable_quotation(id, get_api_user()))


@blueprint.get("/quotations/<uuid:id>/signature")
@blueprint.doc(
    operation_id="downloadQuotationSignature",
    security=ACCESS_TOKEN,
    responses=describe_download("image/png", "The signature"),
)
def download_signature(id: UUID) -> Response:
    """Download the signature"""
    return send_signature(get_readable_quotation(id, get_api_user()))
