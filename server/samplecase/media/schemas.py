from enum import StrEnum
from uuid import UUID

from samplecase.schemas import Schema, Timestamp


class MediaSize(StrEnum):
    THUMBNAIL = "thumbnail"
    LARGE = "large"
    ORIGINAL = "original"


class MediaSchema(Schema):
    """An image or a branding file, served at /media/{id}. Sizes are in bytes."""

    id: UUID
    content_type: str
    original_size: int
    large_size: int | None
    """Null for a file that is not an image."""
    thumbnail_size: int | None
    """Null for a file that is not an image."""
    updated_at: Timestamp


class MediaQuery(Schema):
    size: MediaSize = MediaSize.ORIGINAL
    """Ignored for a file that is not an image."""
