"""Runs the command in its own process, where only the modules that it imports are loaded."""

from pathlib import Path

import pytest

from tests.processes import run_script

PRODUCTS_PATH = Path(__file__).parent / "imports" / "products.csv"


def run_executable(arguments, environment):
    return run_script("from samplecase.cli import cli; cli()", arguments, environment)


def test_help_lists_the_commands_before_the_environment_is_set():
    result = run_executable(["--help"], {})

    assert {"create-company", "db", "import-products", "run"} <= set(result.stdout.split())
    assert result.stderr == ""


def test_missing_settings_are_named():
    result = run_executable(["send-emails"], {})

    assert "Error: DATABASE_URL and SECRET_KEY must be set in the environment" in result.stderr


@pytest.mark.usefixtures("quotation")
@pytest.mark.parametrize("command_line", ["db upgrade", "delete-unused-files"])
def test_command_runs_in_its_own_process(environment, command_line):
    result = run_executable(command_line.split(), environment)

    assert (result.returncode, result.stderr) == (0, "")


def test_import_loads_no_route_or_page(environment, company):
    arguments = ["import-products", PRODUCTS_PATH, "--company-name", company.name]

    result = run_executable(arguments, environment | {"PYTHONPROFILEIMPORTTIME": "1"})

    assert result.returncode == 0
    assert {"sqlalchemy", "apiflask", "samplecase.admin"} & set(result.stderr.split()) == {
        "sqlalchemy"
    }
