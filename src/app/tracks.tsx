export { TracksScreen as default } from '@/tracks/components/TracksScreen';
