"""Parts that the back office's list queries share."""

from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, func, select, true

from samplecase.database import db
from samplecase.search_text import normalize_text


def count_rows(query: Select[Any]) -> int:
    return db.session.scalars(
        select(func.count()).select_from(query.order_by(None).subquery())
    ).one()


def contains_terms(search_text: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    """Matches when search_text, which is normalized, contains every word of search."""
    terms = normalize_text(search).split()
    return and_(true(), *(search_text.contains(term, autoescape=True) for term in terms))
