"""Builds what the page for matching columns shows."""

from collections.abc import Sequence

from samplecase.imports.parsing.columns import list_samples
from samplecase.imports.parsing.matched_tables import MatchedTable, build_mapping
from samplecase.imports.reading.table import Spreadsheet
from samplecase.imports.schemas import ColumnPreview, Preview


def build_column_previews(tables: Sequence[MatchedTable]) -> list[ColumnPreview]:
    previews = {
        label: ColumnPreview(label, samples=[], matched_header=header)
        for label, header in build_mapping(tables).items()
    }
    for table in tables:
        for column in table.columns:
            preview = previews[column.label]
            preview.samples = list_samples(preview.samples + column.samples)
            if table.name:
                preview.sheet_names.append(table.name)
    return list(previews.values())


def build_preview(spreadsheet: Spreadsheet, tables: Sequence[MatchedTable]) -> Preview:
    return Preview(
        columns=build_column_previews(tables),
        row_count=spreadsheet.count_data_rows(),
        header_row_number=spreadsheet.tables[0].header_row_number,
        chosen_sheet_names=[table.sheet_name for table in spreadsheet.tables if table.sheet_name],
        sheet_names=spreadsheet.sheet_names,
        encoding=spreadsheet.encoding,
    )
