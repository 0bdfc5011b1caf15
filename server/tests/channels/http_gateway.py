"""An HTTP server on loopback that stands in for Kannel or the WhatsApp Cloud API."""

from contextlib import contextmanager
from dataclasses import dataclass
from http.client import HTTPMessage
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

DISCONNECT = "disconnect"


@dataclass
class RecordedRequest:
    path: str
    headers: HTTPMessage
    body: bytes


class GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        gateway = self.server
        request = RecordedRequest(
            self.path, self.headers, self.rfile.read(int(self.headers["Content-Length"]))
        )
        gateway.requests.append(request)
        response = gateway.fixed_response or gateway.build_response(request)
        if response != DISCONNECT:
            status, body = response
            self.send_response_only(status)
            self.end_headers()
            self.wfile.write(body)


class HttpGateway(HTTPServer):
    """`fixed_response`, a `(status, body)` pair or `DISCONNECT`, overrides `build_response`."""

    def __init__(self, build_response):
        super().__init__(("127.0.0.1", 0), GatewayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.build_response = build_response
        self.fixed_response = None
        self.requests = []


@contextmanager
def run_http_gateway(build_response):
    with HttpGateway(build_response) as gateway:
        Thread(target=gateway.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        yield gateway
        gateway.shutdown()
