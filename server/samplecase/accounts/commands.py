import click
from flask.cli import with_appcontext

from samplecase.accounts.schemas import Language, Role
from samplecase.accounts.services import create_company, create_user, get_company_by_name
from samplecase.database import db


@click.command("create-company")
@click.option("--name", required=True)
@click.option("--base-currency", required=True, help="An ISO 4217 code, such as USD.")
@click.option("--admin-email", required=True)
@click.option("--admin-name", default="Administrator", show_default=True)
@click.option(
    "--language",
    type=Language,
    metavar="[en|zh]",
    default="en",
    show_default=True,
    help="The language of the default client fields and of the administrator's back office.",
)
@click.password_option(help="The administrator's password. Prompted for when left out.")
@with_appcontext
def run_create_company(
    name: str,
    base_currency: str,
    admin_email: str,
    admin_name: str,
    language: Language,
    password: str,
) -> None:
    """Create a company and its first administrator."""
    company = create_company(name=name, base_currency=base_currency.upper(), language=language)
    admin = create_user(
        company,
        email=admin_email,
        name=admin_name,
        role=Role.ADMIN,
        owner_code="ADM",
        password=password,
    )
    admin.language = language
    db.session.commit()
    click.echo(f"Created company {company.name} with administrator {admin.email}.")


@click.command("create-user")
@click.option("--company-name", required=True)
@click.option("--email", required=True)
@click.option("--name", required=True)
@click.option("--owner-code", required=True, help="The prefix of the user's quotation numbers.")
@click.option("--admin", "is_admin", is_flag=True, help="Create an administrator.")
@click.password_option(help="Prompted for when left out.")
@with_appcontext
def run_create_user(
    company_name: str, email: str, name: str, owner_code: str, is_admin: bool, password: str
) -> None:
    """Create a salesperson or an administrator."""
    user = create_user(
        get_company_by_name(company_name),
        email=email,
        name=name,
        role=Role.ADMIN if is_admin else Role.SALESPERSON,
        owner_code=owner_code,
        password=password,
    )
    db.session.commit()
    click.echo(f"Created {user.role} {user.email}.")
