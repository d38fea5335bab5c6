"""Finds the heading rows that divide a sheet into categories."""

import re
from dataclasses import dataclass, field
from itertools import groupby, pairwise

from samplecase.imports.parsing.cells import TOTAL_LABEL
from samplecase.imports.parsing.header_rows import repeats_header
from samplecase.imports.reading.table import Table

MAX_HEADING_LENGTH = 60
# A footnote, a labeled remark, a sentence or a lone code.
NOTE = re.compile(r"[*(（][^*]+|.*[:：].*|.*[.。!！]|[\w./-]*\d[\w./-]*", re.ASCII | re.DOTALL)
LABEL_PREFIX = re.compile(
    r"^(?:(?:category|series|分类|类别|系列)\s*[:：]"
    r"|(?:\d{1,2}(?:\.\d{1,2})*|[A-Z])[.)]\s"
    r"|[(（]?[\d一二三四五六七八九十]{1,3}[、）)])\s*",
    re.IGNORECASE,
)
DECORATION = re.compile(r"^(?:[-=—■●◆★▶【\[\s]|\*{2,})+|(?:[-=—■●◆★◀】\]\s:：]|\*{2,})+$")


@dataclass
class Headings:
    row_numbers: set[int] = field(default_factory=set)
    # The headings above each product row, as a category path.
    paths_by_row_number: dict[int, str] = field(default_factory=dict)


def read_heading(cells: list[str]) -> str:
    """Returns the text of a heading row without its numbering, or "" for any other row."""
    if len(cells) - cells.count("") != 1 or len(cell := max(cells)) > MAX_HEADING_LENGTH:
        return ""
    text = DECORATION.sub("", LABEL_PREFIX.sub("", cell))
    is_note = NOTE.fullmatch(text) or TOTAL_LABEL.fullmatch(text)
    return "" if is_note or not any(map(str.isalpha, text)) else text


def find_heading_above_header(table: Table) -> str:
    """Where each section repeats the header, the first section's heading is above it."""
    heading = read_heading(next(filter(any, reversed(table.title_rows)), []))
    has_sections = heading and any(
        read_heading(row) not in ("", heading) and repeats_header(next_row, table.header_row)
        for row, next_row in pairwise(filter(any, table.data_rows))
    )
    return heading if has_sections else ""


def find_headings(table: Table) -> Headings:
    """Finds none unless the first product has one, since a lone cell can also be a remark.

    Consecutive headings form a path, and a shorter run replaces the end of that path.
    """
    headings = Headings()
    rows = (
        row for row in table.data_rows if any(row) and not repeats_header(row, table.header_row)
    )
    starts_with_heading = read_heading(next(rows, []))
    path = [] if starts_with_heading else [find_heading_above_header(table)]
    # With two columns, a lone cell is a product without its price.
    if path == [""] or sum(map(bool, table.header_row)) < 3:
        return headings

    texts = {number: read_heading(cells) for number, cells in table.enumerate_data_rows()}
    run: list[int] = []
    for is_heading, numbers in groupby(texts, key=lambda number: bool(texts[number])):
        if is_heading:
            run = list(numbers)[-len(path) :]
            path[-len(run) :] = [texts[number] for number in run]
        else:
            headings.row_numbers.update(run)
            headings.paths_by_row_number |= dict.fromkeys(numbers, " > ".join(path))
    return headings
