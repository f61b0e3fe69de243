export { MapTimeScreen as default } from '@/map/components/MapTimeScreen';
