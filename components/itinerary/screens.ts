// One chunk holds these screens, which keeps the components that they share out of the start-up script.
export { PasteScreen } from '@/components/paste/PasteScreen';

export { EditDaysScreen } from './EditDaysScreen';
export { QuickVerdictScreen } from './QuickVerdictScreen';
