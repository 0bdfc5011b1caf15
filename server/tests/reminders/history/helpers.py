from io import BytesIO

from pypdf import PdfReader


def request_report(account, contact_id, **fields):
    body = {"contact_id": contact_id, "first_date": "2027-01-01", "last_date": "2027-01-31"}
    return account.post("/history-reports", body | fields)


def read_report(account, contact_id, **fields):
    """Return the PDF's text, with single spaces between its cells."""
    url = request_report(account, contact_id, **fields).raise_for_status().json()["url"]
    pages = PdfReader(BytesIO(account.get(url).content)).pages
    return " ".join(word for page in pages for word in page.extract_text().split())
