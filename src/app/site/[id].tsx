export { SiteScreen as default } from '@/detail/components/SiteScreen';
