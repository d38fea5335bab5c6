from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import PurePath
from typing import IO
from uuid import UUID

from samplecase.catalog.models import Product
from samplecase.database import db, get_record, matches_any, select_records
from samplecase.documents.events import DocumentEventType, publish_after_commit
from samplecase.documents.file_types import FILE_TYPES, detect_extension
from samplecase.documents.folders import create_missing_folders
from samplecase.documents.models import Document
from samplecase.documents.queries import has_attachment
from samplecase.limits import MAX_FILE_BYTES
from samplecase.media.models import Media, MediaKind
from samplecase.media.services import get_accepted_extension, prepare_file, save_media
from samplecase.media.storage import receive_file
from samplecase.queries import count_rows
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup


@dataclass(frozen=True)
class StoredFile:
    media: Media
    stem: str
    extension: str

    @property
    def name(self) -> str:
        return f"{self.stem}.{self.extension}"


def normalize_folder(folder: str) -> str:
    return "/".join(segment.strip() for segment in folder.split("/") if segment.strip())


def store_document_file(
    company_id: UUID, stream: IO[bytes], file_name: str, expected_size: int | None = None
) -> StoredFile:
    """Streams the file to disk, and only then locks the catalog and documents groups."""
    declared_extension = get_accepted_extension(file_name, FILE_TYPES)
    with receive_file(stream, max_bytes=MAX_FILE_BYTES, expected_size=expected_size) as file:
        extension = detect_extension(file.read_header(), declared_extension)
        content_type = FILE_TYPES[extension].content_type
        prepared_media = prepare_file(company_id, file, MediaKind.DOCUMENT, content_type)

    lock_sync_groups(company_id, SyncGroup.CATALOG, SyncGroup.DOCUMENTS)
    [media] = save_media(company_id, [prepared_media])
    # Office formats share a signature, so an earlier upload of this content can have a wrong type.
    media.content_type = content_type
    # The name goes into a Content-Disposition header, which cannot hold a line break.
    stem = " ".join(PurePath(file_name).stem.split())
    return StoredFile(media, stem, extension)


def set_document_file(document: Document, file: StoredFile) -> None:
    document.media = file.media
    document.size = file.media.original_size
    document.file_name = file.name
    document.file_type = file.extension


def is_file_in_folder(file: StoredFile, folder: str) -> bool:
    query = select_records(Document, file.media.company_id).where(
        Document.folder == folder,
        Document.media_id == file.media.id,
        Document.file_name == file.name,
    )
    return count_rows(query) > 0


def create_document(file: StoredFile, *, folder: str = "", title: str = "") -> Document:
    """title defaults to the file's name without its extension."""
    company_id = file.media.company_id
    document = Document(
        company_id=company_id, folder=normalize_folder(folder), title=title or file.stem
    )
    set_document_file(document, file)
    create_missing_folders(company_id, document.folder)
    db.session.add(document)
    db.session.flush()
    publish_after_commit(DocumentEventType.NEW, document)
    return document


def replace_document_file(
    document_id: UUID,
    stream: IO[bytes],
    *,
    file_name: str,
    company_id: UUID,
    expected_size: int | None = None,
) -> bool:
    """Stores a new version. Returns False, and changes nothing, for the current file."""
    file = store_document_file(company_id, stream, file_name, expected_size)
    document = get_record(Document, document_id, company_id=company_id)
    if file.media.id == document.media_id and file.extension == document.file_type:
        return False
    set_document_file(document, file)
    document.version += 1
    publish_after_commit(DocumentEventType.UPDATED, document)
    return True


def set_attached_products(document: Document, product_ids: Iterable[UUID]) -> None:
    """Attaches document to exactly these products. The caller holds the catalog lock."""
    query = select_records(Product, document.company_id)
    is_selected = matches_any(Product.id, product_ids)
    is_attached = has_attachment([document.id])
    for product in db.session.scalars(query.where(is_attached, ~is_selected)).all():
        product.attachment_ids = [id for id in product.attachment_ids if id != document.id]
    for product in db.session.scalars(query.where(is_selected, ~is_attached)).all():
        product.attachment_ids = [*product.attachment_ids, document.id]


def delete_documents(document_ids: Iterable[UUID], *, company_id: UUID) -> None:
    lock_sync_groups(company_id, SyncGroup.DOCUMENTS)
    query = select_records(Document, company_id).where(matches_any(Document.id, document_ids))
    for document in db.session.scalars(query):
        document.deleted_at = datetime.now(UTC)
