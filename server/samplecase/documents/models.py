from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from samplecase.database import CompanyRecord, DeletableRecord, create_sync_index
from samplecase.documents.file_types import FILE_TYPES, DocumentKind
from samplecase.media.models import Media, get_media_url
from samplecase.search_text import build_search_text


class Folder(CompanyRecord):
    """Lets a folder be empty. Not synced: the app derives its folders from Document.folder."""

    __tablename__ = "folders"
    __table_args__ = (Index(None, "company_id"),)

    # The names from the top level down, separated by "/".
    path: Mapped[str]

    @property
    def name(self) -> str:
        return self.path.rpartition("/")[2]

    @property
    def parent_path(self) -> str:
        return self.path.rpartition("/")[0]

    def contains_path(self, path: str) -> bool:
        """True for this folder's own path and every path below it."""
        return f"{path}/".startswith(f"{self.path}/")


class Document(DeletableRecord):
    __tablename__ = "documents"
    __table_args__ = (create_sync_index("documents"),)

    # A Folder's path, or "" for the top level.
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

    @property
    def search_text(self) -> str:
        return build_search_text([self.title, self.folder, self.file_name])

    @property
    def kind(self) -> DocumentKind:
        return FILE_TYPES[self.file_type].kind
