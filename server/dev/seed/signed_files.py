"""Draws the signature and the PDF of a seeded quotation, which no device has signed."""

import math
from io import BytesIO

from PIL import Image, ImageDraw

from samplecase.quotations.models import Quotation

TEXT_COLOR = "#0F172A"
MUTED_COLOR = "#64748B"
BORDER_COLOR = "#E2E8F0"
PAGE_DPI = 150
PAGE_SIZE = (1240, 1754)
LEFT_X, QTY_X, PRICE_X, DISCOUNT_X, RIGHT_X = 100, 700, 850, 980, 1140


def draw_signature(name: str) -> bytes:
    """Returns a PNG with one pen loop for each of the first letters of name."""
    loop_heights = [150, *(30 + ord(letter) * 37 % 80 for letter in name[1:7])]
    points = []
    for index, height in enumerate(loop_heights):
        for step in range(60):
            angle = math.tau * step / 60
            rise = height * (1 - math.cos(angle)) / 2
            x = 40 + 70 * (index + step / 60) + 30 * math.sin(angle) + 0.3 * rise
            points.append((x * 2, (200 - rise - index * 3 - step / 20) * 2))

    image = Image.new("RGBA", (1200, 480))
    ImageDraw.Draw(image).line(points, fill=TEXT_COLOR, width=7, joint="curve")
    output = BytesIO()
    image.reduce(2).save(output, "PNG")
    return output.getvalue()


def draw_quotation_pdf(quotation: Quotation) -> bytes:
    company = quotation.owner.company
    page = Image.new("RGB", PAGE_SIZE, "white")
    draw = ImageDraw.Draw(page)

    def draw_row(y: int, cells: dict[int, str], size: int = 24, color: str = TEXT_COLOR) -> None:
        for x, text in cells.items():
            draw.text(
                (x, y), text, fill=color, font_size=size, anchor="la" if x == LEFT_X else "ra"
            )

    draw_row(100, {LEFT_X: company.name, RIGHT_X: "Quotation"}, 48, company.primary_color)
    draw_row(170, {LEFT_X: company.address, RIGHT_X: quotation.number}, color=MUTED_COLOR)
    draw_row(280, {LEFT_X: quotation.client_snapshot.name}, 32)
    validity = f"Valid until {quotation.valid_until:%d %B %Y}"
    draw_row(325, {LEFT_X: quotation.client_snapshot.contact, RIGHT_X: validity}, color=MUTED_COLOR)

    y = 430
    headers = {LEFT_X: "Item", QTY_X: "Qty", PRICE_X: "Price", DISCOUNT_X: "Off", RIGHT_X: "Total"}
    draw_row(y, headers, color=MUTED_COLOR)
    for line in quotation.lines:
        y += 64
        draw.line([(LEFT_X, y - 18), (RIGHT_X, y - 18)], fill=BORDER_COLOR, width=2)
        cells = {
            LEFT_X: line.name,
            QTY_X: f"{line.qty} {line.unit}",
            PRICE_X: f"{line.unit_price:,}",
            DISCOUNT_X: f"{line.line_discount_pct}%",
            RIGHT_X: f"{line.line_total:,}",
        }
        draw_row(y, cells)

    draw_row(y + 100, {PRICE_X: "Subtotal", RIGHT_X: f"{quotation.subtotal:,}"})
    draw_row(y + 145, {PRICE_X: "Order discount", RIGHT_X: f"{quotation.order_discount_pct}%"})
    draw_row(y + 200, {PRICE_X: "Total", RIGHT_X: f"{quotation.currency} {quotation.total:,}"}, 32)
    signature = Image.open(BytesIO(quotation.signature_png)).reduce(2)
    page.paste(signature, (LEFT_X, y + 300), signature)
    draw_row(y + 430, {LEFT_X: f"{quotation.signer_name}, {quotation.signed_at:%d %B %Y}"})

    output = BytesIO()
    page.save(output, "PDF", resolution=PAGE_DPI)
    return output.getvalue()
