"""The text of a spreadsheet, in the same form for every file format."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass, field

# The encodings that can be chosen instead of the detected one, with their usual names.
ENCODINGS = {
    "utf-8": "UTF-8",
    "utf-16": "UTF-16",
    "gb18030": "GBK / GB18030",
    "big5": "Big5",
    "cp932": "Shift JIS",
    "cp1250": "Windows-1250",
    "cp1251": "Windows-1251",
    "cp1252": "Windows-1252",
}
# XLSX and ODS.
ZIP_SIGNATURE = b"PK\x03\x04"
# XLS and encrypted XLSX.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"

TERMINAL_COLOR = r"\x1b\[[0-9;]*m"
INVISIBLE_CHARACTER = r"[\x00-\x08\x0e-\x1f\x7f\u200b\u202a-\u202e\ufeff]"
INVISIBLE_TEXT = re.compile(f"{TERMINAL_COLOR}|{INVISIBLE_CHARACTER}")
LINE_BREAK = re.compile(r"\r\n|[\r\x0b\x0c]")
# A spreadsheet's marker for text that would otherwise be read as a formula or a number.
TEXT_MARKER = re.compile(r"'(?:[=+\-@]|[\d.,]+$)")


class NumberText(str):
    """A cell that the workbook stores as a number, so that its "." is a decimal point."""

    __slots__ = ()


class MoneyText(NumberText):
    """A number whose cell format shows a currency's sign or code."""

    __slots__ = ("currency_mark",)
    currency_mark: str


class DateText(str):
    """A cell that the workbook stores as a date or a time."""

    __slots__ = ()


@dataclass(frozen=True)
class ReadOptions:
    """An option that is empty is detected from the file."""

    sheet_names: tuple[str, ...] = ()
    header_row_number: int | None = None
    encoding: str | None = None
    decimal_separator: str | None = None


@dataclass
class Table:
    # Includes empty rows, so that rows[0] is the spreadsheet's row 1.
    rows: list[list[str]]
    header_row_number: int = 1
    # Empty for a text file.
    sheet_name: str = ""
    # Paths inside the XLSX archive, by row number.
    picture_paths: dict[int, list[str]] = field(default_factory=dict)

    @property
    def title_rows(self) -> list[list[str]]:
        return self.rows[: self.header_row_number - 1]

    @property
    def header_row(self) -> list[str]:
        return self.rows[self.header_row_number - 1]

    @property
    def data_rows(self) -> list[list[str]]:
        return self.rows[self.header_row_number :]

    def enumerate_data_rows(self) -> Iterator[tuple[int, list[str]]]:
        """Yields each row that is not empty, with its number."""
        rows = enumerate(self.data_rows, start=self.header_row_number + 1)
        return ((number, cells) for number, cells in rows if any(cells))

    def count_data_rows(self) -> int:
        return sum(map(any, self.data_rows))


@dataclass
class Spreadsheet:
    # The chosen sheets that have rows below their header.
    tables: list[Table] = field(default_factory=list)
    # Every sheet that can be chosen. Only a workbook has sheets, and only a text file an encoding.
    sheet_names: list[str] = field(default_factory=list)
    encoding: str | None = None

    def count_data_rows(self) -> int:
        return sum(table.count_data_rows() for table in self.tables)


def get_displayed_text(cell: str) -> str:
    return f"{cell.currency_mark.upper()} {cell}" if isinstance(cell, MoneyText) else cell


def clean_text(text: str) -> str:
    """Removes what a person does not see in the cell, and composes accents."""
    if not text.isprintable():
        text = LINE_BREAK.sub("\n", INVISIBLE_TEXT.sub("", text)).replace("\xa0", " ")
    text = unicodedata.normalize("NFC", text).strip()
    return text[1:] if TEXT_MARKER.match(text) else text


def fold_text(text: str) -> str:
    """Returns a lookup key that ignores letter case, character width and repeated spaces."""
    return " ".join(unicodedata.normalize("NFKC", clean_text(text)).casefold().split())
