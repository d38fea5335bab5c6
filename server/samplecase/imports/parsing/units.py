"""The units that follow a price or a quantity, as in "$12/doz" and "5 ctns"."""

import re

from samplecase.imports.reading.table import fold_text

PIECE = "piece"
DOZEN = "dozen"
# The singular words for each unit.
PACK_WORDS = {
    DOZEN: "dozen doz dz 打",
    "carton": "carton ctn case cs 箱",
    "box": "box boxe bx 盒",
    "pack": "pack packet pk pkt 包",
    "bag": "bag 袋",
    "inner": "inner",
    "pallet": "pallet plt 托",
}
UNIT_WORDS = PACK_WORDS | {
    PIECE: "piece pc pce unit item each ea 个 只 支 条 把 张 台 片 根 块 盏",
    # In wholesale, 件 is a carton as often as a piece.
    "件": "件",
    "set": "set 套",
    "pair": "pair pr 双 对",
    "roll": "roll 卷",
    "meter": "meter metre mtr m 米",
    "yard": "yard yd 码",
    "kilogram": "kilogram kg 公斤 千克",
    "ton": "ton tonne 吨",
}
UNITS_BY_WORD = {word: unit for unit, words in UNIT_WORDS.items() for word in words.split()}

WORD = r"[^\W\d_]+"
# "24 pcs/ctn" counts pieces.
UNIT_SUFFIX = re.compile(rf"(?<=[\d\s-])(?:/\s*|per )?({WORD})\.?(?:\s*(?:/\s*|per ){WORD})?$")
HEADER_UNIT = re.compile(rf"(?:[/(每]\s*|\bper )({WORD})")


def find_unit(word: str) -> str | None:
    return UNITS_BY_WORD.get(normalize_word(word))


def normalize_word(word: str) -> str:
    text = fold_text(word).removesuffix(".")
    return text if text in UNITS_BY_WORD else text.removesuffix("s")


def split_unit(text: str) -> tuple[str, str]:
    """Splits folded text into its number and the word after it."""
    match = UNIT_SUFFIX.search(text)
    return (text[: match.start()].strip(), match[1]) if match else (text, "")


def is_sales_unit(word: str, row_unit: str) -> bool:
    """Returns whether word is the unit in which a row sells. row_unit is its Unit cell, if any."""
    unit = find_unit(word)
    if not row_unit:
        return unit is not None and unit not in PACK_WORDS
    # A unit such as "bottle" is a piece.
    return normalize_word(word) == normalize_word(row_unit) or unit == (
        find_unit(row_unit) or PIECE
    )


def counts_packs(header: str) -> bool:
    """True for the folded headers "moq (ctns)" and "price/doz", but not "moq (pcs/ctn)"."""
    units = filter(None, map(find_unit, HEADER_UNIT.findall(header)))
    return next(units, None) in PACK_WORDS
