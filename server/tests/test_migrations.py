from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask import Flask
from flask_migrate import Migrate, downgrade, upgrade
from sqlalchemy import inspect, text

from samplecase.app import MIGRATIONS_DIRECTORY
from samplecase.config import load_config
from samplecase.database import Base, db
from samplecase.documents.queries import list_folders
from samplecase.sync.tables import list_sync_tables
from tests import factories
from tests.api_requests import pull_tables


def test_migrations_produce_the_schema_of_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_every_synced_table_has_the_clock_trigger(salesperson):
    query = text("SELECT tgrelid::regclass::text FROM pg_trigger WHERE tgname = 'set_updated_at'")

    table_names = set(db.session.scalars(query))

    assert table_names == {
        table.model.__tablename__ for table in list_sync_tables(salesperson.role)
    }


def test_migrations_are_reversible(environment, empty_database_url):
    app = Flask(__name__)
    app.config.update(load_config(environment | {"DATABASE_URL": empty_database_url}))
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))

    with app.app_context():
        upgrade()
        downgrade(revision="base")

        assert inspect(db.engine).get_table_names() == ["alembic_version"]
        db.engine.dispose()


def test_priced_currencies_are_derived_for_existing_products(company):
    prices = [{"currency": currency, "amount": "1"} for currency in ("USD", "EUR")]
    skus = [factories.build_sku_draft(prices=prices), factories.build_sku_draft(prices=prices[:1])]
    product = factories.create_product(company, skus=skus)

    downgrade(revision="0002")
    upgrade()

    assert product.priced_currencies == ["USD"]


def test_folders_are_created_for_existing_documents(company):
    for folder in ("", "Sales/Hotels", "Sales/Shops"):
        factories.create_document(company, folder=folder)

    downgrade(revision="0004")
    upgrade()

    paths = [folder.path for folder in list_folders(company.id)]
    assert paths == ["Sales", "Sales/Hotels", "Sales/Shops"]


def test_existing_quotation_is_pulled_unchanged(api, company, salesperson):
    skus = [factories.create_sku(company, name=name) for name in ('杯 "A"', "Bowl")]
    lines = [factories.build_quote_line(sku, qty="0.5", agreed_unit_price="9") for sku in skus]
    factories.create_quotation(salesperson, lines=lines)
    expected_page = pull_tables(api)["quotations"]

    downgrade(revision="0006")
    upgrade()

    assert pull_tables(api)["quotations"] == expected_page


def test_existing_lines_get_their_product(company, salesperson):
    sku = factories.create_sku(company)
    quotation = factories.create_quotation(salesperson, lines=[factories.build_quote_line(sku)])

    downgrade(revision="0006")
    upgrade()

    assert quotation.lines[0].product_id == sku.product_id
