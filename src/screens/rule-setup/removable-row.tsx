import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { ListRow, RowWords } from '../../ui/list-row';
import { useStrings } from '../../ui/use-strings';

type Props = { title: string; detail?: string; onEdit?(): void; onRemove(): void };

export function RemovableRow({ onEdit, onRemove, ...words }: Props) {
  const { setup } = useStrings();
  return (
    <Row>
      {onEdit ? (
        <Column fills>
          <ListRow {...words} onPress={onEdit} />
        </Column>
      ) : (
        <RowWords {...words} />
      )}
      <IconButton icon="delete" label={setup.remove(words.title)} onPress={onRemove} />
    </Row>
  );
}
