from datetime import UTC, datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from samplecase.accounts.models import User
from samplecase.catalog.models import Product
from samplecase.clients.models import Client
from samplecase.database import CompanyRecord
from samplecase.quotations.models import Quotation

# After this time, the job's worker is taken to be stopped.
EXPORT_TIMEOUT = timedelta(minutes=15)


class ExportKind(StrEnum):
    CLIENTS = auto()
    PRODUCTS = auto()
    QUOTATIONS = auto()


class ExportStatus(StrEnum):
    PENDING = auto()
    DONE = auto()
    FAILED = auto()


MODELS_BY_KIND: dict[ExportKind, type[CompanyRecord]] = {
    ExportKind.CLIENTS: Client,
    ExportKind.PRODUCTS: Product,
    ExportKind.QUOTATIONS: Quotation,
}


class ExportJob(CompanyRecord):
    """An export that is too large to write during a request."""

    __tablename__ = "export_jobs"

    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ExportKind]
    record_ids: Mapped[list[UUID]] = mapped_column(deferred=True)
    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PENDING)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    creator: Mapped[User] = relationship()

    @property
    def is_running(self) -> bool:
        has_timed_out = self.created_at < datetime.now(UTC) - EXPORT_TIMEOUT
        return self.status == ExportStatus.PENDING and not has_timed_out

    @property
    def workbook_path(self) -> str:
        """Relative to MEDIA_DIRECTORY."""
        return f"{self.company_id}/exports/{self.id}"
