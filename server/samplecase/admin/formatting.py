"""Template filters. Each follows the administrator's language and the company's time zone."""

import re
from collections.abc import Callable
from contextlib import suppress
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from functools import cache
from math import ceil
from uuid import UUID

import flask_babel
from babel import numbers
from flask import get_template_attribute, url_for
from flask_babel import gettext as _
from markupsafe import Markup

from samplecase.accounts.schemas import Language
from samplecase.media.schemas import MediaSize

# The app's patterns, so that a date reads the same everywhere.
DAY_PATTERNS = {Language.ENGLISH: "d MMM y", Language.CHINESE: "y年M月d日"}
MONTH_AND_DAY_PATTERNS = {Language.ENGLISH: "d MMM", Language.CHINESE: "M月d日"}


def format_money(amount: Decimal | str, currency: str) -> str:
    """Never hides a significant decimal: 0.0295 stays $0.0295."""
    return numbers.format_currency(
        Decimal(amount), currency, locale=flask_babel.get_locale(), decimal_quantization=False
    )


def format_number(value: Decimal | int) -> str:
    return numbers.format_decimal(
        value, locale=flask_babel.get_locale(), decimal_quantization=False
    )


def format_compact_number(value: Decimal) -> str:
    return numbers.format_compact_decimal(
        round(value), locale=flask_babel.get_locale(), fraction_digits=1
    )


def format_file_size(byte_count: int) -> str:
    """Uses the app's units and rounding, so that a document has one size everywhere."""
    kilobytes = ceil(byte_count / 1e3)
    if kilobytes < 1000:
        return f"{kilobytes} KB"
    megabytes = round(byte_count / 1e6, 1 if byte_count < 1e7 else 0)
    return f"{megabytes:g} MB" if megabytes < 1000 else f"{round(byte_count / 1e9, 1):g} GB"


def format_day(value: date | datetime) -> str:
    return str(flask_babel.format_date(value, DAY_PATTERNS[flask_babel.get_locale().language]))


def format_client_value(value: str) -> str:
    """Recognizes a day by its form, because a quotation's client snapshot has no field types."""
    if re.fullmatch(r"\d{4}-\d\d-\d\d", value):
        with suppress(ValueError):
            return format_day(date.fromisoformat(value))
    return value


def format_month_and_day(day: date) -> str:
    pattern = MONTH_AND_DAY_PATTERNS[flask_babel.get_locale().language]
    return str(flask_babel.format_date(day, pattern))


def format_timestamp(instant: datetime) -> str:
    return f"{format_day(instant)} {flask_babel.format_time(instant, 'HH:mm')}"


def format_relative_time(instant: datetime) -> str:
    offset = instant - datetime.now(UTC)
    if abs(offset) < timedelta(minutes=1):
        return str(_("Just now"))
    return str(flask_babel.format_timedelta(offset, add_direction=True))


def format_initials(name: str) -> str:
    return "".join([word[0] for word in name.split() if word[0].isalnum()][:2]).upper()


@cache
def render_icon_svg(name: str) -> Markup:
    """Cached, because a long table has thousands of icons."""
    return Markup(get_template_attribute("bootstrap5/utils.html", "render_icon")(name))


def build_media_url(media_id: UUID | str, size: str = MediaSize.THUMBNAIL) -> str:
    return url_for("admin.media.download_media", media_id=media_id, size=size)


TEMPLATE_FILTERS: dict[str, Callable[..., str]] = {
    "client_value": format_client_value,
    "compact_number": format_compact_number,
    "day": format_day,
    "file_size": format_file_size,
    "icon_svg": render_icon_svg,
    "initials": format_initials,
    "media_url": build_media_url,
    "money": format_money,
    "month_and_day": format_month_and_day,
    "number": format_number,
    "relative_time": format_relative_time,
    "timestamp": format_timestamp,
}
