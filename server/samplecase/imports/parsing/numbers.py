"""Reads prices and quantities as people write them in any country."""

import re
from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal

from samplecase.imports.parsing.currencies import CURRENCY_MARK, resolve_currency
from samplecase.imports.problems import InvalidCellError, ProblemCode
from samplecase.imports.reading.table import NumberText, fold_text
from samplecase.limits import MAX_QUANTITY_DECIMALS, PRICE_LIMIT, QUANTITY_LIMIT
from samplecase.pricing import TOTAL_PRECISION, UNIT_PRICE_PRECISION

DECIMAL_SEPARATORS = (".", ",")

# Most cells match this, which has one reading and needs no cleaning.
PLAIN_NUMBER = re.compile(r"[0-9]{1,15}(\.[0-9]{1,2})?")
PIECE_SUFFIX = re.compile(
    r"(?:/|per)?\s*(?:pcs?\.?|pieces?|units?|sets?|pairs?|each|ea|[个件只套双])$"
)
# The "-" of "12,-", which stands for no cents.
NO_CENTS_SUFFIX = re.compile(r"(?<=\d[.,])[-–]+$")


def compile_number_pattern(decimal_separator: str, group_separator: str) -> re.Pattern[str]:
    group = f"[{group_separator} '’]"
    # Groups of two digits are India's: 1,25,000.
    integer = rf"[1-9]\d{{0,2}}(?:{group}\d{{2,3}}){{0,4}}{group}\d{{3}}|\d{{0,20}}"
    return re.compile(
        rf"(?=[^e]*\d)(?P<integer>[+-]?(?:{integer}))"
        rf"(?:[{decimal_separator}](?P<fraction>\d{{0,20}}))?(?P<exponent>e[+-]?\d{{1,2}})?",
        re.ASCII,
    )


NUMBER_PATTERNS = {".": compile_number_pattern(".", ","), ",": compile_number_pattern(",", ".")}


def list_readings(text: str) -> dict[str, Decimal]:
    """Returns text's value under each decimal separator with which it is well formed."""
    digits = PIECE_SUFFIX.sub("", CURRENCY_MARK.sub(" ", fold_text(text))).strip()
    digits = NO_CENTS_SUFFIX.sub("00", digits)
    readings = {}
    for separator, pattern in NUMBER_PATTERNS.items():
        if match := pattern.fullmatch(digits):
            integer = re.sub(r"[^\d-]", "", match["integer"])
            readings[separator] = Decimal(
                f"{integer}.{match['fraction'] or 0}{match['exponent'] or ''}"
            )
    return readings


def find_decimal_separators(cells: Iterable[str]) -> set[str]:
    """Returns the decimal separators of the text cells that have only one reading."""
    separators = set()
    for text in {cell for cell in cells if not isinstance(cell, NumberText)}:
        if match := PLAIN_NUMBER.fullmatch(text):
            if match[1]:
                separators.add(".")
        elif len(readings := list_readings(text)) == 1:
            separators.update(readings)
    return separators


def parse_number(text: str, decimal_separator: str | None) -> Decimal:
    """decimal_separator decides only a number with two readings, such as 1,250."""
    if isinstance(text, NumberText) or PLAIN_NUMBER.fullmatch(text):
        return Decimal(text)
    readings = list_readings(text)
    values = sorted(set(readings.values()))
    if not values:
        raise InvalidCellError(ProblemCode.NOT_A_NUMBER)
    if len(values) == 1:
        return values[0]
    if decimal_separator is None:
        small, large = map(format_quantity, values)
        raise InvalidCellError(ProblemCode.AMBIGUOUS_NUMBER, small=small, large=large)
    return readings[decimal_separator]


def parse_amount(text: str, currency: str, decimal_separator: str | None) -> Decimal:
    """Returns the unrounded amount. A currency sign in text must agree with currency."""
    if not isinstance(text, NumberText) and not PLAIN_NUMBER.fullmatch(text):
        text = fold_text(text).replace(currency.lower(), " ")
        if any(
            resolve_currency(mark, currency) != currency for mark in CURRENCY_MARK.findall(text)
        ):
            raise InvalidCellError(ProblemCode.WRONG_CURRENCY, currency=currency)
    amount = parse_number(text, decimal_separator)
    if amount.is_signed():
        raise InvalidCellError(ProblemCode.NEGATIVE_PRICE)
    if amount > PRICE_LIMIT - UNIT_PRICE_PRECISION:
        raise InvalidCellError(ProblemCode.NUMBER_TOO_LARGE, limit=PRICE_LIMIT)
    return amount


def round_amount(amount: Decimal) -> Decimal:
    """Returns amount with 2 to 4 decimals, so that 10 and 10.000 are stored alike."""
    short_amount = amount.quantize(TOTAL_PRECISION)
    long_amount = amount.quantize(UNIT_PRICE_PRECISION, ROUND_HALF_UP)
    return short_amount if short_amount == long_amount else long_amount.normalize()


def parse_quantity(text: str, decimal_separator: str | None) -> Decimal:
    quantity = parse_number(text, decimal_separator)
    if quantity <= 0:
        raise InvalidCellError(ProblemCode.NOT_POSITIVE)
    if quantity >= QUANTITY_LIMIT:
        raise InvalidCellError(ProblemCode.NUMBER_TOO_LARGE, limit=QUANTITY_LIMIT)
    if quantity != round(quantity, MAX_QUANTITY_DECIMALS):
        raise InvalidCellError(ProblemCode.TOO_MANY_DECIMALS, count=MAX_QUANTITY_DECIMALS)
    return Decimal(format_quantity(quantity))


def format_quantity(quantity: Decimal) -> str:
    return format(quantity.normalize(), "f")
