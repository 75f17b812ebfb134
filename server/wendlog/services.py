from collections.abc import Callable
from dataclasses import dataclass
from typing import cast

from flask import current_app
from sqlalchemy import Engine

from wendlog.auth.mail import Mailer
from wendlog.geo.geocoder import Geocoder
from wendlog.rate_limits import RateLimits

EXTENSION_NAME = "wendlog"


@dataclass(frozen=True, repr=False)
class Services:
    """The dependencies that create_app gives to the routes."""

    engine: Engine
    secret_key: str
    mailer: Mailer
    geocoder: Geocoder | None
    generate_code: Callable[[str], str]
    rate_limits: RateLimits


def get_services() -> Services:
    return cast(Services, current_app.extensions[EXTENSION_NAME])
