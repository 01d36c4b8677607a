import { router } from 'expo-router';
import type { Refusal } from '../../formats/files/app-file';
import { describeRefusal } from '../../formats/files/describe-refusal';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useStrings } from '../../ui/use-strings';
import { useOpenFile } from '../files/use-open-file';
import { ImportFrame } from './import-frame';

export function RefusedFile({ refusal }: { refusal: Refusal }) {
  const t = useStrings();
  const { files } = t;
  const openFile = useOpenFile();

  return (
    <ImportFrame
      actions={<Button kind="main" icon="openFile" label={files.openAnother} onPress={openFile} />}
    >
      <Notice tone="problem" title={files.cannotRead} message={describeRefusal(refusal, t)} />
      <Text variant="detail" color="muted">
        {files.nothingChanged}
      </Text>
      {refusal.cause === 'foreign' && (
        <Notice tone="info" title={files.memberList.title} message={files.memberList.message}>
          <Button
            label={files.memberList.action}
            onPress={() => router.replace('/members/add-many')}
          />
        </Notice>
      )}
    </ImportFrame>
  );
}
