import type {
  Credentials,
  Entitlement,
  ErrorCode,
  LookupResponse,
  Redemption,
  RedemptionRequest,
  RedemptionResponse,
  SessionResponse,
} from '../../src/domain/types';
import { ACTIVE_OPERATOR, DISABLED_OPERATOR } from '../testLogins';
import { createCodes, createEntitlements, createOperator, getTimestamp } from './sampleData';

export class FakeBackendError extends Error {
  readonly errorCode: ErrorCode;

  constructor(errorCode: ErrorCode) {
    super(`Request refused with ${errorCode}`);
    this.errorCode = errorCode;
  }
}

const UNRECOGNISED_LOOKUP: LookupResponse = {
  outcome: 'UNRECOGNISED',
  customer: null,
  entitlements: [],
  usedAt: null,
  usedSite: null,
  expiresAt: null,
  codeKind: null,
  ticketEntitlementId: null,
};

function issueToken(tokens: Set<string>): string {
  const token = Math.random().toString(36).slice(2);
  tokens.add(token);
  return token;
}

function getCustomerLabel(customerId: string): string {
  return `•••${customerId}`;
}

function getById<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) {
    throw new FakeBackendError('NOT_FOUND');
  }
  return row;
}

/** The server's data and rules for one operator, in memory. Tests edit the fields directly. */
export class FakeBackend {
  readonly operator = createOperator();
  readonly entitlements = createEntitlements();
  readonly codes = createCodes();
  /** Newest first. */
  readonly redemptions: Redemption[] = [];
  readonly accessTokens = new Set<string>();
  readonly refreshTokens = new Set<string>();

  signIn({ login, password }: Credentials): SessionResponse {
    const account = [ACTIVE_OPERATOR, DISABLED_OPERATOR].find(
      (candidate) => candidate.login === login.toLowerCase() && candidate.password === password,
    );
    if (!account) {
      throw new FakeBackendError('WRONG_CREDENTIALS');
    }
    if (account === DISABLED_OPERATOR) {
      throw new FakeBackendError('ACCOUNT_DISABLED');
    }
    return this.refreshSession(issueToken(this.refreshTokens));
  }

  refreshSession(refreshToken: string): SessionResponse {
    this.verifyToken(refreshToken, this.refreshTokens);
    return { token: issueToken(this.accessTokens), refreshToken, operator: this.operator };
  }

  verifyToken(token: string, validTokens = this.accessTokens): void {
    if (!validTokens.has(token)) {
      throw new FakeBackendError('INVALID_TOKEN');
    }
    if (!this.operator.active) {
      throw new FakeBackendError('NOT_AUTHORISED');
    }
  }

  getEntitlement(id: string): Entitlement {
    return getById(this.entitlements, id);
  }

  getRedemption(id: string): Redemption {
    return getById(this.redemptions, id);
  }

  lookUpCode(text: string): LookupResponse {
    // Phones drop the leading zero of an EAN-13.
    const normalizedCode = text.replace(/[\s-]/g, '').toUpperCase();
    const code = this.codes.get(normalizedCode) ?? this.codes.get(`0${normalizedCode}`);
    if (!code || code.status === 'revoked') {
      return UNRECOGNISED_LOOKUP;
    }

    const {
      customerId,
      entitlementId = null,
      expiresAt = null,
      usedAt = null,
      usedSite = null,
    } = code;
    const response = { ...UNRECOGNISED_LOOKUP, codeKind: code.kind, expiresAt, usedAt, usedSite };
    if (code.status !== 'active') {
      return { ...response, outcome: code.status === 'used' ? 'ALREADY_USED' : 'EXPIRED' };
    }
    return {
      ...response,
      outcome: 'VALID',
      customer: {
        id: customerId,
        organisationId: this.operator.organisationId,
        label: getCustomerLabel(customerId),
      },
      entitlements: this.entitlements.filter(
        (entitlement) => entitlement.customerId === customerId,
      ),
      ticketEntitlementId: entitlementId,
    };
  }

  redeemEntitlement({ id, entitlementId }: RedemptionRequest): RedemptionResponse {
    const entitlement = this.getEntitlement(entitlementId);
    const redemption =
      this.redemptions.find((candidate) => candidate.id === id) ??
      this.createRedemption(id, entitlement);
    if (redemption.entitlementId !== entitlementId) {
      throw new FakeBackendError('CONFLICT');
    }
    const { result, errorCode, reversedAt } = redemption;
    return { result, errorCode, reversedAt, entitlement };
  }

  private createRedemption(id: string, entitlement: Entitlement): Redemption {
    const redemption: Redemption = {
      id,
      entitlementId: entitlement.id,
      createdAt: getTimestamp(),
      serviceName_en: entitlement.serviceName_en,
      serviceName_lt: entitlement.serviceName_lt,
      customerLabel: getCustomerLabel(entitlement.customerId),
      result: entitlement.rejectionCode ? 'rejected' : 'ok',
      errorCode: entitlement.rejectionCode,
      reversedAt: null,
    };
    this.redemptions.unshift(redemption);
    if (redemption.result === 'ok') {
      this.consumeUse(entitlement, redemption);
    }
    return redemption;
  }

  private consumeUse(entitlement: Entitlement, { id, createdAt }: Redemption): void {
    const siteName = this.operator.site.name;
    entitlement.lastRedemption = { id, createdAt, siteName, operatorId: this.operator.id };
    entitlement.usedCount += 1;
    entitlement.periodUsed += 1;
    if (entitlement.remainingUses !== null) {
      entitlement.remainingUses -= 1;
    }
    if (entitlement.remainingUses !== 0) {
      return;
    }

    const ticket = [...this.codes.values()].find((code) => code.entitlementId === entitlement.id);
    entitlement.rejectionCode = ticket ? 'ALREADY_USED' : 'EXHAUSTED';
    entitlement.status = entitlement.kind === 'one_time' ? 'exhausted' : 'active';
    if (ticket) {
      Object.assign(ticket, { status: 'used', usedAt: createdAt, usedSite: siteName });
    }
  }
}
