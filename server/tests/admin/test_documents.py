from urllib.parse import urlencode

import pytest
from sqlalchemy import select

from samplecase.database import db
from samplecase.documents import services
from samplecase.documents.folders import move_folder
from samplecase.documents.models import Document
from samplecase.documents.queries import find_folder
from samplecase.documents.services import store_document_file
from samplecase.limits import MAX_FILE_BYTES, MAX_JSON_BYTES
from tests import factories
from tests.api_requests import pull_tables
from tests.factories import PDF_BYTES

SECOND_VERSION_BYTES = b"%PDF-1.7 second version"


@pytest.fixture
def document(company):
    return factories.create_document(company, folder="Sales")


@pytest.fixture
def document_url(document):
    return f"/admin/library/documents/{document.id}"


def upload_file(browser, url, content, *, name="Lookbook.pdf", declared_size=None):
    # Like gunicorn, the server end of this stream does not report a missing byte.
    environ = {"CONTENT_LENGTH": str(declared_size or len(content)), "wsgi.input_terminated": True}
    return browser.post(f"{url}?{urlencode({'name': name})}", content, environ_overrides=environ)


def test_uploaded_file_reaches_the_device_in_its_folder(browser, api, company, document):
    first_tables = pull_tables(api)
    folder = find_folder(company.id, "Sales")

    upload_file(browser, f"/admin/library/folders/{folder.id}/documents", SECOND_VERSION_BYTES)

    [row] = pull_tables(api, first_tables)["documents"]["rows"]
    assert (row["title"], row["folder"]) == ("Lookbook", "Sales")
    assert api.get(row["url"]).data == SECOND_VERSION_BYTES


def test_repeated_upload_adds_no_second_document(browser):
    upload_file(browser, "/admin/library/documents", PDF_BYTES)

    page = upload_file(browser, "/admin/library/documents", PDF_BYTES)

    assert "This file is already in this folder." in page.text
    assert db.session.scalars(select(Document.title)).all() == ["Lookbook"]


def test_upload_follows_a_folder_that_is_renamed_meanwhile(browser, company, document, monkeypatch):
    folder = find_folder(company.id, "Sales")

    def store_file_and_rename_folder(*arguments):
        file = store_document_file(*arguments)
        move_folder(find_folder(file.media.company_id, "Sales"), name="Selling", parent_path="")
        return file

    monkeypatch.setattr(services, "store_document_file", store_file_and_rename_folder)

    upload_file(browser, f"/admin/library/folders/{folder.id}/documents", SECOND_VERSION_BYTES)

    assert db.session.scalars(select(Document.folder)).all() == ["Selling", "Selling"]


def test_document_may_exceed_the_limit_of_other_requests(browser):
    page = upload_file(browser, "/admin/library/documents", PDF_BYTES + bytes(MAX_JSON_BYTES))

    assert page.status_code == 204


@pytest.mark.parametrize(
    ("options", "expected"),
    [
        ({"declared_size": MAX_FILE_BYTES + 1}, "The limit is 2048 MB."),
        ({"name": "Page.html"}, "Choose a PDF, Word,"),
        ({"name": "Tour.mp4"}, "This file is damaged, or not of the type that its name says."),
    ],
)
def test_refusal_says_why(browser, options, expected):
    page = upload_file(browser, "/admin/library/documents", PDF_BYTES, **options)

    assert page.get_texts("[data-error-message]")[0].startswith(expected)


def test_file_name_with_a_line_break_can_be_downloaded(browser):
    upload_file(browser, "/admin/library/documents", PDF_BYTES, name="Price\nlist.pdf")
    document_id = db.session.scalar(select(Document.id))

    response = browser.open(f"/admin/library/documents/{document_id}/file").response

    assert response.headers["Content-Disposition"] == 'inline; filename="Price list.pdf"'


def test_new_version_replaces_the_file(browser, document, document_url):
    upload_file(browser, f"{document_url}/versions", SECOND_VERSION_BYTES)

    assert (document.title, document.version) == ("Price list", 2)
    assert browser.open(f"{document_url}/file").response.data == SECOND_VERSION_BYTES


def test_current_file_is_refused_as_a_new_version(browser, document_url):
    page = upload_file(browser, f"{document_url}/versions", PDF_BYTES)

    assert "This file is the same as the current version." in page.text


def test_interrupted_upload_keeps_the_current_version(browser, document, document_url):
    page = upload_file(browser, f"{document_url}/versions", SECOND_VERSION_BYTES, declared_size=999)

    assert (page.status_code, document.version) == (400, 1)


def test_document_is_renamed_and_moved(browser, document, document_url):
    browser.open(document_url).submit({"title": "Prices 2027", "folder": ""})

    assert (document.title, document.folder, document.version) == ("Prices 2027", "", 1)


def test_attaching_keeps_a_products_other_attachments(browser, company, document, document_url):
    other_id = factories.create_document(company).id
    product = factories.create_product(company, attachment_ids=[other_id])

    browser.open(document_url).submit({"product_ids": str(product.id)})

    assert product.attachment_ids == [other_id, document.id]


def test_removed_product_loses_the_attachment(browser, company, document, document_url):
    product = factories.create_product(company, attachment_ids=[document.id])

    browser.open(document_url).submit({"product_ids": None})

    assert product.attachment_ids == []
