"""Invitations, and the pages whose link is their only credential."""

from dev.examples.example import Example

INVITE_TO_SPACE = Example(
    "POST", "/invitations", {"target_kind": "space", "target_id": "{space_id}", "address": "{new_phone}"}
)
EXAMPLES = [
    INVITE_TO_SPACE,
    Example("POST", "/invitations", {"target_kind": "note", "target_id": "{note_id}"}),
    Example("DELETE", "/invitations/{invitation_id}"),
    Example("GET", "/invite/{received_code}/preview"),
    Example("POST", "/invite/{received_code}/accept", {"claimed_member_id": "{claimable_member_id}"}),
]
PUBLIC_EXAMPLES = [
    Example("GET", "/invite/{invitation_code}"),
    Example("GET", "/invite/{invitation_code}/stop"),
    Example("POST", "/invite/{invitation_code}/stop"),
    Example("POST", "/invite/{invitation_code}/start"),
    Example("GET", "/exports/{export_token}"),
    Example("GET", "/ack/{link_token}"),
    Example("HEAD", "/ack/{link_token}"),
    Example("POST", "/ack/{link_token}"),
    Example("POST", "/ack/{link_token}/snooze"),
    Example("GET", "/ack/{link_token}/stop"),
    Example("POST", "/ack/{link_token}/stop"),
    Example("POST", "/ack/{link_token}/start"),
    Example("POST", "/ack/{link_token}/message", form={"text": "Which ones?"}),
    Example("POST", "/ack/{link_token}/decline"),
    Example("GET", "/ack/{link_token}/decline"),
    Example("POST", "/ack/{link_token}/unavailable"),
    Example("GET", "/ack/{link_token}/unavailable"),
    Example("GET", "/ack/{link_token}/snooze"),
    Example("GET", "/ack/{link_token}/start"),
    Example("GET", "/ack/{link_token}/message"),
    Example("GET", "/ack/{link_token}/event.ics"),
]
