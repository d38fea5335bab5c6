import os
from datetime import UTC, datetime, timedelta
from io import BytesIO

import pytest
from celery import Celery
from sqlalchemy import make_url, text

from samplecase.database import db
from samplecase.imports.jobs import files, services
from samplecase.imports.jobs.tasks import run_import_step
from samplecase.imports.models import ImportJob, ImportStatus
from tests.api_requests import pull_tables
from tests.factories import build_image_bytes, update_record
from tests.imports.support import SAMPLE_TEXT
from tests.processes import requires_redis, run_worker, wait_until


@pytest.fixture
def job(admin):
    """A confirmed job that no worker has taken."""
    job = services.create_job(admin)
    services.attach_spreadsheet(job, "products.csv", BytesIO(SAMPLE_TEXT.encode()))
    return update_record(job, status=ImportStatus.IMPORTING)


def send_task(job, environment):
    queue_name = make_url(environment["DATABASE_URL"]).database
    with Celery(broker=os.environ["REDIS_URL"], set_as_current=False) as celery:
        celery.send_task(run_import_step.name, [job.id], queue=queue_name)


def read_status(job):
    services.fail_if_abandoned(job)
    db.session.commit()
    return job.status


@requires_redis
def test_killed_worker_leaves_the_catalog_and_fails_the_job(job, api, environment):
    expected = pull_tables(api)
    send_task(job, environment)
    waiting_query = text(
        "SELECT true FROM pg_locks WHERE relation = 'skus'::regclass AND NOT granted"
    )

    # The table lock stops the worker after it has written the categories, tags and products.
    with db.engine.connect() as connection:
        connection.execute(text("LOCK TABLE skus IN SHARE MODE"))
        with run_worker(environment):
            wait_until(lambda: connection.scalar(waiting_query))
            assert read_status(job) == ImportStatus.IMPORTING

    wait_until(lambda: read_status(job) == ImportStatus.FAILED)
    assert pull_tables(api) == expected


def test_error_while_saving_leaves_the_catalog_and_fails_the_job(job, api, monkeypatch):
    def fail_saving(*_arguments):
        raise OSError("the disk is full")

    expected = pull_tables(api)
    monkeypatch.setattr("samplecase.imports.services.save_products", fail_saving)

    run_import_step(job.id)

    assert pull_tables(api) == expected
    assert job.failure.code == "interrupted"


def test_queued_job_waits_for_a_worker(job):
    assert read_status(job) == ImportStatus.IMPORTING


def test_job_that_timed_out_in_the_queue_is_not_run_later(job, importer):
    update_record(job, queued_at=datetime.now(UTC) - timedelta(minutes=16))
    assert read_status(job) == ImportStatus.FAILED

    run_import_step(job.id)

    assert importer.load_products() == {}


def test_uploads_are_deleted_after_the_import(job):
    run_import_step(job.id)

    assert not files.resolve_job_path(job, files.SPREADSHEET).exists()


def test_expired_job_is_deleted_with_its_files(job, admin):
    job_id, path = job.id, files.resolve_job_path(job, files.SPREADSHEET)
    update_record(job, queued_at=datetime.now(UTC) - timedelta(days=31))

    services.create_job(admin)

    assert (db.session.get(ImportJob, job_id), path.exists()) == (None, False)


@requires_redis
def test_forked_worker_prepares_photos(job, environment, importer):
    services.attach_photo_file(job, "MG-101.png", BytesIO(build_image_bytes(size=(800, 600))))
    send_task(job, environment)

    with run_worker(environment):
        wait_until(lambda: read_status(job) == ImportStatus.DONE)

    assert len(importer.load_products()["MG-101"].image_ids) == 1
