"""Reads what calamine does not report of an ODS workbook: merged cells and number formats."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from itertools import groupby, product
from operator import itemgetter
from pathlib import Path
from xml.etree.ElementTree import Element, iterparse
from zipfile import ZipFile

from samplecase.imports.reading.number_formats import FormattedCell

CONTENT_PART = "content.xml"
OFFICE = "{urn:oasis:names:tc:opendocument:xmlns:office:1.0}"
TABLE = "{urn:oasis:names:tc:opendocument:xmlns:table:1.0}"
TEXT = "{urn:oasis:names:tc:opendocument:xmlns:text:1.0}"
PADDED_INTEGER = re.compile(r"0[0-9]+")

# The zero-based (row, column) of the first and the last cell.
CellRange = tuple[tuple[int, int], tuple[int, int]]


@dataclass
class SheetLayout:
    merged_ranges: list[CellRange] = field(default_factory=list)
    formatted_cells: list[FormattedCell] = field(default_factory=list)


def get_count(element: Element, attribute_name: str) -> int:
    return int(element.get(f"{TABLE}{attribute_name}", 1))


def read_row_elements(path: Path) -> Iterator[tuple[str, Element]]:
    """Yields each row with the name of its sheet."""
    with ZipFile(path) as archive, archive.open(CONTENT_PART) as content:
        sheet_name = ""
        for event, element in iterparse(content, events=("start", "end")):
            if event == "start" and element.tag == f"{TABLE}table":
                sheet_name = element.get(f"{TABLE}name", "")
            elif event == "end" and element.tag == f"{TABLE}table-row":
                yield sheet_name, element
                element.clear()


def enumerate_repeated(
    elements: Iterable[Element], count_name: str
) -> Iterator[tuple[range, Element]]:
    """Yields each element with its indexes: one element stands for several equal rows or cells."""
    indexes = range(0)
    for element in elements:
        indexes = range(indexes.stop, indexes.stop + get_count(element, count_name))
        yield indexes, element


def find_format_code(cell: Element) -> str | None:
    if not cell.get(f"{OFFICE}value"):
        return None
    displayed_text = cell.findtext(f"{TEXT}p", "")
    is_padded = PADDED_INTEGER.fullmatch(displayed_text)
    return "0" * len(displayed_text) if is_padded else cell.get(f"{OFFICE}currency")


def build_layout(rows: Iterable[Element]) -> SheetLayout:
    layout = SheetLayout()
    for row_indexes, row in enumerate_repeated(rows, "number-rows-repeated"):
        for column_indexes, cell in enumerate_repeated(row, "number-columns-repeated"):
            if (row_count := get_count(cell, "number-rows-spanned")) > 1:
                first_cell = (row_indexes.start, column_indexes.start)
                last_cell = (row_indexes.start + row_count - 1, column_indexes.start)
                layout.merged_ranges.append((first_cell, last_cell))

            if format_code := find_format_code(cell):
                layout.formatted_cells += [
                    FormattedCell(*position, format_code)
                    for position in product(row_indexes, column_indexes)
                ]
    return layout


def read_ods_layouts(path: Path) -> dict[str, SheetLayout]:
    return {
        sheet_name: build_layout(row for _, row in rows)
        for sheet_name, rows in groupby(read_row_elements(path), key=itemgetter(0))
    }
