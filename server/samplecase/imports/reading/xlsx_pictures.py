"""Finds the row of each picture in an XLSX sheet, without loading the pictures."""

import re
from collections.abc import Iterator
from typing import NamedTuple
from xml.etree.ElementTree import Element, iterparse
from zipfile import ZipFile

from xlsxwriter.utility import xl_cell_to_rowcol

from samplecase.imports.reading.table import Table
from samplecase.imports.reading.xlsx_parts import find_elements, find_sheet_part, read_relationships

WPS_PICTURES_PART = "xl/cellimages.xml"
EXCEL_PICTURES_PART = "xl/richData/richValueRel.xml"
RELATIONSHIP = "{http://schemas.openxmlformats.org/officeDocument/2006/relationships}"
WPS_FORMULA = re.compile(r'DISPIMG\("(\w+)"')


class Picture(NamedTuple):
    row_index: int
    column_index: int
    # None for a picture that is linked rather than embedded.
    path: str | None


def find_attribute(parent: Element, tag: str, attribute_name: str) -> str:
    element = parent.find(f".//{{*}}{tag}")
    return "" if element is None else element.get(attribute_name, "")


def find_center_row_index(anchor: Element) -> int:
    """A picture that was positioned by hand often starts slightly above its row."""
    first_index = int(anchor.findtext("{*}from/{*}row", "0"))
    last_index = int(anchor.findtext("{*}to/{*}row", first_index))
    height = int(find_attribute(anchor, "xfrm/{*}ext", "cy") or 0)
    height_in_last_row = int(anchor.findtext("{*}to/{*}rowOff", "0"))
    return last_index if 0 < height < 2 * height_in_last_row else (first_index + last_index) // 2


def find_floating_pictures(archive: ZipFile, sheet_part: str) -> Iterator[Picture]:
    for part in read_relationships(archive, sheet_part).values():
        if "/drawings/" in part and part.endswith(".xml"):
            paths = read_relationships(archive, part)
            for anchor in find_elements(archive, part, ".//{*}from/.."):
                column_index = int(anchor.findtext("{*}from/{*}col", "0"))
                for image in anchor.findall(".//{*}blip"):
                    path = paths.get(image.get(f"{RELATIONSHIP}embed", ""))
                    yield Picture(find_center_row_index(anchor), column_index, path)


def find_wps_cell_pictures(archive: ZipFile, rows: list[list[str]]) -> Iterator[Picture]:
    """WPS Office stores a picture in a cell as a DISPIMG formula that names it."""
    paths = read_relationships(archive, WPS_PICTURES_PART)
    if not paths:
        return
    relationship_ids = {
        find_attribute(image, "cNvPr", "name"): find_attribute(
            image, "blip", f"{RELATIONSHIP}embed"
        )
        for image in find_elements(archive, WPS_PICTURES_PART, "*")
    }
    for row_index, row in enumerate(rows):
        for column_index, text in enumerate(row):
            if match := WPS_FORMULA.search(text):
                path = paths.get(relationship_ids.get(match[1], ""))
                yield Picture(row_index, column_index, path)


def find_excel_cell_pictures(archive: ZipFile, sheet_part: str) -> Iterator[Picture]:
    """Follows Excel's "Place in Cell" indexes: cell, metadata, rich value, relationship."""
    paths = read_relationships(archive, EXCEL_PICTURES_PART)
    if not paths:
        return
    paths_by_index = {
        str(index): paths.get(element.attrib[f"{RELATIONSHIP}id"])
        for index, element in enumerate(find_elements(archive, EXCEL_PICTURES_PART, "*"))
    }
    rich_values = find_elements(archive, "xl/richData/rdrichvalue.xml", "*")
    blocks = find_elements(archive, "xl/metadata.xml", ".//{*}rvb")
    records = find_elements(archive, "xl/metadata.xml", "{*}valueMetadata/*/{*}rc")
    with archive.open(sheet_part) as sheet:
        for _, element in iterparse(sheet):
            if record_number := element.get("vm"):
                block = blocks[int(records[int(record_number) - 1].attrib["v"])]
                path_index = rich_values[int(block.attrib["i"])].findtext("{*}v", "")
                row_index, column_index = xl_cell_to_rowcol(element.attrib["r"])
                yield Picture(row_index, column_index, paths_by_index.get(path_index))
            element.clear()


def add_picture_paths(archive: ZipFile, table: Table) -> None:
    """Sets table.picture_paths, and empties the cells whose content is a picture."""
    sheet_part = find_sheet_part(archive, table.sheet_name)
    cell_pictures = [
        *find_wps_cell_pictures(archive, table.rows),
        *find_excel_cell_pictures(archive, sheet_part),
    ]
    pictures = [*cell_pictures, *find_floating_pictures(archive, sheet_part)]

    for picture in cell_pictures:
        table.rows[picture.row_index][picture.column_index] = ""
    for picture in sorted(pictures, key=lambda picture: picture.column_index):
        if picture.path:
            table.picture_paths.setdefault(picture.row_index + 1, []).append(picture.path)
