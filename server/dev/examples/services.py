"""The routes that gateways and monitoring call."""

import hmac
import json
from base64 import b64encode

from dev.examples.example import Example

SECRET = "example-service-secret"
SECRET_SETTINGS = ["METRICS_TOKEN", "KANNEL_WEBHOOK_SECRET", "WHATSAPP_APP_SECRET", "WHATSAPP_VERIFY_TOKEN"]
"""`EXAMPLES` are valid on a server that has `SECRET` as the value of these settings."""

KANNEL_HEADERS = {"Authorization": f"Basic {b64encode(f'kannel:{SECRET}'.encode()).decode()}"}
WHATSAPP_EVENT = {"entry": [{"changes": [{"value": {"statuses": [{"status": "sent"}]}}]}]}
WHATSAPP_DIGEST = hmac.digest(
    SECRET.encode(), json.dumps(WHATSAPP_EVENT, separators=(",", ":")).encode(), "sha256"
)

PUBLIC_EXAMPLES = [Example("GET", "/health"), Example("GET", "/ready")]
EXAMPLES = [
    Example("GET", "/metrics", headers={"Authorization": f"Bearer {SECRET}"}),
    Example("GET", "/webhooks/kannel/receipts/{attempt_id}?status=1", headers=KANNEL_HEADERS),
    Example(
        "POST",
        "/webhooks/kannel/replies?id={new_id}&sent_at=2027-01-08T09:00:00Z",
        headers={**KANNEL_HEADERS, "X-Kannel-From": "+447400999999"},
    ),
    Example("GET", f"/webhooks/whatsapp?hub.verify_token={SECRET}&hub.challenge=1"),
    Example(
        "POST",
        "/webhooks/whatsapp",
        WHATSAPP_EVENT,
        headers={"X-Hub-Signature-256": f"sha256={WHATSAPP_DIGEST.hex()}"},
    ),
]
