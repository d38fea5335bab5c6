"""For each kind of target, a function that parses a cell and stores its value in a row."""

from collections.abc import Callable
from decimal import Decimal
from functools import lru_cache

from samplecase.catalog.schemas import Price, RangePrice
from samplecase.imports.fields import CATEGORY_FIELDS, Field, Target
from samplecase.imports.parsing.cells import (
    NO_PRICE_WORDS,
    NO_QUANTITY_WORDS,
    TEXT_PARSERS,
    parse_attribute_value,
)
from samplecase.imports.parsing.numbers import (
    counts_dozens_of_pieces,
    parse_amount,
    parse_quantity,
    round_amount,
    validate_currency,
)
from samplecase.imports.problems import ProblemCode
from samplecase.imports.reading.table import MoneyText
from samplecase.imports.rows import Row

# Shopify's option value for a product without variants.
NO_OPTION_VALUE = "Default Title"
UNIQUE_FIELDS = {Field.SKU_CODE, Field.SKU_NAME, Field.BARCODE}

# Returns the code of a warning, if any. Raises InvalidCellError.
CellReader = Callable[[Row, str], ProblemCode | None]
# The price, if the cell gives one, and the code of a warning, if any.
ParsedPrice = tuple[Price | RangePrice | None, ProblemCode | None]

# Most columns repeat their values. typed keeps a NumberText apart from equal text.
cache_cells = lru_cache(maxsize=None, typed=True)


def create_text_reader(field: Field) -> CellReader:
    parse_text = TEXT_PARSERS[field] if field in UNIQUE_FIELDS else cache_cells(TEXT_PARSERS[field])
    attribute_name = (Field.CATEGORY if field in CATEGORY_FIELDS else field).value

    def read_text(row: Row, text: str) -> None:
        value = parse_text(text)
        # Several columns can add to a tuple; a string has one column and starts empty.
        setattr(row, attribute_name, getattr(row, attribute_name) + value)

    return read_text


def create_min_batch_reader(decimal_separator: str | None) -> CellReader:
    @cache_cells
    def parse_min_batch(text: str, unit: str) -> tuple[Decimal | None, ProblemCode | None]:
        is_given = text.lower() not in NO_QUANTITY_WORDS
        quantity = parse_quantity(text, decimal_separator, unit) if is_given else None
        if not quantity:
            return None, ProblemCode.QUANTITY_NOT_GIVEN
        is_assumed = not unit and counts_dozens_of_pieces(text, unit)
        return quantity, ProblemCode.DOZENS_AS_PIECES if is_assumed else None

    def read_min_batch(row: Row, text: str) -> ProblemCode | None:
        row.min_batch, warning_code = parse_min_batch(text, row.unit)
        return warning_code

    return read_min_batch


def create_price_reader(target: Target, decimal_separator: str | None) -> CellReader:
    @cache_cells
    def parse_price(text: str, currency: str, unit: str) -> ParsedPrice:
        if text.lower() in NO_PRICE_WORDS:
            return None, ProblemCode.PRICE_NOT_GIVEN
        exact_amount = parse_amount(text, currency, decimal_separator, unit)
        amount = round_amount(exact_amount)
        warning_code = None if amount == exact_amount else ProblemCode.ROUNDED_PRICE
        if target.min_qty is None:
            return Price(currency=currency, amount=amount), warning_code
        return RangePrice(min_qty=target.min_qty, amount=amount, currency=currency), warning_code

    def read_price(row: Row, text: str) -> ProblemCode | None:
        currency = row.currency or target.currency
        if isinstance(text, MoneyText):
            validate_currency(text.currency_mark, currency)
        price, warning_code = parse_price(text, currency, row.unit)
        if isinstance(price, Price):
            row.prices += (price,)
        elif price:
            row.range_prices += (price,)
        else:
            row.has_price_on_request = True
        return warning_code

    return read_price


def create_cell_reader(
    target: Target, decimal_separator: str | None, option_names: dict[str, str]
) -> CellReader:
    """Readers share option_names, since Shopify names an option in a product's first row only."""
    parse_text = cache_cells(parse_attribute_value)

    def read_attribute(row: Row, text: str) -> None:
        if value := parse_text(text):
            row.combo[target.name] = value

    def read_option_name(_row: Row, text: str) -> None:
        option_names[target.name] = parse_text(text)

    def read_option_value(row: Row, text: str) -> None:
        if text != NO_OPTION_VALUE and (value := parse_text(text)):
            row.combo[option_names.get(target.name) or f"Option {target.name}"] = value

    match target.field:
        case Field.ATTRIBUTE:
            return read_attribute
        case Field.OPTION_NAME:
            return read_option_name
        case Field.OPTION_VALUE:
            return read_option_value
        case Field.PRICE | Field.RANGE_PRICE:
            return create_price_reader(target, decimal_separator)
        case Field.MIN_BATCH:
            return create_min_batch_reader(decimal_separator)
        case _:
            return create_text_reader(target.field)
