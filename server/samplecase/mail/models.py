from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from samplecase.database import Base, generate_id


class OutgoingEmail(Base):
    """An email in the outbox: inserted with the change that it reports, deleted once sent."""

    __tablename__ = "outgoing_emails"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id)
    recipient: Mapped[str]
    reply_to: Mapped[str | None]
    subject: Mapped[str]
    body: Mapped[str]
    # Relative to MEDIA_DIRECTORY.
    pdf_path: Mapped[str | None]
    pdf_file_name: Mapped[str | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
