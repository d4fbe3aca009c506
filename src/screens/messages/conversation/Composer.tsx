import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { colors, sizes, spacing, typography } from '../../../config/theme';
import { messageBodySchema } from '../../../domain/messages/message';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRequireAccount } from '../../../hooks/useRequireAccount';
import { useSession } from '../../../hooks/useSession';
import { translateIssue } from '../../../i18n/translateIssue';
import { useFormatter } from '../../../i18n/useFormatter';
import { useDraft } from './useDraft';

interface ComposerProps {
  conversationKey: string;
  onTyping(isTyping: boolean): void;
  onSubmit(senderId: string, body: string): void;
}

export function Composer({
  conversationKey,
  onTyping,
  onSubmit,
}: ComposerProps) {
  const { t } = useFormatter();
  const { status, user } = useSession();
  const isOnline = useIsOnline();
  const requireAccount = useRequireAccount();
  const [text, setText] = useDraft(conversationKey);
  const [isFocused, setIsFocused] = useState(false);
  const { data: body, error } = messageBodySchema.safeParse(text, {
    error: issue => translateIssue(issue, t),
  });
  const isEmpty = text === '';
  const lengthIssue = error?.issues.find(({ code }) => code === 'too_big');

  function changeText(newText: string) {
    setText(newText);
    onTyping(newText !== '');
  }

  function submitText() {
    if (!user) {
      void requireAccount();
    } else if (body) {
      onSubmit(user.id, body);
      changeText('');
    }
  }

  return (
    <>
      {lengthIssue && (
        <AppText role="alert" variant="small" color="dangerText">
          {lengthIssue.message}
        </AppText>
      )}
      <Row align="flex-end">
        <View
          style={[
            styles.box,
            isFocused && styles.focusedBox,
            !isOnline && styles.disabledBox,
          ]}
        >
          {isEmpty && (
            <AppText aria-hidden color="textCaption" style={styles.padding}>
              {t('messages.composer.placeholder')}
            </AppText>
          )}
          <TextInput
            aria-label={t('messages.composer.placeholder')}
            value={text}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            editable={isOnline}
            multiline
            // An empty input takes the placeholder's size, so the box shrinks after a send.
            style={[
              styles.padding,
              styles.input,
              isEmpty && StyleSheet.absoluteFill,
            ]}
          />
        </View>
        <IconButton
          icon="send"
          label={t('messages.composer.send')}
          appearance="primary"
          isDisabled={!isOnline || !body || status === 'loading'}
          onPress={submitText}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  focusedBox: { borderColor: colors.primary },
  disabledBox: { borderColor: colors.border, backgroundColor: colors.screen },
  padding: { paddingHorizontal: spacing.lg, paddingVertical: 11 },
  input: {
    ...typography.body,
    maxHeight: 120,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
