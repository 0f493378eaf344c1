import type { AnswerVersion, SharedAnswer } from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/scales';
import { AttachmentList } from '../files/AttachmentList';
import { RichText } from '../markup/RichText';
import { AnswerReceipt } from './AnswerReceipt';

interface AnswerContentProps {
  answer: AnswerVersion | SharedAnswer;
}

export function AnswerContent({ answer }: AnswerContentProps): ReactElement {
  return (
    <View style={styles.content}>
      {'submittedAt' in answer && <AnswerReceipt version={answer} />}
      {answer.text !== '' && <RichText selectable text={answer.text} />}
      <AttachmentList attachments={answer.attachments} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
