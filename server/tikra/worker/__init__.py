"""Scheduled work on Celery. The web server never imports this package."""
