export const FOCUSED_DEVICE_KEY = 'preview:focusedDevice';
export const SESSION_REQUEST_KEY = 'preview:sessionRequest';
