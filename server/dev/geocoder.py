"""A Geocoder that knows a fixed list of places, so that development needs no Photon."""

import csv
import unicodedata
from pathlib import Path

from wendlog.geo.geocoder import MAX_RESULT_COUNT
from wendlog.geo.schemas import GeoSearchQuery, GeoSearchResult

PLACES_PATH = Path(__file__).with_name("places.csv")


class FixedGeocoder:
    def __init__(self) -> None:
        with PLACES_PATH.open(encoding="utf-8", newline="") as file:
            rows = csv.DictReader(file)
            self._places = [GeoSearchResult.model_validate(row, strict=False) for row in rows]

    def search_places(self, query: GeoSearchQuery) -> list[GeoSearchResult]:
        """Return the places that contain every word of the query, matches by name first."""
        words = _normalize_text(query.q).replace(",", " ").split()
        matches = [
            place for place in self._places if _has_words(f"{place.name} {place.address}", words)
        ]
        matches.sort(key=lambda place: not _has_words(place.name, words))
        return matches[:MAX_RESULT_COUNT]


def _has_words(text: str, words: list[str]) -> bool:
    return all(word in _normalize_text(text) for word in words)


def _normalize_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text.casefold()).replace("ø", "o")
    return "".join(character for character in decomposed if not unicodedata.combining(character))
