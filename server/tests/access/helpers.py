from dev.examples.example import PLACEHOLDER_PATTERN, Example

FIRST_SYNC = Example("GET", "/sync")
SIGN_OUT = Example("DELETE", "/auth/session")


def remove_parameter_names(route):
    return PLACEHOLDER_PATTERN.sub("{}", route)


def list_synced_records(account):
    changes = account.send_example(FIRST_SYNC).json()["changes"]
    return [record for entity in changes.values() for record in entity["records"]]
