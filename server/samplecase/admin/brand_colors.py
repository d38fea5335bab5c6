"""Derives the web pages' colors from the company's, with a text contrast of at least 4.5:1."""

WHITE = "#FFFFFF"
BLACK = "#000000"
MIN_CONTRAST = 4.5
# Enough white for MIN_CONTRAST on the dark surfaces, even for a black brand color.
DARK_ACCENT_WHITE_RATIO = 0.6


def parse_channels(color: str) -> bytes:
    return bytes.fromhex(color.removeprefix("#"))


def mix_colors(base: str, addition: str, ratio: float) -> str:
    channel_pairs = zip(parse_channels(base), parse_channels(addition), strict=True)
    channels = bytes(int(first + (second - first) * ratio) for first, second in channel_pairs)
    return f"#{channels.hex().upper()}"


def calculate_luminance(color: str) -> float:
    """Returns the relative luminance that WCAG 2 defines."""
    red, green, blue = (
        value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4
        for value in (channel / 255 for channel in parse_channels(color))
    )
    return float(0.2126 * red + 0.7152 * green + 0.0722 * blue)


def calculate_contrast(first: str, second: str) -> float:
    darker, lighter = sorted([calculate_luminance(first), calculate_luminance(second)])
    return (lighter + 0.05) / (darker + 0.05)


def get_foreground_color(background: str) -> str:
    return WHITE if calculate_contrast(WHITE, background) >= MIN_CONTRAST else BLACK


def derive_palette(primary_color: str, button_color: str) -> dict[str, str]:
    """Returns colors by CSS custom property name."""
    accent_soft = mix_colors(WHITE, primary_color, 0.12)
    accent = primary_color
    # The accent is text on its own tint and on the gray of a hovered row.
    while min(calculate_contrast(accent, fill) for fill in (accent_soft, "#F1F5F9")) < MIN_CONTRAST:
        accent = mix_colors(accent, BLACK, 0.05)
    return {
        "--brand": primary_color,
        "--on-brand": get_foreground_color(primary_color),
        "--accent": accent,
        "--accent-soft": accent_soft,
        "--accent-on-dark": mix_colors(primary_color, WHITE, DARK_ACCENT_WHITE_RATIO),
        "--button": button_color,
        "--on-button": get_foreground_color(button_color),
    }


def build_brand_stylesheet(primary_color: str, button_color: str) -> str:
    palette = derive_palette(primary_color, button_color)
    declarations = "".join(f"{name}:{color};" for name, color in palette.items())
    return f":root{{{declarations}}}"
