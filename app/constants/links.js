export const APP_SCHEME = 'driverdispatch://';
