"""No input may cause a 5xx, which the app would retry for ever."""

import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.geocoder import FixedGeocoder
from tests.support.records import BASE_RECORDS, create_record
from wendlog.rate_limits import RateLimits

seeded = settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=150,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

encodable_text = st.text(max_size=20)
any_text = st.text(st.characters() | st.sampled_from('\0\ud800\udfff"\\'), max_size=20)
date_like_text = st.from_regex(
    r"[09][09]0[01]-[01][0-2]-[0-3][0-9](T[0-2][0-4]:[05]9:[056]0\.[09]{3}([09]{3})?Z)?",
    fullmatch=True,
)
scalars = (
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats()
    | st.floats(-90, 90)
    | any_text
    | date_like_text
    | st.uuids().map(str)
)
json_values = st.recursive(
    scalars,
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(any_text, children, max_size=3)
    ),
    max_leaves=6,
)
valid_text = st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=40)
valid_instants = st.datetimes().map(lambda time: time.isoformat(timespec="milliseconds") + "Z")


@pytest.fixture
def client(create_client):
    return create_client(geocoder=FixedGeocoder(), rate_limits=RateLimits((), (), ()))


@pytest.mark.parametrize("collection", BASE_RECORDS)
@seeded
@given(data=st.data())
def test_record_with_an_arbitrary_field_is_stored_or_refused(device, collection, data):
    field = data.draw(st.sampled_from(sorted(BASE_RECORDS[collection])))
    record = create_record(collection, **{field: data.draw(scalars | json_values)})

    assert device.push(**{collection: [record]}).status_code in (200, 422)


@seeded
@given(field=st.sampled_from(["pushId", "since", *BASE_RECORDS]), value=json_values)
def test_push_with_an_arbitrary_member_is_stored_or_refused(device, field, value):
    assert device.push(**{field: value}).status_code in (200, 409, 422)


@pytest.mark.parametrize("path", ["/auth/code", "/auth/verify", "/sync/push"])
@seeded
@given(body=st.binary() | json_values.map(json.dumps))
def test_arbitrary_body_is_refused(client, device, path, body):
    assert client.post(path, data=body, headers=device.headers).status_code in (400, 422)


@pytest.mark.parametrize("path", ["/auth/code", "/auth/verify"])
@seeded
@given(email=st.emails() | any_text.map("{}@example.com".format) | json_values)
def test_arbitrary_address_never_fails_the_server(client, path, email):
    assert client.post(path, json={"email": email, "code": "000000"}).status_code < 500


@pytest.mark.parametrize("path", ["/sync/pull", "/geo/search"])
@seeded
@given(
    query=st.dictionaries(
        st.sampled_from(["since", "q", "lang", "lat", "lon"]),
        encodable_text | date_like_text | st.floats(),
    )
)
def test_arbitrary_query_is_answered_or_refused(client, device, path, query):
    assert client.get(path, query_string=query, headers=device.headers).status_code in (200, 422)


@seeded
@given(text=valid_text, lat=st.floats(-90, 90), instant=valid_instants)
def test_arbitrary_valid_values_are_returned_unchanged(device, text, lat, instant):
    tour = create_record("tours", notes=text, tags=[f"#{text}"], createdAt=instant)
    place = create_record("places", lat=lat, arrivedAt=instant, leftAt=None)
    previous_cursor = device.cursor
    device.store(tours=[tour], places=[place])
    device.cursor = previous_cursor

    page = device.pull_page().json

    assert (page["tours"], page["places"]) == ([tour], [place])


@pytest.mark.parametrize(
    "body", ["[" * 100_000, '{"a":' + "1" * 5000 + "}"], ids=["deep nesting", "5,000 digits"]
)
def test_json_beyond_the_parser_limits_gives_400(client, body):
    assert client.post("/auth/code", data=body).status_code == 400
