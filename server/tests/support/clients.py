import json
import re
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import cache
from threading import Barrier
from uuid import uuid4

from flask.testing import FlaskClient
from jsonschema import Draft202012Validator

from dev.database import SERVER_DIRECTORY

SECRET_KEY = "0123456789abcdef" * 4
COLLECTIONS = ("tours", "places", "waypoints", "diary")
OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))


class ContractClient(FlaskClient):
    """A test client that checks every response of a known route against openapi.json."""

    def open(self, *args, **kwargs):
        response = super().open(*args, **kwargs)
        request = response.request
        operation = OPENAPI_DOCUMENT["paths"].get(request.path, {}).get(request.method.lower())
        if operation:
            description = operation["responses"][str(response.status_code)]
            if "content" in description:
                reference = description["content"][response.mimetype]["schema"]["$ref"]
                _create_validator(reference).validate(response.json)
            else:
                assert response.data == b""
        return response


@cache
def _create_validator(reference):
    return Draft202012Validator({"$ref": reference, "components": OPENAPI_DOCUMENT["components"]})


class RecordingMailer:
    def __init__(self):
        self.messages = []

    def send_message(self, message):
        self.messages.append(message)

    def get_last_code(self):
        return extract_code(self.messages[-1])


@dataclass
class Device:
    """A signed-in client that tracks its cursor."""

    client: FlaskClient
    token: str
    user_id: str
    cursor: str | None = None

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def pull_page(self):
        query = {"since": self.cursor} if self.cursor else {}
        response = self.client.get("/sync/pull", query_string=query, headers=self.headers)
        assert response.status_code == 200
        self.cursor = response.json["nextSince"]
        return response

    def pull_pages(self):
        responses = [self.pull_page()]
        while responses[-1].json["hasMore"]:
            responses.append(self.pull_page())
        return responses

    def pull_records(self, collection):
        return [record for response in self.pull_pages() for record in response.json[collection]]

    def build_push(self, **fields):
        empty_batch = {collection: [] for collection in COLLECTIONS}
        return {"pushId": str(uuid4()), "since": self.cursor, **empty_batch, **fields}

    def push(self, **fields):
        body = self.build_push(**fields)
        response = self.client.post("/sync/push", json=body, headers=self.headers)
        if response.status_code == 200:
            self.cursor = response.json["nextSince"]
        return response

    def store(self, **fields):
        assert self.push(**fields).status_code == 200

    def read_account(self, collection):
        """Return every stored record of collection, leaving this device's cursor unchanged."""
        return Device(self.client, self.token, self.user_id).pull_records(collection)


def extract_code(message):
    return re.search(r"\b[0-9]{6}\b", message.get_body("plain").get_content()).group()


def request_code(client, email="ada@example.com", **options):
    return client.post("/auth/code", json={"email": email}, **options)


def verify_code(client, code, email="ada@example.com"):
    return client.post("/auth/verify", json={"email": email, "code": code})


def sign_in(client, mailer, email):
    request_code(client, email)
    session = verify_code(client, mailer.get_last_code(), email).json
    device = Device(client, session["token"], session["userId"])
    device.pull_pages()
    return device


def get_error_paths(response):
    return [error["path"] for error in response.json["errors"]]


def run_concurrently(functions):
    """Start all functions at the same moment, each in a thread, and return their results."""
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
