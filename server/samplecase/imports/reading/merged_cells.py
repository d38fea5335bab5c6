from collections.abc import Iterable, Iterator
from pathlib import Path
from xml.etree import ElementTree
from zipfile import ZipFile

ODS_TABLE = "{urn:oasis:names:tc:opendocument:xmlns:table:1.0}"

# The zero-based (row, column) of the first and the last cell.
CellRange = tuple[tuple[int, int], tuple[int, int]]


def fill_merged_cells(rows: list[list[str]], ranges: Iterable[CellRange]) -> None:
    """Repeats a merged cell's value in each of its rows, in its first column only."""
    for (first_row_index, column_index), (last_row_index, _) in ranges:
        merged_rows = rows[first_row_index : last_row_index + 1]
        for row in merged_rows[1:]:
            if column_index < len(row):
                row[column_index] = merged_rows[0][column_index]


def get_count(element: ElementTree.Element, attribute_name: str) -> int:
    return int(element.get(f"{ODS_TABLE}{attribute_name}", 1))


def read_ods_merged_ranges(path: Path, sheet_name: str) -> Iterator[CellRange]:
    """calamine reports merged cells for Excel's formats only."""
    with ZipFile(path) as archive, archive.open("content.xml") as content:
        current_sheet_name = None
        row_index = 0
        for event, element in ElementTree.iterparse(content, events=("start", "end")):
            if event == "start" and element.tag == f"{ODS_TABLE}table":
                current_sheet_name = element.get(f"{ODS_TABLE}name")
            elif event == "end" and element.tag == f"{ODS_TABLE}table-row":
                if current_sheet_name == sheet_name:
                    yield from read_row_ranges(element, row_index)
                    row_index += get_count(element, "number-rows-repeated")
                element.clear()


def read_row_ranges(row: ElementTree.Element, row_index: int) -> Iterator[CellRange]:
    column_index = 0
    for cell in row:
        row_count = get_count(cell, "number-rows-spanned")
        if row_count > 1:
            yield (row_index, column_index), (row_index + row_count - 1, column_index)
        column_index += get_count(cell, "number-columns-repeated")
