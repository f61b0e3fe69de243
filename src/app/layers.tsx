export { LayersScreen as default } from '@/map/components/layers/LayersScreen';
