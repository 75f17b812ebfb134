"""Defaults that gunicorn loads from its working directory."""

import os

workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Threads keep a worker responsive while a request waits for SMTP or the geocoder.
threads = 4
control_socket_disable = True
