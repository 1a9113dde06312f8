import type { PracticeSetup } from '@loyalty/core/api/demo';
import { useRef, useState, type ReactElement } from 'react';
import type { ApiCaller } from '../../client/apiCaller';
import type { Lane } from '../lane';
import { readPhone } from '../readPhone';
import { ClockCard } from './ClockCard';
import { Guide } from './Guide';
import { MailboxCard } from './MailboxCard';
import { ProviderCard } from './ProviderCard';
import { ReturnsDesk } from './ReturnsDesk';
import { SaleDesk } from './SaleDesk';

interface Props {
  setup: PracticeSetup;
  lanes: Lane[];
  callDemo: ApiCaller;
}

export const PracticePage = ({ setup, lanes, callDemo }: Props): ReactElement => {
  const phone = useRef<HTMLIFrameElement>(null);
  const [lane, setLane] = useState(lanes[0] as Lane);
  const [returning, setReturning] = useState<{ receiptNumber?: string }>();

  return (
    <>
      <header className="masthead" aria-label="Practice till">
        <h1>Practice till</h1>
        <span>{setup.store.name}</span>
        <nav aria-label="Demo pages">
          <a href="/till/barcodes" target="_blank">
            Barcodes to scan
          </a>
          <a href="/" target="_blank">
            The app on its own
          </a>
          <a href="/api/docs" target="_blank">
            API reference
          </a>
        </nav>
      </header>
      <main className="practice" aria-label="Phone and till">
        <div className="phone">
          <iframe ref={phone} src="/" title="The shopper’s phone" allow="camera; geolocation; screen-wake-lock" />
        </div>
        <div className="counter">
          <Guide shopper={setup.shopper} />
          <section className="card till" aria-label="Till">
            <div className="tabs">
              {lanes.map(each => (
                <button
                  key={each.name}
                  aria-pressed={!returning && each === lane}
                  onClick={() => {
                    setLane(each);
                    setReturning(undefined);
                  }}
                >
                  {each.name}
                </button>
              ))}
              <button aria-pressed={Boolean(returning)} onClick={() => setReturning(current => current ?? {})}>
                Returns
              </button>
            </div>
            {returning ? (
              <ReturnsDesk till={lane.till} receiptNumber={returning.receiptNumber} />
            ) : (
              <SaleDesk
                key={lane.name}
                lane={lane}
                products={setup.products}
                readPhone={() => readPhone(phone.current as HTMLIFrameElement)}
                onReturn={receiptNumber => setReturning({ receiptNumber })}
              />
            )}
          </section>
          <div className="controls">
            <MailboxCard callDemo={callDemo} />
            <ClockCard callDemo={callDemo} />
            <ProviderCard callDemo={callDemo} />
          </div>
        </div>
      </main>
    </>
  );
};
