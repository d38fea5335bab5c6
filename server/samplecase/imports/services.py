"""Writes an import. The back office's job and the command both call import_products."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import text

from samplecase.accounts.models import Company
from samplecase.catalog.services import save_products
from samplecase.database import db
from samplecase.imports.new_references import save_references
from samplecase.imports.photos.collection import PhotoCollection
from samplecase.imports.photos.sources import Photo
from samplecase.imports.planning.plan import Plan, build_plan
from samplecase.imports.saved_mappings import find_mapping_choices, save_mapping
from samplecase.imports.schemas import Stage
from samplecase.imports.source import Source
from samplecase.media.services import has_image_files, save_media
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup

MIN_ANALYZED_PRODUCT_COUNT = 1000
# Analyzing every column takes eight times as long, and is left to autovacuum.
PAGED_COLUMNS = "(company_id, updated_at, id, deleted_at, active)"

# Receives the stage, and its completed and total number of steps.
ProgressCallback = Callable[[Stage, int, int], None]


def list_pending_photos(company_id: UUID, photos: PhotoCollection, plan: Plan) -> list[Photo]:
    """Returns the new photos that are not prepared yet, and the stored ones that lack files."""
    photos_by_hash = {
        photos.content_hashes[photo]: photo
        for photo in plan.used_photos
        if not has_image_files(company_id, photos.content_hashes[photo])
    }
    for photo in plan.new_photos_by_media_id.values():
        photos_by_hash[photos.content_hashes[photo]] = photo
    return [photo for photo in photos_by_hash.values() if photo not in photos.prepared_media]


def prepare_photos(
    company_id: UUID, photos: PhotoCollection, plan: Plan, report_progress: ProgressCallback
) -> bool:
    """Writes the image files that plan lacks. Returns False if a photo proved to be unusable."""
    pending_photos = list_pending_photos(company_id, photos, plan)
    for count, _ in enumerate(photos.prepare_media(company_id, pending_photos), start=1):
        report_progress(Stage.PREPARING_PHOTOS, count, len(pending_photos))
    return all(photo in photos.prepared_media for photo in pending_photos)


def save_photos(company_id: UUID, plan: Plan, photos: PhotoCollection) -> None:
    new_media = []
    for media_id, photo in plan.new_photos_by_media_id.items():
        media = photos.prepared_media[photo]
        media.id = media_id
        new_media.append(media)
    save_media(company_id, new_media)


def update_statistics(saved_product_count: int) -> None:
    """With stale statistics, paging the new rows to devices is several times slower."""
    if saved_product_count >= MIN_ANALYZED_PRODUCT_COUNT:
        db.session.execute(
            text(f"ANALYZE (SKIP_LOCKED) products {PAGED_COLUMNS}, skus {PAGED_COLUMNS}")
        )


def import_products(
    company: Company, source: Source, report_progress: ProgressCallback = lambda *_: None
) -> Plan:
    """Writes source in the session's transaction, which the caller commits."""
    # Photos take most of the time, so they are prepared before the catalog is locked.
    if source.photos.list_photos():
        prepare_photos(company.id, source.photos, build_plan(company, source), report_progress)

    report_progress(Stage.COMPARING, 0, 1)
    lock_sync_groups(company.id, SyncGroup.CATALOG)
    plan = build_plan(company, source)
    while not prepare_photos(company.id, source.photos, plan, report_progress):
        plan = build_plan(company, source)

    report_progress(Stage.SAVING, 0, 1)
    save_photos(company.id, plan, source.photos)
    save_references(company, plan.new_references)
    save_products(company.id, plan.drafts)
    update_statistics(len(plan.drafts))
    if plan.report.products.total:
        save_mapping(company.id, find_mapping_choices(source.tables))
    return plan
