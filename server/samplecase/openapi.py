"""Configures the OpenAPI document from which the app's API types are generated."""

import json
import re
from typing import Any

from apiflask import APIFlask

from samplecase.schemas import ApiError

ACCESS_TOKEN = "accessToken"
REFRESH_TOKEN = "refreshToken"
SCHEMA_REFERENCE = re.compile(r"(?<=#/components/schemas/)[\w.]+")


def describe_file(content_type: str, description: str) -> dict[str, Any]:
    """Returns the OpenAPI object of a binary request or response body."""
    schema = {"type": "string", "format": "binary"}
    return {"description": description, "content": {content_type: {"schema": schema}}}


def describe_download(content_type: str, description: str) -> dict[int | str, dict[str, Any]]:
    return {200: describe_file(content_type, description)}


def get_public_name(component_name: str) -> str:
    """Maps "SyncResponse.SkuSchema" to "Sku": APIFlask names a nested model once per parent."""
    if component_name in ("HTTPError", "ValidationError"):
        return ApiError.__name__
    return component_name.rpartition(".")[2].removesuffix("Schema")


def process_spec(generated_spec: Any) -> Any:
    spec = json.loads(
        SCHEMA_REFERENCE.sub(lambda match: get_public_name(match[0]), json.dumps(generated_spec))
    )
    schemas = {
        get_public_name(name): schema for name, schema in spec["components"]["schemas"].items()
    }
    # APIFlask does not accept a pydantic model as its error schema.
    error_schema = ApiError.model_json_schema(ref_template="#/components/schemas/{model}")
    schemas |= {**error_schema.pop("$defs"), ApiError.__name__: error_schema}
    spec["components"]["schemas"] = dict(sorted(schemas.items()))

    for operations in spec["paths"].values():
        for operation in operations.values():
            # APIFlask cannot declare a binary request body, so routes pass it as an extension.
            if "x-request-body" in operation:
                operation["requestBody"] = operation.pop("x-request-body")
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return spec


def init_openapi(app: APIFlask) -> None:
    bearer_scheme = {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    app.config.update(
        SECURITY_SCHEMES={ACCESS_TOKEN: bearer_scheme, REFRESH_TOKEN: bearer_scheme},
        AUTO_SERVERS=False,
    )
    app.spec_processor(process_spec)
