import type { ShopperTransaction } from '../../database/transaction';
import { deleteGuardsIdleSince, deleteWindowsEndedBy } from '../../repositories/guardRepository';
import {
  deleteSession,
  deleteSessionsIdleSince,
  deleteSessionsOf,
  findSession,
  insertSession,
  type SessionHolder,
  touchSession,
} from '../../repositories/sessionRepository';
import { DAY_MS, HOUR_MS, shifted } from '../../utils/clock';
import type { Job } from '../../utils/job';
import { randomSecret, sha256 } from '../../utils/secrets';
import type { Platform } from '../platform';
import type { ShopperHooks } from './shopperHooks';

const IDLE_LIMIT_MS = 90 * DAY_MS;
/** Noting every use would make each request a write. */
const TOUCH_AFTER_MS = HOUR_MS;

export class SessionService {
  readonly tidyJob: Job = { name: 'forget lapsed sign-ins', everySeconds: 3600, runDue: () => this.tidy() };

  constructor(
    private readonly platform: Platform,
    private readonly hooks: readonly ShopperHooks[]
  ) {}

  /** Asks the database every time, so a sign-out holds at once on every process. */
  async holderOf(token: string): Promise<SessionHolder | undefined> {
    const { db, clock } = this.platform;
    const tokenHash = sha256(token);
    const [session] = await db.read(findSession(tokenHash));
    if (!session) return undefined;
    const now = clock.now();
    const idleMs = now.getTime() - session.lastUsedMs;
    if (idleMs >= IDLE_LIMIT_MS) return undefined;
    if (idleMs >= TOUCH_AFTER_MS) await db.run(touchSession(tokenHash, now));
    return session;
  }

  open(tx: ShopperTransaction, accountId: string): string {
    const token = randomSecret();
    tx.write(insertSession(sha256(token), tx.shopper.userId, accountId, this.platform.clock.now()));
    return token;
  }

  signOut(userId: string, token: string): Promise<void> {
    return this.platform.db.forShopper(userId, [deleteSession(sha256(token))], tx => this.tellDomains(tx));
  }

  signOutOthers(userId: string, token: string): Promise<void> {
    return this.platform.db.forShopper(userId, tx => this.endAll(tx, token));
  }

  endAll(tx: ShopperTransaction, exceptToken?: string): Promise<void> {
    tx.write(deleteSessionsOf(tx.shopper.userId, exceptToken === undefined ? null : sha256(exceptToken)));
    return this.tellDomains(tx);
  }

  private async tellDomains(tx: ShopperTransaction): Promise<void> {
    for (const hooks of this.hooks) await hooks.signedOut?.(tx);
  }

  private async tidy(): Promise<number> {
    const { db, clock } = this.platform;
    const now = clock.now();
    await db.run(deleteSessionsIdleSince(shifted(now, -IDLE_LIMIT_MS)));
    await db.run(deleteGuardsIdleSince(shifted(now, -DAY_MS)));
    await db.run(deleteWindowsEndedBy(now));
    return 0;
  }
}
