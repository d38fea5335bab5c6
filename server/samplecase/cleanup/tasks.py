from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from samplecase.accounts.models import Company
from samplecase.cleanup.media import delete_old_files, delete_unused_media_files
from samplecase.cleanup.rows import delete_expired_rows
from samplecase.database import db
from samplecase.exports.services import delete_expired_exports
from samplecase.imports.jobs.services import delete_expired_jobs
from samplecase.media.storage import TEMPORARY_DIRECTORY, resolve_path

# A temporary file of this age was left by a process that was killed.
MAX_UPLOAD_DURATION = timedelta(days=1)


@shared_task
def delete_unused_files() -> None:
    delete_expired_rows()
    db.session.commit()
    delete_old_files(resolve_path(TEMPORARY_DIRECTORY).glob("*"), min_age=MAX_UPLOAD_DURATION)
    for company_id in db.session.scalars(select(Company.id)).all():
        delete_expired_jobs(company_id)
        delete_expired_exports(company_id)
        delete_unused_media_files(company_id)
        db.session.commit()
