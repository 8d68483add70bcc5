import time

import pytest

from stomme_server.shares.tokens import hash_token
from tests.support.api import get_error
from tests.support.records import create_record

SEVEN_DAYS_SECONDS = 7 * 24 * 3600


def select_fields(members, *names):
    return [tuple(member[name] for name in names) for member in members]


def test_creator_of_a_home_is_its_only_member(inviter):
    members = inviter.list_members()

    assert select_fields(members, "id", "label", "role", "state", "expiresAt") == [
        (inviter.share_id, "Anna", "inviter", "active", None)
    ]


def test_invitation_expires_after_seven_days(inviter):
    expires_at = inviter.request_token().json()["expiresAt"]

    assert expires_at / 1000 == pytest.approx(time.time() + SEVEN_DAYS_SECONDS, abs=600)


def test_member_reads_the_inviters_records(inviter, member):
    record = create_record()

    inviter.push_records([record])

    assert member.pull_records() == [record]


def test_inviter_reads_the_members_records(inviter, member):
    record = create_record()

    member.push_records([record])

    assert inviter.pull_records() == [record]


def test_redemption_can_be_repeated_after_a_lost_response(inviter):
    invitation = inviter.create_invitation()
    invitation.redeem_invitation()

    member = invitation.redeem_invitation()

    assert select_fields(member.list_members(), "state") == [("active",), ("active",)]


def test_repeated_redemption_invalidates_the_previous_token(inviter):
    invitation = inviter.create_invitation()
    first = invitation.redeem_invitation()

    invitation.redeem_invitation()

    assert get_error(first.pull_page()) == (401, "invalid_token")


def test_member_list_shows_roles_states_and_the_caller(inviter, member):
    inviter.create_invitation("Sara")

    members = member.list_members()

    assert select_fields(members, "label", "role", "state", "isCaller") == [
        ("Anna", "inviter", "active", False),
        ("Erik", "member", "active", True),
        ("Sara", "member", "invited", False),
    ]


def test_first_use_of_a_token_replaces_its_expiry_with_a_join_time(inviter):
    member = inviter.create_invitation().redeem_invitation()
    before = inviter.list_members()[1]

    after = member.list_members()[1]

    assert (before["joinedAt"], after["expiresAt"]) == (None, None)
    assert after["createdAt"] <= after["joinedAt"] < before["expiresAt"]


def test_member_can_leave(inviter, member):
    response = member.revoke_share(member.share_id)

    assert response.status_code == 204
    assert select_fields(inviter.list_members(), "label") == [("Anna",)]


def test_revocation_keeps_the_members_records(inviter, member):
    record = create_record()
    member.push_records([record])

    inviter.revoke_share(member.share_id).raise_for_status()

    assert inviter.pull_records() == [record]


def test_inviter_cannot_leave(inviter):
    assert get_error(inviter.revoke_share(inviter.share_id)) == (409, "inviter_cannot_leave")


def test_revoked_share_is_deleted_in_the_background(inviter, member, execute_sql):
    inviter.revoke_share(member.share_id)

    assert execute_sql("SELECT * FROM shares WHERE id = :id", id=member.share_id).all() == []


def test_open_invitations_count_towards_the_member_limit(inviter, settings):
    settings.max_members_per_home = 2
    inviter.create_invitation()

    assert get_error(inviter.request_token()) == (409, "member_limit_reached")


def test_revoked_member_does_not_count_towards_the_member_limit(inviter, member, settings):
    settings.max_members_per_home = 2

    inviter.revoke_share(member.share_id)

    assert inviter.request_token().status_code == 201


def test_database_stores_only_the_hash_of_a_token(inviter, execute_sql):
    row = execute_sql("SELECT * FROM shares WHERE id = :id", id=inviter.share_id).one()

    assert row.token_hash == hash_token(inviter.token)
    assert inviter.token not in str(tuple(row))


@pytest.mark.parametrize("label", ["x" * 201, "a\x00b", "\ud83d", 5, None], ids=ascii)
def test_invalid_label_is_refused(inviter, label):
    assert get_error(inviter.request_token(label)) == (422, "invalid_request")
