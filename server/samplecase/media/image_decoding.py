"""Decodes uploaded images, within the limits."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import IO

from PIL import ExifTags, Image, ImageOps

from samplecase.errors import LimitExceededError, UnsupportedFileError
from samplecase.limits import MAX_IMAGE_PIXELS

SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "BMP", "TIFF")
ORIENTATION_TAG = ExifTags.Base.Orientation

Image.MAX_IMAGE_PIXELS = MAX_IMAGE_PIXELS


@contextmanager
def open_image(file: Path | IO[bytes]) -> Iterator[Image.Image]:
    """Reads only the header. A decoding error inside the block becomes UnsupportedFileError."""
    try:
        with Image.open(file, formats=SUPPORTED_FORMATS) as source:
            # Pillow itself only warns below twice its limit.
            if source.width * source.height > MAX_IMAGE_PIXELS:
                raise Image.DecompressionBombError
            yield source
    except Image.DecompressionBombError as error:
        raise LimitExceededError("image_pixels", limit=MAX_IMAGE_PIXELS) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedFileError(
            f"the file must be a complete image in one of {', '.join(SUPPORTED_FORMATS)}"
        ) from error


def decode_image(path: Path) -> Image.Image:
    """Returns the upright image without EXIF data: RGBA if it has a transparent pixel, else RGB."""
    with open_image(path) as source:
        image = convert_color_mode(source)
        # exif_transpose encodes the other tags again, and raises for one that has a wrong type.
        image.getexif()[ORIENTATION_TAG] = source.getexif().get(ORIENTATION_TAG)
        ImageOps.exif_transpose(image, in_place=True)
        return image


def convert_color_mode(source: Image.Image) -> Image.Image:
    # A CMYK or grayscale profile does not describe the converted pixels.
    icc_profile = source.info.get("icc_profile") if source.mode in ("RGB", "RGBA") else None
    if source.mode.startswith("I;16"):
        # convert() clips 16-bit values instead of scaling them.
        source = source.point(lambda value: value / 256)
    image = source.convert("RGBA" if source.has_transparency_data else "RGB")
    if image.mode == "RGBA" and image.getchannel("A").getextrema() == (255, 255):
        image = image.convert("RGB")
    image.info = {"icc_profile": icc_profile}
    return image
