"""Recognizes one header."""

import re
from collections import defaultdict
from decimal import Decimal
from typing import NamedTuple

from samplecase.imports.fields import (
    REPEATABLE_FIELDS,
    Field,
    Target,
    build_price_target,
    parse_header,
)
from samplecase.imports.parsing import aliases
from samplecase.imports.parsing.currencies import CURRENCY_MARK, find_currency
from samplecase.imports.parsing.units import counts_packs
from samplecase.imports.reading.table import fold_text

MAX_ALIAS_HEADER_LENGTH = 80
TEMPLATE_RANK = -1
# Ranks a match of part of a header below every match of a whole header.
PARTIAL_MATCH_PENALTY = 1000

PUNCTUATION = re.compile(r"[^\w#]|_")
BRACKETED_TEXT = re.compile(r"\(.*?\)|\[.*?]|【.*?】")
CHINESE_TEXT = re.compile(r"[\u3400-\u9fff]+")
GENERIC_WORD = re.compile(
    r"^\s*(?:(?:our|product|item) |产品|商品)|(?:(?<=barcode)|(?<=ean)|(?<=upc)) ?(?:no\b|number|#)"
)
REQUIRED_MARK = re.compile(r"\((?:必填|选填|required|optional)\)")
PRICE_QUALIFIER = re.compile(
    r"(?:/|\bper )\s*(?:pcs?|piece|unit|ea|[个件只])|\beach\b|\b20[2-4]\d\b|不?含税|未税"
    r"|\b(?:ex|excl|inc|incl)\.? (?:vat|tax|gst)"
)
SCALED_AMOUNT = re.compile(r"\b(?:cents|pence|thousands?)\b|[万千]元|美分|\(分\)")
TRADE_TERM = re.compile(r"(?<![a-z])(?:fob|exw|cif)(?![a-z])")
QUANTITY = r"(?<![\d/])(\d{1,3},\d{3}|\d{1,7})(?!\d)\s*"
COUNT_UNIT = r"(?:pcs?|pieces|units|[个件只套])"
QUANTITY_RANGES = [
    re.compile(rf"(?:qty\s*)?{pattern}\s*{COUNT_UNIT}?")
    for pattern in (
        rf"{QUANTITY}(?:-|–|~|to|至)\s*[\d,]+",
        rf"(?:from|≥|>=|@|qty|满)\s*{QUANTITY}\+?",
        rf"{QUANTITY}{COUNT_UNIT}?\s*(?:\+|or more|and up|及?以上|起)",
        rf"{QUANTITY}{COUNT_UNIT}",
    )
]


class Candidate(NamedTuple):
    # A price's currency is empty when the header does not name one.
    target: Target
    # Lower is better.
    rank: int


def build_key(text: str) -> str:
    return PUNCTUATION.sub("", text)


def rank_aliases(alias_list: str) -> dict[str, int]:
    return {build_key(alias): rank for rank, alias in enumerate(alias_list.split(","))}


def index_field_aliases() -> dict[str, list[Candidate]]:
    candidates = defaultdict(list)
    for field, alias_list in aliases.FIELD_ALIASES.items():
        for key, rank in rank_aliases(alias_list).items():
            candidates[key].append(Candidate(Target(field), rank))
    return dict(candidates)


CANDIDATES_BY_KEY = index_field_aliases()
PRICE_RANKS = rank_aliases(aliases.PRICE_ALIASES)
ATTRIBUTE_KEYS = set(rank_aliases(aliases.ATTRIBUTE_ALIASES))


def list_keys(text: str) -> list[tuple[str, int]]:
    """Returns (key, penalty) for the text, then without brackets, then for each of its scripts.

    Last come those without a generic word: "ref" for "Product ref", and "upc" for "UPC #".
    """
    unbracketed_text = BRACKETED_TEXT.sub("", text)
    parts = [unbracketed_text]
    if chinese_phrases := CHINESE_TEXT.findall(unbracketed_text):
        parts += ["".join(chinese_phrases), CHINESE_TEXT.sub("", unbracketed_text)]
    return [
        (build_key(text), 0),
        *((build_key(part), PARTIAL_MATCH_PENALTY) for part in parts),
        *((build_key(GENERIC_WORD.sub("", part)), 2 * PARTIAL_MATCH_PENALTY) for part in parts),
    ]


def is_cost_header(header: str) -> bool:
    return any(word in header.lower() for word in aliases.COST_WORDS)


def split_min_qty(text: str) -> tuple[str, Decimal | None]:
    """Splits "price 100-499" into "price" and 100."""
    for pattern in QUANTITY_RANGES:
        if match := pattern.search(text):
            return text.replace(match[0], " "), Decimal(match[1].replace(",", ""))
    return text, None


def match_price_header(text: str, base_currency: str) -> Candidate | None:
    currency = find_currency(text, base_currency) or ""
    remainder, min_qty = split_min_qty(CURRENCY_MARK.sub(" ", PRICE_QUALIFIER.sub(" ", text)))
    # "Price per 100" is not a unit price, and "Price 2" is not a quantity.
    if re.search(r"\d|\bper\b", remainder):
        return None

    target = build_price_target(currency, None if min_qty == 1 else min_qty)
    if (currency or min_qty) and not build_key(remainder):
        # "1-11" is the base of the ranges beside it, so it ranks above a retail price.
        return Candidate(target, PRICE_RANKS["unitprice"] if min_qty else len(PRICE_RANKS))
    for key, penalty in list_keys(remainder):
        if key in PRICE_RANKS:
            return Candidate(target, PRICE_RANKS[key] + penalty)
    # A trade term is followed by any port: "FOB Ningbo (USD)".
    if TRADE_TERM.search(remainder) and (currency or "price" in remainder):
        return Candidate(target, PRICE_RANKS["fob"])
    return None


def build_attribute_target(name: str) -> Target:
    """Gives a known name its usual letter case: COLOR becomes Color, and USB stays."""
    return Target(Field.ATTRIBUTE, name.capitalize() if name.lower() in ATTRIBUTE_KEYS else name)


def list_candidates(header: str, base_currency: str = "") -> list[Candidate]:
    """Returns the targets that header can mean."""
    header = " ".join(header.split())
    if target := parse_header(header):
        is_attribute = target.field == Field.ATTRIBUTE
        return [
            Candidate(
                build_attribute_target(target.name) if is_attribute else target, TEMPLATE_RANK
            )
        ]
    if len(header) > MAX_ALIAS_HEADER_LENGTH or is_cost_header(header):
        return []

    text = REQUIRED_MARK.sub("", fold_text(header))
    # A number of cartons, or a price in cents, would be imported as one of pieces or dollars.
    if counts_packs(text) or SCALED_AMOUNT.search(text):
        return []
    if price_candidate := match_price_header(text, base_currency):
        return [price_candidate]
    for key, penalty in list_keys(text):
        if key in ATTRIBUTE_KEYS:
            return [Candidate(build_attribute_target(header.strip("* ")), penalty)]
        if candidates := CANDIDATES_BY_KEY.get(key) or list_numbered_candidates(key):
            return [Candidate(target, rank + penalty) for target, rank in candidates]
    return []


def list_numbered_candidates(key: str) -> list[Candidate]:
    """Matches "Image 2" and the like."""
    candidates = CANDIDATES_BY_KEY.get(key.rstrip("0123456789"), [])
    return [candidate for candidate in candidates if candidate.target.field in REPEATABLE_FIELDS]
