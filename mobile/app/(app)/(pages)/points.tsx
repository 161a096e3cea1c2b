export { PointsScreen as default } from '@/components/benefits/PointsScreen';
