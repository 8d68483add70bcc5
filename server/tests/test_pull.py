import pytest

from stomme_server.changes.schemas import MAX_BATCH_BYTES, MAX_BATCH_RECORD_COUNT, ChangePage
from tests.support.api import get_error
from tests.support.records import create_record, create_records, edit_record


def test_page_matches_the_declared_response_model(inviter):
    inviter.push_records([create_record()])

    page = ChangePage.model_validate_json(inviter.pull_page().content)

    assert (len(page.records), page.has_more) == (1, False)


def test_cursor_selects_only_later_changes(inviter):
    first, second = create_records(2)
    inviter.push_records([first, second])
    cursor = inviter.pull_page().json()["cursor"]
    edited = edit_record(first, name="Hall")

    inviter.push_records([edited])

    assert inviter.pull_records(cursor) == [edited]


def test_empty_poll_keeps_the_cursor(inviter):
    inviter.push_records([create_record()])
    page = inviter.pull_page().json()

    assert inviter.pull_page(page["cursor"]).json() == page | {"records": []}


@pytest.mark.parametrize(("extra_count", "expected_sizes"), [(0, [1000]), (1, [1000, 1])])
def test_pages_are_limited_by_record_count(inviter, extra_count, expected_sizes):
    inviter.push_records(create_records(MAX_BATCH_RECORD_COUNT))
    inviter.push_records(create_records(extra_count))

    assert [len(page["records"]) for page in inviter.pull_pages()] == expected_sizes


def test_pages_are_limited_by_bytes(inviter):
    records = create_records(300, "entry", {"recognizedText": "x" * 20_000})
    inviter.push_records(records[:150])
    inviter.push_records(records[150:])

    first_page = inviter.pull_page()

    assert len(first_page.content) == pytest.approx(MAX_BATCH_BYTES, rel=0.01)
    assert inviter.pull_records() == records


def test_rotation_changes_the_epoch_of_pull_and_push(inviter, run_command):
    previous_epoch = inviter.pull_page().json()["epoch"]

    run_command("rotate-epochs")

    assert inviter.pull_page().json()["epoch"] == inviter.push_records([]).json()["epoch"]
    assert inviter.pull_page().json()["epoch"] != previous_epoch


def test_cursor_of_a_previous_epoch_starts_from_the_first_record(inviter, run_command):
    records = create_records(2)
    inviter.push_records(records)
    cursor = inviter.pull_page().json()["cursor"]

    run_command("rotate-epochs")

    assert inviter.pull_records(cursor) == records


def test_cursor_ahead_of_the_home_starts_from_the_first_record(inviter):
    records = create_records(2)
    inviter.push_records(records)
    cursor = inviter.pull_page().json()["cursor"]

    assert inviter.pull_records(cursor + "0") == records


@pytest.mark.parametrize(
    "cursor", ["x", "0" * 32 + ".", "0" * 32 + ".-1", "0" * 32 + "." + "9" * 19]
)
def test_malformed_cursor_is_refused(inviter, cursor):
    assert get_error(inviter.pull_page(cursor)) == (422, "invalid_request")
