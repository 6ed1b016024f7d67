import { I18nextProvider } from 'react-i18next';
import { Provider, useSelector } from 'react-redux';

import { DialogProvider, ToastProvider } from '../components';
import { ServicesProvider } from '../context/ServicesProvider';
import i18n from '../i18n';
import { selectMode } from '../redux/sessionSlice';
import { ThemeProvider } from '../theme';

const ModeThemeProvider = ({ children }) => (
  <ThemeProvider role={useSelector(selectMode)}>{children}</ThemeProvider>
);

const AppProviders = ({ config, services, store, children }) => (
  <ServicesProvider config={config} services={services}>
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <ModeThemeProvider>
          <ToastProvider>
            <DialogProvider>{children}</DialogProvider>
          </ToastProvider>
        </ModeThemeProvider>
      </I18nextProvider>
    </Provider>
  </ServicesProvider>
);

export default AppProviders;
