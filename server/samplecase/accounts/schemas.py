from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from samplecase.limits import MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH
from samplecase.schemas import STORABLE, Color, Currency, Schema, Timestamp

LoginEmail = Annotated[str, Field(max_length=MAX_EMAIL_LENGTH), STORABLE]


class Role(StrEnum):
    SALESPERSON = "salesperson"
    ADMIN = "admin"


class Region(StrEnum):
    DOMESTIC = "domestic"
    OVERSEAS = "overseas"


class Language(StrEnum):
    ENGLISH = "en"
    CHINESE = "zh"


class ClientFieldType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    DATE = "date"
    CHOICE = "choice"


class ClientFieldDef(Schema):
    key: str
    label: str
    type: ClientFieldType
    options: list[str]
    hideable: bool


class CompanySchema(Schema):
    id: UUID
    name: str
    address: str
    contact: str
    time_zone: str
    logo_url: str | None
    bg_image_url: str | None
    music_url: str | None
    primary_color: Color
    button_color: Color
    allow_discount_edit: bool
    base_currency: Currency
    currencies: list[Currency]
    """Includes baseCurrency."""
    quotation_terms: str
    quotation_valid_days: int
    client_field_defs: list[ClientFieldDef]
    updated_at: Timestamp


class UserSchema(Schema):
    id: UUID
    company_id: UUID
    name: str
    email: str
    role: Role
    region: Region
    owner_code: str
    active: bool


class LoginRequest(Schema):
    email: LoginEmail
    password: Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH), STORABLE]
    region: Region


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class LoginResponse(TokenPair):
    user: UserSchema
    company: CompanySchema


class PasswordResetRequest(Schema):
    email: LoginEmail
