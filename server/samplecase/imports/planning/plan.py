"""Works out everything that an import would write. It only reads the database."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from samplecase.accounts.models import Company
from samplecase.catalog.drafts import ProductDraft, SkuDraft
from samplecase.catalog.models import Product
from samplecase.catalog.services import load_product_drafts
from samplecase.database import matches_any
from samplecase.imports.new_references import NewReferences
from samplecase.imports.photos.sources import Photo
from samplecase.imports.planning.attributes import build_attributes
from samplecase.imports.planning.catalog_index import CatalogIndex
from samplecase.imports.planning.comparison import Comparison
from samplecase.imports.planning.grouping import ProductGroup, group_rows
from samplecase.imports.planning.images import ImagePlanner
from samplecase.imports.planning.product_merging import ProductMerger, start_product
from samplecase.imports.planning.sku_merging import SkuMerger
from samplecase.imports.problems import ProblemCode
from samplecase.imports.rows import ProblemLog, Row
from samplecase.imports.schemas import Report
from samplecase.imports.source import Source


@dataclass(frozen=True)
class Plan:
    groups: list[ProductGroup]
    # New and changed products only.
    drafts: list[ProductDraft]
    new_references: NewReferences
    used_photos: set[Photo]
    new_photos_by_media_id: dict[UUID, Photo]
    log: ProblemLog
    report: Report


def list_photo_groups(
    images: ImagePlanner, row_groups: Sequence[ProductGroup], index: CatalogIndex
) -> list[ProductGroup]:
    """Returns a group without rows for each stored product that only a photo's name refers to."""
    codes = images.matches_by_code.keys() - {group.code for group in row_groups}
    return [
        ProductGroup(index.products.values_by_code[code].id, code, is_new=False)
        for code in sorted(codes)
    ]


def merge_skus(
    groups: Sequence[ProductGroup],
    stored_products: Mapping[UUID, ProductDraft],
    index: CatalogIndex,
    log: ProblemLog,
) -> list[tuple[ProductGroup, ProductDraft]]:
    """Returns each product that is not skipped, with its SKUs and attributes after the import."""
    merger = SkuMerger(groups, index, log)
    merged_products = []
    for group in groups:
        product = stored_products.get(group.id) or start_product(group, log)
        if product is None:
            continue
        skus = merger.merge_skus(group, product)
        is_skipped = group.rows and not log.exclude_skipped(group.rows)
        if group.is_new and not skus:
            skipped_row = next(row for row in group.rows if row in log.skipped_rows)
            for row in log.exclude_skipped(group.rows):
                log.skip_row(row, None, ProblemCode.PRODUCT_SKIPPED, row=skipped_row.label)
        elif not is_skipped:
            merged_products.append((group, replace_skus(product, skus)))
    return merged_products


def replace_skus(product: ProductDraft, skus: list[SkuDraft]) -> ProductDraft:
    has_same_combos = [sku.combo for sku in skus] == [sku.combo for sku in product.skus]
    attributes = (
        product.attributes if has_same_combos else build_attributes(product.attributes, skus)
    )
    return product.model_copy(update={"skus": skus, "attributes": attributes})


def find_new_currencies(company: Company, changed_rows: Sequence[Row]) -> list[str]:
    currencies = {price.currency for row in changed_rows for price in row.prices}
    currencies |= {price.currency for row in changed_rows for price in row.range_prices}
    return sorted(currencies - set(company.currencies))


def add_row_results(report: Report, source: Source, log: ProblemLog) -> None:
    report.row_count = sum(table.content.count_data_rows() for table in source.tables)
    report.skipped_row_count = len(log.skipped_rows)
    report.problems = log.list_problems()
    report.problem_count = len(report.problems)
    # A stored SKU that the file does not list is not counted.
    sku_row_count = sum(row.describes_sku for row in log.exclude_skipped(source.rows))
    report.skus.unchanged = max(sku_row_count - report.skus.total, 0)


def build_plan(company: Company, source: Source) -> Plan:
    log = ProblemLog(source.log.entries)
    index = CatalogIndex(company.id)
    groups = group_rows(source.rows, index, log)
    images = ImagePlanner(company.id, source.photos, groups, index, log)
    groups += list_photo_groups(images, groups, index)

    is_listed = matches_any(Product.id, (group.id for group in groups if not group.is_new))
    stored_products = {draft.id: draft for draft in load_product_drafts(company.id, is_listed)}
    merged_products = merge_skus(groups, stored_products, index, log)

    # A related code can name a new product further down the file, so this is a second pass.
    product_codes = {product.id: code for code, product in index.products.values_by_code.items()}
    product_codes |= {product.id: product.code for _, product in merged_products}
    merger = ProductMerger(company.id, product_codes, index, log)
    comparison = Comparison(merger.names)
    drafts = []
    changed_rows = []
    for group, product in merged_products:
        stored_product = stored_products.get(group.id)
        values = merger.list_changed_values(group, stored_product or product)
        values["image_ids"] = images.merge_image_ids(group, product.image_ids)
        draft = product.model_copy(update=values)
        comparison.add_product(stored_product, draft)
        if draft != stored_product:
            drafts.append(draft)
            changed_rows += log.exclude_skipped(group.rows)

    report = comparison.report
    add_row_results(report, source, log)
    report.new_category_count = len(merger.categories.new_categories)
    report.new_tag_count = len(merger.tags.new_names)
    report.new_currencies = find_new_currencies(company, changed_rows)
    report.matched_photo_count = len(images.used_photos)
    report.unused_photos = images.list_unused_photos()
    references = NewReferences(
        merger.categories.new_categories, merger.tags.new_names, report.new_currencies
    )
    return Plan(
        groups, drafts, references, images.used_photos, images.new_photos_by_id, log, report
    )
