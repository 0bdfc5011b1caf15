"""Builds the packet capture from which SIPp plays keypresses, as RTP telephone events (RFC 4733).

SIPp's own captures hold one key each, and a replayed capture is dropped for its old sequence numbers.
"""

import socket
import struct

PCAP_HEADER = struct.pack("<IHHiIII", 0xA1B2C3D4, 2, 4, 0, 0, 65535, 1)
ETHERNET_HEADER = bytes(12) + b"\x08\x00"
RTP_VERSION, MARKER_FLAG, END_FLAG = 0x80, 0x80, 0x80
PAYLOAD_TYPE = 101
PACKETS_PER_KEY, END_PACKET_COUNT = 10, 3
SAMPLES_PER_PACKET, MICROSECONDS_PER_PACKET = 160, 20_000


def build_dtmf_capture(keys):
    """Return a pcap file with one keypress a second."""
    records = []
    for key_index, key in enumerate(keys):
        for packet_index in range(PACKETS_PER_KEY):
            frame = build_frame(build_rtp_packet(key, key_index, packet_index))
            microseconds = packet_index * MICROSECONDS_PER_PACKET
            records.append(struct.pack("<IIII", key_index + 1, microseconds, len(frame), len(frame)) + frame)
    return PCAP_HEADER + b"".join(records)


def build_rtp_packet(key, key_index, packet_index):
    marker = MARKER_FLAG if packet_index == 0 else 0
    end = END_FLAG if packet_index >= PACKETS_PER_KEY - END_PACKET_COUNT else 0
    sequence_number, timestamp = key_index * PACKETS_PER_KEY + packet_index, key_index * 8000
    header = struct.pack(">BBHII", RTP_VERSION, marker | PAYLOAD_TYPE, sequence_number, timestamp, 1)
    return header + struct.pack(">BBH", int(key), end, (packet_index + 1) * SAMPLES_PER_PACKET)


def build_frame(payload):
    """SIPp fills in the addresses and ports."""
    datagram = struct.pack(">4xH2x", 8 + len(payload)) + payload
    ip_header = struct.pack(">BxH5xB10x", 0x45, 20 + len(datagram), socket.IPPROTO_UDP)
    return ETHERNET_HEADER + ip_header + datagram
