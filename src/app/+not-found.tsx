export { UnknownRouteScreen as default } from '@/shell/components/UnknownRouteScreen';
