from flask import current_app

from samplecase.cli import cli


def run_command(*arguments, **options):
    return current_app.test_cli_runner().invoke(cli, list(map(str, arguments)), **options)
