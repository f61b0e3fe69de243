export { ImportSheet as default } from '@/spots/components/ImportSheet';
