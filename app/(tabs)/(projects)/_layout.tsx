export { AppStack as default } from '@/features/shell/AppStack';
