from io import BytesIO

import pytest

from tests.api_requests import pull_tables
from tests.factories import build_image_bytes, create_product, update_product, update_record
from tests.imports.support import SAMPLE_TEXT, build_sheets, encode_content, export_csv

TWO_SHEETS = build_sheets(
    {
        "Mugs": [["Name", "Price"], ["Mug", 9]],
        "Bowls": [["Prices in EUR"], ["Title", "Price"], ["Bowl", 5], ["Dish", "ask"]],
    }
)


def create_job(browser, content):
    data = None if content is None else {"file": (BytesIO(encode_content(content)), "prices.csv")}
    return browser.post("/admin/imports", data).response.location


def open_columns(browser, content):
    return browser.post(f"{create_job(browser, content)}/check")


def open_review(browser, content):
    return open_columns(browser, content).submit()


def test_review_shows_the_counts_and_writes_nothing(browser, importer):
    page = open_review(browser, SAMPLE_TEXT)

    assert page.get_texts(".statistic dd")[0] == "4 products · 6 SKUs"
    assert importer.load_products() == {}


def test_confirmed_review_is_imported_once(browser, importer):
    review_page = open_review(browser, SAMPLE_TEXT)
    review_page.submit()

    page = review_page.submit()

    assert "4 products were saved" in page.text
    assert len(importer.load_products()) == 4


def test_confirmed_review_is_written_without_reading_the_file_again(browser, company, monkeypatch):
    page = open_review(browser, SAMPLE_TEXT)
    monkeypatch.delattr("samplecase.imports.source.read_spreadsheet")

    page.submit()

    assert export_csv(company).decode("utf-8-sig").splitlines() == SAMPLE_TEXT.splitlines()


def test_confirmed_review_reaches_devices_with_its_new_tags_searchable(browser, api):
    first_tables = pull_tables(api)

    open_review(browser, "Name,Tags,Price\nMug,Hotel,9").submit()

    [product] = pull_tables(api, first_tables)["products"]["rows"]
    assert product["searchText"] == "mug hotel"


def test_edit_made_after_the_review_is_kept(browser, company, importer):
    product = create_product(company, code="A", name="Mug")
    page = open_review(browser, "Code,Price\nA,12")
    update_product(product, name="Tall mug")

    page.submit()

    assert importer.export_cells("Name", "Price USD") == [("Tall mug", "12.00")]


def test_product_created_after_the_review_is_updated(browser, company, importer):
    page = open_review(browser, "Code,Name,Price\nA,Mug,12")
    create_product(company, code="A")

    page.submit()

    assert importer.export_cells("Product code", "Price USD") == [("A", "12.00")]


def test_confirmed_matches_are_remembered(browser, importer):
    open_columns(browser, "Bez,Price\nMug,9").submit({"columns-0-field": "name"}).submit()

    importer.import_file("Bez,Price\nBowl,5")

    assert importer.export_cells("Name") == [("Mug",), ("Bowl",)]


def test_problem_names_its_row_column_value_and_remedy(browser):
    page = open_review(browser, "Name,Price\nMug,<b>ask</b>")

    assert page.get_texts("#problems td") == [
        "2",
        "Price",
        "<b>ask</b>",
        "Enter a number, or leave the cell empty.",
        "Skipped",
    ]


def test_problem_is_translated(browser, admin):
    update_record(admin, language="zh")

    assert "请输入数字，或把单元格留空。" in open_review(browser, "Name,Price\nMug,ask").text


def test_problem_rows_are_downloaded_with_the_row_that_names_their_product(browser):
    page = open_review(browser, "Code,Name,Color,Price\nA,Jar,Oat,5\nB,Mug,Sage,9\n,,Oat,ask")

    rows = list(browser.download_workbook(f"{page.url}/problem-rows").active.values)

    assert rows[1:] == [
        ("B", "Mug", "Sage", "9", 3, None),
        (None, None, "Oat", "ask", 4, "Price: Enter a number, or leave the cell empty."),
    ]


def test_any_column_can_become_an_attribute_or_a_range_price(browser, importer):
    page = open_columns(browser, "Name,Glaze,Bulk\nMug,Matte,7.5")

    page.submit(
        {
            "columns-1-field": "attribute",
            "columns-2-field": "range_price",
            "columns-2-currency": "eur",
            "columns-2-min_qty": "48",
        }
    ).submit()

    assert importer.export_cells("Attribute: Glaze", "Price EUR from 48") == [("Matte", "7.50")]


def test_range_price_needs_a_currency_and_a_quantity(browser):
    page = open_columns(browser, "Name,Bulk\nMug,7.5")

    page = page.submit({"columns-1-field": "range_price", "columns-1-currency": "dollars"})

    assert set(page.get_errors()) == {"columns-1-currency", "columns-1-min_qty"}


@pytest.mark.parametrize(
    ("changes", "expected_text"),
    [
        ({"columns-0-field": ""}, "Match at least one column"),
        ({"columns-1-field": "name"}, "matched to the same field: Name, Price"),
    ],
)
def test_unusable_mapping_is_refused(browser, changes, expected_text):
    page = open_columns(browser, "Name,Price\nMug,9").submit(changes)

    assert page.status_code == 422
    assert expected_text in page.text


def test_changed_header_row_shows_its_columns(browser):
    page = open_columns(browser, "Name,Price\nBez,VK\nMug,9").submit({"header_row_number": "2"})

    assert page.get_texts("tbody th") == ["Bez", "VK"]


def test_photos_are_imported_without_a_spreadsheet(browser, sample_importer):
    job_url = create_job(browser, None)
    browser.post(f"{job_url}/photos", {"file": (BytesIO(build_image_bytes()), "MG-101.png")})

    browser.post(f"{job_url}/check").submit()

    assert len(sample_importer.load_products()["MG-101"].image_ids) == 1


def test_unreadable_file_says_what_to_do(browser):
    assert "save it as XLSX or CSV" in open_columns(browser, "%PDF-1.7").text


def test_long_list_is_paged(browser):
    page = open_review(
        browser, "Name,Price\n" + "".join(f"Mug {number},9\n" for number in range(51))
    )

    assert browser.open(f"{page.url}/new_products?page=2").get_texts("td:first-child") == ["Mug 50"]


def test_template_formats_code_columns_as_text(browser):
    worksheet = browser.download_workbook("/admin/imports/template").active

    assert [worksheet.column_dimensions[letter].number_format for letter in "AKM"] == ["@"] * 3


def test_export_follows_the_filter_of_the_product_list(browser, sample_importer):
    worksheet = browser.download_workbook("/admin/products/export?all=1&q=chandelier").active

    assert [cell.value for cell in worksheet["A"]] == ["Product code", "0042"]


def test_unchecked_sheet_is_not_imported(browser, importer):
    columns_page = open_columns(browser, TWO_SHEETS).submit({"sheet_names": "Bowls"})

    columns_page.submit().submit()

    assert importer.export_cells("Name") == [("Bowl",)]


def test_columns_of_different_sheets_can_match_the_same_field(browser, importer):
    open_review(browser, TWO_SHEETS).submit()

    assert importer.export_cells("Name") == [("Mug",), ("Bowl",)]


def test_corrected_problem_rows_keep_their_category_and_currency(browser, importer):
    workbook = browser.download_workbook(f"{open_review(browser, TWO_SHEETS).url}/problem-rows")
    workbook.active["C2"] = 7
    workbook.save(output := BytesIO())

    importer.import_file(output.getvalue())

    assert importer.export_cells("Name", "Category", "Price EUR") == [("Dish", "Bowls", "7.00")]
