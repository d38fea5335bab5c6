import pytest

from samplecase.imports.reading.__main__ import load_spreadsheet
from tests.imports.support import SAMPLE_TEXT, Importer


@pytest.fixture(autouse=True)
def read_in_process(monkeypatch):
    """Saves the start of a subprocess. test_limits.py and test_worker.py use the real one."""
    monkeypatch.setattr("samplecase.imports.source.read_spreadsheet", load_spreadsheet)
    monkeypatch.setattr("samplecase.imports.jobs.tasks.read_spreadsheet", load_spreadsheet)


@pytest.fixture
def importer(company, tmp_path):
    return Importer(company, tmp_path)


@pytest.fixture
def sample_importer(importer):
    """An importer whose company already has the sample's products."""
    importer.import_file(SAMPLE_TEXT)
    return importer
