"""Each run migrates its own temporary database, and each test starts with empty tables."""

import pytest
from flask.testing import FlaskClient
from flask_migrate import upgrade
from hypothesis import HealthCheck, settings
from sqlalchemy import text

from samplecase.accounts.rate_limits import limiter
from samplecase.app import create_app
from samplecase.config import load_config
from samplecase.database import Base, db
from samplecase.mail.smtp import mail
from tests import factories
from tests.browser import create_browser
from tests.environment import create_temporary_database, reduce_password_hash_cost

reduce_password_hash_cost()

settings.register_profile(
    "seeded",
    derandomize=True,
    max_examples=30,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
settings.load_profile("seeded")


class IsolatedClient(FlaskClient):
    """Gives each request its own application context and database session, as a server does."""

    def open(self, *args, **kwargs):
        db.session.commit()
        with self.application.app_context():
            return super().open(*args, **{**kwargs, "buffered": True})


class InlineExecutor:
    """Runs a job before the commit that enqueued it returns."""

    def submit(self, function, *args):
        function(*args)


def delete_all_rows():
    # One statement, so that foreign keys are checked only after every table is empty.
    deletions = ", ".join(
        f"deleted_{name} AS (DELETE FROM {name})" for name in Base.metadata.tables
    )
    db.session.execute(text(f"WITH {deletions} SELECT 1"))
    db.session.commit()


@pytest.fixture(scope="session")
def environment(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield {
            "DATABASE_URL": database_url,
            "SECRET_KEY": "test-secret-key-of-at-least-32-bytes",
            "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
            "PUBLIC_URL": "http://localhost",
        }


@pytest.fixture(scope="session")
def app(environment):
    app = create_app({**load_config(environment), "TESTING": True})
    app.test_client_class = IsolatedClient
    app.extensions["job_executor"] = InlineExecutor()
    with app.app_context():
        upgrade()
    return app


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        yield
        db.session.rollback()
        delete_all_rows()
        limiter.reset()


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def company():
    return factories.create_company()


@pytest.fixture
def salesperson(company):
    return factories.create_salesperson(company)


@pytest.fixture
def admin(company):
    return factories.create_admin(company)


@pytest.fixture
def quotation(salesperson):
    return factories.create_quotation(salesperson)


@pytest.fixture
def anonymous_api(app):
    return app.test_client()


@pytest.fixture
def api(salesperson):
    """An HTTP client with the salesperson's access token."""
    return factories.create_api_client(salesperson)


@pytest.fixture
def sent_emails():
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def browser(admin):
    """A browser in which the administrator is signed in."""
    return create_browser(admin)
