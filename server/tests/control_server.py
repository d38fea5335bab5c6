"""Serves the application on a temporary database, for the app's contract tests and simulation.

It adds POST /control/<action>, which does what an administrator would do. It prints its address,
and drops the database and exits when its standard input closes.
"""

import logging
import os
import sys
from functools import partial
from tempfile import TemporaryDirectory
from threading import Thread
from unittest.mock import patch
from uuid import UUID, uuid4

from flask import jsonify, request
from flask_migrate import upgrade
from werkzeug.serving import make_server

from samplecase.accounts.models import Company, User
from samplecase.accounts.passwords import revoke_credentials
from samplecase.app import create_app
from samplecase.catalog.services import delete_products, load_product_drafts, save_products
from samplecase.clients.models import Client
from samplecase.config import load_config
from samplecase.database import db
from samplecase.quotations.schemas import QuotationStatus
from samplecase.quotations.services import change_quotation_status
from samplecase.sync.services import pull_changes
from tests import factories
from tests.environment import create_temporary_database, reduce_password_hash_cost

# Small, so that most pulls have several pages.
PAGE_SIZE = 10


def load_record(model, record_id):
    return db.session.get_one(model, UUID(record_id))


def describe_user(user):
    return {"id": user.id, "email": user.email}


def create_company(password):
    company = factories.create_company(allow_discount_edit=True)
    image = factories.create_image(company)
    product = factories.create_product(company, image_ids=[image.id])
    return {
        "id": company.id,
        "salesperson": describe_user(factories.create_salesperson(company, password=password)),
        "otherSalesperson": describe_user(factories.create_salesperson(company, password=password)),
        "admin": describe_user(factories.create_admin(company, password=password)),
        "productId": product.id,
        "skuId": product.skus[0].id,
    }


def set_discount_permission(company_id, is_allowed):
    factories.update_record(load_record(Company, company_id), allow_discount_edit=is_allowed)


def import_products(company_id, product_count):
    """Raises every price and adds products in one transaction. Returns the new ids."""
    stored_drafts = load_product_drafts(UUID(company_id))
    for draft in stored_drafts:
        price = str(draft.skus[0].prices[0].amount + 1)
        draft.skus[0].prices = factories.build_sku_draft(price=price).prices
    new_drafts = [factories.build_product_draft() for _ in range(product_count)]
    save_products(UUID(company_id), [*stored_drafts, *new_drafts])
    return [draft.id for draft in new_drafts]


def delete_product(company_id, product_id):
    delete_products([UUID(product_id)], company_id=UUID(company_id))


def assign_client(client_id, owner_id):
    factories.assign_client(load_record(Client, client_id), load_record(User, owner_id))


def append_to_contact(client_id, text):
    client = load_record(Client, client_id)
    factories.update_record(client, contact=client.contact + text)


def accept_quotation(quotation_id, admin_id):
    admin = load_record(User, admin_id)
    change_quotation_status(UUID(quotation_id), QuotationStatus.ACCEPTED, admin=admin)


def revoke_tokens(user_id):
    revoke_credentials(load_record(User, user_id))


def list_ids(table_name, company_id):
    table = db.metadata.tables[table_name]
    rows = db.session.execute(table.select().where(table.c.company_id == UUID(company_id)))
    return [row.id for row in rows]


ACTIONS = {
    action.__name__: action
    for action in [
        create_company,
        set_discount_permission,
        import_products,
        delete_product,
        assign_client,
        append_to_contact,
        accept_quotation,
        revoke_tokens,
        list_ids,
    ]
}


def run_action(name):
    result = ACTIONS[name](*request.get_json())
    db.session.commit()
    return jsonify(result)


def serve_until_input_closes(database_url, media_directory):
    environment = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": uuid4().hex,
        "MEDIA_DIRECTORY": media_directory,
    }
    app = create_app({**load_config(environment), "MAIL_SUPPRESS_SEND": True})
    app.add_url_rule("/control/<name>", view_func=run_action, methods=["POST"])
    logging.disable(logging.WARNING)
    with app.app_context():
        upgrade()

    server = make_server("127.0.0.1", int(os.environ.get("PORT", "0")), app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    print(f"http://127.0.0.1:{server.port}", flush=True)
    sys.stdin.read()
    server.shutdown()


def main():
    reduce_password_hash_cost()
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory() as media_directory,
        patch("samplecase.sync.routes.pull_changes", partial(pull_changes, max_rows=PAGE_SIZE)),
    ):
        serve_until_input_closes(database_url, media_directory)


if __name__ == "__main__":
    main()
