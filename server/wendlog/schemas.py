"""The base model and the field types that several routes share."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """A JSON object with camelCase keys, validated without type coercion."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, strict=True, allow_inf_nan=False
    )


def _reject_nul(value: str) -> str:
    if "\0" in value:
        raise ValueError("Text must not contain NUL")
    return value


# PostgreSQL cannot store NUL. pydantic itself rejects lone surrogates in a constrained string.
WithoutNul = AfterValidator(_reject_nul)

# Lower case only: PostgreSQL would return any other spelling as a different string.
Uuid = Annotated[
    str,
    Field(
        pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$", json_schema_extra={"format": "uuid"}
    ),
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
