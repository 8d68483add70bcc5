import os

import pytest

from tests.support.records import create_attachment, delete_record, edit_record

CONTENT = b"receipt"


@pytest.fixture
def attachment(inviter):
    """A live attachment record whose file is uploaded."""
    record = create_attachment(CONTENT)
    inviter.push_records([record]).raise_for_status()
    inviter.upload_file(CONTENT).raise_for_status()
    return record


@pytest.fixture
def advance_days(inviter, execute_sql):
    return lambda day_count: execute_sql(
        "UPDATE files SET orphaned_at = orphaned_at - make_interval(days => :day_count) "
        "WHERE home_id = :home_id",
        day_count=day_count,
        home_id=inviter.home_id,
    )


@pytest.mark.parametrize(("day_count", "expected_file_count"), [(6, 1), (7, 0)])
def test_file_is_removed_seven_days_after_its_record_is_deleted(
    inviter, attachment, advance_days, list_stored_files, day_count, expected_file_count
):
    inviter.push_records([delete_record(attachment)])
    advance_days(day_count)

    inviter.push_records([])

    assert len(list_stored_files()) == expected_file_count


def test_file_stays_while_another_record_refers_to_it(inviter, attachment, settings):
    settings.orphaned_file_retention_days = 0

    inviter.push_records([create_attachment(CONTENT), delete_record(attachment)])

    assert inviter.download_file(CONTENT).content == CONTENT


def test_outdated_tombstone_does_not_release_a_file(inviter, attachment, settings):
    settings.orphaned_file_retention_days = 0

    inviter.push_records([delete_record(attachment) | {"updatedAt": 1}])

    assert inviter.download_file(CONTENT).content == CONTENT


def test_restored_record_protects_a_file_past_its_retention(inviter, attachment, advance_days):
    tombstone = delete_record(attachment)
    inviter.push_records([tombstone])
    advance_days(30)

    inviter.push_records([edit_record(tombstone) | {"deletedAt": None}])

    assert inviter.download_file(CONTENT).content == CONTENT


def test_repeated_upload_restarts_the_retention(inviter, attachment, advance_days):
    inviter.push_records([delete_record(attachment)])
    advance_days(30)

    inviter.upload_file(CONTENT)
    inviter.push_records([])

    assert inviter.download_file(CONTENT).content == CONTENT


def test_record_in_another_home_does_not_protect_a_file(attachment, stranger, settings):
    settings.orphaned_file_retention_days = 0
    stranger.upload_file(CONTENT)

    stranger.push_records([])

    assert stranger.download_file(CONTENT).status_code == 404


def test_removed_file_no_longer_counts_towards_the_quota(inviter, attachment, settings):
    settings.orphaned_file_retention_days = 0
    settings.max_files_per_home = 1

    inviter.push_records([delete_record(attachment)])

    assert inviter.upload_file(b"other").status_code == 204


def test_command_removes_only_unreferenced_files(inviter, attachment, settings, run_command):
    settings.orphaned_file_retention_days = 0
    inviter.upload_file(b"unreferenced")

    run_command("clean-up")

    assert inviter.download_file(b"unreferenced").status_code == 404
    assert inviter.download_file(CONTENT).status_code == 200


def test_command_removes_only_old_temporary_files(settings, run_command, list_stored_files):
    directory = settings.attachment_directory / "uploads"
    directory.mkdir(parents=True)
    (directory / "recent").touch()
    (directory / "old").touch()
    os.utime(directory / "old", (0, 0))

    run_command("clean-up")

    assert list_stored_files() == [directory / "recent"]


def test_command_deletes_expired_client_addresses(inviter, execute_sql, run_command):
    execute_sql("UPDATE home_creations SET created_at = now() - interval '1 day'")

    run_command("clean-up")

    assert execute_sql("SELECT * FROM home_creations").all() == []
