"""The Celery entry point: celery --app samplecase.worker worker --beat."""

from samplecase.app import create_app

celery = create_app().extensions["celery"]
