from io import BytesIO

import pytest

from samplecase.documents.services import replace_document_file
from samplecase.errors import UnsupportedFileError
from tests import factories
from tests.factories import PDF_BYTES


@pytest.fixture
def document(company):
    return factories.create_document(
        company, file_name="Price list.PDF", folder="/Sales kit / 2027/"
    )


def replace_file(document, content):
    replace_document_file(
        document.id, BytesIO(content), file_name="New.pdf", company_id=document.company_id
    )


def test_title_and_type_come_from_the_file_name(document):
    assert (document.title, document.file_type) == ("Price list", "pdf")


def test_folder_path_is_normalized(document):
    assert document.folder == "Sales kit/2027"


def test_new_version_has_a_new_url_and_the_old_one_keeps_working(api, document):
    old_url = document.url

    replace_file(document, b"%PDF-1.7 second version")

    assert api.get(old_url).data == PDF_BYTES
    assert (document.version, api.get(document.url).data) == (2, b"%PDF-1.7 second version")


def test_same_content_is_not_a_new_version(document):
    replace_file(document, PDF_BYTES)

    assert document.version == 1


@pytest.mark.parametrize("file_name", ["page.html", "drawing.svg", "no-extension"])
def test_unsupported_type_is_refused(company, file_name):
    with pytest.raises(UnsupportedFileError):
        factories.create_document(company, file_name=file_name)


def test_renamed_page_is_not_served_as_a_page(api, company):
    document = factories.create_document(company, content=b"<html></html>", file_name="page.pdf")

    response = api.get(document.url)

    assert (response.mimetype, response.headers["X-Content-Type-Options"]) == (
        "application/pdf",
        "nosniff",
    )
