import { createContext, type ReactNode, useContext } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

/**
 * True where a cover is drawn inside the modal that is already open. Told to dismiss a modal while the one
 * above it is still closing, iOS leaves it in place, unseen and taking every touch.
 */
export const InOpenModal = createContext(false);

interface CoverProps {
  title: string;
  /** A phone's screen reader keeps to the top modal by itself. */
  covered?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window. */
export function Cover({ title, covered, onClose, children }: CoverProps) {
  return useContext(InOpenModal) ? (
    <View aria-modal style={StyleSheet.absoluteFill}>
      {children}
    </View>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
