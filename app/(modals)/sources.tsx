export { SourcesScreen as default } from '@/features/catalog/SourcesScreen';
