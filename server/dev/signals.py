import signal
import sys
from types import FrameType

_TERMINATION_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


def exit_on_termination_signals() -> None:
    """Turn the first termination signal into SystemExit, so that context managers clean up."""
    for signal_number in _TERMINATION_SIGNALS:
        signal.signal(signal_number, _exit_once)


def _exit_once(_signal_number: int, _frame: FrameType | None) -> None:
    # A process manager often forwards the signal that the terminal has already delivered.
    for signal_number in _TERMINATION_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit(0)
