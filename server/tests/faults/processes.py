"""Servers that the fault tests start on loopback, and can kill and restart."""

import os
import signal
import socket
import subprocess
import time
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from django.conf import settings

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"No result within {TIMEOUT_SECONDS} s."
        time.sleep(POLL_INTERVAL_SECONDS)
    return value


def find_free_ports(count):
    listeners = [socket.create_server((HOST, 0)) for _ in range(count)]
    ports = [listener.getsockname()[1] for listener in listeners]
    for listener in listeners:
        listener.close()
    return ports


class ChildProcess:
    """A command in a process group of its own, so that `kill` also ends its children."""

    def __init__(self, command, *, port=None, environment=None):
        self.command = command
        self.port = port
        self.environment = environment
        self.process = None

    def start(self):
        if self.process is None:
            self.process = subprocess.Popen(
                self.command,
                cwd=settings.SERVER_DIRECTORY,
                env=self.environment,
                start_new_session=True,
            )

    def kill(self):
        if self.process is not None and self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()
        self.process = None

    def restart(self):
        self.kill()
        self.start()
        wait_until(self.is_listening)

    def is_listening(self):
        assert self.process.poll() is None, f"{self.command} exited."
        with socket.socket() as connection:
            return connection.connect_ex((HOST, self.port)) == 0

    def list_child_ids(self):
        output = subprocess.run(["pgrep", "-P", str(self.process.pid)], capture_output=True).stdout
        return [int(line) for line in output.split()]


class SmtpServer:
    def __init__(self, port):
        self.port = port
        self.messages = []
        self.is_available = True
        self.refusal_count = 0
        self.controller = Controller(self, hostname=HOST, port=port, server_hostname="localhost")

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if not self.is_available:
            self.refusal_count += 1
            return "421 Service not available"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]
