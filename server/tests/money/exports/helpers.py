def request_export(account, space, export_format="pdf"):
    return account.post("/exports", {"space_id": space.id, "month": "2027-01", "format": export_format})


def download_export(space, export_format):
    url = request_export(space.account, space, export_format).json()["url"]
    return space.account.get(url).raise_for_status().content
