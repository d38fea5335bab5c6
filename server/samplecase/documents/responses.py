"""A document's files for web pages. The caller has authorized the request."""

from flask import Response

from samplecase.documents.models import Document
from samplecase.documents.pdf_pages import render_page_image
from samplecase.media.responses import send_stored_file
from samplecase.media.services import get_media_path


def require_revalidation(response: Response) -> Response:
    """A document's URLs stay the same for a new version, and must stop working with the session."""
    response.headers["Cache-Control"] = "private, no-cache"
    return response


def send_document_file(document: Document) -> Response:
    path = get_media_path(document.media)
    return require_revalidation(
        send_stored_file(path, document.content_type, download_name=document.file_name)
    )


def send_page_image(document: Document, page_number: int) -> Response:
    path = render_page_image(document, page_number)
    return require_revalidation(send_stored_file(path, "image/jpeg"))
