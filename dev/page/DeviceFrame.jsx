import { useEffect, useRef, useState } from 'react';
import { getStandaloneOrigin } from '../devices';
import StatusBar from './StatusBar';

/** A wide frame is scaled down until it has room for the app's two panes. */
const MIN_WIDE_WIDTH = 860;

function useElementWidth(elementRef) {
  const [width, setWidth] = useState(MIN_WIDE_WIDTH);
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) =>
      setWidth(entry.contentRect.width),
    );
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef]);
  return width;
}

export default function DeviceFrame({
  device,
  title,
  isWide = false,
  children,
}) {
  const viewportRef = useRef(null);
  const viewportWidth = useElementWidth(viewportRef);
  const scale = isWide ? Math.min(1, viewportWidth / MIN_WIDE_WIDTH) : 1;

  return (
    <section className={isWide ? 'device wide' : 'device'} aria-label={title}>
      <div className="row">
        <h2>{title}</h2>
        <button className="plain" onClick={device.restartApp}>
          Restart app
        </button>
        <a
          href={getStandaloneOrigin(device.id)}
          target="_blank"
          rel="noreferrer">
          Open alone
        </a>
      </div>
      <div className="bezel">
        <StatusBar state={device.state} />
        <div className="viewport" ref={viewportRef}>
          <iframe
            key={device.id}
            id={device.id}
            title={title}
            src={device.origin}
            allow="clipboard-read; clipboard-write"
            style={{ '--scale': scale }}
          />
        </div>
      </div>
      <div className="device-options">{children}</div>
    </section>
  );
}
