"""Seeds Kilnworth, a fictional tableware wholesaler, from dev/demo/."""

from sqlalchemy import delete

from dev.seed.catalog import seed_catalog
from dev.seed.demo_files import DEMO_DIRECTORY, read_demo_json, store_demo_images
from dev.seed.sales import seed_sales
from samplecase.accounts.models import Company, User
from samplecase.accounts.schemas import ClientFieldDef, Role
from samplecase.accounts.services import create_company, create_user
from samplecase.database import db
from samplecase.mail.models import OutgoingEmail
from samplecase.media.services import prepare_audio, save_media


def seed_company() -> Company:
    settings = read_demo_json("company.json")
    company = create_company(name=settings["name"], base_currency=settings["baseCurrency"])
    company.address = settings["address"]
    company.contact = settings["contact"]
    company.time_zone = settings["timeZone"]
    company.currencies = settings["currencies"]
    company.primary_color = company.button_color = settings["color"]
    company.quotation_terms = settings["quotationTerms"]
    company.client_field_defs = [
        *company.client_field_defs,
        *map(ClientFieldDef.model_validate, settings["additionalClientFieldDefs"]),
    ]
    company.logo_id, company.bg_image_id = store_demo_images(
        company.id, ["branding/logo.png", "branding/background.webp"]
    )
    with (DEMO_DIRECTORY / "branding/music.m4a").open("rb") as stream:
        music = prepare_audio(company.id, stream, file_name="music.m4a")
    company.music_id = save_media(company.id, [music])[0].id
    return company


def seed_users(company: Company) -> dict[str, User]:
    """Returns the users by owner code."""
    return {
        login["ownerCode"]: create_user(
            company,
            email=login["email"],
            name=login["name"],
            role=Role(login["role"]),
            owner_code=login["ownerCode"],
            password=login["password"],
        )
        for login in read_demo_json("../logins.json")
    }


def seed_demo() -> None:
    company = seed_company()
    users = seed_users(company)
    seed_catalog(company)
    seed_sales(salesperson=users["LW"], admin=users["AM"])
    # The seeded quotations are history, so nobody is notified of them.
    db.session.execute(delete(OutgoingEmail))
