import re
from collections import Counter

from flask_babel import force_locale, gettext, ngettext

from dev.translations import extract_messages, find_untranslated_messages, load_translated_messages


def find_placeholders(texts):
    return set(re.findall(r"%\(\w+\)[sd]", "".join(texts)))


def test_every_message_has_a_chinese_translation():
    assert find_untranslated_messages() == {}, "run: python -m dev translations"


def test_every_translation_is_used():
    translated_ids = {message.id for message in load_translated_messages()}

    assert translated_ids - extract_messages().keys() == set()


def test_no_message_is_in_two_catalogs():
    counts = Counter(message.id for message in load_translated_messages())

    assert [message_id for message_id, count in counts.items() if count > 1] == []


def test_translations_keep_their_placeholders():
    mismatched_ids = [
        message.id
        for message in load_translated_messages()
        if find_placeholders(message.id) != find_placeholders(message.string)
    ]

    assert mismatched_ids == []


def test_code_outside_a_request_can_translate():
    with force_locale("zh"):
        assert gettext("Save") == "保存"


def test_count_in_a_sentence_has_thousands_separators():
    assert ngettext("%(num)d product", "%(num)d products", 20_000) == "20,000 products"
