"""Defaults that gunicorn loads from its working directory."""

import gc
import os

workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Threads keep a worker responsive while a request waits for SMTP or the geocoder.
threads = 4
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # A push allocates enough objects to trigger full collections. Exempt the imported code.
    gc.freeze()
