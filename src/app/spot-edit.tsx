export { SpotEditSheet as default } from '@/spots/components/SpotEditSheet';
