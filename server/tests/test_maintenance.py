from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from tests.support.clients import COLLECTIONS, request_code
from tests.support.database import count_rows, shift_time
from tests.support.records import EARLIER_INSTANT, create_record
from wendlog.auth.models import sessions, sign_in_codes, users
from wendlog.maintenance import ADVISORY_LOCK_ID, run_maintenance
from wendlog.rate_limits import rate_limit_counters
from wendlog.sync.models import TABLES_BY_COLLECTION


def age_records(engine, days=91):
    for table in TABLES_BY_COLLECTION.values():
        shift_time(engine, table.c.changed_at, -timedelta(days=days))


def create_tour_with_children(*, is_tour_deleted=False, is_place_deleted=False):
    tour = create_record("tours", deleted=is_tour_deleted)
    place = create_record("places", tourId=tour["id"], deleted=is_place_deleted)
    return {
        "tours": [tour],
        "places": [place],
        "waypoints": [create_record("waypoints", tourId=tour["id"], afterPlaceId=place["id"])],
        "diary": [
            create_record("diary", tourId=tour["id"]),
            create_record("diary", tourId=None, placeId=place["id"]),
        ],
    }


def read_all_records(device):
    return {collection: device.read_account(collection) for collection in COLLECTIONS}


def store_expired_tombstone(device, engine):
    device.pull_pages()
    device.store(tours=[create_record("tours", deleted=True)])
    age_records(engine)


@pytest.mark.parametrize("collection", COLLECTIONS)
@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_tombstone_is_purged_90_days_after_its_upload(
    device, engine, collection, age_days, expected_count
):
    tombstone = create_record(collection, deleted=True, updatedAt=EARLIER_INSTANT)
    device.store(**{collection: [tombstone]})
    age_records(engine, age_days)

    run_maintenance(engine)

    assert len(device.read_account(collection)) == expected_count


def test_purged_tour_takes_only_its_own_children(device, engine):
    live_batch = create_tour_with_children()
    device.store(**live_batch)
    device.store(**create_tour_with_children(is_tour_deleted=True))
    age_records(engine)

    run_maintenance(engine)

    assert read_all_records(device) == live_batch


def test_purged_place_takes_its_diary_and_leaves_its_waypoints(device, engine):
    batch = create_tour_with_children(is_place_deleted=True)
    device.store(**batch)
    age_records(engine)

    run_maintenance(engine)

    assert read_all_records(device) == batch | {"places": [], "diary": batch["diary"][:1]}


def test_purge_leaves_the_same_ids_of_another_user(device, create_device, engine):
    other_device, batch = create_device("grace@example.com"), create_tour_with_children()
    other_device.store(**batch)
    store_expired_tombstone(other_device, engine)
    device.store(tours=[batch["tours"][0] | {"deleted": True}])
    age_records(engine)

    run_maintenance(engine)

    assert read_all_records(other_device) == batch


@pytest.mark.parametrize("deletion", ["is_tour_deleted", "is_place_deleted"])
def test_purge_leaves_children_whose_parent_another_user_deleted(
    device, create_device, engine, deletion
):
    # A recent purge exempts this user, so that the tombstone outlasts the other user's purge.
    store_expired_tombstone(device, engine)
    run_maintenance(engine)
    device.pull_pages()
    other_device = create_device("grace@example.com")
    deleted_batch = create_tour_with_children(**{deletion: True})
    live_batch = {
        collection: [record | {"deleted": False} for record in records]
        for collection, records in deleted_batch.items()
    }
    device.store(**deleted_batch)
    other_device.store(**live_batch)
    store_expired_tombstone(other_device, engine)

    run_maintenance(engine)

    assert read_all_records(other_device) == live_batch


def test_purge_leaves_the_tombstones_of_a_user_who_is_not_due(device, create_device, engine):
    store_expired_tombstone(device, engine)
    run_maintenance(engine)
    store_expired_tombstone(device, engine)
    store_expired_tombstone(create_device("grace@example.com"), engine)

    run_maintenance(engine)

    assert len(device.read_account("tours")) == 1


def test_purge_advances_the_cursor_to_purged_through(device, engine):
    store_expired_tombstone(device, engine)
    previous_cursor = device.cursor

    run_maintenance(engine)

    page = device.pull_page().json
    assert page["purgedThrough"] == page["nextSince"] > previous_cursor


def test_user_without_expired_tombstones_keeps_the_cursor(device, engine):
    device.store(**create_tour_with_children())
    age_records(engine)
    previous_cursor = device.cursor

    run_maintenance(engine)

    page = device.pull_page().json
    assert (page["nextSince"], page["purgedThrough"]) == (previous_cursor, None)


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(6, 1), (8, 0)])
def test_user_is_purged_at_most_weekly(device, engine, elapsed_days, expected_count):
    store_expired_tombstone(device, engine)
    run_maintenance(engine)
    store_expired_tombstone(device, engine)
    shift_time(engine, users.c.purged_through, -timedelta(days=elapsed_days))

    run_maintenance(engine)

    assert len(device.read_account("tours")) == expected_count


@pytest.mark.parametrize("table", [sessions, sign_in_codes, rate_limit_counters], ids=str)
@pytest.mark.parametrize(("age_days", "has_rows"), [(0, True), (181, False)])
def test_only_expired_rows_are_removed(client, device, engine, table, age_days, has_rows):
    request_code(client)
    shift_time(engine, table.c.expires_at, -timedelta(days=age_days))

    run_maintenance(engine)

    assert (count_rows(engine, table) > 0) is has_rows


def test_job_is_skipped_while_another_worker_runs_it(device, engine):
    store_expired_tombstone(device, engine)

    with engine.begin() as other_worker:
        other_worker.execute(select(func.pg_advisory_xact_lock(ADVISORY_LOCK_ID)))
        run_maintenance(engine)

    assert len(device.read_account("tours")) == 1


def test_app_schedules_the_job_within_a_day(create_client):
    app = create_client(should_schedule_maintenance=True).application
    (job,) = app.extensions["scheduler"].get_jobs()
    app.extensions["scheduler"].shutdown()

    assert job.func is run_maintenance
    assert job.next_run_time <= datetime.now(UTC) + timedelta(days=1)
