import pytest

from tests.support.clients import COLLECTIONS
from tests.support.records import LATER_INSTANT, create_record


@pytest.fixture
def other_device(create_device):
    return create_device("grace@example.com")


@pytest.mark.parametrize("collection", COLLECTIONS)
class TestRecordOfAnotherUser:
    def test_cannot_be_read(self, device, other_device, collection):
        own_record = create_record(collection)
        device.store(**{collection: [create_record(collection)]})
        other_device.store(**{collection: [own_record]})

        assert other_device.read_account(collection) == [own_record]

    def test_cannot_be_changed_through_its_id(self, device, other_device, collection):
        record = create_record(collection)
        tombstone = record | {"deleted": True, "updatedAt": LATER_INSTANT}
        device.store(**{collection: [record]})

        other_device.store(**{collection: [tombstone]})

        assert device.read_account(collection) == [record]
        assert other_device.read_account(collection) == [tombstone]

    def test_cannot_be_created_by_naming_the_user(self, device, other_device, collection):
        owner = {"userId": device.user_id, "user_id": device.user_id}

        other_device.store(**{collection: [create_record(collection, **owner)]}, **owner)
        # A pull ends at the user's cursor, so move it past the other user's record.
        own_record = create_record(collection)
        device.store(**{collection: [own_record]})

        assert device.read_account(collection) == [own_record]

    def test_survives_account_deletion(self, client, device, other_device, collection):
        record = create_record(collection)
        device.store(**{collection: [record]})
        other_device.store(**{collection: [record]})

        client.delete("/account", headers=other_device.headers)

        assert device.read_account(collection) == [record]
