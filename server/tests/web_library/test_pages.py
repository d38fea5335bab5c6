from io import BytesIO

import pytest
from PIL import Image

from samplecase.documents.folders import create_folder
from tests import factories
from tests.factories import VIDEO_BYTES, build_pdf_bytes


def open_document(browser, company, **options):
    return browser.open(f"/library/documents/{factories.create_document(company, **options).id}")


def test_folder_shows_its_subfolders_and_documents(library_browser, company):
    factories.create_document(company, title="Lookbook", folder="Sales")
    factories.create_document(company, title="Pitch", folder="Sales/Hotels")
    folder_url = library_browser.open("/library/").html.select_one(".folder-card")["href"]

    page = library_browser.open(folder_url)

    assert page.get_texts(".folder-card, .document-row strong") == ["Hotels 1 document", "Lookbook"]


def test_empty_folder_is_not_listed(library_browser, company):
    factories.commit_record(create_folder(company.id, name="Fairs", parent_path=""))

    assert library_browser.open("/library/").get_texts(".folder-card") == []


def test_search_finds_a_document_in_any_folder(library_browser, company):
    factories.create_document(company, title="Lookbook")
    factories.create_document(company, title="Pitch", folder="Sales/Hotels")

    page = library_browser.open("/library/search?q=PITCH")

    assert page.get_texts(".document-row strong") == ["Pitch"]


def test_title_and_folder_stay_text(library_browser, company):
    factories.create_document(company, title="<i>Pitch", folder="<i>Sales")

    page = library_browser.open("/library/")

    assert page.get_texts(".document-row") == ["<i>Pitch PDF · 1 KB · <i>Sales"]


def test_language_follows_the_browser(library_browser):
    page = library_browser.open("/library/", headers={"Accept-Language": "zh-CN,en-US;q=0.8"})

    assert page.get_texts("h1") == ["资料库"]


def test_pdf_is_shown_as_one_image_for_each_page(library_browser, company):
    page = open_document(library_browser, company, content=build_pdf_bytes(["red", "blue"]))

    [_, second_page] = page.html.select(".pdf-page img")
    image = Image.open(BytesIO(library_browser.open(second_page["src"]).response.data))

    assert image.size == (int(second_page["width"]), int(second_page["height"])) == (1600, 800)
    assert image.getpixel((800, 400)) == pytest.approx((0, 0, 255), abs=4)


@pytest.mark.parametrize("page_number", [0, 2])
def test_page_outside_the_pdf_is_not_found(library_browser, company, page_number):
    page = open_document(library_browser, company, content=build_pdf_bytes(["red"]))

    assert library_browser.open(f"{page.url}/pages/{page_number}").status_code == 404


def test_damaged_pdf_offers_the_file_instead(library_browser, company):
    page = open_document(library_browser, company, content=b"%PDF-1.7 truncated")

    assert "The pages cannot be shown" in page.text
    assert page.get_texts("main a") == ["Open file"]


def test_video_is_streamed_with_range(library_browser, company):
    page = open_document(library_browser, company, content=VIDEO_BYTES, file_name="Tour.mp4")

    response = library_browser.open(page.html.video["src"], headers={"Range": "bytes=4-7"}).response

    assert (response.status_code, response.mimetype, response.data) == (206, "video/mp4", b"ftyp")
