from datetime import datetime
from uuid import UUID

from sqlalchemy import FetchedValue, ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from samplecase.accounts.schemas import ClientFieldDef, Language, Region, Role
from samplecase.database import Base, CompanyRecord, generate_id
from samplecase.json_column import TypedJson
from samplecase.media.models import get_media_url

DEFAULT_BRAND_COLOR = "#4F46E5"


class Company(Base):
    """Synced in the catalog group."""

    __tablename__ = "companies"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id)
    name: Mapped[str] = mapped_column(unique=True)
    address: Mapped[str] = mapped_column(default="")
    contact: Mapped[str] = mapped_column(default="")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    logo_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", use_alter=True))
    bg_image_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", use_alter=True))
    music_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", use_alter=True))
    primary_color: Mapped[str] = mapped_column(default=DEFAULT_BRAND_COLOR)
    button_color: Mapped[str] = mapped_column(default=DEFAULT_BRAND_COLOR)
    allow_discount_edit: Mapped[bool] = mapped_column(default=True)
    base_currency: Mapped[str]
    currencies: Mapped[list[str]]
    quotation_terms: Mapped[str] = mapped_column(default="")
    quotation_valid_days: Mapped[int] = mapped_column(default=30)
    client_field_defs: Mapped[list[ClientFieldDef]] = mapped_column(TypedJson(list[ClientFieldDef]))
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    updated_at: Mapped[datetime] = mapped_column(
        server_default=FetchedValue(), server_onupdate=FetchedValue()
    )

    @property
    def logo_url(self) -> str | None:
        return get_media_url(self.logo_id) if self.logo_id else None

    @property
    def bg_image_url(self) -> str | None:
        return get_media_url(self.bg_image_id) if self.bg_image_id else None

    @property
    def music_url(self) -> str | None:
        return get_media_url(self.music_id) if self.music_id else None


class User(CompanyRecord):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("company_id", "owner_code"),)

    name: Mapped[str]
    # Lowercase. Unique across companies, because sign-in does not name the company.
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    owner_code: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    region: Mapped[Region] = mapped_column(default=Region.DOMESTIC)
    # The language of the back office and of email to this user.
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    # NULL until an invited user sets a password.
    password_hash: Mapped[str | None]
    # Password links embed this value; incrementing it invalidates them.
    credentials_version: Mapped[int] = mapped_column(default=1)
    wechat_openid: Mapped[str | None] = mapped_column(unique=True)
    last_sync_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    company: Mapped[Company] = relationship()


class DeviceSession(Base):
    """One sign-in from the app or a browser. Its tokens or cookie work while this row exists."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The cleanup deletes the row SESSION_LIFETIME after this time.
    renewed_at: Mapped[datetime] = mapped_column(server_default=func.now())
