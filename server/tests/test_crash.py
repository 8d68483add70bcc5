from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import replace
from queue import Queue

import httpx2

from tests.support.records import create_records
from tests.support.server_process import REQUEST_TIMEOUT_SECONDS, ServerProcess

WRITER_COUNT = 4
BATCH_SIZE = 50
BATCH_COUNT_BEFORE_KILL = 20


def test_killed_server_loses_no_acknowledged_record(database_url, tmp_path, inviter):
    acknowledged = Queue()

    def push_until_killed(device):
        with suppress(httpx2.TransportError):
            while True:
                batch = create_records(BATCH_SIZE)
                device.push_records(batch).raise_for_status()
                acknowledged.put(batch)

    with (
        ThreadPoolExecutor(WRITER_COUNT) as executor,
        ServerProcess(database_url, tmp_path) as server,
    ):
        device = replace(inviter, client=server.client)
        writers = executor.map(push_until_killed, [device] * WRITER_COUNT)
        batches = [
            acknowledged.get(timeout=REQUEST_TIMEOUT_SECONDS)
            for _ in range(BATCH_COUNT_BEFORE_KILL)
        ]

        server.kill()
        list(writers)

    acknowledged_ids = {
        record["id"] for batch in [*batches, *acknowledged.queue] for record in batch
    }
    stored_ids = {record["id"] for record in inviter.pull_records()}
    assert acknowledged_ids <= stored_ids
    assert len(stored_ids) % BATCH_SIZE == 0, "A batch was stored in part."
