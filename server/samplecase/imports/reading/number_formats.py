"""Applies the leading zeros and currency signs of number formats, which calamine ignores."""

import re
from collections.abc import Iterable
from functools import cache
from typing import NamedTuple

from samplecase.imports.parsing.currencies import CURRENCY_MARK
from samplecase.imports.reading.table import MoneyText, NumberText, Table, fold_text

PADDED_FORMAT = re.compile(r"0{2,}")
# "[$€-407]" shows "€". "_€" shows a space of that width.
INVISIBLE_FORMAT_TEXT = re.compile(r'\[\$|-\w+]|_.|["\\]')


class FormattedCell(NamedTuple):
    row_index: int
    column_index: int
    # In Excel's syntax.
    format_code: str


@cache
def extract_currency_mark(format_code: str) -> str:
    marks = CURRENCY_MARK.findall(fold_text(INVISIBLE_FORMAT_TEXT.sub("", format_code)))
    return " ".join(dict.fromkeys(marks))


@cache
def create_money_text(number: str, format_code: str) -> MoneyText:
    text = MoneyText(number)
    text.currency_mark = extract_currency_mark(format_code)
    return text


def is_significant_format(format_code: str) -> bool:
    return bool(PADDED_FORMAT.fullmatch(format_code) or extract_currency_mark(format_code))


def apply_number_formats(table: Table, cells: Iterable[FormattedCell]) -> None:
    for row_index, column_index, format_code in cells:
        text = table.rows[row_index][column_index]
        if not isinstance(text, NumberText):
            continue
        if PADDED_FORMAT.fullmatch(format_code) and text.isdigit():
            table.rows[row_index][column_index] = text.zfill(len(format_code))
        elif extract_currency_mark(format_code):
            table.rows[row_index][column_index] = create_money_text(text, format_code)
