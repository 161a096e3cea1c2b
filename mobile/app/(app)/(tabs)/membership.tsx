export { MembershipScreen as default } from '@/components/membership/MembershipScreen';
