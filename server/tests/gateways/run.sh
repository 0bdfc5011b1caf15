#!/bin/sh
# Runs the gateway tests, as root, in new network and PID namespaces. Kannel, baresip and Dovecot open
# wildcard sockets on fixed ports; here only loopback exists, and every process ends with pytest.
# PostgreSQL stays reachable through its Unix socket.
set -eu
export REDIS_URL=redis://127.0.0.1:6379/0
exec unshare --net --pid --mount-proc --kill-child \
  sh -ec 'ip link set lo up; pytest tests/gateways "$@"' sh "$@"
