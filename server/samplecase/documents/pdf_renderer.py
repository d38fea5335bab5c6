"""The subprocess that pdf_pages.py runs. It writes its result to standard output.

With the argument PDF_PATH, the result is each page's size in pixels as JSON. With the arguments
PDF_PATH PAGE_NUMBER, it is that page as a JPEG image.
"""

import json
import sys
from math import ceil

from pypdfium2 import PdfDocument

from samplecase.process_limits import limit_process_resources

MAX_WIDTH_PIXELS = 1600
MAX_HEIGHT_PIXELS = 10_000
JPEG_QUALITY = 80


def calculate_scale(width: float, height: float) -> float:
    return min(MAX_WIDTH_PIXELS / width, MAX_HEIGHT_PIXELS / height)


def write_page_sizes(pdf: PdfDocument) -> None:
    pixel_sizes = []
    for index in range(len(pdf)):
        width, height = pdf.get_page_size(index)
        scale = calculate_scale(width, height)
        pixel_sizes.append((ceil(width * scale), ceil(height * scale)))
    json.dump(pixel_sizes, sys.stdout)


def write_page_image(pdf: PdfDocument, page_number: int) -> None:
    # Without this call, filled form fields are not drawn.
    pdf.init_forms()
    page = pdf[page_number - 1]
    image = page.render(scale=calculate_scale(*page.get_size())).to_pil()
    image.convert("RGB").save(sys.stdout.buffer, "JPEG", quality=JPEG_QUALITY)


if __name__ == "__main__":
    limit_process_resources()
    match sys.argv[1:]:
        case [pdf_path]:
            write_page_sizes(PdfDocument(pdf_path))
        case [pdf_path, page_argument]:
            write_page_image(PdfDocument(pdf_path), int(page_argument))
