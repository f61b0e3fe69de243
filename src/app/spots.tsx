export { SpotsSheet as default } from '@/spots/components/SpotsSheet';
