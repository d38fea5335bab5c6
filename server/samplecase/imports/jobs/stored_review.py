"""Keeps a review's rows, so that confirming it need not read and compare the file again.

The file has a line of JSON for the ReviewHeader, then one for each batch of EncodedRows.
"""

from dataclasses import dataclass
from datetime import datetime
from importlib.metadata import version
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, select

from samplecase.catalog.draft_rows import EncodedRows, encode_drafts, upsert_changed_rows
from samplecase.catalog.services import load_tag_names
from samplecase.catalog.validation import validate_codes
from samplecase.database import db
from samplecase.imports.jobs.files import UPLOAD_DIRECTORY, build_job_path
from samplecase.imports.models import ImportJob
from samplecase.imports.new_references import NewReferences, save_references
from samplecase.imports.planning.plan import Plan
from samplecase.imports.saved_mappings import MappingChoices, find_mapping_choices, save_mapping
from samplecase.imports.services import update_statistics
from samplecase.imports.source import Source
from samplecase.media.storage import create_temporary_path, move_into_storage, resolve_path
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncClock, SyncGroup


@dataclass(frozen=True)
class ReviewHeader:
    # The catalog's clock before the review read the catalog. Every writer advances it.
    catalog_version: datetime
    product_count: int
    new_references: NewReferences
    mapping_choices: MappingChoices


def build_review_path(job: ImportJob) -> str:
    """Each release has its own path, because another's rows can have other columns."""
    return build_job_path(job, f"{UPLOAD_DIRECTORY}/review-{version('samplecase')}.jsonl")


def select_catalog_version(company_id: UUID) -> Select[datetime]:
    return select(SyncClock.changed_at).filter_by(
        company_id=company_id, sync_group=SyncGroup.CATALOG.value
    )


def store_review(job: ImportJob, source: Source, plan: Plan, catalog_version: datetime) -> None:
    validate_codes(job.company_id, plan.drafts)
    choices = find_mapping_choices(source.tables)
    header = ReviewHeader(catalog_version, len(plan.drafts), plan.new_references, choices)
    tag_names = load_tag_names(job.company_id) | plan.new_references.tag_names
    with create_temporary_path() as path:
        with path.open("wb") as file:
            file.write(to_json(header) + b"\n")
            for rows in encode_drafts(job.company_id, plan.drafts, tag_names):
                file.write(to_json(rows) + b"\n")
        move_into_storage(path, build_review_path(job))


def delete_review(job: ImportJob) -> None:
    resolve_path(build_review_path(job)).unlink(missing_ok=True)


def write_stored_review(job: ImportJob) -> bool:
    """Returns False, without writing, if no review is stored or the catalog changed after it."""
    path = resolve_path(build_review_path(job))
    if not path.exists():
        return False
    with path.open("rb") as file:
        header = TypeAdapter(ReviewHeader).validate_json(file.readline())
        query = select_catalog_version(job.company_id).filter_by(changed_at=header.catalog_version)
        if not db.session.scalar(query.with_for_update()):
            return False
        lock_sync_groups(job.company_id, SyncGroup.CATALOG)
        save_references(job.creator.company, header.new_references)
        for line in file:
            upsert_changed_rows(EncodedRows(*from_json(line)))
    update_statistics(header.product_count)
    save_mapping(job.company_id, header.mapping_choices)
    return True
