import type {ClientMutation, LoginRequest, LoginResponse} from '../../src/api/types';
import {getRoute} from './faults';
import {HttpError} from './HttpError';
import {pullChanges} from './pullChanges';
import {pushClient} from './pushClient';
import type {StoredFile} from './ServerData';
import {attachPdf, submitQuotation} from './submitQuotation';
import type {TestServer} from './TestServer';
import {PASSWORD} from './users';

function logIn(server: TestServer, {email, password, region}: LoginRequest): LoginResponse {
  const user = server.users.find(candidate => candidate.email === email.trim().toLowerCase());
  if (user === undefined || password !== PASSWORD) {
    throw new HttpError(401, 'invalid_credentials');
  }
  user.region = region;
  const tokens = server.sessions.issueTokens({user, isRevoked: false});
  return {...tokens, user, company: server.getRow('company', user.companyId)};
}

function createFileResponse(request: Request, file: StoredFile) {
  const headers = {'Content-Type': file.contentType};
  const range = request.headers.get('Range')?.match(/^bytes=(\d+)-(\d+)$/);
  return range
    ? new Response(file.bytes.slice(Number(range[1]), Number(range[2]) + 1), {status: 206, headers})
    : new Response(file.bytes, {headers});
}

async function handleAuthorizedRequest(server: TestServer, request: Request) {
  const {user} = server.sessions.authenticateRequest(request, 'access');
  const {pathname, searchParams} = new URL(request.url);
  const id = pathname.split('/')[2];

  switch (getRoute(request)) {
    case 'GET /sync': {
      const cursors = JSON.parse(searchParams.get('since') ?? '{}');
      const includeCounts = searchParams.get('includeCounts') !== 'false';
      return Response.json(
        pullChanges(server, user, cursors, {pageSize: server.pageSize, includeCounts}),
      );
    }
    case 'POST /clients/sync': {
      const {clients}: {clients: ClientMutation[]} = JSON.parse(await request.text());
      const results = clients.map(mutation =>
        pushClient(server, server.mutationOutcomes, mutation, user),
      );
      return Response.json({results});
    }
    case 'POST /quotations':
      return Response.json(submitQuotation(server, JSON.parse(await request.text()), user));
    case `PUT /quotations/${id}/pdf`:
      return Response.json(
        attachPdf(server, id, new Uint8Array(await request.arrayBuffer()), user),
      );
    default: {
      const file = server.files.get(pathname);
      if (file === undefined) {
        throw new HttpError(404, 'not_found');
      }
      return createFileResponse(request, file);
    }
  }
}

async function routeRequest(server: TestServer, request: Request) {
  const {sessions} = server;
  switch (getRoute(request)) {
    case 'POST /auth/login':
      return Response.json(logIn(server, JSON.parse(await request.text())));
    case 'POST /auth/refresh':
      return Response.json(sessions.issueTokens(sessions.authenticateRequest(request, 'refresh')));
    case 'POST /auth/logout':
      sessions.authenticateRequest(request, 'refresh').isRevoked = true;
      return new Response(null, {status: 204});
    case 'POST /auth/password-reset':
      server.passwordResetEmails.push(JSON.parse(await request.text()).email);
      return new Response(null, {status: 204});
    default:
      return handleAuthorizedRequest(server, request);
  }
}

export async function handleRequest(server: TestServer, request: Request) {
  try {
    return await routeRequest(server, request);
  } catch (error) {
    if (error instanceof HttpError) {
      return error.toResponse();
    }
    throw error;
  }
}
