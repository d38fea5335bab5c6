"""Builds files, imports them and reads the result."""

from io import BytesIO
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

import xlwt
from xlsxwriter import Workbook

from samplecase.catalog.services import load_product_drafts
from samplecase.database import db
from samplecase.imports.export import build_product_sheet, write_csv
from samplecase.imports.reading.table import ReadOptions
from samplecase.imports.services import import_products
from samplecase.imports.source import ImportRequest, open_source
from samplecase.spreadsheets import write_workbook

SAMPLE_PATH = Path(__file__).parent / "products.csv"
SAMPLE_TEXT = SAMPLE_PATH.read_text(encoding="utf-8")


def add_sheet(workbook, name, rows):
    worksheet = workbook.add_worksheet(name)
    for index, row in enumerate(rows):
        worksheet.write_row(index, 0, row)
    return worksheet


def build_workbook(rows, edit_workbook=None):
    output = BytesIO()
    with Workbook(output) as workbook:
        worksheet = add_sheet(workbook, "Products", rows)
        if edit_workbook:
            edit_workbook(workbook, worksheet)
    return output.getvalue()


def build_sheets(rows_by_sheet_name):
    output = BytesIO()
    with Workbook(output) as workbook:
        for name, rows in rows_by_sheet_name.items():
            add_sheet(workbook, name, rows)
    return output.getvalue()


def build_archive(contents_by_name, base=b""):
    output = BytesIO(base)
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return output.getvalue()


def build_xls_workbook(rows, *, number_format):
    workbook = xlwt.Workbook()
    worksheet = workbook.add_sheet("Products")
    style = xlwt.easyxf(num_format_str=number_format)
    for row_index, row in enumerate(rows):
        for column_index, value in enumerate(row):
            worksheet.write(row_index, column_index, value, style)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_ods_cell(text, attributes="", *, value_type="string"):
    opening_tag = f'<table:table-cell office:value-type="{value_type}" {attributes}>'
    return f"{opening_tag}<text:p>{text}</text:p></table:table-cell>"


def build_ods_workbook(rows):
    """Each row is the XML of its cells."""
    namespaces = " ".join(
        f'xmlns:{name}="urn:oasis:names:tc:opendocument:xmlns:{name}:1.0"'
        for name in ("office", "table", "text")
    )
    content = (
        f"<office:document-content {namespaces}><office:body><office:spreadsheet>"
        '<table:table table:name="Products">'
        + "".join(f"<table:table-row>{row}</table:table-row>" for row in rows)
        + "</table:table></office:spreadsheet></office:body></office:document-content>"
    )
    return build_archive(
        {
            "mimetype": "application/vnd.oasis.opendocument.spreadsheet",
            "META-INF/manifest.xml": "<manifest/>",
            "content.xml": content,
        }
    )


def export_csv(company):
    output = BytesIO()
    write_csv(build_product_sheet(company), output)
    return output.getvalue()


def export_xlsx(company):
    output = BytesIO()
    write_workbook([build_product_sheet(company)], output)
    return output.getvalue()


def encode_content(content):
    return content.encode() if isinstance(content, str) else content


def list_problems(report):
    return [(problem.row_number, problem.code) for problem in report.problems]


class Importer:
    def __init__(self, company, directory):
        self.company = company
        self.directory = directory

    def write_file(self, name, content):
        path = self.directory / name
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(encode_content(content))
        return path

    def import_file(self, content, *, photos=None, mapping=None, **options):
        """content is CSV text, a file's bytes, or None for photos only. Returns the report."""
        request = ImportRequest(
            None if content is None else self.write_file("spreadsheet", content),
            ReadOptions(**options),
            mapping or {},
            [(name, self.write_file(name, photo)) for name, photo in (photos or {}).items()],
        )
        with open_source(self.company, request) as source:
            plan = import_products(self.company, source)
        db.session.commit()
        return plan.report

    def load_products(self):
        return {product.code: product for product in load_product_drafts(self.company.id)}

    def export_cells(self, *headers):
        """Returns, for each SKU, the export's cells under headers as text."""
        sheet = build_product_sheet(self.company)
        titles = [column.title for column in sheet.columns]
        return [
            tuple(
                "" if (cell := row[titles.index(header)]) is None else str(cell)
                for header in headers
            )
            for row in sheet.rows
        ]
