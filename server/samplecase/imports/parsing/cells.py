"""Parsers of text cells. Each takes a cell that is not empty and can raise InvalidCellError."""

import re
from collections.abc import Callable
from typing import NoReturn

from samplecase.imports.fields import Field
from samplecase.imports.parsing.currencies import is_currency_code, resolve_currency
from samplecase.imports.parsing.html_text import convert_html_to_text, decode_entities
from samplecase.imports.problems import InvalidCellError, ProblemCode
from samplecase.imports.reading.table import DateText, fold_text
from samplecase.limits import MAX_CODE_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH

FORMULA_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#DIV/0!", "#NAME?", "#NUM!", "#NULL!", "#SPILL!"}
# People type these for "none".
PLACEHOLDERS = {"-", "--", "–", "—", "——", "/"}
# These repeat the cell above.
DITTO_MARKS = {'"', "”", "〃", "ditto", "Ditto", "DITTO", "同上"}
NO_VALUE_WORDS = {"n/a", "na", "none", "null", "tba", "tbc", "tbd", "无", "暂无", "待定"}
NO_PRICE_WORDS = {*NO_VALUE_WORDS, "poa", "call", "on request", "面议", "电议", "询价"}
NO_QUANTITY_WORDS = {*NO_VALUE_WORDS, "no", "any", "no moq", "no minimum", "不限", "无限制"}
TOTAL_LABEL = re.compile(r"(?:(?:grand |sub)?totals?|[合总小]\s*计)\s*[:：]?", re.IGNORECASE)

# "12E5" can be a real code; a spreadsheet writes a decimal part or a plus sign.
SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+E\+?|E\+)\d+", re.IGNORECASE)
INTEGER_AS_FLOAT = re.compile(r"(\d+)[.,]0+")
SPACED_DIGITS = re.compile(r"[\d ]+")
LIST_SEPARATOR = re.compile(r"(?<!\\),|[;|\n，；、]")
CATEGORY_SEPARATOR = re.compile(r"-?>|[＞›»→]")
# "Cups/Mugs" is one name. Chinese has no spaces to tell the two apart. QuickBooks writes "A:B".
WEAK_CATEGORY_SEPARATOR = re.compile(
    r"\s[/／]\s|(?<=[A-Za-z]):(?=[A-Z])|(?<=[\u3400-\u9fff])[/／](?=[\u3400-\u9fff])"
)


def validate_length(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise InvalidCellError(ProblemCode.TEXT_TOO_LONG, count=max_length)
    return text


def parse_name(text: str) -> str:
    return validate_length(" ".join(decode_entities(text).split()), MAX_NAME_LENGTH)


def refuse_date(text: str) -> None:
    """A spreadsheet turns the code MAR-1 or the size 1/2 into a date, and the text is lost."""
    if isinstance(text, DateText):
        raise InvalidCellError(ProblemCode.UNEXPECTED_DATE)


def parse_attribute_value(text: str) -> str:
    refuse_date(text)
    return parse_name(text)


def parse_code(text: str) -> str:
    refuse_date(text)
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise InvalidCellError(ProblemCode.SHORTENED_CODE)
    # Exports protect a code's leading zeros as '0042 or ="0042".
    code = text[2:-1] if text.startswith('="') and text.endswith('"') else text.removeprefix("'")
    return validate_length(" ".join(code.split()), MAX_CODE_LENGTH)


def parse_barcode(text: str) -> str:
    """Returns the digits as a scanner sends them, or any other code unchanged."""
    barcode = parse_code(text)
    if barcode.isascii() and barcode.isdigit():
        return barcode
    if barcode.lower() in NO_VALUE_WORDS:
        return ""
    if match := INTEGER_AS_FLOAT.fullmatch(barcode):
        return match[1]
    return fold_text(barcode).replace(" ", "") if SPACED_DIGITS.fullmatch(barcode) else barcode


def parse_description(text: str) -> str:
    # WooCommerce writes a line break as the two characters \n.
    text = text.replace("\n\\n", "\n").replace("\\n", "\n")
    return validate_length(convert_html_to_text(text), MAX_DESCRIPTION_LENGTH)


def split_list(text: str) -> tuple[str, ...]:
    r"""Returns the distinct items. "\," is a comma inside an item."""
    items = LIST_SEPARATOR.split(decode_entities(text))
    return tuple(dict.fromkeys(item.replace("\\,", ",").strip() for item in items if item.strip()))


def parse_names(text: str) -> tuple[str, ...]:
    return tuple(map(parse_name, split_list(text)))


def parse_category_path(text: str) -> tuple[str, ...]:
    """A slash or a colon separates levels only in a path without another separator."""
    path = decode_entities(text)
    separator = CATEGORY_SEPARATOR if CATEGORY_SEPARATOR.search(path) else WEAK_CATEGORY_SEPARATOR
    return tuple(filter(None, map(parse_name, separator.split(path))))


def parse_category_list(text: str) -> tuple[str, ...]:
    """Returns the first of the deepest paths, since a product has one category."""
    return max(map(parse_category_path, split_list(text)), key=len, default=())


def parse_currency(text: str) -> str:
    currency = resolve_currency(fold_text(text), preferred_currency="")
    if not is_currency_code(currency):
        raise InvalidCellError(ProblemCode.UNKNOWN_CURRENCY)
    return currency


def refuse_grouped_product(_text: str) -> NoReturn:
    raise InvalidCellError(ProblemCode.GROUPED_PRODUCT)


TEXT_PARSERS: dict[Field, Callable[[str], str | tuple[str, ...]]] = {
    Field.PRODUCT_CODE: parse_code,
    Field.NAME: parse_name,
    Field.SECONDARY_NAME: parse_name,
    Field.CATEGORY: parse_category_path,
    Field.DESCRIPTION: parse_description,
    Field.TAGS: parse_names,
    Field.UNIT: parse_name,
    Field.RELATED_CODES: split_list,
    Field.IMAGES: split_list,
    Field.SKU_CODE: parse_code,
    Field.SKU_NAME: parse_name,
    Field.BARCODE: parse_barcode,
    Field.ATTRIBUTE: parse_attribute_value,
    Field.SUBCATEGORY: parse_category_path,
    Field.CATEGORY_LIST: parse_category_list,
    Field.CURRENCY: parse_currency,
    Field.PARENT: parse_code,
    Field.ROW_ID: parse_code,
    Field.GROUP_MEMBERS: refuse_grouped_product,
}
