"""What an import shows the administrator. An ImportJob stores these as JSON."""

from dataclasses import dataclass, field
from enum import StrEnum, auto
from uuid import UUID

from samplecase.imports.problems import Problem

MAX_LISTED_ITEMS = 5_000


class Stage(StrEnum):
    READING = auto()
    COMPARING = auto()
    PREPARING_PHOTOS = auto()
    SAVING = auto()


class UnusedPhotoReason(StrEnum):
    UNMATCHED = auto()
    NO_PRODUCT_ROW = auto()
    # Named after a product that is skipped, or whose rows give other photos.
    NOT_TAKEN = auto()
    UNREADABLE = auto()
    HEIC = auto()
    TOO_LARGE = auto()


@dataclass
class ColumnPreview:
    label: str
    samples: list[str]
    # The template header of the column's target, or "" for none.
    matched_header: str
    # The sheets that have the column. Empty unless several sheets are imported.
    sheet_names: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class Preview:
    columns: list[ColumnPreview]
    row_count: int
    # Of the first chosen sheet.
    header_row_number: int
    chosen_sheet_names: list[str]
    sheet_names: list[str]
    encoding: str | None

    def list_labels_by_sheet(self) -> list[list[str]]:
        if len(self.chosen_sheet_names) < 2:
            return [[column.label for column in self.columns]]
        return [
            [column.label for column in self.columns if name in column.sheet_names]
            for name in self.chosen_sheet_names
        ]


@dataclass
class Counts:
    new: int = 0
    changed: int = 0
    unchanged: int = 0

    @property
    def total(self) -> int:
        return self.new + self.changed + self.unchanged


@dataclass(frozen=True, slots=True)
class Change:
    # The SKU's code, or the product's for a change to the product itself.
    code: str
    product_name: str
    # A template header, or "" for a SKU that is added to a stored product.
    header: str
    before: str
    after: str


@dataclass(frozen=True, slots=True)
class ProductSummary:
    id: UUID
    code: str
    name: str
    category: str
    sku_count: int
    # The lowest price by currency.
    list_prices: dict[str, str]


@dataclass(frozen=True, slots=True)
class UnusedPhoto:
    name: str
    reason: UnusedPhotoReason


@dataclass
class Report:
    """A list that has a count of its own holds at most MAX_LISTED_ITEMS."""

    products: Counts = field(default_factory=Counts)
    skus: Counts = field(default_factory=Counts)
    row_count: int = 0
    skipped_row_count: int = 0
    problem_count: int = 0
    problems: list[Problem] = field(default_factory=list)
    change_count: int = 0
    changes: list[Change] = field(default_factory=list)
    new_products: list[ProductSummary] = field(default_factory=list)
    new_category_count: int = 0
    new_tag_count: int = 0
    new_currencies: list[str] = field(default_factory=list)
    matched_photo_count: int = 0
    unused_photos: list[UnusedPhoto] = field(default_factory=list)
    product_without_photo_count: int = 0
    products_without_photo: list[ProductSummary] = field(default_factory=list)

    @property
    def has_photos(self) -> bool:
        return bool(self.matched_photo_count or self.unused_photos)
