from dataclasses import replace
from decimal import Decimal
from typing import Any

from flask import request
from flask_babel import gettext as _
from flask_babel import lazy_gettext
from sqlalchemy import ColumnElement, func, true
from wtforms import BooleanField, SelectField

from samplecase.admin.access import get_company
from samplecase.admin.forms.base import EditForm, FilterForm
from samplecase.admin.forms.fields import (
    MultilineField,
    NumberField,
    TextField,
    add_error,
    build_choices,
)
from samplecase.admin.forms.numbers import parse_quantity
from samplecase.admin.forms.record_fields import MediaField, PickerField
from samplecase.admin.sku_grid.builder import build_grid, list_grid_currencies
from samplecase.admin.sku_grid.combinations import update_combinations
from samplecase.admin.sku_grid.inputs import SkuGrid
from samplecase.admin.sku_grid.reader import GridReader
from samplecase.admin.sku_grid.validation import parse_attributes, parse_skus
from samplecase.catalog.drafts import ProductDraft
from samplecase.catalog.models import Product
from samplecase.catalog.queries import is_in_categories, matches_product_search
from samplecase.catalog.services import load_product_draft
from samplecase.database import generate_id
from samplecase.errors import DuplicateValueError
from samplecase.limits import MAX_CODE_LENGTH, MAX_DESCRIPTION_LENGTH


class ProductFilterForm(FilterForm):
    category = PickerField(lazy_gettext("Category"), source_name="categories", multiple=False)
    tag = PickerField(lazy_gettext("Tag"), source_name="tags", multiple=False)
    sort = SelectField(
        lazy_gettext("Sort order"),
        choices=build_choices(
            {
                "": lazy_gettext("By name"),
                "code": lazy_gettext("By code"),
                "newest": lazy_gettext("Newest first"),
            }
        ),
    )

    def build_order(self) -> ColumnElement[Any]:
        match self.sort.data:
            case "code":
                return Product.code.asc()
            case "newest":
                return Product.created_at.desc()
            case _:
                return Product.sort_name.asc()

    def build_conditions(self) -> list[ColumnElement[bool]]:
        company_id = get_company().id
        conditions = []
        if self.search:
            conditions.append(matches_product_search(company_id, self.search))
        if self.category.data:
            conditions.append(is_in_categories(company_id, self.category.data))
        if self.tag.data:
            conditions.append(Product.tag_ids.contains(self.tag.data))
        return conditions

    def build_subsets(self) -> dict[str, ColumnElement[bool]]:
        return {
            "": true(),
            "no-photo": func.cardinality(Product.image_ids) == 0,
            "no-price": ~Product.priced_currencies.contains(get_company().currencies),
            "inactive": ~Product.active,
        }


class ProductForm(EditForm):
    name = TextField(lazy_gettext("Name"), required=True)
    secondary_name = TextField(lazy_gettext("Name in a second language"))
    code = TextField(lazy_gettext("Product code"), required=True, max_length=MAX_CODE_LENGTH)
    description = MultilineField(lazy_gettext("Description"), max_length=MAX_DESCRIPTION_LENGTH)
    unit = TextField(lazy_gettext("Unit"))
    min_batch = NumberField(lazy_gettext("Minimum batch"), parse_text=parse_quantity)
    active = BooleanField(
        lazy_gettext("Active"), description=lazy_gettext("Only active products are in the app.")
    )
    image_ids = MediaField(lazy_gettext("Photos"))
    category_id = PickerField(lazy_gettext("Category"), source_name="categories", multiple=False)
    tag_ids = PickerField(lazy_gettext("Tags"), source_name="tags")
    related_ids = PickerField(lazy_gettext("Related products"), source_name="products")
    attachment_ids = PickerField(lazy_gettext("Attachments"), source_name="documents")

    def __init__(self, product: Product | None) -> None:
        draft = load_product_draft(product) if product else None
        super().__init__(dict(draft) if draft else {"active": True, "min_batch": Decimal(1)})
        self.product_id = draft.id if draft else None

        currencies = list_grid_currencies(get_company().currencies, draft.skus if draft else [])
        if self.is_submitted():
            self.grid = GridReader(request.form, currencies).read_grid()
        else:
            self.grid = build_grid(draft, currencies) if draft else SkuGrid(currencies)
        update_combinations(self.grid)

    def copy_product(self, source: Product) -> None:
        """Fills a new product's form from source, without the codes and barcodes."""
        draft = load_product_draft(source)
        self.process(data=dict(draft, code="", version=self.stored_version))
        self.grid = build_grid(draft, self.grid.currencies)
        for sku in self.grid.skus:
            sku.code = sku.barcode = ""

    def parse_draft(self) -> ProductDraft | None:
        """Returns None when a field or the grid has an error."""
        is_valid = self.validate()
        attributes = parse_attributes(self.grid)
        skus = parse_skus(self.grid, product_name=self.name.data, product_code=self.code.data)
        if not is_valid or self.grid.has_errors:
            return None

        if self.product_id is None:
            # After Back, the page that created one product has that product's SKU ids.
            skus = [replace(sku, id=generate_id()) for sku in skus]
        derived_values = {
            "id": self.product_id or generate_id(),
            "category_id": self.category_id.first_id,
            "related_ids": [
                related_id for related_id in self.related_ids.data if related_id != self.product_id
            ],
            "attributes": attributes,
            "skus": skus,
        }
        return ProductDraft(**self.data | derived_values)

    def add_refusal(self, error: DuplicateValueError) -> None:
        if error.field == "code":
            add_error(self.code, _("Another product has this code."))
            return
        for sku in self.grid.skus:
            if (sku.code or self.grid.generate_code(sku, self.code.data)) == error.value:
                sku.errors["code"] = _("Another SKU has this code.")
