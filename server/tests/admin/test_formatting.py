from datetime import date

import pytest
from flask_babel import force_locale

from samplecase.admin.formatting import format_client_value, format_day, format_file_size


@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [
        (1, "1 KB"),
        (999_500, "1 MB"),
        (8_420_000, "8.4 MB"),
        (48_300_000, "48 MB"),
        (2**31, "2.1 GB"),
    ],
)
def test_file_size_is_formatted_as_in_the_app(byte_count, expected):
    assert format_file_size(byte_count) == expected


@pytest.mark.parametrize(("language", "expected"), [("en", "7 Jan 2027"), ("zh", "2027年1月7日")])
def test_day_is_formatted_as_in_the_app(language, expected):
    with force_locale(language):
        assert format_day(date(2027, 1, 7)) == expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [("2027-01-07", "7 Jan 2027"), ("2027-13-07", "2027-13-07"), ("20270107", "20270107")],
)
def test_client_value_is_formatted_when_it_is_a_day(value, expected):
    assert format_client_value(value) == expected
