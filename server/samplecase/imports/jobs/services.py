"""What the administrator does with an import job."""

from datetime import UTC, datetime, timedelta
from typing import IO
from uuid import UUID

from samplecase.accounts.models import User
from samplecase.database import db, select_records
from samplecase.imports.jobs import files
from samplecase.imports.jobs.stored_review import delete_review
from samplecase.imports.jobs.tasks import run_import_step
from samplecase.imports.jobs.worker_lock import has_worker
from samplecase.imports.models import ImportJob, ImportStatus
from samplecase.imports.problems import Failure, FailureCode
from samplecase.jobs import enqueue_after_commit

QUEUE_TIMEOUT = timedelta(minutes=15)
RETENTION_PERIOD = timedelta(days=30)


def delete_job(job: ImportJob) -> None:
    files.delete_job_files(job)
    db.session.delete(job)


def delete_expired_jobs(company_id: UUID) -> None:
    is_expired = ImportJob.queued_at < datetime.now(UTC) - RETENTION_PERIOD
    for job in db.session.scalars(select_records(ImportJob, company_id).where(is_expired)).all():
        delete_job(job)


def create_job(creator: User) -> ImportJob:
    delete_expired_jobs(creator.company_id)
    job = ImportJob(company_id=creator.company_id, creator_id=creator.id)
    db.session.add(job)
    db.session.flush()
    return job


def attach_spreadsheet(job: ImportJob, file_name: str, stream: IO[bytes]) -> None:
    files.store_spreadsheet(job, stream)
    job.file_name = file_name


def attach_photo_file(job: ImportJob, file_name: str, stream: IO[bytes]) -> None:
    delete_review(job)
    files.store_photo_file(job, file_name, stream)


def enqueue_step(job: ImportJob, status: ImportStatus) -> None:
    job.status = status
    job.stage = job.failure = None
    job.queued_at = datetime.now(UTC)
    enqueue_after_commit(run_import_step, job.id)


def start_check(job: ImportJob) -> None:
    """Starts the review, or reads the columns first if they are not confirmed."""
    job.report = None
    needs_columns = job.file_name and job.column_mapping is None
    enqueue_step(job, ImportStatus.READING if needs_columns else ImportStatus.REVIEWING)


def fail_if_abandoned(job: ImportJob) -> None:
    """Fails a running job whose worker was killed, or that no worker took in QUEUE_TIMEOUT."""
    if not job.is_running or has_worker(job.id):
        return
    # The worker can have finished since job was loaded.
    db.session.refresh(job)
    is_overdue = job.queued_at < datetime.now(UTC) - QUEUE_TIMEOUT
    if job.is_running and (job.stage or is_overdue):
        job.mark_failed(Failure(FailureCode.INTERRUPTED))
