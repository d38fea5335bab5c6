from collections.abc import Sequence
from pathlib import Path

import click
from flask.cli import with_appcontext

from samplecase.accounts.services import get_company_by_name
from samplecase.database import db
from samplecase.garbage_collection import defer_garbage_collection
from samplecase.imports.command_output import format_failure, format_problems, format_summary
from samplecase.imports.export import build_product_sheet, write_csv
from samplecase.imports.fields import TEMPLATE_HEADERS, format_header, parse_header
from samplecase.imports.parsing.numbers import DECIMAL_SEPARATORS
from samplecase.imports.planning.plan import build_plan
from samplecase.imports.problems import ImportFailedError
from samplecase.imports.reading.table import ENCODINGS, ReadOptions
from samplecase.imports.services import import_products
from samplecase.imports.source import ImportRequest, open_source
from samplecase.spreadsheets import write_workbook


def parse_column_mapping(
    _context: click.Context, _parameter: click.Parameter, pairs: Sequence[str]
) -> dict[str, str]:
    mapping = {}
    for pair in pairs:
        label, separator, header = map(str.strip, pair.rpartition("="))
        target = parse_header(header)
        if not separator or (header and target is None):
            examples = ["Attribute: Color", "Price USD", "Price USD from 100"]
            raise click.BadParameter(
                f'expected "THEIR HEADER=TEMPLATE HEADER", got {pair!r}. '
                f"Template headers: {', '.join([*TEMPLATE_HEADERS.values(), *examples])}."
            )
        mapping[label] = format_header(target) if target else ""
    return mapping


def list_directory_files(path: Path | None, spreadsheet_path: Path) -> list[tuple[str, Path]]:
    if path is None:
        return []
    if path.is_file():
        return [(path.name, path)]
    return [
        (file.relative_to(path).as_posix(), file)
        for file in path.rglob("*")
        if file.is_file() and not file.samefile(spreadsheet_path)
    ]


@click.command("import-products")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--company-name", required=True)
@click.option(
    "--column-mapping",
    multiple=True,
    callback=parse_column_mapping,
    metavar='"THEIR HEADER=TEMPLATE HEADER"',
    help="Match a column. Nothing after = ignores it. Repeatable, and remembered.",
)
@click.option(
    "--image-directory",
    type=click.Path(exists=True, path_type=Path),
    help="A directory or a ZIP archive of photos.",
)
@click.option(
    "--sheet-name", "sheet_names", multiple=True, help="Repeatable. Detected when left out."
)
@click.option("--header-row", type=click.IntRange(min=1), help="Detected when left out.")
@click.option("--encoding", type=click.Choice(ENCODINGS), help="Detected when left out.")
@click.option(
    "--decimal-separator",
    type=click.Choice(DECIMAL_SEPARATORS),
    help="Decides numbers with two readings, such as 1,250.",
)
@click.option("--dry-run", "is_dry_run", is_flag=True, help="Report without writing.")
@with_appcontext
@defer_garbage_collection()
def run_import_products(
    file: Path,
    company_name: str,
    column_mapping: dict[str, str],
    image_directory: Path | None,
    sheet_names: tuple[str, ...],
    header_row: int | None,
    encoding: str | None,
    decimal_separator: str | None,
    is_dry_run: bool,
) -> None:
    """Create and update products from a CSV, XLSX, XLS or ODS file."""
    company = get_company_by_name(company_name)
    options = ReadOptions(sheet_names, header_row, encoding, decimal_separator)
    request = ImportRequest(
        file, options, column_mapping, list_directory_files(image_directory, file)
    )
    try:
        with open_source(company, request) as source:
            plan = build_plan(company, source) if is_dry_run else import_products(company, source)
    except ImportFailedError as error:
        raise click.ClickException(format_failure(error.failure)) from error
    db.session.commit()

    for line in format_problems(plan.report):
        click.echo(line, err=True)
    for line in format_summary(source, plan.report):
        click.echo(line)
    if plan.report.products.total == 0:
        raise click.ClickException(
            "Nothing was imported, because every row has a problem. "
            "If a column was ignored, match it with --column-mapping."
        )
    if is_dry_run:
        click.echo("Dry run: nothing was written.")


@click.command("export-products")
@click.argument("file", type=click.Path(dir_okay=False, path_type=Path))
@click.option("--company-name", required=True)
@with_appcontext
@defer_garbage_collection()
def run_export_products(file: Path, company_name: str) -> None:
    """Write every product to an XLSX or CSV file that import-products reads."""
    extension = file.suffix.lower()
    if extension not in (".xlsx", ".csv"):
        raise click.BadParameter(f"expected .xlsx or .csv, got {file.name!r}", param_hint="FILE")
    sheet = build_product_sheet(get_company_by_name(company_name))
    try:
        with file.open("wb") as output:
            if extension == ".csv":
                write_csv(sheet, output)
            else:
                write_workbook([sheet], output)
    except OSError as error:
        raise click.FileError(str(file), error.strerror) from error
    click.echo(f"Wrote {file}.")
