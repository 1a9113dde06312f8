import { useTestServer } from '../../testing/testServer';
import { loadProvider } from './loadProvider';
import { HOLD_MS, LocalProvider } from './localProvider';
import { type ContractFixture, PROVIDER_CONTRACT } from './providerContract';

const server = useTestServer();

const fixtureOf = (provider = new LocalProvider(server.db, server.services.platform.clock)): ContractFixture => ({
  provider,
  cardToken: 'local_good',
  decliningToken: 'another_providers',
  lapseHolds: async () => void (await server.advance(HOLD_MS / 1000)),
});

describe('the local provider', () => {
  it.each(Object.entries(PROVIDER_CONTRACT))('%s', (_name, check) => check(fixtureOf()));
});

describe('the contract', () => {
  it('fails an adapter that ignores idempotency keys', async () => {
    const fixture = fixtureOf();
    const authorise = fixture.provider.authorise.bind(fixture.provider);
    fixture.provider.authorise = request => authorise({ ...request, key: crypto.randomUUID() });
    const results = await Promise.allSettled(
      Object.values(PROVIDER_CONTRACT)
        .slice(0, 5)
        .map(check => check(fixture))
    );
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected', 'rejected', 'rejected']);
  });
});

describe('an adapter module', () => {
  it('is refused by name when it is missing', async () => {
    await expect(loadProvider('no/such/adapter.mjs')).rejects.toThrow('no/such/adapter.mjs could not be loaded');
  });
});
