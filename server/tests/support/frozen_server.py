"""A server whose clock moves only on request, for tests that need several processes."""

import argparse
import os
from datetime import timedelta

from dev.app import create_dev_settings
from pipkin.app import create_app, create_server
from tests.support.stand_ins import ConstantFeed, FrozenClock, RecordingMailer


def main():
    parser = argparse.ArgumentParser()
    parser.add_argument("--host", required=True)
    parser.add_argument("--port", type=int, required=True)
    arguments = parser.parse_args()
    clock = FrozenClock()
    settings = create_dev_settings(os.environ["DATABASE_URL"])
    app = create_app(settings, clock, RecordingMailer(), ConstantFeed())

    @app.post("/test/run-job")
    async def run_job(after_minutes: int):
        app.state.minute_job.scheduler.pause()
        clock.time += timedelta(minutes=after_minutes)
        await app.state.minute_job.run_unless_locked()

    create_server(app, host=arguments.host, port=arguments.port).run()


if __name__ == "__main__":
    main()
