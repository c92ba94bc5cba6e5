export { NumbersScreen as default } from '@/components/survival/lazyScreens';
