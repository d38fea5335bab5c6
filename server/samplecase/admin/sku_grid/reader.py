from collections.abc import Sequence
from urllib.parse import parse_qsl
from uuid import UUID

from werkzeug.datastructures import MultiDict

from samplecase.admin.forms.fields import clean_form_text
from samplecase.admin.sku_grid.inputs import AttributeInput, RangeInput, SkuGrid, SkuInput


class GridReader:
    """Reads the inputs that products/sku_grid.html renders."""

    def __init__(self, form_values: MultiDict[str, str], currencies: Sequence[str]) -> None:
        self.form_values = form_values
        self.currencies = currencies

    def read_text(self, name: str, index: int = 0) -> str:
        values = self.form_values.getlist(name)
        return clean_form_text(values[index]) if index < len(values) else ""

    def read_amounts(self, prefix: str, index: int = 0) -> dict[str, str]:
        return {code: self.read_text(f"{prefix}-{code}", index) for code in self.currencies}

    def read_attribute(self, key: str) -> AttributeInput:
        value_keys = self.form_values.getlist(f"{key}-value_key")
        values = map(clean_form_text, self.form_values.getlist(f"{key}-value"))
        name = self.read_text(f"{key}-name")
        return AttributeInput(key, name, dict(zip(value_keys, values, strict=False)))

    def read_sku(self, sku_id: UUID) -> SkuInput:
        ranges = [
            RangeInput(clean_form_text(min_qty), self.read_amounts(f"{sku_id}-range", index))
            for index, min_qty in enumerate(self.form_values.getlist(f"{sku_id}-range-min_qty"))
        ]
        return SkuInput(
            id=sku_id,
            value_keys=dict(parse_qsl(self.read_text(f"{sku_id}-value_keys"))),
            name=self.read_text(f"{sku_id}-name"),
            code=self.read_text(f"{sku_id}-code"),
            barcode=self.read_text(f"{sku_id}-barcode"),
            amounts=self.read_amounts(str(sku_id)),
            ranges=[row for row in ranges if row.min_qty or any(row.amounts.values())],
        )

    def read_grid(self) -> SkuGrid:
        return SkuGrid(
            self.currencies,
            [self.read_attribute(key) for key in self.form_values.getlist("attribute_key")],
            [self.read_sku(sku_id) for sku_id in self.form_values.getlist("sku_id", type=UUID)],
            set(self.read_text("combined_value_keys").split()),
        )
