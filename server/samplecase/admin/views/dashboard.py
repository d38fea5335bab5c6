from flask import Blueprint, render_template

blueprint = Blueprint("dashboard", __name__)


@blueprint.get("/")
def show_dashboard() -> str:
    return render_template("admin/layout.html")
