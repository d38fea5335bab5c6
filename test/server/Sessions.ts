import {randomUUID} from 'node:crypto';

import type {TokenPair, User} from '../../src/api/types';
import {HttpError} from './HttpError';

type Session = {user: User; isRevoked: boolean};

type TokenType = 'access' | 'refresh';

export class Sessions {
  private readonly sessionsByToken = {
    access: new Map<string, Session>(),
    refresh: new Map<string, Session>(),
  };

  get activeCount() {
    return new Set([...this.sessionsByToken.refresh.values()].filter(session => !session.isRevoked))
      .size;
  }

  /** Earlier tokens of the session stay valid, so a lost response does not end it. */
  issueTokens(session: Session): TokenPair {
    const tokens = {accessToken: `access-${randomUUID()}`, refreshToken: `refresh-${randomUUID()}`};
    this.sessionsByToken.access.set(tokens.accessToken, session);
    this.sessionsByToken.refresh.set(tokens.refreshToken, session);
    return tokens;
  }

  authenticateRequest(request: Request, tokenType: TokenType): Session {
    const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    const session = this.sessionsByToken[tokenType].get(token);
    if (session === undefined || session.isRevoked) {
      throw new HttpError(401, 'unauthorized');
    }
    return session;
  }

  /** A refresh renews the session. */
  expireAccessTokens() {
    this.sessionsByToken.access.clear();
  }

  /** Only a new sign-in renews the session. */
  expireAllTokens() {
    this.expireAccessTokens();
    this.sessionsByToken.refresh.clear();
  }
}
