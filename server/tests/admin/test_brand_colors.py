from hypothesis import example, given
from hypothesis import strategies as st

from samplecase.admin.brand_colors import calculate_contrast, derive_palette

DARK_SURFACE = "#1E293B"

colors = st.binary(min_size=3, max_size=3).map(lambda channels: f"#{channels.hex()}")


@given(colors)
@example("#FFFF00")
@example("#FFFFFF")
@example("#050505")
def test_text_is_readable_with_any_brand_color(color):
    palette = derive_palette(color, color)

    assert calculate_contrast(palette["--on-button"], palette["--button"]) >= 4.5
    assert calculate_contrast(palette["--accent"], palette["--accent-soft"]) >= 4.5
    assert calculate_contrast(palette["--accent-on-dark"], DARK_SURFACE) >= 4.5


def test_stylesheet_refuses_text_that_is_not_a_color(browser):
    page = browser.open("/admin/brand.css?primary_color=red;}&button_color=%23000000")

    assert page.status_code == 404
