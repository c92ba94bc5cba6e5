export { KitScreen as default } from '@/components/survival/lazyScreens';
