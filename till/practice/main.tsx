import { createApiCaller } from '../client/apiCaller';
import { createTillClient } from '../client/tillClient';
import { createLane } from './lane';
import { mountPage } from './mountPage';
import { PracticePage } from './parts/PracticePage';
import './styles/base.css';
import './styles/practice.css';
import './styles/till.css';

void mountPage(setup => {
  const lanes = setup.tills.map(({ name, key }) => createLane(name, createTillClient({ baseUrl: '', key }), setup.products));
  // One try only: moving the clock is the one call here that is not safe to repeat.
  const callDemo = createApiCaller({ baseUrl: '', key: setup.adminKey, tries: 1, timeoutMs: 120_000 });
  return <PracticePage setup={setup} lanes={lanes} callDemo={callDemo} />;
});
