"""Runs the server's real processes on loopback ports that the test has reserved."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager

import pytest

requires_redis = pytest.mark.skipif(not os.environ.get("REDIS_URL"), reason="REDIS_URL is not set")


@contextmanager
def reserve_port():
    """Yields a bound socket. Its port refuses connections until something listens on it."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket


def get_port(bound_socket):
    return bound_socket.getsockname()[1]


def get_system_variables():
    return {
        name: value for name, value in os.environ.items() if name.startswith(("PG", "HOME", "PATH"))
    }


def run_script(script, arguments, environment):
    """Runs script in a new interpreter, which lacks the modules that the tests have imported."""
    return subprocess.run(
        [sys.executable, "-c", script, *arguments],
        env=get_system_variables() | environment,
        capture_output=True,
        text=True,
    )


@contextmanager
def run_module(arguments, environment, **options):
    """Runs `python -m arguments` with only the settings in environment, and stops it on exit."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        env=get_system_variables() | environment,
        start_new_session=True,
        **options,
    )
    try:
        yield
    finally:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_gunicorn(arguments, environment):
    """Yields the port. A connection waits in the listen queue until gunicorn has started."""
    with reserve_port() as listener:
        listener.listen()
        options = [f"--bind=fd://{listener.fileno()}", "--no-control-socket"]
        with run_module(
            ["gunicorn", *options, *arguments], environment, pass_fds=[listener.fileno()]
        ):
            yield get_port(listener)


def run_worker(environment, *arguments, **options):
    command = ["celery", "--app=samplecase.worker", "worker", "--concurrency=1"]
    return run_module(
        [*command, "--without-mingle", "--without-gossip", *arguments],
        environment | {"REDIS_URL": os.environ["REDIS_URL"]},
        **options,
    )


def wait_until(predicate, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"predicate was false for {timeout_seconds} seconds"
        time.sleep(0.05)
