"""The page that a visitor returns to after signing in."""

import re

from flask import request, url_for


def get_requested_path() -> str | None:
    """Returns None for a POST, which a redirect cannot repeat."""
    return request.full_path.removesuffix("?") if request.method == "GET" else None


def get_next_path(home_endpoint: str) -> str:
    """Returns ?next= if it is below home_endpoint's path, or else that path."""
    home_path = url_for(home_endpoint)
    next_path = request.args.get("next", "")
    return next_path if re.fullmatch(rf"{home_path}\S*", next_path) else home_path
