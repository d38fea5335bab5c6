"""Keeps a review's changes, so that confirming it need not read and compare the file again.

The file has a line of JSON for the StoredReview without its drafts, then one for each draft.
"""

from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, select

from samplecase.catalog.draft_rows import decode_drafts
from samplecase.database import db
from samplecase.imports.changes import CatalogChanges, write_changes
from samplecase.imports.jobs import files
from samplecase.imports.models import ImportJob
from samplecase.imports.saved_mappings import MappingChoices, save_mapping
from samplecase.media.storage import create_temporary_path, move_into_storage
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncClock, SyncGroup


@dataclass(frozen=True)
class StoredReview:
    # The catalog's clock before the review read the catalog. Every writer advances it.
    catalog_version: datetime
    changes: CatalogChanges
    mapping_choices: MappingChoices


def select_catalog_version(company_id: UUID) -> Select[datetime]:
    return select(SyncClock.changed_at).filter_by(
        company_id=company_id, sync_group=SyncGroup.CATALOG.value
    )


def store_review(job: ImportJob, review: StoredReview) -> None:
    summary = replace(review, changes=replace(review.changes, drafts=[]))
    with create_temporary_path() as path:
        with path.open("wb") as file:
            for value in (summary, *review.changes.drafts):
                file.write(to_json(value, by_alias=False) + b"\n")
        move_into_storage(path, files.build_job_path(job, files.REVIEW))


def delete_review(job: ImportJob) -> None:
    files.resolve_job_path(job, files.REVIEW).unlink(missing_ok=True)


def write_stored_review(job: ImportJob) -> bool:
    """Returns False, without writing, if no review is stored or the catalog changed after it."""
    path = files.resolve_job_path(job, files.REVIEW)
    if not path.exists():
        return False
    with path.open("rb") as file:
        review = TypeAdapter(StoredReview).validate_json(file.readline())
        query = select_catalog_version(job.company_id).filter_by(changed_at=review.catalog_version)
        if not db.session.scalar(query.with_for_update()):
            return False
        lock_sync_groups(job.company_id, SyncGroup.CATALOG)
        write_changes(job.creator.company, replace(review.changes, drafts=[*decode_drafts(file)]))
    save_mapping(job.company_id, review.mapping_choices)
    return True
