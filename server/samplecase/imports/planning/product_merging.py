"""Applies a product's rows to its own fields."""

from collections.abc import Mapping
from operator import attrgetter
from typing import Any
from uuid import UUID

from samplecase.catalog.drafts import ProductDraft
from samplecase.imports.fields import TEMPLATE_HEADERS, Field
from samplecase.imports.planning.catalog_index import CatalogIndex, CodeIndex
from samplecase.imports.planning.equivalence import is_changed
from samplecase.imports.planning.grouping import ProductGroup
from samplecase.imports.planning.references import CategoryResolver, TagResolver
from samplecase.imports.problems import ProblemCode
from samplecase.imports.rows import ProblemLog, Row
from samplecase.imports.template_cells import ReferenceNames, build_product_cells
from samplecase.limits import MAX_NAME_LENGTH

PRODUCT_FIELDS = (
    Field.NAME,
    Field.SECONDARY_NAME,
    Field.CATEGORY,
    Field.DESCRIPTION,
    Field.TAGS,
    Field.UNIT,
    Field.MIN_BATCH,
    Field.RELATED_CODES,
)
get_product_values = attrgetter(*map(str, PRODUCT_FIELDS))


def exclude_repetitions(rows: list[Row]) -> list[Row]:
    """Leaves out the rows that only repeat the product values of the first one."""
    values = list(map(get_product_values, rows))
    return [row for index, row in enumerate(rows) if index == 0 or values[index] != values[0]]


def find_product_name(rows: list[Row]) -> str:
    """Many price lists have no name column and name the product under "Description"."""
    for field in (Field.NAME, Field.SECONDARY_NAME, Field.SKU_NAME, Field.DESCRIPTION):
        for row in rows:
            if text := getattr(row, field):
                return str(text.splitlines()[0][:MAX_NAME_LENGTH])
    return ""


def find_blocking_row(group: ProductGroup) -> Row | None:
    """Returns a row with an invalid product value for which no other row has a valid one."""
    for row in group.rows:
        for field in row.invalid_fields:
            if field in PRODUCT_FIELDS and not any(getattr(other, field) for other in group.rows):
                return row
    return None


def start_product(group: ProductGroup, log: ProblemLog) -> ProductDraft | None:
    """Returns a new product without SKUs, or skips the group's rows."""
    blocking_row = find_blocking_row(group)
    name = find_product_name(group.rows)
    if name and not blocking_row:
        return ProductDraft(id=group.id, code=group.code, name=name, skus=[])
    for row in log.exclude_skipped(group.rows):
        if blocking_row:
            log.skip_row(row, None, ProblemCode.PRODUCT_SKIPPED, row=blocking_row.label)
        else:
            log.skip_row(row, None, ProblemCode.MISSING_NAME)
    return None


class ProductMerger:
    def __init__(
        self,
        company_id: UUID,
        product_codes: Mapping[UUID, str],
        index: CatalogIndex,
        log: ProblemLog,
    ) -> None:
        """product_codes has every product that exists after the import."""
        self.index = index
        self.log = log
        self.categories = CategoryResolver(company_id)
        self.tags = TagResolver(company_id)
        self.product_ids = CodeIndex({code: key for key, code in product_codes.items()})
        self.names = ReferenceNames(
            self.categories.paths_by_id, self.tags.names_by_id, product_codes
        )

    def find_source_row(
        self, group: ProductGroup, imported_rows: list[Row], field: Field
    ) -> Row | None:
        """Returns the first row that gives field, and warns of rows that contradict it."""
        rows = [row for row in imported_rows if getattr(row, field)]
        if not rows:
            # A new product's cells can be in its first row only, and that row can be skipped.
            fallback_rows = group.rows if group.is_new else []
            return next((row for row in fallback_rows if getattr(row, field)), None)
        value = getattr(rows[0], field)
        for row in rows:
            if getattr(row, field) != value:
                self.log.add_warning(row, field, ProblemCode.CONFLICTING_VALUE, row=rows[0].label)
        return rows[0]

    def resolve_related_ids(self, row: Row, product_id: UUID) -> list[UUID]:
        related_ids = []
        for code in row.related_codes:
            if related_id := self.product_ids.find_value(code):
                related_ids.append(related_id)
            elif sku := self.index.skus.find_value(code):
                related_ids.append(sku.product.id)
            else:
                self.log.add_warning(
                    row, Field.RELATED_CODES, ProblemCode.UNKNOWN_RELATED_CODE, code=code
                )
        return [related_id for related_id in dict.fromkeys(related_ids) if related_id != product_id]

    def resolve_value(self, field: Field, row: Row, product: ProductDraft) -> dict[str, Any]:
        """Returns the row's value for field as a field of ProductDraft."""
        match field:
            case Field.CATEGORY if product.category_id and not row.table.has_category_column:
                # The sheets and headings of a price list must not rearrange the catalog.
                return {}
            case Field.CATEGORY:
                return {"category_id": self.categories.resolve_path(row.category)}
            case Field.TAGS:
                return {"tag_ids": list(dict.fromkeys(map(self.tags.resolve_name, row.tags)))}
            case Field.RELATED_CODES:
                related_ids = self.resolve_related_ids(row, product.id)
                return {"related_ids": related_ids} if related_ids else {}
            case _:
                return {str(field): getattr(row, field)}

    def list_changed_values(self, group: ProductGroup, product: ProductDraft) -> dict[str, Any]:
        imported_rows = exclude_repetitions(self.log.exclude_skipped(group.rows))
        stored_cells = build_product_cells(product, self.names)
        # A price list's Name column can hold the names of stored SKUs.
        sku_names = {sku.name for sku in product.skus} - {product.name}
        naming_rows = [row for row in imported_rows if group.is_new or row.name not in sku_names]
        values: dict[str, Any] = {}
        for field in PRODUCT_FIELDS:
            row = self.find_source_row(
                group, naming_rows if field == Field.NAME else imported_rows, field
            )
            if row and is_changed(
                field, getattr(row, field), stored_cells[TEMPLATE_HEADERS[field]]
            ):
                values |= self.resolve_value(field, row, product)
        return values
