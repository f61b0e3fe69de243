export { DisclaimerSheet as default } from '@/settings/components/DisclaimerSheet';
