export { QuickVerdictScreen as default } from '@/components/quick/lazyScreens';
