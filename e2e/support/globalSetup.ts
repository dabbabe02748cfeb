export { exportWebApp as default } from './webApp.ts';
