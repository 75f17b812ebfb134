"""A Geocoder for Photon (https://github.com/komoot/photon)."""

from dataclasses import dataclass

import requests
from pydantic import BaseModel, ValidationError

from wendlog.geo.geocoder import MAX_RESULT_COUNT, GeocoderError
from wendlog.geo.schemas import GeoSearchQuery, GeoSearchResult
from wendlog.schemas import Latitude, Longitude

TIMEOUT_SECONDS = 5


class _Properties(BaseModel):
    name: str | None = None
    housenumber: str | None = None
    street: str | None = None
    postcode: str | None = None
    city: str | None = None
    state: str | None = None
    country: str | None = None


class _Point(BaseModel):
    coordinates: tuple[Longitude, Latitude]


class _Feature(BaseModel):
    geometry: _Point
    properties: _Properties


class _FeatureCollection(BaseModel):
    features: list[_Feature]


@dataclass(frozen=True)
class PhotonGeocoder:
    base_url: str

    def search_places(self, query: GeoSearchQuery) -> list[GeoSearchResult]:
        parameters = {"q": query.q, "limit": str(MAX_RESULT_COUNT)}
        if query.lat is not None and query.lon is not None:
            # 0.1° is about 11 km: enough to rank results, too coarse to locate the user.
            parameters |= {"lat": f"{query.lat:.1f}", "lon": f"{query.lon:.1f}"}
        headers = {"User-Agent": "Wendlog"}
        if query.lang:
            # Photon answers 400 to a `lang` that it has not indexed, but ignores such a header.
            headers["Accept-Language"] = query.lang
        try:
            response = requests.get(
                f"{self.base_url.rstrip('/')}/api",
                params=parameters,
                headers=headers,
                timeout=TIMEOUT_SECONDS,
            )
            if not response.ok:
                raise GeocoderError(f"HTTP {response.status_code}")
            features = _FeatureCollection.model_validate_json(response.content).features
        except (requests.RequestException, ValidationError) as error:
            raise GeocoderError(type(error).__name__) from error
        return [result for feature in features if (result := _convert_feature(feature))]


def _convert_feature(feature: _Feature) -> GeoSearchResult | None:
    """Name the result by its most specific property, and make the others its address."""
    place = feature.properties
    street = _join_words(place.street, place.housenumber)
    city = _join_words(place.postcode, place.city)
    parts = list(
        dict.fromkeys(filter(None, (place.name, street, city, place.state, place.country)))
    )
    if not parts:
        return None
    lon, lat = feature.geometry.coordinates
    return GeoSearchResult(name=parts[0], address=", ".join(parts[1:]), lat=lat, lon=lon)


def _join_words(*words: str | None) -> str:
    return " ".join(filter(None, words))
