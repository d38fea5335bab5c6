from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from samplecase.database import DeletableRecord, create_sync_index
from samplecase.media.models import Media, get_media_url


class Document(DeletableRecord):
    __tablename__ = "documents"
    __table_args__ = (create_sync_index("documents"),)

    folder: Mapped[str]
    title: Mapped[str]
    file_name: Mapped[str]
    file_type: Mapped[str]
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), index=True)
    size: Mapped[int] = mapped_column(BigInteger)
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)

    @property
    def url(self) -> str:
        return get_media_url(self.media_id)

    @property
    def content_type(self) -> str:
        return self.media.content_type
