"""Currency codes, signs and names in headers and cells."""

import re
from collections.abc import Iterable
from functools import cache

from babel.numbers import is_currency

# The currencies that each sign can mean, most common first.
CURRENCIES_BY_SIGN = {
    "$": (
        *("USD", "CAD", "AUD", "NZD", "HKD", "SGD", "TWD", "MXN", "ARS", "CLP", "COP", "UYU"),
        *("DOP", "MOP", "BBD", "BND", "BSD", "BZD", "FJD", "GYD", "JMD", "NAD", "TTD", "XCD"),
    ),
    "¥": ("CNY", "JPY"),
    "元": ("CNY", "TWD", "HKD"),
    "kr": ("SEK", "NOK", "DKK", "ISK"),
    "£": ("GBP",),
    "₩": ("KRW",),
    "₹": ("INR",),
    "₽": ("RUB",),
    "zł": ("PLN",),
    "a$": ("AUD",),
    "c$": ("CAD",),
    "r$": ("BRL",),
    "s$": ("SGD",),
    "nt$": ("TWD",),
    "日元": ("JPY",),
    "英镑": ("GBP",),
    **dict.fromkeys(("us$", "美元", "美金"), ("USD",)),
    **dict.fromkeys(("€", "euro", "欧元"), ("EUR",)),
    **dict.fromkeys(("rmb", "cn¥", "yuan", "人民币"), ("CNY",)),
    **dict.fromkeys(("hk$", "港币", "港元"), ("HKD",)),
}
# Other ISO 4217 codes are also words (ALL, CUP, TOP), so they count only where a code is expected.
COMMON_CODES = (
    "usd|eur|cny|gbp|jpy|hkd|twd|sgd|aud|cad|nzd|chf|sek|nok|dkk|pln|czk|huf|krw|inr|rub|brl|mxn"
    "|aed|sar|thb|vnd|myr|idr|zar"
)
SIGNS = "|".join(map(re.escape, sorted(CURRENCIES_BY_SIGN, key=len, reverse=True)))
# Matches lowercase text.
CURRENCY_MARK = re.compile(rf"(?<![a-z])(?:{SIGNS}|{COMMON_CODES})(?![a-z])|[$¥€£]")
# "Currency: EUR", "All prices are in GBP" and "单位：元", in folded text.
CURRENCY_STATEMENT = re.compile(
    rf"(?:currency|prices?(?: [a-z]+)? in|币种|货币|单位)\W{{0,3}}?({CURRENCY_MARK.pattern})"
)


@cache
def is_currency_code(code: str) -> bool:
    return is_currency(code)


def resolve_currency(mark: str, preferred_currency: str) -> str:
    """Returns the code that a lowercase sign or code means; preferred_currency if it can."""
    currencies = CURRENCIES_BY_SIGN.get(mark, (mark.upper(),))
    return preferred_currency if preferred_currency in currencies else currencies[0]


def find_currency(text: str, preferred_currency: str) -> str | None:
    """Returns the currency that lowercase text names. In "$ CAD" the longer mark decides."""
    marks = CURRENCY_MARK.findall(text)
    return resolve_currency(max(marks, key=len), preferred_currency) if marks else None


def find_stated_currency(titles: Iterable[str], preferred_currency: str) -> str | None:
    """Returns the currency that a sheet's folded titles state, unless they state several."""
    marks = [mark for title in titles for mark in CURRENCY_STATEMENT.findall(title)]
    currencies = {resolve_currency(mark, preferred_currency) for mark in marks}
    return currencies.pop() if len(currencies) == 1 else None
