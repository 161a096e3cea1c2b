export { TermsScreen as default } from '@/components/terms/TermsScreen';
