import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../src/utils/durations';

const timeFormat = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });

export default function StatusBar({ state }) {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setTimeMs(Date.now()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, []);

  if (!state) {
    return <div className="status-bar">Starting…</div>;
  }
  return (
    <div className="status-bar">
      <time>{timeFormat.format(timeMs + state.skewMs)}</time>
      {state.isOnline ? (
        <span>Wi-Fi</span>
      ) : (
        <span className="error">No network</span>
      )}
      {state.battery && <span>{state.battery.percent}%</span>}
    </div>
  );
}
