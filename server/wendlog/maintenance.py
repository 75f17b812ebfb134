"""The daily job that removes old tombstones and expired rows."""

import logging
from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import Engine, delete, func, select

from wendlog.auth.models import sessions, sign_in_codes
from wendlog.rate_limits import rate_limit_counters
from wendlog.sync.purge import purge_tombstones

ADVISORY_LOCK_ID = int.from_bytes(b"wendlog")

logger = logging.getLogger(__name__)


def start_maintenance_scheduler(engine: Engine) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC)
    scheduler.add_job(run_maintenance, "cron", args=[engine], hour=3, misfire_grace_time=None)
    scheduler.start()
    return scheduler


def run_maintenance(engine: Engine) -> None:
    """Run the job, unless another worker is running it."""
    with engine.begin() as lock_connection:
        if not lock_connection.scalar(select(func.pg_try_advisory_xact_lock(ADVISORY_LOCK_ID))):
            return
        for table in (sign_in_codes, sessions, rate_limit_counters):
            with engine.begin() as connection:
                connection.execute(delete(table).where(table.c.expires_at <= func.now()))
        user_count = purge_tombstones(engine)
        logger.info("Maintenance purged the tombstones of %d users", user_count)
