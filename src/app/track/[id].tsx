export { TrackScreen as default } from '@/tracks/components/TrackScreen';
