"""Deletes the files of media that nothing refers to.

The rows stay. Uploading the same content writes the files again, under the same id.
"""

from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, cast, exists, func, or_, select, union, update

from samplecase.accounts.models import Company
from samplecase.catalog.models import Product
from samplecase.database import db, select_records
from samplecase.documents.models import Document
from samplecase.media.models import MEDIA_URL_PREFIX, Media, MediaKind
from samplecase.media.storage import resolve_path
from samplecase.quotations.models import Quotation, QuoteLine
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup

# A device that is offline for this long can still submit a quotation with a replaced photo.
MEDIA_RETENTION_PERIOD = timedelta(days=90)


def delete_old_files(paths: Iterable[Path], min_age: timedelta) -> None:
    cutoff = (datetime.now(UTC) - min_age).timestamp()
    for path in paths:
        # A temporary file can be moved after it was listed.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff:
                path.unlink()


def build_reference_condition(company_id: UUID) -> ColumnElement[bool]:
    line_image_id = cast(func.replace(QuoteLine.image_url, MEDIA_URL_PREFIX, ""), Uuid)
    references = union(
        select_records(Document, company_id).with_only_columns(Document.media_id),
        select_records(Product, company_id).with_only_columns(func.unnest(Product.image_ids)),
        select(line_image_id).join(Quotation).where(Quotation.company_id == company_id),
        *(
            select(column).where(Company.id == company_id)
            for column in (Company.logo_id, Company.bg_image_id, Company.music_id)
        ),
    ).subquery()
    return exists().where(references.c.media_id == Media.id)


def mark_unused_media(company_id: UUID) -> None:
    is_referenced = build_reference_condition(company_id)
    is_marked = Media.unused_since.is_not(None)
    statement = update(Media).where(Media.company_id == company_id)
    db.session.execute(statement.where(is_referenced, is_marked).values(unused_since=None))
    db.session.execute(statement.where(~is_referenced, ~is_marked).values(unused_since=func.now()))


def delete_unused_media_files(company_id: UUID) -> None:
    """Includes files that have no row, such as the photos of a failed import."""
    lock_sync_groups(company_id, SyncGroup.CATALOG)
    mark_unused_media(company_id)
    is_retained = or_(
        Media.unused_since.is_(None), Media.unused_since > func.now() - MEDIA_RETENTION_PERIOD
    )
    query = select_records(Media, company_id).where(is_retained)
    retained_hashes = set(db.session.scalars(query.with_only_columns(Media.content_hash)))
    for kind in MediaKind:
        # An image's sizes and a PDF's page images are named <content hash>-<suffix>.
        paths = resolve_path(f"{company_id}/{kind}").glob("*/*")
        unused_paths = [path for path in paths if path.name.split("-")[0] not in retained_hashes]
        delete_old_files(unused_paths, min_age=MEDIA_RETENTION_PERIOD)
