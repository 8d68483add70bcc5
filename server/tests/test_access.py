"""Every route that needs a token, against every kind of token that must not open it."""

from dataclasses import replace
from uuid import uuid4

import pytest

from tests.support.api import Device, get_error
from tests.support.records import create_record

CONTENT = b"receipt"

HOME_REQUESTS = {
    "pull": Device.pull_page,
    "push": lambda device: device.push_records([create_record()]),
    "delete_home": Device.delete_home,
}
REQUESTS = HOME_REQUESTS | {
    "upload": lambda device: device.upload_file(CONTENT),
    "download": lambda device: device.download_file(CONTENT),
    "list_members": lambda device: device.send_request("GET", "/shares"),
    "revoke": lambda device: device.revoke_share(device.share_id),
    "request_token": Device.request_token,
}


@pytest.fixture
def unknown_token(inviter):
    return replace(inviter, token="unknown")


@pytest.fixture
def revoked_member(inviter, member):
    inviter.revoke_share(member.share_id).raise_for_status()
    return member


@pytest.fixture
def member_revoked_before_cleanup(member, execute_sql):
    execute_sql("UPDATE shares SET revoked_at = now() WHERE id = :id", id=member.share_id)
    return member


@pytest.fixture
def used_invitation(inviter):
    invitation = inviter.create_invitation()
    invitation.redeem_invitation().list_members()
    return invitation


@pytest.fixture
def expired_invitation(inviter, execute_sql):
    invitation = inviter.create_invitation()
    execute_sql("UPDATE shares SET expires_at = now() WHERE id = :id", id=invitation.share_id)
    return invitation


@pytest.fixture
def revoked_invitation(inviter):
    invitation = inviter.create_invitation()
    inviter.revoke_share(invitation.share_id).raise_for_status()
    return invitation


@pytest.fixture
def member_of_deleted_home(inviter, member):
    inviter.delete_home().raise_for_status()
    return member


@pytest.mark.parametrize(
    "device_fixture",
    [
        "unknown_token",
        "revoked_member",
        "member_revoked_before_cleanup",
        "used_invitation",
        "expired_invitation",
        "revoked_invitation",
        "member_of_deleted_home",
    ],
)
def test_invalid_token_gets_401_on_every_route(request, device_fixture):
    device = request.getfixturevalue(device_fixture)

    errors = {name: get_error(send(device)) for name, send in REQUESTS.items()}

    assert errors == dict.fromkeys(REQUESTS, (401, "invalid_token"))


@pytest.mark.parametrize("name", [name for name in REQUESTS if name != "request_token"])
def test_open_invitation_gives_no_access_to_the_home(inviter, name):
    response = REQUESTS[name](inviter.create_invitation())

    assert get_error(response) == (401, "invalid_token")


def test_every_route_but_two_requires_an_authorization_header(client):
    paths = client.app.openapi()["paths"]

    public_routes = [
        (method, path)
        for path, operations in paths.items()
        for method in operations
        if client.request(method, path.format(id=uuid4())).status_code != 401
    ]

    assert public_routes == [("post", "/shares"), ("get", "/health")]


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer x", "Basic eDp5", "x", b"Bearer \xff"])
def test_unusable_authorization_header_creates_no_home(client, header):
    response = client.post("/shares", headers={"Authorization": header})

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("name", HOME_REQUESTS)
def test_token_of_another_home_gets_403(inviter, stranger, name):
    response = HOME_REQUESTS[name](replace(stranger, home_id=inviter.home_id))

    assert get_error(response) == (403, "wrong_home")
    assert inviter.pull_records() == []


def test_refusal_does_not_reveal_whether_a_home_exists(inviter, stranger):
    existing = replace(stranger, home_id=inviter.home_id).pull_page()
    missing = replace(stranger, home_id=str(uuid4())).pull_page()

    assert (existing.status_code, existing.json()) == (missing.status_code, missing.json())


def test_equal_record_ids_in_two_homes_are_separate_records(inviter, stranger):
    own, other = create_record("home"), create_record("home", updatedAt=1)

    inviter.push_records([own])
    stranger.push_records([other])

    assert (inviter.pull_records(), stranger.pull_records()) == ([own], [other])


def test_file_of_another_home_is_not_found(inviter, stranger):
    inviter.upload_file(CONTENT).raise_for_status()

    assert get_error(stranger.download_file(CONTENT)) == (404, "not_found")


def test_share_of_another_home_cannot_be_revoked(member, stranger):
    response = stranger.revoke_share(member.share_id)

    assert get_error(response) == (404, "not_found")
    assert member.pull_page().status_code == 200


def test_member_cannot_invite(member):
    assert get_error(member.request_token()) == (409, "inviter_required")


def test_member_cannot_delete_the_home(inviter, member):
    assert get_error(member.delete_home()) == (409, "inviter_required")
    assert inviter.pull_page().status_code == 200


def test_member_cannot_revoke_anyone_else(inviter, member):
    others = [inviter, inviter.add_member()]

    errors = [get_error(member.revoke_share(other.share_id)) for other in others]

    assert errors == [(409, "inviter_required")] * 2
    assert len(inviter.list_members()) == 3
