"""The text that import-products prints."""

from collections.abc import Iterator

from samplecase.imports.messages import describe_failure, describe_problem, describe_unused_photo
from samplecase.imports.parsing.matched_tables import build_mapping
from samplecase.imports.problems import Failure, FailureCode
from samplecase.imports.schemas import Counts, Report
from samplecase.imports.source import Source


def format_failure(failure: Failure) -> str:
    message = describe_failure(failure)
    if failure.code == FailureCode.NO_KEY_COLUMN:
        return f"{message} Use --column-mapping. The columns are: {failure.parameters['columns']}."
    return message


def format_counts(counts: Counts) -> str:
    return f"{counts.new} new, {counts.changed} changed, {counts.unchanged} unchanged"


def format_summary(source: Source, report: Report) -> Iterator[str]:
    if len(source.sheet_names) > 1:
        chosen_names = [table.content.sheet_name for table in source.tables]
        yield f"Sheet: {', '.join(chosen_names)} (of {', '.join(source.sheet_names)})"
    mapping = build_mapping(source.tables)
    if pairs := [
        f"{label}={header}"
        for label, header in mapping.items()
        if header and header.lower() != label.lower()
    ]:
        yield f"Matched columns: {'; '.join(pairs)}"
    columns = [column for table in source.tables for column in table.columns]
    if labels := dict.fromkeys(item.label for item in columns if item.samples and not item.target):
        yield f"Ignored columns: {'; '.join(labels)}"
    yield f"Rows: {report.row_count} read, {report.skipped_row_count} skipped"
    yield f"Products: {format_counts(report.products)}"
    yield f"SKUs: {format_counts(report.skus)}"
    if report.has_photos:
        yield f"Photos: {report.matched_photo_count} matched, {len(report.unused_photos)} not used"
    if report.new_currencies:
        yield f"New currencies: {', '.join(report.new_currencies)}"


def format_problems(report: Report) -> Iterator[str]:
    for problem in report.problems:
        sheet = f"sheet {problem.sheet_name!r}, " if problem.sheet_name else ""
        yield (
            f"{'Warning' if problem.is_warning else 'Skipped'}: {sheet}row {problem.row_number}, "
            f"column {problem.column_label!r}, value {problem.value!r}: {describe_problem(problem)}"
        )
    for photo in report.unused_photos:
        yield f"Photo not used: {photo.name}: {describe_unused_photo(photo)}"
    if report.has_photos:
        for product in report.products_without_photo:
            yield f"No photo: {product.code} {product.name}"
