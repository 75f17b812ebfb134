"""SQL expressions for the JSON of a record."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ARRAY,
    Boolean,
    Column,
    ColumnElement,
    DateTime,
    Double,
    Integer,
    Table,
    Text,
    Uuid,
    cast,
    func,
    literal,
)

from wendlog.sync.models import get_record_columns

# An upper bound for a record's keys, punctuation and fixed-width values.
RECORD_OVERHEAD_BYTES = 500
# JSON writes a one-byte control character as \u0001.
MAX_JSON_BYTES_PER_TEXT_BYTE = 6
INSTANT_FORMAT = r'\"YYYY-MM-DD"T"HH24:MI:SS.MS"Z"\"'


def build_record_json(table: Table) -> ColumnElement[str]:
    """Concatenate a row's JSON object. row_to_json is slower: it inspects every value's type."""
    arguments: list[ColumnElement[Any] | str] = []
    for column in get_record_columns(table):
        value = _build_value_json(column)
        arguments.append(f'{"," if arguments else "{"}"{to_camel(column.name)}":')
        arguments.append(func.coalesce(cast(value, Text), "null") if column.nullable else value)
    return func.concat(*arguments, "}")


def estimate_max_json_bytes(table: Table) -> ColumnElement[int]:
    """Bound a row's JSON size from above. octet_length does not read a long text's content."""
    text_bytes = sum(
        func.coalesce(func.octet_length(cast(column, Text)), 0)
        for column in table.columns
        if isinstance(column.type, Text | ARRAY)
    )
    return literal(RECORD_OVERHEAD_BYTES) + text_bytes * MAX_JSON_BYTES_PER_TEXT_BYTE


def _build_value_json(column: Column[Any]) -> ColumnElement[Any]:
    match column.type:
        case DateTime():
            return func.to_char(func.timezone("UTC", column), INSTANT_FORMAT)
        case Uuid():
            return '"' + cast(column, Text) + '"'
        case Boolean():
            return cast(column, Text)
        case Double() | Integer():
            return column
        case _:
            return func.to_json(column)
