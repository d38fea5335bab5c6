"""The subprocess of read_spreadsheet. It takes a pickle on standard input and prints another."""

import gc
import pickle
import sys
from pathlib import Path

from samplecase.imports.problems import Failure, FailureCode, ImportFailedError
from samplecase.imports.reading.delimited_text import read_delimited_text
from samplecase.imports.reading.table import OLE_SIGNATURE, ZIP_SIGNATURE, ReadOptions, Spreadsheet
from samplecase.limits import MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS
from samplecase.process_limits import limit_process_resources


def read_file(path: Path, options: ReadOptions) -> Spreadsheet:
    with path.open("rb") as file:
        if file.read(4) not in (ZIP_SIGNATURE, OLE_SIGNATURE):
            return read_delimited_text(path, options)

    # Loading the workbook libraries would double the start-up time for a text file.
    from samplecase.imports.reading.workbooks import read_workbook

    return read_workbook(path, options)


def load_spreadsheet(path: Path, options: ReadOptions) -> Spreadsheet:
    spreadsheet = read_file(path, options)
    row_count = spreadsheet.count_data_rows()
    if row_count == 0:
        raise ImportFailedError(FailureCode.NO_ROWS)
    if row_count > MAX_IMPORT_ROWS:
        raise ImportFailedError(FailureCode.TOO_MANY_ROWS, limit=MAX_IMPORT_ROWS)
    if any(max(map(len, table.rows)) > MAX_IMPORT_COLUMNS for table in spreadsheet.tables):
        raise ImportFailedError(FailureCode.TOO_MANY_COLUMNS, limit=MAX_IMPORT_COLUMNS)
    return spreadsheet


def load_result(path: Path, options: ReadOptions) -> Spreadsheet | Failure:
    try:
        return load_spreadsheet(path, options)
    except ImportFailedError as error:
        return error.failure
    except MemoryError:
        return Failure(FailureCode.FILE_TOO_COMPLEX)


if __name__ == "__main__":
    limit_process_resources()
    # Every row stays alive until the process exits.
    gc.disable()
    pickle.dump(load_result(*pickle.load(sys.stdin.buffer)), sys.stdout.buffer)
