"""The sign-ins that the app's tokens and the web pages' cookies refer to."""

from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, update

from samplecase.accounts.models import DeviceSession, User
from samplecase.database import db

# Built once, because every request runs it.
SESSION_USER_QUERY = (
    select(User).join(DeviceSession).where(DeviceSession.id == bindparam("session_id"), User.active)
)


def create_device_session(user: User) -> DeviceSession:
    session = DeviceSession(user_id=user.id)
    db.session.add(session)
    db.session.flush()
    return session


def find_session_user(session_id: UUID) -> User | None:
    """Returns None when the session has ended or its user is deactivated."""
    return db.session.scalar(SESSION_USER_QUERY, {"session_id": session_id})


def renew_session(session_id: UUID) -> None:
    statement = update(DeviceSession).where(DeviceSession.id == session_id)
    db.session.execute(statement.values(renewed_at=func.now()))


def end_session(session_id: UUID) -> None:
    db.session.execute(delete(DeviceSession).where(DeviceSession.id == session_id))
