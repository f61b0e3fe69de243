export { redirectIncomingLink as redirectSystemPath } from '@/shell/incomingLinks';
