export { VerifyScreen as default } from '@/components/terms/VerifyScreen';
