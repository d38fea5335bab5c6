"""Cookie sign-in for web pages. The cookie names a DeviceSession, whose deletion revokes it."""

from dataclasses import dataclass
from uuid import UUID

from flask_login import LoginManager, UserMixin, current_user, login_user, logout_user

from samplecase.accounts.device_sessions import (
    create_device_session,
    end_session,
    find_session_user,
)
from samplecase.accounts.models import User

login_manager = LoginManager()


@dataclass
class BrowserSession(UserMixin):  # type: ignore[misc]
    id: UUID
    user: User


def load_browser_session(session_id: str) -> BrowserSession | None:
    user = find_session_user(UUID(session_id))
    return BrowserSession(UUID(session_id), user) if user else None


login_manager.user_loader(load_browser_session)


def find_browser_user() -> User | None:
    """Returns the request's signed-in user, who can have either role."""
    user: User | None = current_user.user if current_user.is_authenticated else None
    return user


def start_browser_session(user: User) -> None:
    login_user(BrowserSession(create_device_session(user).id, user))


def end_browser_session() -> None:
    if current_user.is_authenticated:
        end_session(current_user.id)
        logout_user()
