from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from samplecase.database import db
from samplecase.exports.models import ExportJob
from samplecase.exports.services import delete_expired_exports
from samplecase.media.storage import resolve_path
from tests import factories

CLIENT_EXPORT_PATH = "/admin/clients/export?all=1"


def read_cells(workbook):
    return {worksheet.title: list(worksheet.values) for worksheet in workbook}


def download_job_workbook(browser, export_path):
    link = browser.open(export_path).html.select_one("main .btn-primary")
    return browser.download_workbook(link["href"])


def set_max_immediate_rows(monkeypatch, row_count):
    monkeypatch.setattr("samplecase.admin.views.exports.MAX_IMMEDIATE_ROWS", row_count)


@pytest.fixture(autouse=True)
def large_lists(salesperson, monkeypatch):
    factories.create_quotation(salesperson)
    set_max_immediate_rows(monkeypatch, 0)


@pytest.fixture
def job(browser):
    browser.open(CLIENT_EXPORT_PATH)
    return db.session.scalars(select(ExportJob)).one()


@pytest.mark.parametrize("list_name", ["clients", "products", "quotations"])
def test_job_writes_the_same_workbook_as_an_immediate_export(browser, monkeypatch, list_name):
    path = f"/admin/{list_name}/export?all=1&q=e"
    job_cells = read_cells(download_job_workbook(browser, path))

    set_max_immediate_rows(monkeypatch, 1)

    assert read_cells(browser.download_workbook(path)) == job_cells


def test_job_exports_only_the_selection(browser, salesperson):
    client = factories.create_client(salesperson, name="Lin Trading")

    worksheet = download_job_workbook(browser, f"/admin/clients/export?id={client.id}").active

    assert [cell.value for cell in worksheet["A"]] == ["Client", "Lin Trading"]


def test_job_writes_in_the_language_of_the_administrator(browser, admin):
    factories.update_record(admin, language="zh")

    assert download_job_workbook(browser, CLIENT_EXPORT_PATH).sheetnames == ["客户"]


def test_pending_job_shows_progress(browser, job):
    factories.update_record(job, status="pending")

    assert "Preparing your export" in browser.open(f"/admin/exports/{job.id}").text


def test_job_that_no_worker_finishes_times_out(browser, job):
    created_at = datetime.now(UTC) - timedelta(minutes=16)
    factories.update_record(job, status="pending", created_at=created_at)

    assert "Try again" in browser.open(f"/admin/exports/{job.id}").text


def test_failed_write_is_shown(browser, monkeypatch):
    def fail_writing(*_arguments):
        raise OSError("the disk is full")

    monkeypatch.setattr("samplecase.exports.tasks.write_workbook", fail_writing)

    assert "Try again" in browser.open(CLIENT_EXPORT_PATH).text


def test_retry_exports_the_records_of_the_failed_job(browser, job, salesperson):
    factories.update_record(job, status="failed")
    factories.create_client(salesperson, name="Created later")

    browser.open(f"/admin/exports/{job.id}").submit()

    new_job = db.session.scalars(select(ExportJob).where(ExportJob.status == "done")).one()
    assert new_job.record_ids == job.record_ids


def test_workbook_is_deleted_after_a_day(job):
    path = resolve_path(job.workbook_path)
    factories.update_record(job, created_at=datetime.now(UTC) - timedelta(hours=25))

    delete_expired_exports(job.company_id)

    assert not path.exists()
