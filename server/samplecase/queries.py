"""Parts that the back office's list queries share."""

from typing import Any, TypeVar

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, func, select, true
from sqlalchemy.orm import InstrumentedAttribute

from samplecase.database import db
from samplecase.search_text import split_terms

KeyT = TypeVar("KeyT")


def count_rows(query: Select[Any]) -> int:
    return db.session.scalars(
        select(func.count()).select_from(query.order_by(None).subquery())
    ).one()


def contains_terms(search_text: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    """Matches when search_text, which is normalized, contains every word of search."""
    terms = split_terms(search)
    return and_(true(), *(search_text.contains(term, autoescape=True) for term in terms))


def count_rows_by(query: Select[Any], key: InstrumentedAttribute[KeyT]) -> dict[KeyT, int]:
    """Returns the number of query's rows for each value of key."""
    return dict(db.session.execute(query.with_only_columns(key, func.count()).group_by(key)).all())
