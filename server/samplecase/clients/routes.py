from samplecase.accounts.authentication import create_authenticated_blueprint, get_api_user
from samplecase.clients.push import push_clients
from samplecase.clients.schemas import ClientPushRequest, ClientPushResponse
from samplecase.database import db
from samplecase.openapi import ACCESS_TOKEN

blueprint = create_authenticated_blueprint("clients", __name__)


@blueprint.post("/clients/sync")
@blueprint.input(ClientPushRequest, arg_name="body")
@blueprint.output(ClientPushResponse)
@blueprint.doc(operation_id="pushClients", security=ACCESS_TOKEN, responses=[413])
def sync_clients(body: ClientPushRequest) -> ClientPushResponse:
    """Push new and edited clients"""
    results = push_clients(body.clients, get_api_user())
    db.session.commit()
    return ClientPushResponse(results=results)
