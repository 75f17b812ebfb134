from typing import Protocol

from wendlog.geo.schemas import GeoSearchQuery, GeoSearchResult

MAX_RESULT_COUNT = 8


class GeocoderError(Exception):
    """The geocoder gave no usable answer. The error's text holds no search text."""


class Geocoder(Protocol):
    def search_places(self, query: GeoSearchQuery) -> list[GeoSearchResult]:
        """Return at most MAX_RESULT_COUNT matches, best first, or raise GeocoderError."""
