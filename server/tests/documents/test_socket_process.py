"""Runs the HTTP process and the socket process under gunicorn, connected by Redis."""

import json
import os
from contextlib import closing

import pytest
import simple_websocket
from redis import Redis

from samplecase.accounts.authentication import start_session
from samplecase.documents.events import get_channel_name
from tests.factories import commit_record
from tests.http_client import HttpClient
from tests.processes import requires_redis, run_gunicorn, wait_until

pytestmark = requires_redis

# Packet types of the Socket.IO protocol.
CONNECT_PREFIX = "40"
EVENT_PREFIX = "42"


def receive_packet(websocket, prefix):
    while not (packet := websocket.receive(timeout=60)).startswith(prefix):
        continue
    return json.loads(packet.removeprefix(prefix))


def connect_user(port, user):
    url = f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket"
    websocket = simple_websocket.Client.connect(url)
    auth = {"token": commit_record(start_session(user)).access_token}
    websocket.send(CONNECT_PREFIX + json.dumps(auth))
    receive_packet(websocket, CONNECT_PREFIX)
    return websocket


@pytest.fixture
def settings(environment):
    return environment | {"REDIS_URL": os.environ["REDIS_URL"]}


@pytest.fixture
def http_client(settings):
    with run_gunicorn(["samplecase.app:create_app()"], settings) as port:
        yield HttpClient(port)


@pytest.fixture
def websocket(app, settings, salesperson):
    with (
        run_gunicorn(["--worker-class=gevent", "samplecase.sockets:app"], settings) as port,
        closing(connect_user(port, salesperson)) as connection,
        Redis.from_url(settings["REDIS_URL"]) as redis,
    ):
        # The socket process subscribes when its first socket connects.
        wait_until(lambda: redis.pubsub_channels(get_channel_name(app)))
        yield connection


def test_upload_reaches_a_socket_of_the_other_process(http_client, websocket, admin):
    http_client.upload_document(admin, "Lookbook.pdf")

    event_name, payload = receive_packet(websocket, EVENT_PREFIX)

    assert (event_name, payload["type"]) == ("document", "document_new")
