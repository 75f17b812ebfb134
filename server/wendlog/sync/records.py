"""The four synced record types."""

from typing import Annotated, Literal

from pydantic import Field, ValidationInfo, field_validator

from wendlog.schemas import ApiModel, Latitude, Longitude, Uuid
from wendlog.sync.fields import Color, Date, DiaryText, Instant, Int32, Name, Notes, Symbol, Tag


class Record(ApiModel):
    id: Uuid
    updated_at: Instant
    deleted: bool


class Tour(Record):
    name: Name
    type: Literal["car", "hike", "bike", "train", "flight", "boat", "other"]
    start_date: Date | None
    end_date: Date | None
    color: Color
    symbol: Symbol
    tags: Annotated[list[Tag], Field(max_length=50)]
    notes: Notes
    created_at: Instant

    @field_validator("end_date")
    @classmethod
    def check_date_order(cls, end_date: str | None, info: ValidationInfo) -> str | None:
        start_date = info.data.get("start_date")
        if start_date and end_date and end_date < start_date:
            raise ValueError("endDate must not be before startDate")
        return end_date


class Place(Record):
    tour_id: Uuid
    order: Int32
    name: Name
    kind: Literal["overnight", "sight", "restaurant", "fuel", "start", "end", "stop", "other"]
    symbol: Symbol
    color: Color | None
    lat: Latitude
    lon: Longitude
    arrived_at: Instant | None
    left_at: Instant | None
    notes: Notes

    @field_validator("left_at")
    @classmethod
    def check_time_order(cls, left_at: str | None, info: ValidationInfo) -> str | None:
        arrived_at = info.data.get("arrived_at")
        if arrived_at and left_at and left_at < arrived_at:
            raise ValueError("leftAt must not be before arrivedAt")
        return left_at


class Waypoint(Record):
    tour_id: Uuid
    after_place_id: Uuid | None
    seq: Int32
    lat: Latitude
    lon: Longitude
    recorded_at: Instant
    hidden: bool


class DiaryEntry(Record):
    # place_id precedes tour_id because a field validator sees only the earlier fields.
    place_id: Uuid | None
    tour_id: Uuid | None
    date: Date
    text: DiaryText

    @field_validator("tour_id")
    @classmethod
    def check_single_owner(cls, tour_id: str | None, info: ValidationInfo) -> str | None:
        if "place_id" in info.data and (tour_id is None) == (info.data["place_id"] is None):
            raise ValueError("Exactly one of tourId and placeId must be set")
        return tour_id
