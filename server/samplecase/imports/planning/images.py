"""Decides each product's images."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from samplecase.database import db, generate_id, select_records
from samplecase.imports.fields import Field
from samplecase.imports.photos.collection import PhotoCollection
from samplecase.imports.photos.names import (
    CodeMatch,
    FileNameIndex,
    index_unique_values,
    match_photos_by_code,
)
from samplecase.imports.photos.sources import Photo
from samplecase.imports.planning.catalog_index import CatalogIndex
from samplecase.imports.planning.grouping import ProductGroup
from samplecase.imports.planning.product_merging import find_product_name
from samplecase.imports.problems import ProblemCode
from samplecase.imports.reading.table import fold_text
from samplecase.imports.rows import ProblemLog, Row, shorten_value
from samplecase.imports.schemas import UnusedPhoto, UnusedPhotoReason
from samplecase.media.models import Media, MediaKind


def index_product_codes(groups: Sequence[ProductGroup], index: CatalogIndex) -> dict[str, str]:
    """Returns the product code for each name, barcode and code. Later ones prevail."""
    names = [(product.name, code) for code, product in index.products.values_by_code.items()]
    names += [(find_product_name(group.rows), group.code) for group in groups]
    stored_skus = index.skus.values_by_code.values()
    return {
        **index_unique_values((fold_text(name), code) for name, code in names),
        **{sku.barcode: sku.product.code for sku in stored_skus if sku.barcode},
        **{row.barcode: group.code for group in groups for row in group.rows},
        **{sku.code: sku.product.code for sku in stored_skus},
        **{row.sku_code: group.code for group in groups for row in group.rows},
        **{code: code for code in index.products.values_by_code},
        **{group.code: group.code for group in groups},
    }


def load_image_ids_by_hash(company_id: UUID) -> dict[str, UUID]:
    query = select_records(Media, company_id).where(Media.kind == MediaKind.IMAGE)
    return dict(db.session.execute(query.with_only_columns(Media.content_hash, Media.id)).all())


class ImagePlanner:
    def __init__(
        self,
        company_id: UUID,
        photos: PhotoCollection,
        groups: Sequence[ProductGroup],
        index: CatalogIndex,
        log: ProblemLog,
    ) -> None:
        self.photos = photos
        self.log = log
        self.file_names = FileNameIndex(photos.named_photos)
        self.matches_by_code: dict[str, list[CodeMatch]] = {}
        if photos.named_photos:
            product_codes = index_product_codes(groups, index)
            self.matches_by_code = match_photos_by_code(photos.named_photos, product_codes)
        self.image_ids_by_hash = load_image_ids_by_hash(company_id) if photos.list_photos() else {}
        self.new_photos_by_id: dict[UUID, Photo] = {}
        self.used_photos: set[Photo] = set()

    def resolve_image_ids(self, photos: Iterable[Photo]) -> list[UUID]:
        image_ids = []
        for photo in photos:
            if content_hash := self.photos.find_content_hash(photo):
                if content_hash not in self.image_ids_by_hash:
                    image_id = self.image_ids_by_hash[content_hash] = generate_id()
                    self.new_photos_by_id[image_id] = photo
                self.used_photos.add(photo)
                image_ids.append(self.image_ids_by_hash[content_hash])
        return image_ids

    def find_listed_photos(self, rows: Sequence[Row]) -> list[Photo | None]:
        """Returns the photos that rows name or contain, with None for one that was not uploaded."""
        photos_by_reference: dict[str, Photo | None] = {}
        for row in rows:
            for reference in row.images:
                if reference in photos_by_reference or not self.photos.named_photos:
                    continue
                photo = photos_by_reference[reference] = self.file_names.find_photo(reference)
                if photo is None:
                    name = shorten_value(reference.rsplit("/", 1)[-1])
                    self.log.add_warning(row, Field.IMAGES, ProblemCode.MISSING_PHOTO, name=name)
        embedded_photos = [
            photo for row in rows for photo in self.photos.photos_by_position.get(row.position, ())
        ]
        return [*photos_by_reference.values(), *embedded_photos]

    def merge_image_ids(self, group: ProductGroup, stored_ids: list[UUID]) -> list[UUID]:
        """A complete set of photos replaces the stored ones; an incomplete one is added to them.

        Photos matched by code are complete when they include the product's first one.
        """
        if listed_photos := self.find_listed_photos(self.log.exclude_skipped(group.rows)):
            image_ids = self.resolve_image_ids(filter(None, listed_photos))
            if image_ids:
                is_complete = len(image_ids) == len(listed_photos)
                return list(dict.fromkeys(image_ids if is_complete else stored_ids + image_ids))

        matches = self.matches_by_code.get(group.code)
        if not matches:
            return stored_ids
        image_ids = self.resolve_image_ids(match.photo for match in matches)
        has_first_photo = matches[0].key == fold_text(group.code) and matches[0].number <= 1
        is_complete = has_first_photo and len(image_ids) == len(matches)
        return list(dict.fromkeys(image_ids if is_complete else stored_ids + image_ids))

    def list_unused_photos(self) -> list[UnusedPhoto]:
        embedded_photos = set(self.photos.list_photos()) - set(self.photos.named_photos)
        matched_photos = {match.photo for item in self.matches_by_code.values() for match in item}

        def find_reason(photo: Photo) -> UnusedPhotoReason:
            if not self.photos.find_content_hash(photo):
                return self.photos.refusal_reasons[photo]
            if photo in embedded_photos:
                return UnusedPhotoReason.NO_PRODUCT_ROW
            is_matched = photo in matched_photos
            return UnusedPhotoReason.NOT_TAKEN if is_matched else UnusedPhotoReason.UNMATCHED

        return [
            UnusedPhoto(photo.name, find_reason(photo))
            for photo in self.photos.list_photos()
            if photo not in self.used_photos
        ]
