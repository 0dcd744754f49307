export { ServerScreen as default } from '@/features/backup/ServerScreen';
