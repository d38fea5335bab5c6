"""The Socket.IO entry point: gunicorn --worker-class gevent samplecase.sockets:app."""

from samplecase.app import create_app
from samplecase.documents.events import init_event_server

app = create_app()
init_event_server(app, async_mode="gevent")
