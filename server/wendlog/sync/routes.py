from datetime import datetime

from flask import Blueprint, Response

from wendlog.api import Operation, create_json_response, parse_query, read_json_object
from wendlog.auth.sessions import authenticate_request
from wendlog.services import get_services
from wendlog.sync.cursors import format_cursor
from wendlog.sync.pull import FIRST_CURSOR, read_page_json
from wendlog.sync.push import apply_push
from wendlog.sync.schemas import (
    PullQuery,
    PullResponse,
    PushRequest,
    PushResponse,
    parse_push_request,
)

blueprint = Blueprint("sync", __name__)


@blueprint.get("/sync/pull")
@Operation(query=PullQuery, response=PullResponse, is_authenticated=True)
def pull_changes() -> Response:
    """Return one page of the records that changed after the cursor since."""
    session = authenticate_request()
    query = parse_query(PullQuery)
    since = datetime.fromisoformat(query.since) if query.since else FIRST_CURSOR
    page_json = read_page_json(get_services().engine, session, since)
    return Response(page_json, mimetype="application/json")


@blueprint.post("/sync/push")
@Operation(body=PushRequest, response=PushResponse, is_authenticated=True, error_statuses=(409,))
def push_changes() -> Response:
    """Store changed records, all or none. A repeated pushId gets the original response."""
    session = authenticate_request()
    push = parse_push_request(read_json_object())
    with get_services().engine.begin() as connection:
        cursor = apply_push(connection, session, push)
    return create_json_response(PushResponse(next_since=format_cursor(cursor)))
