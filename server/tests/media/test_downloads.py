import pytest

from tests import factories
from tests.api_requests import pull_tables
from tests.factories import VIDEO_BYTES


@pytest.fixture
def video(company):
    return factories.create_document(company, content=VIDEO_BYTES, file_name="Tour.mp4")


@pytest.mark.parametrize("size", ["thumbnail", "large", "original"])
def test_synced_size_equals_the_downloaded_size(api, company, size):
    factories.create_image(company, size=(2000, 1000))
    [row] = pull_tables(api)["media"]["rows"]

    response = api.get(f"/media/{row['id']}?size={size}", headers={"Accept-Encoding": "gzip"})

    assert (len(response.data), response.mimetype) == (row[f"{size}Size"], row["contentType"])


@pytest.mark.parametrize(
    ("byte_range", "expected"), [("4-7", b"ftyp"), ("8-", b"isom\0\0\0\1"), ("-2", b"\0\1")]
)
def test_range_request_gets_those_bytes(api, video, byte_range, expected):
    response = api.get(video.url, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.data) == (206, expected)


def test_range_past_the_end_gets_416(api, video):
    assert api.get(video.url, headers={"Range": "bytes=50-"}).status_code == 416


def test_size_is_ignored_for_a_file_that_is_not_an_image(api, video):
    assert api.get(f"{video.url}?size=thumbnail").data == VIDEO_BYTES


def test_shared_caches_may_not_store_media(api, video):
    assert api.get(video.url).cache_control.private
