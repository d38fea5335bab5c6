from uuid import UUID

from flask import Blueprint, render_template, url_for
from flask_babel import gettext as _
from flask_babel import ngettext
from sqlalchemy import func
from sqlalchemy.orm import defer, selectinload
from werkzeug import Response

from samplecase.accounts.models import User
from samplecase.admin.access import get_company, get_company_record, lock_on_submit
from samplecase.admin.forms.clients import AssignmentForm, ClientFilterForm, create_client_form
from samplecase.admin.lists import build_selection_condition, load_page
from samplecase.admin.responses import finish_form, render_form
from samplecase.clients.models import Client
from samplecase.clients.services import assign_clients, create_client, set_client_fields
from samplecase.database import db, matches_any, select_records
from samplecase.queries import count_rows_by
from samplecase.quotations.models import Quotation
from samplecase.quotations.queries import select_quotations
from samplecase.sync.models import SyncGroup

blueprint = Blueprint("clients", __name__, url_prefix="/clients")


@blueprint.get("")
def list_clients() -> str:
    company_id = get_company().id
    filters = ClientFilterForm()
    query = (
        select_records(Client, company_id)
        .options(defer(Client.notes), selectinload(Client.owner))
        .order_by(func.lower(Client.name), Client.id)
    )
    page = load_page(query, filters)
    quotation_query = select_records(Quotation, company_id).where(
        matches_any(Quotation.client_id, (client.id for client in page.rows))
    )
    return render_template(
        "admin/clients/list.html",
        filters=filters,
        page=page,
        quotation_counts=count_rows_by(quotation_query, Quotation.client_id),
    )


@blueprint.get("/<uuid:client_id>")
def show_client(client_id: UUID) -> str:
    client = get_company_record(Client, client_id)
    return render_template(
        "admin/clients/detail.html",
        client=client,
        field_defs=get_company().client_field_defs,
        page=load_page(
            select_quotations(client.company_id).where(Quotation.client_id == client.id)
        ),
    )


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<uuid:client_id>/edit", methods=["GET", "POST"])
def edit_client(client_id: UUID | None = None) -> Response:
    lock_on_submit(SyncGroup.CLIENTS)
    client = get_company_record(Client, client_id) if client_id else None
    form = create_client_form(client)
    if not form.validate_on_submit():
        field_defs = get_company().client_field_defs
        return render_form(
            "admin/clients/form.html", form=form, client=client, field_defs=field_defs
        )

    owner = get_company_record(User, form.owner_id.data)
    if client:
        set_client_fields(client, form.build_field_values(), form.list_hidden_keys())
        assign_clients([client.id], owner_id=owner.id, company_id=owner.company_id)
    else:
        client = create_client(
            owner, form.build_field_values(), hidden_keys=form.list_hidden_keys()
        )
    db.session.commit()
    return finish_form(_("Client saved"), next_url=url_for(".show_client", client_id=client.id))


@blueprint.route("/assign", methods=["GET", "POST"])
def assign_selected_clients() -> Response:
    lock_on_submit(SyncGroup.CLIENTS)
    company_id = get_company().id
    selection = build_selection_condition(Client, ClientFilterForm())
    query = select_records(Client, company_id).where(selection).with_only_columns(Client.id)
    client_ids = db.session.scalars(query).all()
    form = AssignmentForm(client_ids)
    if not form.validate_on_submit():
        return render_form(
            "admin/clients/assign.html",
            form=form,
            client_count=len(client_ids),
            only_client=get_company_record(Client, client_ids[0]) if len(client_ids) == 1 else None,
        )

    assign_clients(client_ids, owner_id=form.owner_id.data, company_id=company_id)
    db.session.commit()
    return finish_form(
        ngettext("%(num)d client assigned", "%(num)d clients assigned", len(client_ids))
    )
