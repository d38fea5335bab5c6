"""Reads the number formats of an XLSX sheet."""

from collections.abc import Iterator
from xml.etree.ElementTree import iterparse
from zipfile import ZipFile

from xlsxwriter.utility import xl_cell_to_rowcol

from samplecase.imports.reading.number_formats import FormattedCell, is_significant_format
from samplecase.imports.reading.xlsx_parts import find_elements, find_sheet_part

STYLES_PART = "xl/styles.xml"


def read_format_codes(archive: ZipFile) -> dict[str, str]:
    """Returns the significant formats by the style index that a cell's s attribute holds."""
    codes_by_id = {
        element.get("numFmtId"): element.get("formatCode", "")
        for element in find_elements(archive, STYLES_PART, "{*}numFmts/*")
    }
    return {
        str(index): code
        for index, style in enumerate(find_elements(archive, STYLES_PART, "{*}cellXfs/*"))
        if is_significant_format(code := codes_by_id.get(style.get("numFmtId"), ""))
    }


def find_formatted_cells(archive: ZipFile, sheet_name: str) -> Iterator[FormattedCell]:
    format_codes = read_format_codes(archive)
    if not format_codes:
        return
    with archive.open(find_sheet_part(archive, sheet_name)) as sheet:
        for _, element in iterparse(sheet):
            format_code = format_codes.get(element.get("s", ""))
            if format_code and element.findtext("{*}v") and "r" in element.attrib:
                row_index, column_index = xl_cell_to_rowcol(element.attrib["r"])
                yield FormattedCell(row_index, column_index, format_code)
            elif element.tag.endswith("}row"):
                element.clear()
