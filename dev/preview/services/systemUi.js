// Stand-ins for what the operating system draws above the app.

const BANNER_DURATION_MS = 6000;

const STYLES = `
  .system-banners, .system-dialog {
    color-scheme: light dark;
    font: 15px/1.35 NunitoSans-Regular, system-ui, sans-serif;
  }
  .system-banners {
    position: fixed; inset: 8px 8px auto; z-index: 10000;
    display: grid; gap: 6px; pointer-events: none;
  }
  .system-banners button, .system-dialog {
    border: 0; border-radius: 20px; box-shadow: 0 8px 30px #0004;
    background: light-dark(#fff, #2c2c2e); color: light-dark(#1c1c1e, #f2f2f7);
  }
  .system-banners button {
    display: grid; gap: 1px; padding: 12px 16px; font: inherit; text-align: start;
    cursor: pointer; pointer-events: auto;
  }
  :is(.system-banners, .system-dialog) strong { font: 15px/1.35 NunitoSans-Bold; }
  .system-banners small { opacity: 0.7; }
  .system-dialog { width: 260px; padding: 20px; }
  .system-dialog::backdrop { background: #0006; }
  .system-dialog p { white-space: pre-wrap; overflow-wrap: anywhere; }
  .system-dialog button {
    width: 100%; height: 44px; border: 0; border-radius: 14px; font: inherit;
    background: light-dark(#e9e9ee, #48484a); cursor: pointer;
  }
`;

export const createElement = (tagName, properties, ...children) => {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
};

const getBannerList = () =>
  document.querySelector('.system-banners') ??
  document.body.appendChild(
    createElement(
      'div',
      { className: 'system-banners', role: 'log', ariaLabel: 'Notifications' },
      createElement('style', {}, STYLES),
    ),
  );

export const showBanner = ({ title, body, onPress }) => {
  const banner = createElement(
    'button',
    {
      onclick: () => {
        banner.remove();
        onPress();
      },
    },
    createElement('small', {}, 'Lastloaf · now'),
    createElement('strong', {}, title),
    createElement('span', {}, body),
  );
  // A phone shows one banner at a time.
  getBannerList().querySelector('button')?.remove();
  getBannerList().append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
};

export const showSystemDialog = ({ title, message }) => {
  const dialog = createElement(
    'dialog',
    {
      className: 'system-dialog',
      ariaLabel: title,
      onclose: () => dialog.remove(),
    },
    createElement('style', {}, STYLES),
    createElement('strong', {}, title),
    createElement('p', {}, message),
    createElement('button', { onclick: () => dialog.close() }, 'Close'),
  );
  document.body.appendChild(dialog).showModal();
};
