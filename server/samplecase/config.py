"""Translates environment variables into Flask's configuration."""

from collections.abc import Mapping
from datetime import timedelta
from pathlib import Path
from typing import Any

from sqlalchemy import URL, make_url

from samplecase.limits import MAX_JSON_BYTES

REQUIRED_VARIABLES = ("DATABASE_URL", "SECRET_KEY")
DATABASE_DRIVER = "postgresql+psycopg"
# Not relative, so that a command and the server agree wherever each of them is started.
DEFAULT_MEDIA_DIRECTORY = "~/.local/share/samplecase/media"
# From a sign-in, or from the last refresh of the app's tokens.
SESSION_LIFETIME = timedelta(days=30)
# In seconds. Short, because requests continue without Redis.
REDIS_TIMEOUTS = {"socket_connect_timeout": 1, "socket_timeout": 1}


class ConfigurationError(Exception):
    pass


def parse_integer(environment: Mapping[str, str], name: str, default: int) -> int:
    text = environment.get(name, str(default))
    if not text.isdecimal():
        raise ConfigurationError(f"{name} must be a whole number, got {text!r}")
    return int(text)


def parse_database_url(text: str) -> URL:
    # The message leaves out the value, which can contain a password.
    if not text.startswith(("postgresql://", "postgres://", f"{DATABASE_DRIVER}://")):
        raise ConfigurationError("DATABASE_URL must start with postgresql://")
    return make_url(text).set(drivername=DATABASE_DRIVER)


def load_config(variables: Mapping[str, str]) -> dict[str, Any]:
    """An empty variable counts as unset."""
    environment = {name: value for name, value in variables.items() if value}
    missing_names = [name for name in REQUIRED_VARIABLES if name not in environment]
    if missing_names:
        raise ConfigurationError(f"{' and '.join(missing_names)} must be set in the environment")

    database_url = parse_database_url(environment["DATABASE_URL"])
    media_directory = Path(environment.get("MEDIA_DIRECTORY", DEFAULT_MEDIA_DIRECTORY))
    public_url = environment.get("PUBLIC_URL", "").rstrip("/")
    redis_url = environment.get("REDIS_URL")
    mail_security = environment.get("MAIL_SECURITY", "none")
    if mail_security not in ("none", "starttls", "tls"):
        raise ConfigurationError(
            f"MAIL_SECURITY must be none, starttls or tls, got {mail_security!r}"
        )
    if bool(environment.get("WECHAT_APP_ID")) != bool(environment.get("WECHAT_APP_SECRET")):
        raise ConfigurationError("WECHAT_APP_ID and WECHAT_APP_SECRET must be set together")
    uses_https = not public_url.startswith("http://")

    return {
        "SECRET_KEY": environment["SECRET_KEY"],
        "PUBLIC_URL": public_url or "http://localhost:8000",
        "MEDIA_DIRECTORY": media_directory.expanduser().resolve(),
        "REDIS_URL": redis_url,
        # Installations that share a Redis server must not take each other's jobs.
        "REDIS_NAMESPACE": database_url.database,
        "PROXY_COUNT": parse_integer(environment, "PROXY_COUNT", default=0),
        # A view that accepts a file raises request.max_content_length for its own request.
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            # A connection beyond this number is closed after each use, which costs more than most
            # requests. Eight workers' pools still fit in PostgreSQL's default of 100 connections.
            "pool_size": 10,
            # The thread count bounds the connections. With a lower limit, slow uploads, which
            # each hold one, would make other requests time out.
            "max_overflow": -1,
            # Keeps clients' data out of logged exceptions.
            "hide_parameters": True,
            # JIT compilation takes longer than any of this application's queries gains from it.
            "connect_args": {"options": "-c timezone=UTC -c jit=off", "connect_timeout": 10},
        },
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(hours=1),
        "JWT_REFRESH_TOKEN_EXPIRES": SESSION_LIFETIME,
        # Two regions' clocks differ slightly, and each accepts the other's new tokens.
        "JWT_DECODE_LEEWAY": 60,
        "SESSION_COOKIE_SECURE": uses_https,
        "SESSION_COOKIE_SAMESITE": "Lax",
        "COMPRESS_ALGORITHM": "gzip",
        "COMPRESS_LEVEL": 4,
        "RATELIMIT_STORAGE_URI": redis_url or "memory://",
        "RATELIMIT_KEY_PREFIX": database_url.database,
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUTS,
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "MAIL_SERVER": environment.get("MAIL_SERVER", "localhost"),
        "MAIL_PORT": parse_integer(environment, "MAIL_PORT", default=25),
        "MAIL_USE_TLS": mail_security == "starttls",
        "MAIL_USE_SSL": mail_security == "tls",
        "MAIL_USERNAME": environment.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": environment.get("MAIL_SENDER", "samplecase@localhost"),
        "WECHAT_APP_ID": environment.get("WECHAT_APP_ID"),
        "WECHAT_APP_SECRET": environment.get("WECHAT_APP_SECRET"),
        "WECHAT_AUTHORIZATION_URL": environment.get(
            "WECHAT_AUTHORIZATION_URL", "https://open.weixin.qq.com"
        ),
        "WECHAT_API_URL": environment.get("WECHAT_API_URL", "https://api.weixin.qq.com"),
    }
