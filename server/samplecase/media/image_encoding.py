"""Reduces decoded images and encodes them in the formats that every device displays.

libvips resizes about three times as fast as Pillow. It receives only pixels, never an upload.
"""

import logging
from pathlib import Path

import pyvips
from PIL import Image

JPEG_QUALITY = 85

# No operation is ever repeated, and callers bring their own threads.
pyvips.cache_set_max(0)
pyvips.concurrency_set(1)
# libvips describes every resize at the INFO level.
logging.getLogger("pyvips").setLevel(logging.WARNING)


class ImageEncoder:
    def __init__(self, source: Image.Image) -> None:
        """source is a result of decode_image."""
        band_count = len(source.getbands())
        pixels = pyvips.Image.new_from_memory(source.tobytes(), *source.size, band_count, "uchar")
        self.image = pixels.copy(interpretation="srgb")
        if icc_profile := source.info["icc_profile"]:
            self.image.set_type(pyvips.GValue.blob_type, "icc-profile-data", icc_profile)

    @property
    def content_type(self) -> str:
        return "image/png" if self.image.hasalpha() else "image/jpeg"

    def reduce_image(self, max_edge: int) -> None:
        image = self.image
        scale = max_edge / max(image.width, image.height)
        if scale >= 1:
            return
        if image.hasalpha():
            # Otherwise the color of transparent pixels would tint the edges.
            image = image.premultiply().resize(scale, kernel="cubic").unpremultiply().rint()
        else:
            image = image.resize(scale, kernel="cubic")
        self.image = image.cast("uchar").copy_memory()

    def write_file(self, path: Path) -> None:
        if self.image.hasalpha():
            self.image.pngsave(str(path), keep="icc", filter="all")
        else:
            self.image.jpegsave(str(path), keep="icc", Q=JPEG_QUALITY)
