import { MessageBody } from '@bellwether/contract/chat/schemas';
import { problemOf } from '@bellwether/contract/errors';
import { deleteAttachment } from '@bellwether/contract/files/routes';
import type { Attachment } from '@bellwether/contract/files/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { AttachSheet } from '@/components/files/attach-sheet';
import { Chip } from '@/components/ui/chips';
import { inputStyles } from '@/components/ui/fields/field';
import { IconButton } from '@/components/ui/icon-button';
import { Inline, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-me';
import { useOutbox } from '@/hooks/use-outbox';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { describeProblem } from '@/src/i18n';
import { changeDraft, currentDraft, NO_DRAFT, useDraft, type Draft } from '@/src/store/drafts';
import { color, ink, MAX_FONT_SCALE, size, space, typeScale } from '@/src/theme';
import { showFailure } from '@/src/utils/toast';

interface Props {
  threadId: string;
  /** A team thread's, whose storage its files count against. */
  locationId?: string;
  onSend?: () => void;
}

export function Composer({ threadId, locationId, onSend }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { body, attachments } = useDraft(me.id, threadId);
  const { queue } = useOutbox('message');
  const discardUpload = useWrite(deleteAttachment);
  const attaching = useSheet();
  const [issue] = MessageBody.safeParse(body).error?.issues ?? [];
  const change = (changes: Partial<Draft>): void => changeDraft(me.id, threadId, changes);

  function handleSend(): void {
    // From the store, which the first of several fast taps has emptied before anything is drawn again.
    const draft = currentDraft(me.id, threadId);
    const text = MessageBody.safeParse(draft.body).data;
    const [firstFile, ...otherFiles] = draft.attachments;
    if (text === undefined || !(text || firstFile)) return;

    const stored = [firstFile, ...otherFiles].map((attachment, index) =>
      queue({ threadId, body: index === 0 ? text : '', attachmentId: attachment?.id, attachment }),
    );
    change(NO_DRAFT);
    Promise.all(stored).then(onSend, (error: unknown) => {
      change(draft);
      showFailure(error);
    });
  }

  /** With a browser's keyboard, Enter sends and Shift+Enter starts a line. */
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (Platform.OS !== 'web' || key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    handleSend();
  }

  function handleUploaded(uploaded: Attachment[]): void {
    change({ attachments: [...currentDraft(me.id, threadId).attachments, ...uploaded] });
  }

  function handleRemove(id: string): void {
    change({ attachments: attachments.filter((other) => other.id !== id) });
    void Promise.allSettled([discardUpload.send({ id })]);
  }

  return (
    <Stack style={styles.composer}>
      {attachments.length > 0 && (
        <Inline wrap style={styles.note}>
          {attachments.map(({ id, fileName: name }) => (
            <Chip
              key={id}
              isActive
              icon="attach"
              trailingIcon="close"
              label={name}
              aria-label={t('chat.remove_file', { name })}
              onPress={() => handleRemove(id)}
            />
          ))}
        </Inline>
      )}
      {issue && (
        <Text role="alert" variant="detail" tone="bad" style={styles.note}>
          {describeProblem(problemOf(issue))}
        </Text>
      )}
      <Inline gap="hair" style={styles.controls}>
        <IconButton icon="attach" label={t('chat.attach')} onPress={attaching.open} />
        <TextInput
          multiline
          aria-label={t('chat.message')}
          aria-invalid={issue !== undefined}
          placeholder={t('chat.message')}
          placeholderTextColor={ink.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={body}
          onChangeText={(text) => change({ body: text })}
          onKeyPress={handleKeyPress}
          style={[inputStyles.text, styles.input]}
        />
        <IconButton
          icon="arrow-up"
          tone="onAccent"
          label={t('chat.send')}
          disabled={issue !== undefined}
          onPress={handleSend}
          style={styles.send}
        />
      </Inline>
      {attaching.isOpen && (
        <AttachSheet
          multiple
          target={{ ownerType: 'thread', ownerId: threadId, locationId }}
          onUploaded={handleUploaded}
          onClose={attaching.close}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  composer: {
    paddingVertical: space.tight,
    paddingStart: space.hair,
    paddingEnd: space.snug,
    borderTopWidth: 1,
    borderTopColor: color.line,
  },
  note: { paddingStart: space.snug, paddingBottom: space.hair, rowGap: 0 },
  controls: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: size.touch,
    maxHeight: 3 * size.touch,
    paddingHorizontal: space.base,
    paddingVertical: (size.touch - typeScale.body.lineHeight) / 2,
    lineHeight: typeScale.body.lineHeight,
    borderRadius: size.touch / 2,
    backgroundColor: color.card,
    outlineColor: ink.accent,
    // A phone's input grows with its text by itself.
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
  send: { marginStart: space.hair, backgroundColor: ink.accent },
});
