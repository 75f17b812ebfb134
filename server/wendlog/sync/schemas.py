from collections.abc import Iterator

from pydantic import ValidationError

from wendlog.api import create_validation_error, list_field_errors
from wendlog.errors import ApiError, FieldError
from wendlog.schemas import ApiModel, Uuid
from wendlog.sync.fields import Cursor
from wendlog.sync.records import DiaryEntry, Place, Tour, Waypoint

MAX_RECORD_COUNT = 2_000


class RecordBatch(ApiModel):
    tours: list[Tour]
    places: list[Place]
    waypoints: list[Waypoint]
    diary: list[DiaryEntry]


class PullQuery(ApiModel):
    since: Cursor | None = None


class PullResponse(RecordBatch):
    next_since: Cursor
    has_more: bool
    purged_through: Cursor | None


class PushRequest(RecordBatch):
    push_id: Uuid
    since: Cursor


class PushResponse(ApiModel):
    next_since: Cursor


def parse_push_request(body: dict[str, object]) -> PushRequest:
    """Validate body. The 422 lists invalid and duplicate records together."""
    collections = {
        name: records
        for name in RecordBatch.model_fields
        if isinstance(records := body.get(name), list)
    }
    if sum(map(len, collections.values())) > MAX_RECORD_COUNT:
        raise ApiError(413, "payload_too_large", f"A push exceeds {MAX_RECORD_COUNT} records.")

    duplicate_errors = [
        FieldError(path=f"{name}[{index}].id", message="The id occurs earlier in this push")
        for name, records in collections.items()
        for index in _find_duplicate_indexes(records)
    ]
    try:
        push = PushRequest.model_validate(body, by_name=False)
    except ValidationError as error:
        raise create_validation_error(list_field_errors(error) + duplicate_errors) from error
    if duplicate_errors:
        raise create_validation_error(duplicate_errors)
    return push


def _find_duplicate_indexes(records: list[object]) -> Iterator[int]:
    seen_ids: set[str] = set()
    for index, record in enumerate(records):
        if isinstance(record, dict) and isinstance(record_id := record.get("id"), str):
            if record_id in seen_ids:
                yield index
            seen_ids.add(record_id)
