"""Behavior that only a real socket and a real process show."""

import json
from contextlib import closing
from http.client import HTTPConnection

import httpx2
import pytest

from tests.support.api import Device, get_error, hash_content
from tests.support.records import create_record
from tests.support.server_process import REQUEST_TIMEOUT_SECONDS

CONTENT = b"receipt" * 300_000
FILE_PATH = f"/attachments/{hash_content(CONTENT)}"
UPLOAD = httpx2.Request("PUT", FILE_PATH, files={"file": ("receipt.jpg", CONTENT)})


@pytest.fixture
def inviter(server):
    return Device.create_home(server.client)


@pytest.fixture
def connection(server):
    with closing(HTTPConnection(*server.address, timeout=REQUEST_TIMEOUT_SECONDS)) as connection:
        yield connection


def send_headers(connection, method, path, token, content_length):
    connection.putrequest(method, path)
    connection.putheader("Authorization", f"Bearer {token}")
    connection.putheader("Content-Type", UPLOAD.headers["Content-Type"])
    connection.putheader("Content-Length", content_length)
    connection.endheaders()


def read_error(connection):
    response = connection.getresponse()
    return response.status, json.load(response)["code"]


@pytest.mark.parametrize(("method", "path"), [("PUT", FILE_PATH), ("POST", "/homes/{}/changes")])
class TestRefusalBeforeTheBody:
    def test_invalid_token(self, connection, inviter, method, path):
        send_headers(connection, method, path.format(inviter.home_id), "unknown", 1000)

        assert read_error(connection) == (401, "invalid_token")

    def test_oversized_content_length(self, connection, inviter, method, path):
        send_headers(connection, method, path.format(inviter.home_id), inviter.token, 10**9)

        assert read_error(connection) == (413, "payload_too_large")


def test_interrupted_upload_leaves_nothing(connection, inviter, server_directory):
    body = UPLOAD.read()
    send_headers(connection, "PUT", FILE_PATH, inviter.token, len(body))
    connection.send(body[: len(body) // 2])

    connection.close()

    assert get_error(inviter.download_file(CONTENT)) == (404, "not_found")
    assert list(server_directory.glob("attachments/uploads/*")) == []


def test_token_revoked_during_an_upload_is_refused(connection, inviter):
    member, body = inviter.add_member(), UPLOAD.read()
    send_headers(connection, "PUT", FILE_PATH, member.token, len(body))
    connection.send(body[:-100])

    inviter.revoke_share(member.share_id).raise_for_status()
    connection.send(body[-100:])

    assert read_error(connection) == (401, "invalid_token")


def test_log_has_no_tokens_or_ledger_content(server, inviter):
    invitation = inviter.create_invitation("private label")
    member = invitation.redeem_invitation()
    member.push_records([create_record(data={"description": "private text"})])
    member.push_records([create_record(data={"amount": "private amount"})])
    member.upload_file(b"private file", file_name="private.jpg")

    log = server.log_path.read_text()

    assert member.changes_path in log
    for secret in (inviter.token, invitation.token, member.token, "private"):
        assert secret not in log


@pytest.mark.parametrize(
    ("method", "path", "expected_error"),
    [("GET", "/unknown", (404, "not_found")), ("PUT", "/health", (405, "method_not_allowed"))],
)
def test_routing_error_has_a_code(server, method, path, expected_error):
    assert get_error(server.client.request(method, path)) == expected_error
