"""The web library's cookie and signed file links. Both name a DeviceSession and end with it.

The cookie is not the back office's, so that an administrator's silent WeChat sign-in gives access
to the library alone.
"""

from datetime import timedelta
from uuid import UUID

from flask import abort, current_app, g, request
from werkzeug import Response

from samplecase.accounts.browser_sessions import BrowserSession, load_browser_session
from samplecase.accounts.device_sessions import (
    create_device_session,
    end_session,
    find_session_user,
)
from samplecase.accounts.models import User
from samplecase.config import SESSION_LIFETIME
from samplecase.database import get_record
from samplecase.documents.models import Document
from samplecase.signing import load_signed_value, sign_value

COOKIE_NAME = "library_session"
COOKIE_PATH = "/library"
FILE_LINK_SALT = "library-file"
FILE_LINK_LIFETIME = timedelta(minutes=10)


def load_cookie_session() -> BrowserSession | None:
    cookie_value = request.cookies.get(COOKIE_NAME, "")
    session_id = load_signed_value(cookie_value, salt=COOKIE_NAME, max_age=SESSION_LIFETIME)
    return load_browser_session(session_id) if session_id else None


def find_library_session() -> BrowserSession | None:
    if "library_session" not in g:
        g.library_session = load_cookie_session()
    library_session: BrowserSession | None = g.library_session
    return library_session


def get_library_session() -> BrowserSession:
    return find_library_session() or abort(403)


def get_library_user() -> User:
    return get_library_session().user


def create_cookie_value(user: User) -> str:
    return sign_value(create_device_session(user).id.hex, salt=COOKIE_NAME)


def start_library_session(user: User, response: Response) -> None:
    response.set_cookie(
        COOKIE_NAME,
        create_cookie_value(user),
        max_age=SESSION_LIFETIME,
        path=COOKIE_PATH,
        secure=current_app.config["SESSION_COOKIE_SECURE"],
        httponly=True,
        samesite="Lax",
    )


def end_library_session(response: Response) -> None:
    end_session(get_library_session().id)
    response.delete_cookie(COOKIE_NAME, path=COOKIE_PATH)


def create_file_token(document: Document) -> str:
    return sign_value([get_library_session().id.hex, document.id.hex], salt=FILE_LINK_SALT)


def find_document_by_file_token(token: str) -> Document | None:
    """Returns None when token is invalid or expired, or its session has ended."""
    value = load_signed_value(token, salt=FILE_LINK_SALT, max_age=FILE_LINK_LIFETIME)
    if value is None:
        return None

    session_id, document_id = map(UUID, value)
    user = find_session_user(session_id)
    return get_record(Document, document_id, company_id=user.company_id) if user else None
