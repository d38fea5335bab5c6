"""Page images of a PDF document, rendered on first request and kept beside the PDF.

PDFium runs in a subprocess, because it is not thread-safe and a damaged file can crash it.
"""

import json
import logging
import subprocess
import sys
from typing import NamedTuple

from samplecase.documents.file_types import DocumentKind
from samplecase.documents.models import Document
from samplecase.errors import NotFoundError, UnsupportedFileError
from samplecase.media.services import get_media_path
from samplecase.media.storage import create_temporary_path, move_into_storage, resolve_path

RENDERER_COMMAND = (sys.executable, "-P", "-m", "samplecase.documents.pdf_renderer")
RENDERER_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)


class PageSize(NamedTuple):
    width: int
    height: int


class PdfRenderError(UnsupportedFileError):
    pass


def render_cached(document: Document, cache_suffix: str, *arguments: str) -> str:
    """Returns the path, relative to MEDIA_DIRECTORY, of the renderer's output for arguments."""
    pdf_path = get_media_path(document.media)
    output_path = f"{pdf_path}-{cache_suffix}"
    if resolve_path(output_path).exists():
        return output_path

    try:
        process = subprocess.run(
            [*RENDERER_COMMAND, resolve_path(pdf_path), *arguments],
            capture_output=True,
            timeout=RENDERER_TIMEOUT_SECONDS,
            check=True,
        )
    except subprocess.SubprocessError as error:
        logger.warning("document_id=%s cannot be rendered: %s", document.id, error)
        raise PdfRenderError(f"document_id={document.id} cannot be rendered") from error
    with create_temporary_path() as temporary_path:
        temporary_path.write_bytes(process.stdout)
        move_into_storage(temporary_path, output_path)
    return output_path


def list_page_sizes(document: Document) -> list[PageSize]:
    """Returns [] for a damaged or password-protected PDF, and for a document of another kind."""
    if document.kind != DocumentKind.PDF:
        return []
    try:
        sizes_path = resolve_path(render_cached(document, "page-sizes"))
    except PdfRenderError:
        return []
    return [PageSize(*size) for size in json.loads(sizes_path.read_bytes())]


def render_page_image(document: Document, page_number: int) -> str:
    """Returns the JPEG file's path relative to MEDIA_DIRECTORY. page_number starts at 1."""
    if not 1 <= page_number <= len(list_page_sizes(document)):
        raise NotFoundError(f"document_id={document.id} has no page_number={page_number}")
    return render_cached(document, f"page-{page_number}", str(page_number))
