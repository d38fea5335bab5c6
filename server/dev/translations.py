"""Compares the messages in the source with the Chinese catalogs."""

from functools import cache
from pathlib import Path

from babel.messages import Message
from babel.messages.extract import DEFAULT_KEYWORDS, extract_from_dir
from babel.messages.pofile import escape, read_po

import samplecase
from samplecase.i18n import TRANSLATIONS_DIRECTORY

EXTRACTION_METHODS = [("**.py", "python"), ("**.html", "jinja2")]
# Without this option, a template with a syntax error yields no messages and no error.
EXTRACTION_OPTIONS = {"**.html": {"silent": "false"}}
KEYWORDS = {**DEFAULT_KEYWORDS, "lazy_gettext": None}

# A text, or its singular and plural.
MessageId = str | tuple[str, ...]


@cache
def extract_messages() -> dict[MessageId, str]:
    """Returns each message of the package with the path of a file that uses it."""
    entries = extract_from_dir(
        Path(samplecase.__file__).parent, EXTRACTION_METHODS, EXTRACTION_OPTIONS, KEYWORDS
    )
    return {message_id: path for path, _line, message_id, _comments, _context in entries}


def load_translated_messages() -> list[Message]:
    return [
        message
        for path in sorted((TRANSLATIONS_DIRECTORY / "zh").glob("*.po"))
        for message in read_po(path.read_text("utf-8").splitlines(), locale="zh")
        if message.id and any(message.string or ())
    ]


def find_untranslated_messages() -> dict[MessageId, str]:
    translated_ids = {message.id for message in load_translated_messages()}
    return {key: path for key, path in extract_messages().items() if key not in translated_ids}


def format_entry(message_id: MessageId) -> str:
    if isinstance(message_id, str):
        return f'msgid {escape(message_id)}\nmsgstr ""\n'
    singular, plural = message_id
    return f'msgid {escape(singular)}\nmsgid_plural {escape(plural)}\nmsgstr[0] ""\n'
