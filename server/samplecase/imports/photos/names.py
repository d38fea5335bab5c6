"""Matches photos' file names to cells of the Images column and to products' codes."""

import posixpath
import re
from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping, Sequence
from functools import cached_property
from pathlib import PurePosixPath
from typing import NamedTuple
from urllib.parse import unquote

from samplecase.imports.photos.sources import Photo
from samplecase.imports.reading.table import fold_text

# "mg-101-2", "mg-101_02" and "mg-101 (2)".
NUMBERED_STEM = re.compile(r"(.+?)(?:[-_ .]+(\d{1,2})|\s*\((\d{1,2})\))")
FRONT_WORDS = "front|main|cover|hero|主图|正面|封面"
VIEW_WORDS = f"{FRONT_WORDS}|back|side|top|inside|detail|lifestyle|alt"
# Each finds the code beside a description.
DESCRIBED_STEMS = [
    # "mg-101 sage mug" and "mg-101_side". A hyphen does not count: "mg-101-xl" can be another code.
    re.compile(r"(.*?\d.*?)(?: -)?[_ ]+[^\W\d].*"),
    re.compile(rf"(.+?)-(?:{VIEW_WORDS})[-\d]*"),
    re.compile(r"(.*?\d.*?)-?[\u3400-\u9fff].*"),
    re.compile(r"(.*\d\d)[a-e]"),
    # "sage mug mg-101" and "马克杯8801".
    re.compile(r".*[ \u3400-\u9fff]((?=.*\d)[a-z\d-]{4,})"),
]
# The number in such a name counts pictures.
AUTOMATIC_STEM = re.compile(
    r"(?:img|dsc|image|photo|picture|screenshot|.{0,2}(?:图片|截图))[\W_\d]"
)
COPY_SUFFIX = re.compile(r"(?:\.(?:jpe?g|png)|(?: -)? (?:copy|副本)(?: \(?\d\)?)?)$")
# Punctuation, except between digits, where it tells "10-1" from "101".
OPTIONAL_PUNCTUATION = re.compile(r"(?<!\d)[\W_]|[\W_](?![\W_]*\d)")
# Above every number that NUMBERED_STEM matches, so that such photos come last.
FRONT_PHOTO_NUMBER = 100
DESCRIBED_PHOTO_NUMBER = 101
URL_QUERY = re.compile(r"[?#].*")


class CodeMatch(NamedTuple):
    photo: Photo
    # 0 for a photo without a number.
    number: int
    # The folded product code, SKU code, barcode or product name that the file's name contains.
    key: str


def split_reference(reference: str) -> list[str]:
    """Returns the folded parts of a file path or of an address's path."""
    if "://" in reference:
        reference = unquote(URL_QUERY.sub("", reference))
    return fold_text(reference).replace("\\", "/").split("/")


class FileNameIndex:
    def __init__(self, photos: Sequence[Photo]) -> None:
        self.photos_by_name: defaultdict[str, list[Photo]] = defaultdict(list)
        for photo in photos:
            parts = split_reference(photo.name)
            for name in {"/".join(parts[-2:]), parts[-1], posixpath.splitext(parts[-1])[0]}:
                self.photos_by_name[name].append(photo)

    def find_photo(self, reference: str) -> Photo | None:
        """Tries the directory and name, the name, then the name with any extension."""
        parts = split_reference(reference)
        for name in ("/".join(parts[-2:]), parts[-1], posixpath.splitext(parts[-1])[0]):
            if len(photos := self.photos_by_name.get(name, [])) == 1:
                return photos[0]
        return None


def list_described_keys(name: str) -> list[str]:
    if AUTOMATIC_STEM.match(name):
        return []
    return [match[1] for pattern in DESCRIBED_STEMS if (match := pattern.fullmatch(name))]


def list_code_matches(photo: Photo) -> list[CodeMatch]:
    """Returns the readings of a photo's name, best first: "MG-101-2" can itself be a code."""
    path = PurePosixPath(fold_text(photo.name))
    stem, directory_name = COPY_SUFFIX.sub("", path.stem.strip()), path.parent.name
    directory_keys = [directory_name, *list_described_keys(directory_name)]
    # In "MG-101/2.jpg", the 2 is a position rather than a code.
    if re.fullmatch(r"\d{1,2}", stem):
        matches = [CodeMatch(photo, int(stem), key) for key in directory_keys]
        return [*matches, CodeMatch(photo, 0, stem)]

    matches = [CodeMatch(photo, 0, stem)]
    if match := NUMBERED_STEM.fullmatch(stem):
        matches.append(CodeMatch(photo, int(match[2] or match[3]), match[1]))
    matches.append(CodeMatch(photo, 0, directory_name))
    number = FRONT_PHOTO_NUMBER if re.search(FRONT_WORDS, stem) else DESCRIBED_PHOTO_NUMBER
    described_keys = [*list_described_keys(stem), *directory_keys]
    return matches + [CodeMatch(photo, number, key) for key in described_keys]


def build_loose_key(key: str) -> str:
    """A file name cannot contain the "/" that some codes have, and people leave out hyphens."""
    return re.sub(r"[\W_]", "-", OPTIONAL_PUNCTUATION.sub("", key))


def index_unique_values(pairs: Iterable[tuple[str, str]]) -> dict[str, str]:
    """Leaves out each key that has several values."""
    distinct_pairs = set(pairs)
    counts = Counter(key for key, _ in distinct_pairs)
    return {key: value for key, value in distinct_pairs if key and counts[key] == 1}


class KeyIndex:
    def __init__(self, product_codes_by_key: Mapping[str, str]) -> None:
        self.product_codes = {
            fold_text(key): code for key, code in product_codes_by_key.items() if key
        }

    @cached_property
    def keys_by_loose_key(self) -> dict[str, str]:
        return index_unique_values((build_loose_key(key), key) for key in self.product_codes)

    def find_match(self, photo: Photo) -> CodeMatch | None:
        """Prefers a reading without a description, then one that is spelled exactly."""
        readings = list_code_matches(photo)
        matches = [reading for reading in readings if reading.key in self.product_codes]
        matches += [
            reading._replace(key=key)
            for reading in readings
            if (key := self.keys_by_loose_key.get(build_loose_key(reading.key)))
        ]
        return min(matches, key=lambda match: match.number >= FRONT_PHOTO_NUMBER, default=None)


def match_photos_by_code(
    photos: Sequence[Photo], product_codes_by_key: Mapping[str, str]
) -> dict[str, list[CodeMatch]]:
    """Returns each product's photos by product code: its own in number order, then its SKUs'."""
    index = KeyIndex(product_codes_by_key)
    matches_by_code = defaultdict(list)
    for match in filter(None, map(index.find_match, photos)):
        matches_by_code[index.product_codes[match.key]].append(match)
    return {
        code: sorted(
            matches, key=lambda match: (match.key != fold_text(code), match.key, match.number)
        )
        for code, matches in matches_by_code.items()
    }
