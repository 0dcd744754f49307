export { SpeciesListScreen as default } from '@/features/importing/SpeciesListScreen';
