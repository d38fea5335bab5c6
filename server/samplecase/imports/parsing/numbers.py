"""Reads prices and quantities as people write them in any country."""

import re
from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal

from samplecase.imports.parsing.currencies import CURRENCY_MARK, resolve_currency
from samplecase.imports.parsing.units import DOZEN, PIECE, find_unit, is_sales_unit, split_unit
from samplecase.imports.problems import InvalidCellError, ProblemCode
from samplecase.imports.reading.table import NumberText, fold_text
from samplecase.limits import MAX_QUANTITY_DECIMALS, PRICE_LIMIT, QUANTITY_LIMIT
from samplecase.pricing import TOTAL_PRECISION, UNIT_PRICE_PRECISION

DECIMAL_SEPARATORS = (".", ",")
PIECES_PER_DOZEN = 12

# Most cells match this, which has one reading and needs no cleaning.
PLAIN_NUMBER = re.compile(r"[0-9]{1,15}(\.[0-9]{1,2})?")
# The words around the quantity in "min. 100", "100+", "x4" and "100个起订".
MINIMUM_WORDS = re.compile(r"^(?:min(?:imum|\.)?|[≥x×]|>=)\s*|\s*(?:\+|起[订批售]?)$")
PACK_SIZE = re.compile(r"(?:pack|box|case)(?:e?s)? of (\d+)")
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


def split_number(text: str) -> tuple[str, str]:
    """Returns the number's own text, without a currency, and the unit after it."""
    return split_unit(CURRENCY_MARK.sub(" ", fold_text(text)).strip())


def list_readings(text: str) -> dict[str, Decimal]:
    """Returns text's value under each decimal separator with which it is well formed."""
    digits = NO_CENTS_SUFFIX.sub("00", split_number(text)[0])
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


def validate_unit(word: str, row_unit: str) -> None:
    if word and not is_sales_unit(word, row_unit):
        if find_unit(word) is None:
            raise InvalidCellError(ProblemCode.NOT_A_NUMBER)
        raise InvalidCellError(ProblemCode.WRONG_UNIT, unit=word)


def validate_currency(text: str, currency: str) -> None:
    """Refuses folded text with the sign or code of another currency."""
    if any(resolve_currency(mark, currency) != currency for mark in CURRENCY_MARK.findall(text)):
        raise InvalidCellError(ProblemCode.WRONG_CURRENCY, currency=currency)


def parse_amount(
    text: str, currency: str, decimal_separator: str | None, row_unit: str = ""
) -> Decimal:
    """Returns the unrounded amount. A sign or unit in text must agree with currency or row_unit."""
    if isinstance(text, NumberText) or PLAIN_NUMBER.fullmatch(text):
        amount = Decimal(text)
    else:
        text = fold_text(text).replace(currency.lower(), " ")
        validate_currency(text, currency)
        amount = parse_number(text, decimal_separator)
        validate_unit(split_number(text)[1], row_unit)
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


def counts_dozens_of_pieces(text: str, row_unit: str) -> bool:
    return find_unit(split_number(text)[1]) == DOZEN and is_sales_unit(PIECE, row_unit)


def parse_quantity(text: str, decimal_separator: str | None, row_unit: str) -> Decimal:
    """Returns a quantity of row_unit, which can be 0."""
    if not isinstance(text, NumberText):
        text = MINIMUM_WORDS.sub("", fold_text(text))
    if match := PACK_SIZE.fullmatch(text):
        text = f"{match[1]} {PIECE}"
    quantity = parse_number(text, decimal_separator)
    if counts_dozens_of_pieces(text, row_unit):
        quantity *= PIECES_PER_DOZEN
    else:
        validate_unit(split_number(text)[1], row_unit)
    if quantity < 0:
        raise InvalidCellError(ProblemCode.NOT_POSITIVE)
    if quantity >= QUANTITY_LIMIT:
        raise InvalidCellError(ProblemCode.NUMBER_TOO_LARGE, limit=QUANTITY_LIMIT)
    if quantity != round(quantity, MAX_QUANTITY_DECIMALS):
        raise InvalidCellError(ProblemCode.TOO_MANY_DECIMALS, count=MAX_QUANTITY_DECIMALS)
    return Decimal(format_quantity(quantity))


def format_quantity(quantity: Decimal) -> str:
    return format(quantity.normalize(), "f")
