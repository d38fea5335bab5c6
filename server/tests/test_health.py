from unittest.mock import patch

from sqlalchemy.exc import OperationalError

from samplecase.database import db


def test_server_without_redis_is_healthy(anonymous_api):
    response = anonymous_api.get("/health")

    assert response.status_code == 200
    assert response.json == {
        "status": "ok",
        "database": "ok",
        "redis": "notConfigured",
        "mail": "ok",
    }


def test_database_outage_gets_503(anonymous_api):
    with patch.object(db.engine, "connect", side_effect=OperationalError(None, None, OSError())):
        response = anonymous_api.get("/health")

    assert (response.status_code, response.json["database"]) == (503, "down")
