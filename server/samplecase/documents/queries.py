"""Reads of the library, shared by the back office and the web library."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func
from sqlalchemy.orm import InstrumentedAttribute

from samplecase.catalog.models import Product
from samplecase.database import db, matches_any, select_records
from samplecase.documents.models import Document, Folder
from samplecase.queries import count_rows_by
from samplecase.search_text import build_sort_name, matches_terms

RECENT_DOCUMENT_COUNT = 10


@dataclass(frozen=True)
class FolderSummary:
    folder: Folder
    # Includes the documents of its subfolders.
    document_count: int


def is_within(path_column: InstrumentedAttribute[str], path: str) -> ColumnElement[bool]:
    """Matches path itself and every path below it."""
    return (path_column + "/").startswith(f"{path}/", autoescape=True)


def has_attachment(document_ids: Iterable[UUID]) -> ColumnElement[bool]:
    return Product.attachment_ids.bool_op("&&")(list(document_ids))


def find_folder(company_id: UUID, path: str) -> Folder | None:
    return db.session.scalar(select_records(Folder, company_id).where(Folder.path == path))


def list_folders(company_id: UUID) -> list[Folder]:
    """Returns every folder in tree order: by name, each before its subfolders."""
    return sorted(
        db.session.scalars(select_records(Folder, company_id)),
        key=lambda folder: [(build_sort_name(name), name) for name in folder.path.split("/")],
    )


def list_enclosing_folders(company_id: UUID, path: str) -> list[Folder]:
    """Returns the folders from the top level down to the one at path."""
    return [folder for folder in list_folders(company_id) if folder.contains_path(path)]


def summarize_subfolders(company_id: UUID, parent_path: str) -> list[FolderSummary]:
    counts_by_path = count_rows_by(select_records(Document, company_id), Document.folder)
    return [
        FolderSummary(
            folder,
            sum(count for path, count in counts_by_path.items() if folder.contains_path(path)),
        )
        for folder in list_folders(company_id)
        if folder.parent_path == parent_path
    ]


def select_documents_by_title(company_id: UUID) -> Select[Document]:
    return select_records(Document, company_id).order_by(func.lower(Document.title), Document.id)


def list_recent_documents(company_id: UUID) -> list[Document]:
    """Leaves out the top level's documents, which the same page lists."""
    query = select_records(Document, company_id).where(Document.folder != "")
    newest_first = query.order_by(Document.updated_at.desc(), Document.id)
    return list(db.session.scalars(newest_first.limit(RECENT_DOCUMENT_COUNT)))


def matches_document_search(company_id: UUID, search: str) -> ColumnElement[bool]:
    """Matches the documents whose title, folder or file name has every word, also as pinyin."""
    query = select_records(Document, company_id).with_only_columns(
        Document.id, Document.title, Document.folder, Document.file_name
    )
    matching_ids = [id for id, *names in db.session.execute(query) if matches_terms(names, search)]
    return matches_any(Document.id, matching_ids)
