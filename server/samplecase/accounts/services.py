import re

from babel.numbers import is_currency
from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import select

from samplecase.accounts.models import Company, User
from samplecase.accounts.passwords import (
    PASSWORD_LINK_LIFETIME,
    create_password_link,
    hash_password,
    revoke_credentials,
    verify_password,
)
from samplecase.accounts.schemas import ClientFieldDef, ClientFieldType, Language, Role
from samplecase.database import db, generate_id, select_records
from samplecase.errors import (
    DuplicateValueError,
    ErrorCode,
    InvalidValueError,
    NotFoundError,
    ServiceError,
)
from samplecase.mail.services import queue_email
from samplecase.schemas import EMAIL_PATTERN, UNSTORABLE_CHARACTERS
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup


class InvalidCredentialsError(ServiceError):
    status_code = 401
    code = ErrorCode.INVALID_CREDENTIALS


def validate_name(name: str) -> None:
    if not name.strip():
        raise InvalidValueError("name must not be empty", field="name")


def build_default_field_defs(language: Language) -> list[ClientFieldDef]:
    with force_locale(language):
        labels_by_key = {"phone": _("Phone"), "email": _("Email"), "address": _("Address")}
    return [
        ClientFieldDef(key=key, label=label, type=ClientFieldType.TEXT, options=[], hideable=True)
        for key, label in labels_by_key.items()
    ]


def create_company(
    *, name: str, base_currency: str, language: Language = Language.ENGLISH
) -> Company:
    validate_name(name)
    if not is_currency(base_currency):
        raise InvalidValueError(
            f"base_currency must be an ISO 4217 code such as USD, got {base_currency!r}",
            field="base_currency",
        )
    if db.session.scalar(select(Company.id).where(Company.name == name)):
        raise DuplicateValueError(field="name", value=name)

    company = Company(
        id=generate_id(),
        name=name,
        base_currency=base_currency,
        currencies=[base_currency],
        client_field_defs=build_default_field_defs(language),
    )
    lock_sync_groups(company.id, SyncGroup.CATALOG)
    db.session.add(company)
    db.session.flush()
    return company


def get_company_by_name(name: str) -> Company:
    company = db.session.scalar(select(Company).where(Company.name == name))
    if company is None:
        raise NotFoundError(f"Company name={name!r} not found")
    return company


def normalize_email(email: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("", email).strip().lower()


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == normalize_email(email)))


def set_email(user: User, email: str) -> None:
    email = normalize_email(email)
    if not re.fullmatch(EMAIL_PATTERN, email):
        raise InvalidValueError("email must be an email address", field="email")
    if find_user_by_email(email) not in (None, user):
        raise DuplicateValueError(field="email", value=email)
    user.email = email


def set_owner_code(user: User, owner_code: str) -> None:
    owner_code = owner_code.strip().upper()
    if not re.fullmatch(r"[A-Z0-9]{1,8}", owner_code):
        raise InvalidValueError(
            f"owner_code must have 1 to 8 letters or digits, got {owner_code!r}", field="owner_code"
        )
    query = select_records(User, user.company_id).where(User.owner_code == owner_code)
    if db.session.scalar(query) not in (None, user):
        raise DuplicateValueError(field="owner_code", value=owner_code)
    user.owner_code = owner_code


def create_user(
    company: Company, *, email: str, name: str, role: Role, owner_code: str, password: str | None
) -> User:
    """With password=None, the user cannot sign in before using a password link."""
    validate_name(name)
    user = User(company_id=company.id, name=name, role=role)
    set_email(user, email)
    set_owner_code(user, owner_code)
    if password is not None:
        user.password_hash = hash_password(password)
    db.session.add(user)
    db.session.flush()
    return user


def deactivate_user(user: User) -> None:
    user.active = False
    revoke_credentials(user)


def authenticate_user(email: str, password: str) -> User:
    """Raises the same error for an unknown email, a wrong password and a deactivated user.

    Locks the user, so that a concurrent password change or deactivation revokes the new session.
    """
    query = select(User).where(User.email == normalize_email(email))
    password_hash = db.session.scalar(query.with_only_columns(User.password_hash))
    if verify_password(password, password_hash):
        current_query = query.where(User.password_hash == password_hash, User.active)
        if user := db.session.scalar(current_query.with_for_update(key_share=True)):
            return user
    raise InvalidCredentialsError("email or password is incorrect")


def request_password_reset(email: str) -> None:
    """Emails a password link to the active user with this email, if there is one."""
    user = find_user_by_email(email)
    if user and user.active:
        queue_email(
            "password_reset",
            recipient=user.email,
            language=user.language,
            context={
                "user": user,
                "link": create_password_link(user),
                "valid_days": PASSWORD_LINK_LIFETIME.days,
            },
        )
