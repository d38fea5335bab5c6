"""Finds and sums a company's quotations."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Row, Select, cast, func, or_, select
from sqlalchemy.orm import selectinload

from samplecase.accounts.models import Company, User
from samplecase.catalog.models import Product
from samplecase.clients.models import Client
from samplecase.database import db, select_records
from samplecase.dates import get_day_start, get_today
from samplecase.queries import contains_terms
from samplecase.quotations.models import Quotation, QuoteLine
from samplecase.quotations.schemas import QuotationStatus

WEEK_COUNT = 12
RANKING_LENGTH = 5

# A line's share of its quotation's total.
NET_LINE_TOTAL = QuoteLine.line_total * (100 - Quotation.order_discount_pct) * Decimal("0.01")


def select_quotations(company_id: UUID) -> Select[Quotation]:
    """Returns the query for a quotation table, newest first."""
    return (
        select_records(Quotation, company_id)
        .options(selectinload(Quotation.owner))
        .order_by(Quotation.submitted_at.desc(), Quotation.id)
    )


def matches_quotation_search(company_id: UUID, search: str) -> ColumnElement[bool]:
    client_ids = select(Client.id).where(
        Client.company_id == company_id, contains_terms(Client.search_text, search)
    )
    has_text = func.strpos(Quotation.search_text, func.lower(search)) > 0
    return or_(has_text, Quotation.client_id.in_(client_ids))


@dataclass(frozen=True)
class WeekTotal:
    monday: date
    value: Decimal = Decimal(0)
    quotation_count: int = 0


class SalesReport:
    """Covers the last WEEK_COUNT weeks, without rejected quotations. No sum mixes currencies."""

    def __init__(self, company: Company) -> None:
        today = get_today(company.time_zone)
        first_monday = today - timedelta(days=today.weekday(), weeks=WEEK_COUNT - 1)
        self.company = company
        self.mondays = [first_monday + timedelta(weeks=index) for index in range(WEEK_COUNT)]
        self.conditions = (
            Quotation.company_id == company.id,
            Quotation.status != QuotationStatus.REJECTED,
            Quotation.submitted_at >= get_day_start(first_monday, company.time_zone),
        )

    def count_by_currency(self) -> dict[str, int]:
        """The most used currency comes first."""
        query = (
            select(Quotation.currency, func.count())
            .where(*self.conditions)
            .group_by(Quotation.currency)
            .order_by(func.count().desc(), Quotation.currency)
        )
        return dict(db.session.execute(query).all())

    def sum_by_week(self, currency: str) -> list[WeekTotal]:
        local_time = func.timezone(self.company.time_zone, Quotation.submitted_at)
        monday = cast(func.date_trunc("week", local_time), Date).label("monday")
        query = (
            select(monday, func.sum(Quotation.total), func.count())
            .where(*self.conditions, Quotation.currency == currency)
            .group_by("monday")
        )
        totals = {row.monday: WeekTotal(*row) for row in db.session.execute(query)}
        return [totals.get(day, WeekTotal(day)) for day in self.mondays]

    def rank_products(self, currency: str) -> Sequence[Row[Product, Decimal]]:
        value = func.round(func.sum(NET_LINE_TOTAL), 2).label("value")
        ranking = (
            select(QuoteLine.product_id, value)
            .join_from(Quotation, QuoteLine)
            .where(*self.conditions, Quotation.currency == currency)
            .group_by(QuoteLine.product_id)
            .order_by(value.desc())
            .limit(RANKING_LENGTH)
            .subquery()
        )
        query = select(Product, ranking.c.value).join(ranking, ranking.c.product_id == Product.id)
        return db.session.execute(query.order_by(ranking.c.value.desc())).all()

    def rank_salespeople(self, currency: str) -> Sequence[Row[User, Decimal, int]]:
        value = func.sum(Quotation.total)
        query = (
            select(User, value, func.count())
            .join_from(Quotation, User)
            .where(*self.conditions, Quotation.currency == currency)
            .group_by(User.id)
            .order_by(value.desc())
            .limit(RANKING_LENGTH)
        )
        return db.session.execute(query).all()
