import { installChromiumIfMissing } from './support/chromium';
import { run } from './support/run';

installChromiumIfMissing();
run('npm run --silent build');
run('jest', { TEST_DATABASE_URL: '' });
if (process.env.TEST_DATABASE_URL) run('jest --selectProjects node --testPathPattern "server/|till/"');
run('playwright test');
