import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, TiffTags

from samplecase.database import db
from samplecase.errors import LimitExceededError, UnsupportedFileError
from samplecase.media.services import prepare_image, save_media
from samplecase.media.storage import resolve_path
from tests import factories
from tests.factories import build_image_bytes, create_image


def download_image(api, media, size="large"):
    return Image.open(BytesIO(api.get(f"/media/{media.id}?size={size}").data))


@pytest.mark.parametrize(
    ("size", "expected_dimensions"),
    [("thumbnail", (480, 240)), ("large", (1600, 800)), ("original", (2000, 1000))],
)
def test_each_size_keeps_the_aspect_ratio(api, company, size, expected_dimensions):
    media = create_image(company, size=(2000, 1000))

    assert download_image(api, media, size).size == expected_dimensions


@pytest.mark.parametrize("size", ["thumbnail", "large", "original"])
def test_photo_is_rotated_upright_and_loses_its_exif_data(api, company, size):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    media = create_image(company, size=(400, 300), image_format="JPEG", exif=exif)

    image = download_image(api, media, size)

    assert (image.size, dict(image.getexif())) == ((300, 400), {})


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "TIFF"])
def test_orientation_is_applied_once_in_each_format(api, company, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    media = create_image(company, size=(40, 30), image_format=image_format, exif=exif)

    assert download_image(api, media).size == (30, 40)


def test_photo_with_a_malformed_exif_tag_is_rotated_upright(api, company):
    orientation = struct.pack("<HHII", ExifTags.Base.Orientation, TiffTags.SHORT, 1, 6)
    text_resolution = struct.pack("<HHI4s", ExifTags.Base.XResolution, TiffTags.ASCII, 3, b"72")
    exif = b"Exif\0\0II*\0" + struct.pack("<IH", 8, 2) + orientation + text_resolution + bytes(4)

    media = create_image(company, size=(40, 30), image_format="JPEG", exif=exif)

    assert download_image(api, media).size == (30, 40)


@pytest.mark.parametrize(
    ("image_format", "mode", "gray"),
    [
        ("WEBP", "RGB", (128, 128, 128)),
        ("JPEG", "CMYK", (127, 127, 127, 0)),
        ("PNG", "RGBA", (128, 128, 128, 255)),
        ("PNG", "I;16", 32768),
        ("GIF", "L", 128),
    ],
)
def test_opaque_image_becomes_a_jpeg_of_the_same_color(api, company, image_format, mode, gray):
    media = create_image(company, image_format=image_format, mode=mode, color=gray)

    image = download_image(api, media)

    assert image.format == "JPEG"
    assert image.getpixel((0, 0)) == pytest.approx((128, 128, 128), abs=3)


def test_transparency_is_kept(api, company):
    media = create_image(company, mode="RGBA", color=(0, 0, 0, 0))

    image = download_image(api, media)

    assert (image.format, image.getpixel((0, 0))) == ("PNG", (0, 0, 0, 0))


def test_transparent_pixels_do_not_darken_the_edges(api, company):
    source = Image.new("RGBA", (1000, 10), (0, 0, 0, 0))
    source.paste("white", (0, 0, 501, 10))
    source.save(stream := BytesIO(), "PNG")
    stream.seek(0)
    [media] = save_media(company.id, [prepare_image(company.id, stream)])
    db.session.commit()

    *color, alpha = download_image(api, media, "thumbnail").getpixel((240, 2))

    assert color == [255, 255, 255]
    assert 0 < alpha < 255


@pytest.mark.parametrize(("mode", "color"), [("RGB", "red"), ("RGBA", (255, 0, 0, 128))])
def test_color_profile_is_kept(api, company, mode, color):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    media = create_image(company, size=(600, 400), mode=mode, color=color, icc_profile=profile)

    assert download_image(api, media, "thumbnail").info["icc_profile"] == profile


def test_thin_image_keeps_one_pixel_of_height(api, company):
    media = create_image(company, size=(5000, 1))

    assert download_image(api, media, "thumbnail").size == (480, 1)


def test_same_content_reuses_the_media(company):
    assert create_image(company).id == create_image(company).id


def test_same_content_twice_in_one_save_shares_a_row(company):
    images = [prepare_image(company.id, BytesIO(build_image_bytes())) for _ in range(2)]

    first_media, second_media = save_media(company.id, images)

    assert first_media.id == second_media.id


def test_companies_do_not_share_media(company):
    assert create_image(company).id != create_image(factories.create_company()).id


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", build_image_bytes(size=(400, 300))[:200]],
    ids=["empty", "svg", "truncated"],
)
def test_invalid_image_is_refused(company, content):
    with pytest.raises(UnsupportedFileError):
        prepare_image(company.id, BytesIO(content))


def test_image_above_40_megabytes_is_refused_and_leaves_no_file(company):
    with pytest.raises(LimitExceededError, match="at most 41943040"):
        prepare_image(company.id, BytesIO(bytes(40 * 1024 * 1024 + 1)))

    assert list(resolve_path("incoming").iterdir()) == []


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_image_above_100_megapixels_is_refused(company):
    with pytest.raises(LimitExceededError, match="at most 100000000"):
        create_image(company, size=(10_001, 10_000), mode="1", color=0)
