export { ImportProjectScreen as default } from '@/features/projectFile/ImportProjectScreen';
