import logging
from uuid import UUID

from celery import shared_task
from flask_babel import force_locale

from samplecase.database import db, matches_any
from samplecase.exports.models import MODELS_BY_KIND, ExportJob, ExportStatus
from samplecase.exports.sheets import build_sheets, count_sheet_rows
from samplecase.garbage_collection import defer_garbage_collection
from samplecase.media.storage import create_temporary_path, move_into_storage
from samplecase.spreadsheets import write_workbook

# A row takes about 3 KB.
MAX_BUFFERED_ROWS = 150_000

logger = logging.getLogger(__name__)


@defer_garbage_collection()
def store_workbook(job: ExportJob) -> None:
    selection = matches_any(MODELS_BY_KIND[job.kind].id, job.record_ids)
    company = job.creator.company
    is_streamed = count_sheet_rows(job.kind, company, selection) > MAX_BUFFERED_ROWS
    with force_locale(job.creator.language), create_temporary_path() as path:
        with path.open("wb") as output:
            write_workbook(
                build_sheets(job.kind, company, selection), output, is_streamed=is_streamed
            )
        move_into_storage(path, job.workbook_path)


@shared_task
def run_export(job_id: UUID) -> None:
    job = db.session.get_one(ExportJob, job_id)
    try:
        store_workbook(job)
        job.status = ExportStatus.DONE
    except Exception:
        logger.exception("export job_id=%s failed", job_id)
        db.session.rollback()
        job.status = ExportStatus.FAILED
    db.session.commit()
