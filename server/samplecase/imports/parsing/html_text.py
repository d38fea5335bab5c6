"""Turns a web shop's HTML description into plain text."""

import html
import re
from html.parser import HTMLParser

BLOCK_TAGS = {"br", "p", "div", "ul", "ol", "li", "tr", "hr", "h1", "h2", "h3", "h4", "h5", "h6"}
HIDDEN_TAGS = {"script", "style"}
INLINE_TAGS = {"a", "b", "i", "u", "em", "strong", "span", "font", "img", "meta", "table"}
# Only a known tag marks text as HTML, so that "<5 kg" and "<name>" stay as they are.
KNOWN_TAG = re.compile(
    rf"</?(?:{'|'.join(BLOCK_TAGS | HIDDEN_TAGS | INLINE_TAGS)})(?:\s[^<>]*)?/?>", re.IGNORECASE
)
ENTITY = re.compile(r"&#?\w+;")


class TextExtractor(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.parts: list[str] = []
        self.is_hidden = False

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        self.is_hidden = tag in HIDDEN_TAGS
        if tag in BLOCK_TAGS:
            self.parts.append("\n• " if tag == "li" else "\n")
        elif tag in ("td", "th"):
            self.parts.append(" ")

    def handle_endtag(self, tag: str) -> None:
        self.is_hidden = False
        if tag in BLOCK_TAGS:
            self.parts.append("\n")

    def handle_data(self, data: str) -> None:
        if not self.is_hidden:
            self.parts.append(data)


def decode_entities(text: str) -> str:
    # html.unescape alone would also change "R&D&copy", which has no semicolon.
    return ENTITY.sub(lambda match: html.unescape(match[0]), text) if "&" in text else text


def convert_html_to_text(text: str) -> str:
    if not KNOWN_TAG.search(text):
        return decode_entities(text)
    extractor = TextExtractor()
    extractor.feed(text)
    extractor.close()
    lines = (" ".join(line.split()) for line in "".join(extractor.parts).splitlines())
    # A list item that holds a paragraph leaves its bullet on a line of its own.
    return "\n".join(filter(None, lines)).replace("•\n", "• ")
