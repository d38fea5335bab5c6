"""Lists the photos in loose files, ZIP archives and workbooks. An archive is never extracted."""

from collections.abc import Callable, Iterable, Iterator, Sequence
from contextlib import ExitStack, suppress
from dataclasses import dataclass
from functools import partial
from pathlib import Path, PurePosixPath
from typing import IO
from zipfile import BadZipFile, ZipFile, ZipInfo

from samplecase.imports.parsing.matched_tables import MatchedTable
from samplecase.imports.problems import FailureCode, ImportFailedError
from samplecase.imports.reading.delimited_text import detect_encoding
from samplecase.imports.reading.table import clean_text
from samplecase.imports.rows import RowPosition
from samplecase.limits import MAX_FILE_BYTES, MAX_IMPORT_PHOTOS, MEGABYTE

# Photos hardly compress, so an archive that expands further holds something else.
MAX_EXPANDED_BYTES = 2 * MAX_FILE_BYTES
UTF8_NAME_FLAG = 0x800
SYSTEM_FILE_NAMES = {"__macosx", "thumbs.db", "desktop.ini"}


@dataclass(frozen=True, eq=False)
class Photo:
    # A relative path with "/" separators.
    name: str
    byte_count: int
    open_stream: Callable[[], IO[bytes]]


def is_system_file(name: str) -> bool:
    parts = PurePosixPath(name.lower()).parts
    # An iPhone writes an AAE file beside each edited photo.
    return any(
        part.startswith(".") or part.endswith(".aae") or part in SYSTEM_FILE_NAMES for part in parts
    )


def decode_member_names(members: list[ZipInfo]) -> list[str]:
    """Windows writes names in the system's encoding without naming it; zipfile assumes CP437."""
    raw_names = {
        member: member.filename.encode("cp437", errors="replace")
        for member in members
        if not member.flag_bits & UTF8_NAME_FLAG and member.filename == member.orig_filename
    }
    encoding = detect_encoding(b"\n".join(raw_names.values())) or "cp437"
    return [
        raw_names[member].decode(encoding, errors="replace")
        if member in raw_names
        else member.filename
        for member in members
    ]


def create_member_photo(name: str, archive: ZipFile, member: ZipInfo) -> Photo:
    return Photo(
        clean_text(name).replace("\\", "/"), member.file_size, partial(archive.open, member)
    )


def list_archive_photos(name: str, path: Path, open_files: ExitStack) -> Iterator[Photo]:
    archive = open_files.enter_context(ZipFile(path))
    members = [member for member in archive.infolist() if not member.is_dir()]
    expanded_byte_count = sum(member.file_size for member in members)
    if path.stat().st_size > MAX_FILE_BYTES or expanded_byte_count > MAX_EXPANDED_BYTES:
        limit = MAX_FILE_BYTES // MEGABYTE
        raise ImportFailedError(FailureCode.ARCHIVE_TOO_LARGE, name=name, limit=limit)
    for member_name, member in zip(decode_member_names(members), members, strict=True):
        yield create_member_photo(member_name, archive, member)


def list_file_photos(name: str, path: Path, open_files: ExitStack) -> list[Photo]:
    """A damaged archive counts as one photo, which is then reported as unreadable."""
    if name.lower().endswith(".zip"):
        with suppress(BadZipFile):
            return list(list_archive_photos(name, path, open_files))
    return [Photo(clean_text(name), path.stat().st_size, lambda: path.open("rb"))]


def list_photos(files: Iterable[tuple[str, Path]], open_files: ExitStack) -> list[Photo]:
    """files has the (name, path) of each photo or archive."""
    photos = []
    for name, path in files:
        photos += list_file_photos(name, path, open_files)
        if len(photos) > MAX_IMPORT_PHOTOS:
            raise ImportFailedError(FailureCode.TOO_MANY_PHOTOS, limit=MAX_IMPORT_PHOTOS)
    return sorted(
        (photo for photo in photos if not is_system_file(photo.name)), key=lambda photo: photo.name
    )


def list_embedded_photos(
    path: Path, tables: Sequence[MatchedTable], open_files: ExitStack
) -> dict[RowPosition, list[Photo]]:
    """Returns the workbook's pictures by row, without a logo above the headers."""
    if not any(table.content.picture_paths for table in tables):
        return {}
    archive = open_files.enter_context(ZipFile(path))
    return {
        (table.index, number): [
            create_member_photo(
                f"{table.content.sheet_name}!{number}", archive, archive.getinfo(part)
            )
            for part in parts
        ]
        for table in tables
        for number, parts in table.content.picture_paths.items()
        if number > table.content.header_row_number
    }
