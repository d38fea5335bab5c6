"""Moves drafts to and from their tables as JSON.

Pydantic and PostgreSQL convert JSON in native code, which is several times faster than binding
or loading each value through SQLAlchemy.
"""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import fields
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from pydantic_core import from_json, to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Select,
    Text,
    cast,
    func,
    literal,
    literal_column,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import insert

from samplecase.catalog.derived_fields import derive_product_fields
from samplecase.catalog.drafts import ProductDraft, SkuDraft
from samplecase.catalog.models import Product, Sku
from samplecase.catalog.schemas import Price, RangePrice
from samplecase.database import Base, db

PRODUCT_BATCH_SIZE = 500
PRODUCT_FIELD_NAMES = [name for name in ProductDraft.model_fields if name != "skus"]
SKU_FIELD_NAMES = [field.name for field in fields(SkuDraft)]


class EncodedRows(NamedTuple):
    table_name: str
    # Empty when there are no rows.
    column_names: list[str]
    document: str


def build_json_object(
    model: type[Product] | type[Sku], names: Iterable[str], **extra_values: Any
) -> ColumnElement[Any]:
    values = {name: getattr(model, name) for name in names} | extra_values
    return func.json_build_object(*(part for pair in values.items() for part in pair))


def decode_drafts(documents: Iterable[str]) -> Iterator[ProductDraft]:
    # Equal prices share one immutable object, which is validated once.
    create_price, create_range_price = cache(Price), cache(RangePrice)
    for values in map(from_json, documents):
        for sku in values["skus"]:
            sku["prices"] = [create_price(**price) for price in sku["prices"]]
            sku["range_prices"] = [create_range_price(**price) for price in sku["range_prices"]]
        yield ProductDraft.model_validate(values)


def read_drafts(product_query: Select[Product]) -> Iterator[ProductDraft]:
    """Returns the drafts of product_query's products, oldest first."""
    sku_query = (
        select(build_json_object(Sku, SKU_FIELD_NAMES))
        .where(Sku.product_id == Product.id, Sku.deleted_at.is_(None))
        .order_by(Sku.sort)
    )
    product_json = build_json_object(
        Product,
        PRODUCT_FIELD_NAMES,
        min_batch=cast(Product.min_batch, Text),
        skus=func.array(sku_query.scalar_subquery()),
    )
    query = product_query.with_only_columns(cast(product_json, Text)).order_by(Product.id)
    documents = db.session.scalars(query.execution_options(yield_per=PRODUCT_BATCH_SIZE))
    return decode_drafts(documents)


def encode_rows(model: type[Product] | type[Sku], rows: list[dict[str, Any]]) -> EncodedRows:
    return EncodedRows(model.__tablename__, list(rows[0]) if rows else [], to_json(rows).decode())


def upsert_changed_rows(rows: EncodedRows) -> None:
    """Leaves an identical row untouched, so that devices do not pull it again."""
    names = rows.column_names
    if not names:
        return
    table = Base.metadata.tables[rows.table_name]
    document = cast(literal(rows.document, Text), JSON)
    row_type = literal_column(f"NULL::{table.name}", Text)
    records = func.json_populate_recordset(row_type, document).table_valued(*names)
    statement = insert(table).from_select(names, select(records))

    new_values = {name: statement.excluded[name] for name in names if name != "id"}
    stored_values = [table.c[name] for name in new_values]
    is_changed = tuple_(*stored_values).is_distinct_from(tuple_(*new_values.values()))
    db.session.connection().execute(
        statement.on_conflict_do_update(index_elements=["id"], set_=new_values, where=is_changed)
    )


def build_product_row(
    company_id: UUID, draft: ProductDraft, tag_names: Mapping[UUID, str]
) -> dict[str, Any]:
    return {
        **{name: getattr(draft, name) for name in PRODUCT_FIELD_NAMES},
        **derive_product_fields(draft, tag_names),
        "company_id": company_id,
        "deleted_at": None,
    }


def build_sku_rows(company_id: UUID, draft: ProductDraft) -> list[dict[str, Any]]:
    return [
        {
            "id": sku.id,
            "company_id": company_id,
            "product_id": draft.id,
            "code": sku.code,
            "name": sku.name,
            "combo": sku.combo,
            "barcode": sku.barcode,
            "prices": sku.prices,
            "range_prices": sku.range_prices,
            "sort": index,
            "active": draft.active,
            "deleted_at": None,
        }
        for index, sku in enumerate(draft.skus)
    ]


def encode_drafts(
    company_id: UUID, drafts: Sequence[ProductDraft], tag_names: Mapping[UUID, str]
) -> Iterator[EncodedRows]:
    """Yields batches of rows for upsert_changed_rows, each product before its SKUs."""

    def encode_batch(start: int) -> tuple[EncodedRows, EncodedRows]:
        batch = drafts[start : start + PRODUCT_BATCH_SIZE]
        product_rows = [build_product_row(company_id, draft, tag_names) for draft in batch]
        sku_rows = [row for draft in batch for row in build_sku_rows(company_id, draft)]
        return encode_rows(Product, product_rows), encode_rows(Sku, sku_rows)

    # The thread encodes the next batch while the caller waits for PostgreSQL.
    with ThreadPoolExecutor(max_workers=1) as executor:
        for batch_rows in executor.map(encode_batch, range(0, len(drafts), PRODUCT_BATCH_SIZE)):
            yield from batch_rows
