from datetime import UTC, datetime
from pathlib import PurePath
from typing import IO
from uuid import UUID

from samplecase.database import db, get_record
from samplecase.documents.events import DocumentEventType, publish_after_commit
from samplecase.documents.models import Document
from samplecase.limits import MAX_FILE_BYTES
from samplecase.media.models import Media, MediaKind
from samplecase.media.services import get_file_extension, prepare_file, save_media
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup

OFFICE_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument"

# No type that a browser runs as a page, such as HTML or SVG, may be added.
DOCUMENT_CONTENT_TYPES = {
    "pdf": "application/pdf",
    "doc": "application/msword",
    "docx": f"{OFFICE_TYPE_PREFIX}.wordprocessingml.document",
    "xls": "application/vnd.ms-excel",
    "xlsx": f"{OFFICE_TYPE_PREFIX}.spreadsheetml.sheet",
    "ppt": "application/vnd.ms-powerpoint",
    "pptx": f"{OFFICE_TYPE_PREFIX}.presentationml.presentation",
    "jpg": "image/jpeg",
    "jpeg": "image/jpeg",
    "png": "image/png",
    "webp": "image/webp",
    "mp4": "video/mp4",
    "m4v": "video/mp4",
    "mov": "video/quicktime",
}


def normalize_folder(folder: str) -> str:
    return "/".join(segment.strip() for segment in folder.split("/") if segment.strip())


def store_document_file(company_id: UUID, stream: IO[bytes], file_name: str) -> Media:
    """Streams the file to disk, and only then locks the catalog and documents groups."""
    media = prepare_file(
        company_id,
        stream,
        file_name=file_name,
        kind=MediaKind.DOCUMENT,
        content_types=DOCUMENT_CONTENT_TYPES,
        max_bytes=MAX_FILE_BYTES,
    )
    lock_sync_groups(company_id, SyncGroup.CATALOG, SyncGroup.DOCUMENTS)
    return save_media(company_id, [media])[0]


def set_document_file(document: Document, media: Media, file_name: str) -> None:
    document.media = media
    document.size = media.original_size
    document.file_name = file_name
    document.file_type = get_file_extension(file_name)


def create_document(
    company_id: UUID, stream: IO[bytes], *, file_name: str, folder: str = "", title: str = ""
) -> Document:
    """title defaults to file_name without its extension."""
    media = store_document_file(company_id, stream, file_name)
    document = Document(
        company_id=company_id,
        folder=normalize_folder(folder),
        title=title or PurePath(file_name).stem,
    )
    set_document_file(document, media, file_name)
    db.session.add(document)
    db.session.flush()
    publish_after_commit(DocumentEventType.NEW, document)
    return document


def replace_document_file(
    document_id: UUID, stream: IO[bytes], *, file_name: str, company_id: UUID
) -> Document:
    """Stores a new version. A file with the current content changes nothing."""
    media = store_document_file(company_id, stream, file_name)
    document = get_record(Document, document_id, company_id=company_id)
    if media.id != document.media_id:
        set_document_file(document, media, file_name)
        document.version += 1
        publish_after_commit(DocumentEventType.UPDATED, document)
    return document


def delete_document(document_id: UUID, *, company_id: UUID) -> None:
    lock_sync_groups(company_id, SyncGroup.DOCUMENTS)
    get_record(Document, document_id, company_id=company_id).deleted_at = datetime.now(UTC)
