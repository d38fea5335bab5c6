"""Reads what a browser would submit for a form, for the tests and the benchmarks."""

from bs4 import Tag
from werkzeug.datastructures import MultiDict


def read_control_value(control: Tag) -> str | None:
    """Returns None for a control that the browser would not submit."""
    if control.name == "textarea":
        return control.text.lstrip("\r\n")
    if control.name == "select":
        return str((control.select("[selected]") or control.select("option"))[0]["value"])
    if control.get("type") in ("checkbox", "radio") and not control.has_attr("checked"):
        return None
    return str(control.get("value", ""))


def read_form_values(form: Tag) -> MultiDict[str, str]:
    controls = form.select("input[name], select[name], textarea[name]")
    pairs = [(str(control["name"]), read_control_value(control)) for control in controls]
    return MultiDict([(name, value) for name, value in pairs if value is not None])
