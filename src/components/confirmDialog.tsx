import {Dialog} from '@rneui/themed';
import {ScrollView, StyleSheet, View} from 'react-native';
import {strings} from 'strings';
import {AppButton} from './buttons';
import {MODAL_PROPS} from './modalProps';
import {BodyText, TitleText} from './typography';

type Props = {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Also called for the backdrop and Android's back button. */
  onCancel(): void;
};

/** Open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmTitle,
  cancelTitle = strings.common.cancel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <Dialog
      {...MODAL_PROPS}
      isVisible
      aria-label={title}
      onBackdropPress={onCancel}
      pressableProps={{accessible: false, tabIndex: -1}}>
      <ScrollView contentContainerStyle={styles.content}>
        <TitleText>{title}</TitleText>
        <BodyText tone="mutedText">{message}</BodyText>
        <View style={styles.buttons}>
          <AppButton
            testID="dialog-cancel-button"
            variant="secondary"
            title={cancelTitle}
            onPress={onCancel}
            style={styles.button}
          />
          <AppButton
            testID="dialog-confirm-button"
            variant={isDestructive ? 'danger' : 'primary'}
            title={confirmTitle}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: {gap: 10},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 10},
  button: {flexGrow: 1},
});
