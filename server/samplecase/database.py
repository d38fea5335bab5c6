"""The SQLAlchemy instance and the columns that tables share."""

from collections.abc import Iterable
from datetime import datetime
from enum import Enum, StrEnum
from typing import Any, TypeVar
from uuid import UUID

import sqlalchemy as sa
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, Mapped, mapped_column, registry
from uuid_utils.compat import uuid7

from samplecase.errors import NotFoundError

RecordT = TypeVar("RecordT", bound="CompanyRecord")


def generate_id() -> UUID:
    return uuid7()


class Base(DeclarativeBase):
    metadata = sa.MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: sa.Text,
            datetime: sa.DateTime(timezone=True),
            list[str]: ARRAY(sa.Text),
            list[UUID]: ARRAY(sa.Uuid),
            StrEnum: sa.Enum(
                Enum,
                native_enum=False,
                length=20,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


class CompanyRecord(Base):
    """A row that belongs to one company. Every query must filter by company_id."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id, sort_order=-2)
    company_id: Mapped[UUID] = mapped_column(sa.ForeignKey("companies.id"), sort_order=-1)


class SyncedRecord(CompanyRecord):
    """A row that devices pull. A write requires lock_sync_groups; a trigger sets updated_at."""

    __abstract__ = True

    updated_at: Mapped[datetime] = mapped_column(
        server_default=sa.FetchedValue(), server_onupdate=sa.FetchedValue()
    )


class DeletableRecord(SyncedRecord):
    """A synced row with soft deletion, so that devices can pull its removal."""

    __abstract__ = True

    deleted_at: Mapped[datetime | None]


def create_sync_index(table_name: str) -> sa.Index:
    """Returns the index that serves keyset paging of table_name."""
    return sa.Index(f"ix_{table_name}_sync", "company_id", "updated_at", "id")


db = SQLAlchemy(model_class=Base)


def matches_any(
    column: InstrumentedAttribute[Any], values: Iterable[Any]
) -> sa.ColumnElement[bool]:
    """Like column.in_(values), but binds one array: a statement has at most 65,535 parameters."""
    return column == sa.any_(sa.literal(list(values), ARRAY(column.type)))


def select_records(model: type[RecordT], company_id: UUID) -> sa.Select[RecordT]:
    """Returns a query for the company's rows of model, without deleted ones."""
    query = sa.select(model).where(model.company_id == company_id)
    if issubclass(model, DeletableRecord):
        return query.where(model.deleted_at.is_(None))
    return query


def get_record(model: type[RecordT], record_id: UUID, *, company_id: UUID) -> RecordT:
    """Raises NotFoundError when the row is missing, deleted or another company's."""
    query = select_records(model, company_id).where(model.id == record_id)
    record = db.session.scalars(query).one_or_none()
    if record is None:
        raise NotFoundError(f"{model.__name__} id={record_id} not found")
    return record


def find_missing_ids(
    model: type[CompanyRecord], ids: Iterable[UUID], *, company_id: UUID
) -> set[UUID]:
    """Returns those of ids for which get_record would raise."""
    given_id = sa.func.unnest(sa.literal(list(ids), ARRAY(sa.Uuid))).column_valued()
    is_stored = select_records(model, company_id).where(model.id == given_id).exists()
    return set(db.session.scalars(sa.select(given_id).where(~is_stored)))
