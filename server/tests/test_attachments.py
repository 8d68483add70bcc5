import pytest

from stomme_server.schemas import MAX_FILE_BYTES
from tests.support.api import get_error, hash_content

CONTENT = b"<script>receipt</script>"
PATH = f"/attachments/{hash_content(CONTENT)}"


@pytest.mark.parametrize("byte_count", [0, 100, MAX_FILE_BYTES])
def test_member_downloads_what_the_inviter_uploaded(inviter, member, byte_count):
    content = b"x" * byte_count

    inviter.upload_file(content).raise_for_status()

    assert member.download_file(content).content == content


def test_download_has_a_fixed_safe_content_type(member):
    member.upload_file(CONTENT, file_name="receipt.html")

    headers = member.download_file(CONTENT).headers

    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"] == "attachment"
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_file_is_stored_under_its_hash_and_not_its_name(inviter, settings, list_stored_files):
    inviter.upload_file(CONTENT, file_name="../receipt.jpg")

    expected_path = settings.attachment_directory / inviter.home_id / hash_content(CONTENT)
    assert list_stored_files() == [expected_path]


def test_upload_with_the_wrong_hash_leaves_nothing(inviter, list_stored_files):
    response = inviter.upload_file(b"other", sha256=hash_content(CONTENT))

    assert get_error(response) == (422, "checksum_mismatch")
    assert list_stored_files() == []


def test_stored_file_cannot_be_overwritten(inviter):
    inviter.upload_file(CONTENT)

    inviter.upload_file(b"other", sha256=hash_content(CONTENT))

    assert inviter.download_file(CONTENT).content == CONTENT


def test_repeated_upload_succeeds_in_a_full_home(inviter, settings):
    settings.max_files_per_home = 1
    inviter.upload_file(CONTENT)

    assert inviter.upload_file(CONTENT).status_code == 204


def test_repeated_upload_restores_a_file_that_is_missing_on_disk(inviter, list_stored_files):
    inviter.upload_file(CONTENT)
    list_stored_files()[0].unlink()

    inviter.upload_file(CONTENT)

    assert inviter.download_file(CONTENT).content == CONTENT


def test_file_without_a_row_is_not_found(inviter, execute_sql):
    inviter.upload_file(CONTENT)

    execute_sql("DELETE FROM files WHERE home_id = :id", id=inviter.home_id)

    assert get_error(inviter.download_file(CONTENT)) == (404, "not_found")


def test_file_past_the_size_limit_is_refused(inviter):
    response = inviter.upload_file(b"x" * (MAX_FILE_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("setting", "limit"), [("max_files_per_home", 1), ("max_file_bytes_per_home", len(CONTENT))]
)
def test_file_past_a_quota_leaves_nothing(inviter, settings, list_stored_files, setting, limit):
    setattr(settings, setting, limit)
    inviter.upload_file(CONTENT).raise_for_status()

    response = inviter.upload_file(b"x")

    assert get_error(response) == (409, "file_quota_exceeded")
    assert len(list_stored_files()) == 1


@pytest.mark.parametrize("file_id", ["receipt.jpg", "%2E%2E", "A" * 64, "a" * 64 + "%0A"])
def test_id_that_is_not_a_sha256_is_refused(inviter, file_id):
    response = inviter.send_request("GET", f"/attachments/{file_id}")

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("content_type", "expected_error"),
    [
        ("image/jpeg", (422, "invalid_request")),
        ("multipart/form-data", (400, "malformed_body")),
        ("multipart/form-data; boundary=x", (400, "malformed_body")),
    ],
)
def test_body_that_is_not_multipart_is_refused(inviter, content_type, expected_error):
    response = inviter.send_request("PUT", PATH, {"Content-Type": content_type}, content=CONTENT)

    assert get_error(response) == expected_error


@pytest.mark.parametrize(
    ("byte_range", "expected_status"), [("bytes=0-3", 206), ("bytes=999-", 416), ("bytes", 400)]
)
def test_range_request_gets_the_standard_status(inviter, byte_range, expected_status):
    inviter.upload_file(CONTENT)

    assert inviter.send_request("GET", PATH, {"Range": byte_range}).status_code == expected_status


def test_failure_to_spool_an_upload_gives_503(inviter, monkeypatch, tmp_path):
    monkeypatch.setattr("tempfile.tempdir", str(tmp_path / "missing"))

    assert get_error(inviter.upload_file(b"x" * 2_000_000)) == (503, "storage_unavailable")


def test_unwritable_directory_gives_503(inviter, settings):
    settings.attachment_directory.write_text("a file in place of the directory")

    assert get_error(inviter.upload_file(CONTENT)) == (503, "storage_unavailable")
