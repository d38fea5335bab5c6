from samplecase.imports.fields import Field
from samplecase.imports.parsing.cells import TEXT_PARSERS
from samplecase.imports.problems import InvalidCellError
from samplecase.imports.reading.table import clean_text
from samplecase.imports.template_cells import Cell


def is_changed(field: Field, given_value: Cell | tuple[str, ...], stored_cell: Cell) -> bool:
    """Returns whether given_value differs from what importing stored_cell would give.

    Reading tidies text, so without this an unedited export would change a description that
    contains "<b>" or a category whose name contains ">".
    """
    if not given_value or given_value == stored_cell:
        return False
    if not stored_cell or not isinstance(stored_cell, str):
        return True
    try:
        return given_value != TEXT_PARSERS[field](clean_text(stored_cell))
    except InvalidCellError:
        return True
