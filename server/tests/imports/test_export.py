import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from samplecase.imports.export import build_template_sheet
from tests import factories
from tests.api_requests import pull_tables
from tests.imports.support import SAMPLE_TEXT, Importer, export_csv, export_xlsx

FRAGMENTS = [
    "a",
    "É",
    "杯",
    "0",
    " ",
    ",",
    ";",
    ">",
    "'",
    '"',
    "=",
    "-",
    "\n",
    "\\",
    "<b>",
    "&amp;",
]
awkward_texts = st.lists(st.sampled_from(FRAGMENTS), max_size=6).map(
    lambda parts: "".join(parts) + "x"
)


def test_export_reproduces_the_imported_sample(sample_importer, company):
    assert export_csv(company).decode("utf-8-sig").splitlines() == SAMPLE_TEXT.splitlines()


@pytest.mark.parametrize("export_file", [export_csv, export_xlsx])
def test_importing_an_export_syncs_nothing(sample_importer, company, api, export_file):
    first_tables = pull_tables(api)

    sample_importer.import_file(export_file(company))

    tables = pull_tables(api, first_tables)
    assert [name for name, page in tables.items() if page["rows"] or page["removedIds"]] == []


@settings(max_examples=20)
@given(text=awkward_texts, export_file=st.sampled_from([export_csv, export_xlsx]))
@example(text="<r>x</r>", export_file=export_xlsx)
@example(text="_x0041_", export_file=export_xlsx)
@example(text="'=1", export_file=export_csv)
def test_importing_an_export_changes_no_text(tmp_path, text, export_file):
    company = factories.create_company()
    factories.create_product(
        company,
        **dict.fromkeys(["code", "name", "secondary_name", "description", "unit"], text),
        category_id=factories.create_category(company, name=text).id,
        tag_ids=[factories.create_tag(company, name=text).id],
        attributes=[{"name": text, "values": [text]}],
        skus=[
            factories.build_sku_draft(
                code=text, name=text, barcode=text, combo={text: text}, price="1.125"
            )
        ],
    )

    report = Importer(company, tmp_path).import_file(export_file(company))

    assert (report.changes, report.problems, report.products.unchanged) == ([], [], 1)


def test_csv_export_keeps_a_formula_as_text(company):
    factories.create_product(company, name="=1+1")

    assert b",'=1+1," in export_csv(company)


def test_template_has_the_headers_of_the_sample(company):
    factories.update_record(company, currencies=["USD", "CNY"])

    titles = [column.title for column in build_template_sheet(company).columns]

    assert ",".join(titles) == SAMPLE_TEXT.splitlines()[0]
