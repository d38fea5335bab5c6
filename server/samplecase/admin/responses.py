from collections.abc import Iterable
from io import BytesIO
from pathlib import Path

from flask import Response, flash, render_template, request, send_file

from samplecase.admin.access import get_company
from samplecase.dates import get_today
from samplecase.spreadsheets import XLSX_CONTENT_TYPE, Sheet, write_workbook


def render_form(template_name: str, **context: object) -> Response:
    """Renders a form page or dialog. A POST that reaches this was refused, so it gets 422."""
    status_code = 422 if request.method == "POST" else 200
    return Response(render_template(template_name, **context), status_code)


def finish_form(message: str, *, next_url: str | None = None) -> Response:
    """Answers a saved form or dialog: the browser opens next_url, or reloads, with message."""
    flash(message)
    return Response(status=204, headers={"Location": next_url} if next_url else None)


def send_workbook(file_stem: str, workbook: Path | BytesIO) -> Response:
    file_name = f"{file_stem}-{get_today(get_company().time_zone)}.xlsx"
    return send_file(workbook, XLSX_CONTENT_TYPE, as_attachment=True, download_name=file_name)


def send_sheets(file_stem: str, sheets: Iterable[Sheet]) -> Response:
    output = BytesIO()
    write_workbook(sheets, output)
    output.seek(0)
    return send_workbook(file_stem, output)
