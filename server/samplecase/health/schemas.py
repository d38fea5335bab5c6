from enum import StrEnum

from samplecase.schemas import Schema


class HealthStatus(StrEnum):
    OK = "ok"
    DEGRADED = "degraded"
    DOWN = "down"


class ComponentStatus(StrEnum):
    OK = "ok"
    DOWN = "down"
    NOT_CONFIGURED = "notConfigured"


class Health(Schema):
    status: HealthStatus
    """degraded: sign-in, sync and submission work, but Redis or mail is down."""
    database: ComponentStatus
    redis: ComponentStatus
    mail: ComponentStatus
    """down while the outbox has an email that failed or is overdue."""
