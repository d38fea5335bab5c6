"""Files under MEDIA_DIRECTORY, named by content hash. A file appears whole or not at all."""

import hashlib
import os
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import IO
from uuid import UUID, uuid4

from flask import current_app

from samplecase.errors import IncompleteUploadError, LimitExceededError
from samplecase.limits import MEGABYTE

# A PDF's signature can be anywhere in this many leading bytes.
HEADER_BYTES = 1024
TEMPORARY_DIRECTORY = "incoming"


@dataclass(frozen=True)
class ReceivedFile:
    temporary_path: Path
    content_hash: str
    size: int

    def read_header(self) -> bytes:
        with self.temporary_path.open("rb") as file:
            return file.read(HEADER_BYTES)


def build_relative_path(company_id: UUID, kind: str, content_hash: str) -> str:
    return f"{company_id}/{kind}/{content_hash[:2]}/{content_hash}"


def resolve_path(relative_path: str) -> Path:
    media_directory: Path = current_app.config["MEDIA_DIRECTORY"]
    return media_directory / relative_path


@contextmanager
def create_temporary_path() -> Iterator[Path]:
    """Yields a path on MEDIA_DIRECTORY's file system, so that move_into_storage is atomic."""
    path = resolve_path(f"{TEMPORARY_DIRECTORY}/{uuid4().hex}")
    path.parent.mkdir(parents=True, exist_ok=True)
    try:
        yield path
    finally:
        path.unlink(missing_ok=True)


@contextmanager
def receive_file(
    stream: IO[bytes], *, max_bytes: int, expected_size: int | None = None
) -> Iterator[ReceivedFile]:
    """Streams to a temporary file, which is deleted on exit unless it was moved into storage.

    Pass expected_size for a request body: under gunicorn, a dropped connection just ends it.
    """
    with create_temporary_path() as path:
        digest = hashlib.sha256()
        size = 0
        with path.open("wb") as file:
            while chunk := stream.read(MEGABYTE):
                size += len(chunk)
                if size > max_bytes:
                    raise LimitExceededError("file_bytes", limit=max_bytes)
                digest.update(chunk)
                file.write(chunk)
        if expected_size is not None and size != expected_size:
            raise IncompleteUploadError(f"expected {expected_size} bytes, got {size}")
        yield ReceivedFile(path, digest.hexdigest(), size)


def move_into_storage(temporary_path: Path, relative_path: str) -> None:
    # The content must be on disk before a committed row refers to it.
    with temporary_path.open("rb") as file:
        os.fsync(file.fileno())
    destination = resolve_path(relative_path)
    destination.parent.mkdir(parents=True, exist_ok=True)
    temporary_path.replace(destination)
