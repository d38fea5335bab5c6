"""The three background steps of an import: read the columns, review, and write."""

import logging
from dataclasses import replace
from functools import partial
from uuid import UUID

from celery import shared_task
from flask_babel import force_locale
from sqlalchemy import Connection, update

from samplecase.database import db
from samplecase.garbage_collection import defer_garbage_collection
from samplecase.imports.jobs import files
from samplecase.imports.jobs.preview import build_preview
from samplecase.imports.jobs.stored_review import (
    delete_review,
    select_catalog_version,
    store_review,
    write_stored_review,
)
from samplecase.imports.jobs.worker_lock import hold_worker_lock
from samplecase.imports.models import ImportJob, ImportStatus
from samplecase.imports.planning.plan import Plan, build_plan
from samplecase.imports.problem_rows import build_problem_sheets
from samplecase.imports.problems import Failure, FailureCode, ImportFailedError
from samplecase.imports.reading.reader import read_spreadsheet
from samplecase.imports.schemas import MAX_LISTED_ITEMS, Stage
from samplecase.imports.services import ProgressCallback, import_products
from samplecase.imports.source import ImportRequest, choose_columns, open_source
from samplecase.spreadsheets import write_workbook

logger = logging.getLogger(__name__)


def read_columns(job: ImportJob) -> None:
    spreadsheet = read_spreadsheet(files.resolve_job_path(job, files.SPREADSHEET), job.read_options)
    tables = choose_columns(job.creator.company, spreadsheet, mapping={})
    job.preview = build_preview(spreadsheet, tables)
    job.status = ImportStatus.MATCHING


def build_request(job: ImportJob) -> ImportRequest:
    return ImportRequest(
        files.resolve_job_path(job, files.SPREADSHEET) if job.file_name else None,
        job.read_options,
        job.column_mapping or {},
        files.list_photo_files(job),
    )


def store_report(job: ImportJob, plan: Plan) -> None:
    if plan.report.problems:
        path = files.resolve_job_path(job, files.PROBLEM_ROWS)
        with force_locale(job.creator.language), path.open("wb") as output:
            write_workbook(build_problem_sheets(plan), output)
    job.report = replace(plan.report, problems=plan.report.problems[:MAX_LISTED_ITEMS])


def review_import(job: ImportJob, report_progress: ProgressCallback) -> None:
    delete_review(job)
    catalog_version = db.session.scalars(select_catalog_version(job.company_id)).one()
    with open_source(job.creator.company, build_request(job)) as source:
        report_progress(Stage.COMPARING, 0, 1)
        plan = build_plan(job.creator.company, source)
        store_report(job, plan)
        # The changes are not final until each photo has been decoded.
        if plan.report.products.total and not plan.used_photos:
            store_review(job, source, plan, catalog_version)
    job.status = ImportStatus.REVIEWED


def write_import(job: ImportJob, report_progress: ProgressCallback) -> None:
    report_progress(Stage.SAVING, 0, 1)
    if not write_stored_review(job):
        report_progress(Stage.READING, 0, 1)
        with open_source(job.creator.company, build_request(job)) as source:
            store_report(job, import_products(job.creator.company, source, report_progress))
    job.status = ImportStatus.DONE


@defer_garbage_collection()
def run_step(job: ImportJob, report_progress: ProgressCallback) -> None:
    """Commits the step's result and the job's new status in one transaction."""
    match job.status:
        case ImportStatus.READING:
            read_columns(job)
        case ImportStatus.REVIEWING:
            review_import(job, report_progress)
        case ImportStatus.IMPORTING:
            write_import(job, report_progress)
    db.session.commit()


def store_progress(
    connection: Connection, job_id: UUID, stage: Stage, completed_step_count: int, step_count: int
) -> None:
    connection.execute(
        update(ImportJob)
        .where(ImportJob.id == job_id)
        .values(stage=stage, completed_step_count=completed_step_count, step_count=step_count)
    )


def store_failure(job: ImportJob, failure: Failure) -> None:
    db.session.rollback()
    job.mark_failed(failure)
    db.session.commit()


@shared_task
def run_import_step(job_id: UUID) -> None:
    with hold_worker_lock(job_id) as connection:
        job = db.session.get(ImportJob, job_id)
        # A message can be delivered twice, or after the job has timed out.
        if job is None or not job.is_running or job.stage:
            return
        report_progress = partial(store_progress, connection, job_id)
        report_progress(Stage.READING, 0, 1)
        try:
            run_step(job, report_progress)
        except ImportFailedError as error:
            store_failure(job, error.failure)
        except Exception:
            logger.exception("import job_id=%s failed", job_id)
            store_failure(job, Failure(FailureCode.INTERRUPTED))
        if job.status == ImportStatus.DONE:
            files.delete_uploads(job)
