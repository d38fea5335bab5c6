import pytest

from samplecase.errors import UnsupportedFileError
from tests import factories
from tests.factories import OPEN_XML_BYTES, PDF_BYTES


@pytest.fixture
def document(company):
    return factories.create_document(
        company, file_name="Price list.PDF", folder="/Sales kit / 2027/"
    )


def test_title_and_type_come_from_the_file_name(document):
    assert (document.title, document.file_type) == ("Price list", "pdf")


def test_folder_path_is_normalized(document):
    assert document.folder == "Sales kit/2027"


def test_new_version_has_a_new_url_and_the_old_one_keeps_working(api, document):
    old_url = document.url

    factories.replace_document_file(document, b"%PDF-1.7 second version")

    assert api.get(old_url).data == PDF_BYTES
    assert (document.version, api.get(document.url).data) == (2, b"%PDF-1.7 second version")


def test_same_content_is_not_a_new_version(document):
    factories.replace_document_file(document, PDF_BYTES)

    assert document.version == 1


@pytest.mark.parametrize("file_name", ["page.html", "drawing.svg", "no-extension"])
def test_unsupported_type_is_refused(company, file_name):
    with pytest.raises(UnsupportedFileError):
        factories.create_document(company, file_name=file_name)


@pytest.mark.parametrize("file_name", ["page.pdf", "page.docx", "page.xls", "page.png", "page.mp4"])
def test_renamed_page_is_refused(company, file_name):
    with pytest.raises(UnsupportedFileError):
        factories.create_document(company, content=b"<html></html>", file_name=file_name)


def test_page_with_a_pdf_signature_is_not_served_as_a_page(api, company):
    document = factories.create_document(company, content=b"<html><!-- %PDF-1.7 --></html>")

    response = api.get(document.url)

    assert (response.mimetype, response.headers["X-Content-Type-Options"]) == (
        "application/pdf",
        "nosniff",
    )


@pytest.mark.parametrize(
    ("content", "file_name", "expected"),
    [
        (factories.build_image_bytes(), "Poster.jpg", ("Poster.png", "image/png")),
        (b"\0\0\0\x14ftypqt  ", "Tour.mp4", ("Tour.mov", "video/quicktime")),
    ],
    ids=["image", "video"],
)
def test_misnamed_file_gets_its_true_type(api, company, content, file_name, expected):
    document = factories.create_document(company, content=content, file_name=file_name)

    assert (document.file_name, api.get(document.url).mimetype) == expected


def test_upload_under_the_right_name_corrects_the_content_type(company):
    factories.create_document(company, content=OPEN_XML_BYTES, file_name="Sizes.docx")

    document = factories.create_document(company, content=OPEN_XML_BYTES, file_name="Sizes.xlsx")

    assert document.content_type.endswith("spreadsheetml.sheet")
