import pytest
import requests
import responses

from tests.support.clients import get_error_paths

GEOCODER_URL = "https://geocoder.example.com/photon/"
SEARCH_URL = f"{GEOCODER_URL}api"


@pytest.fixture
def client(create_client):
    return create_client({"geocoder_url": GEOCODER_URL})


@pytest.fixture
def photon():
    with responses.RequestsMock() as mock:
        yield mock


def create_feature_collection(*properties):
    geometry = {"type": "Point", "coordinates": [11.575, 48.137]}
    features = [{"type": "Feature", "geometry": geometry, "properties": p} for p in properties]
    return {"type": "FeatureCollection", "features": features}


@pytest.mark.parametrize(
    ("properties", "expected_name", "expected_address"),
    [
        (
            {"name": "Rathaus", "street": "Marienplatz", "housenumber": "8", "city": "München"},
            "Rathaus",
            "Marienplatz 8, München",
        ),
        (
            {"street": "Tal", "housenumber": "7", "postcode": "80331", "city": "München"},
            "Tal 7",
            "80331 München",
        ),
        ({"name": "Berlin", "state": "Berlin", "country": "Germany"}, "Berlin", "Germany"),
        ({"name": "Atlantic Ocean", "osm_id": 305640074}, "Atlantic Ocean", ""),
    ],
)
def test_feature_becomes_a_result(client, photon, properties, expected_name, expected_address):
    photon.get(SEARCH_URL, json=create_feature_collection(properties))

    assert client.get("/geo/search?q=x").json["results"] == [
        {"name": expected_name, "address": expected_address, "lat": 48.137, "lon": 11.575}
    ]


def test_feature_without_a_name_or_address_is_omitted(client, photon):
    photon.get(SEARCH_URL, json=create_feature_collection({"osm_id": 1}))

    assert client.get("/geo/search?q=x").json == {"results": []}


def test_geocoder_receives_the_text_and_a_rounded_position(client, photon):
    photon.get(SEARCH_URL, json=create_feature_collection())

    client.get("/geo/search", query_string={"q": " B&B 京都 ", "lat": 48.13715, "lon": -11.576})

    expected_parameters = {"q": "B&B 京都", "limit": "8", "lat": "48.1", "lon": "-11.6"}
    assert photon.calls[0].request.params == expected_parameters


def test_language_is_sent_as_a_preference(client, photon):
    photon.get(SEARCH_URL, json=create_feature_collection())

    client.get("/geo/search?q=x&lang=pt-BR")

    assert photon.calls[0].request.headers["Accept-Language"] == "pt-BR"


def test_geocoder_request_has_a_timeout(client, photon):
    photon.get(SEARCH_URL, json=create_feature_collection())

    client.get("/geo/search?q=x")

    assert photon.calls[0].request.req_kwargs["timeout"] == 5


@pytest.mark.parametrize(
    "failure",
    [{"body": requests.Timeout()}, {"status": 500}, {"body": "<html>"}, {"json": {"features": 1}}],
    ids=["timeout", "HTTP error", "not JSON", "not GeoJSON"],
)
def test_geocoder_failure_gives_503(client, photon, failure):
    photon.get(SEARCH_URL, **failure)

    response = client.get("/geo/search?q=x")

    assert (response.status_code, response.json["code"]) == (503, "geocoder_unavailable")


def test_geocoder_failure_logs_neither_text_nor_position(client, photon, caplog):
    photon.get(SEARCH_URL, body=requests.ConnectionError("/api?q=Zermatt&lat=46.0"))

    client.get("/geo/search?q=Zermatt&lat=46.0&lon=7.7")

    assert caplog.messages == ["The search at GEOCODER_URL failed: ConnectionError"]


def test_server_without_a_geocoder_gives_503(create_client):
    assert create_client().get("/geo/search?q=x").status_code == 503


@pytest.mark.parametrize(
    ("query", "expected_path"),
    [
        ("", "q"),
        ("q=%20", "q"),
        ("q=" + "x" * 201, "q"),
        ("q=x&lat=91&lon=0", "lat"),
        ("q=x&lat=0&lon=nan", "lon"),
        ("q=x&lang=en%0D%0AHost:%20a", "lang"),
    ],
)
def test_invalid_query_gives_422(client, photon, query, expected_path):
    response = client.get(f"/geo/search?{query}")

    assert (response.status_code, get_error_paths(response)) == (422, [expected_path])
