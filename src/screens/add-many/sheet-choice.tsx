import type { Roster } from '../../formats/roster/read-roster';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useStrings } from '../../ui/use-strings';

type Props = { roster: Roster; chosen: ReadonlySet<string>; onToggle(sheet: string): void };

/** Several sheets may be parts of one list, or last year's and this year's, so it asks. */
export function SheetChoice({ roster, chosen, onToggle }: Props) {
  const t = useStrings();
  if (roster.length === 1) return null;
  return (
    <Notice tone="info" title={t.roster.sheets}>
      <Row wraps>
        {roster.map(({ sheet }) => (
          <Chip
            key={sheet}
            role="checkbox"
            label={sheet}
            checked={chosen.has(sheet)}
            onPress={() => onToggle(sheet)}
          />
        ))}
      </Row>
    </Notice>
  );
}
