export { PaywallScreen as default } from '@/billing/components/PaywallScreen';
