import pytest

from stomme_server.homes.rate_limit import get_client_key
from tests.support.api import get_error
from tests.support.records import create_record

CONTENT = b"receipt"


@pytest.fixture
def limit_of_two_homes(settings, execute_sql):
    settings.max_new_homes_per_address_per_day = 2
    execute_sql("DELETE FROM home_creations")


def test_deletion_removes_all_rows_and_files(inviter, member, execute_sql, list_stored_files):
    member.push_records([create_record()])
    member.upload_file(CONTENT).raise_for_status()

    response = inviter.delete_home()

    assert response.status_code == 204
    assert list_stored_files() == []
    for table in ("records", "files", "shares"):
        rows = execute_sql(f"SELECT * FROM {table} WHERE home_id = :id", id=inviter.home_id)
        assert rows.all() == []


def test_deletion_keeps_the_same_file_in_another_home(inviter, stranger):
    inviter.upload_file(CONTENT)
    stranger.upload_file(CONTENT)

    inviter.delete_home().raise_for_status()

    assert stranger.download_file(CONTENT).content == CONTENT


@pytest.mark.usefixtures("limit_of_two_homes")
class TestHomesPerAddress:
    def test_home_past_the_limit_is_refused(self, client):
        responses = [client.post("/shares") for _ in range(3)]

        assert [response.status_code for response in responses] == [201, 201, 429]
        assert responses[2].json()["code"] == "too_many_homes"

    def test_deleted_home_still_counts(self, client, inviter, stranger):
        inviter.delete_home()

        assert get_error(client.post("/shares")) == (429, "too_many_homes")

    def test_count_expires_after_a_day(self, client, inviter, stranger, execute_sql):
        execute_sql("UPDATE home_creations SET created_at = now() - interval '1 day'")

        assert client.post("/shares").status_code == 201

    def test_other_addresses_do_not_count(self, client, inviter, stranger, execute_sql):
        execute_sql("UPDATE home_creations SET client_key = '192.0.2.1'")

        assert client.post("/shares").status_code == 201

    def test_invitations_are_not_limited(self, inviter, stranger):
        assert inviter.request_token().status_code == 201


@pytest.mark.parametrize(
    ("address", "expected_key"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_key_identifies_one_subscriber(address, expected_key):
    assert get_client_key(address) == expected_key
