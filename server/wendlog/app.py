import logging
from collections.abc import Callable

from flask import Flask, Response
from werkzeug.middleware.proxy_fix import ProxyFix

from wendlog import health
from wendlog.api import MAX_BODY_BYTES
from wendlog.auth import routes as auth_routes
from wendlog.auth.codes import generate_random_code
from wendlog.auth.mail import Mailer
from wendlog.auth.smtp import SmtpMailer
from wendlog.config import MailSettings, Settings
from wendlog.database import create_database_engine
from wendlog.errors import register_error_handlers
from wendlog.geo import routes as geo_routes
from wendlog.geo.geocoder import Geocoder
from wendlog.geo.photon import PhotonGeocoder
from wendlog.maintenance import start_maintenance_scheduler
from wendlog.rate_limits import RateLimits
from wendlog.services import EXTENSION_NAME, Services
from wendlog.sync import routes as sync_routes


def create_app(
    settings: Settings | None = None,
    *,
    mailer: Mailer | None = None,
    geocoder: Geocoder | None = None,
    generate_code: Callable[[str], str] = generate_random_code,
    rate_limits: RateLimits | None = None,
    should_schedule_maintenance: bool = True,
) -> Flask:
    """Create the API. Every omitted argument takes its production value."""
    settings = settings or Settings()
    if geocoder is None and settings.geocoder_url:
        geocoder = PhotonGeocoder(str(settings.geocoder_url))
    services = Services(
        engine=create_database_engine(settings.database_url),
        secret_key=settings.secret_key.get_secret_value(),
        mailer=mailer or SmtpMailer(MailSettings()),
        geocoder=geocoder,
        generate_code=generate_code,
        rate_limits=rate_limits or RateLimits(),
    )

    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("wendlog").setLevel(logging.INFO)

    app = Flask("wendlog", static_folder=None)
    # Werkzeug silently truncates a chunked body at this length. The extra byte reveals the excess.
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES + 1
    app.extensions[EXTENSION_NAME] = services
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    app.after_request(_forbid_caching)
    register_error_handlers(app)
    register_routes(app)
    if should_schedule_maintenance:
        app.extensions["scheduler"] = start_maintenance_scheduler(services.engine)
    return app


def register_routes(app: Flask) -> None:
    for module in (auth_routes, sync_routes, geo_routes, health):
        app.register_blueprint(module.blueprint)


def _forbid_caching(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    return response
