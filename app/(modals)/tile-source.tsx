export { TileSourceScreen as default } from '@/features/map/TileSourceScreen';
