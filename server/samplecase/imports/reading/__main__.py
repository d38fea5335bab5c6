"""The subprocess of read_table. Pickles arrive on standard input and leave on standard output."""

import pickle
import sys
from pathlib import Path
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile

from python_calamine import CalamineError, PasswordError

from samplecase.imports.parsing.headers import find_header_row
from samplecase.imports.problems import Failure, FailureCode, ImportFailedError
from samplecase.imports.reading.delimited_text import read_delimited_text
from samplecase.imports.reading.table import ReadOptions, Table
from samplecase.imports.reading.workbooks import OLE_SIGNATURE, ZIP_SIGNATURE, read_workbook
from samplecase.limits import MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS
from samplecase.process_limits import limit_process_resources


def load_table(path: Path, options: ReadOptions) -> Table:
    with path.open("rb") as file:
        is_workbook = file.read(4) in (ZIP_SIGNATURE, OLE_SIGNATURE)
    table = read_workbook(path, options) if is_workbook else read_delimited_text(path, options)

    if max(map(len, table.rows), default=0) > MAX_IMPORT_COLUMNS:
        raise ImportFailedError(FailureCode.TOO_MANY_COLUMNS, limit=MAX_IMPORT_COLUMNS)
    table.header_row_number = options.header_row_number or find_header_row(table.rows).number
    row_count = table.count_data_rows()
    if row_count == 0:
        raise ImportFailedError(FailureCode.NO_ROWS)
    if row_count > MAX_IMPORT_ROWS:
        raise ImportFailedError(FailureCode.TOO_MANY_ROWS, limit=MAX_IMPORT_ROWS)
    return table


def load_result(path: Path, options: ReadOptions) -> Table | Failure:
    try:
        return load_table(path, options)
    except ImportFailedError as error:
        return error.failure
    except PasswordError:
        return Failure(FailureCode.PASSWORD_PROTECTED)
    except (CalamineError, BadZipFile, ParseError) as error:
        is_too_large = "limit exceeded" in str(error)
        return Failure(
            FailureCode.FILE_TOO_COMPLEX if is_too_large else FailureCode.UNREADABLE_FILE
        )
    except MemoryError:
        return Failure(FailureCode.FILE_TOO_COMPLEX)


if __name__ == "__main__":
    limit_process_resources()
    pickle.dump(load_result(*pickle.load(sys.stdin.buffer)), sys.stdout.buffer)
