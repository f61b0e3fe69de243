export { redirectIncomingUrl as redirectSystemPath } from '@/spots/incomingFiles';
