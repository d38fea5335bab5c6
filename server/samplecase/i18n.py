"""The language and time zone of web pages. Messages are English; translations/ has the others."""

from functools import cache
from io import BytesIO
from pathlib import Path

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from babel.support import Translations
from flask import Flask, has_request_context, request, session
from flask_babel import Babel, Domain, format_decimal, get_locale

from samplecase.accounts.browser_sessions import find_browser_user
from samplecase.accounts.schemas import Language

TRANSLATIONS_DIRECTORY = Path(__file__).parent / "translations"
LANGUAGE_SESSION_KEY = "language"
LANGUAGE_NAMES = {Language.ENGLISH: "English", Language.CHINESE: "中文"}


class DigitGroupingTranslations(Translations):
    def ungettext(self, singular: str, plural: str, num: int) -> str:
        """Writes num with thousands separators, which %(num)d cannot."""
        return self.ngettext(singular, plural, num).replace("%(num)d", format_decimal(num))


@cache
def compile_translations(language: str) -> Translations:
    """Compiles translations/<language>/*.po in memory, so that no build step is needed."""
    paths = sorted((TRANSLATIONS_DIRECTORY / language).glob("*.po"))
    source = BytesIO(b"\n".join(path.read_bytes() for path in paths))
    compiled_catalog = BytesIO()
    write_mo(compiled_catalog, read_po(source, locale=language, abort_invalid=True))
    compiled_catalog.seek(0)
    return DigitGroupingTranslations(compiled_catalog)


class SourceDomain(Domain):  # type: ignore[misc]
    def get_translations(self) -> Translations:
        return compile_translations(str(get_locale()))


class SourceBabel(Babel):  # type: ignore[misc]
    domain_instance = SourceDomain()


def select_language() -> str:
    """A job or a command gets English, unless it uses flask_babel.force_locale."""
    if not has_request_context():
        return Language.ENGLISH
    if user := find_browser_user():
        return user.language
    browser_language = request.accept_languages.best_match(list(Language), Language.ENGLISH)
    return str(session.get(LANGUAGE_SESSION_KEY, browser_language))


def select_time_zone() -> str | None:
    user = find_browser_user() if has_request_context() else None
    return user.company.time_zone if user else None


def init_i18n(app: Flask) -> None:
    SourceBabel(app, locale_selector=select_language, timezone_selector=select_time_zone)
