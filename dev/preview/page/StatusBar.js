import { useEffect, useState } from 'react';

const CLOCK_INTERVAL_MS = 10_000;

const formatCurrentTime = () =>
  new Date().toLocaleTimeString('en-GB', { timeStyle: 'short' });

const StatusBar = ({ isOffline }) => {
  const [time, setTime] = useState(formatCurrentTime);

  useEffect(() => {
    const timer = setInterval(
      () => setTime(formatCurrentTime()),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="status-bar" aria-hidden>
      <span>{time}</span>
      <svg width="50" height="12" fill="currentColor">
        <path
          d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z"
          opacity={isOffline ? 0.3 : 1}
        />
        <rect x="25" width="22" height="12" rx="3.5" />
        <rect x="48" y="4" width="2" height="4" rx="1" />
      </svg>
    </div>
  );
};

export default StatusBar;
