from collections.abc import Callable
from typing import Any

from psycopg import Connection
from psycopg.adapt import Buffer, Loader
from pydantic import TypeAdapter
from sqlalchemy import Dialect, Engine, TypeDecorator, event
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.types import UserDefinedType


class TypedJson(TypeDecorator[Any]):
    """A JSONB column whose Python value has value_type and whose stored value is the API's JSON.

    SQLAlchemy does not detect a change made in place: assign a new value.
    """

    impl = JSONB
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__()
        self.value_type = value_type
        self.adapter = TypeAdapter[Any](value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        return self.adapter.dump_python(value, mode="json", by_alias=True)

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self.adapter.validate_python(value)

    def coerce_compared_value(self, op: Any, value: Any) -> Any:
        return self.impl_instance.coerce_compared_value(op, value)


class RawJson(UserDefinedType[bytes]):
    """PostgreSQL's json type, which keeps its text verbatim. In Python it is UTF-8 bytes."""

    cache_ok = True

    def get_col_spec(self, **_options: Any) -> str:
        return "JSON"

    def bind_processor(self, dialect: Dialect) -> Callable[..., str]:
        return bytes.decode


class RawJsonLoader(Loader):
    def load(self, data: Buffer) -> bytes:
        return bytes(data)


@event.listens_for(Engine, "connect")
def register_raw_json_loader(connection: Connection[Any], _record: object) -> None:
    connection.adapters.register_loader("json", RawJsonLoader)
