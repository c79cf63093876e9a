import { createContext, useContext } from 'react';
import { Modal } from 'react-native';

const IsInsideModalContext = createContext(false);

/**
 * The native modal that shows a Sheet. Wrap sheets that replace each other in one, and they share
 * it: iOS leaves an empty modal that blocks every touch when two modal transitions overlap.
 */
export function SheetModal({ label, onClose, children }) {
  const isInsideModal = useContext(IsInsideModalContext);
  if (isInsideModal) {
    return children;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <IsInsideModalContext.Provider value={true}>{children}</IsInsideModalContext.Provider>
    </Modal>
  );
}
