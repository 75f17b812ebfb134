from typing import Literal

from flask import Blueprint, Response
from sqlalchemy import select

from wendlog.api import Operation, create_json_response
from wendlog.schemas import ApiModel
from wendlog.services import get_services

blueprint = Blueprint("health", __name__)


class HealthResponse(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@Operation(response=HealthResponse)
def get_health() -> Response:
    """Report whether the database answers."""
    with get_services().engine.connect() as connection:
        connection.execute(select(1))
    return create_json_response(HealthResponse(status="ok"))
