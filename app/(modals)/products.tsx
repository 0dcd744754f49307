export { ProductsScreen as default } from '@/features/taper/ProductsScreen';
