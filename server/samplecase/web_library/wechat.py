"""WeChat's silent web authorization (scope snsapi_base), which yields the visitor's openid."""

import json
from http.client import HTTPException
from urllib.parse import urlencode
from urllib.request import urlopen

from flask import current_app
from sqlalchemy import select, update

from samplecase.accounts.models import User
from samplecase.database import db

API_TIMEOUT_SECONDS = 5


class WechatError(Exception):
    """Its message holds neither the app secret nor an openid, so it can be logged."""


def is_wechat_configured() -> bool:
    return bool(current_app.config["WECHAT_APP_ID"])


def build_authorization_url(*, redirect_url: str, state: str) -> str:
    """state must have only ASCII letters and digits."""
    # WeChat requires this parameter order and the fragment.
    query_string = urlencode(
        {
            "appid": current_app.config["WECHAT_APP_ID"],
            "redirect_uri": redirect_url,
            "response_type": "code",
            "scope": "snsapi_base",
            "state": state,
        }
    )
    base_url = current_app.config["WECHAT_AUTHORIZATION_URL"]
    return f"{base_url}/connect/oauth2/authorize?{query_string}#wechat_redirect"


def fetch_openid(code: str) -> str:
    query_string = urlencode(
        {
            "appid": current_app.config["WECHAT_APP_ID"],
            "secret": current_app.config["WECHAT_APP_SECRET"],
            "code": code,
            "grant_type": "authorization_code",
        }
    )
    url = f"{current_app.config['WECHAT_API_URL']}/sns/oauth2/access_token?{query_string}"
    try:
        with urlopen(url, timeout=API_TIMEOUT_SECONDS) as response:
            result = json.load(response)
    except (HTTPException, OSError, ValueError) as error:
        raise WechatError(f"the request failed with {type(error).__name__}") from error

    # WeChat reports an error with status 200.
    if not result.get("openid"):
        raise WechatError(f"the code was refused with errcode={result.get('errcode')}")
    if result.get("is_snapshotuser"):
        raise WechatError("the openid belongs to a virtual snapshot account")
    return str(result["openid"])


def find_user_by_openid(openid: str) -> User | None:
    return db.session.scalar(select(User).where(User.wechat_openid == openid, User.active))


def bind_openid(user: User, openid: str) -> None:
    """An openid signs in one user, so an earlier binding of it ends."""
    db.session.execute(update(User).where(User.wechat_openid == openid).values(wechat_openid=None))
    user.wechat_openid = openid
