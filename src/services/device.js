export const getLocale = () => Intl.DateTimeFormat().resolvedOptions().locale;
