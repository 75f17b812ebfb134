import logging

from flask import Blueprint, Response

from wendlog.api import Operation, create_json_response, parse_query
from wendlog.errors import ApiError
from wendlog.geo.geocoder import GeocoderError
from wendlog.geo.schemas import GeoSearchQuery, GeoSearchResponse
from wendlog.rate_limits import enforce_rate_limits, hash_client_address
from wendlog.services import get_services

blueprint = Blueprint("geo", __name__)
logger = logging.getLogger(__name__)


@blueprint.get("/geo/search")
@Operation(query=GeoSearchQuery, response=GeoSearchResponse, error_statuses=(429,))
def search_places() -> Response:
    """Find places by name or address, preferring those near lat and lon."""
    services = get_services()
    query = parse_query(GeoSearchQuery)
    if services.geocoder is None:
        raise ApiError(503, "geocoder_unavailable", "This server has no geocoder.")
    client_hash = hash_client_address(services.secret_key)
    with services.engine.begin() as connection:
        enforce_rate_limits(connection, services.rate_limits.searches_per_client, client_hash)
    try:
        results = services.geocoder.search_places(query)
    except GeocoderError as error:
        logger.error("The search at GEOCODER_URL failed: %s", error)
        raise ApiError(503, "geocoder_unavailable", "The geocoder did not answer.") from error
    return create_json_response(GeoSearchResponse(results=results))
