import pytest

from samplecase.app import create_app
from samplecase.config import ConfigurationError, load_config

REQUIRED_SETTINGS = {"DATABASE_URL": "postgresql://db.example/samplecase", "SECRET_KEY": "k" * 32}


@pytest.mark.parametrize("missing_name", REQUIRED_SETTINGS)
def test_server_refuses_to_start_without_a_required_setting(monkeypatch, missing_name):
    for name, value in REQUIRED_SETTINGS.items():
        monkeypatch.setenv(name, value)
    monkeypatch.delenv(missing_name)

    with pytest.raises(ConfigurationError, match=f"^{missing_name} must be set"):
        create_app()


@pytest.mark.parametrize(
    ("settings", "expected"),
    [
        ({}, True),
        ({"PUBLIC_URL": "https://sales.example"}, True),
        ({"PUBLIC_URL": "http://localhost:8000"}, False),
    ],
)
def test_cookies_are_secure_unless_the_public_url_is_plain_http(settings, expected):
    assert load_config(REQUIRED_SETTINGS | settings)["SESSION_COOKIE_SECURE"] is expected


def test_unknown_mail_security_is_refused():
    with pytest.raises(ConfigurationError, match="MAIL_SECURITY"):
        load_config(REQUIRED_SETTINGS | {"MAIL_SECURITY": "yes"})


def test_wechat_app_id_without_its_secret_is_refused():
    with pytest.raises(ConfigurationError, match="WECHAT_APP_SECRET"):
        load_config(REQUIRED_SETTINGS | {"WECHAT_APP_ID": "wx-test"})


@pytest.mark.parametrize("name", ["DATABASE_URL", "MAIL_PORT", "PROXY_COUNT"])
def test_malformed_setting_is_named(name):
    with pytest.raises(ConfigurationError, match=name):
        load_config(REQUIRED_SETTINGS | {name: "yes"})


def test_empty_setting_takes_its_default():
    assert load_config(REQUIRED_SETTINGS | {"MAIL_PORT": ""})["MAIL_PORT"] == 25


def test_default_media_directory_does_not_follow_the_working_directory(monkeypatch, tmp_path):
    expected = load_config(REQUIRED_SETTINGS)["MEDIA_DIRECTORY"]

    monkeypatch.chdir(tmp_path)

    assert load_config(REQUIRED_SETTINGS)["MEDIA_DIRECTORY"] == expected
