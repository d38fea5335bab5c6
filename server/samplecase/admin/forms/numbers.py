"""Reads the numbers that administrators type. Each ValueError's message is shown at the field."""

import re
import unicodedata
from decimal import Decimal

from flask_babel import gettext as _

from samplecase.admin.formatting import format_number
from samplecase.limits import MAX_PRICE_DECIMALS, MAX_QUANTITY_DECIMALS, PRICE_LIMIT, QUANTITY_LIMIT
from samplecase.schemas import format_decimal

MAX_DAY_COUNT = 3650
GROUPED_NUMBER = re.compile(r"[1-9][0-9]{0,2}(,[0-9]{3})+(\.[0-9]*)?")
PLAIN_NUMBER = re.compile(r"[0-9]{1,14}(\.[0-9]{0,14})?|\.[0-9]{1,14}")


def parse_number(text: str) -> Decimal:
    """Accepts full-width digits and a decimal comma. "1,200" is 1200 in English and Chinese."""
    text = unicodedata.normalize("NFKC", text).strip().replace("。", ".")
    text = text.replace(",", "" if GROUPED_NUMBER.fullmatch(text) else ".")
    if not PLAIN_NUMBER.fullmatch(text):
        raise ValueError(_("Enter a number, such as 12 or 9.50."))
    return Decimal(text)


def parse_bounded_number(text: str, *, max_decimals: int, exclusive_limit: int) -> Decimal:
    value = parse_number(text)
    if value >= exclusive_limit:
        raise ValueError(_("Enter a number below %(limit)s.", limit=format_number(exclusive_limit)))
    if value != round(value, max_decimals):
        raise ValueError(_("Use at most %(count)d decimals.", count=max_decimals))
    return value


def parse_price(text: str) -> Decimal:
    return parse_bounded_number(text, max_decimals=MAX_PRICE_DECIMALS, exclusive_limit=PRICE_LIMIT)


def parse_quantity(text: str) -> Decimal:
    value = parse_bounded_number(
        text, max_decimals=MAX_QUANTITY_DECIMALS, exclusive_limit=QUANTITY_LIMIT
    )
    if value == 0:
        raise ValueError(_("Enter a number above 0."))
    return value


def format_number_input(value: Decimal | None) -> str:
    return "" if value is None else format_decimal(value)


def parse_day_count(text: str) -> Decimal:
    value = parse_number(text)
    if value != round(value) or not 1 <= value <= MAX_DAY_COUNT:
        raise ValueError(_("Enter a whole number from 1 to %(limit)d.", limit=MAX_DAY_COUNT))
    return value
