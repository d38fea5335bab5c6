from io import BytesIO

from PIL import ExifTags, Image

from samplecase.limits import MAX_IMAGE_BYTES, MAX_JSON_BYTES, MEGABYTE
from tests.factories import build_image_bytes


def upload_file(browser, content, *, kind="image", file_name="photo.jpg"):
    return browser.post(f"/admin/media/{kind}?field=ids", {"file": (BytesIO(content), file_name)})


def test_sideways_phone_photo_is_served_upright(browser):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    item = upload_file(browser, build_image_bytes(size=(400, 300), image_format="JPEG", exif=exif))

    thumbnail_bytes = browser.open(item.html.img["src"]).response.data
    assert Image.open(BytesIO(thumbnail_bytes)).size == (300, 400)


def test_file_that_is_no_image_is_refused(browser):
    page = upload_file(browser, b"plain text")

    assert page.get_texts("[data-error-message]") == ["Choose a JPEG, PNG or WebP picture."]


def test_image_may_exceed_the_limit_of_other_requests(browser):
    assert upload_file(browser, build_image_bytes() + bytes(MAX_JSON_BYTES)).status_code == 200


def test_refusal_of_a_large_image_names_the_limit(browser):
    page = upload_file(browser, bytes(MAX_IMAGE_BYTES + MEGABYTE))

    assert page.get_texts("[data-error-message]") == ["The limit is 40 MB."]


def test_uploaded_music_can_be_played(browser):
    item = upload_file(browser, b"ID3 music", kind="audio", file_name="loop.mp3")

    assert browser.open(item.html.audio["src"]).response.mimetype == "audio/mpeg"
