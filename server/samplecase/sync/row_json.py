"""SQL rows whose JSON is the same as their schema's, and takes a fraction of the CPU time."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    DateTime,
    Numeric,
    Select,
    SQLColumnExpression,
    Text,
    case,
    cast,
    func,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute

from samplecase.accounts.models import User
from samplecase.catalog.models import Product
from samplecase.database import Base
from samplecase.media.models import MEDIA_URL_PREFIX
from samplecase.quotations.models import Quotation
from samplecase.schemas import Schema
from samplecase.sync.tables import COMPANY_ID


def build_column_value(column: InstrumentedAttribute[Any]) -> SQLColumnExpression[Any]:
    if isinstance(column.type, Numeric):
        return cast(column, Text)
    if isinstance(column.type, DateTime):
        # The connection's time zone is UTC. Pydantic omits a fraction of zero.
        return func.replace(func.to_char(column, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'), ".000000", "")
    return column


def build_field_value(model: type[Base], field_name: str) -> SQLColumnExpression[Any]:
    match model.__tablename__, field_name:
        case "products", "image_urls":
            urls = select(func.concat(MEDIA_URL_PREFIX, func.unnest(Product.image_ids)))
            return func.array(urls.correlate(Product).scalar_subquery())
        case "quotations", "lines":
            return Quotation.lines_json
        case "quotations", "owner_name":
            # A correlated subquery would scan the users once for each quotation.
            names_by_id = select(func.jsonb_object_agg(User.id, User.name))
            names = names_by_id.where(User.company_id == COMPANY_ID).scalar_subquery()
            return func.jsonb_object_field_text(names, cast(Quotation.owner_id, Text))
        case "quotations", "signature_url":
            return func.concat("/quotations/", Quotation.id, "/signature")
        case "quotations", "pdf_url":
            pdf_url = func.concat("/quotations/", Quotation.id, "/pdf")
            return case((Quotation.pdf_hash.is_not(None), pdf_url))
        case _:
            return build_column_value(getattr(model, field_name))


def select_fields(model: type[Base], schema: type[Schema]) -> Select[*tuple[Any, ...]]:
    names = schema.model_fields
    return select(*(build_field_value(model, name).label(to_camel(name)) for name in names))
