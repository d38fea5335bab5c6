"""The file types that the library accepts."""

import re
from dataclasses import dataclass
from enum import StrEnum

from samplecase.errors import UnsupportedFileError


class DocumentKind(StrEnum):
    PDF = "pdf"
    TEXT = "text"
    SPREADSHEET = "spreadsheet"
    PRESENTATION = "presentation"
    IMAGE = "image"
    VIDEO = "video"


@dataclass(frozen=True)
class FileType:
    kind: DocumentKind
    content_type: str
    # A regular expression that matches the start of the file.
    signature: bytes


class ContentMismatchError(UnsupportedFileError):
    """The file's extension is accepted, but its content is not of that kind."""


OPEN_XML = "application/vnd.openxmlformats-officedocument"
OLE_SIGNATURE = rb"\xd0\xcf\x11\xe0"
# A password-protected Open XML file is an OLE container instead of a ZIP archive.
OPEN_XML_SIGNATURE = rb"PK\x03\x04|" + OLE_SIGNATURE

# Keyed by extension. No type that a browser runs as a page, such as HTML or SVG, may be added.
FILE_TYPES = {
    "pdf": FileType(DocumentKind.PDF, "application/pdf", rb".*%PDF-"),
    "doc": FileType(DocumentKind.TEXT, "application/msword", OLE_SIGNATURE + rb"|\{\\rtf"),
    "docx": FileType(
        DocumentKind.TEXT, f"{OPEN_XML}.wordprocessingml.document", OPEN_XML_SIGNATURE
    ),
    "xls": FileType(DocumentKind.SPREADSHEET, "application/vnd.ms-excel", OLE_SIGNATURE),
    "xlsx": FileType(
        DocumentKind.SPREADSHEET, f"{OPEN_XML}.spreadsheetml.sheet", OPEN_XML_SIGNATURE
    ),
    "ppt": FileType(DocumentKind.PRESENTATION, "application/vnd.ms-powerpoint", OLE_SIGNATURE),
    "pptx": FileType(
        DocumentKind.PRESENTATION, f"{OPEN_XML}.presentationml.presentation", OPEN_XML_SIGNATURE
    ),
    "jpg": FileType(DocumentKind.IMAGE, "image/jpeg", rb"\xff\xd8\xff"),
    "jpeg": FileType(DocumentKind.IMAGE, "image/jpeg", rb"\xff\xd8\xff"),
    "png": FileType(DocumentKind.IMAGE, "image/png", rb"\x89PNG"),
    "webp": FileType(DocumentKind.IMAGE, "image/webp", rb"RIFF.{4}WEBP"),
    "mp4": FileType(DocumentKind.VIDEO, "video/mp4", rb".{4}ftyp(?!qt)"),
    "m4v": FileType(DocumentKind.VIDEO, "video/mp4", rb".{4}ftyp(?!qt)"),
    "mov": FileType(DocumentKind.VIDEO, "video/quicktime", rb".{4}(ftypqt|moov|mdat|wide|free)"),
}


def detect_extension(header: bytes, declared_extension: str) -> str:
    """Returns the extension that fits header: "png" for a PNG image that is named photo.jpg."""
    declared_kind = FILE_TYPES[declared_extension].kind
    for extension in (declared_extension, *FILE_TYPES):
        file_type = FILE_TYPES[extension]
        if file_type.kind == declared_kind and re.match(file_type.signature, header, re.DOTALL):
            return extension
    raise ContentMismatchError(f"the content does not match the extension {declared_extension!r}")
