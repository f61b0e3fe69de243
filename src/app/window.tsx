export { WindowScreen as default } from '@/planner/components/WindowScreen';
