"""Field types of the synced records. tests/record_cases.json ties these rules to the app's."""

from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from wendlog.schemas import WithoutNul

_DATE_PATTERN = r"[0-9]{4}-[0-9]{2}-[0-9]{2}"
_TIME_PATTERN = r"([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]"

# What String.prototype.trim removes. Python's str.strip differs, and would refuse names that the
# app has accepted.
_JAVASCRIPT_WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


def _check_calendar_day(value: str) -> str:
    datetime.fromisoformat(value)
    return value


def _reject_blank(value: str) -> str:
    if not value.strip(_JAVASCRIPT_WHITESPACE):
        raise ValueError("The name must not be blank")
    return value


# Dates and times stay strings. Their fixed width makes string order chronological.
Date = Annotated[
    str,
    Field(pattern=rf"^{_DATE_PATTERN}$", json_schema_extra={"format": "date"}),
    AfterValidator(_check_calendar_day),
]
Instant = Annotated[
    str,
    Field(
        pattern=rf"^{_DATE_PATTERN}T{_TIME_PATTERN}\.[0-9]{{3}}Z$",
        json_schema_extra={"format": "date-time"},
    ),
    AfterValidator(_check_calendar_day),
]
Cursor = Annotated[
    str,
    Field(pattern=rf"^{_DATE_PATTERN}T{_TIME_PATTERN}\.[0-9]{{6}}Z$"),
    AfterValidator(_check_calendar_day),
]

Name = Annotated[
    str, Field(min_length=1, max_length=120), WithoutNul, AfterValidator(_reject_blank)
]
Notes = Annotated[str, Field(max_length=100_000), WithoutNul]
DiaryText = Annotated[str, Field(max_length=10_000), WithoutNul]
Symbol = Annotated[str, Field(min_length=1, max_length=64), WithoutNul]
Tag = Annotated[str, Field(min_length=1, max_length=50), WithoutNul]
Color = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]
Int32 = Annotated[int, Field(ge=-(2**31), le=2**31 - 1)]
