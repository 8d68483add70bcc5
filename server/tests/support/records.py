from uuid import uuid4

from tests.support.api import hash_content

TIMESTAMP = 1_700_000_000_000

DATA_BY_TYPE = {
    "home": {
        "name": "Villan",
        "type": "house",
        "purchaseDate": "2012-02-29",
        "purchasePrice": 320_000_000,
        "purchaseCosts": None,
        "wasNewAtPurchase": False,
        "isUnqualifiedAssociation": False,
        "propertyDesignation": "Ängen 1:2",
        "owners": [
            {"id": "anna", "name": "Anna", "sharePct": 33.3, "deferredGain": 0},
            {"id": "erik", "name": "Erik", "sharePct": 66.7, "deferredGain": 0},
        ],
        "createdAt": TIMESTAMP,
    },
    "saleScenario": {
        "year": 2030,
        "price": None,
        "sellingCosts": None,
        "capitalContribution": 0,
        "repairFundAtSale": 0,
        "repairFundAtPurchase": 0,
        "taxOverrides": {
            "yearThreshold": None,
            "repairWindowYears": 5,
            "taxableNumerator": None,
            "taxableDenominator": None,
            "taxRatePct": 30,
            "deductibleLossPct": None,
        },
    },
    "company": {"name": "Tak AB", "phone": None, "orgNumber": None, "importBatchId": None},
    "room": {"name": "Kök", "importBatchId": None},
    "project": {
        "name": "Altan",
        "budget": 0,
        "year": None,
        "state": "planned",
        "importBatchId": None,
    },
    "buildingPart": {"manualDoneYear": None, "typicalLifeYears": 40},
    "importBatch": {
        "source": "csv",
        "fileName": "kvitton.csv",
        "addedCount": 2,
        "skippedCount": 1,
        "flaggedCount": 0,
        "createdAt": TIMESTAMP,
        "undoneAt": None,
    },
    "entry": {
        "amount": 1_250_000,
        "date": "2024-03-05",
        "datePrecision": "day",
        "companyId": "company-1",
        "rotAmount": 300_000,
        "otherReductionAmount": 0,
        "excludedAmount": 0,
        "description": "Takomläggning",
        "roomId": None,
        "projectId": None,
        "partId": "roof",
        "isMaintenanceOnly": False,
        "deductionClass": "repair",
        "replacementCost": None,
        "conditionAtPurchase": None,
        "conditionAtSale": None,
        "isSuperseded": False,
        "refundOfEntryId": None,
        "payments": [{"ownerId": "anna", "amount": 1_250_000}],
        "distinctEntryIds": [],
        "importBatchId": None,
        "importKey": None,
        "importedText": "",
        "recognizedText": "",
        "isPurged": False,
        "createdAt": TIMESTAMP,
    },
    "attachment": {
        "purpose": "entry",
        "entryId": "entry-1",
        "kind": "photo",
        "sha256": "0" * 64,
        "byteCount": 0,
        "originalName": "kvitto.jpg",
        "sortIndex": 0,
        "createdAt": TIMESTAMP,
    },
    "paintRecord": {
        "roomId": "room-1",
        "entryId": None,
        "colourCode": "S 0502-Y",
        "brand": "",
        "gloss": 7,
        "surface": "Väggar",
    },
}
FIXED_ID_BY_TYPE = {"home": "home", "saleScenario": "saleScenario", "buildingPart": "roof"}


def create_record(record_type="entry", data=None, **fields):
    return {
        "type": record_type,
        "id": FIXED_ID_BY_TYPE.get(record_type) or str(uuid4()),
        "updatedAt": TIMESTAMP,
        "changeId": str(uuid4()),
        "deletedAt": None,
        "schemaVersion": 1,
        "data": DATA_BY_TYPE[record_type] | (data or {}),
    } | fields


def create_records(record_count, record_type="room", data=None):
    return [create_record(record_type, data) for _ in range(record_count)]


def create_attachment(content):
    return create_record("attachment", {"sha256": hash_content(content), "byteCount": len(content)})


def edit_record(record, **data):
    version = {"updatedAt": record["updatedAt"] + 1, "changeId": str(uuid4())}
    return record | version | {"data": record["data"] | data}


def delete_record(record):
    return edit_record(record) | {"deletedAt": TIMESTAMP}
