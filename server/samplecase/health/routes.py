from apiflask import APIBlueprint

from samplecase.health.schemas import Health, HealthStatus
from samplecase.health.services import check_health

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(Health)
@blueprint.doc(operation_id="getHealth")
def get_health() -> tuple[Health, int]:
    """Report the state of the database, Redis and mail

    The status code is 503 when the database is down.
    """
    health = check_health()
    return health, 503 if health.status == HealthStatus.DOWN else 200
