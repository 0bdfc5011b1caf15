"""The carrier's side of an SMPP 3.4 link: the few commands that Kannel uses."""

import struct
from dataclasses import dataclass
from itertools import count
from socketserver import StreamRequestHandler, ThreadingTCPServer

SUBMIT_SM, DELIVER_SM, BIND_TRANSCEIVER, ENQUIRE_LINK, RESPONSE_FLAG = 0x04, 0x05, 0x09, 0x15, 0x80000000
RECEIPT_FLAG, USER_DATA_HEADER_FLAG = 0x04, 0x40
GSM_CODING, UCS2_CODING = 0, 8
# GSM 03.38 and ASCII agree on all the characters that the tests send in the default alphabet.
ENCODINGS_BY_CODING = {GSM_CODING: "ascii", UCS2_CODING: "utf-16-be"}
HEADER = struct.Struct(">IIII")


@dataclass
class Segment:
    id: str
    destination: str
    coding: int
    data: bytes


def join_segments(segments):
    return b"".join(segment.data for segment in segments).decode(ENCODINGS_BY_CODING[segments[0].coding])


def parse_segment(segment_id, body):
    _service_type, body = body.split(b"\0", 1)
    _source, body = body[2:].split(b"\0", 1)
    destination, body = body[2:].split(b"\0", 1)
    has_user_data_header = body[0] & USER_DATA_HEADER_FLAG
    _delivery_time, _validity_period, body = body[3:].split(b"\0", 2)
    coding, length = body[2], body[4]
    data = body[5 : 5 + length]
    return Segment(
        segment_id, f"+{destination.decode()}", coding, data[data[0] + 1 :] if has_user_data_header else data
    )


class SmppHandler(StreamRequestHandler):
    def handle(self):
        carrier = self.server
        while header := self.rfile.read(HEADER.size):
            length, command, _status, sequence_number = HEADER.unpack(header)
            body = self.rfile.read(length - HEADER.size)
            if command == BIND_TRANSCEIVER:
                self.send_pdu(command | RESPONSE_FLAG, sequence_number, b"carrier\0")
                carrier.link = self
            elif command == ENQUIRE_LINK:
                self.send_pdu(command | RESPONSE_FLAG, sequence_number, b"")
            elif command == SUBMIT_SM:
                segment = parse_segment(str(next(carrier.sequence_numbers)), body)
                self.send_pdu(command | RESPONSE_FLAG, sequence_number, f"{segment.id}\0".encode())
                carrier.segments.append(segment)

    def send_pdu(self, command, sequence_number, body):
        self.wfile.write(HEADER.pack(HEADER.size + len(body), command, 0, sequence_number) + body)


class SmppCarrier(ThreadingTCPServer):
    daemon_threads = True
    allow_reuse_address = True

    def __init__(self):
        super().__init__(("127.0.0.1", 2775), SmppHandler)
        self.link = None
        self.segments = []
        self.sequence_numbers = count(1)

    def send_message(self, sender, text, flags=0):
        coding = GSM_CODING if text.isascii() else UCS2_CODING
        data = text.encode(ENCODINGS_BY_CODING[coding])
        addresses = b"".join(b"\1\1%b\0" % number.encode() for number in (sender.lstrip("+"), "447700900000"))
        options = bytes([flags, 0, 0, 0, 0, 0, 0, coding, 0, len(data)])
        self.link.send_pdu(DELIVER_SM, next(self.sequence_numbers), b"\0" + addresses + options + data)

    def send_receipt(self, segment, status):
        dates = "submit date:2701080900 done date:2701080900"
        text = f"id:{segment.id} sub:001 dlvrd:001 {dates} stat:{status} err:000 text:"
        self.send_message(segment.destination, text, RECEIPT_FLAG)
