export { SignsScreen as default } from '@/components/survival/lazyScreens';
