from datetime import timedelta

from flask import current_app
from redis import Redis, RedisError
from sqlalchemy import exists, func, select
from sqlalchemy.exc import SQLAlchemyError

from samplecase.accounts.models import Company
from samplecase.config import REDIS_TIMEOUTS
from samplecase.database import db
from samplecase.health.schemas import ComponentStatus, Health, HealthStatus
from samplecase.mail.models import OutgoingEmail

MAX_EMAIL_DELAY = timedelta(minutes=5)


def check_database() -> ComponentStatus:
    try:
        db.session.execute(select(Company.id).limit(1))
    except SQLAlchemyError:
        return ComponentStatus.DOWN
    return ComponentStatus.OK


def check_redis() -> ComponentStatus:
    redis_url = current_app.config["REDIS_URL"]
    if redis_url is None:
        return ComponentStatus.NOT_CONFIGURED
    try:
        with Redis.from_url(redis_url, **REDIS_TIMEOUTS) as connection:
            connection.ping()
    except RedisError:
        return ComponentStatus.DOWN
    return ComponentStatus.OK


def check_mail() -> ComponentStatus:
    is_delayed = (OutgoingEmail.failure_count > 0) | (
        OutgoingEmail.created_at < func.now() - MAX_EMAIL_DELAY
    )
    has_delayed_email = db.session.scalar(select(exists().where(is_delayed)))
    return ComponentStatus.DOWN if has_delayed_email else ComponentStatus.OK


def check_health() -> Health:
    database = check_database()
    redis = check_redis()
    if database == ComponentStatus.DOWN:
        return Health(
            status=HealthStatus.DOWN, database=database, redis=redis, mail=ComponentStatus.DOWN
        )
    mail = check_mail()
    status = HealthStatus.DEGRADED if ComponentStatus.DOWN in (redis, mail) else HealthStatus.OK
    return Health(status=status, database=database, redis=redis, mail=mail)
