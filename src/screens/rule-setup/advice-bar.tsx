import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { diagnose } from '../../assigner/advice/diagnose';
import { applyChange, type Remedy } from '../../assigner/advice/remedies';
import type { PossiblePlayer } from '../../domain/member';
import { useApp } from '../../state/app-context';
import { useAnnouncement } from '../../ui/use-announcement';
import { useStrings } from '../../ui/use-strings';
import { WarningBar } from '../../ui/warning-bar';
import { AdviceSheet } from './advice-sheet';
import { causeTexts } from './advice-text';
import { toRules, type RuleValues } from './form-values';

const MOST_LINES = 3;

type Props = {
  candidates: readonly PossiblePlayer[];
  values: RuleValues;
  /** A pinned override can fill a slot that the advice counts as empty. */
  hasPins: boolean;
  onChange(values: RuleValues): void;
};

/** Warns, above the main button, when the rules are sure to leave gaps. A tap offers remedies. */
export function AdviceBar({ candidates, values, hasPins, onChange }: Props) {
  const t = useStrings();
  const { device } = useApp();
  const [open, setOpen] = useState(false);
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);

  // Deferred, so that a stepper shows its new number before the counting starts.
  const settled = useDeferredValue(values);
  const setup = useMemo(() => ({ candidates, rules: toRules(settled) }), [candidates, settled]);
  const diagnosis = useMemo(() => diagnose(setup.candidates, setup.rules), [setup]);

  const causes = settled.memberIds.length > 0 ? causeTexts(diagnosis, setup, t) : [];
  const warning = hasPins ? t.advice.warningPinsAside : t.advice.warning;
  const title = warning(diagnosis.leastEmpty);
  useAnnouncement(causes.join('\n'));
  if (causes.length === 0) return null;

  function showRemedies() {
    Keyboard.dismiss();
    setOpen(true);
  }

  function apply({ change, leastEmpty }: Remedy) {
    setOpen(false);
    onChange(applyChange(values, change));
    if (leastEmpty === 0) device.announce(t.advice.solved);
  }

  return (
    <>
      <WarningBar
        title={title}
        details={causes.slice(0, 1)}
        maxLines={isTyping ? 1 : MOST_LINES}
        onPress={showRemedies}
      />
      {open && (
        <AdviceSheet
          setup={setup}
          warning={title}
          causes={causes}
          onApply={apply}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
