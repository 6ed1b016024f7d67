import { createRoot } from 'react-dom/client';
import App from '../../App';
import './base.css';
import { createDeviceServices } from './deviceServices';
import { exposeDisplaySettings } from './displaySettings';
import { loadFonts } from './fonts';
import LinkOpenedPage from './page/LinkOpenedPage';
import PreviewPage from './page/PreviewPage';
import { createPreviewServices } from './services';
import { forwardLinkToRunningPreview } from './services/linking';
import { applySessionRequest } from './sessionRequest';
import { urls } from './urls';

const MIN_PAGE_WIDTH = 800;

const isFramed = window.parent !== window;

const createApp = async () => {
  const config = { apiUrl: urls.api };
  const previewServices = createPreviewServices();
  const services = isFramed
    ? createDeviceServices(previewServices, window.name)
    : previewServices;
  await applySessionRequest(services.storage);
  exposeDisplaySettings();
  document.body.classList.add('app');
  document.body.classList.toggle('framed', isFramed);
  return <App config={config} services={services} />;
};

const createRootElement = async () => {
  if (await forwardLinkToRunningPreview()) {
    window.close();
    return <LinkOpenedPage />;
  }
  const isPageRequested =
    location.pathname === '/' && window.innerWidth >= MIN_PAGE_WIDTH;
  return isPageRequested ? <PreviewPage /> : createApp();
};

if (location.origin === urls.preview) {
  Promise.all([createRootElement(), loadFonts()]).then(([element]) =>
    createRoot(document.getElementById('root')).render(element),
  );
} else {
  // The API allows one origin, so 127.0.0.1 and localhost are not interchangeable.
  location.replace(urls.preview + location.pathname + location.search);
}
