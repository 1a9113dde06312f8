import { timingSafeEqual } from 'node:crypto';
import type { Role, RouteSpec } from '@loyalty/core/api/route';
import type { RouteKey } from '@loyalty/core/api/routeTable';
import type { FastifyRequest } from 'fastify';
import type { SessionService } from '../services/accounts/sessionService';
import type { DemoClock } from '../services/demo/demoClock';
import type { Installation } from '../services/installation';
import type { Till, TillKeyService } from '../services/tills/tillKeyService';
import { overloaded, signedOut, unauthorised } from '../utils/refusal';
import { sha256 } from '../utils/secrets';

declare module 'fastify' {
  interface FastifyRequest {
    /** Not in `routeOptions`, which Fastify builds anew each time it is read. */
    routeKey: RouteKey | undefined;
    userId: string | undefined;
    accountId: string | undefined;
    till: Till | undefined;
  }
  interface FastifyContextConfig {
    spec?: RouteSpec;
  }
}

interface GateServices {
  installation: Installation;
  sessions: SessionService;
  tills: TillKeyService;
  demoClock?: DemoClock;
}

export const bearerOf = (request: FastifyRequest): string => /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Decides, before the body is read, whether there is room for a request and whether its key opens the route. */
export class Gate {
  readonly tills: TillKeyService;
  private readonly adminKeyHash: Buffer;

  constructor(
    private readonly services: GateServices,
    adminKey: string,
    private readonly maxQueued: number
  ) {
    this.tills = services.tills;
    this.adminKeyHash = sha256(adminKey);
  }

  async admit(request: FastifyRequest, role: Role): Promise<void> {
    const { installation, demoClock } = this.services;
    // The admin is let in, since metrics matter most when the server is overloaded.
    if (installation.queued >= this.maxQueued && role !== 'admin') throw overloaded();
    if (demoClock) await demoClock.sync();
    if (role === 'guest') return;
    const bearer = bearerOf(request);
    if (bearer && (await this.opens(request, role, bearer))) return;
    if (role === 'shopper') throw signedOut();
    throw unauthorised('unauthorised', `This route needs a valid ${role === 'till' ? 'till' : 'admin'} key`);
  }

  /** For a request whose shopper has moved or gone since it was let in. */
  admitAgain(request: FastifyRequest, role: Role): Promise<void> {
    this.services.sessions.forget(bearerOf(request));
    return this.admit(request, role);
  }

  private async opens(request: FastifyRequest, role: Role, bearer: string): Promise<unknown> {
    if (role === 'shopper') {
      const holder = await this.services.sessions.holderOf(bearer);
      request.accountId = holder?.accountId;
      return (request.userId = holder?.userId);
    }
    if (role === 'till') return (request.till = await this.tills.tillOf(bearer));
    return timingSafeEqual(sha256(bearer), this.adminKeyHash);
  }
}
