export { SignedInScreen as default } from '@/features/backup/SignedInScreen';
