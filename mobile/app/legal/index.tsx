export { LegalIndexScreen as default } from '@/components/legal/LegalIndexScreen';
