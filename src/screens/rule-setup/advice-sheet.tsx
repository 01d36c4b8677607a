import { Fragment, useDeferredValue, useMemo } from 'react';
import { ActivityIndicator } from 'react-native';
import { findRemedies, type Change, type Remedy } from '../../assigner/advice/remedies';
import { Section } from '../../ui/card';
import { Divider } from '../../ui/divider';
import type { IconName } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';
import { changeText, type Setup } from './advice-text';

const ICONS: Record<Change['kind'], IconName> = {
  include: 'arrived',
  lessRest: 'time',
  moreInARow: 'time',
  fewer: 'subtract',
};

type Props = {
  setup: Setup;
  warning: string;
  causes: readonly string[];
  onApply(remedy: Remedy): void;
  onClose(): void;
};

export function AdviceSheet({ setup, warning, causes, onApply, onClose }: Props) {
  const t = useStrings();
  const { colors } = useTheme();
  const words = t.advice;
  // Each remedy takes a count of its own, so the sheet opens first and they follow.
  const shown = useDeferredValue<Setup | null>(setup, null);
  const remedies = useMemo(() => shown && findRemedies(shown.candidates, shown.rules), [shown]);

  return (
    <Sheet title={words.title} onClose={onClose}>
      <Notice tone="problem" title={warning} message={causes.join('\n\n')} />
      <Section
        holdsRows={Boolean(remedies?.length)}
        title={words.remedies}
        hint={words.generateAnyway}
      >
        {remedies === null && <ActivityIndicator color={colors.accent} />}
        {remedies?.length === 0 && <Text>{words.noRemedy}</Text>}
        {remedies?.map((remedy, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ListRow
              icon={ICONS[remedy.change.kind]}
              title={changeText(remedy.change, setup.candidates, t)}
              detail={remedy.leastEmpty === 0 ? words.enough : words.stillShort(remedy.leastEmpty)}
              onPress={() => onApply(remedy)}
            />
          </Fragment>
        ))}
      </Section>
    </Sheet>
  );
}
