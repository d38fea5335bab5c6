from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB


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
