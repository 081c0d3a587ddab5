import type {ModalProps} from 'react-native';

/** Without these, iOS rotates a modal to portrait and Android leaves the system bars undimmed. */
export const MODAL_PROPS: ModalProps = {
  supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
};
