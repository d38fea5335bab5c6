"""Stores media in two steps, so that slow file work never holds the catalog lock.

A prepare function writes the files and returns an unsaved Media, or the company's existing row
for the same content. save_media then inserts the rows.
"""

from collections.abc import Collection, Sequence
from pathlib import PurePath
from typing import IO
from uuid import UUID

from samplecase.database import db, matches_any, select_records
from samplecase.errors import UnsupportedFileError
from samplecase.limits import MAX_AUDIO_BYTES, MAX_IMAGE_BYTES
from samplecase.media.image_decoding import decode_image
from samplecase.media.image_encoding import ImageEncoder
from samplecase.media.models import Media, MediaKind
from samplecase.media.schemas import MediaSize
from samplecase.media.storage import (
    ReceivedFile,
    build_relative_path,
    create_temporary_path,
    move_into_storage,
    receive_file,
    resolve_path,
)
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup

# The longest edge in pixels. Largest first, because each size is reduced from the previous one.
IMAGE_EDGES = {MediaSize.ORIGINAL: 4096, MediaSize.LARGE: 1600, MediaSize.THUMBNAIL: 480}
AUDIO_CONTENT_TYPES = {
    "mp3": "audio/mpeg",
    "m4a": "audio/mp4",
    "aac": "audio/aac",
    "wav": "audio/wav",
}


def build_image_path(company_id: UUID, content_hash: str, size: MediaSize) -> str:
    return f"{build_relative_path(company_id, MediaKind.IMAGE, content_hash)}-{size}"


def get_media_path(media: Media, size: MediaSize = MediaSize.ORIGINAL) -> str:
    """Returns the file's path relative to MEDIA_DIRECTORY. Only an image has several sizes."""
    if media.kind == MediaKind.IMAGE:
        return build_image_path(media.company_id, media.content_hash, size)
    return build_relative_path(media.company_id, media.kind, media.content_hash)


def has_image_files(company_id: UUID, content_hash: str) -> bool:
    """False for a stored image after its files were deleted as unused, or lost."""
    paths = (build_image_path(company_id, content_hash, size) for size in MediaSize)
    return all(resolve_path(path).exists() for path in paths)


def get_file_extension(file_name: str) -> str:
    return PurePath(file_name).suffix.removeprefix(".").lower()


def get_accepted_extension(file_name: str, accepted_extensions: Collection[str]) -> str:
    extension = get_file_extension(file_name)
    if extension not in accepted_extensions:
        raise UnsupportedFileError(
            f"the file extension must be one of {', '.join(accepted_extensions)}, got {extension!r}"
        )
    return extension


def prepare_image(company_id: UUID, stream: IO[bytes]) -> Media:
    with receive_file(stream, max_bytes=MAX_IMAGE_BYTES) as file:
        query = select_records(Media, company_id).where(
            Media.kind == MediaKind.IMAGE,
            Media.content_hash == file.content_hash,
            # Writing an unused image's files again postpones their deletion.
            Media.unused_since.is_(None),
        )
        existing_media = db.session.scalar(query)
        if existing_media and has_image_files(company_id, file.content_hash):
            return existing_media
        encoder = ImageEncoder(decode_image(file.temporary_path))

    media = Media(
        company_id=company_id,
        kind=MediaKind.IMAGE,
        content_hash=file.content_hash,
        content_type=encoder.content_type,
    )
    byte_counts: dict[MediaSize, int] = {}
    for size, edge in IMAGE_EDGES.items():
        encoder.reduce_image(edge)
        with create_temporary_path() as path:
            encoder.write_file(path)
            byte_counts[size] = path.stat().st_size
            move_into_storage(path, get_media_path(media, size))
    media.original_size = byte_counts[MediaSize.ORIGINAL]
    media.large_size = byte_counts[MediaSize.LARGE]
    media.thumbnail_size = byte_counts[MediaSize.THUMBNAIL]
    return media


def prepare_file(company_id: UUID, file: ReceivedFile, kind: MediaKind, content_type: str) -> Media:
    """Stores file unchanged."""
    if file.size == 0:
        raise UnsupportedFileError("the file is empty")
    media = Media(
        company_id=company_id,
        kind=kind,
        content_hash=file.content_hash,
        content_type=content_type,
        original_size=file.size,
    )
    move_into_storage(file.temporary_path, get_media_path(media))
    return media


def prepare_audio(company_id: UUID, stream: IO[bytes], *, file_name: str) -> Media:
    extension = get_accepted_extension(file_name, AUDIO_CONTENT_TYPES)
    with receive_file(stream, max_bytes=MAX_AUDIO_BYTES) as file:
        return prepare_file(company_id, file, MediaKind.AUDIO, AUDIO_CONTENT_TYPES[extension])


def save_media(company_id: UUID, prepared_media: Sequence[Media]) -> list[Media]:
    """Returns the stored row for each of prepared_media, in order. Equal content shares a row."""
    lock_sync_groups(company_id, SyncGroup.CATALOG)
    content_hashes = [media.content_hash for media in prepared_media]
    query = select_records(Media, company_id).where(matches_any(Media.content_hash, content_hashes))
    rows = {(media.kind, media.content_hash): media for media in db.session.scalars(query)}
    saved_media = [
        rows.setdefault((media.kind, media.content_hash), media) for media in prepared_media
    ]
    db.session.add_all(saved_media)
    db.session.flush()
    return saved_media
