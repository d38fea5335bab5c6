import os
from datetime import UTC, datetime, timedelta
from io import BytesIO

import pytest

from samplecase.catalog.services import delete_products
from samplecase.database import db
from samplecase.documents.services import delete_documents
from samplecase.imports.jobs import files
from samplecase.imports.jobs.services import attach_spreadsheet, create_job
from samplecase.media.services import get_media_path, prepare_image
from samplecase.media.storage import create_temporary_path, resolve_path
from tests import factories
from tests.commands import run_command

EXPIRED_TIME = datetime.now(UTC) - timedelta(days=91)


def run_cleanup():
    db.session.commit()
    assert run_command("delete-unused-files").exit_code == 0


def backdate_files(paths):
    for path in paths:
        os.utime(path, (EXPIRED_TIME.timestamp(),) * 2)


def expire_retention_period(media):
    """Leaves media as it would be 91 days after a cleanup."""
    run_cleanup()
    backdate_files(resolve_path(str(media.company_id)).rglob("*"))
    if media.unused_since:
        factories.update_record(media, unused_since=EXPIRED_TIME)


def has_file(media):
    return resolve_path(get_media_path(media)).exists()


@pytest.fixture
def image(company):
    return factories.create_image(company)


def test_unused_image_is_deleted_after_the_retention_period(image):
    expire_retention_period(image)

    run_cleanup()

    assert not has_file(image)


def test_old_image_is_kept_when_it_has_just_become_unused(company, image):
    product = factories.create_product(company, image_ids=[image.id])
    expire_retention_period(image)
    factories.update_product(product, image_ids=[])

    run_cleanup()

    assert has_file(image)


def test_unused_image_is_kept_once_a_product_uses_it(company, image):
    expire_retention_period(image)
    factories.create_product(company, image_ids=[image.id], active=False)

    run_cleanup()

    assert has_file(image)


def test_unused_image_is_kept_when_it_is_uploaded_again(company, image):
    expire_retention_period(image)
    factories.create_image(company)

    run_cleanup()

    assert has_file(image)


@pytest.mark.parametrize("column_name", ["logo_id", "bg_image_id", "music_id"])
def test_branding_file_is_kept(company, image, column_name):
    factories.update_record(company, **{column_name: image.id})
    expire_retention_period(image)

    run_cleanup()

    assert has_file(image)


def test_quotation_keeps_its_pdf_and_the_image_of_a_deleted_product(api, salesperson, image):
    product = factories.create_product(salesperson.company, image_ids=[image.id])
    line = factories.build_quote_line(product.skus[0])
    quotation = factories.create_quotation(salesperson, lines=[line], pdf=factories.PDF_BYTES)
    delete_products([product.id], company_id=product.company_id)
    expire_retention_period(image)

    run_cleanup()

    assert [api.get(url).status_code for url in (quotation.pdf_url, line.image_url)] == [200, 200]


def test_replaced_image_is_kept_once_a_late_quotation_shows_it(company, salesperson, image):
    product = factories.create_product(company, image_ids=[image.id])
    offline_line = factories.build_quote_line(product.skus[0])
    factories.update_product(product, image_ids=[])
    expire_retention_period(image)
    factories.create_quotation(salesperson, lines=[offline_line])

    run_cleanup()

    assert has_file(image)


def test_document_file_is_kept(company):
    media = factories.create_document(company).media
    expire_retention_period(media)

    run_cleanup()

    assert has_file(media)


def test_file_of_a_deleted_document_is_deleted(company):
    document = factories.create_document(company)
    delete_documents([document.id], company_id=company.id)
    expire_retention_period(document.media)

    run_cleanup()

    assert not has_file(document.media)


def test_new_file_without_a_row_is_kept(company):
    unsaved_image = prepare_image(company.id, BytesIO(factories.build_image_bytes()))

    run_cleanup()

    assert has_file(unsaved_image)


def test_old_temporary_file_is_deleted():
    with create_temporary_path() as path:
        path.touch()
        backdate_files([path])

        run_cleanup()

        assert not path.exists()


def test_upload_of_an_abandoned_import_is_deleted(admin):
    job = create_job(admin)
    attach_spreadsheet(job, "products.csv", BytesIO(b"Name"))
    path = files.resolve_job_path(job, files.SPREADSHEET)
    factories.update_record(job, queued_at=EXPIRED_TIME)

    run_cleanup()

    assert not path.exists()
