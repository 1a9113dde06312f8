import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createTillClient } from './tillClient';

// The real server cannot be made to drop or garble a reply, so a scripted one plays the network's part.
const answer =
  (status, body, headers = {}) =>
  response =>
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
const hangUp = response => response.destroy();
const hang = () => {};

let server;
const tillAgainst = async (script, options = {}) => {
  const seen = [];
  server = createServer(async (request, response) => {
    seen.push({ call: `${request.method} ${request.url}`, key: request.headers.authorization, body: await text(request), at: Date.now() });
    script[Math.min(seen.length, script.length) - 1](response);
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  return { seen, till: createTillClient({ baseUrl: `http://127.0.0.1:${server.address().port}`, key: 'k', retryDelayMs: 1, ...options }) };
};

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

const PHONE = { dueCents: 250, tender: 'phone' };

test('a commit whose reply is lost or garbled is resent unchanged', async () => {
  const { till, seen } = await tillAgainst([hangUp, answer(502, 'Bad gateway'), answer(200, '<html>'), answer(200, { status: 'paid' })]);
  expect(await till.commit('7/12', PHONE)).toEqual({ ok: true, value: { status: 'paid' } });
  const sent = { call: 'POST /api/till/sales/7%2F12/commit', key: 'Bearer k', body: JSON.stringify(PHONE) };
  expect(seen).toMatchObject([sent, sent, sent, sent]);
});

test('silence is not a decline', async () => {
  const { till } = await tillAgainst([hang], { timeoutMs: 20, tries: 2 });
  expect(await till.commit('a', PHONE)).toMatchObject({ ok: false, code: 'no_answer', nextStep: 'repeat_call' });
});

test('a refusal is sent once, and says what to do next', async () => {
  const { till, seen } = await tillAgainst([answer(409, { code: 'staff_needed', message: 'Age check', checks: ['age'] })]);
  expect(await till.commit('a', PHONE)).toEqual({
    ok: false,
    code: 'staff_needed',
    message: 'Age check',
    details: { checks: ['age'] },
    nextStep: 'call_staff',
  });
  expect(seen).toHaveLength(1);
});

test('an overloaded server is left alone for as long as it asks', async () => {
  const { till, seen } = await tillAgainst([answer(503, {}, { 'retry-after': '1' }), answer(200, { status: 'open' })]);
  await till.status('a');
  expect(seen[1].at - seen[0].at).toBeGreaterThanOrEqual(950);
});

test('waiting on a pending sale outlasts a gap in the network', async () => {
  const { till } = await tillAgainst([answer(200, { status: 'pending' }), hangUp, answer(200, { status: 'paid' })], { tries: 1 });
  expect(await till.waitWhilePending('a', { everyMs: 1 })).toEqual({ ok: true, value: { status: 'paid' } });
});

test('waiting gives up with the sale still pending', async () => {
  const { till } = await tillAgainst([answer(200, { status: 'pending' })]);
  expect(await till.waitWhilePending('a', { forMs: 20, everyMs: 5 })).toEqual({ ok: true, value: { status: 'pending' } });
});
