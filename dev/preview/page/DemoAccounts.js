import accounts from '../../demo/accounts.json';
import CopyButton from './CopyButton';

const DemoAccounts = () => (
  <section>
    <h2>Demo accounts</h2>
    <dl>
      {Object.entries(accounts.logins).map(([role, account]) => (
        <div key={role}>
          <dt className="role">{role}</dt>
          <dd>
            <CopyButton text={account.email} />
          </dd>
        </div>
      ))}
      <div>
        <dt>Password</dt>
        <dd>
          <CopyButton text={accounts.password} />
        </dd>
      </div>
    </dl>
  </section>
);

export default DemoAccounts;
