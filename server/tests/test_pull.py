import re
from collections import Counter
from functools import partial

import pytest
from sqlalchemy import event

from tests.support.clients import COLLECTIONS, get_error_paths, run_concurrently
from tests.support.records import (
    EARLIER_INSTANT,
    LATER_INSTANT,
    create_record,
    create_records,
    get_ids,
)
from wendlog.services import EXTENSION_NAME


def list_page_ids(response):
    return [record["id"] for name in COLLECTIONS for record in response.json[name]]


def test_first_pull_of_a_new_account_returns_a_cursor(device):
    assert re.fullmatch(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{6}Z", device.cursor)


def test_record_with_an_old_updated_at_is_delivered(create_device):
    phone, tablet = create_device(), create_device()
    tour = create_record("tours", updatedAt=EARLIER_INSTANT)

    phone.store(tours=[tour])

    assert tablet.pull_records("tours") == [tour]


def test_paging_delivers_each_row_once(create_device):
    phone, tablet = create_device(), create_device()
    expected_ids = []
    for _ in range(3):
        counts = {"tours": 20, "places": 130, "waypoints": 1200, "diary": 50}
        batch = {name: create_records(name, count) for name, count in counts.items()}
        phone.store(**batch)
        expected_ids += [record["id"] for records in batch.values() for record in records]

    pages = [list_page_ids(response) for response in tablet.pull_pages()]

    assert [len(page) for page in pages] == [2000, 2000, 200]
    assert Counter(record_id for page in pages for record_id in page) == Counter(expected_ids)


def test_exactly_full_page_is_the_last(create_device):
    phone, tablet = create_device(), create_device()
    phone.store(waypoints=create_records("waypoints", 2000))

    assert tablet.pull_page().json["hasMore"] is False


@pytest.mark.parametrize("character", ["n", "\x01"], ids=["plain", "escaped"])
def test_pages_stay_under_8_mb(create_device, character):
    phone, tablet = create_device(), create_device()
    tours = create_records("tours", 90, notes=character * 100_000)
    for offset in range(0, len(tours), 10):
        phone.store(tours=tours[offset : offset + 10])

    responses = tablet.pull_pages()

    assert max(len(response.data) for response in responses) <= 8_000_000
    assert [tour for response in responses for tour in response.json["tours"]] == tours


def test_row_edited_between_pages_arrives_again(create_device):
    phone, tablet = create_device(), create_device()
    tour = create_record("tours")
    phone.store(tours=[tour])
    phone.store(waypoints=create_records("waypoints", 2000))
    tablet.pull_page()
    edited_tour = tour | {"name": "Edited", "updatedAt": LATER_INSTANT}

    phone.store(tours=[edited_tour])

    assert tablet.pull_records("tours") == [edited_tour]


def test_poller_beside_concurrent_writers_misses_no_row(create_device):
    poller, *writers = [create_device() for _ in range(5)]
    places_by_writer = [create_records("places", 50) for _ in writers]
    finished_writers = []

    def write_places(writer, places):
        try:
            for place in places:
                while (status := writer.push(places=[place]).status_code) == 409:
                    writer.pull_pages()
                assert status == 200
        finally:
            finished_writers.append(writer)

    def poll_places():
        places = []
        while len(finished_writers) < len(writers):
            places += poller.pull_records("places")
        return places + poller.pull_records("places")

    write_functions = [
        partial(write_places, writer, places)
        for writer, places in zip(writers, places_by_writer, strict=True)
    ]
    pulled_places, *_ = run_concurrently([poll_places, *write_functions])

    expected_ids = [place["id"] for places in places_by_writer for place in places]
    assert Counter(get_ids(pulled_places)) == Counter(expected_ids)


def test_empty_pull_runs_one_statement(client, device):
    device.store(tours=[create_record("tours")])
    statements = []
    engine = client.application.extensions[EXTENSION_NAME].engine
    event.listen(engine, "before_cursor_execute", lambda *arguments: statements.append(arguments))

    device.pull_page()

    assert len(statements) == 1


def test_cursor_ahead_of_the_server_is_reset_to_the_latest(device):
    latest_cursor, device.cursor = device.cursor, "9999-12-31T23:59:59.999999Z"

    assert device.pull_page().json["nextSince"] == latest_cursor


@pytest.mark.parametrize("since", ["", "yesterday", "0000-01-01T00:00:00.000000Z"])
def test_invalid_cursor_gives_422(client, device, since):
    response = client.get("/sync/pull", query_string={"since": since}, headers=device.headers)

    assert (response.status_code, get_error_paths(response)) == (422, ["since"])
