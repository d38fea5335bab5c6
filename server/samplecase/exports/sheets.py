"""The sheets of each kind of export. selection is a condition on that kind's model."""

from collections.abc import Iterator, Sequence
from typing import Any

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, Date, Select, case, cast, func, select
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from samplecase import labels
from samplecase.accounts.models import Company, User
from samplecase.catalog.models import Product, Sku
from samplecase.clients.models import Client
from samplecase.database import db, select_records
from samplecase.exports.models import MODELS_BY_KIND, ExportKind
from samplecase.imports.export import build_product_sheet
from samplecase.queries import count_rows
from samplecase.quotations.models import Quotation, QuoteLine
from samplecase.quotations.queries import NET_LINE_TOTAL
from samplecase.quotations.schemas import QuotationStatus
from samplecase.spreadsheets import CellValue, Column, Sheet

ROW_BATCH_SIZE = 2_000

ExpressionsByColumn = dict[Column, ColumnElement[Any] | InstrumentedAttribute[Any]]


def stream_rows(query: Select[*tuple[Any, ...]]) -> Iterator[Sequence[CellValue]]:
    yield from db.session.execute(query.execution_options(yield_per=ROW_BATCH_SIZE))


def build_line_sheet(company: Company, selection: ColumnElement[bool]) -> Sheet:
    status_labels = {key.value: str(label) for key, label in labels.QUOTATION_STATUSES.items()}
    expressions: ExpressionsByColumn = {
        Column(_("Quotation"), 20): Quotation.number,
        Column(_("Date")): cast(func.timezone(company.time_zone, Quotation.submitted_at), Date),
        Column(_("Status")): case(status_labels, value=Quotation.status),
        Column(_("Client"), 28): Quotation.client_snapshot["name"].as_string(),
        Column(_("Salesperson"), 18): User.name,
        Column(_("SKU code"), 18): QuoteLine.code,
        Column(_("Product"), 36): QuoteLine.name,
        Column(_("Quantity")): QuoteLine.qty,
        Column(_("Unit")): QuoteLine.unit,
        Column(_("Currency")): Quotation.currency,
        Column(_("Unit price")): QuoteLine.unit_price,
        Column(_("Agreed price")): QuoteLine.agreed_unit_price,
        Column(_("Line discount") + " %", 17): QuoteLine.line_discount_pct,
        Column(_("Line total")): QuoteLine.line_total,
        Column(_("Order discount") + " %", 17): Quotation.order_discount_pct,
        Column(_("Notes"), 28): QuoteLine.note,
        Column(_("Tracking number"), 20): Quotation.tracking_number,
    }
    query = (
        select(*expressions.values())
        .join_from(Quotation, QuoteLine)
        .join(Quotation.owner)
        .where(Quotation.company_id == company.id, selection)
        .order_by(Quotation.submitted_at, Quotation.id, QuoteLine.line_index)
    )
    return Sheet(_("Lines"), list(expressions), stream_rows(query))


def build_sku_total_sheet(company: Company, selection: ColumnElement[bool]) -> Sheet:
    """Has one row for each SKU and currency. Rejected quotations do not count."""
    expressions: ExpressionsByColumn = {
        Column(_("SKU code"), 18): Sku.code,
        Column(_("Product"), 36): func.max(QuoteLine.name),
        Column(_("Quantity")): func.sum(QuoteLine.qty),
        Column(_("Unit")): QuoteLine.unit,
        Column(_("Currency")): Quotation.currency,
        Column(_("Total after discounts"), 22): func.round(func.sum(NET_LINE_TOTAL), 2),
    }
    query = (
        select(*expressions.values())
        .join_from(Quotation, QuoteLine)
        .join(Sku)
        .where(Quotation.company_id == company.id, selection)
        .where(Quotation.status != QuotationStatus.REJECTED)
        .group_by(Sku.id, QuoteLine.unit, Quotation.currency)
        .order_by(Sku.code, Quotation.currency)
    )
    return Sheet(_("Totals by SKU"), list(expressions), stream_rows(query))


def build_client_sheet(company: Company, selection: ColumnElement[bool]) -> Sheet:
    field_defs = company.client_field_defs
    columns = [
        Column(_("Client"), 30),
        Column(_("Contact person"), 22),
        Column(_("Salesperson"), 18),
        Column(_("Important")),
        Column(_("Status")),
        *(Column(field_def.label, 24) for field_def in field_defs),
    ]

    def generate_rows() -> Iterator[list[CellValue]]:
        query = select_records(Client, company.id).where(selection).order_by(Client.name)
        for client in db.session.scalars(query.options(joinedload(Client.owner))):
            yield [
                client.name,
                client.contact,
                client.owner.name,
                _("Yes") if client.important else None,
                _("Active") if client.active else _("Inactive"),
                *(client.custom.get(field_def.key) for field_def in field_defs),
            ]

    return Sheet(_("Clients"), columns, generate_rows())


def build_sheets(kind: ExportKind, company: Company, selection: ColumnElement[bool]) -> list[Sheet]:
    match kind:
        case ExportKind.CLIENTS:
            return [build_client_sheet(company, selection)]
        case ExportKind.PRODUCTS:
            return [build_product_sheet(company, selection)]
        case ExportKind.QUOTATIONS:
            return [build_line_sheet(company, selection), build_sku_total_sheet(company, selection)]


def count_sheet_rows(kind: ExportKind, company: Company, selection: ColumnElement[bool]) -> int:
    """Returns the number of rows in the longest sheet."""
    query = select_records(MODELS_BY_KIND[kind], company.id).where(selection)
    match kind:
        case ExportKind.CLIENTS:
            return count_rows(query)
        case ExportKind.PRODUCTS:
            return count_rows(query.join(Product.skus))
        case ExportKind.QUOTATIONS:
            return count_rows(query.join(Quotation.lines))
