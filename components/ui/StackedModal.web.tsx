import { useEffect, useState } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** The `setIsCovered` of each mounted modal, from the bottom of the stack. */
const coverSetters: ((isCovered: boolean) => void)[] = [];

/**
 * Hides a modal from screen readers while another covers it. react-native-web removes only its dialog role, and leaves
 * its content, name and `aria-modal` exposed.
 */
export function StackedModal(props: ModalProps) {
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    coverSetters.at(-1)?.(true);
    coverSetters.push(setIsCovered);
    return () => {
      coverSetters.splice(coverSetters.indexOf(setIsCovered), 1);
      coverSetters.at(-1)?.(false);
    };
  }, []);

  return <Modal {...props} aria-hidden={isCovered || undefined} />;
}
