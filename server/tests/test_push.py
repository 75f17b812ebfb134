from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from tests.support.clients import get_error_paths, run_concurrently
from tests.support.database import shift_time
from tests.support.records import (
    BASE_RECORDS,
    EARLIER_INSTANT,
    LATER_INSTANT,
    create_batch,
    create_record,
    create_records,
)
from wendlog.api import MAX_BODY_BYTES
from wendlog.auth.models import users


def test_pushed_records_reach_another_device(create_device):
    phone, tablet = create_device(), create_device()
    batch = create_batch()

    phone.store(**batch)

    expected_page = batch | {"nextSince": phone.cursor, "hasMore": False, "purgedThrough": None}
    assert tablet.pull_page().json == expected_page


def test_device_does_not_pull_its_own_push(device):
    device.store(tours=[create_record("tours")])

    assert device.pull_records("tours") == []


@pytest.mark.parametrize(
    ("updated_at", "expected_name"),
    [
        (LATER_INSTANT, "Second"),
        (BASE_RECORDS["tours"]["updatedAt"], "First"),
        (EARLIER_INSTANT, "First"),
    ],
)
def test_row_is_replaced_only_by_a_later_updated_at(device, updated_at, expected_name):
    tour = create_record("tours", name="First")
    device.store(tours=[tour])

    device.store(tours=[tour | {"name": "Second", "updatedAt": updated_at}])

    assert [record["name"] for record in device.read_account("tours")] == [expected_name]


def test_stale_cursor_gives_409_and_stores_nothing(create_device):
    phone, tablet = create_device(), create_device()
    phone.store(tours=[create_record("tours")])

    response = tablet.push(places=[create_record("places")])

    assert (response.status_code, response.json["code"]) == (409, "stale_cursor")
    assert phone.read_account("places") == []


def test_one_of_parallel_pushes_from_the_same_cursor_wins(create_device):
    devices = [create_device() for _ in range(4)]

    responses = run_concurrently([partial(device.push, **create_batch()) for device in devices])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_repeated_push_gets_its_original_response_after_other_changes(create_device):
    phone = create_device()
    body = phone.build_push(tours=[create_record("tours")])
    original_response = phone.push(**body)
    create_device().store(places=[create_record("places")])

    response = phone.push(**body)

    assert (response.status_code, response.json) == (200, original_response.json)


def test_repeat_that_overlaps_the_original_gets_the_same_response(device):
    body = device.build_push(waypoints=create_records("waypoints", 200))

    responses = run_concurrently([partial(device.push, **body)] * 4)

    assert {(response.status_code, response.text) for response in responses} == {
        (200, responses[0].text)
    }


def test_push_id_is_scoped_to_its_session(create_device):
    phone, tablet = create_device(), create_device()
    push_id = str(uuid4())
    phone.store(pushId=push_id, tours=[create_record("tours")])

    assert tablet.push(pushId=push_id, tours=[create_record("tours")]).status_code == 409


def test_empty_push_keeps_the_cursor(device):
    cursor = device.cursor

    assert device.push().json == {"nextSince": cursor}


def test_cursor_advances_after_the_clock_is_set_back(device, engine):
    shift_time(engine, users.c.last_changed_at, timedelta(hours=1))
    cursor = device.pull_page().json["nextSince"]

    device.store(tours=[create_record("tours")])

    assert device.cursor > cursor


def test_422_lists_every_invalid_record(device):
    tour = create_record("tours")
    places = [create_record("places"), create_record("places", lat=200), "place"]

    response = device.push(tours=[tour, tour], places=places)

    assert sorted(get_error_paths(response)) == ["places[1].lat", "places[2]", "tours[1].id"]


def test_422_stores_nothing(device):
    device.push(tours=[create_record("tours")], places=[create_record("places", lat=200)])

    assert device.read_account("tours") == []


def test_duplicate_id_gives_422(device):
    response = device.push(tours=[create_record("tours")] * 2)

    assert (response.status_code, get_error_paths(response)) == (422, ["tours[1].id"])


def test_more_than_2000_records_give_413(device):
    response = device.push(
        tours=[create_record("tours")], waypoints=create_records("waypoints", 2000)
    )

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_BODY_BYTES, 422), (MAX_BODY_BYTES + 100, 413)]
)
def test_chunked_body_is_limited_to_8_mib(device, byte_count, expected_status):
    response = device.client.post(
        "/sync/push",
        data=b"{}".rjust(byte_count),
        headers=device.headers | {"Transfer-Encoding": "chunked"},
        # gunicorn sets this key, having decoded the chunks.
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.status_code == expected_status


def test_body_over_8_mib_gives_413(device):
    response = device.push(tours=create_records("tours", 84, notes="n" * 100_000))

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")
