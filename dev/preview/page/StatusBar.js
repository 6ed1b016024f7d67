import { useEffect, useState } from 'react';

const CLOCK_INTERVAL_MS = 10_000;

const formatCurrentTime = () =>
  new Date().toLocaleTimeString('en-GB', { timeStyle: 'short' });

const buildMaskImage = (time, isOffline) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 330 16">
    <text y="14" font-family="system-ui" font-size="15" font-weight="600">${time}</text>
    <path d="M280 10h3v4h-3zM285 8h3v6h-3zM290 5h3v9h-3zM295 2h3v12h-3z" opacity="${isOffline ? 0.3 : 1}"/>
    <rect x="305" y="2" width="22" height="12" rx="3.5"/>
    <rect x="328" y="6" width="2" height="4" rx="1"/>
  </svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
};

const StatusBar = ({ isOffline }) => {
  const [time, setTime] = useState(formatCurrentTime);

  useEffect(() => {
    const timer = setInterval(
      () => setTime(formatCurrentTime()),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  const style = { maskImage: buildMaskImage(time, isOffline) };
  return <div className="status-bar" style={style} />;
};

export default StatusBar;
