export { CardDetailScreen as default } from '@/components/membership/CardDetailScreen';
