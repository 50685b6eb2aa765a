export { PlainStack as default } from '@/components/navigation/plain-stack';

export const unstable_settings = { anchor: 'welcome' };
