import os
import sys
from urllib.parse import quote

from django.conf import settings
from django.db import connection

from tests.faults.processes import HOST, ChildProcess, SmtpServer, find_free_ports, wait_until

POOL_SIZE = 4


class Cluster:
    """Two daphne processes, a Celery worker, Redis and an SMTP server, on the test database."""

    def __init__(self, storage_directory):
        redis_port, smtp_port, *server_ports = find_free_ports(4)
        self.redis_url = f"redis://{HOST}:{redis_port}/0"
        environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "rowpress.settings.development",
            "SECRET_KEY": settings.SECRET_KEY,
            "DATABASE_URL": build_test_database_url(),
            "DATABASE_POOL_SIZE": str(POOL_SIZE),
            "REDIS_URL": self.redis_url,
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(smtp_port),
            "SMTP_USER": "",
            "SMTP_USE_TLS": "false",
            "HOSTING_BASE_URL": f"http://{HOST}:{server_ports[0]}/s/",
            "SITES_DOMAIN": "",
            "FILE_STORAGE_DIRECTORY": str(storage_directory),
            "LOG_LEVEL": "WARNING",
        }
        daphne = [sys.executable, "-m", "daphne", "--verbosity=0", f"--bind={HOST}"]
        celery = [sys.executable, "-m", "celery", "--quiet", "--app=rowpress"]

        self.smtp = SmtpServer(smtp_port)
        self.redis = ChildProcess(
            ["redis-server", "--bind", HOST, "--port", str(redis_port), "--save", ""],
            port=redis_port,
        )
        self.worker = ChildProcess([*celery, "worker", "--pool=solo"], environment=environment)
        self.servers = [
            ChildProcess(
                [*daphne, f"--port={port}", "rowpress.asgi:application"],
                port=port,
                environment={**environment, "PGAPPNAME": f"daphne-{port}"},
            )
            for port in server_ports
        ]

    def start_missing_processes(self):
        self.redis.start()
        wait_until(self.redis.is_listening)
        for process in [self.worker, *self.servers]:
            process.start()
        for server in self.servers:
            wait_until(server.is_listening)

    def __enter__(self):
        self.smtp.controller.start()
        return self

    def __exit__(self, *exception_info):
        for process in [*self.servers, self.worker, self.redis]:
            process.kill()
        self.smtp.controller.stop()


def build_test_database_url():
    parts = {key: quote(str(value), safe="") for key, value in connection.settings_dict.items()}
    return "postgres://{USER}:{PASSWORD}@{HOST}:{PORT}/{NAME}".format(**parts)
