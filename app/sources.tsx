export { SourcesScreen as default } from '@/components/settings/lazyScreens';
