from typing import Annotated

from pydantic import StringConstraints

from wendlog.schemas import ApiModel, Latitude, Longitude, WithoutNul


class GeoSearchQuery(ApiModel):
    q: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200), WithoutNul
    ]
    lang: (
        Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8}){0,4}$")] | None
    ) = None
    lat: Latitude | None = None
    lon: Longitude | None = None


class GeoSearchResult(ApiModel):
    name: str
    address: str
    lat: Latitude
    lon: Longitude


class GeoSearchResponse(ApiModel):
    results: list[GeoSearchResult]
