import { useRef, useState } from 'react';
import accounts from '../../demo/accounts.json';
import {
  createDeviceStorage,
  setFocusedDevice,
  setSimulatedOffline,
} from '../deviceServices';
import { SESSION_REQUEST_KEY } from '../storageKeys';
import { createDemoSessionRequest } from './demoSession';
import './phone.css';
import StatusBar from './StatusBar';

const APP_PATH = '/app/';

const Phone = ({ deviceName, title }) => {
  const frameRef = useRef(null);
  const [isOffline, setIsOffline] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const restartApp = async sessionRequest => {
    await createDeviceStorage(deviceName).setItem(
      SESSION_REQUEST_KEY,
      JSON.stringify(sessionRequest),
    );
    setFocusedDevice(deviceName);
    setIsOffline(false);
    setHasFailed(false);
    frameRef.current.contentWindow.location.replace(APP_PATH);
  };

  const signIn = role =>
    createDemoSessionRequest(role).then(restartApp, () => setHasFailed(true));

  const toggleOffline = () => {
    setSimulatedOffline(frameRef.current.contentWindow, !isOffline);
    setIsOffline(!isOffline);
  };

  return (
    <section className="phone" aria-label={title}>
      <div className="phone-controls">
        {Object.entries(accounts.logins).map(([role, { displayName }]) => (
          <button
            key={role}
            className={`account ${role}`}
            title={`Sign in as ${displayName}`}
            onClick={() => signIn(role)}
          >
            {role}
          </button>
        ))}
        <button
          title="Erase this phone’s data, as on a fresh install"
          onClick={() => restartApp({})}
        >
          Reset
        </button>
        <button role="switch" aria-checked={isOffline} onClick={toggleOffline}>
          Offline
        </button>
      </div>
      {hasFailed && (
        <p className="phone-error" role="alert">
          Sign-in failed. Is the server running with its demo data?
        </p>
      )}
      <div className="phone-screen">
        <iframe ref={frameRef} name={deviceName} title={title} src={APP_PATH} />
        <StatusBar isOffline={isOffline} />
        <div className="home-indicator" />
      </div>
    </section>
  );
};

export default Phone;
