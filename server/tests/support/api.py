import hashlib
import json
from dataclasses import dataclass

import httpx2


def hash_content(content):
    return hashlib.sha256(content).hexdigest()


def get_error(response):
    return response.status_code, response.json()["code"]


def get_statuses(response):
    """Returns a push response's rejection code or status for each record."""
    results = response.raise_for_status().json()["results"]
    return [result.get("code", result["status"]) for result in results]


@dataclass
class Device:
    """An API client that holds one token."""

    client: httpx2.Client
    home_id: str
    share_id: str
    token: str

    @classmethod
    def from_response(cls, client, response):
        body = response.raise_for_status().json()
        return cls(client, body["homeId"], body["shareId"], body["token"])

    @classmethod
    def create_home(cls, client, label="Anna"):
        return cls.from_response(client, client.post("/shares", json={"label": label}))

    @property
    def changes_path(self):
        return f"/homes/{self.home_id}/changes"

    def send_request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    def send_json(self, path, content):
        return self.send_request(
            "POST", path, {"Content-Type": "application/json"}, content=content
        )

    def request_token(self, label="Erik"):
        return self.send_json("/shares", json.dumps({"label": label}))

    def create_invitation(self, label="Erik"):
        return Device.from_response(self.client, self.request_token(label))

    def redeem_invitation(self):
        return Device.from_response(self.client, self.send_request("POST", "/shares"))

    def add_member(self, label="Erik"):
        member = self.create_invitation(label).redeem_invitation()
        member.pull_page().raise_for_status()
        return member

    def list_members(self):
        return self.send_request("GET", "/shares").raise_for_status().json()["members"]

    def revoke_share(self, share_id):
        return self.send_request("DELETE", f"/shares/{share_id}")

    def delete_home(self):
        return self.send_request("DELETE", f"/homes/{self.home_id}")

    def push_records(self, records):
        # json.dumps escapes unpaired surrogates, as JSON.stringify does.
        return self.send_json(self.changes_path, json.dumps({"records": records}))

    def pull_page(self, cursor=""):
        return self.send_request("GET", self.changes_path, params={"since": cursor})

    def pull_pages(self, cursor=""):
        pages = [self.pull_page(cursor).raise_for_status().json()]
        while pages[-1]["hasMore"]:
            pages.append(self.pull_page(pages[-1]["cursor"]).raise_for_status().json())
        return pages

    def pull_records(self, cursor=""):
        return [record for page in self.pull_pages(cursor) for record in page["records"]]

    def upload_file(self, content, sha256=None, file_name="receipt.jpg"):
        path = f"/attachments/{sha256 or hash_content(content)}"
        return self.send_request("PUT", path, files={"file": (file_name, content, "text/html")})

    def download_file(self, content):
        return self.send_request("GET", f"/attachments/{hash_content(content)}")
