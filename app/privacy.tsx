import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export default createLazyScreen('PrivacyScreen');
