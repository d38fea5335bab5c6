import type {APIRequestContext} from '@playwright/test';

import type {Credentials} from './DevicePage';

/** Signs in to the real API. Returns a function that posts JSON and resolves to the response body. */
export async function signInToApi(
  request: APIRequestContext,
  serverUrl: string,
  credentials: Credentials,
) {
  async function postJson(path: string, data: object, headers = {}) {
    const response = await request.post(serverUrl + path, {data, headers});
    return response.json();
  }

  const {accessToken} = await postJson('/auth/login', {...credentials, region: 'domestic'});
  return (path: string, data: object) =>
    postJson(path, data, {Authorization: `Bearer ${accessToken}`});
}
