from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from samplecase.database import Base


class SyncGroup(StrEnum):
    """Tables that share a clock and a write lock."""

    CATALOG = "catalog"
    CLIENTS = "clients"
    DOCUMENTS = "documents"
    QUOTATIONS = "quotations"


class SyncClock(Base):
    """Written only by the SQL function lock_sync_group, and read by the set_updated_at trigger."""

    __tablename__ = "sync_clocks"

    # No foreign key: a new company's clock is locked before the company is inserted.
    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    sync_group: Mapped[str] = mapped_column(primary_key=True)
    changed_at: Mapped[datetime]
    transaction_id: Mapped[int] = mapped_column(BigInteger)
