"""Matches photos' file names to cells of the Images column and to products' codes."""

import posixpath
import re
from collections import defaultdict
from collections.abc import Mapping, Sequence
from pathlib import PurePosixPath
from typing import NamedTuple
from urllib.parse import unquote

from samplecase.imports.photos.sources import Photo
from samplecase.imports.reading.table import fold_text

# "mg-101-2", "mg-101_02" and "mg-101 (2)".
NUMBERED_STEM = re.compile(r"(.+?)(?:[-_ .]+(\d{1,2})|\s*\((\d{1,2})\))")
# "mg-101 sage mug" and "mg-101_side". A hyphen does not count: "mg-101-xl" can be another code.
DESCRIBED_STEM = re.compile(r"(.*?\d.*?)[_ ]+[^\W\d].*")
# Above every number that NUMBERED_STEM matches, so that such a photo comes last.
DESCRIBED_PHOTO_NUMBER = 100
URL_QUERY = re.compile(r"[?#].*")


class CodeMatch(NamedTuple):
    photo: Photo
    # 0 for a photo without a number.
    number: int
    # The folded product code, SKU code or barcode that the name contains.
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


def list_code_matches(photo: Photo) -> list[CodeMatch]:
    """Returns the readings of a photo's name, best first: "MG-101-2" can itself be a code."""
    path = PurePosixPath(fold_text(photo.name))
    matches = [CodeMatch(photo, 0, path.stem.strip())]
    if match := NUMBERED_STEM.fullmatch(path.stem):
        matches.append(CodeMatch(photo, int(match[2] or match[3]), match[1]))
    directory_match = CodeMatch(photo, 0, path.parent.name)
    # In "MG-101/2.jpg", the 2 is a position rather than a code.
    if re.fullmatch(r"\d{1,2}", path.stem):
        return [directory_match._replace(number=int(path.stem)), *matches]
    matches.append(directory_match)
    if match := DESCRIBED_STEM.fullmatch(path.stem):
        matches.append(CodeMatch(photo, DESCRIBED_PHOTO_NUMBER, match[1]))
    return matches


def match_photos_by_code(
    photos: Sequence[Photo], product_codes_by_key: Mapping[str, str]
) -> dict[str, list[CodeMatch]]:
    """Returns each product's photos by product code: its own in number order, then its SKUs'."""
    # A file name cannot contain the "/" that some codes have.
    folded_codes = {
        fold_text(key).replace("/", "-"): code for key, code in product_codes_by_key.items() if key
    }
    matches_by_code = defaultdict(list)
    for photo in photos:
        if match := next(
            (item for item in list_code_matches(photo) if item.key in folded_codes), None
        ):
            matches_by_code[folded_codes[match.key]].append(match)
    return {
        code: sorted(
            matches, key=lambda match: (match.key != fold_text(code), match.key, match.number)
        )
        for code, matches in matches_by_code.items()
    }
