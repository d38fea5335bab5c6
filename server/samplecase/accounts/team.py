"""Invitations, and the rule that a company keeps an administrator."""

import re
from itertools import count
from uuid import UUID

from samplecase.accounts.models import User
from samplecase.accounts.passwords import PASSWORD_LINK_LIFETIME, create_password_link
from samplecase.accounts.schemas import Role
from samplecase.accounts.services import set_email, set_owner_code
from samplecase.database import db, select_records
from samplecase.errors import InvalidValueError
from samplecase.mail.services import queue_email
from samplecase.search_text import build_sort_name


def lock_team(company_id: UUID) -> None:
    """Serializes team changes, so that two administrators cannot remove each other at once."""
    query = select_records(User, company_id).order_by(User.id).with_for_update(key_share=True)
    db.session.scalars(query.execution_options(populate_existing=True)).all()


def is_last_admin(user: User) -> bool:
    """An invited administrator who has no password yet does not count."""
    query = select_records(User, user.company_id).where(
        User.role == Role.ADMIN, User.active, User.password_hash.is_not(None)
    )
    return db.session.scalars(query).all() == [user]


def suggest_owner_code(company_id: UUID, name: str) -> str:
    """Returns the initials of name, with a number if they are taken: "林伟" gives LW or LW2."""
    initials = "".join(re.findall(r"\b[a-z]", build_sort_name(name)))[:3].upper() or "S"
    used_codes = {user.owner_code for user in db.session.scalars(select_records(User, company_id))}
    codes = (f"{initials}{number if number > 1 else ''}" for number in count(1))
    return next(code for code in codes if code not in used_codes)


def update_user(user: User, *, name: str, email: str, role: Role, owner_code: str) -> None:
    """The caller holds the team lock."""
    if role != Role.ADMIN and is_last_admin(user):
        raise InvalidValueError(f"user_id={user.id} is the last administrator", field="role")
    previous_email = user.email
    set_email(user, email)
    if user.email != previous_email:
        # Invalidates the password links that went to the previous address.
        user.credentials_version += 1
    set_owner_code(user, owner_code)
    user.name = name
    user.role = role


def queue_invitation(user: User, inviter: User) -> None:
    queue_email(
        "invitation",
        recipient=user.email,
        language=user.language,
        reply_to=inviter.email,
        context={
            "user": user,
            "inviter": inviter,
            "link": create_password_link(user),
            "valid_days": PASSWORD_LINK_LIFETIME.days,
        },
    )
