"""What can be wrong with a file or a row. messages.py has the text of each code."""

from dataclasses import dataclass, field
from enum import StrEnum, auto

Parameters = dict[str, str | int]


class FailureCode(StrEnum):
    """Stops the whole import."""

    ARCHIVE_TOO_LARGE = auto()
    FILE_TOO_COMPLEX = auto()
    FILE_TOO_LARGE = auto()
    INTERRUPTED = auto()
    NO_KEY_COLUMN = auto()
    NO_ROWS = auto()
    PASSWORD_PROTECTED = auto()
    REPEATED_TARGET = auto()
    TOO_MANY_COLUMNS = auto()
    TOO_MANY_PHOTOS = auto()
    TOO_MANY_ROWS = auto()
    UNCLOSED_QUOTE = auto()
    UNKNOWN_COLUMN = auto()
    UNKNOWN_SHEET = auto()
    UNREADABLE_FILE = auto()
    WRONG_ENCODING = auto()


class ProblemCode(StrEnum):
    """Concerns one row."""

    AMBIGUOUS_NUMBER = auto()
    AMBIGUOUS_PRODUCT = auto()
    AMBIGUOUS_SKU = auto()
    CHANGED_COLUMNS = auto()
    CONFLICTING_VALUE = auto()
    DOZENS_AS_PIECES = auto()
    EXTRA_CELLS = auto()
    FORMULA_ERROR = auto()
    GROUPED_PRODUCT = auto()
    MISSING_ATTRIBUTE = auto()
    MISSING_KEY = auto()
    MISSING_NAME = auto()
    MISSING_PHOTO = auto()
    MISSING_PRICE = auto()
    NEGATIVE_PRICE = auto()
    NOT_A_NUMBER = auto()
    NOT_A_PRODUCT = auto()
    NOT_POSITIVE = auto()
    NUMBER_TOO_LARGE = auto()
    PRICE_NOT_GIVEN = auto()
    PRODUCT_SKIPPED = auto()
    QUANTITY_NOT_GIVEN = auto()
    REPEATED_BARCODE = auto()
    REPEATED_SKU = auto()
    REPLACED_SKU_CODE = auto()
    ROUNDED_PRICE = auto()
    SHORTENED_CODE = auto()
    SKU_CODE_IN_USE = auto()
    TEXT_TOO_LONG = auto()
    TOO_MANY_DECIMALS = auto()
    TOO_MANY_SKUS = auto()
    UNEXPECTED_DATE = auto()
    UNKNOWN_CURRENCY = auto()
    UNKNOWN_RELATED_CODE = auto()
    WRONG_CURRENCY = auto()
    WRONG_UNIT = auto()


@dataclass(frozen=True)
class Failure:
    code: FailureCode
    parameters: Parameters = field(default_factory=dict)


@dataclass(frozen=True, slots=True)
class Problem:
    row_number: int
    column_label: str
    value: str
    code: ProblemCode
    parameters: Parameters
    # A row with only warnings is imported; any other problem skips it.
    is_warning: bool
    # Empty unless several sheets are imported.
    sheet_name: str = ""


class ImportFailedError(Exception):
    def __init__(self, code: FailureCode, /, **parameters: str | int) -> None:
        super().__init__(f"the import failed with code={code} parameters={parameters}")
        self.failure = Failure(code, parameters)


class InvalidCellError(Exception):
    def __init__(self, code: ProblemCode, /, **parameters: str | int) -> None:
        super().__init__(f"the cell is refused with code={code} parameters={parameters}")
        self.code = code
        self.parameters = parameters
