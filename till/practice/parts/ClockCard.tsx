import { useCallback, useState, type ReactElement } from 'react';
import type { ApiCaller } from '../../client/apiCaller';
import { usePolling } from '../usePolling';

const DAY = 86_400;
const JUMPS: [label: string, seconds: number][] = [
  ['+1 min', 60],
  ['+30 min', 1_800],
  ['+3 h', 10_800],
  ['+1 day', DAY],
  ['+3 days', 3 * DAY],
  ['+30 days', 30 * DAY],
];

export const ClockCard = ({ callDemo }: { callDemo: ApiCaller }): ReactElement => {
  const [time, setTime] = useState('…');
  const [moving, setMoving] = useState(false);
  const [failure, setFailure] = useState<string>();

  const read = useCallback(async () => {
    const reply = await callDemo('GET /settings', {});
    if (!reply.ok) return;
    const { now, timeZone } = reply.value;
    setTime(new Date(now).toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone }));
  }, [callDemo]);
  usePolling(read, 10_000);

  const advance = async (advanceSeconds: number): Promise<void> => {
    setMoving(true);
    const reply = await callDemo('POST /demo/clock', { body: { advanceSeconds } });
    setFailure(reply.ok ? undefined : reply.message);
    await read();
    setMoving(false);
  };

  return (
    <section className="card control" aria-labelledby="clock">
      <h2 id="clock">
        Clock <time>{time}</time>
      </h2>
      <div className="choices thirds">
        {JUMPS.map(([label, seconds]) => (
          <button key={label} className="button" disabled={moving} onClick={() => advance(seconds)}>
            {label}
          </button>
        ))}
      </div>
      <p className={failure ? 'notice error' : 'hint'}>{failure ?? 'Forward only. Debits that fall due are taken.'}</p>
    </section>
  );
};
