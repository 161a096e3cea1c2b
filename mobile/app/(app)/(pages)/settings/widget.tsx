export { WidgetSettingsScreen as default } from '@/components/widget/WidgetSettingsScreen';
