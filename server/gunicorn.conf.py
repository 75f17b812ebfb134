"""Defaults that gunicorn loads from its working directory."""

import ctypes
import gc
import os
import platform

# The parameters of mallopt, from glibc's malloc.h.
M_TRIM_THRESHOLD = -1
M_MMAP_THRESHOLD = -3
MEBIBYTE = 1024 * 1024

workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Threads keep a worker responsive while a request waits for SMTP or the geocoder.
threads = 4
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # A push allocates enough objects to trigger full collections. Exempt the imported code.
    gc.freeze()
    if platform.libc_ver()[0] == "glibc":
        # By default these thresholds grow, and each thread keeps the buffers of its largest push.
        libc = ctypes.CDLL(None)
        libc.mallopt(M_MMAP_THRESHOLD, 2 * MEBIBYTE)
        libc.mallopt(M_TRIM_THRESHOLD, 4 * MEBIBYTE)
