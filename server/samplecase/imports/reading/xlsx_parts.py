"""Finds the XML documents inside an XLSX archive."""

import posixpath
from xml.etree.ElementTree import Element, fromstring
from zipfile import ZipFile

WORKBOOK_PART = "xl/workbook.xml"


def find_elements(archive: ZipFile, part: str, pattern: str) -> list[Element]:
    return fromstring(archive.read(part)).findall(pattern) if part in archive.NameToInfo else []


def read_relationships(archive: ZipFile, part: str) -> dict[str, str]:
    """Returns the paths of the parts to which part refers, by relationship id."""
    directory, name = posixpath.split(part)
    paths = {}
    for element in find_elements(archive, f"{directory}/_rels/{name}.rels", "*"):
        path = posixpath.normpath(posixpath.join(directory, element.attrib["Target"])).lstrip("/")
        if path in archive.NameToInfo:
            paths[element.attrib["Id"]] = path
    return paths


def find_sheet_part(archive: ZipFile, sheet_name: str) -> str:
    sheets = find_elements(archive, WORKBOOK_PART, "{*}sheets/*")
    sheet = next(sheet for sheet in sheets if sheet.get("name") == sheet_name)
    # The attribute's namespace differs between the transitional and the strict format.
    relationship_id = next(value for name, value in sheet.items() if name.endswith("}id"))
    return read_relationships(archive, WORKBOOK_PART)[relationship_id]
