import cards from '../../demo/cards.json';
import CopyButton from './CopyButton';

const CARD_LABELS = {
  success: 'Pays',
  declined: 'Declined',
  insufficientFunds: 'No funds',
  threeDSecure: '3-D Secure',
};

const TestCards = () => (
  <section>
    <h2>Test cards</h2>
    <dl>
      {Object.entries(CARD_LABELS).map(([outcome, label]) => (
        <div key={outcome}>
          <dt>{label}</dt>
          <dd>
            <CopyButton text={cards[outcome].replace(/\d{4}(?=\d)/g, '$& ')} />
          </dd>
        </div>
      ))}
    </dl>
    <p className="hint">Any future expiry date and any three digits.</p>
  </section>
);

export default TestCards;
