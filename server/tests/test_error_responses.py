import pytest


@pytest.mark.parametrize(
    "body",
    [b"", b'{"clients": [', b"\xff\xfe\xfd", b"[" * 100_000],
    ids=["empty", "truncated", "binary", "nested"],
)
def test_malformed_json_gets_400(api, body):
    response = api.post("/clients/sync", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_schema_violation_names_the_field(api):
    response = api.post("/clients/sync", json={})

    assert response.json == {
        "code": "validation_failed",
        "message": "clients: Field required",
        "details": {"field": "clients"},
    }


def test_unknown_path_gets_a_json_error(api):
    assert api.get("/unknown").json == {"code": "not_found", "message": "Not Found", "details": {}}
