"""Stands in for the Cloud API: checks sends against the message templates, and posts signed events."""

import hmac
import json
import re

from belfry.channels.whatsapp.payloads import TEMPLATE_DIRECTORY

PHONE_NUMBER_ID = "100000000000000"
APP_SECRET = b"CHANGE_ME_WHATSAPP_APP_SECRET"
MAX_BODY_LENGTH = 1024


def build_error_response(code):
    return 400, json.dumps({"error": {"message": "Refused", "type": "OAuthException", "code": code}}).encode()


def build_message_id(payload):
    return f"wamid.{payload['biz_opaque_callback_data']}"


def load_template_components(payload):
    template = json.loads((TEMPLATE_DIRECTORY / f"{payload['template']['name']}.json").read_text())
    return {component["type"]: component for component in template["components"]}


def list_parameters(payload):
    return [parameter["text"] for parameter in payload["template"]["components"][0]["parameters"]]


def render_template_body(payload):
    text, parameters = load_template_components(payload)["BODY"]["text"], list_parameters(payload)
    return re.sub(r"{{(\d)}}", lambda match: parameters[int(match[1]) - 1], text)


def build_button_reply(payload, label):
    labels = [button["text"] for button in load_template_components(payload)["BUTTONS"]["buttons"]]
    [button] = [
        item for item in payload["template"]["components"] if item.get("index") == str(labels.index(label))
    ]
    return {"type": "button", "button": {"text": label, "payload": button["parameters"][0]["payload"]}}


def respond_like_cloud_api(request):
    payload = json.loads(request.body)
    if request.headers["Authorization"] != "Bearer CHANGE_ME_WHATSAPP_ACCESS_TOKEN":
        return build_error_response(190)
    if request.path != f"/{PHONE_NUMBER_ID}/messages":
        return build_error_response(100)
    if payload["type"] == "template":
        parameters = list_parameters(payload)
        if len(parameters) != load_template_components(payload)["BODY"]["text"].count("{{"):
            return build_error_response(132000)
        if any(re.search(r"^$|[\n\t]| {5}", parameter) for parameter in parameters):
            return build_error_response(132018)
        if len(render_template_body(payload)) > MAX_BODY_LENGTH:
            return build_error_response(132005)
    # WhatsApp ids of Argentina have the mobile prefix 9, whether or not the number was given with it.
    contact = {"input": payload["to"], "wa_id": re.sub(r"^549?", "549", payload["to"].removeprefix("+"))}
    return 200, json.dumps({"contacts": [contact], "messages": [{"id": build_message_id(payload)}]}).encode()


def post_event(client, app_secret=APP_SECRET, phone_number_id=PHONE_NUMBER_ID, **fields):
    value = {"messaging_product": "whatsapp", "metadata": {"phone_number_id": phone_number_id}, **fields}
    entry = {"id": "1", "changes": [{"field": "messages", "value": value}]}
    body = json.dumps({"object": "whatsapp_business_account", "entry": [entry]}).encode()
    signature = hmac.new(app_secret, body, "sha256").hexdigest()
    headers = {"Content-Type": "application/json", "X-Hub-Signature-256": f"sha256={signature}"}
    return client.post("/webhooks/whatsapp", content=body, headers=headers)
