import logging
import pickle
import subprocess
import sys
from pathlib import Path

from samplecase.imports.problems import Failure, FailureCode, ImportFailedError
from samplecase.imports.reading.table import ReadOptions, Spreadsheet
from samplecase.limits import MAX_IMPORT_BYTES, MEGABYTE

TIMEOUT_SECONDS = 180

logger = logging.getLogger(__name__)


def read_spreadsheet(path: Path, options: ReadOptions) -> Spreadsheet:
    """Reads a spreadsheet in a subprocess with a memory limit and a timeout.

    calamine allocates every cell between a sheet's corners and aborts its process if it cannot,
    which a 5 KB workbook with two distant cells is enough to cause.
    """
    if path.stat().st_size > MAX_IMPORT_BYTES:
        raise ImportFailedError(FailureCode.FILE_TOO_LARGE, limit=MAX_IMPORT_BYTES // MEGABYTE)

    try:
        process = subprocess.run(
            [sys.executable, "-P", "-m", "samplecase.imports.reading"],
            input=pickle.dumps((path, options)),
            capture_output=True,
            timeout=TIMEOUT_SECONDS,
            check=True,
        )
    except subprocess.TimeoutExpired as error:
        raise ImportFailedError(FailureCode.FILE_TOO_COMPLEX) from error
    except subprocess.CalledProcessError as error:
        logger.warning("the reader exited with %d: %r", error.returncode, error.stderr[-300:])
        was_aborted = error.returncode < 0
        code = FailureCode.FILE_TOO_COMPLEX if was_aborted else FailureCode.UNREADABLE_FILE
        raise ImportFailedError(code) from error

    result: Spreadsheet | Failure = pickle.loads(process.stdout)
    if isinstance(result, Failure):
        raise ImportFailedError(result.code, **result.parameters)
    return result
