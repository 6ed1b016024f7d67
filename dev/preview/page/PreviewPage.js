import mascotUrl from '../../../src/assets/images/mascot.svg';
import { urls } from '../urls';
import DemoAccounts from './DemoAccounts';
import './page.css';
import Phone from './Phone';
import PositionSelect from './PositionSelect';
import TestCards from './TestCards';

const PreviewPage = () => (
  <div className="page preview">
    <aside className="panel">
      <header className="brand">
        <img src={mascotUrl} alt="" width="64" />
        <div>
          <h1>Lastloaf</h1>
          <p>Development preview</p>
        </div>
      </header>
      <ol className="steps">
        <li>Press Buyer above one phone and Operator above the other.</li>
        <li>Buy an offer from Fog &amp; Flour.</li>
        <li>
          As the operator, confirm it, mark it ready and enter the buyer’s code.
        </li>
      </ol>
      <DemoAccounts />
      <TestCards />
      <PositionSelect />
      <nav className="links">
        <a href={urls.mailInbox} target="_blank" rel="noreferrer">
          Mail inbox ↗
        </a>
        <a href="/app/" target="_blank">
          App alone ↗
        </a>
      </nav>
    </aside>
    <main className="phones">
      <Phone deviceName="first-phone" title="First phone" />
      <Phone deviceName="second-phone" title="Second phone" />
    </main>
  </div>
);

export default PreviewPage;
