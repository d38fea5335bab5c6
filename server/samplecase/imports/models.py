from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from samplecase.accounts.models import User
from samplecase.database import CompanyRecord
from samplecase.imports.problems import Failure
from samplecase.imports.reading.table import ReadOptions
from samplecase.imports.schemas import Preview, Report, Stage
from samplecase.json_column import TypedJson


class ImportStatus(StrEnum):
    UPLOADING = auto()
    READING = auto()
    MATCHING = auto()
    REVIEWING = auto()
    REVIEWED = auto()
    IMPORTING = auto()
    DONE = auto()
    FAILED = auto()


class ImportJob(CompanyRecord):
    """One import in the back office, from its upload to its result."""

    __tablename__ = "import_jobs"

    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # NULL for an import of photos only.
    file_name: Mapped[str | None]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.UPLOADING)
    read_options: Mapped[ReadOptions] = mapped_column(TypedJson(ReadOptions), default=ReadOptions())
    # NULL until the administrator confirms the columns.
    column_mapping: Mapped[dict[str, str] | None] = mapped_column(JSONB)
    preview: Mapped[Preview | None] = mapped_column(TypedJson(Preview | None), deferred=True)
    report: Mapped[Report | None] = mapped_column(TypedJson(Report | None), deferred=True)
    failure: Mapped[Failure | None] = mapped_column(TypedJson(Failure | None))
    # NULL while a running job waits for a worker.
    stage: Mapped[Stage | None]
    completed_step_count: Mapped[int] = mapped_column(default=0)
    step_count: Mapped[int] = mapped_column(default=1)
    queued_at: Mapped[datetime] = mapped_column(server_default=func.now())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    creator: Mapped[User] = relationship()

    @property
    def is_running(self) -> bool:
        """True while a worker has the job or is expected to take it."""
        return self.status in (ImportStatus.READING, ImportStatus.REVIEWING, ImportStatus.IMPORTING)

    @property
    def is_editable(self) -> bool:
        return not self.is_running and self.status != ImportStatus.DONE

    def mark_failed(self, failure: Failure) -> None:
        self.status = ImportStatus.FAILED
        self.failure = failure


class SavedColumnMapping(CompanyRecord):
    __tablename__ = "saved_column_mappings"

    # Every column of the file for which mapping was chosen.
    labels: Mapped[list[str]]
    mapping: Mapped[dict[str, str]] = mapped_column(JSONB)
