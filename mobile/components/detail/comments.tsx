import { checkComment, isBlankText } from '@form-approval/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Entry } from '@/components/timeline/entry';
import { personName, type RecordView } from '@/components/timeline/progress-words';
import { MORE_AT_ONCE, useLongerHistory } from '@/components/timeline/use-longer-history';
import { Button } from '@/components/ui/button';
import { ConnectHint } from '@/components/ui/connect-hint';
import { ErrorNotice } from '@/components/ui/error-notice';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/use-online';
import { fetchAgain, recordQuery } from '@/lib/cache/record-cache';
import { describeMoment } from '@/lib/format/time-words';

import { postComment } from './unsent-comment';
import { useUnsentWords, type UnsentWords } from './unsent-words';
import { useKeyboardOpen } from './use-keyboard-open';

export function Comments({ view, scrollToEnd }: { view: RecordView; scrollToEnd: () => void }): ReactElement {
  const { id, comments: latest, commentCount, actions } = view.record;
  // Counted from the thread's start, so that a new comment pushes no earlier one out of sight.
  const [firstShown, setFirstShown] = useState<number>();
  const longer = useLongerHistory(view, firstShown === undefined ? undefined : { comments: commentCount - firstShown });
  const comments = [
    ...new Map([...longer.view.record.comments, ...latest].map((comment) => [comment.id, comment])).values(),
  ];
  const hidden = commentCount - comments.length;
  const canComment = actions.includes('comment');
  return (
    <Section title="Comments">
      {hidden > 0 && (
        <Button
          label={`Show earlier comments (${hidden})`}
          variant="ghost"
          size="small"
          loading={longer.isLoading}
          onPress={() => setFirstShown(Math.max(hidden - MORE_AT_ONCE, 0))}
        />
      )}
      <ErrorNotice error={longer.error} onRetry={longer.retry} />
      <View role="log" aria-label="Comments" style={styles.thread}>
        {comments.map(({ id, authorId, authorName, body, createdAt }) => (
          <Entry
            key={id}
            title={authorName || personName(view, authorId)}
            details={[describeMoment(createdAt, view.now)]}
            quote={body}
          />
        ))}
        {comments.length === 0 && !canComment && (
          <Text variant="small" color="muted">
            No comments.
          </Text>
        )}
      </View>
      {canComment ? <Composer recordId={id} keepInSight={scrollToEnd} /> : <Stranded recordId={id} />}
    </Section>
  );
}

async function sendComment(recordId: string, words: UnsentWords): Promise<void> {
  await postComment(recordId, words);
  await fetchAgain(recordQuery(recordId).queryKey);
}

function Composer({ recordId, keepInSight }: { recordId: string; keepInSight: () => void }): ReactElement {
  const online = useOnline();
  const words = useUnsentWords(recordId, 'comment');
  const sending = useMutation({
    mutationFn: (sent: UnsentWords) => sendComment(recordId, sent),
    onSuccess: keepInSight,
  });
  const send = (): void => sending.mutate(words);
  const problem = checkComment(words.text);
  const [focused, setFocused] = useState(false);
  const keyboardOpen = useKeyboardOpen();

  // The page shrinks once the keyboard is up, which would leave the composer under it.
  useEffect(() => {
    if (focused && keyboardOpen) keepInSight();
  }, [focused, keyboardOpen, keepInSight]);

  return (
    <>
      <View style={styles.composer}>
        <View style={styles.field}>
          <TextField
            label="Write a comment"
            labelHidden
            placeholder="Write a comment"
            multiline
            value={words.text}
            error={isBlankText(words.text) ? undefined : problem}
            onChangeText={words.setText}
            onFocus={() => setFocused(true)}
            onContentSizeChange={() => focused && keyboardOpen && keepInSight()}
            onBlur={() => setFocused(false)}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="send"
          label="Send comment"
          filled
          disabled={!online || !!problem || sending.isPending}
          onPress={send}
        />
      </View>
      {keyboardOpen && <ConnectHint />}
      <ErrorNotice error={words.text && sending.error} onRetry={send} />
    </>
  );
}

/** What the user was writing when the form closed. */
function Stranded({ recordId }: { recordId: string }): ReactElement | null {
  const { text, setText } = useUnsentWords(recordId, 'comment');
  if (isBlankText(text)) return null;
  return (
    <Notice
      tone="warning"
      title="The form closed before your comment was sent"
      action={{ label: 'Discard', onPress: () => setText('') }}
    >
      <Text variant="small" selectable>
        {text}
      </Text>
    </Notice>
  );
}

const styles = StyleSheet.create({
  thread: { gap: space.lg, paddingVertical: space.xs },
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1 },
  input: { minHeight: 46, maxHeight: 160 },
});
