"""An import's photos: their content hashes, and the media that the used ones become."""

import hashlib
import zlib
from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from io import BytesIO
from uuid import UUID
from zipfile import BadZipFile

from flask import current_app
from flask.ctx import AppContext

from samplecase.errors import LimitExceededError, UnsupportedFileError
from samplecase.imports.photos.sources import Photo
from samplecase.imports.rows import RowPosition
from samplecase.imports.schemas import UnusedPhotoReason
from samplecase.limits import MAX_IMAGE_BYTES
from samplecase.media.image_decoding import open_image
from samplecase.media.models import Media
from samplecase.media.services import prepare_image

# Pillow and libvips release the GIL. Each thread holds one decoded image.
THREAD_COUNT = 4
# zipfile raises RuntimeError for an encrypted member and for an unknown compression method.
PHOTO_ERRORS = (LimitExceededError, UnsupportedFileError, BadZipFile, zlib.error, RuntimeError)


@dataclass
class PhotoCollection:
    named_photos: list[Photo]
    photos_by_position: dict[RowPosition, list[Photo]] = field(default_factory=dict)
    refusal_reasons: dict[Photo, UnusedPhotoReason] = field(default_factory=dict)
    content_hashes: dict[Photo, str] = field(default_factory=dict)
    prepared_media: dict[Photo, Media] = field(default_factory=dict)

    def list_photos(self) -> list[Photo]:
        embedded_photos = [photo for row in self.photos_by_position.values() for photo in row]
        return self.named_photos + embedded_photos

    def refuse_photo(self, photo: Photo, error: Exception) -> None:
        if isinstance(error, LimitExceededError):
            self.refusal_reasons[photo] = UnusedPhotoReason.TOO_LARGE
        elif photo.name.lower().endswith((".heic", ".heif")):
            self.refusal_reasons[photo] = UnusedPhotoReason.HEIC
        else:
            self.refusal_reasons[photo] = UnusedPhotoReason.UNREADABLE

    def find_content_hash(self, photo: Photo) -> str | None:
        """Returns None for a photo that cannot be used."""
        if photo not in self.content_hashes and photo not in self.refusal_reasons:
            try:
                self.content_hashes[photo] = inspect_photo(photo)
            except (*PHOTO_ERRORS, OSError, EOFError) as error:
                self.refuse_photo(photo, error)
        return None if photo in self.refusal_reasons else self.content_hashes[photo]

    def prepare_media(self, company_id: UUID, photos: Sequence[Photo]) -> Iterator[None]:
        """Writes the image files of photos, and yields after each one."""

        def prepare_photo(photo: Photo, app_context: AppContext) -> None:
            try:
                with app_context, photo.open_stream() as stream:
                    self.prepared_media[photo] = prepare_image(company_id, stream)
            except PHOTO_ERRORS as error:
                self.refuse_photo(photo, error)

        app_contexts = [current_app.app_context() for _ in photos]
        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            yield from executor.map(prepare_photo, photos, app_contexts)


def inspect_photo(photo: Photo) -> str:
    """Checks the size and the header without decoding the pixels, and returns the content hash."""
    if photo.byte_count > MAX_IMAGE_BYTES:
        raise LimitExceededError("file_bytes", limit=MAX_IMAGE_BYTES)
    with photo.open_stream() as stream:
        content = stream.read(MAX_IMAGE_BYTES)
    with open_image(BytesIO(content)):
        return hashlib.sha256(content).hexdigest()
