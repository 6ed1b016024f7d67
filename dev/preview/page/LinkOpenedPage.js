import mascotUrl from '../../../src/assets/images/mascot.svg';

const LinkOpenedPage = () => (
  <main className="page link-opened">
    <img src={mascotUrl} alt="" width="140" />
    <h1>Opened in Lastloaf</h1>
    <p>Close this tab and return to the app.</p>
  </main>
);

export default LinkOpenedPage;
