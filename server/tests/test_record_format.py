import pytest

from stomme_server.schemas import MAX_SAFE_INTEGER
from tests.support.api import get_statuses
from tests.support.records import DATA_BY_TYPE, create_record

VALID_RECORDS = {record_type: create_record(record_type) for record_type in DATA_BY_TYPE} | {
    "NUL": create_record(data={"recognizedText": "a\x00b"}),
    "emoji and escapes": create_record(data={"description": "🏠 \"'\\ {,} \n\u2028 %s :id NULL"}),
    "longest text": create_record(data={"recognizedText": "å" * 20_000}),
    "largest refund": create_record(data={"amount": -100_000_000_000}),
    "far future clock": create_record(updatedAt=MAX_SAFE_INTEGER),
    "tombstone at time zero": create_record(deletedAt=0),
    "id that is an SQL keyword": create_record(id="NULL"),
}
INVALID_RECORDS = {
    "not an object": [],
    "unknown type": create_record(type="insurance"),
    "type that is not text": create_record(type={}),
    "type with a surrogate": create_record(type="\ud83d"),
    "data of another type": create_record(type="room"),
    "missing field": {key: value for key, value in create_record().items() if key != "deletedAt"},
    "unknown field": create_record(homeId="other"),
    "unknown field with a surrogate": create_record(data={"\ud83d": 1}),
    "id with a path": create_record(id="../a"),
    "id with a trailing newline": create_record(id="a\n"),
    "second home": create_record("home", id="other"),
    "second sale scenario": create_record("saleScenario", id="other"),
    "unknown building part": create_record("buildingPart", id="chimney"),
    "upper-case change id": create_record(changeId="A0000000-0000-4000-8000-000000000000"),
    "unsafe integer": create_record(updatedAt=MAX_SAFE_INTEGER + 1),
    "schema version zero": create_record(schemaVersion=0),
    "fractional amount": create_record(data={"amount": 1.5}),
    "amount as text": create_record(data={"amount": "100"}),
    "amount as boolean": create_record(data={"amount": True}),
    "nonexistent day": create_record(data={"date": "2023-02-29"}),
    "description too long": create_record(data={"description": "x" * 2001}),
    "unpaired surrogate": create_record(data={"description": "Kök \ud83d"}),
    "description as number": create_record(data={"description": 1}),
    "no owners": create_record("home", {"owners": []}),
    "NaN share": create_record(
        "home", {"owners": [DATA_BY_TYPE["home"]["owners"][0] | {"sharePct": float("nan")}]}
    ),
}
BOUNDARY_VALUES = [
    *(None, True, [], [None], {}),
    *(0, -1, 1.5, 1e308, MAX_SAFE_INTEGER, 2**63, 2**64),
    *("", "a", "\x00", "\ud83d", "x" * 201, "x" * 20_001),
]


def generate_mutations(value):
    """Yields copies of `value` in which one field, at any depth, is missing or a boundary value."""
    yield from BOUNDARY_VALUES
    if isinstance(value, dict):
        for key, field in value.items():
            yield {name: other for name, other in value.items() if name != key}
            yield from (value | {key: mutation} for mutation in generate_mutations(field))
    elif isinstance(value, list) and value:
        yield from ([mutation, *value[1:]] for mutation in generate_mutations(value[0]))


@pytest.mark.parametrize("name", VALID_RECORDS)
def test_valid_record_is_returned_unchanged(inviter, name):
    inviter.push_records([VALID_RECORDS[name]])

    assert inviter.pull_records() == [VALID_RECORDS[name]]


@pytest.mark.parametrize("name", INVALID_RECORDS)
def test_invalid_record_is_rejected(inviter, name):
    assert get_statuses(inviter.push_records([INVALID_RECORDS[name]])) == ["invalid_record"]


@pytest.mark.parametrize("record_type", DATA_BY_TYPE)
def test_boundary_value_in_any_field_gets_a_result_and_no_server_error(inviter, record_type):
    records = list(generate_mutations(create_record(record_type)))

    statuses = get_statuses(inviter.push_records(records))

    assert len(statuses) == len(records)
    assert {"applied", "invalid_record"} <= set(statuses)


def test_rejection_names_the_field_but_not_its_value(inviter):
    response = inviter.push_records([create_record(data={"amount": "private"})])

    assert response.json()["results"][0]["message"] == (
        "entry.data.amount: Input should be a valid integer"
    )
