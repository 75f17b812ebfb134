"""Record factories, and the cases of record_cases.json, which the app's tests also read.

A case's record is baseRecords[collection] with its overrides applied. An override of the form
{"repeat": value, "count": n} stands for that string or array repeated n times.
"""

import json
from pathlib import Path
from uuid import uuid4

_TABLE = json.loads((Path(__file__).parent.parent / "record_cases.json").read_text("utf-8"))

BASE_RECORDS = _TABLE["baseRecords"]
RECORD_CASES = _TABLE["cases"]
EARLIER_INSTANT = "2020-01-01T00:00:00.000Z"
LATER_INSTANT = "2025-01-01T00:00:00.000Z"


def create_record(collection, **overrides):
    return {**BASE_RECORDS[collection], "id": str(uuid4()), **overrides}


def create_records(collection, count, **overrides):
    return [create_record(collection, **overrides) for _ in range(count)]


def create_batch():
    """Create one record of each collection."""
    return {collection: [create_record(collection)] for collection in BASE_RECORDS}


def build_case_record(case):
    overrides = {
        field: value["repeat"] * value["count"] if isinstance(value, dict) else value
        for field, value in case["overrides"].items()
    }
    return BASE_RECORDS[case["collection"]] | overrides


def get_ids(records):
    return [record["id"] for record in records]
