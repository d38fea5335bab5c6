from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from samplecase.database import SyncedRecord, create_sync_index

MEDIA_URL_PREFIX = "/media/"


def get_media_url(media_id: UUID) -> str:
    return f"{MEDIA_URL_PREFIX}{media_id}"


class MediaKind(StrEnum):
    IMAGE = "image"
    AUDIO = "audio"
    DOCUMENT = "document"


class Media(SyncedRecord):
    """An immutable file. Synced in the catalog group."""

    __tablename__ = "media"
    __table_args__ = (
        create_sync_index("media"),
        UniqueConstraint("company_id", "kind", "content_hash"),
    )

    kind: Mapped[MediaKind]
    # SHA-256 of the uploaded bytes, in hexadecimal.
    content_hash: Mapped[str]
    content_type: Mapped[str]
    original_size: Mapped[int] = mapped_column(BigInteger)
    large_size: Mapped[int | None]
    thumbnail_size: Mapped[int | None]
    # When the cleanup first found no reference to this row; NULL while it finds one.
    unused_since: Mapped[datetime | None]
