"""The import's codes in the administrator's words."""

from flask_babel import gettext as _
from flask_babel import lazy_gettext

from samplecase.imports.fields import HEADING_HEADER, SHEET_HEADER, Field, Target, parse_header
from samplecase.imports.problems import Failure, FailureCode, Parameters, Problem, ProblemCode
from samplecase.imports.schemas import UnusedPhoto, UnusedPhotoReason
from samplecase.limits import MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS, MEGABYTE

FAILURE_MESSAGES = {
    FailureCode.ARCHIVE_TOO_LARGE: lazy_gettext(
        "%(name)s is larger than %(limit)s MB. Split it into several ZIP files."
    ),
    FailureCode.FILE_TOO_COMPLEX: lazy_gettext(
        "This sheet is too large to open. Copy the product rows into a new workbook, or save them"
        " as CSV."
    ),
    FailureCode.FILE_TOO_LARGE: lazy_gettext(
        "The file is larger than %(limit)s MB. Split it, or upload its pictures separately."
    ),
    FailureCode.INTERRUPTED: lazy_gettext("The server stopped before it finished. Try again."),
    FailureCode.NO_KEY_COLUMN: lazy_gettext(
        "Match at least one column to Product code, SKU code, Barcode or Name."
    ),
    FailureCode.NO_ROWS: lazy_gettext("There are no product rows below the header row."),
    FailureCode.PASSWORD_PROTECTED: lazy_gettext(
        "This workbook has a password. Save a copy without one."
    ),
    FailureCode.REPEATED_TARGET: lazy_gettext(
        "These columns are matched to the same field: %(columns)s. Keep only one."
    ),
    FailureCode.TOO_MANY_COLUMNS: lazy_gettext(
        "The sheet has more than %(limit)s columns. Delete the ones that you do not need."
    ),
    FailureCode.TOO_MANY_PHOTOS: lazy_gettext(
        "There are more than %(limit)s photos. Import them in several parts."
    ),
    FailureCode.TOO_MANY_ROWS: lazy_gettext(
        "The file has more than %(limit)s rows. Split it into several files."
    ),
    FailureCode.UNCLOSED_QUOTE: lazy_gettext(
        "A quotation mark in row %(row)s is never closed. Remove it, or save the file as XLSX."
    ),
    FailureCode.UNKNOWN_COLUMN: lazy_gettext(
        "The file has no column named %(name)s. Its columns are: %(columns)s."
    ),
    FailureCode.UNKNOWN_SHEET: lazy_gettext("Choose one of these sheets: %(names)s."),
    FailureCode.UNREADABLE_FILE: lazy_gettext(
        "This is not a spreadsheet, or it is damaged. Open it and save it as XLSX or CSV."
    ),
    FailureCode.WRONG_ENCODING: lazy_gettext(
        "The text is not in the encoding %(encoding)s. Choose another, or save the file as XLSX."
    ),
}

PROBLEM_MESSAGES = {
    ProblemCode.AMBIGUOUS_NUMBER: lazy_gettext(
        "This could mean %(small)s or %(large)s. Choose the file's decimal separator."
    ),
    ProblemCode.AMBIGUOUS_PRODUCT: lazy_gettext(
        "Several products have this value. Add the product code or the SKU code."
    ),
    ProblemCode.AMBIGUOUS_SKU: lazy_gettext(
        "This product has several SKUs. Add the SKU code, the barcode or every attribute."
    ),
    ProblemCode.CHANGED_COLUMNS: lazy_gettext(
        "Row %(row)s starts a table with other columns. Move that table to a sheet of its own."
    ),
    ProblemCode.DOZENS_AS_PIECES: lazy_gettext(
        "A dozen is imported as 12 pieces. If the price is for a dozen, enter dozen as the unit."
    ),
    ProblemCode.CONFLICTING_VALUE: lazy_gettext(
        "Row %(row)s has another value for this product, and that one is used."
    ),
    ProblemCode.UNEXPECTED_DATE: lazy_gettext(
        "Excel turned this text into a date. Format the column as text and type it again."
    ),
    ProblemCode.EXTRA_CELLS: lazy_gettext(
        "This row has more cells than the header. Put quotation marks around a value that "
        "contains a comma."
    ),
    ProblemCode.FORMULA_ERROR: lazy_gettext(
        "This formula gave an error. Correct it, or leave the cell empty."
    ),
    ProblemCode.GROUPED_PRODUCT: lazy_gettext(
        "This row only groups other products, which are imported from their own rows."
    ),
    ProblemCode.MISSING_ATTRIBUTE: lazy_gettext(
        "The product's other SKUs have a value for %(name)s. Add one so that this SKU is easy to "
        "choose."
    ),
    ProblemCode.MISSING_KEY: lazy_gettext(
        "Add a product code, a SKU code, a barcode or a name to this row."
    ),
    ProblemCode.MISSING_NAME: lazy_gettext(
        "No product has this code. Correct it, or add a name to create the product."
    ),
    ProblemCode.MISSING_PHOTO: lazy_gettext(
        "Upload one photo named %(name)s, or correct the name."
    ),
    ProblemCode.MISSING_PRICE: lazy_gettext(
        "This SKU has no price. Add one so that it can be quoted."
    ),
    ProblemCode.NEGATIVE_PRICE: lazy_gettext("Enter a price of 0 or more."),
    ProblemCode.NOT_A_NUMBER: lazy_gettext("Enter a number, or leave the cell empty."),
    ProblemCode.NOT_A_PRODUCT: lazy_gettext(
        "This looks like a heading, a note or a total. If it is a product, fill in its other cells."
    ),
    ProblemCode.NOT_POSITIVE: lazy_gettext("Enter a number above 0."),
    ProblemCode.NUMBER_TOO_LARGE: lazy_gettext("Enter a number below %(limit)s."),
    ProblemCode.PRICE_NOT_GIVEN: lazy_gettext("This is not a price, so the cell counts as empty."),
    ProblemCode.PRODUCT_SKIPPED: lazy_gettext(
        "Correct row %(row)s, which describes the same product."
    ),
    ProblemCode.QUANTITY_NOT_GIVEN: lazy_gettext(
        "This sets no minimum, so the cell counts as empty."
    ),
    ProblemCode.REPEATED_BARCODE: lazy_gettext(
        "SKU %(code)s has the same barcode, so a scan will ask which one is meant."
    ),
    ProblemCode.REPEATED_SKU: lazy_gettext(
        "Row %(row)s has the same SKU. Remove one row, or give each its own SKU code."
    ),
    ProblemCode.REPLACED_SKU_CODE: lazy_gettext(
        "Another product has this SKU code, so this SKU gets the code %(code)s."
    ),
    ProblemCode.ROUNDED_PRICE: lazy_gettext("This price is rounded to 4 decimals."),
    ProblemCode.SHORTENED_CODE: lazy_gettext(
        "Excel shortened this code. Format the column as text and type it again."
    ),
    ProblemCode.SKU_CODE_IN_USE: lazy_gettext(
        "This SKU code belongs to product %(code)s. Correct the SKU code or the product code."
    ),
    ProblemCode.TEXT_TOO_LONG: lazy_gettext("Use at most %(count)d characters."),
    ProblemCode.TOO_MANY_DECIMALS: lazy_gettext("Use at most %(count)d decimals."),
    ProblemCode.TOO_MANY_SKUS: lazy_gettext(
        "A product can have %(limit)s SKUs. Give this row another product code."
    ),
    ProblemCode.UNKNOWN_CURRENCY: lazy_gettext("Enter a currency code, such as USD."),
    ProblemCode.UNKNOWN_RELATED_CODE: lazy_gettext(
        "No product has the code %(code)s, so it is not linked."
    ),
    ProblemCode.WRONG_CURRENCY: lazy_gettext(
        "This column is imported as %(currency)s. Correct the price, or the column's currency."
    ),
    ProblemCode.WRONG_UNIT: lazy_gettext(
        "The product's unit is not %(unit)s. Convert this number, or enter %(unit)s as the unit."
    ),
}

FIELD_LABELS = {
    Field.PRODUCT_CODE: lazy_gettext("Product code"),
    Field.NAME: lazy_gettext("Name"),
    Field.SECONDARY_NAME: lazy_gettext("Secondary name"),
    Field.CATEGORY: lazy_gettext("Category"),
    Field.DESCRIPTION: lazy_gettext("Description"),
    Field.TAGS: lazy_gettext("Tags"),
    Field.UNIT: lazy_gettext("Unit"),
    Field.MIN_BATCH: lazy_gettext("Minimum batch"),
    Field.RELATED_CODES: lazy_gettext("Related codes"),
    Field.IMAGES: lazy_gettext("Photos"),
    Field.SKU_CODE: lazy_gettext("SKU code"),
    Field.SKU_NAME: lazy_gettext("SKU name"),
    Field.BARCODE: lazy_gettext("Barcode"),
    Field.ATTRIBUTE: lazy_gettext("Attribute"),
    Field.PRICE: lazy_gettext("Price"),
    Field.RANGE_PRICE: lazy_gettext("Quantity price"),
    Field.SUBCATEGORY: lazy_gettext("Subcategory"),
    Field.CATEGORY_LIST: lazy_gettext("List of categories"),
    Field.CURRENCY: lazy_gettext("Currency of the row"),
    Field.OPTION_NAME: lazy_gettext("Attribute's name"),
    Field.OPTION_VALUE: lazy_gettext("Attribute's value"),
    Field.PARENT: lazy_gettext("Parent product"),
    Field.ROW_ID: lazy_gettext("Row ID"),
    Field.GROUP_MEMBERS: lazy_gettext("Grouped products"),
}


def format_message(message: object, parameters: Parameters) -> str:
    """Groups the digits of a limit, but not those of a row number."""
    return str(message) % {
        name: f"{value:,}" if name == "limit" else value for name, value in parameters.items()
    }


def describe_failure(failure: Failure) -> str:
    return format_message(FAILURE_MESSAGES[failure.code], failure.parameters)


def describe_problem(problem: Problem) -> str:
    return format_message(PROBLEM_MESSAGES[problem.code], problem.parameters)


def describe_unused_photo(photo: UnusedPhoto) -> str:
    messages = {
        UnusedPhotoReason.UNMATCHED: _(
            "Name it after a product code, or list it in the Images column."
        ),
        UnusedPhotoReason.NO_PRODUCT_ROW: _(
            "No product is imported from this picture's row. Correct the row, or move the picture."
        ),
        UnusedPhotoReason.NOT_TAKEN: _(
            "Its product's row is skipped, or gives other photos. Correct that row."
        ),
        UnusedPhotoReason.UNREADABLE: _("This file cannot be read. Save it as JPEG, PNG or WebP."),
        UnusedPhotoReason.HEIC: _(
            "Convert this HEIC photo to JPEG. On a Mac, select the photos in Finder and choose "
            "Quick Actions > Convert Image. On Windows, open it in Photos and choose Save as."
        ),
        UnusedPhotoReason.TOO_LARGE: _(
            "Reduce it to %(megabytes)d MB and %(megapixels)d megapixels.",
            megabytes=MAX_IMAGE_BYTES // MEGABYTE,
            megapixels=MAX_IMAGE_PIXELS // 1_000_000,
        ),
    }
    return str(messages[photo.reason])


def translate_column_label(label: str) -> str:
    """Translates the labels that are not the file's own headers."""
    header, separator, sheet_name = label.partition(" [")
    headers = {SHEET_HEADER: _("Sheet name"), HEADING_HEADER: _("Heading rows")}
    return f"{headers.get(header, header)}{separator}{sheet_name}"


def translate_header(header: str) -> str:
    """Translates a template header."""
    match parse_header(header):
        case Target(Field.ATTRIBUTE, name):
            return name
        case Target(Field.PRICE, currency=currency):
            return str(_("Price %(currency)s", currency=currency))
        case Target(Field.RANGE_PRICE, currency=currency, min_qty=min_qty):
            return str(_("Price %(currency)s from %(qty)s", currency=currency, qty=min_qty))
        case Target(field):
            return str(FIELD_LABELS[field])
    return header
