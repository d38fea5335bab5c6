"""Text normalization for search and sorting. The app normalizes query terms the same way."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

from pypinyin import lazy_pinyin

CHINESE_PHRASE = re.compile(r"[\u3400-\u9fff]+")
NON_ASCII_TEXT = re.compile(r"[^\x00-\x7f]+")


def remove_combining_marks(match: re.Match[str]) -> str:
    return "".join(char for char in match[0] if unicodedata.category(char) != "Mn")


def normalize_text(text: str) -> str:
    return NON_ASCII_TEXT.sub(remove_combining_marks, unicodedata.normalize("NFKD", text)).lower()


@lru_cache(maxsize=10_000)
def get_syllables(phrase: str) -> tuple[str, ...]:
    return tuple(lazy_pinyin(phrase))


def build_search_text(values: Iterable[str]) -> str:
    """Returns the distinct words of values, then each Chinese phrase's pinyin and its initials."""
    text = normalize_text(" ".join(values))
    words = text.split()
    for phrase in CHINESE_PHRASE.findall(text):
        syllables = get_syllables(phrase)
        words += ["".join(syllables), "".join(syllable[0] for syllable in syllables)]
    return " ".join(dict.fromkeys(words))


def build_sort_name(name: str) -> str:
    """Returns the normalized name with Chinese characters as pinyin syllables."""
    return CHINESE_PHRASE.sub(lambda match: " ".join(get_syllables(match[0])), normalize_text(name))


def split_terms(search: str) -> list[str]:
    return normalize_text(search).split()


def matches_terms(values: Iterable[str], search: str) -> bool:
    search_text = build_search_text(values)
    return all(term in search_text for term in split_terms(search))
