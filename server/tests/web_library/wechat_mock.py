"""WeChat's two web authorization endpoints, served on a loopback port."""

import re
from contextlib import contextmanager
from threading import Thread
from uuid import uuid4

from flask import Flask, abort, redirect, request
from werkzeug.serving import make_server

APP_ID = "wx-test-app"
APP_SECRET = "wx-test-secret"
AUTHORIZATION_PARAMETERS = ["appid", "redirect_uri", "response_type", "scope", "state"]
# Stands for the WeChat account that is signed in on the phone.
OPENID_HEADER = "X-Openid"


class WechatMock:
    def __init__(self):
        self.openids_by_code = {}
        # When set, the token endpoint answers with it.
        self.token_response = None
        self.app = Flask(__name__)
        self.app.add_url_rule("/connect/oauth2/authorize", view_func=self.issue_code)
        self.app.add_url_rule("/sns/oauth2/access_token", view_func=self.exchange_code)
        self.server = make_server("127.0.0.1", 0, self.app)
        self.url = f"http://127.0.0.1:{self.server.port}"

    def issue_code(self):
        query = request.args
        if (
            list(query) != AUTHORIZATION_PARAMETERS
            or (query["appid"], query["scope"]) != (APP_ID, "snsapi_base")
            or not re.fullmatch(r"[A-Za-z0-9]{1,128}", query["state"])
        ):
            abort(400)
        code = uuid4().hex
        self.openids_by_code[code] = request.headers[OPENID_HEADER]
        separator = "&" if "?" in query["redirect_uri"] else "?"
        return redirect(f"{query['redirect_uri']}{separator}code={code}&state={query['state']}")

    def exchange_code(self):
        if self.token_response:
            return self.token_response
        if (request.args["appid"], request.args["secret"]) != (APP_ID, APP_SECRET):
            return {"errcode": 40125, "errmsg": "invalid appsecret"}
        if openid := self.openids_by_code.pop(request.args["code"], None):
            return {"access_token": "token", "expires_in": 7200, "openid": openid}
        return {"errcode": 40029, "errmsg": "invalid code"}


@contextmanager
def run_wechat_mock():
    mock = WechatMock()
    Thread(target=mock.server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    try:
        yield mock
    finally:
        mock.server.shutdown()
