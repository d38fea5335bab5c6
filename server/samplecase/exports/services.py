from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement

from samplecase.accounts.models import User
from samplecase.database import db, select_records
from samplecase.exports.models import MODELS_BY_KIND, ExportJob, ExportKind
from samplecase.exports.tasks import run_export
from samplecase.jobs import enqueue_after_commit
from samplecase.media.storage import resolve_path

RETENTION_PERIOD = timedelta(days=1)


def start_export(creator: User, kind: ExportKind, selection: ColumnElement[bool]) -> ExportJob:
    model = MODELS_BY_KIND[kind]
    query = select_records(model, creator.company_id).where(selection).with_only_columns(model.id)
    job = ExportJob(
        company_id=creator.company_id,
        creator_id=creator.id,
        kind=kind,
        record_ids=list(db.session.scalars(query)),
    )
    db.session.add(job)
    db.session.flush()
    enqueue_after_commit(run_export, job.id)
    return job


def delete_expired_exports(company_id: UUID) -> None:
    is_expired = ExportJob.created_at < datetime.now(UTC) - RETENTION_PERIOD
    for job in db.session.scalars(select_records(ExportJob, company_id).where(is_expired)).all():
        resolve_path(job.workbook_path).unlink(missing_ok=True)
        db.session.delete(job)
