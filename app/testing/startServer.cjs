const { execFileSync } = require('node:child_process');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { startDemo, ADMIN_KEY } = require('../../e2e/support/demoServer');

module.exports = async function startServer() {
  execFileSync('npm', ['run', '--silent', 'build', '--', 'server', 'till'], { stdio: 'inherit' });
  const folder = mkdtempSync(join(tmpdir(), 'loyalty-app-tests-'));
  const server = await startDemo(folder);
  process.env.EXPO_PUBLIC_API_URL = server.url;
  process.env.APP_TESTS_ADMIN_KEY = ADMIN_KEY;
  globalThis.stopAppTestServer = async () => {
    await server.stop('SIGKILL');
    rmSync(folder, { recursive: true });
  };
};
