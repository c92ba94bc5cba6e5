/** A phone presents each modal in a layer of its own, which keeps a screen reader out of the modals beneath. */
export { Modal as StackedModal } from 'react-native';
