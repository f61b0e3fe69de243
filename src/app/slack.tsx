export { SlackListScreen as default } from '@/slack/components/SlackListScreen';
