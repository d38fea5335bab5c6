"""Reads what calamine does not report of an ODS sheet: merged cells and leading zeros."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from itertools import product
from pathlib import Path
from xml.etree.ElementTree import Element, iterparse
from zipfile import ZipFile

from samplecase.imports.reading.leading_zeros import PaddedCell

OFFICE = "{urn:oasis:names:tc:opendocument:xmlns:office:1.0}"
TABLE = "{urn:oasis:names:tc:opendocument:xmlns:table:1.0}"
TEXT = "{urn:oasis:names:tc:opendocument:xmlns:text:1.0}"
PADDED_INTEGER = re.compile(r"0[0-9]+")

# The zero-based (row, column) of the first and the last cell.
CellRange = tuple[tuple[int, int], tuple[int, int]]


@dataclass
class SheetLayout:
    merged_ranges: list[CellRange] = field(default_factory=list)
    padded_cells: list[PaddedCell] = field(default_factory=list)


def get_count(element: Element, attribute_name: str) -> int:
    return int(element.get(f"{TABLE}{attribute_name}", 1))


def read_row_elements(path: Path, sheet_name: str) -> Iterator[Element]:
    with ZipFile(path) as archive, archive.open("content.xml") as content:
        current_sheet_name = None
        for event, element in iterparse(content, events=("start", "end")):
            if event == "start" and element.tag == f"{TABLE}table":
                current_sheet_name = element.get(f"{TABLE}name")
            elif event == "end" and element.tag == f"{TABLE}table-row":
                if current_sheet_name == sheet_name:
                    yield element
                element.clear()


def enumerate_repeated(
    elements: Iterable[Element], count_name: str
) -> Iterator[tuple[range, Element]]:
    """Yields each element with its indexes: one element stands for several equal rows or cells."""
    indexes = range(0)
    for element in elements:
        indexes = range(indexes.stop, indexes.stop + get_count(element, count_name))
        yield indexes, element


def read_ods_layout(path: Path, sheet_name: str) -> SheetLayout:
    layout = SheetLayout()
    rows = read_row_elements(path, sheet_name)
    for row_indexes, row in enumerate_repeated(rows, "number-rows-repeated"):
        for column_indexes, cell in enumerate_repeated(row, "number-columns-repeated"):
            if (row_count := get_count(cell, "number-rows-spanned")) > 1:
                first_cell = (row_indexes.start, column_indexes.start)
                last_cell = (row_indexes.start + row_count - 1, column_indexes.start)
                layout.merged_ranges.append((first_cell, last_cell))

            displayed_text = cell.findtext(f"{TEXT}p", "")
            if cell.get(f"{OFFICE}value") and PADDED_INTEGER.fullmatch(displayed_text):
                layout.padded_cells += [
                    PaddedCell(*position, digit_count=len(displayed_text))
                    for position in product(row_indexes, column_indexes)
                ]
    return layout
