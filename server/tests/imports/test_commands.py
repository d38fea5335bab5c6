import pytest

from tests.api_requests import pull_tables
from tests.commands import run_command
from tests.factories import build_image_bytes
from tests.imports.support import SAMPLE_PATH


@pytest.fixture
def run_company_command(company):
    return lambda *arguments: run_command(*arguments, "--company-name", company.name)


def test_counts_go_to_standard_output(run_company_command):
    result = run_company_command("import-products", SAMPLE_PATH)

    assert (result.exit_code, result.stderr) == (0, "")
    assert "Products: 4 new, 0 changed, 0 unchanged\nSKUs: 6 new" in result.stdout


def test_problem_goes_to_standard_error_without_failing_the_rest(run_company_command, importer):
    result = run_company_command(
        "import-products", importer.write_file("a.csv", "Name,Price\nMug,9\nJar,ask")
    )

    assert result.exit_code == 0
    assert result.stderr == (
        "Skipped: row 3, column 'Price', value 'ask': Enter a number, or leave the cell empty.\n"
    )


def test_command_fails_when_every_row_has_a_problem(run_company_command, importer):
    result = run_company_command(
        "import-products", importer.write_file("a.csv", "Name,Price\nJar,ask")
    )

    assert result.exit_code == 1


def test_unknown_headers_are_listed(run_company_command, importer):
    result = run_company_command("import-products", importer.write_file("a.csv", "Nr,Bez\nA,Mug"))

    assert result.exit_code == 1
    assert "Use --column-mapping. The columns are: Nr, Bez." in result.stderr


@pytest.mark.parametrize(
    ("pair", "expected_text"),
    [("Nom=Name", "no column named Nom"), ("Name=Nom", "Template headers:")],
)
def test_mistyped_mapping_is_refused(run_company_command, pair, expected_text):
    result = run_company_command("import-products", SAMPLE_PATH, "--column-mapping", pair)

    assert result.exit_code != 0
    assert expected_text in result.stderr


def test_dry_run_writes_nothing(run_company_command, importer, api):
    photo_path = importer.write_file("photos/MG-101.png", build_image_bytes())
    expected = pull_tables(api)

    result = run_company_command(
        "import-products", SAMPLE_PATH, "--dry-run", "--image-directory", photo_path.parent
    )

    assert "Photos: 1 matched" in result.stdout
    assert pull_tables(api) == expected


def test_exported_file_imports_unchanged(run_company_command, sample_importer, tmp_path):
    run_company_command("export-products", tmp_path / "export.xlsx")

    result = run_company_command("import-products", tmp_path / "export.xlsx")

    assert result.exit_code == 0
    assert "Products: 0 new, 0 changed, 4 unchanged" in result.stdout
