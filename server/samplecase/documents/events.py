"""Socket.IO events that tell the app about a new document or a new version.

Each socket joins a room named after its DeviceSession, and an event goes to the rooms of the
company's current sessions. A socket whose session was revoked therefore receives nothing.
"""

from enum import StrEnum
from functools import partial
from typing import Literal

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from sqlalchemy import select

from samplecase.accounts.authentication import find_access_token_session_id
from samplecase.accounts.models import DeviceSession, User
from samplecase.database import db
from samplecase.documents.models import Document
from samplecase.jobs import call_after_commit

EVENT_NAME = "document"


class DocumentEventType(StrEnum):
    NEW = "document_new"
    UPDATED = "document_updated"


def get_channel_name(app: Flask) -> str:
    return f"{app.config['REDIS_NAMESPACE']}:events"


def init_event_publisher(app: Flask) -> None:
    """Lets app publish events to Redis. It accepts no socket, since each would hold a thread."""
    app.extensions["socketio"] = SocketIO(
        message_queue=app.config["REDIS_URL"], channel=get_channel_name(app), async_mode="threading"
    )


def init_event_server(app: Flask, async_mode: Literal["gevent", "threading"]) -> None:
    """Replaces app's publisher with a server that also accepts sockets at /socket.io."""
    server = SocketIO(  # type: ignore[call-arg]
        app,
        message_queue=app.config["REDIS_URL"],
        channel=get_channel_name(app),
        async_mode=async_mode,
        # Long polling would need sticky sessions.
        transports=["websocket"],
        # A socket is authenticated by its token, never by a cookie, so its origin is irrelevant.
        cors_allowed_origins="*",
    )
    server.on_event("connect", authenticate_socket)


def authenticate_socket(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    session_id = find_access_token_session_id(token) if isinstance(token, str) else None
    if session_id is None:
        return False
    join_room(str(session_id))
    return True


def publish_after_commit(event_type: DocumentEventType, document: Document) -> None:
    """An event that cannot reach Redis is dropped; the app's next sync finds the change."""
    query = select(DeviceSession.id).join(User).where(User.company_id == document.company_id)
    rooms = [str(session_id) for session_id in db.session.scalars(query.where(User.active))]
    # With to=[], Socket.IO would broadcast to every company.
    if rooms:
        payload = {"type": event_type.value, "documentId": str(document.id)}
        emit = current_app.extensions["socketio"].emit
        call_after_commit(event_type, partial(emit, EVENT_NAME, payload, to=rooms))
