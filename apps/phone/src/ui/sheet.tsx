import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '../i18n/strings.ts';
import { IconButton } from './icon-button';
import { Text } from './text';
import { column, GUTTER, HEAVY_RULE, MAX_CONTENT_WIDTH, makeStyles, space } from './theme';

interface Props {
  visible: boolean;
  title: string;
  /** Asked for by the close button, a tap outside, Escape and Android's Back. */
  onClose(): void;
  children?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

/** A choice or a short form over the screen: at the bottom of a phone, in the middle of a wide window. */
export function Sheet({ visible, title, onClose, children, footer }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const isWeb = Platform.OS === 'web';
  // iOS drops a sheet that opens while another fades out, so there a sheet only fades in.
  const [closesAtOnce, setClosesAtOnce] = useState(false);
  return (
    <Modal
      visible={visible}
      transparent
      animationType={isWeb || closesAtOnce ? 'none' : 'fade'}
      onShow={() => setClosesAtOnce(Platform.OS === 'ios')}
      onDismiss={() => setClosesAtOnce(false)}
      aria-label={title}
      onRequestClose={onClose}
      statusBarTranslucent
    >
      <KeyboardAvoidingView
        behavior={isWeb ? undefined : 'padding'}
        style={[styles.stage, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
      >
        <View aria-hidden style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, space.lg) }]}
        >
          <View style={styles.head}>
            <Text variant="title" heading style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={common('close')} onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={isWeb ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopWidth: HEAVY_RULE,
    borderColor: colors.ink,
    backgroundColor: colors.ground,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: GUTTER, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.lg },
}));
