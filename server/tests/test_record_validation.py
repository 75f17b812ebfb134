import math

import pytest

from tests.support.clients import get_error_paths
from tests.support.records import BASE_RECORDS, RECORD_CASES, build_case_record, create_record

VALID_CASES = [case for case in RECORD_CASES if case["errorField"] is None]
INVALID_CASES = [case for case in RECORD_CASES if case["errorField"] is not None]


@pytest.mark.parametrize("case", VALID_CASES, ids=lambda case: case["name"])
def test_valid_record_is_returned_unchanged(device, case):
    record = build_case_record(case)

    device.store(**{case["collection"]: [record]})

    assert device.read_account(case["collection"]) == [record]


@pytest.mark.parametrize("case", INVALID_CASES, ids=lambda case: case["name"])
def test_invalid_record_is_refused_by_path(device, case):
    response = device.push(**{case["collection"]: [build_case_record(case)]})

    assert response.status_code == 422
    assert get_error_paths(response) == [f"{case['collection']}[0].{case['errorField']}"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "C232AB00-9414-11EC-B3C8-9F6BDECED846"),
        ("color", "#F00"),
        ("updatedAt", "2024-07-09T20:30:00.000+02:00"),
        ("updatedAt", "2024-07-09T18:30:00Z"),
        ("updatedAt", "2024-07-09T18:30:00.123456Z"),
        ("updatedAt", "2016-12-31T23:59:60.000Z"),
        ("name", "a\0b"),
        ("name", "a\ud83d"),
        ("notes", "\0"),
        ("notes", "\udc00"),
        ("lat", math.nan),
        ("lon", math.inf),
        ("lon", 10**400),
    ],
    ids=lambda value: ascii(value)[:40],
)
def test_value_that_the_app_never_stores_is_refused(device, field, value):
    response = device.push(places=[create_record("places", **{field: value})])

    assert (response.status_code, get_error_paths(response)) == (422, [f"places[0].{field}"])


@pytest.mark.parametrize("collection", BASE_RECORDS)
def test_every_field_is_required(device, collection):
    response = device.push(**{collection: [{}]})

    expected_paths = {f"{collection}[0].{field}" for field in BASE_RECORDS[collection]}
    assert set(get_error_paths(response)) == expected_paths


@pytest.mark.parametrize("name", ["\x1f", "\x85"])
def test_name_that_only_python_considers_blank_is_accepted(device, name):
    assert device.push(tours=[create_record("tours", name=name)]).status_code == 200
