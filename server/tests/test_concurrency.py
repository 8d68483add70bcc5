"""Two Uvicorn processes on one database and one attachment directory."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from itertools import cycle

import pytest

from stomme_server.settings import Settings
from tests.support.api import Device
from tests.support.records import create_record, create_records

THREAD_COUNT = 6


@pytest.fixture
def devices(server, second_server):
    """THREAD_COUNT devices with one inviter's token, alternating between the servers."""
    inviter = Device.create_home(server.client)
    return [inviter, replace(inviter, client=second_server.client)] * (THREAD_COUNT // 2)


@pytest.fixture
def executor():
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        yield executor


def push_batches(device):
    # Different sizes make transactions finish in another order than they start.
    batches = [create_records(record_count) for record_count in [1, 150, 2, 40, 1] * 3]
    for batch in batches:
        device.push_records(batch).raise_for_status()
    return [record["id"] for batch in batches for record in batch]


def test_reader_following_the_cursor_gets_each_record_exactly_once(devices, executor):
    writers = [executor.submit(push_batches, device) for device in devices]

    received_ids, cursor, is_finished = [], "", False
    while not is_finished:
        is_finished = all(writer.done() for writer in writers)
        for page in devices[0].pull_pages(cursor):
            received_ids += [record["id"] for record in page["records"]]
            cursor = page["cursor"]

    pushed_ids = [record_id for writer in writers for record_id in writer.result()]
    assert sorted(received_ids) == sorted(pushed_ids)


def test_concurrent_edits_end_at_the_newest_version(devices, executor):
    versions = [create_record(id="a", updatedAt=updated_at) for updated_at in range(30, 0, -1)]

    responses = executor.map(Device.push_records, devices * 5, [[version] for version in versions])

    assert {response.status_code for response in responses} == {200}
    assert devices[0].pull_records() == [versions[0]]


def test_concurrent_redemptions_admit_exactly_one_member(devices, executor):
    invitation = devices[0].create_invitation()

    def join_home(device):
        response = replace(invitation, client=device.client).request_token()
        return (
            response.is_success
            and Device.from_response(device.client, response).pull_page().is_success
        )

    assert sum(executor.map(join_home, devices)) == 1


def test_concurrent_invitations_stop_at_the_member_limit(devices, executor):
    limit = Settings().max_members_per_home

    responses = executor.map(Device.request_token, devices * (limit // THREAD_COUNT + 1))

    assert {response.status_code for response in responses} == {201, 409}
    assert len(devices[0].list_members()) == limit


def test_concurrent_uploads_of_one_file_all_succeed(devices, executor):
    content = b"receipt" * 100_000

    responses = executor.map(lambda device: device.upload_file(content), devices)

    assert {response.status_code for response in responses} == {204}
    assert devices[1].download_file(content).content == content


def test_deletion_during_writes_leaves_nothing(devices, executor, server_directory, execute_sql):
    home_id = devices[0].home_id
    writes = [
        lambda device: device.upload_file(b"receipt"),
        lambda device: device.push_records(create_records(50)),
    ] * THREAD_COUNT
    requests = [*writes, Device.delete_home, *writes]

    responses = executor.map(lambda send, device: send(device), requests, cycle(devices))

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert not (server_directory / "attachments" / home_id).exists()
    assert execute_sql("SELECT id FROM records WHERE home_id = :id", id=home_id).all() == []
