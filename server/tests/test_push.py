from itertools import permutations

import pytest

from stomme_server.changes.schemas import MAX_BATCH_BYTES, MAX_BATCH_RECORD_COUNT
from tests.support.api import get_error, get_statuses
from tests.support.records import create_record, create_records, delete_record, edit_record

LOW_CHANGE_ID = "9fffffff-0000-4000-8000-000000000000"
HIGH_CHANGE_ID = "a0000000-0000-4000-8000-000000000000"


def test_newer_version_replaces_the_stored_one(inviter):
    original = create_record()
    edited = edit_record(original, amount=-500)
    inviter.push_records([original])

    response = inviter.push_records([edited])

    assert get_statuses(response) == ["applied"]
    assert inviter.pull_records() == [edited]


def test_older_version_does_not_undo_a_deletion(inviter):
    original = create_record()
    tombstone = delete_record(original)
    inviter.push_records([tombstone])

    response = inviter.push_records([original])

    assert get_statuses(response) == ["unchanged"]
    assert inviter.pull_records() == [tombstone]


@pytest.mark.parametrize("order", list(permutations(range(3))), ids=str)
@pytest.mark.parametrize("batch_size", [1, 3])
def test_highest_time_and_then_change_id_wins_in_any_order(inviter, order, batch_size):
    versions = [
        create_record(id="a", updatedAt=1, changeId=HIGH_CHANGE_ID),
        create_record(id="a", updatedAt=2, changeId=LOW_CHANGE_ID),
        create_record(id="a", updatedAt=2, changeId=HIGH_CHANGE_ID),
    ]
    records = [versions[index] for index in order]

    for start in range(0, len(records), batch_size):
        inviter.push_records(records[start : start + batch_size])

    assert inviter.pull_records() == [versions[2]]


def test_repeated_batch_gives_readers_nothing_new(inviter):
    records = create_records(2)
    inviter.push_records(records)
    cursor = inviter.pull_page().json()["cursor"]

    response = inviter.push_records(records)

    assert get_statuses(response) == ["unchanged", "unchanged"]
    assert inviter.pull_records(cursor) == []


def test_records_of_different_types_can_have_the_same_id(inviter):
    records = [create_record("room", id="a"), create_record("company", id="a")]

    inviter.push_records(records)

    assert inviter.pull_records() == records


def test_rejected_records_do_not_block_the_rest(inviter):
    first, last = create_records(2)
    newer_schema = {"type": "insurance", "schemaVersion": 2}
    home_tombstone = delete_record(create_record("home"))

    response = inviter.push_records([first, None, newer_schema, home_tombstone, last])

    assert get_statuses(response) == [
        "applied",
        "invalid_record",
        "unsupported_schema_version",
        "home_tombstone",
        "applied",
    ]
    assert inviter.pull_records() == [first, last]


def test_empty_batch_succeeds(inviter):
    assert get_statuses(inviter.push_records([])) == []


def test_batch_past_the_record_limit_stores_nothing(inviter):
    response = inviter.push_records(create_records(MAX_BATCH_RECORD_COUNT + 1))

    assert get_error(response) == (413, "too_many_records")
    assert inviter.pull_records() == []


def test_batch_at_the_byte_limit_is_accepted(inviter):
    body = b'{"records":[]}'.ljust(MAX_BATCH_BYTES)

    assert inviter.send_json(inviter.changes_path, body).status_code == 200


@pytest.mark.parametrize("is_chunked", [False, True])
def test_batch_past_the_byte_limit_is_refused(inviter, is_chunked):
    body = b'{"records":[]}'.ljust(MAX_BATCH_BYTES + 1)

    response = inviter.send_json(inviter.changes_path, iter([body]) if is_chunked else body)

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        pytest.param(b"", (422, "invalid_request"), id="empty"),
        pytest.param(b'{"records":[', (422, "invalid_request"), id="truncated"),
        pytest.param(b'{"records":{}}', (422, "invalid_request"), id="no list"),
        pytest.param(rb'{"records":[],"\ud83d":1}', (422, "invalid_request"), id="surrogate key"),
        pytest.param(b'{"records":["\xff"]}', (400, "malformed_body"), id="invalid UTF-8"),
        pytest.param(b"[" * 100_000, (400, "malformed_body"), id="deep nesting"),
        pytest.param(b"9" * 100_000, (400, "malformed_body"), id="long integer"),
    ],
)
def test_unusable_body_is_refused(inviter, body, expected_error):
    assert get_error(inviter.send_json(inviter.changes_path, body)) == expected_error


def test_batch_past_the_record_quota_stores_nothing(inviter, settings):
    settings.max_records_per_home = 2
    stored = create_record()
    inviter.push_records([stored])

    response = inviter.push_records(create_records(2))

    assert get_error(response) == (409, "record_quota_exceeded")
    assert inviter.pull_records() == [stored]


def test_edit_past_the_byte_quota_is_refused(inviter, settings):
    settings.max_record_bytes_per_home = 2000
    record = create_record()
    inviter.push_records([record]).raise_for_status()

    response = inviter.push_records([edit_record(record, description="x" * 2000)])

    assert get_error(response) == (409, "record_quota_exceeded")


def test_home_past_its_quotas_accepts_an_edit_that_does_not_grow_it(inviter, settings):
    records = create_records(2)
    inviter.push_records(records)
    settings.max_records_per_home = settings.max_record_bytes_per_home = 1

    response = inviter.push_records([edit_record(records[0], name="")])

    assert get_statuses(response) == ["applied"]


def test_byte_quota_counts_bytes_and_not_characters(inviter, settings):
    settings.max_record_bytes_per_home = 2000

    response = inviter.push_records([create_record(data={"description": "å" * 1000})])

    assert get_error(response) == (409, "record_quota_exceeded")


def test_replaced_versions_do_not_count_towards_the_quotas(inviter, settings):
    settings.max_records_per_home = 2
    settings.max_record_bytes_per_home = 1000
    for updated_at in range(10):
        inviter.push_records([create_record("room", id="a", updatedAt=updated_at)])

    response = inviter.push_records([create_record("room")])

    assert get_statuses(response) == ["applied"]
